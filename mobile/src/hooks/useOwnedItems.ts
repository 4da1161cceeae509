import { ownedItemsApi } from '@set-tracker/domain'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { callApi } from '@/services/api'
import { type CachedCollection, cachedCollection } from '@/services/collection-cache'
import { applyEdits, type CollectionItem } from '@/services/edits'
import { ownedItemsKey } from '@/services/saved-queries'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'

export type { CollectionItem }

interface OwnedItemsQuery {
  data: CollectionItem[] | undefined
  error: Error | null
  isRefetching: boolean
  refetch: () => Promise<unknown>
}

/** The collection, with unsent edits applied. */
export function useOwnedItems(): OwnedItemsQuery {
  const {
    data: collection,
    error,
    isRefetching,
    refetch,
  } = useQuery<CachedCollection>({
    queryKey: ownedItemsKey,
    queryFn: () => callApi(ownedItemsApi.listOwnedItems, {}, { known: cachedCollection() }),
    gcTime: Infinity,
    meta: { persist: true },
  })
  const items = collection?.items
  const edits = useSyncStore((sync) => sync.edits)
  const userId = useSessionStore((session) => session.user?.id ?? '')
  const data = useMemo(() => {
    const shown = applyEdits(items ?? [], edits, userId)
    // A collection that was never read is unknown, not empty.
    return items || shown.length > 0 ? shown : undefined
  }, [items, edits, userId])
  return { data, error, isRefetching, refetch }
}
