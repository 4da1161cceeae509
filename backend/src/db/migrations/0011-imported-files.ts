import { type Migration, primaryKey, required } from './migration'

export const createImportedFiles: Migration = async (db) => {
  await db.schema.dropTable('last_import').execute()
  await db.schema
    .createTable('imported_files')
    .addColumn('fingerprint', 'text', primaryKey)
    .addColumn('layout', 'text', required)
    .addColumn('price_terms', 'text')
    .execute()

  // A list is now replaced whole, so its lines need no mark of the import that wrote them.
  for (const table of ['inventory_parts', 'inventory_minifigs', 'inventory_sets']) {
    await db.schema.alterTable(table).dropColumn('import_stamp').execute()
  }
}
