import {
  groupBy,
  type MarketCondition,
  marketConditionSchema,
  SAMPLE_SOURCE,
} from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { PriceQuoteRow } from '../db/tables/prices'
import {
  deleteHistoryPoints,
  deleteSamplePrices,
  type HistoryPoint,
  readPriceSeries,
} from '../repositories/price-series'
import { bumpRevision } from '../repositories/revisions'
import { upsertRows } from '../repositories/upsert'
import { findHeld } from './price-rules'
import { findSurplus } from './thin-history'

export const BRICKSET_SOURCE = 'Brickset'

export interface ObservedPrice {
  setNumber: string
  condition: MarketCondition
  currency: string
  /** 0 or less is unknown, and is not recorded. */
  priceMinor: number
  partOutMinor: number | null
  /** An ISO instant in UTC. */
  fetchedAt: string
  source: string
}

function toPoint(price: ObservedPrice): HistoryPoint {
  return {
    set_number: price.setNumber,
    condition: price.condition,
    currency: price.currency,
    date: price.fetchedAt.slice(0, 10),
    price_minor: price.priceMinor,
    source: price.source,
    is_held: 0,
    part_out_minor: (price.partOutMinor ?? 0) > 0 ? price.partOutMinor : null,
    fetched_at: price.fetchedAt,
  }
}

function seriesKey(point: HistoryPoint): string {
  return `${point.set_number} ${point.condition} ${point.currency}`
}

/** One point a day, in date order. Within a day the later import wins, and Brickset ranks last. */
function combine(stored: HistoryPoint[], incoming: HistoryPoint[]): HistoryPoint[] {
  const byDate = new Map(stored.map((point) => [point.date, point]))
  for (const point of incoming) {
    const rival = byDate.get(point.date)
    if (rival && point.source === BRICKSET_SOURCE && rival.source !== BRICKSET_SOURCE) continue
    const part_out_minor = point.part_out_minor ?? rival?.part_out_minor ?? null
    byDate.set(point.date, { ...point, part_out_minor })
  }
  return [...byDate.values()].sort((left, right) => (left.date < right.date ? -1 : 1))
}

function toQuote(newest: HistoryPoint, part_out_minor: number | null): PriceQuoteRow {
  const { set_number, condition, currency, price_minor, source } = newest
  return {
    set_number,
    condition,
    currency,
    price_minor,
    source,
    part_out_minor,
    fetched_at: newest.fetched_at ?? new Date(newest.date).toISOString(),
  }
}

async function recordBatch(db: Database, points: HistoryPoint[]): Promise<void> {
  const numbersOf = (some: HistoryPoint[]): string[] => [
    ...new Set(some.map((point) => point.set_number)),
  ]
  for (const condition of marketConditionSchema.options) {
    const inCondition = points.filter((point) => point.condition === condition)
    await deleteSamplePrices(db, numbersOf(inCondition), condition)
  }
  const storedSeries = groupBy(await readPriceSeries(db, numbersOf(points)), seriesKey)
  const changed: HistoryPoint[] = []
  const dropped: HistoryPoint[] = []
  const quotes: PriceQuoteRow[] = []

  for (const [key, incoming] of groupBy(points, seriesKey)) {
    const stored = storedSeries.get(key) ?? []
    const storedByDate = new Map(stored.map((point) => [point.date, point]))
    const series = combine(stored, incoming)
    const held = findHeld(series)
    const accepted = series.filter((point) => !held.has(point))
    const lastPartOut = accepted.findLast((point) => point.part_out_minor)
    const surplus = findSurplus(series, held)
    if (lastPartOut) surplus.delete(lastPartOut)
    for (const point of series) {
      const before = storedByDate.get(point.date)
      const is_held = held.has(point) ? 1 : 0
      if (surplus.has(point)) {
        if (before) dropped.push(before)
      } else if (point !== before || is_held !== before.is_held) changed.push({ ...point, is_held })
    }
    const newest = accepted.at(-1)
    if (newest) quotes.push(toQuote(newest, lastPartOut?.part_out_minor ?? null))
  }
  const byDay = groupBy(dropped, ({ date, condition, currency }) => date + condition + currency)
  for (const sameDay of byDay.values()) await deleteHistoryPoints(db, sameDay)
  await upsertRows(db, 'price_history', changed)
  await upsertRows(db, 'price_quotes', quotes)
}

/** Adds real prices to the history, and makes each set's newest accepted one its quote. */
export async function recordPrices(db: Database, prices: readonly ObservedPrice[]): Promise<void> {
  if (!db.isTransaction) {
    return db.transaction().execute((transaction) => recordPrices(transaction, prices))
  }
  const points = prices
    .filter((price) => price.priceMinor > 0 && price.source !== SAMPLE_SOURCE)
    .map(toPoint)
  if (points.length === 0) return
  // First, because on PostgreSQL this row's lock makes concurrent writers take turns.
  await bumpRevision(db, 'prices')
  for (const batch of inBatches(points)) await recordBatch(db, batch)
}
