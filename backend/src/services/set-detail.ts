import {
  FALLBACK_CURRENCY,
  quotedPartOut,
  readBarcode,
  retailPrice,
  type Review,
  type SetDetail,
  toAmount,
} from '@set-tracker/domain'
import { invalidRequest, notFound, type RequestError } from '../core/errors'
import type { Database } from '../db/database'
import { listReviews, summariseReviews } from '../repositories/set-reviews'
import { findSetSummaries } from '../repositories/set-summaries'
import { findSetRow, listBarcodesOfSet, listSetNumbersByBarcode } from '../repositories/sets'
import type { Page } from './paging'
import { sumPartOut } from './part-out'
import { readSetContents } from './set-contents'

const REVIEWS_PER_PAGE = 5

function unknownSet(): RequestError {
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

/** `currency` is the user's setting, which picks the retail price and the part-out value. */
export async function readSetDetail(
  db: Database,
  setNumber: string,
  currency: string,
): Promise<SetDetail> {
  const [row, summaries, barcodes, reviews, ratings, contents] = await Promise.all([
    findSetRow(db, setNumber),
    findSetSummaries(db, [setNumber]),
    listBarcodesOfSet(db, setNumber),
    readReviewPage(db, setNumber),
    summariseReviews(db, setNumber),
    readSetContents(db, setNumber),
  ])
  const summary = summaries.get(setNumber)
  if (!row || !summary) throw unknownSet()

  const retail = retailPrice(summary, currency)
  const listedMinifigs = [...contents.minifigs.values()].reduce((sum, count) => sum + count, 0)
  return {
    ...summary,
    quotes: summary.quotes.map((quote) => ({ ...quote, setNumber })),
    minifigCount: row.minifig_count ?? (listedMinifigs || null),
    retailPrice: retail && toAmount(retail.minor, retail.currency),
    currency: retail?.currency ?? FALLBACK_CURRENCY,
    barcodes,
    inStock: row.in_stock === null ? null : row.in_stock === 1,
    exitDate: row.exit_date,
    updatedAt: row.updated_at,
    partOut:
      quotedPartOut(summary, currency) ?? (await sumPartOut(db, contents, row.pieces, currency)),
    reviews: reviews.items,
    reviewsNextCursor: reviews.nextCursor,
    reviewAverage: ratings.average,
    reviewCount: ratings.count,
  }
}

export async function readSetsByBarcode(
  db: Database,
  code: string,
  currency: string,
): Promise<SetDetail[]> {
  const reading = readBarcode(code)
  if (reading.kind === 'unsupported') {
    throw invalidRequest('Use a barcode of 12 or 13 digits (UPC-A or EAN-13).')
  }
  if (reading.kind === 'wrong-check-digit') {
    throw invalidRequest('That barcode has a typo: its last digit does not match the rest.')
  }
  const setNumbers = await listSetNumbersByBarcode(db, reading.ean13)
  if (setNumbers.length === 0) throw notFound('No set in the catalogue has that barcode.')
  return Promise.all(setNumbers.map((setNumber) => readSetDetail(db, setNumber, currency)))
}
