import type { Snapshot } from './api/portfolio'
import { utcDate } from './dates'
import { groupItems, type ListedHolding } from './grouping'
import { type Money, percentOf, toAmountOrNull, toMinor } from './money'
import type { CurrencyTotal, ValuedItem } from './valuation'

export const PRICE_CAVEATS = ['stale', 'estimated', 'unpriced'] as const
export type PriceCaveat = (typeof PRICE_CAVEATS)[number]

/** Why an item's value is less than certain, if it is. */
export function priceCaveat({ unitPrice }: ValuedItem): PriceCaveat | null {
  if (!unitPrice) return 'unpriced'
  if (unitPrice.basis === 'retail') return 'estimated'
  return unitPrice.stale ? 'stale' : null
}

/** Where most items have a stale price, the time of the newest of those prices. Else null. */
export function mostlyStaleSince(items: readonly ValuedItem[]): string | null {
  const times = items.flatMap(({ unitPrice }) =>
    unitPrice?.basis === 'quote' && unitPrice.stale ? [unitPrice.fetchedAt] : [],
  )
  if (times.length * 2 <= items.length) return null
  return times.reduce((newest, time) => (time > newest ? time : newest))
}

/** The items with the highest and lowest gain in percent. Null until two of them differ. */
export function findPerformers<Valued extends ValuedItem>(
  items: readonly Valued[],
): { best: Valued; worst: Valued } | null {
  const ranked = items
    .filter(({ gainPercent }) => gainPercent !== null)
    .sort((left, right) => (right.gainPercent ?? 0) - (left.gainPercent ?? 0))
  const [best, worst] = [ranked[0], ranked.at(-1)]
  return best && worst && best.gainPercent !== worst.gainPercent ? { best, worst } : null
}

export interface ThemeShare {
  theme: string
  value: Money
  percent: number
}

/** Each theme's part of the value that is in one currency, largest first. */
export function themeShares(
  items: readonly ValuedItem<ListedHolding>[],
  currency: string,
): ThemeShare[] {
  const themes = groupItems(items, { groupBy: 'theme', sortBy: 'value' }, currency).flatMap(
    ({ title, totals }) => {
      const value = totals.find((total) => total.currency === currency)?.value
      return value ? [{ theme: title, value }] : []
    },
  )
  const whole = themes.reduce((sum, { value }) => sum + value.minor, 0)
  return themes
    .map((theme) => ({ ...theme, percent: percentOf(theme.value.minor, whole) ?? 0 }))
    .sort((left, right) => right.value.minor - left.value.minor)
}

/** One currency's snapshots. Today's follows `total`, which also counts edits not yet sent. */
export function historyOf(
  total: CurrencyTotal,
  snapshots: readonly Snapshot[],
  now: Date,
): Snapshot[] {
  const { currency, value, cost } = total
  const today = utcDate(now)
  const days = snapshots.filter((snapshot) => snapshot.currency === currency)
  const last = days.at(-1)
  // A history that was saved before today has no point for it yet.
  const stored = last && last.date >= today ? days.pop() : undefined
  return [
    ...days,
    {
      ...(stored ?? { date: today, currency, priceChange: 0, isSample: false }),
      totalValue: toAmountOrNull(value?.minor ?? null, currency),
      totalCost: toAmountOrNull(cost?.minor ?? null, currency),
    },
  ]
}

export interface ChangeSplit {
  fromPrices: Money
  /** From sets added or removed, which is not profit. */
  fromHoldings: Money
}

/** Splits the change in value from the first of one currency's snapshots to the last. */
export function splitChange(history: readonly Snapshot[], currency: string): ChangeSplit {
  const minorOf = (amount: number | null | undefined): number => toMinor(amount ?? 0, currency)
  const change = minorOf(history.at(-1)?.totalValue) - minorOf(history[0]?.totalValue)
  const prices = history.slice(1).reduce((sum, { priceChange }) => sum + minorOf(priceChange), 0)
  return {
    fromPrices: { minor: prices, currency },
    fromHoldings: { minor: change - prices, currency },
  }
}
