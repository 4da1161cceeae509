import type { FoundPart } from './api/inventory'

type PartIdentity = Pick<FoundPart, 'partId' | 'color'>

export function inventoryKey({ partId, color }: PartIdentity): string {
  return `${partId}\n${color}`
}

export function clampFound(found: number, expected: number): number {
  return Math.min(Math.max(found, 0), expected)
}

/** One count per part and colour, the last given. */
export function mergeFoundParts(parts: readonly FoundPart[]): FoundPart[] {
  return [...new Map(parts.map((part) => [inventoryKey(part), part])).values()]
}

/** Rounded down to one decimal, so that 100 means nothing is missing. Null with no parts list. */
export function percentComplete(found: number, expected: number): number | null {
  return expected > 0 ? Math.floor((found * 1000) / expected) / 10 : null
}
