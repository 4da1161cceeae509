import { type Migration, required } from './migration'

export const createJobs: Migration = async (db) => {
  await db.schema
    .createTable('job_runs')
    .addColumn('job', 'text', required)
    .addColumn('slot', 'text', required)
    .addColumn('leased_until', 'text', required)
    .addColumn('finished_at', 'text')
    .addPrimaryKeyConstraint('job_runs_key', ['job', 'slot'])
    .execute()
}
