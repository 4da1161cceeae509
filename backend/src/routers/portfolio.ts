import { portfolioApi } from '@set-tracker/domain'
import { portfolioHistory } from '../services/snapshots'
import { route, type Router } from './route'

export const portfolioRouter: Router = (api, context) => {
  route(api, portfolioApi.getPortfolioHistory, async ({ user, query }) => ({
    items: await portfolioHistory(context, user, query.range),
  }))
}
