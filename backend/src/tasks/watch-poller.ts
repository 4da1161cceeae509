import { Cron } from 'croner'
import { sendAlertMails } from '../services/alert-mail'
import type { Context } from '../services/context'
import { fireDueWatches } from '../services/watches'

const EVERY_SECOND = '* * * * * *'

function repeat(
  context: Context,
  work: (context: Context) => Promise<void>,
  failure: string,
): () => Promise<void> {
  let running = Promise.resolve()
  const cron = new Cron(EVERY_SECOND, { protect: true }, () => {
    running = work(context).catch((error: unknown) => context.log.error(error, failure))
    return running
  })
  return () => {
    cron.stop()
    return running
  }
}

/** Fires due watches. The function returned stops it and awaits the last round. */
export function startWatchPoller(context: Context): () => Promise<void> {
  // Two loops, so that a slow mail server delays no watch.
  const stops = [
    repeat(context, fireDueWatches, 'Watches could not be checked'),
    repeat(context, sendAlertMails, 'An alert could not be e-mailed'),
  ]
  return async () => {
    await Promise.all(stops.map((stop) => stop()))
  }
}
