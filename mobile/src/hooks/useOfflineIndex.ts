import { MINUTE_MS } from '@set-tracker/domain'
import { useEffect } from 'react'
import { openAccountData } from '@/services/account-data'
import { refreshOfflineIndex } from '@/services/offline-catalogue'

const CHECK_EVERY_MS = 5 * MINUTE_MS

function check(): void {
  // The saved index is read first, so that a fresh one is not fetched again.
  openAccountData().then(refreshOfflineIndex, () => undefined)
}

/** Keeps the index on this device at most a day old, for as long as there is a connection. */
export function useOfflineIndex(): void {
  useEffect(() => {
    check()
    const timer = setInterval(check, CHECK_EVERY_MS)
    return () => clearInterval(timer)
  }, [])
}
