import { formatCount } from '@set-tracker/domain'
import { Presets, SingleBar } from 'cli-progress'
import { z } from 'zod'
import { OperatorError } from '../core/errors'
import { readSettings } from '../core/settings'
import { listImportFiles } from '../imports/import-file'
import { isFuture } from '../imports/layouts/cells'
import { importFiles } from '../services/catalogue-import'
import { type Context, openContext } from '../services/context'
import { refreshNews } from '../services/news'
import { printImportReport } from './import-summary'

export interface ImportFlags {
  asOf?: string
  verbose?: boolean
}

async function importPaths(context: Context, paths: string[], flags: ImportFlags): Promise<void> {
  const format = '{bar} {percentage}% {step} {fileName}'
  const bar = new SingleBar({ format, clearOnComplete: true }, Presets.shades_classic)
  bar.start(1, 0, { step: 'Checking', fileName: '' })
  const report = await importFiles(context, await listImportFiles(paths), {
    asOf: flags.asOf,
    onProgress({ done, total, ...labels }) {
      bar.setTotal(total)
      bar.update(done, labels)
    },
  }).finally(() => bar.stop())
  printImportReport(report, flags.verbose)
}

async function importSources(context: Context): Promise<void> {
  const outcomes = await refreshNews(context)
  if (outcomes.length === 0) console.log('No sources are set up. Name files or folders to import.')
  for (const outcome of outcomes) {
    if ('problem' in outcome) {
      console.error(`${outcome.name}: ${outcome.problem}`)
      process.exitCode = 1
    } else console.log(`${outcome.name}: ${formatCount(outcome.added, 'new article')}`)
  }
}

export async function runImport(paths: string[], flags: ImportFlags): Promise<void> {
  const { asOf } = flags
  if (asOf !== undefined && (!z.iso.date().safeParse(asOf).success || isFuture(asOf, new Date()))) {
    throw new OperatorError('--as-of takes a date such as 2026-08-17 that is not in the future.')
  }
  const context = await openContext(readSettings())
  try {
    await (paths.length > 0 ? importPaths(context, paths, flags) : importSources(context))
  } finally {
    await context.db.destroy()
  }
}
