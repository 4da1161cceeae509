import { inventoryKey, type SetPart } from '@set-tracker/domain'
import type { Database } from '../db/database'
import { findSetRow } from '../repositories/sets'
import { countPieces, readSetContents } from './set-contents'

const alphabetical = new Intl.Collator('en', { numeric: true })

/** One copy's parts, by colour and then name. Empty when the set has no parts list. */
export async function listSetParts(db: Database, setNumber: string): Promise<SetPart[]> {
  const { parts: lines, minifigs } = await readSetContents(db, setNumber)
  // Minifigure parts alone are the whole list only when the set holds nothing else.
  if (lines.every((line) => minifigs.has(line.ownerId))) {
    const set = await findSetRow(db, setNumber)
    if (countPieces(lines) < (set?.pieces ?? Infinity)) return []
  }

  const parts = new Map<string, SetPart>()
  for (const line of lines) {
    const color = line.color ?? `Colour ${line.colorId}`
    const key = inventoryKey({ partId: line.partId, color })
    const earlier = parts.get(key)
    parts.set(key, {
      partId: line.partId,
      color,
      name: line.name ?? `Part ${line.partId}`,
      imageUrl: earlier?.imageUrl ?? line.imageUrl,
      quantity: (earlier?.quantity ?? 0) + line.quantity,
    })
  }
  return [...parts.values()].sort(
    (a, b) =>
      alphabetical.compare(a.color, b.color) ||
      alphabetical.compare(a.name, b.name) ||
      alphabetical.compare(a.partId, b.partId),
  )
}
