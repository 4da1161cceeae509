import type { User } from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { SessionRow } from '../db/tables/accounts'
import { toUser } from './users'

export async function insertSession(db: Database, session: SessionRow): Promise<void> {
  await db.insertInto('sessions').values(session).execute()
}

/** The users of the sessions that have not expired, by token hash. */
export async function findSessionUsers(
  db: Database,
  tokenHashes: readonly string[],
  now: Date,
): Promise<Map<string, User>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('users')
    .select('token_hash')
    .where('token_hash', 'in', tokenHashes)
    .where('expires_at', '>', now.toISOString())
    .execute()
  return new Map(rows.map((row) => [row.token_hash, toUser(row)]))
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute()
}

export async function deleteExpiredSessions(
  db: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', now.toISOString())
    .execute()
}
