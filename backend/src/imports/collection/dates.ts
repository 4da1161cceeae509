import { addDays, type ImportOptions, utcDate } from '@set-tracker/domain'
import {
  type DateOrder,
  provenDateOrder,
  readSpelledDate,
  type SpelledDate,
} from '../table/spelled-date'
import { type Habit, soleWay } from './habits'
import type { Line } from './line'
import type { MappedSheet } from './map-columns'

// A date that lost its format is a count of days: 45000 is in 2023.
const SERIAL_DATE = /^[2-5]\d{4}(?=([.,]\d+)?$)/
const SERIAL_DAY_ZERO = '1899-12-30'
const DAY_OR_MONTH_FIRST = /^\D*\d\d?[\s./-]+\d\d?[\s./-]/
// "2019", "03/2021", "Christmas 2020" and "Mar-21"
const DATE_WITHOUT_DAY =
  /^((\p{L}+\.?|\d\d?)[\s,./-]+)?(19|20)\d\d$|^(19|20)\d\d[/-]\d\d?$|^\p{L}{3}-\d\d$/u

function readDateCell(cell: string, order?: DateOrder): SpelledDate {
  const [serial] = SERIAL_DATE.exec(cell) ?? []
  return readSpelledDate(serial ? addDays(SERIAL_DAY_ZERO, Number(serial)) : cell, order)
}

export function looksLikeDate(cell: string): boolean {
  return readDateCell(cell).kind !== 'invalid'
}

function orderNamedBy(columnName: string): DateOrder | null {
  if (/\bdd?\W?mm?\W?yy/i.test(columnName)) return 'day-first'
  return /\bmm?\W?dd?\W?yy/i.test(columnName) ? 'month-first' : null
}

/** Null where no date in the file can be read in two ways. */
function findDateOrder(sheet: MappedSheet, options: ImportOptions): Habit<DateOrder> | null {
  const cells = [...new Set(sheet.cellsOf('date'))]
  const example = cells.find(
    (cell) =>
      DAY_OR_MONTH_FIRST.test(cell) &&
      !provenDateOrder(cell) &&
      readDateCell(cell).kind === 'ambiguous',
  )
  if (example === undefined) return null
  const shown = soleWay(cells.map(provenDateOrder))
  return { example, chosen: options.dateOrder ?? shown ?? orderNamedBy(sheet.nameOf('date')) }
}

/** Reads purchase dates, in the order of day and month that the file as a whole shows. */
export class DateReader {
  readonly dateOrder: Habit<DateOrder> | null
  private readonly readings = new Map<string, SpelledDate>()
  private readonly latest: string

  constructor(sheet: MappedSheet, options: ImportOptions, now: Date) {
    this.dateOrder = findDateOrder(sheet, options)
    // East of Greenwich it may be tomorrow already.
    this.latest = addDays(utcDate(now), 1)
  }

  read(line: Line): string | null {
    const cell = line.text('date')
    if (cell === null) return null
    if (DATE_WITHOUT_DAY.test(cell)) {
      line.keepInNotes('date', 'names no day')
      return null
    }
    const reading =
      this.readings.get(cell) ?? readDateCell(cell, this.dateOrder?.chosen ?? undefined)
    this.readings.set(cell, reading)
    if (reading.kind === 'ambiguous') {
      throw line.wrong('date', 'can be read day first or month first: choose the order (dateOrder)')
    }
    if (reading.kind === 'invalid') throw line.wrong('date', 'is not a date such as 2024-08-15')
    if (reading.date > this.latest) throw line.wrong('date', 'is in the future')
    return reading.date
  }
}
