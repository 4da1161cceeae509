import { belongsTo, type Migration, primaryKey, required } from './migration'

export const createWatches: Migration = async (db) => {
  await db.schema
    .createTable('watches')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('set_number', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('fired_at', 'text')
    .execute()
  await db.schema
    .createIndex('watches_by_user_id')
    .on('watches')
    .columns(['user_id', 'set_number', 'type'])
    .unique()
    .execute()
  await db.schema
    .createIndex('watches_by_set_number')
    .on('watches')
    .columns(['set_number'])
    .execute()

  await db.schema
    .createTable('alert_events')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('watch_id', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('sent_at', 'text', required)
    .execute()
  await db.schema
    .createIndex('alert_events_by_user_id')
    .on('alert_events')
    .columns(['user_id', 'sent_at'])
    .execute()
}
