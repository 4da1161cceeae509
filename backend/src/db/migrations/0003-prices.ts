import { type Migration, required, zeroByDefault } from './migration'

export const createPrices: Migration = async (db) => {
  await db.schema
    .createTable('price_quotes')
    .addColumn('set_number', 'text', required)
    .addColumn('condition', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('price_minor', 'bigint', required)
    .addColumn('part_out_minor', 'bigint')
    .addColumn('fetched_at', 'text', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('price_quotes_key', ['set_number', 'condition', 'currency'])
    .execute()

  await db.schema
    .createTable('price_history')
    .addColumn('set_number', 'text', required)
    .addColumn('condition', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('price_minor', 'bigint', required)
    .addColumn('source', 'text', required)
    .addColumn('is_held', 'integer', zeroByDefault)
    .addColumn('part_out_minor', 'bigint')
    .addColumn('fetched_at', 'text')
    .addPrimaryKeyConstraint('price_history_key', ['set_number', 'condition', 'currency', 'date'])
    .execute()

  await db.schema
    .createTable('minifig_values')
    .addColumn('fig_id', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('value_minor', 'bigint', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('minifig_values_key', ['fig_id', 'currency'])
    .execute()

  await db.schema
    .createTable('part_prices')
    .addColumn('part_id', 'text', required)
    .addColumn('color_id', 'integer', required)
    .addColumn('condition', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('price_minor', 'bigint', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('part_prices_key', ['part_id', 'color_id', 'condition', 'currency'])
    .execute()
}
