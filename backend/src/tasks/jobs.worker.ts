import { setMaxListeners } from 'node:events'
import { parentPort, workerData } from 'node:worker_threads'
import { openContext } from '../services/context'
import { dailyJobs } from './daily-jobs'
import type { JobsData } from './jobs-thread'
import { keepPricesFresh } from './price-loop'
import { runDaily } from './scheduler'
import { keepSnapshotsCurrent } from './snapshot-keeper'

const { settings, sources } = workerData as JobsData
const stop = new AbortController()
setMaxListeners(Infinity, stop.signal)
parentPort?.once('message', () => stop.abort())

const context = await openContext(settings)
// A request in flight is not waited for: the next start sends it again.
for (const api of sources.priceApis) void keepPricesFresh(context, api, stop.signal)
await Promise.all([
  keepSnapshotsCurrent(context, stop.signal),
  ...dailyJobs(sources).map((job) => runDaily(context, job, stop.signal)),
])
// This ends the thread alone, with any download or import. An open transaction is rolled back.
process.exit()
