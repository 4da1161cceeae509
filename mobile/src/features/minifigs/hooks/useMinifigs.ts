import { type MinifigDetail, minifigsApi, type SetMinifig } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'

export function useMinifig(figId: string): UseQueryResult<MinifigDetail> {
  return useQuery({
    queryKey: ['minifig', figId],
    queryFn: () => callApi(minifigsApi.getMinifig, { params: { figId } }),
  })
}

export function useSetMinifigs(setNumber: string): UseQueryResult<SetMinifig[]> {
  return useQuery({
    queryKey: ['set-minifigs', setNumber],
    queryFn: async () =>
      (await callApi(minifigsApi.listSetMinifigs, { params: { setNumber } })).items,
  })
}
