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
  set_barcodes: SetBarcodeRow
  retail_prices: RetailPriceRow
  reviews: ReviewRow
  revisions: RevisionRow
}
