import { randomUUID } from 'node:crypto'
import { inventoryApi, mergeFoundParts, ownedItemsApi } from '@set-tracker/domain'
import { Refusal } from '../refusal'

export default function ownedItemRoutes(backend) {
  backend.ownedItems = []
  /** The parts counted, by item id. */
  backend.foundParts = {}

  function findItem(id) {
    const item = backend.ownedItems.find((each) => each.id === id)
    if (!item) throw new Refusal(404, 'That item is not in your collection.', 'not_found')
    return item
  }

  /** Puts an item in the collection, and gives it. */
  backend.own = (fields = {}) => {
    const now = new Date().toISOString()
    const { setNumber = '10300-1' } = fields
    const item = {
      id: randomUUID(),
      userId: backend.user.id,
      setNumber,
      condition: 'sealed',
      quantity: 1,
      purchasePrice: null,
      currency: backend.user.currency,
      purchaseDate: null,
      notes: '',
      createdAt: now,
      updatedAt: now,
      set: fields.set ?? backend.findSet(setNumber),
      ...fields,
    }
    backend.ownedItems.push(item)
    return item
  }

  // The app works out its own totals, so that they include queued edits.
  backend.serve(ownedItemsApi.listOwnedItems, () => ({
    items: backend.ownedItems,
    totals: [],
    etag: '',
  }))
  backend.serve(
    ownedItemsApi.createOwnedItem,
    ({ body }) => backend.ownedItems.find(({ id }) => id === body.id) ?? backend.own(body),
  )
  backend.serve(ownedItemsApi.updateOwnedItem, ({ params, body }) =>
    Object.assign(findItem(params.id), body),
  )
  backend.serve(ownedItemsApi.deleteOwnedItem, ({ params }) => {
    const item = findItem(params.id)
    backend.ownedItems = backend.ownedItems.filter((each) => each !== item)
  })

  const progressOf = (id) => ({ parts: backend.foundParts[findItem(id).id] ?? [] })
  backend.serve(inventoryApi.getInventoryProgress, ({ params }) => progressOf(params.ownedItemId))
  backend.serve(inventoryApi.saveInventoryProgress, ({ params: { ownedItemId }, body }) => {
    backend.foundParts[ownedItemId] = mergeFoundParts([
      ...progressOf(ownedItemId).parts,
      ...body.parts,
    ])
    return progressOf(ownedItemId)
  })
}
