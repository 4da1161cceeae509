import { DAY_MS, isCurrency, readBarcode } from '@set-tracker/domain'
import { RowError } from '../table/errors'
import type { Column } from '../table/header'
import type { Row } from '../table/row'
import type { FileScope } from './layout'

const MAX_ID_LENGTH = 64
/** Nearly every id, and none that needs a closer look. */
const PLAIN_ID = /^\d[\w-]{0,31}$/
const FORMATTED_NUMBER = /^(\d{1,3}(?:[,.'’\s]\d{3})+|\d+(?=[.,]))(?:[.,]0{1,2})?$/
const TOTAL = /^(sub|grand )?totals?:?$/i
const WEB_ADDRESS = /^https?:\/\/[\w-]+(\.[\w-]+)*(:\d{1,5})?\//i

export const UNDATED_PRICES =
  'The prices have no date. Pass --as-of YYYY-MM-DD, or put the date in the name of the file.'

/** A spreadsheet takes a code for a number, and may show it as 10,300 or 10300.0. */
function withoutNumberFormat(code: string): string {
  return FORMATTED_NUMBER.exec(code)?.[1]?.replace(/\D/g, '') ?? code
}

export function readId(row: Row, column: Column): string {
  const cell = row.text(column)
  if (cell !== null && PLAIN_ID.test(cell)) return cell
  const id = withoutNumberFormat(
    row.singleLine(column)?.replace(/^#\s*/, '') || row.missing(column),
  )
  if (!/[\p{L}\d]/u.test(id)) throw row.wrong(column, 'has no letter or digit')
  if (TOTAL.test(id)) throw row.wrong(column, 'starts a row of totals')
  if (id.length > MAX_ID_LENGTH) throw row.wrong(column, 'is too long')
  return id
}

/** A set that is not listed yet may come with a later import, so its row is kept. */
export function readKnownSet(row: Row, file: FileScope): string {
  const setNumber = file.setNumbers.spell(readId(row, 'setNumber'))
  if (!file.setNumbers.listed.has(setNumber)) {
    file.note(row.line, `Set ${setNumber} is not in the catalogue. The row shows once it is.`)
  }
  return setNumber
}

export function readCurrency(row: Row): string {
  const code = row.text('currency')?.toUpperCase() ?? row.missing('currency')
  if (!isCurrency(code)) throw row.wrong('currency', 'is not a code such as USD')
  return code
}

/** Sources write 0, or less, for a price that they do not know. */
export function readPrice(row: Row, column: Column, currency: string): number | null {
  const minor = row.amount(column, currency)
  return minor !== null && minor > 0 ? minor : null
}

/** Null where neither the row nor the file gives a date. */
export function readPriceInstant(row: Row, file: FileScope): string | null {
  const instant = row.date('date')?.instant ?? file.pricedAt
  // A price from the future would outrank every true one until its day came.
  if (instant !== null && isFuture(instant, file.now)) throw row.wrong('date', 'is in the future')
  return instant
}

export function requirePriceInstant(row: Row, file: FileScope): string {
  const instant = readPriceInstant(row, file)
  if (instant === null) throw new RowError(UNDATED_PRICES)
  return instant
}

/** Allows a day, for time zones ahead of UTC. */
export function isFuture(instant: string, now: Date): boolean {
  return Date.parse(instant) > now.getTime() + DAY_MS
}

export function readImageUrl(row: Row, column: Column): string | null {
  const address = row.text(column)
  return address && WEB_ADDRESS.test(address) ? address : null
}

/** A bad code is reported and left out, and the rest of its row is kept. */
export function readBarcodes(row: Row, column: Column, file: FileScope): string[] {
  const codes = withoutNumberFormat(row.text(column) ?? '').split(/[\s;|]+|,(?=\s|\d{11})/)
  return codes.filter(Boolean).flatMap((code) => {
    // Spreadsheets drop a leading 0.
    const reading = readBarcode(/^\d{10,11}$/.test(code) ? code.padStart(12, '0') : code)
    if (reading.kind === 'valid') return [reading.ean13]
    const fault = /\dE\+\d/i.test(code)
      ? 'was rounded by a spreadsheet: format the column as text'
      : reading.kind === 'wrong-check-digit'
        ? 'has a wrong check digit'
        : 'is not an EAN-13 or UPC-A'
    file.note(row.line, `Barcode ${JSON.stringify(code.slice(0, 40))} ${fault}. It is left out.`)
    return []
  })
}
