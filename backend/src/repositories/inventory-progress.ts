import type { FoundPart } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { InventoryProgressRow } from '../db/tables/collection'

export function toFoundPart(row: InventoryProgressRow): FoundPart {
  return { partId: row.part_id, color: row.color, foundQty: row.found_qty }
}

export function listProgressRows(db: Database, itemId: string): Promise<InventoryProgressRow[]> {
  return db
    .selectFrom('inventory_progress')
    .selectAll()
    .where('owned_item_id', '=', itemId)
    .orderBy('part_id')
    .orderBy('color')
    .execute()
}

export async function saveProgressRows(
  db: Database,
  rows: readonly InventoryProgressRow[],
): Promise<void> {
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('inventory_progress')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['owned_item_id', 'part_id', 'color']).doUpdateSet((eb) => ({
          found_qty: eb.ref('excluded.found_qty'),
          updated_at: eb.ref('excluded.updated_at'),
          last_device_id: eb.ref('excluded.last_device_id'),
          last_sequence: eb.ref('excluded.last_sequence'),
        })),
      )
      .execute()
  }
}
