import { type OwnedItem, type SetSummary, toAmountOrNull } from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { OwnedItemRow } from '../db/tables/collection'
import { findSetSummaries } from './set-summaries'

/** Stands in for a set that an operator removed by hand, so that its purchases still show. */
function unlistedSet(setNumber: string): SetSummary {
  return {
    setNumber,
    name: setNumber,
    theme: null,
    year: null,
    pieces: null,
    imageUrl: null,
    status: null,
    retailPrices: [],
    quotes: [],
  }
}

export function toOwnedItem(row: OwnedItemRow, sets: ReadonlyMap<string, SetSummary>): OwnedItem {
  return {
    id: row.id,
    userId: row.user_id,
    setNumber: row.set_number,
    condition: row.condition,
    quantity: row.quantity,
    purchasePrice: toAmountOrNull(row.purchase_price_minor, row.currency),
    currency: row.currency,
    purchaseDate: row.purchase_date,
    notes: row.notes,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    set: sets.get(row.set_number) ?? unlistedSet(row.set_number),
  }
}

export async function listOwnedItems(db: Database, userId: string): Promise<OwnedItem[]> {
  const rows = await db
    .selectFrom('owned_items')
    .selectAll()
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .orderBy('created_at')
    .orderBy('id')
    .execute()
  const sets = await findSetSummaries(
    db,
    rows.map((row) => row.set_number),
  )
  return rows.map((row) => toOwnedItem(row, sets))
}

export async function countLiveItems(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('owned_items')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow()
  return count
}

/** Finds deleted items, and other accounts' items, too. */
export function findItemRow(db: Database, id: string): Promise<OwnedItemRow | undefined> {
  return db.selectFrom('owned_items').selectAll().where('id', '=', id).executeTakeFirst()
}

export async function insertItemRow(db: Database, row: OwnedItemRow): Promise<void> {
  await db.insertInto('owned_items').values(row).execute()
}

export async function replaceItemRow(db: Database, { id, ...row }: OwnedItemRow): Promise<void> {
  await db.updateTable('owned_items').set(row).where('id', '=', id).execute()
}

/** A transaction that holds the account's row, so that its writes take turns on every engine. */
export function withCollectionLock<Result>(
  db: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set((eb) => ({ currency: eb.ref('currency') }))
      .where('id', '=', userId)
      .execute()
    return write(transaction)
  })
}
