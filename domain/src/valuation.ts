import type { ItemCondition, OwnedItem } from './api/owned-items'
import type { MarketCondition } from './api/sets'
import { type Money, multiplyMoney, percentOf, toMoney } from './money'
import {
  type PricedSet,
  type PricingContext,
  quotedPrice,
  type UnitPrice,
  unitPrice,
} from './pricing'

export type Holding = Pick<OwnedItem, 'condition' | 'quantity' | 'purchasePrice' | 'currency'> & {
  set: PricedSet
}

export type NoGainReason = 'no-price-paid' | 'no-price' | 'other-currency'

export interface ValuedItem<Item = Holding> {
  item: Item
  unitPrice: UnitPrice | null
  value: Money | null
  cost: Money | null
  /** Always in the currency paid, which the value may not be. */
  gain: Money | null
  gainPercent: number | null
  noGainReason: NoGainReason | null
}

/** One currency's sums. A sum that no item contributes to is unknown, not 0. */
export interface CurrencyTotal {
  currency: string
  value: Money | null
  cost: Money | null
  gain: Money | null
  gainPercent: number | null
  /** Items with a value or a cost in this currency, or with neither, paid in it. */
  itemCount: number
  itemsWithGain: number
}

export interface Portfolio<Item = Holding> {
  items: ValuedItem<Item>[]
  totals: CurrencyTotal[]
}

export function marketCondition(condition: ItemCondition): MarketCondition {
  return condition === 'sealed' ? 'new' : 'used'
}

export function valueItem<Item extends Holding>(
  item: Item,
  context: PricingContext,
): ValuedItem<Item> {
  const { set, quantity, purchasePrice, currency: paidIn } = item
  const condition = marketCondition(item.condition)
  const unit = unitPrice(set, condition, context)
  const comparable =
    unit?.price.currency === paidIn
      ? unit
      : quotedPrice(set, condition, { currency: paidIn, now: context.now })

  const cost =
    purchasePrice === null ? null : multiplyMoney(toMoney(purchasePrice, paidIn), quantity)
  const gain = cost &&
    comparable && { minor: comparable.price.minor * quantity - cost.minor, currency: paidIn }
  return {
    item,
    unitPrice: unit,
    value: unit && multiplyMoney(unit.price, quantity),
    cost,
    gain,
    gainPercent: cost && gain && percentOf(gain.minor, cost.minor),
    noGainReason: gain ? null : !unit ? 'no-price' : !cost ? 'no-price-paid' : 'other-currency',
  }
}

function totalIn(currency: string, items: readonly ValuedItem[]): CurrencyTotal {
  const sum = (some: readonly ValuedItem[], figure: 'value' | 'cost' | 'gain'): Money | null => {
    let minor: number | null = null
    for (const { [figure]: amount } of some) {
      if (amount?.currency === currency) minor = (minor ?? 0) + amount.minor
    }
    return minor === null ? null : { minor, currency }
  }
  const gaining = items.filter(({ gain }) => gain?.currency === currency)
  const gain = sum(gaining, 'gain')
  const costOfGaining = sum(gaining, 'cost')
  return {
    currency,
    value: sum(items, 'value'),
    cost: sum(items, 'cost'),
    gain,
    gainPercent: gain && costOfGaining && percentOf(gain.minor, costOfGaining.minor),
    itemCount: items.length,
    itemsWithGain: gaining.length,
  }
}

/** Orders currencies: the user's first, then A to Z. */
export function compareCurrencies(left: string, right: string, userCurrency: string): number {
  if (left === right) return 0
  return left === userCurrency || (right !== userCurrency && left < right) ? -1 : 1
}

/** One total per currency, since currencies are never added. */
export function totalItems(items: readonly ValuedItem[], userCurrency: string): CurrencyTotal[] {
  const itemsByCurrency = new Map<string, ValuedItem[]>()
  const countIn = (currency: string, valued: ValuedItem): void => {
    const members = itemsByCurrency.get(currency)
    if (members) members.push(valued)
    else itemsByCurrency.set(currency, [valued])
  }
  for (const valued of items) {
    const mainCurrency = valued.value?.currency ?? valued.item.currency
    countIn(mainCurrency, valued)
    if (valued.cost && valued.cost.currency !== mainCurrency) countIn(valued.cost.currency, valued)
  }
  return [...itemsByCurrency]
    .sort(([left], [right]) => compareCurrencies(left, right, userCurrency))
    .map(([currency, members]) => totalIn(currency, members))
}

/** The one valuation, shared by the app, the API and the daily snapshots. */
export function valuePortfolio<Item extends Holding>(
  holdings: readonly Item[],
  context: PricingContext,
): Portfolio<Item> {
  const items = holdings.map((item) => valueItem(item, context))
  return { items, totals: totalItems(items, context.currency) }
}
