import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Database } from '../db/database'
import { emptyReport, type FileReport, listProblem } from './file-report'
import { fileName, type ImportFile, pricedAt } from './import-file'
import { LAYOUTS } from './layouts'
import { isFuture } from './layouts/cells'
import type { FileScope, Layout } from './layouts/layout'
import type { SetNumbers } from './set-numbers'
import { RowError, TableError } from './table/errors'
import { readTable, type Table } from './table/read-table'

const ROWS_PER_TRANSACTION = 1000
/** Long enough for a server that is waiting for the write lock to take it. */
const PAUSE_MS = 3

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
}

function scopeFor({ pricedAt, report }: CheckedFile, run: ImportRun): FileScope {
  return {
    ...run,
    pricedAt,
    stamp: Math.round((performance.timeOrigin + performance.now()) * 1000),
    inventoriesSeen: new Set(),
    note: (line, reason) => listProblem(report.notes, line, reason),
    refuse: (reason) => (report.refusal = reason),
  }
}

async function* soundEntries({ table, report }: CheckedFile, scope: FileScope): AsyncGenerator {
  for await (const row of table.rows()) {
    try {
      row.checkWidth()
      yield table.layout.read(row, scope)
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      report.skippedRows++
      listProblem(report.skipped, row.line, error.message)
    }
  }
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
    const table = await readTable(() => createReadStream(file.path), LAYOUTS)
    report.layout = table.layout.label
    const dated = pricedAt(file, run.asOf)
    const checked = { table, report, pricedAt: dated && !isFuture(dated, run.now) ? dated : null }

    const trial = { ...checked, report: emptyReport(fileName(file)) }
    const entries = soundEntries(trial, scopeFor(trial, run))
    const { done: hasNoSoundRow } = await entries.next()
    await entries.return(null)
    const [first] = trial.report.skipped
    if (!hasNoSoundRow || !first) return checked
    Object.assign(report, { skipped: trial.report.skipped, skippedRows: trial.report.skippedRows })
    throw new TableError(`No row can be imported. Line ${first.line}: ${first.reason}`)
  } catch (error) {
    if (!(error instanceof TableError)) throw error
    report.refusal = error.message
    return null
  }
}

/** Runs one short transaction, then lets other writers have their turn. */
export async function writeBriefly(
  db: Database,
  write: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  await db.transaction().execute(write)
  await sleep(PAUSE_MS)
}

export async function writeFile(
  db: Database,
  file: CheckedFile,
  run: ImportRun,
  onBatch: () => void,
): Promise<void> {
  const { layout } = file.table
  const scope = scopeFor(file, run)
  const batch: unknown[] = []
  const flush = async (): Promise<void> => {
    const entries = batch.splice(0)
    if (entries.length > 0) {
      await writeBriefly(db, (transaction) => layout.write(transaction, entries, scope))
    }
    onBatch()
  }
  for await (const entry of soundEntries(file, scope)) {
    file.report.importedRows++
    if (entry !== null) batch.push(entry)
    if (batch.length === ROWS_PER_TRANSACTION) await flush()
  }
  await flush()
  await layout.finish?.(db, scope)
}
