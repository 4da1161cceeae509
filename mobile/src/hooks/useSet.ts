import { type SetDetail, setsApi } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

export function setQueryKey(setNumber: string): readonly ['set', string] {
  return ['set', setNumber]
}

export function useSet(setNumber: string): UseQueryResult<SetDetail> {
  return useQuery({
    queryKey: setQueryKey(setNumber),
    queryFn: () => callApi(setsApi.getSet, { params: { setNumber } }),
    meta: { persist: true },
  })
}
