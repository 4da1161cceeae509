import type { Database } from '../db/database'

interface JobSlot {
  job: string
  slot: string
}

/** Takes a job's slot, unless it is finished or another server's lease on it still runs. */
export async function leaseSlot(
  db: Database,
  { job, slot }: JobSlot,
  now: Date,
  until: Date,
): Promise<boolean> {
  const leased_until = until.toISOString()
  const taken = await db
    .insertInto('job_runs')
    .values({ job, slot, leased_until })
    .onConflict((conflict) =>
      conflict
        .columns(['job', 'slot'])
        .doUpdateSet({ leased_until })
        .where('job_runs.finished_at', 'is', null)
        .where('job_runs.leased_until', '<', now.toISOString()),
    )
    .returning('job')
    .executeTakeFirst()
  return taken !== undefined
}

export async function finishSlot(db: Database, { job, slot }: JobSlot, now: Date): Promise<void> {
  await db
    .updateTable('job_runs')
    .set({ finished_at: now.toISOString() })
    .where('job', '=', job)
    .where('slot', '=', slot)
    .execute()
  await db.deleteFrom('job_runs').where('job', '=', job).where('slot', '<', slot).execute()
}
