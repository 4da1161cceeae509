import type { MarketCondition } from '@set-tracker/domain'
import type { SampleSet } from './sets'

const NEWEST_YEAR = 2022
const PREMIUM_PER_YEAR_OF_AGE = 0.09
const USED_SHARE = 0.68

/** A made-up price in cents: a steady drift with a ripple, ending today on whole dollars. */
export function madeUpPrice(set: SampleSet, condition: MarketCondition, daysAgo: number): number {
  const premium = 1 + Math.max(0, NEWEST_YEAR - set.year) * PREMIUM_PER_YEAR_OF_AGE
  const today = Math.round(set.retailUsd * premium * (condition === 'new' ? 1 : USED_SHARE))
  // The piece count stands in for a seed, so that each set has a curve of its own.
  const yearlyGrowth = 0.04 + (set.pieces % 7) * 0.025
  const ripple = 0.012 * Math.sin(daysAgo / (5 + (set.pieces % 11)))
  return Math.round(today * 100 * (1 - (yearlyGrowth * daysAgo) / 365 + ripple))
}
