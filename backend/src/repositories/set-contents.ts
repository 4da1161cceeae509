import { type Expression, sql, type SqlBool } from 'kysely'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { PartPriceRow } from '../db/tables/prices'

/** One owner (a set) holding some of a minifigure or of another set. */
export interface Holding {
  ownerId: string
  heldId: string
  quantity: number
}

export interface PartLine {
  ownerId: string
  partId: string
  colorId: number
  quantity: number
  imageUrl: string | null
  /** Null where the line names a part or colour that was never imported. */
  name: string | null
  color: string | null
}

/** Of an owner's inventories, only the lowest version counts. */
const isFirstVersion: Expression<SqlBool> = sql`inventories.inventory_id = (
  select earliest.inventory_id from inventories as earliest
  where earliest.owner_id = inventories.owner_id
  order by earliest.version, earliest.inventory_id limit 1
)`

async function acrossBatches<Row>(
  ids: readonly string[],
  read: (batch: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  return (await Promise.all([...inBatches(ids)].map(read))).flat()
}

export function listPartLines(db: Database, ownerIds: readonly string[]): Promise<PartLine[]> {
  return acrossBatches(ownerIds, (batch) =>
    db
      .selectFrom('inventories')
      .innerJoin('inventory_parts as line', 'line.inventory_id', 'inventories.inventory_id')
      .leftJoin('parts', 'parts.part_id', 'line.part_id')
      .leftJoin('colors', 'colors.color_id', 'line.color_id')
      .select([
        'owner_id as ownerId',
        'line.part_id as partId',
        'line.color_id as colorId',
        'line.quantity',
        'line.image_url as imageUrl',
        'parts.name',
        'colors.name as color',
      ])
      .where('owner_id', 'in', batch)
      .where('line.quantity', '>', 0)
      .where(isFirstVersion)
      .execute(),
  )
}

/** Looks down from the owners named, or up from what is held. */
export type HoldingSide = 'ownerId' | 'heldId'

const LINES_HOLDING = {
  minifigs: (db: Database) =>
    db.selectFrom('inventory_minifigs').select(['inventory_id', 'fig_id as heldId', 'quantity']),
  sets: (db: Database) =>
    db.selectFrom('inventory_sets').select(['inventory_id', 'set_number as heldId', 'quantity']),
}

export function listHoldings(
  db: Database,
  kind: keyof typeof LINES_HOLDING,
  side: HoldingSide,
  ids: readonly string[],
): Promise<Holding[]> {
  return acrossBatches(ids, (batch) =>
    db
      .selectFrom('inventories')
      .innerJoin(
        LINES_HOLDING[kind](db).as('line'),
        'line.inventory_id',
        'inventories.inventory_id',
      )
      .select(['owner_id as ownerId', 'heldId', 'quantity'])
      .where(side === 'ownerId' ? 'owner_id' : 'heldId', 'in', batch)
      .where(isFirstVersion)
      .execute(),
  )
}

export function listNewPartPrices(
  db: Database,
  partIds: readonly string[],
): Promise<PartPriceRow[]> {
  return acrossBatches(partIds, (batch) =>
    db
      .selectFrom('part_prices')
      .selectAll()
      .where('part_id', 'in', batch)
      .where('condition', '=', 'new')
      .where('price_minor', '>', 0)
      .execute(),
  )
}
