import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { constants, brotliCompressSync, gzipSync } from 'node:zlib'

const OUTPUT = 'dist/web'
const FINGERPRINT_FILE = 'dist/web.fingerprint'
const INPUTS = [
  'domain/src',
  'mobile/src',
  'mobile/assets',
  'mobile/public',
  'mobile/app.config.ts',
  'mobile/babel.config.js',
  'mobile/metro.config.js',
  'package-lock.json',
  'scripts/build-web.ts',
]

function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path).flatMap((name) => filesAt(join(path, name)))
}

function fingerprintInputs(): string {
  const hash = createHash('sha256')
  for (const file of INPUTS.flatMap(filesAt)) hash.update(file).update(readFileSync(file))
  return hash.digest('hex')
}

function precompress(file: string): void {
  const bytes = readFileSync(file)
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }
  writeFileSync(`${file}.gz`, gzipSync(bytes))
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, brotliOptions))
}

/** Exports the app's web build into `dist/web`, unless its inputs are unchanged. */
export function buildWeb(): void {
  const fingerprint = fingerprintInputs()
  const isCurrent =
    existsSync(OUTPUT) &&
    existsSync(FINGERPRINT_FILE) &&
    readFileSync(FINGERPRINT_FILE, 'utf8') === fingerprint
  if (isCurrent) return

  execSync(`npx expo export --platform web --output-dir ../${OUTPUT}`, {
    cwd: 'mobile',
    // To stderr, because `npm pack` prints its tarball's name on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  filesAt(OUTPUT)
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .forEach(precompress)
  writeFileSync(FINGERPRINT_FILE, fingerprint)
}
