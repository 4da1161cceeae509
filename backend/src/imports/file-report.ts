const MAX_LISTED = 1000

export interface RowProblem {
  line: number
  reason: string
}

export interface FileReport {
  name: string
  /** The layout's label, once it is known. */
  layout: string | null
  /** It was imported before, and was not read again. */
  isUnchanged: boolean
  importedRows: number
  skippedRows: number
  /** The first 1,000 skipped rows. */
  skipped: RowProblem[]
  /** The first 1,000 remarks on rows that were imported. */
  notes: RowProblem[]
  /** Why the file, or its prices, were refused. */
  refusal: string | null
}

export function emptyReport(name: string): FileReport {
  return {
    name,
    layout: null,
    isUnchanged: false,
    importedRows: 0,
    skippedRows: 0,
    skipped: [],
    notes: [],
    refusal: null,
  }
}

export function listProblem(problems: RowProblem[], line: number, reason: string): void {
  if (problems.length < MAX_LISTED) problems.push({ line, reason })
}
