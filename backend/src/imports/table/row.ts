import {
  type DecimalMark,
  decimalToMinor,
  MAX_PRICE_MINOR,
  readTypedAmount,
} from '@set-tracker/domain'
import { RowError } from './errors'
import { type Column, columnLabel, type Header } from './header'
import { type DateOrder, readSpelledDate } from './spelled-date'

const UNKNOWN = new Set(['', '""', '{?}', '-', 'n/a', '#n/a', 'null', 'nan'])
const LONGEST_UNKNOWN = 4
const MAX_DIGITS = 9
const ZERO = '0'.charCodeAt(0)
const WHOLE_NUMBER = /^(-?\d{1,9}|\d{1,3}(?:[,.'’\s]\d{3}){1,2})(?:[.,]0{1,2})?$/
const CURRENCY_SIGNS: Record<string, string> = { '€': 'EUR', '£': 'GBP', US$: 'USD' }
const FLAGS = new Map([
  ...['true', 't', 'yes', 'y', '1'].map((word) => [word, true] as const),
  ...['false', 'f', 'no', 'n', '0'].map((word) => [word, false] as const),
])

/** NaN unless the cell is digits alone, as nearly all are. Far quicker than a pattern and `Number`. */
function valueOfDigits(cell: string): number {
  if (cell === '' || cell.length > MAX_DIGITS) return NaN
  let value = 0
  for (let index = 0; index < cell.length; index++) {
    const digit = cell.charCodeAt(index) - ZERO
    if (digit < 0 || digit > 9) return NaN
    value = value * 10 + digit
  }
  return value
}

/** How a file writes the values that could be read in two ways. */
export interface Conventions {
  decimalMark?: DecimalMark
  dateOrder?: DateOrder
}

/** Each reader gives null for a blank or missing cell, and throws a RowError for a wrong one. */
export class Row {
  constructor(
    readonly line: number,
    readonly cells: readonly string[],
    readonly header: Header,
    private readonly conventions: Conventions,
  ) {}

  /** Cells past the header's end mean that the ones before them have shifted. */
  checkWidth(): void {
    const width = this.header.names.length
    if (this.cells.length > width && this.cells.slice(width).some((cell) => cell.trim() !== '')) {
      throw new RowError('The row has more cells than the header. Quote cells that hold commas.')
    }
  }

  wrong(column: Column, reason: string): RowError {
    const shown = JSON.stringify(this.text(column)?.slice(0, 40) ?? '')
    return new RowError(`${columnLabel(column)} ${shown} ${reason}.`)
  }

  missing(column: Column): never {
    throw new RowError(`${columnLabel(column)} is blank.`)
  }

  private cell(column: Column): string {
    const position = this.header.position(column)
    return position < 0 ? '' : (this.cells[position] ?? '')
  }

  text(column: Column): string | null {
    const cell = this.cell(column).trim()
    if (cell.length <= LONGEST_UNKNOWN && UNKNOWN.has(cell.toLowerCase())) return null
    return cell.includes('\u00a0') ? cell.replaceAll('\u00a0', ' ') : cell
  }

  /** A line break in a name or an id is the sign of a stray quote that swallowed other rows. */
  singleLine(column: Column): string | null {
    const text = this.text(column)
    if (text?.includes('\n') || text?.includes('\r'))
      throw this.wrong(column, 'runs over several lines: check its quotes')
    return text
  }

  integer(column: Column, least = 0): number | null {
    const plain = valueOfDigits(this.cell(column))
    if (plain >= least) return plain
    const text = this.text(column)
    if (text === null) return null
    const value = Number(WHOLE_NUMBER.exec(text)?.[1]?.replace(/[^\d-]/g, ''))
    if (!(value >= least)) throw this.wrong(column, `is not a whole number from ${least} up`)
    return value
  }

  /** In minor units, rounded half up. */
  amount(column: Column, currency: string): number | null {
    const text = this.text(column)
    if (text === null) return null
    const unsigned = text.replace(/^[-−]/, '')
    const amount = readTypedAmount(unsigned, this.conventions.decimalMark)
    if (amount.kind === 'invalid') throw this.wrong(column, 'is not an amount')
    if (amount.kind === 'ambiguous') {
      throw this.wrong(column, 'can be read in two ways: write it with two decimals')
    }
    const unit = CURRENCY_SIGNS[amount.unit ?? ''] ?? amount.unit ?? ''
    if (/^[A-Z]{3}$/.test(unit) && unit !== currency)
      throw this.wrong(column, `is not in ${currency}`)
    const minor = decimalToMinor(amount.decimal, currency)
    if (minor > MAX_PRICE_MINOR) throw this.wrong(column, 'is too large')
    return unsigned === text ? minor : -minor
  }

  date(column: Column): { date: string; instant: string } | null {
    const text = this.text(column)
    if (text === null) return null
    const reading = readSpelledDate(text, this.conventions.dateOrder)
    if (reading.kind === 'date') return reading
    const fault = reading.kind === 'ambiguous' ? 'can be read in two ways' : 'is not a date'
    throw this.wrong(column, `${fault}: write it as YYYY-MM-DD`)
  }

  flag(column: Column): boolean | null {
    const text = this.text(column)
    if (text === null) return null
    const flag = FLAGS.get(text.toLowerCase())
    if (flag === undefined) throw this.wrong(column, 'is neither true nor false')
    return flag
  }

  choice<Option extends string>(column: Column, options: readonly Option[]): Option | null {
    const word = this.text(column)
      ?.toLowerCase()
      .replace(/[\s-]+/g, '_')
    if (word === undefined) return null
    const option = options.find((each) => each === word)
    if (option === undefined) throw this.wrong(column, `is not one of ${options.join(', ')}`)
    return option
  }
}
