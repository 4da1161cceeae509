import type { Money } from './money'
import { isSamplePrice } from './pricing'
import { type Holding, marketCondition, type Portfolio } from './valuation'

/** What was held of each set in each market condition, and at what price. */
export type Positions = Record<string, Position>

export interface Position {
  quantity: number
  price: Money | null
}

/** With no prototype, V8 makes a plain hash table and not a hidden class for every set of keys. */
export function toPositions(entries: Iterable<[string, Position]> = []): Positions {
  const positions = Object.create(null) as Positions
  for (const [key, position] of entries) positions[key] = position
  return positions
}

export interface DayTotal {
  currency: string
  valueMinor: number | null
  costMinor: number | null
  priceChangeMinor: number
}

export interface DaySnapshot {
  totals: DayTotal[]
  positions: Positions
  isSample: boolean
}

/** Buying is not profit: only boxes held on both days count towards a change from prices. */
function changeFromPrices(before: Positions, after: Positions, currency: string): number {
  let change = 0
  for (const [key, { quantity, price }] of Object.entries(after)) {
    const earlier = before[key]
    if (!earlier || price?.currency !== currency) continue
    if (earlier.price && earlier.price.currency !== currency) continue
    change += Math.min(quantity, earlier.quantity) * (price.minor - (earlier.price?.minor ?? 0))
  }
  return change
}

/** A day's totals, with the change from prices since the positions of the last snapshot. */
export function takeSnapshot(
  { items, totals }: Portfolio<Holding & { setNumber: string }>,
  before: Positions,
): DaySnapshot {
  const positions = toPositions()
  for (const { item, unitPrice } of items) {
    const key = `${item.setNumber} ${marketCondition(item.condition)}`
    positions[key] = {
      quantity: (positions[key]?.quantity ?? 0) + item.quantity,
      price: unitPrice?.price ?? null,
    }
  }
  const dayTotals = totals.map(({ currency, value, cost }): DayTotal => ({
    currency,
    valueMinor: value?.minor ?? null,
    costMinor: cost?.minor ?? null,
    priceChangeMinor: changeFromPrices(before, positions, currency),
  }))
  // A currency whose last item has gone ends its line at zero.
  for (const { price } of Object.values(before)) {
    if (!price || dayTotals.some(({ currency }) => currency === price.currency)) continue
    dayTotals.push({ currency: price.currency, valueMinor: 0, costMinor: 0, priceChangeMinor: 0 })
  }
  const isSample = items.some(({ unitPrice }) => isSamplePrice(unitPrice))
  return { totals: dayTotals, positions, isSample }
}
