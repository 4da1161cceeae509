import { SAMPLE_ACCOUNT } from '@set-tracker/domain'
import { readSettings } from '../core/settings'
import { buildApp } from '../routers/app'
import { openContext } from '../services/context'
import { loadSampleOnFirstRun } from '../services/first-run'
import { readSourcesToContact } from '../sources/sources-file'
import { startJobsThread } from '../tasks/jobs-thread'
import { startWatchPoller } from '../tasks/watch-poller'
import { listen } from './listen'

export async function serve(): Promise<void> {
  const settings = readSettings()
  // A mistake in the file stops the start, rather than a job at midnight.
  const sources = readSourcesToContact(settings.dataDir)
  const context = await openContext(settings)
  if (await loadSampleOnFirstRun(context)) {
    console.log(`Loaded sample data. Sign in as ${SAMPLE_ACCOUNT} to see a collection.`)
  }
  const app = await buildApp(context)
  const address = await listen(app, settings.host, settings.port)

  const stopJobs = startJobsThread(context, sources)
  const stopWatchPoller = startWatchPoller(context)
  const shutDown = async (): Promise<void> => {
    // Requests first, so that the last snapshots include their edits.
    await app.close()
    await Promise.all([stopJobs(), stopWatchPoller()])
    await context.db.destroy()
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown())
  console.log(`Set Tracker is running at ${address}`)
}
