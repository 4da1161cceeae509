import {
  FALLBACK_CURRENCY,
  type PartOut,
  quotedPartOut,
  retailPrice,
  type Review,
  type SetDetail,
  type SetSummary,
  toAmount,
} from '@set-tracker/domain'
import { notFound, type RequestError } from '../core/errors'
import type { Database } from '../db/database'
import { listReviews, type Ratings, summariseReviews } from '../repositories/set-reviews'
import { findSetSummaries } from '../repositories/set-summaries'
import { findSetRow, listBarcodes, listSetRows, type SetRowWithHints } from '../repositories/sets'
import type { Page } from './paging'
import { sumPartOut } from './part-out'
import { countPackedContents, readSetContents } from './set-contents'

const REVIEWS_PER_PAGE = 5

export interface DetailRequest {
  setNumber: string
  currency: string
}

interface SetRecords {
  row: SetRowWithHints
  summary: SetSummary
  barcodes: string[]
  ratings: Ratings | undefined
}

export function unknownSet(): RequestError {
  return notFound('That set is not in the catalogue.')
}

export async function requireSet(db: Database, setNumber: string): Promise<void> {
  if (!(await findSetRow(db, setNumber))) throw unknownSet()
}

export async function readReviewPage(
  db: Database,
  setNumber: string,
  cursor = '0',
): Promise<Page<Review>> {
  const offset = Number(cursor)
  const reviews = await listReviews(db, setNumber, { offset, limit: REVIEWS_PER_PAGE + 1 })
  return {
    items: reviews.slice(0, REVIEWS_PER_PAGE),
    nextCursor: reviews.length > REVIEWS_PER_PAGE ? String(offset + REVIEWS_PER_PAGE) : null,
  }
}

async function toDetail(
  db: Database,
  { row, summary, barcodes, ratings }: SetRecords,
  currency: string,
): Promise<SetDetail> {
  const { setNumber } = summary
  const retail = retailPrice(summary, currency)
  const reviews = ratings && (await readReviewPage(db, setNumber))
  const sumLots = async (): Promise<PartOut | null> =>
    sumPartOut(db, await readSetContents(db, setNumber), row.pieces, currency)
  return {
    ...summary,
    quotes: summary.quotes.map((quote) => ({ setNumber, ...quote })),
    minifigCount:
      row.minifig_count ?? (row.has_holdings ? await countMinifigs(db, setNumber) : null),
    retailPrice: retail && toAmount(retail.minor, retail.currency),
    currency: retail?.currency ?? FALLBACK_CURRENCY,
    barcodes,
    inStock: row.in_stock === null ? null : row.in_stock === 1,
    exitDate: row.exit_date,
    updatedAt: row.updated_at,
    partOut: quotedPartOut(summary, currency) ?? (row.has_lot_prices ? await sumLots() : null),
    reviews: reviews?.items ?? [],
    reviewsNextCursor: reviews?.nextCursor ?? null,
    reviewAverage: ratings?.average ?? null,
    reviewCount: ratings?.count ?? 0,
  }
}

async function countMinifigs(db: Database, setNumber: string): Promise<number | null> {
  const { minifigs } = await countPackedContents(db, setNumber)
  return [...minifigs.values()].reduce((sum, count) => sum + count, 0) || null
}

/** A detail for each request of one batch, or null for an unknown set. */
export async function readSetDetails(
  db: Database,
  requests: readonly DetailRequest[],
): Promise<(SetDetail | null)[]> {
  const setNumbers = requests.map(({ setNumber }) => setNumber)
  const [rows, summaries, barcodeRows, ratings] = await Promise.all([
    listSetRows(db, setNumbers),
    findSetSummaries(db, setNumbers),
    listBarcodes(db, setNumbers),
    summariseReviews(db, setNumbers),
  ])
  const details = requests.map(async ({ setNumber, currency }) => {
    const isOfSet = ({ set_number }: { set_number: string }): boolean => set_number === setNumber
    const [row, summary] = [rows.find(isOfSet), summaries.get(setNumber)]
    if (!row || !summary) return null
    const barcodes = barcodeRows.filter(isOfSet).map(({ ean13 }) => ean13)
    return toDetail(db, { row, summary, barcodes, ratings: ratings.get(setNumber) }, currency)
  })
  return Promise.all(details)
}
