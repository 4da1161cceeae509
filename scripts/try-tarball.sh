#!/usr/bin/env bash
# Installs the packed product outside the checkout, then imports a set and serves it.
set -euo pipefail
folder=$(mktemp -d)
npm pack --silent --pack-destination "$folder" >/dev/null
cd "$folder"
npm init --yes >/dev/null
npm install ./set-tracker-*.tgz

printf 'setNumber,name\n10300-1,Back to the Future Time Machine\n' >sets.csv
node_modules/.bin/set-tracker import sets.csv

export PORT=${PORT:-3417}
node_modules/.bin/set-tracker serve &
server=$!
trap 'kill $server; wait $server || true; rm -rf "$folder"' EXIT
get() { curl --silent --fail --retry 30 --retry-connrefused --retry-delay 1 "http://127.0.0.1:$PORT$1"; }
[[ $(get /api/health) == *'"ok"'* ]]
[[ $(get /) == *'<title>Set Tracker</title>'* ]]
echo 'The tarball installs, imports and serves.'
