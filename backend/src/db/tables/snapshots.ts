import type { Generated } from 'kysely'
import type { Flag } from './flag'

export interface PortfolioSnapshotRow {
  user_id: string
  date: string
  currency: string
  total_value_minor: number | null
  total_cost_minor: number | null
  price_change_minor: number
  is_sample: Generated<Flag>
}

export interface SnapshotsTables {
  portfolio_snapshots: PortfolioSnapshotRow
}
