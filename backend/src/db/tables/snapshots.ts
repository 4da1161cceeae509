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

/** Kept for today and the snapshot before it, to tell price changes from purchases. */
export interface SnapshotPositionsRow {
  user_id: string
  date: string
  /** The entries of `Positions` as JSON, which parse in half the memory. Older rows hold the object. */
  positions: string
  is_sample: Generated<Flag>
}

export interface SnapshotsTables {
  /** Triggers raise the flag at every write to the user's items. */
  users: { is_snapshot_due: Generated<Flag> }
  snapshot_positions: SnapshotPositionsRow
  portfolio_snapshots: PortfolioSnapshotRow
}
