import { Presets, SingleBar } from 'cli-progress'
import { z } from 'zod'
import { OperatorError } from '../core/errors'
import { listImportFiles } from '../imports/import-file'
import { isFuture } from '../imports/layouts/cells'
import { importFiles } from '../services/catalogue-import'
import type { Context } from '../services/context'
import type { ImportFlags } from './import-flags'
import { printImportReport } from './import-summary'
import { withContext } from './with-context'

async function importPaths(context: Context, paths: string[], flags: ImportFlags): Promise<void> {
  const format = '{bar} {percentage}% {step} {fileName}'
  const bar = new SingleBar({ format, clearOnComplete: true }, Presets.shades_classic)
  bar.start(1, 0, { step: 'Checking', fileName: '' })
  const report = await importFiles(context, await listImportFiles(paths), {
    asOf: flags.asOf,
    rereads: flags.verbose,
    onProgress({ done, total, ...labels }) {
      bar.setTotal(total)
      bar.update(done, labels)
    },
  }).finally(() => bar.stop())
  printImportReport(report, flags.verbose)
}

export async function runImport(paths: string[], flags: ImportFlags): Promise<void> {
  const { asOf } = flags
  if (asOf !== undefined && (!z.iso.date().safeParse(asOf).success || isFuture(asOf, new Date()))) {
    throw new OperatorError('--as-of takes a date such as 2026-08-17 that is not in the future.')
  }
  await withContext(async (context) =>
    paths.length > 0
      ? importPaths(context, paths, flags)
      : (await import('./import-sources')).importSources(context, flags),
  )
}
