import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library'
import { removeAllExcept } from '@/services/device-storage'
import { queryClient } from '@/services/query-client'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { createFakeBackend, TOKEN } from '../fake-backend'

/** This test's fake backend. */
export let backend

beforeEach(() => {
  backend = createFakeBackend()
  globalThis.fetch = backend.fetch
})

afterEach(async () => {
  await cleanupAsync()
  queryClient.clear()
  useSyncStore.setState(useSyncStore.getInitialState())
  useSessionStore.setState(useSessionStore.getInitialState())
  await removeAllExcept([])
})

/** Starts the whole app at an address. The router's test library turns on fake timers. */
export async function openApp(initialUrl = '/', { signedIn = true } = {}) {
  useSessionStore.setState(
    signedIn ? { token: TOKEN, user: backend.user } : { token: null, user: null },
  )
  const app = renderRouter('src/app', { initialUrl })
  await act(async () => {})
  return app
}
