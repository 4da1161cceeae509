import { addDays, type HistoryRange, type Snapshot, type User, utcDate } from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import { sumItemVersions } from '../repositories/owned-items'
import { readCatalogueRevision } from '../repositories/revisions'
import { listSnapshots } from '../repositories/snapshots'
import type { Context } from './context'
import { rememberPricedSets } from './priced-sets'
import { recordToday } from './snapshots'

const RANGE_DAYS = { '30d': 30, '1y': 365 }
const MAX_USERS_KEPT = 10_000

/** Reads a user's daily totals, after bringing today's up to date if anything has changed. */
export function historyReader(
  context: Context,
): (user: User, range: HistoryRange) => Promise<Snapshot[]> {
  const { db } = context
  const findSets = rememberPricedSets()
  const recordedStates = new LRUCache<string, string>({ max: MAX_USERS_KEPT })
  return async ({ id: userId, currency }, range) => {
    const today = utcDate(context.now())
    const versions = [await readCatalogueRevision(db), await sumItemVersions(db, userId)]
    const state = [today, currency, ...versions].join()
    if (recordedStates.get(userId) !== state) {
      await recordToday(context, [userId], findSets)
      recordedStates.set(userId, state)
    }
    return listSnapshots(db, userId, range === 'all' ? '' : addDays(today, -RANGE_DAYS[range]))
  }
}
