import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { emptyReport, type FileReport, listProblem } from './file-report'
import { type ImportFile, pricedAt } from './import-file'
import { LAYOUTS } from './layouts'
import { isFuture } from './layouts/cells'
import type { FileScope, Layout } from './layouts/layout'
import { SetNumbers } from './set-numbers'
import { RowError, TableError } from './table/errors'
import { readTable, type Table } from './table/read-table'
import type { Row } from './table/row'

export interface ImportRun {
  now: Date
  asOf: string | undefined
  source: string
  setNumbers: SetNumbers
}

/** A file that was read to its end, and has a known layout and at least one sound row. */
export interface CheckedFile {
  table: Table<Layout>
  pricedAt: string | null
  report: FileReport
  /** The last line of each list, for a layout whose rows make up lists. */
  listEnds: ReadonlyMap<number, number>
}

export function scopeFor({ pricedAt, report }: CheckedFile, run: ImportRun): FileScope {
  return {
    ...run,
    pricedAt,
    note: (line, reason) => listProblem(report.notes, line, reason),
    refuse: (reason) => (report.refusal = reason),
  }
}

/** Counts the row in the report. Gives null for a bad row, and for one with nothing to store. */
export function readEntry({ table, report }: CheckedFile, row: Row, scope: FileScope): unknown {
  try {
    row.checkWidth()
    const entry = table.layout.read(row, scope)
    report.importedRows++
    return entry
  } catch (error) {
    if (!(error instanceof RowError)) throw error
    report.skippedRows++
    listProblem(report.skipped, row.line, error.message)
    return null
  }
}

async function requireSoundRow(file: CheckedFile, run: ImportRun): Promise<void> {
  const trial = { ...file, report: emptyReport(file.report.name) }
  const scope = scopeFor(trial, { ...run, setNumbers: new SetNumbers() })
  for await (const rows of file.table.batches()) {
    for (const row of rows) {
      readEntry(trial, row, scope)
      if (trial.report.importedRows > 0) return
    }
  }
  const { skipped, skippedRows } = trial.report
  if (!skipped[0]) return
  Object.assign(file.report, { skipped, skippedRows })
  throw new TableError(`No row can be imported. Line ${skipped[0].line}: ${skipped[0].reason}`)
}

async function requireFile(path: string): Promise<void> {
  const stats = await stat(path).catch(() => null)
  if (!stats) throw new TableError(`There is no file or folder at ${path}.`)
  if (!stats.isFile()) throw new TableError(`${path} holds no .csv, .tsv or .csv.gz file.`)
}

/** Writes nothing. For a file that cannot be imported, it says why in the report and gives null. */
export async function checkFile(
  file: ImportFile,
  report: FileReport,
  run: ImportRun,
): Promise<CheckedFile | null> {
  try {
    await requireFile(file.path)
    const listEnds = new Map<number, number>()
    const table = await readTable(() => createReadStream(file.path), LAYOUTS, {
      inspect(rows, layout) {
        for (const row of rows) {
          const listId = layout.listOf?.(row) ?? null
          if (listId !== null) listEnds.set(listId, row.line)
        }
      },
    })
    report.layout = table.layout.label
    const dated = pricedAt(file, run.asOf)
    const checked = {
      table,
      report,
      listEnds,
      pricedAt: dated && !isFuture(dated, run.now) ? dated : null,
    }
    await requireSoundRow(checked, run)
    return checked
  } catch (error) {
    if (!(error instanceof TableError)) throw error
    report.refusal = error.message
    return null
  }
}
