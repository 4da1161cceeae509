import {
  type ColumnNumbers,
  IMPORT_FIELD_LABELS as LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@set-tracker/domain'
import { TableError } from '../table/errors'
import { Header } from '../table/header'
import { Row } from '../table/row'
import { columnKey, LONGEST_COLUMN_NAME, matchName } from './column-names'
import { readCondition, readYesOrNo, saysNotOwned } from './conditions'
import { looksLikeDate } from './dates'
import { knownText, Line } from './line'
import { NO_SET_NUMBERS, type Sheet } from './open-sheet'
import { looksLikePrice } from './prices'
import { looksLikeSetNumber, type SetCatalogue } from './set-catalogue'

const SAMPLE_ROWS = 200

interface SheetColumn {
  /** Counted from 1. */
  number: number
  name: string
  /** Its first cells that are not blank. */
  sample: string[]
}

export interface MappedSheet {
  columns: SheetColumn[]
  fields: ColumnNumbers
  lines: Line[]
  nameOf(field: ImportField): string
  /** Every cell of the field that is not blank. */
  cellsOf(field: ImportField): string[]
}

function share({ sample }: SheetColumn, fits: (cell: string) => boolean): number {
  return sample.filter(fits).length / Math.max(sample.length, 1)
}

const mostly =
  (fits: (cell: string, columnName: string) => boolean) =>
  (column: SheetColumn): boolean =>
    share(column, (cell) => fits(cell, column.name)) >= 0.5

const isSmallNumber = (cell: string): boolean => /^\d\d?$/.test(cell)
const isYear = (cell: string): boolean => /^(19[4-9]|20[0-4])\d$/.test(cell)

/** What a column with a vague name, or with none, has to hold to be taken for a field. */
const FITS: Partial<Record<ImportField, (column: SheetColumn) => boolean>> = {
  variant: mostly(isSmallNumber),
  name: mostly((cell) => /\p{L}{3}/u.test(cell)),
  year: mostly(isYear),
  quantity: mostly((cell) => /^\d$/.test(cell)),
  owned: (column) =>
    column.sample.some(saysNotOwned) ||
    (!/status/i.test(column.name) && mostly((cell) => readYesOrNo(cell) !== null)(column)),
  condition: mostly((cell, name) => readCondition(cell, name) !== null),
  price: mostly(looksLikePrice),
  totalPrice: mostly(looksLikePrice),
  date: mostly(looksLikeDate),
}

/** Single letters are left out, as "N" is more often no than new. */
function holdsConditions(column: SheetColumn): boolean {
  return share(column, (cell) => /^\D{3,14}$/.test(cell) && readCondition(cell, '') !== null) > 0.8
}

/** Row numbers are set numbers too, by chance: 1-1, 2-1 and 3-1 all exist. */
function countsRows({ sample }: SheetColumn): boolean {
  return sample.length > 0 && sample.every((cell) => /^\d{1,3}$/.test(cell))
}

/** The columns that the field's names match, best first. */
function namedFor(field: ImportField, columns: readonly SheetColumn[]) {
  return columns
    .flatMap((column) => {
      const match = matchName(field, columnKey(column.name))
      return match ? [{ column, ...match }] : []
    })
    .sort((left, right) => left.rank - right.rank)
}

function findSetNumbers(columns: SheetColumn[], sets: SetCatalogue): SheetColumn | undefined {
  const named = namedFor('setNumber', columns)
  const listedShare = (column: SheetColumn): number =>
    countsRows(column) ? 0 : share(column, (cell) => sets.findCell(cell).length > 0)
  const mostListed = (among: SheetColumn[]): SheetColumn | undefined =>
    among
      .map((column) => ({ column, listed: listedShare(column) }))
      .filter(({ listed }) => listed >= 0.5)
      .sort((left, right) => right.listed - left.listed)[0]?.column
  const unexplained = columns.filter(
    (column) => !/piece|part|price|value/i.test(column.name) && !column.sample.every(isYear),
  )
  return (
    named.find(({ column, isSure }) => isSure && !countsRows(column))?.column ??
    mostListed(named.map(({ column }) => column)) ??
    named.find(({ isSure }) => isSure)?.column ??
    mostListed(unexplained) ??
    [...named.map(({ column }) => column), ...columns].find(mostly(looksLikeSetNumber)) ??
    named[0]?.column
  )
}

/** With no header, only cells that can mean one thing are read. A price could be anyone's. */
function findByCells(field: ImportField, free: SheetColumn[]): SheetColumn | undefined {
  if (field === 'quantity') {
    // "Set, quantity" is how sites list sets.
    return free.length === 1 ? free.find(({ sample }) => sample.every(isSmallNumber)) : undefined
  }
  if (field === 'date') return free.find(mostly((cell) => /\D/.test(cell) && looksLikeDate(cell)))
  if (field === 'condition') return free.find(holdsConditions)
  return field === 'name'
    ? free.find((each) => FITS.name?.(each) && !holdsConditions(each))
    : undefined
}

function findByName(field: ImportField, free: SheetColumn[]): SheetColumn | undefined {
  const fitting = namedFor(field, free).filter(
    ({ column, isSure }) => isSure || FITS[field]?.(column),
  )
  return fitting[0]?.column
}

// A "Status" that holds both "Sealed" and "Sold" is the condition, which knows both words.
const FIELD_ORDER = [...new Set<ImportField>(['setNumber', 'condition', ...IMPORT_FIELDS])]

function chooseFields(
  columns: SheetColumn[],
  hasHeader: boolean,
  sets: SetCatalogue,
  chosen: ColumnNumbers,
): ColumnNumbers {
  const fields = { ...chosen }
  const free = (): SheetColumn[] =>
    columns.filter(({ number }) => !Object.values(fields).includes(number))
  for (const field of FIELD_ORDER.filter((each) => chosen[each] === undefined)) {
    const find = hasHeader ? findByName : findByCells
    const column = field === 'setNumber' ? findSetNumbers(free(), sets) : find(field, free())
    if (column) fields[field] = column.number
  }
  const unnamedConditions = free().find(holdsConditions)
  if (unnamedConditions) fields.condition ??= unnamedConditions.number
  // Beside "Total paid", a plain "Price" is the shop's.
  const priceName = columns[(fields.price ?? 0) - 1]?.name ?? ''
  const totalName = columns[(fields.totalPrice ?? 0) - 1]?.name ?? ''
  if (!chosen.price && columnKey(priceName) === 'price' && /paid|spent/i.test(totalName)) {
    delete fields.price
  }
  return fields
}

function checkChoice(chosen: ColumnNumbers, width: number): void {
  const numbers = Object.values(chosen).filter((number) => number > 0)
  const missing = numbers.find((number) => number > width)
  if (missing) throw new TableError(`The file has no column ${missing}.`)
  if (new Set(numbers).size < numbers.length) {
    throw new TableError('One column was chosen for two things. Choose another for one of them.')
  }
}

/** Works out which column holds what. `chosen` overrides that for the fields that it names. */
export function mapColumns(sheet: Sheet, sets: SetCatalogue, chosen: ColumnNumbers): MappedSheet {
  checkChoice(chosen, sheet.names.length)
  const sampled = sheet.rows.slice(0, SAMPLE_ROWS)
  const columns = sheet.names.map((name, index) => ({
    number: index + 1,
    name: name.trim().slice(0, LONGEST_COLUMN_NAME),
    sample: sampled.flatMap(({ cells }) => knownText(cells[index]?.trim() ?? '') || []),
  }))
  const fields = chooseFields(columns, sheet.hasHeader, sets, chosen)
  if (!fields.setNumber) throw new TableError(NO_SET_NUMBERS)

  const labels = columns.map(({ number }) => {
    const field = IMPORT_FIELDS.find((each) => fields[each] === number)
    return field ? LABELS[field] : ''
  })
  const header = new Header(labels)
  const lines = sheet.rows.map(({ line, cells }) => new Line(new Row(line, cells, header, {})))
  return {
    columns,
    fields,
    lines,
    nameOf: (field) => columns[(fields[field] ?? 0) - 1]?.name ?? '',
    cellsOf: (field) => (fields[field] ? lines.flatMap((line) => line.text(field) ?? []) : []),
  }
}
