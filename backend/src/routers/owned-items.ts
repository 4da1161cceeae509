import { negotiate } from '@fastify/accept-negotiator'
import { ownedItemsApi } from '@set-tracker/domain'
import { collectionReader } from '../services/collection-reply'
import { addOwnedItem, changeOwnedItem, removeOwnedItem } from '../services/owned-items'
import { route, type Router } from './route'

export const ownedItemsRouter: Router = (api, context) => {
  const readCollection = collectionReader(context)
  route(api, ownedItemsApi.listOwnedItems, async ({ user, request, reply }) => {
    const { json, etag, gzipped } = await readCollection(user)
    reply.headers({ etag, vary: 'accept-encoding' })
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send()
    reply.type('application/json; charset=utf-8')
    if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return reply.send(json)
    return reply.header('content-encoding', 'gzip').send(await gzipped())
  })
  route(api, ownedItemsApi.createOwnedItem, ({ user, body }) => addOwnedItem(context, user, body))
  route(api, ownedItemsApi.updateOwnedItem, ({ user, params, body }) =>
    changeOwnedItem(context, user, params.id, body),
  )
  route(api, ownedItemsApi.deleteOwnedItem, ({ user, params, query }) =>
    removeOwnedItem(context, user, params.id, query),
  )
}
