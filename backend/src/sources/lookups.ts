import {
  DAY_MS,
  HOUR_MS,
  type MarketCondition,
  MINUTE_MS,
  type Quote,
  SAMPLE_SOURCE,
} from '@set-tracker/domain'
import type { Lookup, PastLookup } from '../repositories/price-lookups'
import { asksPerCondition, type PriceApi } from './price-api-settings'

/** An hour short of a day, so that the next price lands before this one is a day old. */
const REFRESH_AFTER_MS = 23 * HOUR_MS
const LONGEST_WAIT_WITH_NO_PRICE_MS = 16 * DAY_MS
const LONGEST_WAIT_AFTER_FAILURES_MS = 4 * HOUR_MS

export type DatedQuote = Pick<Quote, 'condition' | 'currency' | 'fetchedAt' | 'source'>

/** A price that someone would like to see. */
export interface WantedPrice {
  setNumber: string
  condition: MarketCondition
  currency: string
}

/** How a wanted price stands with one API. Instants are in milliseconds, and 0 is never. */
export interface Standing {
  lookup: Lookup
  /** Its `lookupKey`. */
  key: string
  past: PastLookup | undefined
  askedAt: number
  /** When it was last priced or asked about, so a set with no price does not stay the oldest. */
  knownAt: number
  dueAt: number
}

export function lookupKey({ setNumber, condition, currency }: Lookup): string {
  return `${setNumber} ${condition} ${currency}`
}

/** The request that brings a price. A currency that the API does not list gives its first. */
export function lookupFor(api: PriceApi, { setNumber, condition, currency }: WantedPrice): Lookup {
  return {
    setNumber,
    condition: asksPerCondition(api) ? condition : 'both',
    currency: api.currencies.includes(currency) ? currency : api.currencies[0],
  }
}

function waitAfter(api: PriceApi, { outcome, repeats }: PastLookup): number {
  switch (outcome) {
    case 'priced':
      return REFRESH_AFTER_MS
    case 'no-price':
      return Math.min(2 ** repeats * DAY_MS, LONGEST_WAIT_WITH_NO_PRICE_MS)
    case 'failed':
      return Math.min((4 ** (repeats - 1) - 1) * MINUTE_MS, LONGEST_WAIT_AFTER_FAILURES_MS)
    case 'asking':
      return 2 * api.timeoutSeconds * 1000
  }
}

/** Another source's fresh price saves a request, unless this API also brings other figures. */
function savesRequest(api: PriceApi, { source }: DatedQuote): boolean {
  const bringsMore = Boolean(api.reply.inStock ?? api.reply.partOutValue)
  return bringsMore ? source === api.name : source !== SAMPLE_SOURCE
}

/** `quotes` are the set's, and `pastLookups` are this API's by `lookupKey`. */
export function standingOf(
  api: PriceApi,
  wanted: WantedPrice,
  quotes: readonly DatedQuote[],
  pastLookups: ReadonlyMap<string, PastLookup>,
): Standing {
  const lookup = lookupFor(api, wanted)
  const key = lookupKey(lookup)
  const past = pastLookups.get(key)
  const quote = quotes.find(
    (each) => each.condition === wanted.condition && each.currency === lookup.currency,
  )
  const pricedAt = quote && savesRequest(api, quote) ? Date.parse(quote.fetchedAt) : 0
  const askedAt = past ? Date.parse(past.askedAt) : 0
  return {
    lookup,
    key,
    past,
    askedAt,
    knownAt: Math.max(pricedAt, askedAt),
    dueAt: Math.max(pricedAt + REFRESH_AFTER_MS, past ? askedAt + waitAfter(api, past) : 0),
  }
}

export function byLookupKey(pastLookups: readonly PastLookup[]): Map<string, PastLookup> {
  return new Map(pastLookups.map((past) => [lookupKey(past), past]))
}
