import { formatCount } from '@set-tracker/domain'
import { findSourceRun } from '../repositories/source-runs'
import type { Context } from '../services/context'
import { type NamedSource, sourceId } from '../services/source-runs'
import { countFreshSets, readBudgetStatus } from '../services/source-status'
import type { PriceApi } from '../sources/price-api-settings'
import { readSources } from '../sources/sources-file'
import { printNoSources } from './source-outcomes'
import { withContext } from './with-context'

const LABEL_WIDTH = 14

function formatInstant(instant: string | Date): string {
  return `${new Date(instant).toISOString().slice(0, 19).replace('T', ' ')} UTC`
}

function printField(label: string, value: string): void {
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`)
}

async function printLastRun({ db }: Context, source: NamedSource, kind: string): Promise<void> {
  const run = await findSourceRun(db, sourceId(source))
  console.log(`${source.name} (${kind})`)
  if (!run) return printField('Last run', 'never, with these settings')
  if (run.problem === null) {
    return printField('Last run', `${formatInstant(run.ran_at)}, ${run.summary}`)
  }
  printField('Last run', `${formatInstant(run.ran_at)}, failed`)
  printField('Error', run.problem)
  printField('Last success', run.succeeded_at ? formatInstant(run.succeeded_at) : 'never')
}

async function printBudget(context: Context, api: PriceApi): Promise<void> {
  const status = await readBudgetStatus(context, api)
  printField('Budget left', `${status.requestsLeft} of ${api.limits.perDay} requests today`)
  printField('Lookups', `${status.lookupsDue} due, ${status.lookupsWithNoPrice} found no price`)
  if (status.restsUntil) printField('Resting until', formatInstant(status.restsUntil))
}

export function printStatus(): Promise<void> {
  return withContext(async (context) => {
    const { files, priceApis, news } = readSources(context.settings.dataDir)
    if (files.length + priceApis.length + news.length === 0) printNoSources(context)
    for (const source of files) await printLastRun(context, source, 'files')
    for (const api of priceApis) {
      await printLastRun(context, api, 'price API')
      await printBudget(context, api)
    }
    for (const feed of news) await printLastRun(context, feed, 'news')

    const { fresh, owned } = await countFreshSets(context)
    const share = `${fresh} of ${formatCount(owned, 'owned set')} (${Math.floor((fresh * 100) / owned)}%)`
    console.log(owned > 0 ? `\nPriced within a day: ${share}` : '\nNobody owns a set yet.')
  })
}
