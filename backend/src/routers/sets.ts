import { type OpenedSetDetail, type SetDetail, setsApi, type User } from '@set-tracker/domain'
import { listAcceptedPrices } from '../repositories/sets'
import { refreshRequests } from '../services/refresh-requests'
import { readReviewPage, requireSet } from '../services/set-detail'
import { setLookUp } from '../services/set-look-up'
import { listSetParts } from '../services/set-parts'
import { route, type Router } from './route'

export const setsRouter: Router = (api, context) => {
  const { db } = context
  const lookUp = setLookUp(db)
  const requestRefresh = refreshRequests(context)

  async function open(user: User, set: SetDetail): Promise<OpenedSetDetail> {
    return { refreshPending: await requestRefresh(user, set), ...set }
  }

  route(api, setsApi.findSetsByBarcode, async ({ params, user }) => {
    const sets = await lookUp.byBarcode(params.code, user.currency)
    return { items: await Promise.all(sets.map((set) => open(user, set))) }
  })

  route(api, setsApi.getSet, async ({ params, user }) =>
    open(user, await lookUp.byNumber(params.setNumber, user.currency)),
  )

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
