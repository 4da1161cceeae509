import { utcDate } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import {
  type CheckedFile,
  checkFile,
  type ImportRun,
  writeBriefly,
  writeFile,
} from '../imports/checked-file'
import { emptyReport, type FileReport } from '../imports/file-report'
import { fileName, fingerprint, type ImportFile } from '../imports/import-file'
import { LAYOUTS } from '../imports/layouts'
import { recordFacts } from '../imports/record-facts'
import { SetNumbers } from '../imports/set-numbers'
import { forgetLastImport, isLastImport, rememberImport } from '../repositories/last-import'
import { bumpRevision } from '../repositories/revisions'
import { listSetNumbers } from '../repositories/set-facts'
import { finishSampleRemoval, removeSample } from '../sample/remove-sample'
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
  onProgress?: (progress: ImportProgress) => void
}

export interface ImportReport {
  /** These very files were the last thing imported today, so they were not read again. */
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

async function mergeSetsAgain(db: Database, setNumbers: string[], now: Date): Promise<void> {
  for (const batch of inBatches(setNumbers)) {
    const updates = batch.map((setNumber) => ({ setNumber }))
    await writeBriefly(db, (transaction) => recordFacts(transaction, 'rebrickable', updates, now))
  }
}

async function writeFiles(
  db: Database,
  files: CheckedFile[],
  run: ImportRun,
  onProgress: ImportOptions['onProgress'],
): Promise<void> {
  await forgetLastImport(db)
  if (files.some(({ table }) => table.layout.isCatalogue?.(table.header))) await removeSample(db)
  await run.setNumbers.load(db)
  const feedsSets = files.some(({ table }) => table.layout.feedsSets)
  const earlierSets = feedsSets ? await listSetNumbers(db, 'set_facts') : []

  const total = files.reduce((sum, { table }) => sum + table.rowCount, 0)
  for (const file of files.sort(inWritingOrder)) {
    await writeFile(db, file, run, () => {
      const done = files.reduce(
        (sum, { report }) => sum + report.importedRows + report.skippedRows,
        0,
      )
      onProgress?.({ step: 'Importing', fileName: file.report.name, done, total })
    })
  }
  await mergeSetsAgain(db, earlierSets, run.now)
  await finishSampleRemoval(db)
  await bumpRevision(db, 'sets')
  await bumpRevision(db, 'prices')
}

/** Checks every file first, so a refused one changes nothing and the others still go in. */
export async function importFiles(
  { db, now }: Pick<Context, 'db' | 'now'>,
  files: readonly ImportFile[],
  { asOf, source = DEFAULT_SOURCE, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const run: ImportRun = { now: now(), asOf, source, setNumbers: new SetNumbers() }
  const print = await fingerprint(files, [asOf, source, utcDate(run.now)])
  if (print && (await isLastImport(db, print))) return { isUnchanged: true, files: [] }

  const reports: FileReport[] = []
  const accepted: CheckedFile[] = []
  for (const [done, file] of files.entries()) {
    const report = emptyReport(fileName(file))
    reports.push(report)
    onProgress?.({ step: 'Checking', fileName: report.name, done, total: files.length })
    const checked = await checkFile(file, report, run)
    if (checked && checked.table.rowCount > 0) accepted.push(checked)
  }
  if (accepted.length > 0) await writeFiles(db, accepted, run, onProgress)
  if (print && reports.every(({ refusal }) => refusal === null)) await rememberImport(db, print)
  return { isUnchanged: false, files: reports }
}
