import { newsApi, type NewsArticle, type NewsTag } from '@set-tracker/domain'
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

export function useNews(tag: NewsTag | undefined): UseInfiniteQueryResult<NewsArticle[]> {
  return useInfiniteQuery({
    queryKey: ['news', tag ?? 'all'],
    queryFn: ({ pageParam }) => callApi(newsApi.listNews, { query: { tag, cursor: pageParam } }),
    initialPageParam: '0',
    getNextPageParam: (page) => page.nextCursor,
    // An article that arrives between two pages pushes one that is already shown onto the second.
    select: ({ pages }) => [
      ...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
    ],
    meta: { persist: true },
  })
}
