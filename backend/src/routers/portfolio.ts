import { portfolioApi } from '@set-tracker/domain'
import { historyReader } from '../services/portfolio-history'
import { rememberPricedSets } from '../services/priced-sets'
import { startSnapshotKeeper } from '../tasks/snapshot-keeper'
import { route, type Router } from './route'

export const portfolioRouter: Router = (api, context) => {
  const findSets = rememberPricedSets()
  const readHistory = historyReader(context, findSets)
  route(api, portfolioApi.getPortfolioHistory, async ({ user, query }) => ({
    items: await readHistory(user, query.range),
  }))

  let stopKeeper: (() => Promise<void>) | undefined
  api.addHook('onListen', (done) => {
    stopKeeper = startSnapshotKeeper(context, findSets)
    done()
  })
  api.addHook('onClose', async () => stopKeeper?.())
}
