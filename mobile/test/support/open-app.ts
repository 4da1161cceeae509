import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library'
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
  await AsyncStorage.clear()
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
