import { type PricePoint, type SetStatus, toAmount } from '@set-tracker/domain'
import type { Selectable } from 'kysely'
import type { Database } from '../db/database'
import type { SetRow } from '../db/tables/catalogue'

export function findSetRow(
  db: Database,
  setNumber: string,
): Promise<Selectable<SetRow> | undefined> {
  return db.selectFrom('sets').selectAll().where('set_number', '=', setNumber).executeTakeFirst()
}

export async function listBarcodesOfSet(db: Database, setNumber: string): Promise<string[]> {
  const rows = await db
    .selectFrom('set_barcodes')
    .select('ean13')
    .where('set_number', '=', setNumber)
    .orderBy('ean13')
    .execute()
  return rows.map((row) => row.ean13)
}

export async function listSetNumbersByBarcode(db: Database, ean13: string): Promise<string[]> {
  const rows = await db
    .selectFrom('set_barcodes')
    .innerJoin('sets', 'sets.set_number', 'set_barcodes.set_number')
    .select('sets.set_number')
    .where('ean13', '=', ean13)
    .orderBy('sets.set_number')
    .execute()
  return rows.map((row) => row.set_number)
}

export async function listSetNumbersByStatus(db: Database, status: SetStatus): Promise<string[]> {
  const rows = await db
    .selectFrom('sets')
    .select('set_number')
    .where('status', '=', status)
    .execute()
  return rows.map((row) => row.set_number)
}

export interface SearchableSet {
  id: string
  name: string
  theme: string | null
  year: number | null
  pieces: number | null
  isMerchandise: number
}

/** Newest first, and largest first within a year. */
export function listSearchableSets(db: Database): Promise<SearchableSet[]> {
  return db
    .selectFrom('sets')
    .select([
      'set_number as id',
      'name',
      'theme',
      'year',
      'pieces',
      'is_merchandise as isMerchandise',
    ])
    .orderBy('year', (order) => order.desc().nullsLast())
    .orderBy('pieces', (order) => order.desc().nullsLast())
    .orderBy('set_number')
    .execute()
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
  return rows.map(({ price_minor, ...row }) => ({
    ...row,
    price: toAmount(price_minor, row.currency),
  }))
}
