import { type FoundPart, inventoryApi, type OwnedItem, ownedItemsApi } from '@set-tracker/domain'
import type { CallApi } from './api-client'
import { ApiError, isUnreachable } from './api-error'
import type { Moment } from './device-clock'
import type { Edit } from './edits'

export type Receipt =
  | { kind: 'saved'; item: OwnedItem }
  | { kind: 'counted'; parts: FoundPart[] }
  | { kind: 'gone' }
  | { kind: 'superseded'; message: string }

export type Delivery = Receipt | { kind: 'refused'; error: ApiError } | { kind: 'retry' }

async function call(callApi: CallApi, edit: Edit, deviceId: string, now: number): Promise<Receipt> {
  const { itemId: id, sequence } = edit
  const ageOf = ({ madeAt }: Moment): number => Math.max(now - madeAt, 0)
  const stamp = { deviceId, sequence, editAgeMs: ageOf(edit) }
  switch (edit.kind) {
    case 'create':
      return {
        kind: 'saved',
        item: await callApi(ownedItemsApi.createOwnedItem, {
          body: { ...edit.fields, ...stamp, id },
        }),
      }
    case 'update':
      return {
        kind: 'saved',
        item: await callApi(ownedItemsApi.updateOwnedItem, {
          params: { id },
          body: { ...edit.fields, ...stamp },
        }),
      }
    case 'delete':
      await callApi(ownedItemsApi.deleteOwnedItem, { params: { id }, query: stamp })
      return { kind: 'gone' }
    case 'count': {
      const counts = edit.parts.map((count) => {
        const { partId, color, foundQty } = count
        return { partId, color, foundQty, editAgeMs: ageOf(count) }
      })
      const { parts } = await callApi(inventoryApi.saveInventoryProgress, {
        params: { ownedItemId: id },
        body: { ...stamp, parts: counts },
      })
      return { kind: 'counted', parts }
    }
  }
}

/** Sends one edit, and says what the queue should do about the answer. */
export async function sendEdit(
  callApi: CallApi,
  edit: Edit,
  deviceId: string,
  now: number,
): Promise<Delivery> {
  try {
    return await call(callApi, edit, deviceId, now)
  } catch (error) {
    if (!(error instanceof ApiError) || isUnreachable(error) || error.status === 401)
      return { kind: 'retry' }
    if (error.code === 'superseded') return { kind: 'superseded', message: error.message }
    const needsItem = edit.kind === 'create' || edit.kind === 'update'
    return error.status === 404 && !needsItem ? { kind: 'gone' } : { kind: 'refused', error }
  }
}
