import type { Database } from '../db/database'

export interface FileVersion {
  locationHash: string
  fingerprint: string
  etag: string | null
  lastModified: string | null
}

export function listFileVersions(db: Database, source: string): Promise<FileVersion[]> {
  return db
    .selectFrom('source_files')
    .select(['location_hash as locationHash', 'fingerprint'])
    .select(['etag', 'last_modified as lastModified'])
    .where('source', '=', source)
    .execute()
}

export async function saveFileVersion(
  db: Database,
  source: string,
  { locationHash, fingerprint, etag, lastModified }: FileVersion,
): Promise<void> {
  const version = { fingerprint, etag, last_modified: lastModified }
  await db
    .insertInto('source_files')
    .values({ source, location_hash: locationHash, ...version })
    .onConflict((conflict) => conflict.columns(['source', 'location_hash']).doUpdateSet(version))
    .execute()
}
