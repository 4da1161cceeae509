import type { Database } from '../db/database'

export async function isLastImport(db: Database, fingerprint: string): Promise<boolean> {
  const rows = await db.selectFrom('last_import').select('fingerprint').execute()
  return rows.length === 1 && rows[0]?.fingerprint === fingerprint
}

export async function forgetLastImport(db: Database): Promise<void> {
  await db.deleteFrom('last_import').execute()
}

export async function rememberImport(db: Database, fingerprint: string): Promise<void> {
  await db
    .insertInto('last_import')
    .values({ fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}
