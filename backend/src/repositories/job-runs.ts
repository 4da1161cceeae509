import { addDays } from '@set-tracker/domain'
import type { Database } from '../db/database'

interface JobSlot {
  job: string
  /** A UTC date. */
  slot: string
}

export interface Lease extends JobSlot {
  /** Counts from 1, and tells this holder from any that takes the slot over. */
  attempt: number
}

/** Takes a job's slot, unless it is finished or another server's lease on it still runs. */
export function leaseSlot(
  db: Database,
  { job, slot }: JobSlot,
  now: Date,
  until: Date,
): Promise<Lease | undefined> {
  const leased_until = until.toISOString()
  return db
    .insertInto('job_runs')
    .values({ job, slot, leased_until, attempt: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['job', 'slot'])
        .doUpdateSet((row) => ({ leased_until, attempt: row('job_runs.attempt', '+', 1) }))
        .where('job_runs.finished_at', 'is', null)
        .where('job_runs.leased_until', '<=', now.toISOString()),
    )
    .returning(['job', 'slot', 'attempt'])
    .executeTakeFirst()
}

export async function moveLeaseEnd(db: Database, lease: Lease, until: Date): Promise<void> {
  await db
    .updateTable('job_runs')
    .set({ leased_until: until.toISOString() })
    .where('job', '=', lease.job)
    .where('slot', '=', lease.slot)
    .where('attempt', '=', lease.attempt)
    .execute()
}

export async function finishSlot(db: Database, { job, slot }: JobSlot, now: Date): Promise<void> {
  await db
    .updateTable('job_runs')
    .set({ finished_at: now.toISOString() })
    .where('job', '=', job)
    .where('slot', '=', slot)
    .execute()
  // Yesterday's stay, for a server whose clock lags.
  await db.deleteFrom('job_runs').where('slot', '<', addDays(slot, -1)).execute()
}
