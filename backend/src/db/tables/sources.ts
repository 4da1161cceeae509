import type { MarketCondition } from '@set-tracker/domain'
import type { Generated } from 'kysely'

export interface SourceRunRow {
  source: string
  ran_at: string
  /** Why the last run failed. Null when it did not. */
  problem: string | null
  succeeded_at: string | null
  /** What the last successful run did. */
  summary: string | null
}

/** The version of a source's file that was last imported whole. */
export interface SourceFileRow {
  source: string
  /** Hashed, because a private address is itself a secret. */
  location_hash: string
  fingerprint: string
  etag: string | null
  last_modified: string | null
}

export interface PriceBudgetRow {
  source: string
  /** The UTC day that the two counts are of. */
  day: string | null
  spent: Generated<number>
  /** The part of `spent` that went ahead of the queue. */
  spent_urgently: Generated<number>
  /** Set by the limit per minute and by Retry-After. Nothing overrides it. */
  next_request_at: string | null
  /** Our own rest after failures, which a restart or a command ends. */
  paused_until: string | null
  failures: Generated<number>
  settings_hash: string | null
}

/** `asking` is a request in flight, or one whose server died. */
export type LookupOutcome = 'asking' | 'priced' | 'no-price' | 'failed'

/** The last request that a price API was sent about a set. */
export interface PriceLookupRow {
  set_number: string
  source: string
  condition: MarketCondition | 'both'
  currency: string
  asked_at: string
  outcome: LookupOutcome
  /** How many times in a row it has ended that way. */
  repeats: number
}

/** A set that was opened while its price was missing or old. */
export interface OpenedSetRow {
  user_id: string
  set_number: string
  opened_at: string
}

export interface SourcesTables {
  source_runs: SourceRunRow
  source_files: SourceFileRow
  price_budgets: PriceBudgetRow
  price_lookups: PriceLookupRow
  opened_sets: OpenedSetRow
}
