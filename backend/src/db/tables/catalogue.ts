import type { SetStatus } from '@set-tracker/domain'
import type { Generated } from 'kysely'
import type { Flag } from './flag'

export interface SetRow {
  set_number: string
  name: string
  theme: string | null
  year: number | null
  pieces: number | null
  minifig_count: number | null
  image_url: string | null
  status: SetStatus | null
  in_stock: Flag | null
  exit_date: string | null
  /** Gear and books, which rank last in search. */
  is_merchandise: Generated<Flag>
  updated_at: string
  /** The status that a source gave in so many words, which the calendar does not move. */
  stated_status: SetStatus | null
  /** What sources and the calendar last gave. An edit by hand stands until these change. */
  sourced_status: SetStatus | null
  sourced_in_stock: Flag | null
}

export type FactOrigin = 'own' | 'rebrickable' | 'brickset'

/** What one kind of source last said about a set. `sets` is merged from these rows. */
export interface SetFactsRow {
  set_number: string
  origin: FactOrigin
  /** JSON */
  facts: string
}

export interface ThemeRow {
  theme_id: number
  name: string
  parent_id: number | null
}

/** A file from the latest import of its layout. */
export interface ImportedFileRow {
  fingerprint: string
  layout: string
  /** The date and source given to its prices. Null for a layout without prices. */
  price_terms: string | null
}

export interface SetBarcodeRow {
  ean13: string
  set_number: string
}

export interface RetailPriceRow {
  set_number: string
  currency: string
  price_minor: number
}

export interface ReviewRow {
  id: string
  set_number: string
  rating: number | null
  text: string
  source: string | null
  posted_at: string | null
}

export interface RevisionRow {
  subject: string
  revision: number
}

export interface CatalogueTables {
  sets: SetRow
  set_facts: SetFactsRow
  themes: ThemeRow
  imported_files: ImportedFileRow
  set_barcodes: SetBarcodeRow
  retail_prices: RetailPriceRow
  reviews: ReviewRow
  revisions: RevisionRow
}
