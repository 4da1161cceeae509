import { MINUTE_MS, utcDate } from '@set-tracker/domain'
import { Cron } from 'croner'
import { finishSlot, leaseSlot } from '../repositories/job-runs'
import type { Context } from '../services/context'

// A job that failed, or whose server died, is tried again when its lease ends.
const LEASE_MS = 15 * MINUTE_MS

export interface DailyJob {
  name: string
  /** The UTC time ("23:50") from which it is due. By default, the start of the day. */
  dueFrom?: string
  run: (context: Context) => Promise<unknown>
}

/** Runs each job that no server has yet run today. One job's failure stops no other. */
export async function runDueJobs(context: Context, jobs: readonly DailyJob[]): Promise<void> {
  for (const { name, dueFrom = '00:00', run } of jobs) {
    const now = context.now()
    const slot = { job: name, slot: utcDate(now) }
    if (now < new Date(`${slot.slot}T${dueFrom}Z`)) continue
    try {
      if (!(await leaseSlot(context.db, slot, now, new Date(now.getTime() + LEASE_MS)))) continue
      await run(context)
      await finishSlot(context.db, slot, context.now())
    } catch (error) {
      context.log.error(error, `The daily job "${name}" failed`)
    }
  }
}

/** Looks for due jobs now and every minute. The function returned stops it and awaits the last. */
export function startScheduler(context: Context, jobs: readonly DailyJob[]): () => Promise<void> {
  let running = Promise.resolve()
  const cron = new Cron('* * * * *', { protect: true }, () => (running = runDueJobs(context, jobs)))
  void cron.trigger()
  return () => {
    cron.stop()
    return running
  }
}
