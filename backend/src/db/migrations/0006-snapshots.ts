import { belongsTo, type Migration, required, zeroByDefault } from './migration'

export const createSnapshots: Migration = async (db) => {
  await db.schema
    .createTable('portfolio_snapshots')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('date', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('total_value_minor', 'bigint')
    .addColumn('total_cost_minor', 'bigint')
    .addColumn('price_change_minor', 'bigint', required)
    .addColumn('is_sample', 'integer', zeroByDefault)
    .addPrimaryKeyConstraint('portfolio_snapshots_key', ['user_id', 'date', 'currency'])
    .execute()

  await db.schema
    .createTable('snapshot_positions')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('date', 'text', required)
    .addColumn('positions', 'text', required)
    .addColumn('is_sample', 'integer', zeroByDefault)
    .addPrimaryKeyConstraint('snapshot_positions_key', ['user_id', 'date'])
    .execute()
}
