import { type Watch, watchesApi, type WatchType } from '@set-tracker/domain'
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { toast } from 'sonner-native'
import { callApi } from '@/services/api'
import { queryClient } from '@/services/query-client'

export const WATCHES_KEY = ['watches']

export function useWatches(): UseQueryResult<Watch[]> {
  return useQuery({
    queryKey: WATCHES_KEY,
    queryFn: async () => (await callApi(watchesApi.listWatches, {})).items,
    meta: { persist: true },
  })
}

function useWatchChange<Input, Reply>(
  send: (input: Input) => Promise<Reply>,
  apply: (watches: Watch[], reply: Reply, input: Input) => Watch[],
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: send,
    onSuccess: (reply, input) =>
      queryClient.setQueryData<Watch[]>(WATCHES_KEY, (watches = []) =>
        apply(watches, reply, input),
      ),
    onError: (error) => toast.error('The watch was not changed', { description: error.message }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: WATCHES_KEY }),
  })
}

const without = (watches: Watch[], id: string): Watch[] => watches.filter((each) => each.id !== id)

type NewWatch = { setNumber: string; type: WatchType }

export function useCreateWatch(): UseMutationResult<Watch, Error, NewWatch> {
  return useWatchChange(
    (body: NewWatch) => callApi(watchesApi.createWatch, { body }),
    (watches, created) => [created, ...without(watches, created.id)],
  )
}

export function useRearmWatch(): UseMutationResult<Watch, Error, string> {
  return useWatchChange(
    (id: string) => callApi(watchesApi.rearmWatch, { params: { id } }),
    (watches, rearmed) => watches.map((each) => (each.id === rearmed.id ? rearmed : each)),
  )
}

export function useDeleteWatch(): UseMutationResult<void, Error, string> {
  return useWatchChange(
    (id: string) => callApi(watchesApi.deleteWatch, { params: { id } }),
    (watches, _, id) => without(watches, id),
  )
}
