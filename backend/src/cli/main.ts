#!/usr/bin/env node
import { program } from 'commander'
import { description, version } from '../../../package.json'
import { OperatorError } from '../core/errors'

// Each command loads only when it runs, so that help and the small commands start quickly.
program.name('set-tracker').description(description).version(version)

program
  .command('serve')
  .description('run the API, the web app and the daily jobs')
  .action(async () => (await import('./serve')).serve())

program
  .command('backup')
  .description('copy the embedded database, safely while the server runs')
  .argument('<file>', 'the new file to write')
  .action(async (file: string) => (await import('./backup')).backup(file))

program
  .command('import [paths...]')
  .description('import catalogue, price and review files; with no path, read the news feeds')
  .option('--as-of <date>', 'the date (YYYY-MM-DD) of prices whose rows have none')
  .option('--verbose', 'list every remark on the rows that were imported')
  .action(async (paths: string[], flags: object) =>
    (await import('./import')).runImport(paths, flags),
  )

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  program.error(`set-tracker: ${error.message}`)
}
