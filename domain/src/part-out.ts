import type { PartOut, SetSummary } from './api/sets'
import { FALLBACK_CURRENCY } from './currency'
import { toAmount } from './money'
import { SAMPLE_SOURCE } from './sample'

const MIN_COVERAGE_PERCENT = 80

/** The part-out value that a price feed states: for new parts where it gives both. */
export function quotedPartOut(set: Pick<SetSummary, 'quotes'>, currency: string): PartOut | null {
  for (const code of [currency, FALLBACK_CURRENCY]) {
    const stated = set.quotes.filter(
      (each) => each.currency === code && (each.partOutValue ?? 0) > 0,
    )
    const quote = stated.find((each) => each.condition === 'new') ?? stated[0]
    if (!quote?.partOutValue) continue
    const { partOutValue: value, fetchedAt, source } = quote
    return { value, currency: code, fetchedAt, source, coveragePercent: null }
  }
  return null
}

/** Some of one part, or of one minifigure, and what they sell for together. */
export interface PricedLot {
  pieces: number
  minor: number
  source: string
  fetchedAt: string | null
}

/** A sum is as old as its oldest price, and has no date where one of them has none. */
function oldestInstant(lots: readonly PricedLot[]): string | null {
  return lots.map((lot) => lot.fetchedAt ?? '').sort()[0] || null
}

/** The sum of the lots, when they cover enough of the set to stand for it. */
export function summedPartOut(
  lots: readonly PricedLot[],
  totalPieces: number,
  currency: string,
): PartOut | null {
  const pricedPieces = lots.reduce((sum, lot) => sum + lot.pieces, 0)
  if (pricedPieces === 0) return null
  const coveragePercent = Math.floor((pricedPieces * 100) / totalPieces)
  if (coveragePercent < MIN_COVERAGE_PERCENT) return null
  const minor = lots.reduce((sum, lot) => sum + lot.minor, 0)
  const source = lots.some((lot) => lot.source === SAMPLE_SOURCE) ? SAMPLE_SOURCE : null
  const fetchedAt = oldestInstant(lots)
  return { value: toAmount(minor, currency), currency, fetchedAt, source, coveragePercent }
}
