import { type PricePoint, setsApi } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

export function usePriceHistory(setNumber: string): UseQueryResult<PricePoint[]> {
  return useQuery({
    queryKey: ['price-history', setNumber],
    queryFn: async () => (await callApi(setsApi.getPriceHistory, { params: { setNumber } })).items,
  })
}
