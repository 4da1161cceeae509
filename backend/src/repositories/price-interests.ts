import type { ItemCondition, MarketCondition } from '@set-tracker/domain'
import type { Database } from '../db/database'

/** Why an account cares about a set's price. */
export interface Interest {
  userId: string
  setNumber: string
  reason: 'owned' | 'watched' | 'opened'
  /** The account's currency setting. */
  currency: string
  /** In milliseconds. */
  since: number
  item?: { condition: ItemCondition; currency: string }
}

export interface SetQuote {
  setNumber: string
  condition: MarketCondition
  currency: string
  fetchedAt: string
  source: string
}

interface InterestRow {
  user_id: string
  set_number: string
  currency: string
  since: string
}

function toInterest(reason: Interest['reason'], row: InterestRow): Interest {
  const { user_id: userId, set_number: setNumber, currency } = row
  return { userId, setNumber, reason, currency, since: Date.parse(row.since) }
}

export async function listOwnedInterests(db: Database): Promise<Required<Interest>[]> {
  const rows = await db
    .selectFrom('owned_items')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'set_number', 'users.currency', 'owned_items.created_at as since'])
    .select(['condition', 'owned_items.currency as paidIn'])
    .where('deleted_at', 'is', null)
    .execute()
  return rows.map((row) =>
    Object.assign(toInterest('owned', row), {
      item: { condition: row.condition, currency: row.paidIn },
    }),
  )
}

export async function listInterests(db: Database): Promise<Interest[]> {
  const watched = await db
    .selectFrom('watches')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'set_number', 'currency', 'watches.created_at as since'])
    .execute()
  const opened = await db
    .selectFrom('opened_sets')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'set_number', 'currency', 'opened_at as since'])
    .execute()
  return [
    ...(await listOwnedInterests(db)),
    ...watched.map((row) => toInterest('watched', row)),
    ...opened.map((row) => toInterest('opened', row)),
  ]
}

export function listQuotesOfInterest(db: Database): Promise<SetQuote[]> {
  const setNumbers = db
    .selectFrom('owned_items')
    .select('set_number')
    .union(db.selectFrom('watches').select('set_number'))
    .union(db.selectFrom('opened_sets').select('set_number'))
  return db
    .selectFrom('price_quotes')
    .select(['set_number as setNumber', 'condition', 'currency'])
    .select(['fetched_at as fetchedAt', 'source'])
    .where('set_number', 'in', setNumbers)
    .execute()
}

/** Changes when a set is added or opened. It reads two index entries, so it can be polled. */
export async function readLatestInterest(db: Database): Promise<string> {
  const { added, opened } = await db
    .selectNoFrom([
      db
        .selectFrom('owned_items')
        .select(({ fn }) => fn.max('created_at').as('latest'))
        .as('added'),
      db
        .selectFrom('opened_sets')
        .select(({ fn }) => fn.max('opened_at').as('latest'))
        .as('opened'),
    ])
    .executeTakeFirstOrThrow()
  return `${added} ${opened}`
}
