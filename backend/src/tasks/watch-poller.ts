import { sendAlertMails } from '../services/alert-mail'
import type { Context } from '../services/context'
import { fireDueWatches } from '../services/watches'
import { logFailure } from './log-failure'
import { repeat } from './repeat'

const LOOK_EVERY_MS = 1000

/** Fires due watches. The function returned stops it and awaits the last round. */
export function startWatchPoller(context: Context): () => Promise<void> {
  const stop = new AbortController()
  function keepDoing(subject: string, work: (context: Context) => Promise<void>): Promise<void> {
    const round = (): Promise<void> =>
      work(context).catch((error: unknown) => logFailure(context, subject, error))
    return repeat(round, LOOK_EVERY_MS, stop.signal)
  }

  // Two loops, so that a slow mail server delays no watch.
  const running = Promise.all([
    keepDoing('Checking watches', fireDueWatches),
    keepDoing('E-mailing an alert', sendAlertMails),
  ])
  return async () => {
    stop.abort()
    await running
  }
}
