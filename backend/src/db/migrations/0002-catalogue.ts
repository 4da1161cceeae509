import { type Migration, primaryKey, required, zeroByDefault } from './migration'

export const createCatalogue: Migration = async (db) => {
  await db.schema
    .createTable('sets')
    .addColumn('set_number', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('theme', 'text')
    .addColumn('year', 'integer')
    .addColumn('pieces', 'integer')
    .addColumn('minifig_count', 'integer')
    .addColumn('image_url', 'text')
    .addColumn('status', 'text')
    .addColumn('in_stock', 'integer')
    .addColumn('exit_date', 'text')
    .addColumn('is_merchandise', 'integer', zeroByDefault)
    .addColumn('updated_at', 'text', required)
    .addColumn('stated_status', 'text')
    .addColumn('sourced_status', 'text')
    .addColumn('sourced_in_stock', 'integer')
    .execute()

  await db.schema
    .createTable('set_facts')
    .addColumn('set_number', 'text', required)
    .addColumn('origin', 'text', required)
    .addColumn('facts', 'text', required)
    .addPrimaryKeyConstraint('set_facts_key', ['set_number', 'origin'])
    .execute()

  await db.schema
    .createTable('themes')
    .addColumn('theme_id', 'integer', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('parent_id', 'integer')
    .execute()

  await db.schema.createTable('last_import').addColumn('fingerprint', 'text', primaryKey).execute()

  await db.schema
    .createTable('set_barcodes')
    .addColumn('ean13', 'text', required)
    .addColumn('set_number', 'text', required)
    .addPrimaryKeyConstraint('set_barcodes_key', ['ean13', 'set_number'])
    .execute()
  await db.schema
    .createIndex('set_barcodes_by_set_number')
    .on('set_barcodes')
    .columns(['set_number'])
    .execute()

  await db.schema
    .createTable('retail_prices')
    .addColumn('set_number', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('price_minor', 'bigint', required)
    .addPrimaryKeyConstraint('retail_prices_key', ['set_number', 'currency'])
    .execute()

  await db.schema
    .createTable('reviews')
    .addColumn('id', 'text', primaryKey)
    .addColumn('set_number', 'text', required)
    .addColumn('rating', 'integer')
    .addColumn('text', 'text', required)
    .addColumn('source', 'text')
    .addColumn('posted_at', 'text')
    .execute()
  await db.schema
    .createIndex('reviews_by_set_number')
    .on('reviews')
    .columns(['set_number'])
    .execute()

  await db.schema
    .createTable('revisions')
    .addColumn('subject', 'text', primaryKey)
    .addColumn('revision', 'bigint', required)
    .execute()
}
