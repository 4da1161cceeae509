import { portfolioApi } from '@set-tracker/domain'
import { historyReader } from '../services/portfolio-history'
import { route, type Router } from './route'

export const portfolioRouter: Router = (api, context) => {
  const readHistory = historyReader(context)
  route(api, portfolioApi.getPortfolioHistory, async ({ user, query }) => ({
    items: await readHistory(user, query.range),
  }))
}
