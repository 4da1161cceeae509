import { MAX_SPREADSHEET_BYTES } from '@set-tracker/domain'
import { TableError } from '../table/errors'
import { readWholeTable, type TableLayout } from '../table/read-table'
import { fieldsNamedBy } from './column-names'
import { looksLikeSetNumber } from './set-catalogue'

/** Leaves room for a site's whole catalogue with a "quantity owned" column. */
const MAX_ROWS = 50_000
const MAX_COLUMNS = 200
// The first bytes of .xlsx, .ods and .numbers files, and of .xls files.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0']

export const NO_SET_NUMBERS =
  'No column of set numbers was found. Name that column "Set number" in the first line.'

export interface SheetRow {
  line: number
  cells: readonly string[]
}

export interface Sheet {
  /** Blank where the file has no header. */
  names: readonly string[]
  hasHeader: boolean
  rows: SheetRow[]
}

function headerThat(fits: (namesSetNumber: boolean, knownCount: number) => boolean): TableLayout {
  return {
    matches: ({ names }) => {
      if (names.length > MAX_COLUMNS) return false
      // A row may hold words such as "Set" and "Sealed" too, and a header may hold years.
      if (names.some((name) => /^#?(?!20\d\d$)\d{4,7}(-\d+)?$/.test(name.trim()))) return false
      const named = fieldsNamedBy(names)
      return fits(named.flat().includes('setNumber'), named.length)
    },
  }
}

const FIRST_ROW: TableLayout = {
  matches: ({ names }) => names.some((name) => wordsOf(name).some(looksLikeSetNumber)),
}

// The surest sign first, so that a title such as "Sets" is not taken for the header below it.
const LAYOUTS = [
  headerThat((namesSetNumber, knownCount) => namesSetNumber && knownCount > 1),
  headerThat((_, knownCount) => knownCount > 2),
  headerThat((namesSetNumber) => namesSetNumber),
  headerThat((_, knownCount) => knownCount > 1),
  FIRST_ROW,
]

/** "10300 75192" is two numbers; "10300 Time Machine" is one cell. */
function wordsOf(cell: string): string[] {
  return /^[\d\s#-]+$/.test(cell) && /\d{4}\s+#?\d{4}/.test(cell)
    ? cell.trim().split(/\s+/)
    : [cell]
}

/** Numbers typed along one line are a list, not a row. */
function asList({ line, cells }: SheetRow): SheetRow[] | null {
  const numbers = cells.flatMap(wordsOf).filter((cell) => cell.trim() !== '')
  const isList = numbers.every((number) => looksLikeSetNumber(number) && /\d{4}/.test(number))
  return isList ? numbers.map((number) => ({ line, cells: [number] })) : null
}

export async function openSheet(bytes: Buffer): Promise<Sheet> {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw new TableError('This is a workbook. Save it as CSV, or copy its rows and paste them.')
  }
  const limits = { maxBytes: MAX_SPREADSHEET_BYTES, maxRows: MAX_ROWS }
  const table = await readWholeTable(bytes, LAYOUTS, limits)
  if (!table) throw new TableError(NO_SET_NUMBERS)
  if (table.layout !== FIRST_ROW) {
    return { names: table.header.names, hasHeader: true, rows: table.rows }
  }
  const first = { line: table.line, cells: table.header.names }
  const rows = (table.rows.length === 0 && asList(first)) || [first, ...table.rows]
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0)
  if (width > MAX_COLUMNS) throw new TableError(`A file can have at most ${MAX_COLUMNS} columns.`)
  return { names: Array<string>(width).fill(''), hasHeader: false, rows }
}
