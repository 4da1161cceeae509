import { groupBy, type ImportedItem } from '@set-tracker/domain'
import type { Purchase } from '../../repositories/collection-imports'

/** With no price, the currency says nothing about a purchase. */
function keyOf(item: Purchase): string {
  const { setNumber, condition, quantity, purchasePrice, currency, purchaseDate } = item
  return [
    setNumber,
    condition,
    quantity,
    purchasePrice,
    purchasePrice && currency,
    purchaseDate,
  ].join()
}

/** The lines whose items are all in the collection. An owned item answers for one line only. */
export function findDuplicates(
  lines: readonly ImportedItem[][],
  owned: readonly Purchase[],
): Set<ImportedItem[]> {
  const unmatched = groupBy(owned, keyOf)
  const duplicates = new Set<ImportedItem[]>()
  for (const items of lines) {
    const equals = items.map((item) => unmatched.get(keyOf(item)) ?? [])
    if (equals.some((each) => each.length === 0)) continue
    for (const each of equals) each.pop()
    duplicates.add(items)
  }
  return duplicates
}
