import {
  type EndpointReply,
  type Minifig,
  minifigsApi,
  passesFilters,
  setsApi,
  type SetSummary,
} from '@set-tracker/domain'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { Loadable } from '@/components/ui'
import { callApi } from '@/services/api'
import { isUnreachable } from '@/services/api-error'
import { searchCachedSets } from '@/services/offline-catalogue'
import type { SetFilters } from './useExploreState'
import { useHasLasted } from './useHasLasted'

const SLOW_AFTER_MS = 1500

export interface Results<Item> {
  items: Item[]
  total: number
  hiddenByFilters?: number
  isFromDevice?: boolean
}

export interface Search<Item> extends Loadable<Results<Item>> {
  /** The server is out of reach, or has kept this search waiting. */
  isUnanswered: boolean
  /** Why a later page is missing. */
  pageError: Error | null
  loadMore: () => void
}

type ResultPage<Item> = Results<Item> & { nextCursor: string | null }

function usePagedSearch<Item>(
  queryKey: readonly unknown[],
  readPage: (cursor: string | undefined) => Promise<ResultPage<Item>>,
): Search<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  })
  const isSlow = useHasLasted(query.isPending || query.isPlaceholderData, SLOW_AFTER_MS)
  // The last search's results stand in for a moment, and after that would pass for this one's.
  const pages = isSlow ? undefined : query.data?.pages
  const data = useMemo(
    () => pages?.[0] && { ...pages[0], items: pages.flatMap((page) => page.items) },
    [pages],
  )
  return {
    data,
    error: query.error,
    isUnanswered: isSlow || (!data && isUnreachable(query.error)),
    pageError: query.isFetchNextPageError ? query.error : null,
    refetch: query.refetch,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
    },
  }
}

function searchDevice(q: string, filters: SetFilters): Results<SetSummary> | undefined {
  const matches = searchCachedSets(q)
  if (matches.length === 0) return undefined
  const items = matches.filter((set) => passesFilters(set, filters))
  return {
    items,
    total: items.length,
    hiddenByFilters: matches.length - items.length,
    isFromDevice: true,
  }
}

/** Searches the server or, until that answers, the sets saved on this device. */
export function useSetSearch(q: string, filters: SetFilters): Search<SetSummary> {
  const search = usePagedSearch(['set-search', q, filters], (cursor) =>
    callApi(setsApi.searchSets, { query: { q, ...filters, cursor } }),
  )
  const { isUnanswered } = search
  const saved = useMemo(
    () => (isUnanswered ? searchDevice(q, filters) : undefined),
    [isUnanswered, q, filters],
  )
  return { ...search, data: search.data ?? saved }
}

export function useMinifigSearch(q: string): Search<Minifig> {
  return usePagedSearch(['minifig-search', q], (cursor) =>
    callApi(minifigsApi.searchMinifigs, { query: { q, cursor } }),
  )
}

export function useFilterChoices(): EndpointReply<typeof setsApi.getSetFilters> {
  const { data } = useQuery({
    queryKey: ['set-filters'],
    queryFn: () => callApi(setsApi.getSetFilters, {}),
    meta: { persist: true },
  })
  return data ?? { themes: [], years: [] }
}
