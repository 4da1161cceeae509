import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@set-tracker/domain'
import { sha256 } from '../core/sha256'
import type { Database } from '../db/database'
import { type Budget, lockBudget, readBudget, writeBudget } from '../repositories/price-budgets'
import { forgetLookups, makeFailedLookupsDue } from '../repositories/price-lookups'
import { allowanceOf, spacingMs, waitMs } from '../sources/budget'
import type { PriceApi } from '../sources/price-api-settings'
import { SourceError } from '../sources/source-error'
import type { Context } from './context'

const FIRST_PAUSE_MS = 5000
const LONGEST_PAUSE_MS = 30 * MINUTE_MS
/** A command waits this long for its turn, and no longer. */
const COMMAND_PATIENCE_MS = 2 * MINUTE_MS

export type Spending = 'spent' | 'too-soon' | 'no-budget'

/** Pays for one request, if the limits allow one now. Servers that share the database take turns. */
export async function spendRequest(
  transaction: Database,
  api: PriceApi,
  isUrgent: boolean,
  now: Date,
): Promise<Spending> {
  const budget = await lockBudget(transaction, api.name, now)
  if (allowanceOf(api, budget, now)[isUrgent ? 'urgent' : 'routine'] === 0) return 'no-budget'
  if (waitMs(budget, now) > 0) return 'too-soon'
  const spent: Budget = {
    ...budget,
    spent: budget.spent + 1,
    spentUrgently: budget.spentUrgently + Number(isUrgent),
    nextRequestAt: now.getTime() + spacingMs(api),
  }
  await writeBudget(transaction, api.name, spent, now)
  return 'spent'
}

/** Rests the API for as long as it asks, or else for twice as long after each failure in a row. */
export async function restAfterFailure(
  transaction: Database,
  api: PriceApi,
  { retryAfterMs }: SourceError,
  now: Date,
): Promise<void> {
  const budget = await lockBudget(transaction, api.name, now)
  const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** budget.failures, LONGEST_PAUSE_MS)
  const resting: Budget = {
    ...budget,
    failures: budget.failures + 1,
    nextRequestAt: Math.max(budget.nextRequestAt, now.getTime() + retryAfterMs),
    pausedUntil: retryAfterMs > 0 ? 0 : now.getTime() + pauseMs,
  }
  await writeBudget(transaction, api.name, resting, now)
}

export async function forgetFailures(
  transaction: Database,
  api: PriceApi,
  now: Date,
): Promise<void> {
  const budget = await lockBudget(transaction, api.name, now)
  await writeBudget(transaction, api.name, { ...budget, failures: 0 }, now)
}

/**
 * For a start or a command, when the operator may have mended something: ends our own waits, though
 * not one that the service asked for. What other settings failed to find is asked for again.
 */
export function resumeApi({ db, now }: Context, api: PriceApi): Promise<void> {
  const settingsHash = sha256(JSON.stringify([api.url, api.conditions, api.reply]))
  return db.transaction().execute(async (transaction) => {
    const budget = await lockBudget(transaction, api.name, now())
    if (budget.settingsHash !== settingsHash) await forgetLookups(transaction, api.name)
    await makeFailedLookupsDue(transaction, api.name)
    const resumed = { ...budget, failures: 0, pausedUntil: 0, settingsHash }
    await writeBudget(transaction, api.name, resumed, now())
  })
}

/** For commands: repeats `send` at the API's next turns until it is not too soon. */
export async function inTurn<Result>(
  { db, now }: Context,
  api: PriceApi,
  send: () => Promise<Result | 'too-soon'>,
): Promise<Result> {
  for (;;) {
    const result = await send()
    if (result !== 'too-soon') return result
    const wait = waitMs(await readBudget(db, api.name, now()), now())
    if (wait > COMMAND_PATIENCE_MS) {
      const until = new Date(now().getTime() + wait).toISOString()
      throw new SourceError(`It takes no requests until ${until}.`)
    }
    await sleep(wait)
  }
}
