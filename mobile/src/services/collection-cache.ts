import { type FoundPart, inventoryKey, type OwnedItem } from '@set-tracker/domain'
import { toast } from 'sonner-native'
import type { Edit } from './edits'
import { queryClient } from './query-client'
import { ownedItemsKey, portfolioHistoryKey, saveQueries } from './saved-queries'
import type { Receipt } from './send-edit'

export function foundPartsKey(itemId: string): readonly string[] {
  return ['found-parts', itemId]
}

export interface CachedCollection {
  items: OwnedItem[]
  /** Absent once the device has changed the items, since they are then no reply of the server's. */
  etag?: string
}

export function cachedCollection(): CachedCollection | undefined {
  return queryClient.getQueryData<CachedCollection>(ownedItemsKey)
}

export function cachedItems(): OwnedItem[] | undefined {
  return cachedCollection()?.items
}

function withItem(items: OwnedItem[], saved: OwnedItem): OwnedItem[] {
  const index = items.findIndex(({ id }) => id === saved.id)
  return index < 0 ? [...items, saved] : items.map((item, at) => (at === index ? saved : item))
}

function tellOfLostCounts(sent: readonly FoundPart[], standing: readonly FoundPart[]): void {
  const counts = new Map(standing.map((part) => [inventoryKey(part), part.foundQty]))
  const isLost = (part: FoundPart): boolean =>
    (counts.get(inventoryKey(part)) ?? part.foundQty) !== part.foundQty
  if (sent.some(isLost)) {
    toast.info('Some parts were counted elsewhere', { description: 'The later counts stand.' })
  }
}

/** Moves what the server answered into the cache, and onto the device. */
export async function recordReceipt(edit: Edit, receipt: Receipt): Promise<void> {
  const { itemId } = edit
  // A read that began before the edit would undo it on screen.
  const queryKey = receipt.kind === 'counted' ? foundPartsKey(itemId) : ownedItemsKey
  await queryClient.cancelQueries({ queryKey })
  if (receipt.kind === 'counted') {
    if (edit.kind === 'count') tellOfLostCounts(edit.parts, receipt.parts)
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
    queryClient.setQueryData<CachedCollection>(queryKey, { items: changed })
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
    void queryClient.invalidateQueries({ queryKey: portfolioHistoryKey })
  }, REFRESH_DELAY_MS)
}

export function cancelRefresh(): void {
  clearTimeout(refreshTimer)
}
