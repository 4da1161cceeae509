import { type Holding, type OwnedItem, type SetSummary, toAmountOrNull } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { OwnedItemRow } from '../db/tables/collection'
import { findSetSummaries } from './set-summaries'

const HOLDING_COLUMNS = [
  'set_number',
  'condition',
  'quantity',
  'purchase_price_minor',
  'currency',
] as const

type HoldingRow = Pick<OwnedItemRow, (typeof HOLDING_COLUMNS)[number]>
type VersionedRow = OwnedItemRow & { version: number }
type SetsByNumber = ReadonlyMap<string, SetSummary>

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

export function toHolding(
  row: HoldingRow,
  sets: SetsByNumber,
): Pick<OwnedItem, keyof Holding | 'setNumber'> {
  return {
    setNumber: row.set_number,
    condition: row.condition,
    quantity: row.quantity,
    purchasePrice: toAmountOrNull(row.purchase_price_minor, row.currency),
    currency: row.currency,
    set: sets.get(row.set_number) ?? unlistedSet(row.set_number),
  }
}

export function toOwnedItem(row: OwnedItemRow, sets: SetsByNumber): OwnedItem {
  return {
    id: row.id,
    userId: row.user_id,
    purchaseDate: row.purchase_date,
    notes: row.notes,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    ...toHolding(row, sets),
  }
}

function liveItems(db: Database, userId: string) {
  return db.selectFrom('owned_items').where('user_id', '=', userId).where('deleted_at', 'is', null)
}

function inListOrder(db: Database, userId: string) {
  return liveItems(db, userId).orderBy('created_at').orderBy('id')
}

export async function listOwnedItems(db: Database, userId: string): Promise<OwnedItem[]> {
  const rows = await inListOrder(db, userId).selectAll().execute()
  const sets = await findSetSummaries(
    db,
    rows.map((row) => row.set_number),
  )
  return rows.map((row) => toOwnedItem(row, sets))
}

/** Only the columns that valuation needs, since reading rows is most of a snapshot's cost. */
export function listHoldingRows(db: Database, userId: string): Promise<HoldingRow[]> {
  return liveItems(db, userId).select(HOLDING_COLUMNS).execute()
}

export function listItemVersions(
  db: Database,
  userId: string,
): Promise<{ id: string; version: number }[]> {
  return inListOrder(db, userId).select(['id', 'version']).execute()
}

/** Changes with every write to any of the user's items. */
export async function sumItemVersions(db: Database, userId: string): Promise<number> {
  const { sum } = await db
    .selectFrom('owned_items')
    .select((eb) => eb.fn.sum<number | null>('version').as('sum'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow()
  return sum ?? 0
}

export async function findItemRows(db: Database, ids: readonly string[]): Promise<VersionedRow[]> {
  const rows: VersionedRow[] = []
  for (const batch of inBatches(ids)) {
    rows.push(
      ...(await db.selectFrom('owned_items').selectAll().where('id', 'in', batch).execute()),
    )
  }
  return rows
}

export async function countLiveItems(db: Database, userId: string): Promise<number> {
  const { count } = await liveItems(db, userId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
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
