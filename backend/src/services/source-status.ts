import { DAY_MS, marketCondition, SAMPLE_SOURCE } from '@set-tracker/domain'
import { readBudget } from '../repositories/price-budgets'
import { listOwnedInterests, listQuotesOfInterest } from '../repositories/price-interests'
import { listPastLookups } from '../repositories/price-lookups'
import { spacingMs, waitMs } from '../sources/budget'
import type { PriceApi } from '../sources/price-api-settings'
import type { Context } from './context'
import { readLookupQueue } from './price-lookups'

export interface BudgetStatus {
  requestsLeft: number
  /** Null unless a failure or the service itself holds requests back. */
  restsUntil: Date | null
  lookupsDue: number
  lookupsWithNoPrice: number
}

export async function readBudgetStatus(context: Context, api: PriceApi): Promise<BudgetStatus> {
  const now = context.now()
  const budget = await readBudget(context.db, api.name, now)
  const wait = waitMs(budget, now)
  const { lookups, deferred } = await readLookupQueue(context, api)
  const pastLookups = await listPastLookups(context.db, api.name)
  return {
    requestsLeft: Math.max(0, api.limits.perDay - budget.spent),
    restsUntil: wait > spacingMs(api) ? new Date(now.getTime() + wait) : null,
    lookupsDue: lookups.length + deferred,
    lookupsWithNoPrice: pastLookups.filter(({ outcome }) => outcome === 'no-price').length,
  }
}

/** A set is fresh when each condition that it is owned in has a real quote under a day old. */
export async function countFreshSets({
  db,
  now,
}: Context): Promise<{ fresh: number; owned: number }> {
  const dayAgo = now().getTime() - DAY_MS
  const freshQuotes = new Set(
    (await listQuotesOfInterest(db))
      .filter(({ source, fetchedAt }) => source !== SAMPLE_SOURCE && Date.parse(fetchedAt) > dayAgo)
      .map(({ setNumber, condition }) => `${setNumber} ${condition}`),
  )
  const isFreshBySet = new Map<string, boolean>()
  for (const { setNumber, item } of await listOwnedInterests(db)) {
    const isFresh = freshQuotes.has(`${setNumber} ${marketCondition(item.condition)}`)
    isFreshBySet.set(setNumber, isFresh && (isFreshBySet.get(setNumber) ?? true))
  }
  return { fresh: [...isFreshBySet.values()].filter(Boolean).length, owned: isFreshBySet.size }
}
