import type { FoundPart, OwnedItem } from '@set-tracker/domain'
import { toast } from 'sonner-native'
import type { Edit } from './edits'
import { queryClient } from './query-client'
import { ownedItemsKey, saveQueries } from './saved-queries'
import type { Receipt } from './send-edit'

export function foundPartsKey(itemId: string): readonly string[] {
  return ['found-parts', itemId]
}

export function cachedItems(): OwnedItem[] | undefined {
  return queryClient.getQueryData<OwnedItem[]>(ownedItemsKey)
}

function withItem(items: OwnedItem[], saved: OwnedItem): OwnedItem[] {
  const index = items.findIndex(({ id }) => id === saved.id)
  return index < 0 ? [...items, saved] : items.map((item, at) => (at === index ? saved : item))
}

/** Moves what the server answered into the cache, and onto the device. */
export async function recordReceipt({ itemId }: Edit, receipt: Receipt): Promise<void> {
  // A read that began before the edit would undo it on screen.
  const queryKey = receipt.kind === 'counted' ? foundPartsKey(itemId) : ownedItemsKey
  await queryClient.cancelQueries({ queryKey })
  if (receipt.kind === 'counted') {
    queryClient.setQueryData<FoundPart[]>(queryKey, receipt.parts)
    return saveQueries(queryKey)
  }

  const items = cachedItems()
  if (receipt.kind === 'superseded') {
    const name = items?.find(({ id }) => id === itemId)?.set.name ?? 'An item'
    toast.info(`${name} was changed elsewhere`, { description: receipt.message })
  } else if (items) {
    const changed =
      receipt.kind === 'saved'
        ? withItem(items, receipt.item)
        : items.filter(({ id }) => id !== itemId)
    queryClient.setQueryData(queryKey, changed)
    await saveQueries(queryKey)
  }
  refreshSoon()
}

const REFRESH_DELAY_MS = 200
let refreshTimer: ReturnType<typeof setTimeout> | undefined

/** Reads once after a run of edits, not after each. */
function refreshSoon(): void {
  cancelRefresh()
  refreshTimer = setTimeout(() => {
    void queryClient.invalidateQueries({ queryKey: ownedItemsKey })
    void queryClient.invalidateQueries({ queryKey: ['portfolio-history'] })
  }, REFRESH_DELAY_MS)
}

export function cancelRefresh(): void {
  clearTimeout(refreshTimer)
}
