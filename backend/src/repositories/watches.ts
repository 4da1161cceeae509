import { randomUUID } from 'node:crypto'
import type { Watch, WatchType } from '@set-tracker/domain'
import type { Database } from '../db/database'

export interface WatchKey {
  userId: string
  setNumber: string
  type: WatchType
}

/** What an alert is written from. */
export interface FiredWatch extends WatchKey {
  id: string
  setName: string
  isSilenced: boolean
}

/** A user's watches, newest first, or only the one that `filter` names. */
export async function listWatches(
  db: Database,
  userId: string,
  filter: { 'watches.id'?: string; 'watches.set_number'?: string; type?: WatchType } = {},
): Promise<Watch[]> {
  const rows = await db
    .selectFrom('watches')
    .innerJoin('sets', 'sets.set_number', 'watches.set_number')
    .selectAll('watches')
    .select(['name', 'image_url', 'status', 'in_stock'])
    .where((eb) => eb.and({ ...filter, user_id: userId }))
    .orderBy('watches.created_at', 'desc')
    .orderBy('watches.id')
    .execute()
  return rows.map((row) => ({
    id: row.id,
    userId,
    setNumber: row.set_number,
    type: row.type,
    state: row.state,
    createdAt: row.created_at,
    firedAt: row.fired_at,
    set: {
      name: row.name,
      imageUrl: row.image_url,
      status: row.status,
      inStock: row.in_stock === null ? null : row.in_stock === 1,
    },
  }))
}

/** Gives the new watch's id, or null when the user already has that watch. */
export async function insertWatch(
  db: Database,
  { userId, setNumber, type, isDue }: WatchKey & { isDue: boolean },
  now: Date,
): Promise<string | null> {
  const row = await db
    .insertInto('watches')
    .values({
      id: randomUUID(),
      user_id: userId,
      set_number: setNumber,
      type,
      state: 'active',
      created_at: now.toISOString(),
      is_due: isDue ? 1 : 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  return row?.id ?? null
}

export async function activateWatch(db: Database, userId: string, id: string): Promise<void> {
  await db
    .updateTable('watches')
    .set({ state: 'active', fired_at: null })
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .execute()
}

/** Gives whether there was such a watch. */
export async function deleteWatch(db: Database, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('watches')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export async function findDueWatchIds(db: Database, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('watches')
    .select('id')
    .where('is_due', '=', 1)
    .limit(limit)
    .execute()
  return rows.map((row) => row.id)
}

/** Fires those of the watches that are still due. Of two servers, only one gets each watch. */
export async function markWatchesFired(
  db: Database,
  ids: string[],
  now: Date,
): Promise<FiredWatch[]> {
  const won = await db
    .updateTable('watches')
    .set({ state: 'fired', fired_at: now.toISOString(), is_due: 0 })
    .where('id', 'in', ids)
    .where('is_due', '=', 1)
    .returning('id')
    .execute()
  if (won.length === 0) return []

  const rows = await db
    .selectFrom('watches')
    .innerJoin('sets', 'sets.set_number', 'watches.set_number')
    .innerJoin('users', 'users.id', 'watches.user_id')
    .select([
      'watches.id',
      'user_id as userId',
      'watches.set_number as setNumber',
      'type',
      'sets.name as setName',
      'notifications_enabled',
    ])
    .where(
      'watches.id',
      'in',
      won.map((row) => row.id),
    )
    .execute()
  return rows.map(({ notifications_enabled, ...watch }) => ({
    ...watch,
    isSilenced: notifications_enabled === 0,
  }))
}

/** Makes every watch take the present state of its set as seen. */
export async function forgetPendingChanges(db: Database): Promise<void> {
  await db.updateTable('watches').set({ is_due: 0 }).where('is_due', '=', 1).execute()
}
