import { markCollectorsDue } from '../repositories/snapshots'
import type { Context } from '../services/context'
import { type FindPricedSets, readCatalogueVersion } from '../services/priced-sets'
import { recordDueSnapshots } from '../services/snapshots'
import { repeat } from './repeat'

const LOOK_EVERY_MS = 2000
/** New prices touch every collection, so a busy source is kept to 2% of the server's time. */
const REST_PER_SWEEP = 50

/**
 * Keeps today's snapshots in step with edits and prices, so that a day's last state is stored
 * whenever the server is switched off. The function returned stops it, after a last round.
 */
export function startSnapshotKeeper(
  context: Context,
  findSets: FindPricedSets,
): () => Promise<void> {
  const stop = new AbortController()
  let sweptVersion: string | null = null
  let nextSweepAt = 0

  async function catchUp(): Promise<void> {
    const start = performance.now()
    const version = await readCatalogueVersion(context.db)
    const isSweep = version !== sweptVersion && (start >= nextSweepAt || stop.signal.aborted)
    if (isSweep) await markCollectorsDue(context.db)
    await recordDueSnapshots(context, findSets, stop.signal)
    if (!isSweep) return
    sweptVersion = version
    nextSweepAt = start + (performance.now() - start) * REST_PER_SWEEP
  }

  const round = (): Promise<void> =>
    catchUp().catch((error: unknown) => context.log.error(error, 'Snapshots could not be written'))
  const running = repeat(round, LOOK_EVERY_MS, stop.signal).then(round)
  return () => {
    stop.abort()
    return running
  }
}
