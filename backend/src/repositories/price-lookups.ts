import type { Database } from '../db/database'
import type { LookupOutcome, PriceLookupRow } from '../db/tables/sources'

/** One request to a price API. */
export interface Lookup {
  setNumber: string
  condition: PriceLookupRow['condition']
  currency: string
}

export interface PastLookup extends Lookup {
  askedAt: string
  outcome: LookupOutcome
  repeats: number
}

/** An API's last requests about one set, or about all. */
export function listPastLookups(
  db: Database,
  source: string,
  setNumber?: string,
): Promise<PastLookup[]> {
  const all = db
    .selectFrom('price_lookups')
    .select(['set_number as setNumber', 'condition', 'currency'])
    .select(['asked_at as askedAt', 'outcome', 'repeats'])
    .where('source', '=', source)
  return (setNumber === undefined ? all : all.where('set_number', '=', setNumber)).execute()
}

export async function saveLookup(
  db: Database,
  source: string,
  { setNumber, condition, currency, askedAt, outcome, repeats }: PastLookup,
): Promise<void> {
  const result = { asked_at: askedAt, outcome, repeats }
  await db
    .insertInto('price_lookups')
    .values({ set_number: setNumber, source, condition, currency, ...result })
    .onConflict((conflict) =>
      conflict.columns(['set_number', 'source', 'condition', 'currency']).doUpdateSet(result),
    )
    .execute()
}

/** They keep their place at the back of the queue. */
export async function makeFailedLookupsDue(db: Database, source: string): Promise<void> {
  await db
    .updateTable('price_lookups')
    .set({ repeats: 1 })
    .where('source', '=', source)
    .where('outcome', '=', 'failed')
    .execute()
}

export async function forgetLookups(db: Database, source: string): Promise<void> {
  await db.deleteFrom('price_lookups').where('source', '=', source).execute()
}
