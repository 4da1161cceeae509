import { belongsTo, type Migration, primaryKey, required } from './migration'

export const createAccounts: Migration = async (db) => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('push_token', 'text')
    .addColumn('notifications_enabled', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute()
  await db.schema.createIndex('users_by_email').on('users').columns(['email']).unique().execute()

  await db.schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', primaryKey)
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute()

  await db.schema
    .createTable('sign_in_limits')
    .addColumn('subject_hash', 'text', primaryKey)
    .addColumn('attempts', 'integer', required)
    .addColumn('resets_at', 'text', required)
    .execute()

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('expires_at', 'text', required)
    .execute()
  await db.schema.createIndex('sessions_by_user_id').on('sessions').columns(['user_id']).execute()
}
