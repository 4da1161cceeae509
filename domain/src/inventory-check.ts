import type { FoundPart } from './api/inventory'
import type { SetPart, SetSummary } from './api/sets'

type PartIdentity = Pick<FoundPart, 'partId' | 'color'>

export function inventoryKey({ partId, color }: PartIdentity): string {
  return `${partId}\n${color}`
}

export function clampFound(found: number, expected: number): number {
  return Math.min(Math.max(found, 0), expected)
}

/** One count per part and colour, the last given. */
export function mergeFoundParts<Count extends FoundPart>(parts: readonly Count[]): Count[] {
  return [...new Map(parts.map((part) => [inventoryKey(part), part])).values()]
}

/** Rounded down to one decimal, so that 100 means nothing is missing. Null with no parts list. */
function percentComplete(found: number, expected: number): number | null {
  return expected > 0 ? Math.floor((found * 1000) / expected) / 10 : null
}

export type CheckedPart = SetPart & { foundQty: number }

export interface InventoryCheck {
  parts: CheckedPart[]
  missing: CheckedPart[]
  found: number
  expected: number
  percent: number | null
}

/** Sets the counts against a parts list. Of two counts for one part, the later stands. */
export function checkInventory(
  setParts: readonly SetPart[],
  counts: readonly FoundPart[],
): InventoryCheck {
  const counted = new Map(counts.map((count) => [inventoryKey(count), count.foundQty]))
  const parts = setParts.map((part) => ({
    ...part,
    foundQty: clampFound(counted.get(inventoryKey(part)) ?? 0, part.quantity),
  }))
  const found = parts.reduce((sum, part) => sum + part.foundQty, 0)
  const expected = parts.reduce((sum, part) => sum + part.quantity, 0)
  const missing = parts.filter((part) => part.foundQty < part.quantity)
  return { parts, missing, found, expected, percent: percentComplete(found, expected) }
}

export function missingListText(
  { name, setNumber }: SetSummary,
  missing: readonly CheckedPart[],
): string {
  const lines = missing.map(
    (part) => `${part.quantity - part.foundQty} × ${part.color} ${part.name} (${part.partId})`,
  )
  return [`Missing from ${name} (${setNumber})`, '', ...lines, ''].join('\n')
}
