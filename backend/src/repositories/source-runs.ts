import type { Database } from '../db/database'
import type { SourceRunRow } from '../db/tables/sources'

export type RunResult = { summary: string } | { problem: string }

/** A failure leaves the last success on record. */
export async function saveSourceRun(
  db: Database,
  source: string,
  result: RunResult,
  now: Date,
): Promise<void> {
  const ran_at = now.toISOString()
  const run =
    'problem' in result
      ? { ran_at, problem: result.problem }
      : { ran_at, problem: null, succeeded_at: ran_at, summary: result.summary }
  await db
    .insertInto('source_runs')
    .values({ source, ...run })
    .onConflict((conflict) => conflict.column('source').doUpdateSet(run))
    .execute()
}

export function findSourceRun(db: Database, source: string): Promise<SourceRunRow | undefined> {
  return db.selectFrom('source_runs').selectAll().where('source', '=', source).executeTakeFirst()
}
