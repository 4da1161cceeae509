import { SAMPLE_ACCOUNT } from '@set-tracker/domain'
import { readSettings } from '../core/settings'
import { buildApp } from '../routers/app'
import { openContext } from '../services/context'
import { readSources } from '../sources/sources-file'
import { startWatchPoller } from '../tasks/watch-poller'
import { loadSampleOnFirstRun } from '../services/first-run'
import { dailyJobs } from '../tasks/daily-jobs'
import { startScheduler } from '../tasks/scheduler'
import { listen } from './listen'

export async function serve(): Promise<void> {
  const context = await openContext(readSettings())
  // A mistake in the file stops the start, rather than a job at midnight.
  readSources(context.settings.dataDir)
  if (await loadSampleOnFirstRun(context)) {
    console.log(`Loaded sample data. Sign in as ${SAMPLE_ACCOUNT} to see a collection.`)
  }
  const app = await buildApp(context)
  const { host, port } = context.settings
  const address = await listen(app, host, port)
  console.log(`Set Tracker is running at ${address}`)
  const stopScheduler = startScheduler(context, dailyJobs)

  const stopWatchPoller = startWatchPoller(context)
  const shutDown = async (): Promise<void> => {
    await app.close()
    await stopWatchPoller()
    await stopScheduler()
    await context.db.destroy()
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown())
}
