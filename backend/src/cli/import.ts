import { formatCount } from '@set-tracker/domain'
import { Presets, SingleBar } from 'cli-progress'
import { z } from 'zod'
import { OperatorError } from '../core/errors'
import { listImportFiles } from '../imports/import-file'
import { isFuture } from '../imports/layouts/cells'
import { importFiles, type ImportReport } from '../services/catalogue-import'
import type { Context } from '../services/context'
import { importFileSource } from '../services/file-sources'
import { importNewsFeed } from '../services/news'
import { refreshDuePrices } from '../services/price-lookups'
import type { PriceApi } from '../sources/price-api-settings'
import { readSourcesToContact } from '../sources/sources-file'
import { printImportReport } from './import-summary'
import { printNoSources, printOutcome } from './source-outcomes'
import { withContext } from './with-context'

export interface ImportFlags {
  asOf?: string
  verbose?: boolean
  force?: boolean
}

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

function announceLongRun({ name, limits }: PriceApi, requests: number): void {
  if (requests <= limits.perMinute) return
  const minutes = formatCount(Math.ceil(requests / limits.perMinute), 'minute')
  console.log(`${name}: sending ${formatCount(requests, 'request')}, which takes about ${minutes}.`)
}

async function importSources(context: Context, flags: ImportFlags): Promise<void> {
  const { files, priceApis, news } = readSourcesToContact(context.settings.dataDir)
  if (files.length + priceApis.length + news.length === 0) return printNoSources(context)
  const onImported = (report: ImportReport): void => printImportReport(report, flags.verbose)
  for (const source of files) {
    await printOutcome(source, importFileSource(context, source, { asOf: flags.asOf, onImported }))
  }
  await Promise.all([
    ...news.map((feed) => printOutcome(feed, importNewsFeed(context, feed))),
    ...priceApis.map((api) => {
      const onQueued = (requests: number): void => announceLongRun(api, requests)
      return printOutcome(api, refreshDuePrices(context, api, { isForced: flags.force, onQueued }))
    }),
  ])
}

export async function runImport(paths: string[], flags: ImportFlags): Promise<void> {
  const { asOf } = flags
  if (asOf !== undefined && (!z.iso.date().safeParse(asOf).success || isFuture(asOf, new Date()))) {
    throw new OperatorError('--as-of takes a date such as 2026-08-17 that is not in the future.')
  }
  await withContext((context) =>
    paths.length > 0 ? importPaths(context, paths, flags) : importSources(context, flags),
  )
}
