import {
  checkInventory,
  type FoundPart,
  inventoryApi,
  type InventoryCheck,
  type OwnedItem,
} from '@set-tracker/domain'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useMemo, useState } from 'react'
import { toast } from 'sonner-native'
import type { Loadable } from '@/components/ui'
import { useSetParts } from '@/hooks/useSetParts'
import { callApi } from '@/services/api'
import { saveFoundParts } from '@/services/collection'
import { foundPartsKey } from '@/services/collection-cache'
import { unsentCounts } from '@/services/edits'
import { useSyncStore } from '@/stores/sync'

export type SetCounts = (counts: FoundPart[]) => void

export function useInventoryCheck({
  id,
  setNumber,
}: OwnedItem): Loadable<InventoryCheck> & { setCounts: SetCounts } {
  const edits = useSyncStore((sync) => sync.edits)
  const isOnServer = !edits.some(({ kind, itemId }) => kind === 'create' && itemId === id)
  const setParts = useSetParts(setNumber)
  const progress = useQuery({
    queryKey: foundPartsKey(id),
    queryFn: async () =>
      (await callApi(inventoryApi.getInventoryProgress, { params: { ownedItemId: id } })).parts,
    enabled: isOnServer,
    // Nothing can have been counted elsewhere for an item that the server has yet to see.
    initialData: isOnServer ? undefined : [],
    meta: { persist: true },
  })

  // A tap shows before it reaches the disk, so that the next tap counts on from it.
  const [unwritten, setUnwritten] = useState<FoundPart[][]>([])
  const setCounts = useCallback<SetCounts>(
    (counts) => {
      setUnwritten((taps) => [...taps, counts])
      saveFoundParts(id, counts)
        .catch((error: Error) => toast.error(error.message))
        .finally(() => setUnwritten((taps) => taps.filter((tap) => tap !== counts)))
    },
    [id],
  )

  const data = useMemo(
    () =>
      setParts.data &&
      progress.data &&
      checkInventory(setParts.data, [
        ...progress.data,
        ...unsentCounts(edits, id),
        ...unwritten.flat(),
      ]),
    [setParts.data, progress.data, edits, id, unwritten],
  )
  return {
    data,
    error: setParts.error ?? progress.error,
    refetch: () => Promise.all([setParts.refetch(), progress.refetch()]),
    setCounts,
  }
}
