import type { FoundPart, OwnedItemFields, SetSummary } from '@set-tracker/domain'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { openAccountData } from './account-data'
import { cachedItems } from './collection-cache'
import { applyEdits, type Change } from './edits'

/** How long a form waits for the server before its edit is left in the queue. */
const FORM_PATIENCE_MS = 3000

export interface NewItem {
  id: string
  fields: OwnedItemFields
  set: SetSummary
}

/** Resolves once on disk and either sent or left queued. Rejects with the server's refusal. */
async function submit(changes: Change[]): Promise<void> {
  const queue = await openAccountData()
  await queue.submit(changes, FORM_PATIENCE_MS)
}

export function addItems(items: readonly NewItem[]): Promise<void> {
  return submit(items.map(({ id, fields, set }) => ({ kind: 'create', itemId: id, fields, set })))
}

export async function updateItem(id: string, changes: Partial<OwnedItemFields>): Promise<void> {
  const userId = useSessionStore.getState().user?.id ?? ''
  const item = applyEdits(cachedItems() ?? [], useSyncStore.getState().edits, userId).find(
    (each) => each.id === id,
  )
  if (!item) throw new Error('That item is no longer in your collection.')
  const { setNumber, condition, quantity, purchasePrice, currency, purchaseDate, notes, set } = item
  const fields = {
    setNumber,
    condition,
    quantity,
    purchasePrice,
    currency,
    purchaseDate,
    notes,
    ...changes,
  }
  await submit([{ kind: 'update', itemId: id, fields, set }])
}

export function deleteItem(id: string): Promise<void> {
  return submit([{ kind: 'delete', itemId: id }])
}

/** Resolves once the counts are on disk; they are sent in the background. */
export async function saveFoundParts(itemId: string, parts: FoundPart[]): Promise<void> {
  const queue = await openAccountData()
  await queue.add([{ kind: 'count', itemId, parts }])
  void queue.flush()
}

export function useUnsentCount(): number {
  return useSyncStore(({ edits }) => edits.length)
}
