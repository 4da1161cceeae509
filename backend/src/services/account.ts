import type { User } from '@set-tracker/domain'
import { signedOut } from '../core/errors'
import { deleteCode } from '../repositories/sign-in-codes'
import { forgetAttempts } from '../repositories/sign-in-limits'
import { deleteUser, updateUser, type UserSettings } from '../repositories/users'
import type { Context } from './context'

export async function changeSettings(
  { db }: Context,
  user: User,
  settings: UserSettings,
): Promise<User> {
  const changed = await updateUser(db, user, settings)
  if (!changed) throw signedOut()
  return changed
}

export function deleteAccount({ db }: Context, { id, email }: User): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await deleteUser(transaction, id)
    await deleteCode(transaction, email)
    await forgetAttempts(transaction, email)
  })
}
