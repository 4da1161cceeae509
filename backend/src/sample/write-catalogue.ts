import {
  addDays,
  type MarketCondition,
  SAMPLE_SOURCE,
  type SetStatus,
  toMinor,
  utcDate,
} from '@set-tracker/domain'
import type { Database } from '../db/database'
import { toFlag } from '../db/tables/flag'
import { madeUpPrice } from './prices'
import { type SampleSet, sampleSets } from './sets'

const CONDITIONS: MarketCondition[] = ['new', 'used']
const HISTORY_DAYS_AGO = Array.from({ length: 53 }, (_, week) => week * 7)
const PART_OUT_MARKUP = 1.7

const REVIEWS = [
  {
    rating: 5,
    text: 'A satisfying build from the first bag to the last, and it looks even better on the shelf than on the box.',
  },
  {
    rating: 4,
    text: 'Clever techniques throughout. A few steps repeat, and I would have liked prints in place of stickers.',
  },
  {
    rating: 5,
    text: 'Built it with the family over a rainy weekend. Sturdy enough to be picked up and shown around.',
  },
]

function madeUpStatus({ year }: SampleSet): SetStatus {
  return year <= 2020 ? 'retired' : year === 2021 ? 'retiring_soon' : 'available'
}

async function writeFacts(db: Database, set: SampleSet, now: Date): Promise<void> {
  const { setNumber: set_number, name, theme, year, pieces } = set
  const status = madeUpStatus(set)
  const in_stock = toFlag(status === 'available')
  await db
    .insertInto('sets')
    .values({
      set_number,
      name,
      theme,
      year,
      pieces,
      status,
      in_stock,
      updated_at: now.toISOString(),
    })
    .execute()
  await db
    .insertInto('set_barcodes')
    .values(set.ean13s.map((ean13) => ({ ean13, set_number })))
    .execute()
  await db
    .insertInto('retail_prices')
    .values({ set_number, currency: 'USD', price_minor: toMinor(set.retailUsd, 'USD') })
    .execute()
}

async function writePrices(
  db: Database,
  set: SampleSet,
  condition: MarketCondition,
  now: Date,
): Promise<void> {
  const series = { set_number: set.setNumber, condition, currency: 'USD', source: SAMPLE_SOURCE }
  const price_minor = madeUpPrice(set, condition, 0)
  const part_out_minor = condition === 'new' ? Math.round(price_minor * PART_OUT_MARKUP) : null
  await db
    .insertInto('price_quotes')
    .values({ ...series, price_minor, part_out_minor, fetched_at: now.toISOString() })
    .execute()
  const history = HISTORY_DAYS_AGO.map((daysAgo) => ({
    ...series,
    date: addDays(utcDate(now), -daysAgo),
    price_minor: madeUpPrice(set, condition, daysAgo),
  }))
  await db.insertInto('price_history').values(history).execute()
}

async function writeReviews(db: Database, { setNumber }: SampleSet, now: Date): Promise<void> {
  const reviews = REVIEWS.map((review, index) => ({
    ...review,
    id: `sample-${setNumber}-${index}`,
    set_number: setNumber,
    source: SAMPLE_SOURCE,
    posted_at: new Date(addDays(utcDate(now), -40 * (index + 1))).toISOString(),
  }))
  await db.insertInto('reviews').values(reviews).execute()
}

export async function writeSampleCatalogue(db: Database, now: Date): Promise<void> {
  for (const set of sampleSets) {
    await writeFacts(db, set, now)
    for (const condition of CONDITIONS) await writePrices(db, set, condition, now)
    await writeReviews(db, set, now)
  }
}
