import type { Database } from '../db/database'

export async function hasSample(db: Database): Promise<boolean> {
  const mark = await db
    .selectFrom('revisions')
    .select('subject')
    .where('subject', '=', 'sample')
    .executeTakeFirst()
  return mark !== undefined
}
