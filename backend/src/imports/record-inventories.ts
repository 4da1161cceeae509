import { groupBy } from '@set-tracker/domain'
import type { Database } from '../db/database'
import {
  type InventoryLine,
  type LineTable,
  readInventoryLines,
  replaceInventoryLines,
} from '../repositories/inventory-lines'

function imageOf(line: InventoryLine): string | null {
  return 'image_url' in line ? line.image_url : null
}

function keepImage(line: InventoryLine, from: InventoryLine): void {
  if ('image_url' in line) line.image_url ??= imageOf(from)
}

/** What a line is of. A list has one line for each. */
function itemOf(line: InventoryLine): string {
  if ('part_id' in line) return `${line.color_id} ${line.part_id}`
  return 'fig_id' in line ? line.fig_id : line.set_number
}

function sumByItem(list: readonly InventoryLine[]): Map<string, InventoryLine> {
  const summed = new Map<string, InventoryLine>()
  for (const line of list) {
    if (line.quantity === 0) continue
    const item = itemOf(line)
    const earlier = summed.get(item)
    if (earlier) {
      earlier.quantity += line.quantity
      keepImage(earlier, line)
    } else summed.set(item, line)
  }
  return summed
}

const byList = (lines: readonly InventoryLine[]): Map<number, InventoryLine[]> =>
  groupBy(lines, (line) => line.inventory_id)

/** Takes every line of each list that it touches, and rewrites only the lists that differ. */
export async function recordInventories(
  transaction: Database,
  table: LineTable,
  lines: readonly InventoryLine[],
): Promise<void> {
  const lists = byList(lines)
  const storedLists = byList(await readInventoryLines(transaction, table, [...lists.keys()]))
  const outdatedIds: number[] = []
  const toWrite: InventoryLine[] = []
  for (const [inventoryId, list] of lists) {
    const summed = sumByItem(list)
    const storedList = storedLists.get(inventoryId) ?? []
    let isUnchanged = storedList.length === summed.size
    for (const stored of storedList) {
      const line = summed.get(itemOf(stored))
      if (line) keepImage(line, stored)
      isUnchanged &&= line?.quantity === stored.quantity && imageOf(line) === imageOf(stored)
    }
    if (isUnchanged) continue
    if (storedList.length > 0) outdatedIds.push(inventoryId)
    for (const line of summed.values()) toWrite.push(line)
  }
  await replaceInventoryLines(transaction, table, outdatedIds, toWrite)
}
