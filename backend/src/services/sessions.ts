import { createHash, randomBytes } from 'node:crypto'
import { DAY_MS, type User } from '@set-tracker/domain'
import { findSessionUser, insertSession } from '../repositories/sessions'
import { findOrCreateUser } from '../repositories/users'
import type { Context } from './context'

const SESSION_LIFETIME_MS = 90 * DAY_MS

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}

/** Signs in an address that has proved itself, making its account on the first time. */
export async function startSession(
  { db, now }: Context,
  email: string,
): Promise<{ token: string; user: User }> {
  const user = await findOrCreateUser(db, email, now())
  const token = randomBytes(32).toString('base64url')
  const expiresAt = new Date(now().getTime() + SESSION_LIFETIME_MS)
  await insertSession(db, {
    token_hash: hashToken(token),
    user_id: user.id,
    expires_at: expiresAt.toISOString(),
  })
  return { token, user }
}

export function userOfToken({ db, now }: Context, token: string): Promise<User | null> {
  return findSessionUser(db, hashToken(token), now())
}
