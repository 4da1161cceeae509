import {
  type DecimalMark,
  decimalToMinor,
  IMPORT_FIELD_LABELS as LABELS,
  type ImportOptions,
  MAX_PRICE_MINOR,
  minorDigits,
  readTypedAmount,
  type TypedAmount,
} from '@set-tracker/domain'
import { columnKey } from './column-names'
import { currencyOf, unitsIn, withoutCurrency } from './currencies'
import { type Habit, soleWay } from './habits'
import type { Line } from './line'
import type { MappedSheet } from './map-columns'

const PRICE_FIELDS = ['price', 'totalPrice'] as const
const OTHER_MONEY_COLUMN = /price|value|retail|rrp|msrp|worth|cost|gain|profit/
// Spreadsheets write 0 as "$ -" in their accounting format.
const NOTHING_PAID = /^(free|gift(ed)?|present|gwp|promo|gratis|geschenk|cadeau|-)$/i
const LONGEST_AMOUNT = 40

function readFigure(cell: string, mark?: DecimalMark): TypedAmount {
  if (cell.length > LONGEST_AMOUNT) return { kind: 'invalid' }
  const figure = withoutCurrency(cell).trim()
  return readTypedAmount(NOTHING_PAID.test(figure) ? '0' : figure.replace(/[.,]-$/, ''), mark)
}

export function looksLikePrice(cell: string): boolean {
  return readFigure(cell).kind !== 'invalid'
}

function markShownBy(cells: readonly string[]): DecimalMark | null {
  return soleWay(
    cells
      .map((cell) => readFigure(cell))
      .map((read) => (read.kind === 'amount' ? read.mark : null)),
  )
}

/** The sign that most prices have, which then holds for those typed without one. */
function prevailingUnits(prices: readonly string[]): string[] {
  const marked = prices.map(unitsIn).filter((units) => units.length > 0)
  const isPrevailing = marked.length > prices.length / 2 && soleWay(marked.map(String)) !== null
  return (isPrevailing && marked[0]) || []
}

export interface PricePaid {
  currency: string
  /** For all of the line's copies where `isTotal`, else for one. */
  minor: number | null
  isTotal: boolean
}

/** Reads what was paid, in the way that the file as a whole writes amounts. */
export class PriceReader {
  readonly decimalMark: Habit<DecimalMark> | null
  /** Of prices that name none. */
  readonly currency: string
  private readonly headerUnits: Record<(typeof PRICE_FIELDS)[number], string[]>

  constructor(sheet: MappedSheet, options: ImportOptions, userCurrency: string) {
    const prices = PRICE_FIELDS.flatMap((field) => sheet.cellsOf(field))
    const otherAmounts = (): string[] =>
      sheet.columns.flatMap(({ name, sample }) =>
        OTHER_MONEY_COLUMN.test(columnKey(name)) ? sample : [],
      )
    const example = prices.find((cell) => readFigure(cell).kind === 'ambiguous')
    this.decimalMark = example
      ? { example, chosen: options.decimalMark ?? markShownBy([...prices, ...otherAmounts()]) }
      : null
    this.headerUnits = {
      price: unitsIn(sheet.nameOf('price')),
      totalPrice: unitsIn(sheet.nameOf('totalPrice')),
    }
    const named = [this.headerUnits.price, this.headerUnits.totalPrice, prevailingUnits(prices)]
    const units = named.find((each) => each.length > 0) ?? []
    this.currency = options.currency ?? currencyOf(units, userCurrency) ?? userCurrency
  }

  read(line: Line): PricePaid {
    const field = line.text('price') === null ? 'totalPrice' : 'price'
    const cell = line.text(field)
    const currency = this.readCurrency(line, field)
    const isTotal = field === 'totalPrice'
    if (cell === null) return { currency, minor: null, isTotal }

    const amount = readFigure(cell, this.decimalMark?.chosen ?? markImpliedBy(cell, currency))
    if (amount.kind === 'invalid') throw line.wrong(field, 'is not an amount of 0 or more')
    if (amount.kind === 'ambiguous') {
      throw line.wrong(field, 'can be read in two ways: choose the decimal mark (decimalMark)')
    }
    const minor = decimalToMinor(amount.decimal, currency)
    if (minor > MAX_PRICE_MINOR) throw line.wrong(field, 'is too large')
    return { currency, minor, isTotal }
  }

  /** What the line says outranks its column's name. */
  private readCurrency(line: Line, field: (typeof PRICE_FIELDS)[number]): string {
    const stated = line.text('currency')
    const statedUnits = unitsIn(stated ?? '')
    if (stated !== null && statedUnits.length === 0) {
      throw line.wrong('currency', 'is not a code such as USD')
    }
    const cell = line.text(field)
    const lineUnits = [...statedUnits, ...unitsIn(cell ?? '')]
    const units = lineUnits.length > 0 || cell === null ? lineUnits : this.headerUnits[field]
    const currency = currencyOf(units, this.currency)
    if (currency !== null) return currency
    throw stated !== null && lineUnits.length > statedUnits.length
      ? line.wrong(field, `does not agree with ${LABELS.currency} "${stated}"`)
      : line.wrong(field, 'can be in several currencies: choose the currency (currency)')
  }
}

/** Yen have no decimals, so "1,234" is a whole number; dinars have three, as in "1.234". */
function markImpliedBy(cell: string, currency: string): DecimalMark | undefined {
  const digits = minorDigits(currency)
  if (digits === 0) return cell.includes(',') ? '.' : ','
  return digits >= 3 && cell.includes('.') ? '.' : undefined
}
