import type { Database } from '../db/database'

/** Ranked by how many people own or watch each; among equals, the larger set comes first. */
export async function findPopularRetiringSets(db: Database, limit: number): Promise<string[]> {
  const retiring = db.selectFrom('sets').select('set_number').where('status', '=', 'retiring_soon')
  const watchers = db
    .selectFrom('watches')
    .select(['set_number', 'user_id'])
    .where('set_number', 'in', retiring)
  const followers = db
    .selectFrom('owned_items')
    .select(['set_number', 'user_id'])
    .where('deleted_at', 'is', null)
    .where('set_number', 'in', retiring)
    .union(watchers)

  const rows = await db
    .selectFrom('sets')
    .leftJoin(followers.as('followers'), 'followers.set_number', 'sets.set_number')
    .select('sets.set_number')
    .where('status', '=', 'retiring_soon')
    .groupBy(['sets.set_number', 'pieces'])
    .orderBy(({ fn }) => fn.count('followers.user_id'), 'desc')
    .orderBy('pieces', (order) => order.desc().nullsLast())
    .orderBy('sets.set_number')
    .limit(limit)
    .execute()
  return rows.map((row) => row.set_number)
}
