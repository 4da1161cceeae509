import { type Review, type SetDetail, setsApi } from '@set-tracker/domain'
import { useInfiniteQuery } from '@tanstack/react-query'
import { callApi } from '@/services/api'

interface PagedReviews {
  reviews: Review[]
  hasMore: boolean
  isLoading: boolean
  error: Error | null
  loadMore: () => void
}

/** The reviews that came with the set, and the later pages that the reader asked for. */
export function useReviews({
  setNumber,
  reviews,
  reviewsNextCursor,
  reviewCount,
}: SetDetail): PagedReviews {
  const later = useInfiniteQuery({
    // A new review shifts every page, so the count is part of the key.
    queryKey: ['reviews', setNumber, reviewCount],
    queryFn: ({ pageParam: cursor }) =>
      callApi(setsApi.listSetReviews, { params: { setNumber }, query: { cursor } }),
    initialPageParam: reviewsNextCursor ?? undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  })
  return {
    reviews: [...reviews, ...(later.data?.pages.flatMap((page) => page.items) ?? [])],
    hasMore: later.data ? later.hasNextPage : reviewsNextCursor !== null,
    isLoading: later.isFetching,
    error: later.error,
    loadMore: () => void later.fetchNextPage(),
  }
}
