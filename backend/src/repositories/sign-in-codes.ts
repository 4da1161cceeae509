import type { Database } from '../db/database'
import type { SignInCodeRow } from '../db/tables/accounts'

/** Replaces the address's earlier code, and forgets addresses whose codes have expired. */
export async function saveCode(db: Database, code: SignInCodeRow, now: Date): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now.toISOString()).execute()
  await db
    .insertInto('sign_in_codes')
    .values(code)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
    .execute()
}

/** Counts a try in one statement, so that tries made at once cannot exceed the allowance. */
export async function spendTry(
  db: Database,
  email: string,
  allowed: number,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', allowed)
    .where('expires_at', '>', now.toISOString())
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

/** True for the one caller that removed a matching code. */
export async function takeCode(db: Database, email: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', codeHash)
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export async function deleteCode(db: Database, email: string): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('email', '=', email).execute()
}
