import { type Insertable, sql } from 'kysely'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { Tables } from '../db/tables'

const KEYS = {
  sets: ['set_number'],
  set_facts: ['set_number', 'origin'],
  set_barcodes: ['ean13', 'set_number'],
  retail_prices: ['set_number', 'currency'],
  reviews: ['id'],
  themes: ['theme_id'],
  colors: ['color_id'],
  parts: ['part_id'],
  minifigs: ['fig_id'],
  inventories: ['inventory_id'],
  price_quotes: ['set_number', 'condition', 'currency'],
  price_history: ['set_number', 'condition', 'currency', 'date'],
  minifig_values: ['fig_id', 'currency'],
  part_prices: ['part_id', 'color_id', 'condition', 'currency'],
} as const satisfies { [Table in keyof Tables]?: readonly (keyof Tables[Table])[] }

export type CatalogueTable = keyof typeof KEYS

/** Writes rows of one shape to a catalogue table. Of rows with the same key, the last wins. */
export async function upsertRows<Table extends CatalogueTable>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const key: readonly string[] = KEYS[table]
  const keyOf = (row: Record<string, unknown>): string => key.map((name) => row[name]).join('\n')
  const distinct = [...new Map(rows.map((row) => [keyOf(row), row])).values()]
  const updates = Object.keys(rows[0] ?? {})
    .filter((name) => !key.includes(name))
    .map((name) => [name, sql.ref(`excluded.${name}`)] as const)

  for (const batch of inBatches(distinct)) {
    await db
      .insertInto<CatalogueTable>(table)
      .values(batch)
      .onConflict((conflict) => {
        const target = conflict.columns(KEYS[table])
        return updates.length > 0
          ? target.doUpdateSet(Object.fromEntries(updates))
          : target.doNothing()
      })
      .execute()
  }
}
