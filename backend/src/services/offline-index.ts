import { setImmediate as nextTurn } from 'node:timers/promises'
import { FALLBACK_CURRENCY, type IndexedSet, type User } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import { findIndexedBarcodes } from '../repositories/offline-index'
import { findSetSummaries } from '../repositories/set-summaries'
import type { Context } from './context'

const RECENT_YEARS = 3

/** The sets that a user may meet in a store, with only the prices that can value them. */
export async function buildOfflineIndex({ db, now }: Context, user: User): Promise<IndexedSet[]> {
  const barcodes = await findIndexedBarcodes(db, user.id, now().getUTCFullYear() - RECENT_YEARS)
  const isUsable = ({ currency }: { currency: string }): boolean =>
    currency === user.currency || currency === FALLBACK_CURRENCY
  const index: IndexedSet[] = []
  for (const setNumbers of inBatches([...barcodes.keys()])) {
    // SQLite reads on this thread, so other requests get a turn between batches.
    await nextTurn()
    for (const set of (await findSetSummaries(db, setNumbers)).values()) {
      index.push({
        ...set,
        retailPrices: set.retailPrices.filter(isUsable),
        quotes: set.quotes.filter(isUsable),
        barcodes: barcodes.get(set.setNumber) ?? [],
      })
    }
  }
  return index
}
