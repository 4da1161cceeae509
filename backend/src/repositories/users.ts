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

export type UserSettings = Partial<Pick<User, 'currency' | 'pushToken' | 'notificationsEnabled'>>

/** Changes only the settings given. Null when the account has been deleted. */
export async function updateUser(
  db: Database,
  { id, email }: User,
  { currency, pushToken, notificationsEnabled }: UserSettings,
): Promise<User | null> {
  const row = await db
    .updateTable('users')
    .set({
      // Keeps the statement valid when no setting is given.
      email,
      currency,
      push_token: pushToken,
      ...(notificationsEnabled !== undefined && {
        notifications_enabled: notificationsEnabled ? 1 : 0,
      }),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst()
  return row ? toUser(row) : null
}

/** Foreign keys take every row that belongs to the user with it. */
export async function deleteUser(db: Database, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute()
}
