import { HOUR_MS, type SetPart, setsApi } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

/** Empty when the set has no parts list. */
export function useSetParts(setNumber: string): UseQueryResult<SetPart[]> {
  return useQuery({
    queryKey: ['set-parts', setNumber],
    queryFn: async () => (await callApi(setsApi.listSetParts, { params: { setNumber } })).items,
    staleTime: HOUR_MS,
    meta: { persist: true },
  })
}
