import {
  type DaySnapshot,
  type Position,
  type Positions,
  type Snapshot,
  toAmount,
  toAmountOrNull,
  toPositions,
} from '@set-tracker/domain'
import type { Database } from '../db/database'
import { toFlag } from '../db/tables/flag'

export interface TakenSnapshot extends DaySnapshot {
  userId: string
  date: string
}

export async function findPositionsBefore(
  db: Database,
  userId: string,
  date: string,
): Promise<Positions> {
  const row = await db
    .selectFrom('snapshot_positions')
    .select('positions')
    .where('user_id', '=', userId)
    .where('date', '<', date)
    .orderBy('date', 'desc')
    .executeTakeFirst()
  const stored = JSON.parse(row?.positions ?? '[]') as [string, Position][] | Positions
  return Array.isArray(stored) ? toPositions(stored) : stored
}

async function replaceTotals(
  db: Database,
  { userId, date, totals, isSample }: TakenSnapshot,
): Promise<void> {
  await db
    .deleteFrom('portfolio_snapshots')
    .where('user_id', '=', userId)
    .where('date', '=', date)
    .execute()
  for (const { currency, valueMinor, costMinor, priceChangeMinor } of totals) {
    const figures = {
      total_value_minor: valueMinor,
      total_cost_minor: costMinor,
      price_change_minor: priceChangeMinor,
      is_sample: toFlag(isSample),
    }
    await db
      .insertInto('portfolio_snapshots')
      .values({ user_id: userId, date, currency, ...figures })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'date', 'currency']).doUpdateSet(figures),
      )
      .execute()
  }
}

async function replacePositions(
  db: Database,
  { userId, date, positions, isSample }: TakenSnapshot,
): Promise<void> {
  const held = { positions: JSON.stringify(Object.entries(positions)), is_sample: toFlag(isSample) }
  await db
    .insertInto('snapshot_positions')
    .values({ user_id: userId, date, ...held })
    .onConflict((conflict) => conflict.columns(['user_id', 'date']).doUpdateSet(held))
    .execute()
  const previousDate = db
    .selectFrom('snapshot_positions')
    .select((eb) => eb.fn.max('date').as('date'))
    .where('user_id', '=', userId)
    .where('date', '<', date)
  await db
    .deleteFrom('snapshot_positions')
    .where('user_id', '=', userId)
    .where('date', '<', previousDate)
    .execute()
}

/** Writes each snapshot over any of the same user and day. Call it in a transaction. */
export async function saveSnapshots(
  db: Database,
  snapshots: readonly TakenSnapshot[],
): Promise<void> {
  for (const snapshot of snapshots) {
    await replaceTotals(db, snapshot)
    await replacePositions(db, snapshot)
  }
}

export async function listSnapshots(
  db: Database,
  userId: string,
  since: string,
): Promise<Snapshot[]> {
  const rows = await db
    .selectFrom('portfolio_snapshots')
    .selectAll()
    .where('user_id', '=', userId)
    .where('date', '>=', since)
    .orderBy('date')
    .orderBy('currency')
    .execute()
  return rows.map(({ date, currency, ...row }) => ({
    date,
    currency,
    totalValue: toAmountOrNull(row.total_value_minor, currency),
    totalCost: toAmountOrNull(row.total_cost_minor, currency),
    priceChange: toAmount(row.price_change_minor, currency),
    isSample: row.is_sample === 1,
  }))
}

/** Everyone who has ever added an item. */
export async function markCollectorsDue(db: Database): Promise<void> {
  await db
    .updateTable('users')
    .set({ is_snapshot_due: 1 })
    .where((eb) =>
      eb.exists(eb.selectFrom('owned_items').select('id').whereRef('user_id', '=', 'users.id')),
    )
    .execute()
}

export async function listDueCollectors(db: Database, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('is_snapshot_due', '=', 1)
    .limit(limit)
    .execute()
  return rows.map(({ id }) => id).sort()
}

/** Lowers the user's flag, which holds back their edits until the transaction ends. */
export function claimSnapshot(
  transaction: Database,
  userId: string,
): Promise<{ currency: string } | undefined> {
  return transaction
    .updateTable('users')
    .set({ is_snapshot_due: 0 })
    .where('id', '=', userId)
    .returning('currency')
    .executeTakeFirst()
}
