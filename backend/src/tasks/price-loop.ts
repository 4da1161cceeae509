import { readBudget } from '../repositories/price-budgets'
import { readLatestInterest } from '../repositories/price-interests'
import type { Context } from '../services/context'
import { resumeApi } from '../services/price-budget'
import { readLookupQueue, sendLookup } from '../services/price-lookups'
import { waitMs } from '../sources/budget'
import type { QueuedLookup } from '../sources/lookup-queue'
import type { PriceApi } from '../sources/price-api-settings'
import { logFailure } from './log-failure'
import { pause } from './repeat'

const POLL_MS = 500
const AFTER_FAILURE_MS = 2000
/** A set that is added or opened renews the queue at once. The clock does so this often. */
const QUEUE_LIFE_MS = 15_000
/** Or less often, where collections are so large that it would take over 2% of the time. */
const LIFE_PER_COST = 50

/** Sends each of an API's lookups as it falls due, until the signal aborts. */
export async function keepPricesFresh(
  context: Context,
  api: PriceApi,
  stop: AbortSignal,
): Promise<void> {
  const { db, now } = context
  let queue: QueuedLookup[] = []
  let queuedFor = ''
  let queueEndsAt = 0

  /** Gives the time to wait before the next step. */
  async function step(): Promise<number> {
    const wait = waitMs(await readBudget(db, api.name, now()), now())
    if (wait > 0) return Math.min(wait, QUEUE_LIFE_MS)

    const latestInterest = await readLatestInterest(db)
    const start = performance.now()
    if (latestInterest !== queuedFor || start > queueEndsAt) {
      queue = (await readLookupQueue(context, api)).lookups
      queuedFor = latestInterest
      queueEndsAt = start + Math.max(QUEUE_LIFE_MS, (performance.now() - start) * LIFE_PER_COST)
    }
    const [next] = queue
    if (!next) return POLL_MS
    if ((await sendLookup(context, api, next)) !== 'too-soon') queue.shift()
    return 0
  }

  await resumeApi(context, api)
  while (!stop.aborted) {
    const wait = await step().catch((error: unknown) => {
      logFailure(context, `The price source "${api.name}"`, error)
      queueEndsAt = 0
      return AFTER_FAILURE_MS
    })
    await pause(wait, stop)
  }
}
