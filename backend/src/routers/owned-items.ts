import { ownedItemsApi } from '@set-tracker/domain'
import { collectionReader } from '../services/collection-reply'
import { addOwnedItem, changeOwnedItem, removeOwnedItem } from '../services/owned-items'
import { route, type Router } from './route'

export const ownedItemsRouter: Router = (api, context) => {
  const readCollection = collectionReader(context)
  route(api, ownedItemsApi.listOwnedItems, async ({ user, request, reply }) => {
    const { json, etag } = await readCollection(user)
    reply.headers({ etag, 'cache-control': 'private, no-cache' })
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send()
    return reply.type('application/json; charset=utf-8').send(json)
  })
  route(api, ownedItemsApi.createOwnedItem, ({ user, body }) => addOwnedItem(context, user, body))
  route(api, ownedItemsApi.updateOwnedItem, ({ user, params, body }) =>
    changeOwnedItem(context, user, params.id, body),
  )
  route(api, ownedItemsApi.deleteOwnedItem, ({ user, params, query }) =>
    removeOwnedItem(context, user, params.id, query),
  )
}
