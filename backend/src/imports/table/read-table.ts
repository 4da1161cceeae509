import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { type DecimalMark, readTypedAmount } from '@set-tracker/domain'
import { countLineBreaks, type CsvRecord, RecordSplitter, splitLine } from './csv-records'
import { TableError } from './errors'
import { type Column, Header } from './header'
import { type Conventions, Row } from './row'
import { type DateOrder, provenDateOrder } from './spelled-date'
import { type Bytes, openText, type TextSource } from './text-stream'

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_WITHIN_LINES = 20
const MAX_UNZIPPED_BYTES = 512 * 2 ** 20
// A short quoted cell may hold line breaks, as a column's name does when it is wrapped by hand.
const LINE = /((?:(?<![^,;\t|\r\n])"[^"]{0,200}"(?![^,;\t|\r\n])|[^\r\n])*)(?:\r\n|\n|\r|$)/y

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
  /** The same rows, many at a time, which is much quicker for a large file. */
  batches: () => AsyncGenerator<Row[]>
}

interface ReadOptions<Layout> {
  maxBytes?: number
  /** Is shown every row on the first read through, before amounts and dates can be settled. */
  inspect?: (rows: Row[], layout: Layout) => void
}

interface Heading<Layout> {
  layout: Layout
  header: Header
  delimiter: string
  line: number
  nextLine: number
  /** The characters up to the end of the header's line. */
  length: number
}

function findHeading<Layout extends TableLayout>(
  head: string,
  layouts: readonly Layout[],
): Heading<Layout> | null {
  const lines = new RegExp(LINE)
  let line = 1
  while (line <= HEADER_WITHIN_LINES) {
    const text = lines.exec(head)?.[1] ?? ''
    const nextLine = line + 1 + countLineBreaks([text])
    const readings = DELIMITERS.map((delimiter) => ({
      delimiter,
      header: new Header(splitLine(text, delimiter)),
    })).sort((left, right) => right.header.names.length - left.header.names.length)
    for (const { delimiter, header } of readings) {
      const layout = layouts.find((each) => each.matches(header))
      if (layout) return { layout, header, delimiter, line, nextLine, length: lines.lastIndex }
    }
    line = nextLine
  }
  return null
}

async function* readBatches(
  text: TextSource,
  heading: Heading<unknown>,
  conventions: Conventions,
): AsyncGenerator<Row[]> {
  const splitter = new RecordSplitter(heading.delimiter, heading.nextLine)
  const toRow = ({ line, cells }: CsvRecord): Row =>
    new Row(line, cells, heading.header, conventions)
  let position = 0
  for await (const chunk of text.chunks()) {
    yield splitter.push(chunk.slice(Math.max(0, heading.length - position))).map(toRow)
    position += chunk.length
  }
  yield splitter.end().map(toRow)
}

/** A file that shows both habits has none. */
function sole<Value>(seen: Set<Value>, usual: Value | undefined): Value | undefined {
  return seen.size > 1 ? undefined : ([...seen][0] ?? usual)
}

function distinctCells(rows: readonly Row[], columns: readonly Column[]): Set<string> {
  const cells = new Set<string>()
  for (const column of columns) for (const row of rows) cells.add(row.text(column) ?? '')
  return cells
}

async function survey(
  text: TextSource,
  heading: Heading<TableLayout>,
  inspect: (rows: Row[]) => void,
): Promise<Conventions & { rowCount: number }> {
  const { amountColumns = [], dateColumns = [], usualDateOrder } = heading.layout
  const marks = new Set<DecimalMark>()
  const orders = new Set<DateOrder>()
  let hasComma = false
  let rowCount = 0
  for await (const rows of readBatches(text, heading, {})) {
    rowCount += rows.length
    inspect(rows)
    for (const cell of distinctCells(rows, amountColumns)) {
      const amount = readTypedAmount(cell)
      if (amount.kind === 'amount' && amount.mark) marks.add(amount.mark)
      hasComma ||= cell.includes(',')
    }
    for (const cell of distinctCells(rows, dateColumns)) {
      const order = provenDateOrder(cell)
      if (order) orders.add(order)
    }
  }
  const usualMark = heading.delimiter === ',' && !hasComma ? '.' : undefined
  return { rowCount, decimalMark: sole(marks, usualMark), dateOrder: sole(orders, usualDateOrder) }
}

function explain(error: unknown): unknown {
  if (!(error instanceof Error) || !('errno' in error)) return error
  return new TableError(`The file cannot be read to its end: ${error.message}.`)
}

/**
 * Opens a table as people save it: plain or gzipped, with any common separator, below any title.
 * It is read through once here, so a damaged file throws a TableError before any row is used.
 */
export async function readTable<Layout extends TableLayout>(
  bytes: Bytes,
  layouts: readonly Layout[],
  { maxBytes = MAX_UNZIPPED_BYTES, inspect }: ReadOptions<Layout> = {},
): Promise<Table<Layout>> {
  try {
    const text = await openText(bytes, maxBytes)
    const heading = findHeading(text.head, layouts)
    if (!heading)
      throw new TableError(
        'No header line with the columns of a known layout was found. See docs/importing.md.',
      )
    const { layout, header } = heading
    const { rowCount, ...conventions } = await survey(text, heading, (rows) =>
      inspect?.(rows, layout),
    )
    const batches = (): AsyncGenerator<Row[]> => readBatches(text, heading, conventions)
    async function* rows(): AsyncGenerator<Row> {
      for await (const batch of batches()) yield* batch
    }
    return { layout, header, rowCount, rows, batches }
  } catch (error) {
    throw explain(error)
  }
}

/**
 * Reads a small table into memory in one pass. Each layout in turn is looked for on every line
 * that could be the header. Null where none is found.
 */
export async function readWholeTable<Layout extends TableLayout>(
  bytes: Buffer,
  layouts: readonly Layout[],
  { maxBytes, maxRows }: { maxBytes: number; maxRows: number },
): Promise<(Heading<Layout> & { rows: Row[] }) | null> {
  try {
    const text = await openText(bytes, maxBytes)
    for (const layout of layouts) {
      const heading = findHeading(text.head, [layout])
      if (!heading) continue
      const rows: Row[] = []
      for await (const batch of readBatches(text, heading, {})) {
        if (rows.length + batch.length > maxRows) {
          throw new TableError(`A file can have at most ${maxRows.toLocaleString('en')} rows.`)
        }
        for (const row of batch) rows.push(row)
        await yieldToRequests()
      }
      return { ...heading, rows }
    }
    return null
  } catch (error) {
    throw explain(error)
  }
}
