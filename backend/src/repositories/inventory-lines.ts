import { type Insertable, sql } from 'kysely'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { Tables } from '../db/tables'

const KEYS = {
  inventory_parts: ['inventory_id', 'part_id', 'color_id'],
  inventory_minifigs: ['inventory_id', 'fig_id'],
  inventory_sets: ['inventory_id', 'set_number'],
} as const

export type LineTable = keyof typeof KEYS
export type InventoryLine<Table extends LineTable = LineTable> = Insertable<Tables[Table]> & {
  inventory_id: number
  quantity: number
  import_stamp: number
}

/** Lines of one import add up, and replace those of an earlier one. */
export async function writeInventoryLines(
  db: Database,
  table: LineTable,
  lines: readonly InventoryLine[],
): Promise<void> {
  const summed = new Map<string, InventoryLine>()
  for (const line of lines) {
    const key = KEYS[table].map((name) => (line as Record<string, unknown>)[name]).join('\n')
    const earlier = summed.get(key)
    summed.set(key, earlier ? { ...earlier, quantity: earlier.quantity + line.quantity } : line)
  }
  const storedStamp = sql.ref(`${table}.import_stamp`)
  const updates = {
    quantity: sql<number>`excluded.quantity + case when ${storedStamp} = excluded.import_stamp
      then ${sql.ref(`${table}.quantity`)} else 0 end`,
    import_stamp: sql<number>`excluded.import_stamp`,
    ...(table === 'inventory_parts' && {
      image_url: sql<string>`coalesce(excluded.image_url, inventory_parts.image_url)`,
    }),
  }
  for (const batch of inBatches([...summed.values()])) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(KEYS[table])
          .doUpdateSet(updates)
          .where(sql<boolean>`${storedStamp} <= excluded.import_stamp`),
      )
      .execute()
  }
}

export async function deleteLinesBefore(
  db: Database,
  table: LineTable,
  inventoryIds: readonly number[],
  stamp: number,
): Promise<void> {
  for (const batch of inBatches(inventoryIds, 200)) {
    await db
      .deleteFrom(table)
      .where('inventory_id', 'in', batch)
      .where('import_stamp', '<', stamp)
      .execute()
  }
}
