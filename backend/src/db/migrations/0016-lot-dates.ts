import type { Migration } from './migration'

export const addLotDates: Migration = async (db) => {
  for (const table of ['minifig_values', 'part_prices']) {
    await db.schema.alterTable(table).addColumn('fetched_at', 'text').execute()
  }
}
