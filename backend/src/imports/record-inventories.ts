import type { Database } from '../db/database'
import {
  type InventoryLine,
  type LineTable,
  readInventoryLines,
  replaceInventoryLines,
} from '../repositories/inventory-lines'
import { keyOf } from '../repositories/upsert'

function imageOf(line: InventoryLine): string | null {
  return 'image_url' in line ? line.image_url : null
}

function keepImage(line: InventoryLine, from: InventoryLine): void {
  if ('image_url' in line) line.image_url ??= imageOf(from)
}

/** Takes every line of each list that it touches, and rewrites only the lists that differ. */
export async function recordInventories(
  transaction: Database,
  table: LineTable,
  lines: readonly InventoryLine[],
): Promise<void> {
  const summed = new Map<string, InventoryLine>()
  const inventoryIds = new Set<number>()
  for (const line of lines) {
    inventoryIds.add(line.inventory_id)
    if (line.quantity === 0) continue
    const key = keyOf(table, line)
    const earlier = summed.get(key)
    if (earlier) {
      earlier.quantity += line.quantity
      keepImage(earlier, line)
    } else summed.set(key, line)
  }

  const outdatedIds = new Set<number>()
  const alreadyStored = new Set<InventoryLine>()
  for (const stored of await readInventoryLines(transaction, table, [...inventoryIds])) {
    const line = summed.get(keyOf(table, stored))
    if (line) keepImage(line, stored)
    if (line?.quantity === stored.quantity && imageOf(line) === imageOf(stored))
      alreadyStored.add(line)
    else outdatedIds.add(stored.inventory_id)
  }
  const toWrite = [...summed.values()].filter(
    (line) => outdatedIds.has(line.inventory_id) || !alreadyStored.has(line),
  )
  await replaceInventoryLines(transaction, table, [...outdatedIds], toWrite)
}
