import { randomBytes } from 'node:crypto'
import { DAY_MS, type User } from '@set-tracker/domain'
import DataLoader from 'dataloader'
import { sha256 } from '../core/sha256'
import {
  deleteExpiredSessions,
  deleteSession,
  findSessionUsers,
  insertSession,
} from '../repositories/sessions'
import { findOrCreateUser, updateUser } from '../repositories/users'
import type { Context } from './context'

const SESSION_LIFETIME_MS = 90 * DAY_MS
const TOKENS_PER_QUERY = 100

/** Signs in an address that has proved itself, making its account on the first time. */
export async function startSession(
  { db, now }: Context,
  email: string,
): Promise<{ token: string; user: User }> {
  const user = await findOrCreateUser(db, email, now())
  const token = randomBytes(32).toString('base64url')
  const expiresAt = new Date(now().getTime() + SESSION_LIFETIME_MS)
  await deleteExpiredSessions(db, user.id, now())
  await insertSession(db, {
    token_hash: sha256(token),
    user_id: user.id,
    expires_at: expiresAt.toISOString(),
  })
  return { token, user }
}

/**
 * Requests that arrive in one turn of the event loop share one query. It starts after they have all
 * arrived and nothing is cached, so a token revoked on any server is refused at once.
 */
export function tokenReader(context: Context): (token: string) => Promise<User | null> {
  const loader = new DataLoader<string, User | null>(
    async (tokens) => {
      // The next turn's requests ask afresh, even while this query runs.
      loader.clearAll()
      const hashes = tokens.map(sha256)
      const users = await findSessionUsers(context.db, hashes, context.now())
      return hashes.map((hash) => users.get(hash) ?? null)
    },
    { batchScheduleFn: setImmediate, maxBatchSize: TOKENS_PER_QUERY },
  )
  return (token) => loader.load(token)
}

/** The push token goes too, so that a signed-out phone gets none of the account's alerts. */
export async function endSession({ db }: Context, user: User, token: string): Promise<void> {
  await updateUser(db, user, { pushToken: null })
  await deleteSession(db, sha256(token))
}
