import {
  type NamedSet,
  type OwnedItemFields,
  type PastImport,
  toAmountOrNull,
} from '@set-tracker/domain'
import type { Insertable } from 'kysely'
import type { Database } from '../db/database'
import { inTurns } from '../db/in-turns'
import type { Tables } from '../db/tables'
import type { CollectionImportRow } from '../db/tables/collection-imports'

/** What makes two items the same purchase. */
export type Purchase = Omit<OwnedItemFields, 'notes'>

type NewItemRow = Omit<Insertable<Tables['owned_items']>, 'user_id' | 'created_at' | 'updated_at'>

export function listNamedSets(db: Database): Promise<NamedSet[]> {
  return db.selectFrom('sets').select(['set_number as setNumber', 'name', 'year']).execute()
}

/** The account's items, less those that one import added. */
export async function listPurchasesBesides(
  db: Database,
  userId: string,
  importId: string,
): Promise<Purchase[]> {
  const rows = await db
    .selectFrom('owned_items')
    .select(['set_number as setNumber', 'condition', 'quantity'])
    .select(['purchase_price_minor as minor', 'currency', 'purchase_date as purchaseDate'])
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .where((eb) => eb('import_id', 'is', null).or('import_id', '!=', importId))
    .execute()
  return rows.map((row) => ({ ...row, purchasePrice: toAmountOrNull(row.minor, row.currency) }))
}

/** The imports that still have items in the collection, newest first. */
export async function listStandingImports(
  db: Database,
  userId: string,
  fingerprint?: string,
): Promise<PastImport[]> {
  const counts = db
    .selectFrom('owned_items')
    .select((eb) => ['import_id', eb.fn.countAll<number>().as('itemCount')])
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .groupBy('import_id')
  const imports = db
    .selectFrom('collection_imports')
    .innerJoin(counts.as('counts'), 'counts.import_id', 'collection_imports.id')
    .select(['id', 'name', 'imported_at as importedAt', 'itemCount'])
    .where('user_id', '=', userId)
    .orderBy('imported_at', 'desc')
  return (fingerprint ? imports.where('fingerprint', '=', fingerprint) : imports).execute()
}

export async function hasImport(db: Database, userId: string, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('collection_imports')
    .select('id')
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst()
  return row !== undefined
}

/** Call it under the collection's lock. */
export async function insertImport(
  db: Database,
  record: CollectionImportRow,
  items: readonly NewItemRow[],
): Promise<void> {
  await db.insertInto('collection_imports').values(record).execute()
  const { user_id, id: import_id, imported_at } = record
  const origin = { user_id, import_id, created_at: imported_at, updated_at: imported_at }
  for await (const batch of inTurns(items)) {
    await db
      .insertInto('owned_items')
      .values(batch.map((item) => ({ ...item, ...origin })))
      .execute()
  }
}

/** Each item keeps its row, as after any delete. Call it under the collection's lock. */
export async function deleteImportedItems(
  db: Database,
  userId: string,
  importId: string,
  instant: string,
): Promise<void> {
  await db
    .updateTable('owned_items')
    .set((eb) => ({
      deleted_at: instant,
      // An item's time never moves back, even where another server's clock is ahead.
      updated_at: eb
        .case()
        .when('updated_at', '>', instant)
        .then(eb.ref('updated_at'))
        .else(instant)
        .end(),
      last_device_id: null,
      last_sequence: null,
    }))
    .where('user_id', '=', userId)
    .where('import_id', '=', importId)
    .where('deleted_at', 'is', null)
    .execute()
}
