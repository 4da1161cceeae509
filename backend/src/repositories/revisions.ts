import type { Database } from '../db/database'

/** `sets` covers facts, barcodes, minifigures and inventories; `prices` covers every figure. */
export type RevisionSubject = 'sets' | 'prices'

/** Caches compare this number, so that they notice changes made by other processes. */
export async function readRevision(db: Database, subject: RevisionSubject): Promise<number> {
  const row = await db
    .selectFrom('revisions')
    .select('revision')
    .where('subject', '=', subject)
    .executeTakeFirst()
  return row?.revision ?? 0
}

/** Moves whenever either subject's revision does. */
export async function readCatalogueRevision(db: Database): Promise<number> {
  const { revision } = await db
    .selectFrom('revisions')
    .select(({ fn }) => fn.sum<number | null>('revision').as('revision'))
    .where('subject', 'in', ['sets', 'prices'])
    .executeTakeFirstOrThrow()
  return revision ?? 0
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
