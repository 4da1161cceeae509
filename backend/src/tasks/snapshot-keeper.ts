import { readCatalogueRevision } from '../repositories/revisions'
import { markCollectorsDue } from '../repositories/snapshots'
import type { Context } from '../services/context'
import { rememberPricedSets } from '../services/priced-sets'
import { recordDueSnapshots } from '../services/snapshots'
import { logFailure } from './log-failure'
import { repeat } from './repeat'

const LOOK_EVERY_MS = 2000
/** New prices touch every collection, so a busy source is kept to 2% of the thread's time. */
const REST_PER_SWEEP = 50

/**
 * Keeps today's snapshots in step with edits and prices, so that a day's last state is stored
 * whenever the server is switched off. Ends when the signal aborts, after a last round.
 */
export async function keepSnapshotsCurrent(context: Context, stop: AbortSignal): Promise<void> {
  const findSets = rememberPricedSets()
  let sweptRevision: number | null = null
  let nextSweepAt = 0

  async function catchUp(): Promise<void> {
    const start = performance.now()
    const revision = await readCatalogueRevision(context.db)
    const isSweep = revision !== sweptRevision && (start >= nextSweepAt || stop.aborted)
    if (isSweep) await markCollectorsDue(context.db)
    await recordDueSnapshots(context, findSets, stop)
    if (!isSweep) return
    sweptRevision = revision
    nextSweepAt = start + (performance.now() - start) * REST_PER_SWEEP
  }

  const round = (): Promise<void> =>
    catchUp().catch((error: unknown) => logFailure(context, 'Writing snapshots', error))
  await repeat(round, LOOK_EVERY_MS, stop)
  await round()
}
