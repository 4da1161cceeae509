import type { Database } from '../db/database'

export interface OpenedSet {
  setNumber: string
  openedAt: string
}

/** Earliest first. */
export function listOpenedSince(db: Database, userId: string, since: string): Promise<OpenedSet[]> {
  return db
    .selectFrom('opened_sets')
    .select(['set_number as setNumber', 'opened_at as openedAt'])
    .where('user_id', '=', userId)
    .where('opened_at', '>=', since)
    .orderBy('opened_at')
    .execute()
}

export async function saveOpenedSet(
  db: Database,
  userId: string,
  { setNumber, openedAt }: OpenedSet,
): Promise<void> {
  await db
    .insertInto('opened_sets')
    .values({ user_id: userId, set_number: setNumber, opened_at: openedAt })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'set_number']).doUpdateSet({ opened_at: openedAt }),
    )
    .execute()
}

export async function deleteOpenedBefore(db: Database, instant: string): Promise<void> {
  await db.deleteFrom('opened_sets').where('opened_at', '<', instant).execute()
}
