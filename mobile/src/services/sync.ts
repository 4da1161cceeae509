import { accountApi } from '@set-tracker/domain'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { closeAccountData, openAccountData } from './account-data'
import { callApi } from './api'
import { isUnreachable } from './api-error'
import { queryClient } from './query-client'
import { startSavingQueries } from './saved-queries'

const RETRY_EVERY_MS = 5000

async function sendEdits(): Promise<void> {
  const queue = await openAccountData()
  await queue.flush()
}

/** Sends what waits, and asks whether a lost server is back. A failure waits for the next round. */
function catchUp(): void {
  sendEdits().catch(() => undefined)
  if (useSyncStore.getState().isOffline && useSessionStore.getState().token !== null) {
    callApi(accountApi.getMe, {}).catch(() => undefined)
  }
}

function onBackOnline(): void {
  catchUp()
  void queryClient.invalidateQueries(
    { predicate: ({ state }) => isUnreachable(state.error) },
    { cancelRefetch: false },
  )
}

/** Keeps the device and the server in step while the app is open. Returns the function that stops it. */
export function startSync(): () => void {
  const timer = setInterval(catchUp, RETRY_EVERY_MS)
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') catchUp()
  })
  const stops = [
    startSavingQueries(),
    onlineManager.subscribe(catchUp),
    useSessionStore.subscribe(catchUp),
    useSyncStore.subscribe((sync, before) => {
      if (before.isOffline && !sync.isOffline) onBackOnline()
    }),
  ]
  catchUp()
  return () => {
    clearInterval(timer)
    appState.remove()
    for (const stop of stops) stop()
    closeAccountData()
  }
}
