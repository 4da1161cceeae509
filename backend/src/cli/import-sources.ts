import { formatCount } from '@set-tracker/domain'
import type { ImportReport } from '../services/catalogue-import'
import type { Context } from '../services/context'
import { importFileSource } from '../services/file-sources'
import { importNewsFeed } from '../services/news'
import { refreshDuePrices } from '../services/price-lookups'
import type { PriceApi } from '../sources/price-api-settings'
import { readSourcesToContact } from '../sources/sources-file'
import type { ImportFlags } from './import-flags'
import { printImportReport } from './import-summary'
import { printNoSources, printOutcome } from './source-outcomes'

function announceLongRun({ name, limits }: PriceApi, requests: number): void {
  if (requests <= limits.perMinute) return
  const minutes = formatCount(Math.ceil(requests / limits.perMinute), 'minute')
  console.log(`${name}: sending ${formatCount(requests, 'request')}, which takes about ${minutes}.`)
}

export async function importSources(context: Context, flags: ImportFlags): Promise<void> {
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
