import {
  clampFound,
  type FoundPart,
  inventoryKey,
  mergeFoundParts,
  type PartCounts,
  type User,
} from '@set-tracker/domain'
import type { Database } from '../db/database'
import { listProgressRows, saveProgressRows, toFoundPart } from '../repositories/inventory-progress'
import { withCollectionLock } from '../repositories/owned-items'
import type { Context } from './context'
import { judgeWrite, writeOf } from './last-write'
import { noSuchItem, requireItemRow } from './owned-items'
import { listSetParts } from './set-parts'

type FitToSet = <Count extends FoundPart>(parts: readonly Count[]) => Count[]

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

async function listFoundParts(db: Database, itemId: string): Promise<FoundPart[]> {
  return (await listProgressRows(db, itemId)).map(toFoundPart)
}

export async function readProgress(db: Database, user: User, itemId: string): Promise<FoundPart[]> {
  const fit = await fitterFor(db, user, itemId)
  return fit(await listFoundParts(db, itemId))
}

/**
 * For each part, the count that was made last stands. Parts that the set does not list are ignored.
 * Gives the whole progress.
 */
export async function saveProgress(
  { db, now }: Context,
  user: User,
  itemId: string,
  { parts, ...stamp }: PartCounts,
): Promise<FoundPart[]> {
  const arrivedAt = now()
  const fit = await fitterFor(db, user, itemId)
  return withCollectionLock(db, user.id, async (transaction) => {
    const rows = await listProgressRows(transaction, itemId)
    const standing = new Map(rows.map((row) => [inventoryKey(toFoundPart(row)), row]))
    const winners = fit(mergeFoundParts(parts)).flatMap((count) => {
      const write = writeOf({ ...stamp, editAgeMs: count.editAgeMs ?? stamp.editAgeMs }, arrivedAt)
      const rival = standing.get(inventoryKey(count))
      if (rival && judgeWrite(write, rival) !== 'wins') return []
      const { partId: part_id, color, foundQty: found_qty } = count
      return { owned_item_id: itemId, part_id, color, found_qty, ...write }
    })
    await saveProgressRows(transaction, winners)
    return fit(await listFoundParts(transaction, itemId))
  })
}
