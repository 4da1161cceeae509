import { type OpenedSetDetail, setsApi } from '@set-tracker/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'
import { queryClient } from '@/services/query-client'
import { ownedItemsKey, portfolioHistoryKey } from '@/services/saved-queries'

const REFRESH_POLL_MS = 2000

export function setQueryKey(setNumber: string): readonly ['set', string] {
  return ['set', setNumber]
}

function priceDates({ quotes }: OpenedSetDetail): string {
  return quotes.map(({ fetchedAt }) => fetchedAt).join()
}

/** When a new price has landed, whatever else shows it is read again. */
async function fetchSet(setNumber: string): Promise<OpenedSetDetail> {
  const before = queryClient.getQueryData<OpenedSetDetail>(setQueryKey(setNumber))
  const set = await callApi(setsApi.getSet, { params: { setNumber } })
  if (before && priceDates(before) !== priceDates(set)) {
    for (const queryKey of [ownedItemsKey, portfolioHistoryKey, ['price-history', setNumber]]) {
      void queryClient.invalidateQueries({ queryKey })
    }
  }
  return set
}

function setQuery(setNumber: string) {
  return {
    queryKey: setQueryKey(setNumber),
    queryFn: () => fetchSet(setNumber),
    meta: { persist: true },
  }
}

/** The server stops saying that a refresh is pending after a short while, which ends the polling. */
function isWaitingForPrice(state: { data?: OpenedSetDetail; error: Error | null }): boolean {
  return state.data?.refreshPending === true && state.error === null
}

export function useSet(setNumber: string): UseQueryResult<OpenedSetDetail> {
  return useQuery({
    ...setQuery(setNumber),
    refetchInterval: ({ state }) => isWaitingForPrice(state) && REFRESH_POLL_MS,
  })
}

/** Follows `useSet`, and sends no request of its own. */
export function useIsPriceUpdating(setNumber: string): boolean {
  return isWaitingForPrice(useQuery({ ...setQuery(setNumber), enabled: false }))
}
