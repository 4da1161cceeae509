import { MINUTE_MS } from '@set-tracker/domain'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { closeAccountData, openAccountData } from './account-data'
import { isUnreachable } from './api-error'
import { queryClient } from './query-client'
import { startSavingQueries } from './saved-queries'
import { finishSignOuts, refreshUser } from './session'

const RETRY_EVERY_MS = 5000

async function sendEdits(): Promise<void> {
  const queue = await openAccountData()
  await queue.flush()
}

/** Sends what waits, and asks whether a lost server is back. A failure waits for the next round. */
function catchUp(): void {
  sendEdits().catch(() => undefined)
  void finishSignOuts()
  if (useSyncStore.getState().isOffline) void refreshUser()
}

function onForeground(): void {
  catchUp()
  void refreshUser()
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
  const timers = [
    setInterval(catchUp, RETRY_EVERY_MS),
    setInterval(() => void refreshUser(), MINUTE_MS),
  ]
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') onForeground()
  })
  const stops = [
    startSavingQueries(),
    onlineManager.subscribe(catchUp),
    useSessionStore.subscribe((session, before) => {
      if (session.token !== before.token || session.user?.id !== before.user?.id) catchUp()
    }),
    useSyncStore.subscribe((sync, before) => {
      if (before.isOffline && !sync.isOffline) onBackOnline()
    }),
  ]
  onForeground()
  return () => {
    timers.forEach((timer) => clearInterval(timer))
    appState.remove()
    for (const stop of stops) stop()
    closeAccountData()
  }
}
