import { sha256 } from '../core/sha256'
import type { Database } from '../db/database'

/** Counts an attempt in the subject's window, which opens with its first attempt. */
export async function countAttempt(
  db: Database,
  subject: string,
  windowMs: number,
  now: Date,
): Promise<{ attempts: number; resetsAt: Date }> {
  await db.deleteFrom('sign_in_limits').where('resets_at', '<=', now.toISOString()).execute()
  const { attempts, resets_at } = await db
    .insertInto('sign_in_limits')
    .values({
      subject_hash: sha256(subject),
      attempts: 1,
      resets_at: new Date(now.getTime() + windowMs).toISOString(),
    })
    .onConflict((conflict) =>
      conflict
        .column('subject_hash')
        .doUpdateSet((row) => ({ attempts: row('sign_in_limits.attempts', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow()
  return { attempts, resetsAt: new Date(resets_at) }
}

export async function forgetAttempts(db: Database, subject: string): Promise<void> {
  await db.deleteFrom('sign_in_limits').where('subject_hash', '=', sha256(subject)).execute()
}
