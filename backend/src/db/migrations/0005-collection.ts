import { belongsTo, type Migration, primaryKey, required } from './migration'

export const createCollection: Migration = async (db) => {
  await db.schema
    .createTable('owned_items')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('set_number', 'text', required)
    .addColumn('condition', 'text', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('purchase_price_minor', 'bigint')
    .addColumn('currency', 'text', required)
    .addColumn('purchase_date', 'text')
    .addColumn('notes', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('updated_at', 'text', required)
    .addColumn('deleted_at', 'text')
    .addColumn('last_device_id', 'text')
    .addColumn('last_sequence', 'bigint')
    .execute()
  await db.schema
    .createIndex('owned_items_by_user_id')
    .on('owned_items')
    .columns(['user_id'])
    .execute()
  await db.schema
    .createIndex('owned_items_by_set_number')
    .on('owned_items')
    .columns(['set_number'])
    .execute()

  await db.schema
    .createTable('inventory_progress')
    .addColumn('owned_item_id', 'text', belongsTo('owned_items.id'))
    .addColumn('part_id', 'text', required)
    .addColumn('color', 'text', required)
    .addColumn('found_qty', 'integer', required)
    .addPrimaryKeyConstraint('inventory_progress_key', ['owned_item_id', 'part_id', 'color'])
    .execute()
}
