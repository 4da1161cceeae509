import { setImmediate as yieldToRequests } from 'node:timers/promises'
import {
  addDays,
  type HistoryRange,
  type Snapshot,
  takeSnapshot,
  type User,
  utcDate,
  valuePortfolio,
} from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import { listOwnedItems } from '../repositories/owned-items'
import {
  findPositionsBefore,
  listCollectors,
  listSnapshots,
  saveSnapshots,
} from '../repositories/snapshots'
import type { Context } from './context'

const USERS_PER_TRANSACTION = 10
const RANGE_DAYS = { '30d': 30, '1y': 365 }

type Collector = Pick<User, 'id' | 'currency'>

/** Only today's point is ever written, so past days stay as they were. */
async function recordToday({ db, now }: Context, collectors: readonly Collector[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const date = utcDate(now())
    for (const { id, currency } of collectors) {
      const portfolio = valuePortfolio(await listOwnedItems(trx, id), { currency, now: now() })
      const snapshot = takeSnapshot(portfolio, await findPositionsBefore(trx, id, date))
      await saveSnapshots(trx, [{ userId: id, date, ...snapshot }])
    }
  })
}

export async function recordAllSnapshots(context: Context): Promise<void> {
  for (const collectors of inBatches(await listCollectors(context.db), USERS_PER_TRANSACTION)) {
    await recordToday(context, collectors)
    await yieldToRequests()
  }
}

export async function portfolioHistory(
  context: Context,
  user: Collector,
  range: HistoryRange,
): Promise<Snapshot[]> {
  await recordToday(context, [user])
  const since = range === 'all' ? '' : addDays(utcDate(context.now()), -RANGE_DAYS[range])
  return listSnapshots(context.db, user.id, since)
}
