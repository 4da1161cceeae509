import { utcDate } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import { briefWrites, type WriteBriefly } from '../imports/brief-writes'
import type { CheckedFile, ImportRun } from '../imports/checked-file'
import type { FileReport } from '../imports/file-report'
import type { ImportFile } from '../imports/import-file'
import { LAYOUTS } from '../imports/layouts'
import { planImport, recordOf } from '../imports/plan-import'
import { recordFacts } from '../imports/record-facts'
import { SetNumbers } from '../imports/set-numbers'
import { advanceStatuses } from '../imports/status'
import { writeFile } from '../imports/write-file'
import { listImportedFiles, replaceImportedFiles } from '../repositories/imported-files'
import { bumpRevision } from '../repositories/revisions'
import { listSetNumbers } from '../repositories/set-facts'
import { forgetPendingChanges } from '../repositories/watches'
import { hasMark, takeMark } from '../repositories/sample'
import { removeSample } from '../sample/remove-sample'
import type { Context } from './context'

const DEFAULT_SOURCE = 'Imported prices'
const UNDATED_LAST = '9999'

export interface ImportProgress {
  step: 'Checking' | 'Importing'
  fileName: string
  /** Files while checking, and rows while importing. */
  done: number
  total: number
}

export interface ImportOptions {
  /** The date (YYYY-MM-DD) of prices whose rows have none. */
  asOf?: string
  /** Credited for prices in our own layouts. */
  source?: string
  /** Also reads the files that were imported before, so that their rows are reported on again. */
  rereads?: boolean
  onProgress?: (progress: ImportProgress) => void
}

export interface ImportReport {
  /** Every file was imported before, so none was read again. */
  isUnchanged: boolean
  files: FileReport[]
}

/** By kind, then oldest first, so that the order of the paths given makes no difference. */
function inWritingOrder(left: CheckedFile, right: CheckedFile): number {
  return (
    LAYOUTS.indexOf(left.table.layout) - LAYOUTS.indexOf(right.table.layout) ||
    (left.pricedAt ?? UNDATED_LAST).localeCompare(right.pricedAt ?? UNDATED_LAST) ||
    left.report.name.localeCompare(right.report.name)
  )
}

async function mergeSetsAgain(
  writeBriefly: WriteBriefly,
  setNumbers: string[],
  now: Date,
): Promise<void> {
  for (const batch of inBatches(setNumbers)) {
    const updates = batch.map((setNumber) => ({ setNumber }))
    await writeBriefly((transaction) => recordFacts(transaction, 'rebrickable', updates, now))
  }
}

async function writeFiles(
  db: Database,
  files: CheckedFile[],
  run: ImportRun,
  onProgress: ImportOptions['onProgress'],
): Promise<void> {
  if (files.some(({ table }) => table.layout.isCatalogue?.(table.header))) await removeSample(db)
  // A true status in place of a made-up one is no news to a watcher.
  const replacesSample = await hasMark(db, 'sample-removal')
  const writeBriefly = briefWrites(db, replacesSample ? forgetPendingChanges : undefined)
  await run.setNumbers.load(db)
  const feedsSets = files.some(({ table }) => table.layout.feedsSets)
  const earlierSets = feedsSets ? await listSetNumbers(db, 'set_facts') : []

  const total = files.reduce((sum, { table }) => sum + table.rowCount, 0)
  for (const file of files.sort(inWritingOrder)) {
    await writeFile(writeBriefly, file, run, () => {
      const done = files.reduce(
        (sum, { report }) => sum + report.importedRows + report.skippedRows,
        0,
      )
      onProgress?.({ step: 'Importing', fileName: file.report.name, done, total })
    })
  }
  await mergeSetsAgain(writeBriefly, earlierSets, run.now)
  if (replacesSample) await takeMark(db, 'sample-removal')
  await bumpRevision(db, 'sets')
  await bumpRevision(db, 'prices')
}

/** Checks every file first, so a refused one changes nothing and the others still go in. */
export async function importFiles(
  { db, now }: Pick<Context, 'db' | 'now'>,
  files: readonly ImportFile[],
  { asOf, source = DEFAULT_SOURCE, rereads, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const run: ImportRun = { now: now(), asOf, source, setNumbers: new SetNumbers() }
  const imported = rereads ? [] : await listImportedFiles(db)
  const plan = await planImport(files, imported, run, (fileName, done) =>
    onProgress?.({ step: 'Checking', fileName, done, total: files.length }),
  )
  const accepted = plan.flatMap(({ checked }) => checked ?? [])
  const withRows = accepted.filter(({ table }) => table.rowCount > 0)
  if (withRows.length > 0) {
    const layouts = accepted.map(({ table }) => table.layout.label)
    // Nothing is on record while it is written, so the run after a kill does it again.
    await replaceImportedFiles(db, layouts, [])
    await writeFiles(db, withRows, run, onProgress)
    const records = plan.flatMap((planned) => recordOf(planned) ?? [])
    await replaceImportedFiles(db, layouts, records)
    await advanceStatuses(db, utcDate(run.now))
  }
  const reports = plan.map(({ report }) => report)
  return { isUnchanged: reports.every((report) => report.isUnchanged), files: reports }
}
