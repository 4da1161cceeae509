import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { inBatches } from '../../db/batches'

const ITEMS_PER_TURN = 250

/** Visits each item, and lets other requests run in between. */
export async function inTurns<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (const batch of inBatches(items, ITEMS_PER_TURN)) {
    batch.forEach((item) => visit(item))
    await yieldToRequests()
  }
}
