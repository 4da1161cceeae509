import { randomUUID } from 'expo-crypto'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { callApi } from './api'
import { cancelRefresh, recordReceipt } from './collection-cache'
import { deviceStorage, removeAllExcept } from './device-storage'
import { EditQueue } from './edit-queue'
import { queryClient } from './query-client'
import { restoreQueries } from './saved-queries'
import { COLLECTION_CACHE_KEY, EDITS_KEY_PREFIX, SESSION_KEY } from './storage-keys'

let account: { userId: string; queue: Promise<EditQueue> } | null = null

/** On a full device the catalogue gives way to edits, and then the cached collection does. */
async function writeEdits(key: string, text: string): Promise<void> {
  const write = (): Promise<void> => deviceStorage.setItem(key, text)
  await write()
    .catch(() => removeAllExcept([SESSION_KEY, EDITS_KEY_PREFIX, COLLECTION_CACHE_KEY]).then(write))
    .catch(() => removeAllExcept([SESSION_KEY, EDITS_KEY_PREFIX]).then(write))
    .catch(() => {
      throw new Error('This could not be saved on your device. Free some space and try again.')
    })
}

async function open(userId: string): Promise<EditQueue> {
  await restoreQueries(userId)
  const key = EDITS_KEY_PREFIX + userId
  const isCurrent = (): boolean => useSessionStore.getState().user?.id === userId
  return EditQueue.open({
    read: () => deviceStorage.getItem(key),
    write: (text) => writeEdits(key, text),
    callApi: (...call) =>
      isCurrent() && useSessionStore.getState().token !== null
        ? callApi(...call)
        : Promise.reject(new Error('Signed out')),
    now: () => Date.now(),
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
