import { belongsTo, type Migration, required } from './migration'

export const createCollectionImports: Migration = async (db) => {
  await db.schema
    .createTable('collection_imports')
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('id', 'text', required)
    .addColumn('name', 'text')
    .addColumn('fingerprint', 'text', required)
    .addColumn('imported_at', 'text', required)
    .addPrimaryKeyConstraint('collection_imports_key', ['user_id', 'id'])
    .execute()
  await db.schema.alterTable('owned_items').addColumn('import_id', 'text').execute()
}
