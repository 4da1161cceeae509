import type { Database } from '../db/database'
import type { Flag } from '../db/tables/flag'

/** What sources last said about a set's stock, whatever was edited by hand since. */
export async function readSourcedStock(db: Database, setNumber: string): Promise<Flag | null> {
  const row = await db
    .selectFrom('sets')
    .select('sourced_in_stock')
    .where('set_number', '=', setNumber)
    .executeTakeFirst()
  return row?.sourced_in_stock ?? null
}
