import { type MarketCondition, SAMPLE_SOURCE } from '@set-tracker/domain'
import type { Selectable } from 'kysely'
import type { Database } from '../db/database'
import type { PriceHistoryRow } from '../db/tables/prices'

export type HistoryPoint = Selectable<PriceHistoryRow>

/** Held prices included. Takes one batch of numbers. */
export async function readPriceSeries(db: Database, setNumbers: string[]): Promise<HistoryPoint[]> {
  return db.selectFrom('price_history').selectAll().where('set_number', 'in', setNumbers).execute()
}

export async function deleteSamplePrices(
  db: Database,
  setNumbers: string[],
  condition: MarketCondition,
): Promise<void> {
  if (setNumbers.length === 0) return
  for (const table of ['price_history', 'price_quotes'] as const) {
    await db
      .deleteFrom(table)
      .where('set_number', 'in', setNumbers)
      .where('condition', '=', condition)
      .where('source', '=', SAMPLE_SOURCE)
      .execute()
  }
}

/** Takes one batch of points that differ only in their set. */
export async function deleteHistoryPoints(db: Database, points: HistoryPoint[]): Promise<void> {
  const [first] = points
  if (!first) return
  await db
    .deleteFrom('price_history')
    .where(
      'set_number',
      'in',
      points.map((point) => point.set_number),
    )
    .where('condition', '=', first.condition)
    .where('currency', '=', first.currency)
    .where('date', '=', first.date)
    .execute()
}
