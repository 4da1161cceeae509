import type { Review } from '@set-tracker/domain'
import type { Database } from '../db/database'

/** Newest first; undated reviews come last. */
export function listReviews(
  db: Database,
  setNumber: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<Review[]> {
  return db
    .selectFrom('reviews')
    .select(['id', 'set_number as setNumber', 'rating', 'text', 'source', 'posted_at as postedAt'])
    .where('set_number', '=', setNumber)
    .orderBy('posted_at', (order) => order.desc().nullsLast())
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute()
}

export interface Ratings {
  count: number
  average: number | null
}

/** For the sets that have reviews. Those with no rating are counted, and left out of the average. */
export async function summariseReviews(
  db: Database,
  setNumbers: readonly string[],
): Promise<Map<string, Ratings>> {
  const rows = await db
    .selectFrom('reviews')
    .select(({ fn }) => [
      'set_number',
      fn.countAll<number>().as('count'),
      fn.count<number>('rating').as('rated'),
      fn.sum<number>('rating').as('stars'),
    ])
    .where('set_number', 'in', setNumbers)
    .groupBy('set_number')
    .execute()
  return new Map(
    rows.map(({ set_number, count, rated, stars }) => [
      set_number,
      { count, average: rated > 0 ? Math.round((stars * 10) / rated) / 10 : null },
    ]),
  )
}
