import type { Database } from '../db/database'

/** `sample` stands while the sample is loaded; `sample-removal` until its replacement is written. */
type Mark = 'sample' | 'sample-removal'

export async function setMark(db: Database, subject: Mark): Promise<void> {
  await db.insertInto('revisions').values({ subject, revision: 1 }).execute()
}

/** Removes a mark, and says whether it stood. */
export async function takeMark(db: Database, subject: Mark): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('revisions')
    .where('subject', '=', subject)
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export async function hasMark(db: Database, subject: Mark): Promise<boolean> {
  const marks = await db
    .selectFrom('revisions')
    .selectAll()
    .where('subject', '=', subject)
    .execute()
  return marks.length > 0
}

export function hasSample(db: Database): Promise<boolean> {
  return hasMark(db, 'sample')
}
