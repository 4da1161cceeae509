import { MINUTE_MS, utcDate } from '@set-tracker/domain'
import { finishSlot, type Lease, leaseSlot, moveLeaseEnd } from '../repositories/job-runs'
import type { Context } from '../services/context'
import { SourceError } from '../sources/source-error'
import { logFailure } from './log-failure'
import { pause, repeat } from './repeat'

/** Short, so that a killed server's job is soon taken up. A running job renews it. */
const LEASE_MS = 30_000
const RENEW_EVERY_MS = LEASE_MS / 6
const LOOK_EVERY_MS = 5000
const LONGEST_RETRY_MINUTES = 256

export interface DailyJob {
  name: string
  run: (context: Context) => Promise<unknown>
}

function fromNow({ now }: Context, ms: number): Date {
  return new Date(now().getTime() + ms)
}

/** 1, 4, 16 minutes and so on, which spares a source that stays broken all day. */
function retryDelayMs({ attempt }: Lease, error: unknown): number {
  const minutes = Math.min(4 ** (attempt - 1), LONGEST_RETRY_MINUTES)
  return Math.max(minutes * MINUTE_MS, error instanceof SourceError ? error.retryAfterMs : 0)
}

/** Keeps the lease until the signal aborts. */
async function keepLease(context: Context, lease: Lease, signal: AbortSignal): Promise<void> {
  const renew = (): Promise<void> =>
    moveLeaseEnd(context.db, lease, fromNow(context, LEASE_MS)).catch((error: unknown) =>
      logFailure(context, `Renewing the lease on "${lease.job}"`, error),
    )
  await pause(RENEW_EVERY_MS, signal)
  await repeat(renew, RENEW_EVERY_MS, signal)
}

/** Whether the job finished before the server was told to stop. */
async function runLeased(
  context: Context,
  job: DailyJob,
  lease: Lease,
  stop: AbortSignal,
): Promise<boolean> {
  const ended = new AbortController()
  const keeping = keepLease(context, lease, AbortSignal.any([stop, ended.signal]))
  try {
    return await Promise.race([job.run(context).then(() => true), keeping.then(() => false)])
  } finally {
    ended.abort()
    await keeping
  }
}

/**
 * Runs the job unless a server has run it today or is running it. Never rejects.
 * On `stop` it hands the slot back and does not wait, so every job must be safe to cut short.
 */
export async function runIfDue(context: Context, job: DailyJob, stop: AbortSignal): Promise<void> {
  const { db, now } = context
  const subject = `The daily job "${job.name}"`
  const slot = { job: job.name, slot: utcDate(now()) }
  try {
    const lease = await leaseSlot(db, slot, now(), fromNow(context, LEASE_MS))
    if (!lease) return
    try {
      if (await runLeased(context, job, lease, stop)) await finishSlot(db, slot, now())
      else await moveLeaseEnd(db, lease, now())
    } catch (error) {
      logFailure(context, subject, error)
      await moveLeaseEnd(db, lease, fromNow(context, retryDelayMs(lease, error)))
    }
  } catch (error) {
    logFailure(context, subject, error)
  }
}

export function runDaily(context: Context, job: DailyJob, stop: AbortSignal): Promise<void> {
  return repeat(() => runIfDue(context, job, stop), LOOK_EVERY_MS, stop)
}
