import { type Migration, primaryKey, required, zeroByDefault } from './migration'

export const createInventories: Migration = async (db) => {
  await db.schema
    .createTable('minifigs')
    .addColumn('fig_id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('pieces', 'integer')
    .addColumn('image_url', 'text')
    .execute()

  await db.schema
    .createTable('parts')
    .addColumn('part_id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .execute()

  await db.schema
    .createTable('colors')
    .addColumn('color_id', 'integer', primaryKey)
    .addColumn('name', 'text', required)
    .execute()

  await db.schema
    .createTable('inventories')
    .addColumn('inventory_id', 'integer', primaryKey)
    .addColumn('owner_id', 'text', required)
    .addColumn('version', 'integer', required)
    .execute()
  await db.schema
    .createIndex('inventories_by_owner_id')
    .on('inventories')
    .columns(['owner_id', 'version'])
    .execute()

  await db.schema
    .createTable('inventory_parts')
    .addColumn('inventory_id', 'integer', required)
    .addColumn('part_id', 'text', required)
    .addColumn('color_id', 'integer', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('import_stamp', 'bigint', zeroByDefault)
    .addColumn('image_url', 'text')
    .addPrimaryKeyConstraint('inventory_parts_key', ['inventory_id', 'part_id', 'color_id'])
    .execute()

  await db.schema
    .createTable('inventory_minifigs')
    .addColumn('inventory_id', 'integer', required)
    .addColumn('fig_id', 'text', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('import_stamp', 'bigint', zeroByDefault)
    .addPrimaryKeyConstraint('inventory_minifigs_key', ['inventory_id', 'fig_id'])
    .execute()
  await db.schema
    .createIndex('inventory_minifigs_by_fig_id')
    .on('inventory_minifigs')
    .columns(['fig_id'])
    .execute()

  await db.schema
    .createTable('inventory_sets')
    .addColumn('inventory_id', 'integer', required)
    .addColumn('set_number', 'text', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('import_stamp', 'bigint', zeroByDefault)
    .addPrimaryKeyConstraint('inventory_sets_key', ['inventory_id', 'set_number'])
    .execute()
  await db.schema
    .createIndex('inventory_sets_by_set_number')
    .on('inventory_sets')
    .columns(['set_number'])
    .execute()
}
