import { minifigsApi } from '@set-tracker/domain'
import { listSetMinifigs, readMinifigDetail } from '../services/minifigs'
import { requireSet } from '../services/set-detail'
import { route, type Router } from './route'

export const minifigsRouter: Router = (api, { db }) => {
  route(api, minifigsApi.getMinifig, ({ params, user }) =>
    readMinifigDetail(db, params.figId, user.currency),
  )

  route(api, minifigsApi.listSetMinifigs, async ({ params, user }) => {
    await requireSet(db, params.setNumber)
    return { items: await listSetMinifigs(db, params.setNumber, user.currency) }
  })
}
