import {
  DAY_MS,
  type IndexedSet,
  MINUTE_MS,
  NameIndex,
  offlineIndexApi,
  type SetSummary,
} from '@set-tracker/domain'
import { callApi } from './api'
import { queryClient } from './query-client'

const INDEX_KEY = ['offline-index']

/** Fetches the index unless the one on this device is under a day old. Never rejects. */
export async function refreshOfflineIndex(): Promise<void> {
  const fetchedAt = queryClient.getQueryState(INDEX_KEY)?.dataUpdatedAt ?? 0
  if (Date.now() - fetchedAt < DAY_MS) return
  await queryClient.prefetchQuery({
    queryKey: INDEX_KEY,
    queryFn: () => callApi(offlineIndexApi.getOfflineIndex, {}, { timeoutMs: MINUTE_MS }),
    gcTime: Infinity,
    structuralSharing: false,
    meta: { persist: true },
  })
}

type CachedSet = SetSummary & Partial<Pick<IndexedSet, 'barcodes'>>

/** The sets anywhere in a reply: a detail, a page of results, owned items or watches. */
function setsIn(data: unknown): CachedSet[] {
  if (typeof data !== 'object' || data === null) return []
  if ('setNumber' in data && 'retailPrices' in data) return [data as CachedSet]
  return Object.values(data).flatMap(setsIn)
}

/** Every set on this device, by number. The newest reply has the last word. */
function cachedSets(): Map<string, CachedSet> {
  const replies = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.state)
    .sort((left, right) => left.dataUpdatedAt - right.dataUpdatedAt)
  const sets = new Map<string, CachedSet>()
  for (const set of replies.flatMap((reply) => setsIn(reply.data))) {
    const barcodes = set.barcodes ?? sets.get(set.setNumber)?.barcodes
    sets.set(set.setNumber, { ...set, barcodes })
  }
  return sets
}

export function findCachedSet(setNumber: string): SetSummary | undefined {
  return cachedSets().get(setNumber)
}

export function findCachedSetsByBarcode(ean13: string): SetSummary[] {
  return [...cachedSets().values()].filter((set) =>
    set.barcodes?.some((code) => code.padStart(13, '0') === ean13),
  )
}

/** Kept between searches, since indexing is most of the work and few sets ever change. */
const nameIndex = new NameIndex()

/** Every match, so that filters miss none, ranked as the server ranks them. */
export function searchCachedSets(q: string): SetSummary[] {
  const sets = cachedSets()
  for (const { setNumber, name, theme, year, pieces } of sets.values()) {
    nameIndex.put({ id: setNumber, name, theme, year, pieces })
  }
  const page = { offset: 0, limit: sets.size }
  const { entries } = nameIndex.search(q, { ...page, filter: ({ id }) => sets.has(id) })
  return entries.flatMap(({ id }) => sets.get(id) ?? [])
}
