import { accountApi, type User } from '@set-tracker/domain'
import { useSessionStore } from '@/stores/session'
import { closeAccountData } from './account-data'
import { baseUrl, callApi } from './api'
import { createApiClient } from './api-client'
import { isUnreachable } from './api-error'
import { deviceStorage, removeAllExcept } from './device-storage'
import { queryClient } from './query-client'
import { EDITS_KEY_PREFIX, SESSION_KEY } from './storage-keys'

const SIGN_OUT_PATIENCE_MS = 3000

/** Edits are kept apart by account, and wait for their own. */
function removeWhatAccountsShare(): Promise<void> {
  return removeAllExcept([SESSION_KEY, EDITS_KEY_PREFIX])
}

/** False when the server did not hear. A token that it refuses is as good as revoked. */
function revoke(token: string): Promise<boolean> {
  const callAsOwner = createApiClient(baseUrl, () => token)
  return callAsOwner(accountApi.signOut, {}, { timeoutMs: SIGN_OUT_PATIENCE_MS }).then(
    () => true,
    (error: unknown) => !isUnreachable(error),
  )
}

/** Tells the server of sign-outs that were made offline. Never rejects. */
export async function finishSignOuts(): Promise<void> {
  for (const token of useSessionStore.getState().tokensToRevoke) {
    if (!(await revoke(token))) return
    useSessionStore.setState(({ tokensToRevoke }) => ({
      tokensToRevoke: tokensToRevoke.filter((each) => each !== token),
    }))
  }
}

export async function signIn(email: string, code: string): Promise<void> {
  // A sign-out that arrived later would take the new session's push token with it.
  await finishSignOuts()
  const session = await callApi(accountApi.verifyCode, { body: { email, code } })
  if (useSessionStore.getState().user?.id !== session.user.id) await removeWhatAccountsShare()
  useSessionStore.setState(session)
}

/** Ends the session on this device, and removes the account's data from it. */
export async function clearDevice(): Promise<void> {
  const { user } = useSessionStore.getState()
  useSessionStore.setState({ token: null, user: null })
  closeAccountData()
  if (user) await deviceStorage.removeItem(EDITS_KEY_PREFIX + user.id)
  await removeWhatAccountsShare()
}

/** Works offline too: the token is then kept only to be revoked. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState()
  if (token !== null && !(await revoke(token))) {
    useSessionStore.setState(({ tokensToRevoke }) => ({
      tokensToRevoke: [...tokensToRevoke, token],
    }))
  }
  await clearDevice()
}

/** Stores the user as the server has them. A reply that comes after sign-out is dropped. */
export function rememberUser(user: User): void {
  const known = useSessionStore.getState().user
  if (known?.id !== user.id) return
  useSessionStore.setState({ user })
  // The server picks many of its figures by the user's currency.
  if (known.currency !== user.currency) void queryClient.invalidateQueries()
}

/** Picks up settings that were changed on another device. Never rejects. */
export async function refreshUser(): Promise<void> {
  const { token, user: known } = useSessionStore.getState()
  if (token === null) return
  const user = await callApi(accountApi.getMe, {}).catch(() => null)
  // A change saved here in the meantime may be newer than this reply.
  if (user && useSessionStore.getState().user === known) rememberUser(user)
}
