import { type HistoryRange, portfolioApi, type Snapshot } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

export const PORTFOLIO_HISTORY_KEY = ['portfolio-history']

export function usePortfolioHistory(range: HistoryRange): UseQueryResult<Snapshot[]> {
  return useQuery({
    queryKey: [...PORTFOLIO_HISTORY_KEY, range],
    queryFn: async () =>
      (await callApi(portfolioApi.getPortfolioHistory, { query: { range } })).items,
    meta: { persist: true },
  })
}
