import { setsApi, type User } from '@set-tracker/domain'
import { listAcceptedPrices } from '../repositories/sets'
import { refreshRequests } from '../services/refresh-requests'
import { readReviewPage, requireSet } from '../services/set-detail'
import { type FoundSet, setLookUp } from '../services/set-look-up'
import { listSetParts } from '../services/set-parts'
import { jsonText, route, type Router } from './route'

export const setsRouter: Router = (api, context) => {
  const { db } = context
  const lookUp = setLookUp(db)
  const requestRefresh = refreshRequests(context)

  /** Adds the one field that depends on who asks. */
  async function open(user: User, set: FoundSet): Promise<string> {
    return `{"refreshPending":${await requestRefresh(user, set)},${set.json.slice(1)}`
  }

  route(api, setsApi.findSetsByBarcode, async ({ params, user, reply }) => {
    const sets = await lookUp.byBarcode(params.code, user.currency)
    const items = await Promise.all(sets.map((set) => open(user, set)))
    return jsonText(reply, `{"items":[${items.join()}]}`)
  })

  route(api, setsApi.getSet, async ({ params, user, reply }) => {
    const set = await lookUp.byNumber(params.setNumber, user.currency)
    return jsonText(reply, await open(user, set))
  })

  route(api, setsApi.listSetReviews, async ({ params, query }) => {
    await requireSet(db, params.setNumber)
    return readReviewPage(db, params.setNumber, query.cursor)
  })

  route(api, setsApi.getPriceHistory, async ({ params }) => {
    await requireSet(db, params.setNumber)
    return { items: await listAcceptedPrices(db, params.setNumber) }
  })

  route(api, setsApi.listSetParts, async ({ params }) => {
    await requireSet(db, params.setNumber)
    return { items: await listSetParts(db, params.setNumber) }
  })
}
