import type { MarketCondition, SetSummary } from './api/sets'
import { FALLBACK_CURRENCY } from './currency'
import { isStale } from './dates'
import { type Money, toMoney } from './money'
import { SAMPLE_SOURCE } from './sample'

export interface PricedSet {
  quotes: readonly Omit<SetSummary['quotes'][number], 'partOutValue'>[]
  retailPrices: SetSummary['retailPrices']
}

export interface PricingContext {
  /** The user's currency setting. */
  currency: string
  now: Date
}

export type UnitPrice =
  | { basis: 'quote'; price: Money; fetchedAt: string; stale: boolean; source: string }
  /** Shown as "estimated". */
  | { basis: 'retail'; price: Money }

export function isSamplePrice(price: UnitPrice | null): boolean {
  return price?.basis === 'quote' && price.source === SAMPLE_SOURCE
}

/** The market quote in exactly this condition and currency. */
export function quotedPrice(
  set: PricedSet,
  condition: MarketCondition,
  { currency, now }: PricingContext,
): UnitPrice | null {
  const quote = set.quotes.find(
    (each) => each.condition === condition && each.currency === currency && each.price > 0,
  )
  if (!quote) return null
  const { price, fetchedAt, source } = quote
  const stale = isStale(fetchedAt, now)
  return { basis: 'quote', price: toMoney(price, currency), fetchedAt, stale, source }
}

/** The retail price in the user's currency, else in the fallback currency. */
export function retailPrice(set: PricedSet, currency: string): Money | null {
  const inCurrency = (code: string) =>
    set.retailPrices.find((each) => each.currency === code && each.price > 0)
  const retail = inCurrency(currency) ?? inCurrency(FALLBACK_CURRENCY)
  return retail ? toMoney(retail.price, retail.currency) : null
}

/** What one box is worth. The other condition's quote is never used. */
export function unitPrice(
  set: PricedSet,
  condition: MarketCondition,
  context: PricingContext,
): UnitPrice | null {
  const quoted =
    quotedPrice(set, condition, context) ??
    quotedPrice(set, condition, { currency: FALLBACK_CURRENCY, now: context.now })
  if (quoted) return quoted
  const retail = retailPrice(set, context.currency)
  return retail && { basis: 'retail', price: retail }
}
