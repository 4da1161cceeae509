import { accountApi } from '@set-tracker/domain'
import { create } from 'zustand'
import { callApi } from '@/services/api'
import { pushGateway } from '@/services/push'
import { useSessionStore } from '@/stores/session'

export const usePushPermission = create(() => ({ isRefused: false }))

async function savePushToken(): Promise<void> {
  const pushToken = await pushGateway.getToken()
  if (pushToken === useSessionStore.getState().user?.pushToken) return
  const { id } = await callApi(accountApi.updateMe, { body: { pushToken } })
  useSessionStore.setState(({ user }) => (user?.id === id ? { user: { ...user, pushToken } } : {}))
}

/** Asks for permission and, given it, saves this device's token to the account. */
export async function askForPush(): Promise<boolean> {
  const isAllowed = await pushGateway.requestPermission()
  usePushPermission.setState({ isRefused: !isAllowed })
  // A token that cannot be saved now is saved at the next launch.
  if (isAllowed) await savePushToken().catch(() => undefined)
  return isAllowed
}
