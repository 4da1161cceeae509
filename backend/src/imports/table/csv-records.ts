import Papa from 'papaparse'
import { TableError } from './errors'

const MAX_RECORD_KILOBYTES = 256

// A final CR may be half of a CRLF, so it waits for the next chunk.
const CARRIAGE_RETURN = /\r\n|\r(?!$)/g

export interface CsvRecord {
  /** Where the record starts. A quoted cell may take it over several lines. */
  line: number
  cells: string[]
}

/** Rewrites what hand-typed files hold and the parser does not take. Valid CSV reads the same. */
function mend(text: string, delimiter: string): string {
  if (!text.includes('"')) return text.includes('\r') ? text.replace(CARRIAGE_RETURN, '\n') : text
  const edge = `[${delimiter}\r\n]`
  const plain = `[^"${delimiter}\r\n]`
  // It may run on into the next chunk.
  const quotedCell = `"[^"]*(?:""[^"]*)*(?:"(?= *(?:${edge}|$))|$)`
  const startsWithQuotedWords = `"${plain}+"${plain}+(?=${edge})`
  const faults = new RegExp(
    `(?<=^|${edge}) *(?:(${quotedCell})|(${startsWithQuotedWords}))|${CARRIAGE_RETURN.source}`,
    'g',
  )
  return text.replace(
    faults,
    (_, quoted?: string, words?: string) =>
      quoted ?? (words ? `"${words.replaceAll('"', '""')}"` : '\n'),
  )
}

export function countLineBreaks(cells: readonly string[]): number {
  let count = 0
  for (const cell of cells) count += cell.match(/\r\n?|\n/g)?.length ?? 0
  return count
}

export function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(mend(line, delimiter), { delimiter }).data[0] ?? []
}

/** Takes text piece by piece, and gives the records that each piece completes, less empty ones. */
export class RecordSplitter {
  private unfinished = ''

  constructor(
    private readonly delimiter: string,
    private nextLine: number,
  ) {}

  push(chunk: string): CsvRecord[] {
    const text = mend(this.unfinished + chunk, this.delimiter)
    // On V8 the "fast mode", which splits each line, is the slower one.
    const parser = new Papa.Parser({ delimiter: this.delimiter, newline: '\n', fastMode: false })
    const { data, errors, meta } = parser.parse(text, 0, true) as Papa.ParseResult<string[]>
    const misquoted = new Set(errors.map(({ row }) => data[row ?? -1]))
    const hasQuotes = text.includes('"')
    const records: CsvRecord[] = []
    for (const cells of data) {
      const lineBreaks = hasQuotes ? countLineBreaks(cells) : 0
      if (lineBreaks > 0 && misquoted.has(cells)) throw this.strayQuote()
      if (cells.some((cell) => cell.trim() !== '')) records.push({ line: this.nextLine, cells })
      this.nextLine += 1 + lineBreaks
    }
    this.unfinished = text.slice(meta.cursor)
    if (this.unfinished.length > MAX_RECORD_KILOBYTES * 1024) {
      throw new TableError(
        `The row on line ${this.nextLine} is longer than ${MAX_RECORD_KILOBYTES} KB. Check its quotes.`,
      )
    }
    return records
  }

  end(): CsvRecord[] {
    const records = this.push('\n')
    if (this.unfinished !== '') throw this.strayQuote()
    return records
  }

  private strayQuote(): TableError {
    return new TableError(`A quote on line ${this.nextLine} is not closed. Close or remove it.`)
  }
}
