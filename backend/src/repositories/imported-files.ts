import type { Database } from '../db/database'
import type { ImportedFileRow } from '../db/tables/catalogue'
import { upsertRows } from './upsert'

export function listImportedFiles(db: Database): Promise<ImportedFileRow[]> {
  return db.selectFrom('imported_files').selectAll().execute()
}

/** Makes `files` the only ones on record for the layouts named, of which there is at least one. */
export async function replaceImportedFiles(
  db: Database,
  layouts: string[],
  files: readonly ImportedFileRow[],
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('imported_files').where('layout', 'in', layouts).execute()
    await upsertRows(transaction, 'imported_files', files)
  })
}
