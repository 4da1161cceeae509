import { randomUUID } from 'node:crypto'
import { FALLBACK_CURRENCY, type User } from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { UserRow } from '../db/tables/accounts'

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    currency: row.currency,
    pushToken: row.push_token,
    notificationsEnabled: row.notifications_enabled === 1,
    createdAt: row.created_at,
  }
}

export async function findOrCreateUser(db: Database, email: string, now: Date): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      currency: FALLBACK_CURRENCY,
      push_token: null,
      notifications_enabled: 1,
      created_at: now.toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow()
  return toUser(row)
}
