import { randomUUID } from 'expo-crypto'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { callApi } from './api'
import { cancelRefresh, recordReceipt } from './collection-cache'
import { readClock } from './device-clock'
import { deviceStorage } from './device-storage'
import { EditQueue } from './edit-queue'
import { queryClient } from './query-client'
import { restoreQueries } from './saved-queries'
import { EDITS_KEY_PREFIX } from './storage-keys'

let account: { userId: string; queue: Promise<EditQueue> } | null = null

function refuseForLackOfSpace(): never {
  throw new Error('This could not be saved on your device. Free some space and try again.')
}

async function open(userId: string): Promise<EditQueue> {
  await restoreQueries(userId)
  const key = EDITS_KEY_PREFIX + userId
  const isCurrent = (): boolean => useSessionStore.getState().user?.id === userId
  return EditQueue.open({
    read: () => deviceStorage.getItem(key),
    write: (text) => deviceStorage.setItem(key, text).catch(refuseForLackOfSpace),
    callApi: (...call) =>
      isCurrent() && useSessionStore.getState().token !== null
        ? callApi(...call)
        : Promise.reject(new Error('Signed out')),
    now: readClock,
    newId: randomUUID,
    onChange: (edits) => useSyncStore.setState({ edits }),
    onReceipt: recordReceipt,
  })
}

/** Forgets the account's data in memory. What is on disk stays. */
export function closeAccountData(): void {
  if (!account) return
  account.queue.then(
    (queue) => queue.close(),
    () => undefined,
  )
  account = null
  cancelRefresh()
  queryClient.clear()
  useSyncStore.setState({ edits: [], isOffline: false })
}

/** Reads the session's account from the device, once, in place of any other. Gives its queue. */
export function openAccountData(): Promise<EditQueue> {
  const userId = useSessionStore.getState().user?.id
  if (account?.userId !== userId) closeAccountData()
  if (userId === undefined) return Promise.reject(new Error('Sign in again to save this.'))
  account ??= { userId, queue: open(userId) }
  return account.queue
}
