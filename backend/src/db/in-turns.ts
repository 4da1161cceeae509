import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { inBatches } from './batches'

const ITEMS_PER_TURN = 250

/** The items in small batches, with a turn for other requests before each. */
export async function* inTurns<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (const batch of inBatches(items, ITEMS_PER_TURN)) {
    await yieldToRequests()
    yield batch
  }
}
