import { type ItemGroup, priceCaveat, type PriceCaveat, type ValuedItem } from '@set-tracker/domain'
import type { CollectionItem } from '@/hooks/useOwnedItems'

export type PortfolioItem = ValuedItem<CollectionItem>

export type PortfolioRow =
  | { kind: 'group'; key: string; group: ItemGroup<CollectionItem> }
  | { kind: 'item'; key: string; valued: PortfolioItem }

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()

/** The items with this caveat, if one is chosen, that hold every word of the search. */
export function filterItems(
  items: readonly PortfolioItem[],
  search: string,
  caveat: PriceCaveat | null,
): PortfolioItem[] {
  const words = fold(search).split(/\s+/).filter(Boolean)
  return items.filter((valued) => {
    if (caveat && priceCaveat(valued) !== caveat) return false
    if (words.length === 0) return true
    const { set, notes } = valued.item
    const text = fold([set.name, set.setNumber, set.theme, notes].join(' '))
    return words.every((word) => text.includes(word))
  })
}

export function toRows(groups: readonly ItemGroup<CollectionItem>[]): PortfolioRow[] {
  return groups.flatMap((group): PortfolioRow[] => [
    { kind: 'group', key: group.title, group },
    ...group.items.map((valued) => ({ kind: 'item' as const, key: valued.item.id, valued })),
  ])
}
