import { formatCount } from '@set-tracker/domain'
import { checkFile } from '../imports/checked-file'
import { emptyReport, type FileReport } from '../imports/file-report'
import { fileName } from '../imports/import-file'
import { SetNumbers } from '../imports/set-numbers'
import { askPriceApi } from '../sources/ask-price-api'
import { withChangedFiles } from '../sources/changed-files'
import { lookupFor } from '../sources/lookups'
import type { PriceApi } from '../sources/price-api-settings'
import { SourceError } from '../sources/source-error'
import type { FileSource, NewsFeed } from '../sources/sources-file'
import type { Context } from './context'
import { requireNoRefusal } from './file-sources'
import { fetchArticles } from './news'
import { inTurn, restAfterFailure, resumeApi, spendRequest } from './price-budget'
import { describeAnswer, hasFigures } from './price-lookups'

// Each check reads its source once, saves nothing of it, and describes what it read.

export function checkFileSource({ settings, now }: Context, source: FileSource): Promise<string> {
  return withChangedFiles(source, settings.dataDir, new Map(), async (fetched) => {
    const run = { now: now(), asOf: undefined, source: source.name, setNumbers: new SetNumbers() }
    const reports: FileReport[] = []
    const lines = [formatCount(fetched.length, 'file')]
    for (const { file } of fetched) {
      const report = emptyReport(fileName(file))
      const checked = await checkFile(file, report, run)
      reports.push(report)
      const rows = formatCount(checked?.table.rowCount ?? 0, 'row')
      lines.push(`${report.name}: ${rows} of ${report.layout}`)
    }
    requireNoRefusal(source, reports)
    return lines.join('\n  ')
  })
}

export async function checkPriceApi(
  context: Context,
  api: PriceApi,
  setNumber: string,
): Promise<string> {
  const { db, now } = context
  await resumeApi(context, api)
  const spending = await inTurn(context, api, () =>
    db.transaction().execute(async (transaction) => {
      const routine = await spendRequest(transaction, api, false, now())
      return routine === 'no-budget' ? spendRequest(transaction, api, true, now()) : routine
    }),
  )
  if (spending === 'no-budget') throw new SourceError("Today's budget is spent.")

  const lookup = lookupFor(api, { setNumber, condition: 'new', currency: api.currencies[0] })
  const answer = await askPriceApi(api, lookup).catch(async (error: SourceError) => {
    await db.transaction().execute((trx) => restAfterFailure(trx, api, error, now()))
    throw error
  })
  const description = `${setNumber}: ${describeAnswer(answer)}`
  if (hasFigures(answer)) return description
  throw new SourceError(`${description} Check "url" and "reply", or try another set with --set.`)
}

export async function checkNewsFeed(context: Context, feed: NewsFeed): Promise<string> {
  const articles = await fetchArticles(context, feed)
  const count = formatCount(articles.length, 'recent article')
  return articles[0] ? `${count}, starting with "${articles[0].title}"` : count
}
