import type { Migration } from './migration'

/** Counts from before this have no time, so any later count replaces them. */
export const addCountTimes: Migration = async (db) => {
  const table = db.schema.alterTable('inventory_progress')
  await table
    .addColumn('updated_at', 'text', (column) =>
      column.notNull().defaultTo('1970-01-01T00:00:00.000Z'),
    )
    .execute()
  await table.addColumn('last_device_id', 'text').execute()
  await table.addColumn('last_sequence', 'bigint').execute()
}
