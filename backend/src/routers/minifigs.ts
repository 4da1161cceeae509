import { minifigsApi } from '@set-tracker/domain'
import { listMinifigNames } from '../repositories/minifigs'
import { listSetMinifigs, readMinifigDetail, searchMinifigs } from '../services/minifigs'
import { liveNameIndex } from '../services/name-index'
import { requireSet } from '../services/set-detail'
import { route, type Router } from './route'

export const minifigsRouter: Router = (api, { db }) => {
  const readIndex = liveNameIndex(db, listMinifigNames)

  route(api, minifigsApi.searchMinifigs, async ({ query, user }) =>
    searchMinifigs(db, await readIndex(), query, user.currency),
  )

  route(api, minifigsApi.getMinifig, ({ params, user }) =>
    readMinifigDetail(db, params.figId, user.currency),
  )

  route(api, minifigsApi.listSetMinifigs, async ({ params, user }) => {
    await requireSet(db, params.setNumber)
    return { items: await listSetMinifigs(db, params.setNumber, user.currency) }
  })
}
