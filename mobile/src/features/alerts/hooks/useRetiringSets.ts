import { type SetSummary, watchesApi } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

export const RETIRING_SETS_KEY = ['retiring-sets']

export function useRetiringSets(): UseQueryResult<SetSummary[]> {
  return useQuery({
    queryKey: RETIRING_SETS_KEY,
    queryFn: async () => (await callApi(watchesApi.listRetiringSets, {})).items,
    meta: { persist: true },
  })
}
