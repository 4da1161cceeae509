import type { SetSummary } from './api/sets'
import { groupBy } from './group-by'
import type { Money } from './money'
import {
  compareCurrencies,
  type CurrencyTotal,
  type Holding,
  totalItems,
  type ValuedItem,
} from './valuation'

export type GroupBy = 'theme' | 'year'
export type SortBy = 'value' | 'gain' | 'name'

export type ListedHolding = Holding & { set: Pick<SetSummary, 'name' | 'theme' | 'year'> }

export interface ItemGroup<Item> {
  title: string
  items: ValuedItem<Item>[]
  totals: CurrencyTotal[]
}

const collator = new Intl.Collator('en')

function unknownLast<T>(
  left: T | null,
  right: T | null,
  compare: (left: T, right: T) => number,
): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null)
  return compare(left, right)
}

function sortItems<Item extends ListedHolding>(
  items: readonly ValuedItem<Item>[],
  sortBy: SortBy,
  userCurrency: string,
): ValuedItem<Item>[] {
  // Amounts in different currencies cannot be ranked against each other.
  const largestFirst = (left: Money, right: Money): number =>
    compareCurrencies(left.currency, right.currency, userCurrency) || right.minor - left.minor
  return [...items].sort(
    (left, right) =>
      (sortBy === 'name' ? 0 : unknownLast(left[sortBy], right[sortBy], largestFirst)) ||
      collator.compare(left.item.set.name, right.item.set.name),
  )
}

function compareGroupKeys(left: string | number, right: string | number): number {
  return typeof left === 'number' ? Number(right) - left : collator.compare(left, String(right))
}

/** Themes A to Z or release years newest first, sorted inside each group, with unknowns last. */
export function groupItems<Item extends ListedHolding>(
  items: readonly ValuedItem<Item>[],
  { groupBy: field, sortBy }: { groupBy: GroupBy; sortBy: SortBy },
  userCurrency: string,
): ItemGroup<Item>[] {
  return [...groupBy(items, ({ item }) => item.set[field])]
    .sort(([left], [right]) => unknownLast(left, right, compareGroupKeys))
    .map(([key, members]) => ({
      title: String(key ?? `Unknown ${field}`),
      items: sortItems(members, sortBy, userCurrency),
      totals: totalItems(members, userCurrency),
    }))
}
