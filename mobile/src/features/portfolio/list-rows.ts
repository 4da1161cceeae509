import {
  foldText,
  type ItemGroup,
  priceCaveat,
  type PriceCaveat,
  type ValuedItem,
} from '@set-tracker/domain'
import type { CollectionItem } from '@/hooks/useOwnedItems'

export type PortfolioItem = ValuedItem<CollectionItem>

export type PortfolioRow =
  { kind: 'group'; group: ItemGroup<CollectionItem> } | { kind: 'item'; valued: PortfolioItem }

/** Folding thousands of names would hold up every keystroke, so each is folded once. */
const searchTexts = new WeakMap<CollectionItem, string>()

function searchTextOf(item: CollectionItem): string {
  const { set, notes } = item
  const text =
    searchTexts.get(item) ?? foldText([set.name, set.setNumber, set.theme, notes].join(' '))
  searchTexts.set(item, text)
  return text
}

/** The items with this caveat, if one is chosen, that hold every word of the search. */
export function filterItems(
  items: readonly PortfolioItem[],
  search: string,
  caveat: PriceCaveat | null,
): PortfolioItem[] {
  const words = foldText(search).split(/\s+/).filter(Boolean)
  return items.filter((valued) => {
    if (caveat && priceCaveat(valued) !== caveat) return false
    return words.every((word) => searchTextOf(valued.item).includes(word))
  })
}

export function toRows(groups: readonly ItemGroup<CollectionItem>[]): PortfolioRow[] {
  return groups.flatMap((group): PortfolioRow[] => [
    { kind: 'group', group },
    ...group.items.map((valued) => ({ kind: 'item' as const, valued })),
  ])
}
