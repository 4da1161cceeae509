import { useEffect, useState, useSyncExternalStore } from 'react'
import { openAccountData } from '@/services/account-data'
import { startSync } from '@/services/sync'
import { useSessionStore } from '@/stores/session'

/** Reads the session, the cache and the queue, and keeps them in step. True once they are read. */
export function useDeviceData(): boolean {
  const { onFinishHydration, hasHydrated } = useSessionStore.persist
  const isSessionRead = useSyncExternalStore(onFinishHydration, hasHydrated)
  const [isRead, setIsRead] = useState(false)
  useEffect(() => {
    if (!isSessionRead) return
    // A queue that cannot be opened says why when an edit is saved; the rest of the app works.
    const finish = (): void => setIsRead(true)
    openAccountData().then(finish, finish)
    return startSync()
  }, [isSessionRead])
  return isRead
}
