import { dehydrate, type DehydratedState, hydrate, type QueryKey } from '@tanstack/react-query'
import { useSessionStore } from '@/stores/session'
import { deviceStorage, keysStartingWith } from './device-storage'
import { queryClient } from './query-client'
import { CACHE_KEY_PREFIX, COLLECTION_CACHE_KEY } from './storage-keys'

const FORMAT_VERSION = 2
const SAVE_DELAY_MS = 300
const MAX_QUERIES_SAVED = 500

export const ownedItemsKey = ['owned-items'] as const
export const portfolioHistoryKey = ['portfolio-history'] as const

interface SavedQueries extends DehydratedState {
  version: number
  userId: string
}

/** Each kind of query is saved apart, so that a small change does not rewrite a large one. */
function storageKeyOf(queryKey: QueryKey): string {
  return CACHE_KEY_PREFIX + String(queryKey[0])
}

function serialise(storageKey: string, userId: string): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, queryKey, state }) =>
      meta?.persist === true && storageKeyOf(queryKey) === storageKey && state.data !== undefined,
  })
  const newest = queries
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES_SAVED)
  // Data outlives a failed refresh, and is read again at the next start.
  const atRest = {
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  } as const
  const saved: SavedQueries = {
    version: FORMAT_VERSION,
    userId,
    mutations: [],
    queries: newest.map((query) => ({ ...query, state: { ...query.state, ...atRest } })),
  }
  return JSON.stringify(saved)
}

/** Never rejects: what a full device cannot keep is fetched again. */
export async function saveQueries(queryKey: QueryKey): Promise<void> {
  const storageKey = storageKeyOf(queryKey)
  const { user } = useSessionStore.getState()
  if (!user) return
  await deviceStorage.setItem(storageKey, serialise(storageKey, user.id)).catch(() => undefined)
}

/** Version 1 holds the collection as a bare list. */
function upgrade(storageKey: string, saved: SavedQueries): SavedQueries {
  if (saved.version !== 1) return saved
  if (storageKey === COLLECTION_CACHE_KEY) {
    for (const { state } of saved.queries) state.data = { items: state.data }
  }
  return { ...saved, version: 2 }
}

async function restore(storageKey: string, userId: string): Promise<void> {
  const text = await deviceStorage.getItem(storageKey)
  if (text === null) return
  const saved = upgrade(storageKey, JSON.parse(text) as SavedQueries)
  if (saved.version !== FORMAT_VERSION || saved.userId !== userId)
    return deviceStorage.removeItem(storageKey)
  hydrate(queryClient, saved, { defaultOptions: { queries: { gcTime: Infinity } } })
}

/** Drops what is unreadable, in another format, or another account's. */
export async function restoreQueries(userId: string): Promise<void> {
  const storageKeys = await keysStartingWith(CACHE_KEY_PREFIX)
  await Promise.allSettled(storageKeys.map((key) => restore(key, userId)))
}

/** Keeps queries with `meta: { persist: true }` on the device. Returns the function that stops it. */
export function startSavingQueries(): () => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>()
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return
    const queryKey = event.query.queryKey as QueryKey
    const storageKey = storageKeyOf(queryKey)
    if (event.query.meta?.persist !== true || timers.has(storageKey)) return
    const save = (): void => {
      timers.delete(storageKey)
      void saveQueries(queryKey)
    }
    timers.set(storageKey, setTimeout(save, SAVE_DELAY_MS))
  })
  return () => {
    unsubscribe()
    timers.forEach((timer) => clearTimeout(timer))
  }
}
