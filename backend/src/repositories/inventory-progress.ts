import type { FoundPart } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'

export function listFoundParts(db: Database, itemId: string): Promise<FoundPart[]> {
  return db
    .selectFrom('inventory_progress')
    .select(['part_id as partId', 'color', 'found_qty as foundQty'])
    .where('owned_item_id', '=', itemId)
    .orderBy('part_id')
    .orderBy('color')
    .execute()
}

export async function saveFoundParts(
  db: Database,
  itemId: string,
  parts: readonly FoundPart[],
): Promise<void> {
  for (const batch of inBatches(parts)) {
    await db
      .insertInto('inventory_progress')
      .values(
        batch.map(({ partId, color, foundQty }) => ({
          owned_item_id: itemId,
          part_id: partId,
          color,
          found_qty: foundQty,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['owned_item_id', 'part_id', 'color'])
          .doUpdateSet((eb) => ({ found_qty: eb.ref('excluded.found_qty') })),
      )
      .execute()
  }
}
