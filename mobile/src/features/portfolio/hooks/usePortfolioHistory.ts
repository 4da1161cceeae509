import { type HistoryRange, portfolioApi, type Snapshot } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'
import { portfolioHistoryKey } from '@/services/saved-queries'

export function usePortfolioHistory(range: HistoryRange): UseQueryResult<Snapshot[]> {
  return useQuery({
    queryKey: [...portfolioHistoryKey, range],
    queryFn: async () =>
      (await callApi(portfolioApi.getPortfolioHistory, { query: { range } })).items,
    meta: { persist: true },
  })
}
