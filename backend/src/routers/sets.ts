import { setsApi } from '@set-tracker/domain'
import { listAcceptedPrices, listSearchableSets } from '../repositories/sets'
import { liveNameIndex } from '../services/name-index'
import { refreshRequests } from '../services/refresh-requests'
import {
  readReviewPage,
  readSetDetail,
  readSetsByBarcode,
  requireSet,
} from '../services/set-detail'
import { listSetParts } from '../services/set-parts'
import { listSetFilters, searchSets } from '../services/set-search'
import { route, type Router } from './route'

export const setsRouter: Router = (api, context) => {
  const { db } = context
  const requestRefresh = refreshRequests(context)
  const readIndex = liveNameIndex(db, listSearchableSets)

  route(api, setsApi.searchSets, async ({ query }) => searchSets(db, await readIndex(), query))

  route(api, setsApi.getSetFilters, async () => listSetFilters(await readIndex()))

  route(api, setsApi.findSetsByBarcode, async ({ params, user }) => {
    const sets = await readSetsByBarcode(db, params.code, user.currency)
    const opened = sets.map(async (set) => ({
      ...set,
      refreshPending: await requestRefresh(user, set),
    }))
    return { items: await Promise.all(opened) }
  })

  route(api, setsApi.getSet, async ({ params, user }) => {
    const set = await readSetDetail(db, params.setNumber, user.currency)
    return { ...set, refreshPending: await requestRefresh(user, set) }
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
