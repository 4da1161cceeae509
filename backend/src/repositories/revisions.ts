import { CompiledQuery } from 'kysely'
import type { Database } from '../db/database'

/** `sets` covers facts, barcodes, minifigures and inventories; `prices` covers every figure. */
export type RevisionSubject = 'sets' | 'prices'

// Plain SQL, because every look-up runs it and building a query costs more than running this one.
const SUM_OF_REVISIONS = CompiledQuery.raw(
  `select sum(revision) as revision from revisions where subject in ('sets', 'prices')`,
)

/** Caches compare this number, which moves with either subject, whichever process wrote. */
export async function readCatalogueRevision(db: Database): Promise<number> {
  const { rows } = await db.executeQuery<{ revision: number | null }>(SUM_OF_REVISIONS)
  return rows[0]?.revision ?? 0
}

export async function bumpRevision(db: Database, subject: RevisionSubject): Promise<void> {
  await db
    .insertInto('revisions')
    .values({ subject, revision: 1 })
    .onConflict((conflict) =>
      conflict
        .column('subject')
        .doUpdateSet((eb) => ({ revision: eb('revisions.revision', '+', 1) })),
    )
    .execute()
}
