import {
  addDays,
  decimalToMinor,
  MAX_PRICE_MINOR,
  type OwnedItemFields,
  toAmount,
  toMinor,
  utcDate,
} from '@set-tracker/domain'
import { invalidRequest } from '../core/errors'
import type { OwnedItemRow } from '../db/tables/collection'

type EnteredColumns = Pick<
  OwnedItemRow,
  | 'set_number'
  | 'condition'
  | 'quantity'
  | 'purchase_price_minor'
  | 'currency'
  | 'purchase_date'
  | 'notes'
>

function priceInMinor(price: number, currency: string): number {
  if (toMinor(price, currency) > MAX_PRICE_MINOR) {
    const limit = toAmount(MAX_PRICE_MINOR, currency).toLocaleString('en')
    throw invalidRequest(`The price can be at most ${limit} ${currency}.`)
  }
  return decimalToMinor(price.toFixed(6), currency)
}

/** What a user entered, as it is stored. Refuses a date in the future and a price too large. */
export function toColumns(fields: OwnedItemFields, now: Date): EnteredColumns {
  const { setNumber, condition, quantity, purchasePrice, currency, purchaseDate, notes } = fields
  // East of Greenwich it may be tomorrow already.
  if (purchaseDate !== null && purchaseDate > addDays(utcDate(now), 1)) {
    throw invalidRequest('The purchase date cannot be in the future.')
  }
  return {
    set_number: setNumber,
    condition,
    quantity,
    purchase_price_minor: purchasePrice === null ? null : priceInMinor(purchasePrice, currency),
    currency,
    purchase_date: purchaseDate,
    notes,
  }
}
