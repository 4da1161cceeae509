import { portfolioApi } from '@set-tracker/domain'

export default function portfolioRoutes(backend) {
  backend.snapshots = []
  backend.serve(portfolioApi.getPortfolioHistory, () => ({ items: backend.snapshots }))
}
