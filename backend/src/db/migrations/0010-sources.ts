import { belongsTo, type Migration, primaryKey, required, zeroByDefault } from './migration'

export const createSources: Migration = async (db) => {
  await db.schema.alterTable('job_runs').addColumn('attempt', 'integer', zeroByDefault).execute()

  await db.schema
    .createTable('source_runs')
    .addColumn('source', 'text', primaryKey)
    .addColumn('ran_at', 'text', required)
    .addColumn('problem', 'text')
    .addColumn('succeeded_at', 'text')
    .addColumn('summary', 'text')
    .execute()

  await db.schema
    .createTable('source_files')
    .addColumn('source', 'text', required)
    .addColumn('location_hash', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('etag', 'text')
    .addColumn('last_modified', 'text')
    .addPrimaryKeyConstraint('source_files_key', ['source', 'location_hash'])
    .execute()

  await db.schema
    .createTable('price_budgets')
    .addColumn('source', 'text', primaryKey)
    .addColumn('day', 'text')
    .addColumn('spent', 'integer', zeroByDefault)
    .addColumn('spent_urgently', 'integer', zeroByDefault)
    .addColumn('next_request_at', 'text')
    .addColumn('paused_until', 'text')
    .addColumn('failures', 'integer', zeroByDefault)
    .addColumn('settings_hash', 'text')
    .execute()

  await db.schema
    .createTable('price_lookups')
    .addColumn('set_number', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('condition', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('asked_at', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('repeats', 'integer', required)
    .addPrimaryKeyConstraint('price_lookups_key', ['set_number', 'source', 'condition', 'currency'])
    .execute()

  await db.schema
    .createTable('opened_sets')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('set_number', 'text', required)
    .addColumn('opened_at', 'text', required)
    .addPrimaryKeyConstraint('opened_sets_key', ['user_id', 'set_number'])
    .execute()

  for (const [table, column] of [
    ['opened_sets', 'opened_at'],
    ['owned_items', 'created_at'],
  ] as const) {
    await db.schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute()
  }
}
