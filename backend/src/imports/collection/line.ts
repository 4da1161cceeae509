import {
  IMPORT_FIELD_LABELS as LABELS,
  type ImportField,
  MAX_NOTES_LENGTH,
} from '@set-tracker/domain'
import { RowError } from '../table/errors'
import type { Row } from '../table/row'
import { unguardText } from './text-cells'

const UNKNOWN = /^(\?+|[–—]|unknown|na|none|tb[cd]|nan)$/i
// As East Asian keyboards type letters and digits.
const FULL_WIDTH = /[！-～]/g

/** A cell's text, or null where it only says that the writer does not know. */
export function knownText(text: string | null): string | null {
  if (text === null || UNKNOWN.test(text)) return null
  return text.replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
}

/** A row, read by field. Its `row` has the fields' labels for a header. */
export class Line {
  readonly warnings: string[] = []
  private readonly remarks: string[] = []

  constructor(readonly row: Row) {}

  text(field: ImportField): string | null {
    return knownText(this.row.text(LABELS[field]))
  }

  count(field: ImportField): number | null {
    return this.text(field) === null ? null : this.row.integer(LABELS[field])
  }

  wrong(field: ImportField, reason: string): RowError {
    return this.row.wrong(LABELS[field], reason)
  }

  /** For a cell that the item has no place for, so that it is not lost. */
  keepInNotes(field: ImportField, reason: string): void {
    this.remarks.push(`${LABELS[field]}: ${this.text(field)}`)
    this.warnings.push(this.wrong(field, `${reason}, so it is kept in the notes`).message)
  }

  /** Notes are taken as they stand: "-" and "n/a" are text here. */
  notes(): string {
    const cell = this.row.cells[this.row.header.position(LABELS.notes)] ?? ''
    const notes = [unguardText(cell.trimStart()), ...this.remarks].filter(Boolean).join('\n')
    if (notes.length <= MAX_NOTES_LENGTH) return notes
    throw new RowError(`Notes can have at most ${MAX_NOTES_LENGTH} characters.`)
  }
}
