import { setTimeout as sleep } from 'node:timers/promises'
import { takeSnapshot, utcDate, valuePortfolio } from '@set-tracker/domain'
import { listHoldingRows, toHolding } from '../repositories/owned-items'
import {
  claimSnapshot,
  findPositionsBefore,
  listDueCollectors,
  markCollectorsDue,
  saveSnapshots,
} from '../repositories/snapshots'
import type { Context } from './context'
import { type FindPricedSets, rememberPricedSets } from './priced-sets'

const USERS_PER_TRANSACTION = 20
/** Lets other writers in between transactions. */
const PAUSE_MS = 4

/** Only today's point is ever written, so past days stay as they were. */
export function recordToday(
  { db, now }: Context,
  userIds: readonly string[],
  findSets: FindPricedSets,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for (const userId of userIds) {
      const user = await claimSnapshot(transaction, userId)
      if (!user) continue
      const rows = await listHoldingRows(transaction, userId)
      const sets = await findSets(
        transaction,
        rows.map((row) => row.set_number),
      )
      const portfolio = valuePortfolio(
        rows.map((row) => toHolding(row, sets)),
        { currency: user.currency, now: now() },
      )
      const date = utcDate(now())
      const snapshot = takeSnapshot(portfolio, await findPositionsBefore(transaction, userId, date))
      await saveSnapshots(transaction, [{ userId, date, ...snapshot }])
    }
  })
}

/** Records everyone who is due. Once `stop` has aborted, it ends after one transaction. */
export async function recordDueSnapshots(
  context: Context,
  findSets: FindPricedSets,
  stop?: AbortSignal,
): Promise<void> {
  for (;;) {
    const userIds = await listDueCollectors(context.db, USERS_PER_TRANSACTION)
    if (userIds.length > 0) await recordToday(context, userIds, findSets)
    if (userIds.length < USERS_PER_TRANSACTION || stop?.aborted) return
    await sleep(PAUSE_MS)
  }
}

export async function recordAllSnapshots(context: Context): Promise<void> {
  await markCollectorsDue(context.db)
  await recordDueSnapshots(context, rememberPricedSets())
}
