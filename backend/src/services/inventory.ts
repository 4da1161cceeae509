import {
  clampFound,
  type FoundPart,
  inventoryKey,
  mergeFoundParts,
  type User,
} from '@set-tracker/domain'
import type { Database } from '../db/database'
import { listFoundParts, saveFoundParts } from '../repositories/inventory-progress'
import { withCollectionLock } from '../repositories/owned-items'
import { noSuchItem, requireItemRow } from './owned-items'
import { listSetParts } from './set-parts'

type FitToSet = (parts: readonly FoundPart[]) => FoundPart[]

/** A parts list can change under a count, so counts are fitted to it when read as well as saved. */
async function fitterFor(db: Database, user: User, itemId: string): Promise<FitToSet> {
  const item = await requireItemRow(db, user, itemId)
  if (item.deleted_at !== null) throw noSuchItem()
  const setParts = await listSetParts(db, item.set_number)
  const quantities = new Map(setParts.map((part) => [inventoryKey(part), part.quantity]))
  return (parts) =>
    parts.flatMap((part) => {
      const expected = quantities.get(inventoryKey(part))
      return expected === undefined
        ? []
        : { ...part, foundQty: clampFound(part.foundQty, expected) }
    })
}

export async function readProgress(db: Database, user: User, itemId: string): Promise<FoundPart[]> {
  const fit = await fitterFor(db, user, itemId)
  return fit(await listFoundParts(db, itemId))
}

/** Parts that the set does not list are ignored. Gives the whole progress. */
export async function saveProgress(
  db: Database,
  user: User,
  itemId: string,
  parts: readonly FoundPart[],
): Promise<FoundPart[]> {
  const fit = await fitterFor(db, user, itemId)
  return withCollectionLock(db, user.id, async (transaction) => {
    await saveFoundParts(transaction, itemId, fit(mergeFoundParts(parts)))
    return fit(await listFoundParts(transaction, itemId))
  })
}
