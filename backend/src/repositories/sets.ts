import { type PricePoint, toAmount } from '@set-tracker/domain'
import { type Selectable, sql, type SqlBool } from 'kysely'
import type { Database } from '../db/database'
import type { SetBarcodeRow, SetRow } from '../db/tables/catalogue'

export function findSetRow(
  db: Database,
  setNumber: string,
): Promise<Selectable<SetRow> | undefined> {
  return db.selectFrom('sets').selectAll().where('set_number', '=', setNumber).executeTakeFirst()
}

export type SetRowWithHints = Selectable<SetRow> & {
  /** Whether its inventory lists minifigures or other sets. */
  has_holdings: SqlBool
  /** Whether the catalogue has any price that a part-out value could be summed from. */
  has_lot_prices: SqlBool
}

/** The hints spare most sets a read of their contents. Takes one batch of numbers. */
export function listSetRows(
  db: Database,
  setNumbers: readonly string[],
): Promise<SetRowWithHints[]> {
  return db
    .selectFrom('sets')
    .selectAll()
    .select([
      sql<SqlBool>`exists (
        select 1 from inventories where owner_id = sets.set_number and (
          exists (select 1 from inventory_sets where inventory_id = inventories.inventory_id) or
          exists (select 1 from inventory_minifigs where inventory_id = inventories.inventory_id)))`.as(
        'has_holdings',
      ),
      sql<SqlBool>`exists (select 1 from part_prices) or exists (select 1 from minifig_values)`.as(
        'has_lot_prices',
      ),
    ])
    .where('set_number', 'in', setNumbers)
    .execute()
}

/** Takes one batch of numbers. */
export function listBarcodes(
  db: Database,
  setNumbers: readonly string[],
): Promise<SetBarcodeRow[]> {
  return db
    .selectFrom('set_barcodes')
    .selectAll()
    .where('set_number', 'in', setNumbers)
    .orderBy('ean13')
    .execute()
}

/** The numbers of the sets that carry each code. Takes one batch of codes. */
export async function listBarcodeHolders(
  db: Database,
  codes: readonly string[],
): Promise<string[][]> {
  const rows = await db
    .selectFrom('set_barcodes')
    .selectAll()
    .where('ean13', 'in', codes)
    .orderBy('ean13')
    .orderBy('set_number')
    .execute()
  return codes.map((code) =>
    rows.filter(({ ean13 }) => ean13 === code).map((row) => row.set_number),
  )
}

export async function listAcceptedPrices(db: Database, setNumber: string): Promise<PricePoint[]> {
  const rows = await db
    .selectFrom('price_history')
    .select(['date', 'condition', 'currency', 'price_minor', 'source'])
    .where('set_number', '=', setNumber)
    .where('is_held', '=', 0)
    .where('price_minor', '>', 0)
    .orderBy('date')
    .orderBy('condition')
    .orderBy('currency')
    .execute()
  return rows.map(({ date, condition, currency, price_minor, source }) => ({
    date,
    condition,
    price: toAmount(price_minor, currency),
    currency,
    source,
  }))
}
