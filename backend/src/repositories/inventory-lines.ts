import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { Tables } from '../db/tables'
import { upsertDistinctRows } from './upsert'

export type LineTable = 'inventory_parts' | 'inventory_minifigs' | 'inventory_sets'
export type InventoryLine = Tables[LineTable]

export async function readInventoryLines(
  db: Database,
  table: LineTable,
  inventoryIds: readonly number[],
): Promise<InventoryLine[]> {
  const lines: InventoryLine[][] = []
  for (const batch of inBatches(inventoryIds)) {
    lines.push(await db.selectFrom(table).selectAll().where('inventory_id', 'in', batch).execute())
  }
  return lines.flat()
}

export async function replaceInventoryLines(
  transaction: Database,
  table: LineTable,
  outdatedIds: readonly number[],
  lines: readonly InventoryLine[],
): Promise<void> {
  for (const batch of inBatches(outdatedIds)) {
    await transaction.deleteFrom(table).where('inventory_id', 'in', batch).execute()
  }
  await upsertDistinctRows(transaction, table, lines)
}
