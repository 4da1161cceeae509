#!/usr/bin/env node
import { program } from 'commander'
import { description, version } from '../../../package.json'
import { OperatorError } from '../core/errors'

// Each command loads only when it runs, so that help and the small commands start quickly.
program
  .name('set-tracker')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how the command is used.')
  .addHelpText(
    'after',
    `
Every command works on the data folder in DATA_DIR (./data by default), and on
PostgreSQL when DATABASE_URL is set. See docs/running-a-server.md for all settings.`,
  )

program
  .command('serve')
  .description('run the API, the web app and the daily jobs')
  .addHelpText(
    'after',
    `
Listens on HOST and PORT (127.0.0.1 and 3000 by default), and keeps the sources in
DATA_DIR/sources.json up to date. Without SMTP_URL and MAIL_FROM, sign-in codes are
printed here.

Example:
  PORT=8080 DATA_DIR=/var/lib/set-tracker set-tracker serve`,
  )
  .action(async () => (await import('./serve')).serve())

program
  .command('import')
  .description('import catalogue, price and review files, or the configured sources')
  .argument('[paths...]', 'files or folders; with none, every source in sources.json')
  .option('--as-of <date>', 'the date (YYYY-MM-DD) of prices whose rows have none')
  .option('--force', 'with no path, also ask price APIs for prices that are still fresh')
  .option('--verbose', 'read unchanged files too, and list more skipped rows and remarks')
  .addHelpText(
    'after',
    `
Safe while the server runs. Bad rows are listed and skipped. Exits with 1 when a
whole file or source was refused. See docs/importing.md for the layouts.

Examples:
  set-tracker import ~/Downloads/catalogue
  set-tracker import prices.csv --as-of 2026-08-17
  set-tracker import`,
  )
  .action(async (paths: string[], flags: object) =>
    (await import('./import')).runImport(paths, flags),
  )

program
  .command('status')
  .description("show each source's last run and budget, and how fresh owned sets' prices are")
  .addHelpText('after', '\nContacts no source, and needs none of their secrets.')
  .action(async () => (await import('./status')).printStatus())

program
  .command('sources')
  .description('work with the sources in sources.json')
  .command('check')
  .description('try each source once and show what it read, saving none of it')
  .option('--set <number>', 'the set to ask price APIs about', '10300-1')
  .addHelpText(
    'after',
    `
Downloads every file, and spends one request of each price API's budget. Exits with 1
when a source fails or has no price for the set. See docs/data-sources.md.

Example:
  set-tracker sources check --set 75192-1`,
  )
  .action(async (flags: { set: string }) => (await import('./check-sources')).checkSources(flags))

program
  .command('backup')
  .description('copy the embedded database, safely while the server runs')
  .argument('<file>', 'the new file to write')
  .addHelpText(
    'after',
    `
To restore, stop the server and put the file in an empty data folder as tracker.db.

Example:
  set-tracker backup backups/monday.db`,
  )
  .action(async (file: string) => (await import('./backup')).backup(file))

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  console.error(`set-tracker: ${error.message}`)
  process.exit(1)
}
