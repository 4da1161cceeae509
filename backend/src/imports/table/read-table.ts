import { pipeline } from 'node:stream'
import { type DecimalMark, readTypedAmount } from '@set-tracker/domain'
import { CsvError, type Options, parse } from 'csv-parse'
import { parse as parseText } from 'csv-parse/sync'
import { TableError } from './errors'
import { type Column, Header } from './header'
import { type Conventions, Row } from './row'
import { type DateOrder, readSpelledDate } from './spelled-date'
import { type OpenBytes, openText, type TextSource } from './text-stream'

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_WITHIN_LINES = 20
const MAX_UNZIPPED_BYTES = 2 ** 30
const LINE_BREAK = /\r\n|\n|\r/g
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 2 ** 20,
}

export interface TableLayout {
  matches(header: Header): boolean
  /** The columns that show the file's decimal mark and date order. */
  amountColumns?: readonly Column[]
  dateColumns?: readonly Column[]
  /** Assumed where no date in the file shows the order. */
  usualDateOrder?: DateOrder
}

export interface Table<Layout> {
  layout: Layout
  header: Header
  rowCount: number
  /** The rows below the header, less the empty ones. */
  rows: () => AsyncGenerator<Row>
}

interface Heading<Layout> {
  layout: Layout
  header: Header
  delimiter: string
  line: number
}

function findHeading<Layout extends TableLayout>(
  head: string,
  layouts: readonly Layout[],
): Heading<Layout> {
  for (const [index, text] of head.split(LINE_BREAK, HEADER_WITHIN_LINES).entries()) {
    const readings = DELIMITERS.map((delimiter) => {
      const options = { ...CSV_OPTIONS, delimiter, skip_records_with_error: true }
      return { delimiter, header: new Header(parseText(text, options)[0] ?? []) }
    }).sort((left, right) => right.header.names.length - left.header.names.length)
    for (const { delimiter, header } of readings) {
      const layout = layouts.find((each) => each.matches(header))
      if (layout) return { layout, header, delimiter, line: index + 1 }
    }
  }
  throw new TableError('No header line with the columns of a known layout was found.')
}

async function* readRows(
  text: TextSource,
  heading: Heading<unknown>,
  conventions: Conventions,
): AsyncGenerator<Row> {
  const parser = parse({ ...CSV_OPTIONS, delimiter: heading.delimiter, from_line: heading.line })
  // A failure also destroys the parser, so the loop hears of it.
  pipeline(text.chunks(), parser, () => undefined)
  let nextLine = heading.line
  for await (const cells of parser as AsyncIterable<string[]>) {
    const line = nextLine++
    for (const cell of cells) nextLine += cell.match(LINE_BREAK)?.length ?? 0
    if (line > heading.line && cells.some((cell) => cell.trim() !== '')) {
      yield new Row(line, cells, heading.header, conventions)
    }
  }
}

/** A file that shows both habits has none. */
function sole<Value>(seen: Set<Value>, usual: Value | undefined): Value | undefined {
  return seen.size > 1 ? undefined : ([...seen][0] ?? usual)
}

async function survey(
  text: TextSource,
  heading: Heading<TableLayout>,
): Promise<Conventions & { rowCount: number }> {
  const { amountColumns = [], dateColumns = [], usualDateOrder } = heading.layout
  const marks = new Set<DecimalMark>()
  const orders = new Set<DateOrder>()
  let hasComma = false
  let rowCount = 0
  for await (const row of readRows(text, heading, {})) {
    rowCount++
    for (const column of amountColumns) {
      const cell = row.text(column) ?? ''
      const amount = readTypedAmount(cell)
      if (amount.kind === 'amount' && amount.mark) marks.add(amount.mark)
      hasComma ||= cell.includes(',')
    }
    for (const column of dateColumns) {
      const cell = row.text(column) ?? ''
      const date = /^\d\d?\D/.test(cell) ? readSpelledDate(cell) : null
      if (date?.kind === 'date' && date.order) orders.add(date.order)
    }
  }
  const usualMark = heading.delimiter === ',' && !hasComma ? '.' : undefined
  return { rowCount, decimalMark: sole(marks, usualMark), dateOrder: sole(orders, usualDateOrder) }
}

function explain(error: unknown): unknown {
  if (error instanceof CsvError)
    return new TableError(`The file is not whole CSV. ${error.message}`)
  if (!(error instanceof Error) || !('errno' in error)) return error
  return new TableError(`The file cannot be read to its end: ${error.message}.`)
}

/**
 * Opens a table as people save it: plain or gzipped, with any common separator, below any title.
 * It is read through once here, so a damaged file throws a TableError before any row is used.
 */
export async function readTable<Layout extends TableLayout>(
  open: OpenBytes,
  layouts: readonly Layout[],
  maxBytes = MAX_UNZIPPED_BYTES,
): Promise<Table<Layout>> {
  try {
    const text = await openText(open, maxBytes)
    const heading = findHeading(text.head, layouts)
    const { rowCount, ...conventions } = await survey(text, heading)
    const { layout, header } = heading
    return { layout, header, rowCount, rows: () => readRows(text, heading, conventions) }
  } catch (error) {
    throw explain(error)
  }
}
