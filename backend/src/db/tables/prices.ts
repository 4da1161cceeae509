import type { MarketCondition } from '@set-tracker/domain'
import type { Generated } from 'kysely'
import type { Flag } from './flag'

/** The newest accepted price, kept apart because finding it in the history is slow. */
export interface PriceQuoteRow {
  set_number: string
  condition: MarketCondition
  currency: string
  price_minor: number
  part_out_minor: number | null
  fetched_at: string
  source: string
}

export interface PriceHistoryRow {
  set_number: string
  condition: MarketCondition
  currency: string
  date: string
  price_minor: number
  source: string
  /** An outlier that no later price has confirmed. */
  is_held: Generated<Flag>
  part_out_minor: number | null
  /** Null where only the date is known. */
  fetched_at: string | null
}

export interface MinifigValueRow {
  fig_id: string
  currency: string
  value_minor: number
  source: string
  /** Null where the file gave no date. */
  fetched_at: string | null
}

export interface PartPriceRow {
  part_id: string
  color_id: number
  condition: MarketCondition
  currency: string
  price_minor: number
  source: string
  /** Null where the file gave no date. */
  fetched_at: string | null
}

export interface PricesTables {
  price_quotes: PriceQuoteRow
  price_history: PriceHistoryRow
  minifig_values: MinifigValueRow
  part_prices: PartPriceRow
}
