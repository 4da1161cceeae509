import { formatCount, formatMoney } from '@set-tracker/domain'
import pRetry from 'p-retry'
import type { Database } from '../db/database'
import type { LookupOutcome } from '../db/tables/sources'
import { recordFacts } from '../imports/record-facts'
import { recordPrices } from '../imports/record-prices'
import { lockBudget, readBudget } from '../repositories/price-budgets'
import { listInterests, listQuotesOfInterest } from '../repositories/price-interests'
import { listPastLookups, type PastLookup, saveLookup } from '../repositories/price-lookups'
import { saveSourceRun } from '../repositories/source-runs'
import { readSourcedStock } from '../repositories/sourced-stock'
import { askPriceApi, type PriceAnswer } from '../sources/ask-price-api'
import { allowanceOf } from '../sources/budget'
import { type LookupQueue, type QueuedLookup, queueLookups } from '../sources/lookup-queue'
import { byLookupKey, lookupKey } from '../sources/lookups'
import type { PriceApi } from '../sources/price-api-settings'
import { SourceError } from '../sources/source-error'
import type { Context } from './context'
import { forgetFailures, inTurn, restAfterFailure, resumeApi, spendRequest } from './price-budget'
import { sourceId } from './source-runs'

const COMMAND_RETRIES = 2

/** `skipped`: another server has sent it, or has spent the budget. */
type LookupResult = 'priced' | 'no-price' | 'skipped' | 'too-soon'

export async function readLookupQueue(
  { db, now }: Context,
  api: PriceApi,
  isForced = false,
): Promise<LookupQueue> {
  return queueLookups(api, {
    interests: await listInterests(db),
    quotes: await listQuotesOfInterest(db),
    pastLookups: await listPastLookups(db, api.name),
    allowance: allowanceOf(api, await readBudget(db, api.name, now()), now()),
    now: now(),
    isForced,
  })
}

export function hasFigures({ prices, inStock }: PriceAnswer): boolean {
  return prices.length > 0 || inStock !== null
}

export function describeAnswer({ prices, partOut, inStock, refusal }: PriceAnswer): string {
  const figures = [
    ...prices.map((price) => `${price.condition} ${formatMoney(price)}`),
    ...(partOut ? [`part-out ${formatMoney(partOut)}`] : []),
    ...(inStock === null ? [] : [inStock ? 'in stock' : 'out of stock']),
  ]
  return figures.join(', ') || `no price. ${refusal ?? 'The reply holds none.'}`
}

async function recordAnswer(
  transaction: Database,
  { name: source }: PriceApi,
  setNumber: string,
  { prices, partOut, inStock }: PriceAnswer,
  now: Date,
): Promise<void> {
  const stock = inStock === null ? null : inStock ? 1 : 0
  // Only a change, because writing facts empties every server's caches.
  if (stock !== null && stock !== (await readSourcedStock(transaction, setNumber))) {
    await recordFacts(transaction, 'own', [{ setNumber, facts: { inStock: stock } }], now)
  }
  const shared = { setNumber, source, fetchedAt: now.toISOString() }
  await recordPrices(
    transaction,
    prices.map(({ condition, currency, minor }) => ({
      ...shared,
      condition,
      currency,
      priceMinor: minor,
      partOutMinor: partOut?.minor ?? null,
    })),
  )
}

/** Pays for the request and marks it as in flight, so that no other server sends it too. */
function claim(
  { db, now }: Context,
  api: PriceApi,
  { lookup, past, isUrgent }: QueuedLookup,
): Promise<'claimed' | 'skipped' | 'too-soon'> {
  return db.transaction().execute(async (transaction) => {
    await lockBudget(transaction, api.name, now())
    const stored = await listPastLookups(transaction, api.name, lookup.setNumber)
    const latest = byLookupKey(stored).get(lookupKey(lookup))
    if (latest && latest.askedAt !== past?.askedAt && latest.outcome !== 'failed') return 'skipped'
    const spending = await spendRequest(transaction, api, isUrgent, now())
    if (spending !== 'spent') return spending === 'too-soon' ? spending : 'skipped'
    await saveLookup(transaction, api.name, endedAs('asking', { lookup, past }, now()))
    return 'claimed'
  })
}

function endedAs(
  outcome: LookupOutcome,
  { lookup, past }: Pick<QueuedLookup, 'lookup' | 'past'>,
  now: Date,
): PastLookup {
  const repeats = past?.outcome === outcome ? past.repeats + 1 : 1
  return { ...lookup, outcome, repeats, askedAt: now.toISOString() }
}

/** Sends one request if it is the API's turn, and stores what it brings. A failure rests the API. */
export async function sendLookup(
  context: Context,
  api: PriceApi,
  queued: QueuedLookup,
): Promise<LookupResult> {
  const { db, now } = context
  const { setNumber } = queued.lookup
  const claimed = await claim(context, api, queued)
  if (claimed !== 'claimed') return claimed

  const answer = await askPriceApi(api, queued.lookup).catch(async (error: SourceError) => {
    await db.transaction().execute(async (transaction) => {
      await restAfterFailure(transaction, api, error, now())
      await saveLookup(transaction, api.name, endedAs('failed', queued, now()))
      const problem = `${setNumber}: ${error.message}`
      await saveSourceRun(transaction, sourceId(api), { problem }, now())
    })
    throw error
  })
  const outcome = hasFigures(answer) ? 'priced' : 'no-price'
  await db.transaction().execute(async (transaction) => {
    await forgetFailures(transaction, api, now())
    await recordAnswer(transaction, api, setNumber, answer, now())
    await saveLookup(transaction, api.name, endedAs(outcome, queued, now()))
    const summary = `${setNumber}: ${describeAnswer(answer)}`
    await saveSourceRun(transaction, sourceId(api), { summary }, now())
  })
  return outcome
}

export interface RefreshOptions {
  isForced?: boolean
  onQueued?: (requests: number) => void
}

/** For the import command: sends all that is due and paid for, and stops at a lasting failure. */
export async function refreshDuePrices(
  context: Context,
  api: PriceApi,
  { isForced, onQueued }: RefreshOptions = {},
): Promise<string> {
  await resumeApi(context, api)
  const { lookups, deferred } = await readLookupQueue(context, api, isForced)
  onQueued?.(lookups.length)
  const counts = { priced: 0, 'no-price': 0, skipped: 0 }
  for (const queued of lookups) {
    const result = await pRetry(
      () => inTurn(context, api, () => sendLookup(context, api, queued)),
      {
        retries: COMMAND_RETRIES,
        async shouldRetry({ error }) {
          if (!(error instanceof SourceError && error.isTransient)) return false
          await resumeApi(context, api)
          return true
        },
      },
    )
    counts[result]++
  }
  if (lookups.length + deferred === 0) return 'no owned, watched or opened set needs a price'
  const answered = formatCount(counts.priced + counts['no-price'], 'answer')
  return `${answered}, ${counts['no-price']} with no price, ${deferred} waiting for budget`
}
