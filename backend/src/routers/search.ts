import { minifigsApi, setsApi } from '@set-tracker/domain'
import { searchMinifigs } from '../services/minifigs'
import { followCatalogue } from '../services/search-indexes'
import { listSetFilters, searchSets } from '../services/set-search'
import { route, type Router } from './route'

const CATCH_UP_EVERY_MS = 200

export const searchRouter: Router = (api, { db }) => {
  const readIndexes = followCatalogue(db)

  // Built before the first request and kept up during an import, so that no search has much to do.
  // A failure here needs no report: the next search meets it too.
  let timer: NodeJS.Timeout | undefined
  api.addHook('onReady', async () => {
    await readIndexes()
    timer = setInterval(() => void readIndexes().catch(() => undefined), CATCH_UP_EVERY_MS).unref()
  })
  api.addHook('onClose', () => clearInterval(timer))

  route(api, setsApi.searchSets, async ({ query }) =>
    searchSets(db, (await readIndexes()).sets, query),
  )

  route(api, setsApi.getSetFilters, async () => listSetFilters((await readIndexes()).sets))

  route(api, minifigsApi.searchMinifigs, async ({ query, user }) =>
    searchMinifigs(db, (await readIndexes()).minifigs, query, user.currency),
  )
}
