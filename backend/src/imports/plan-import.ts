import { version } from '../../../package.json'
import type { ImportedFileRow } from '../db/tables/catalogue'
import { type CheckedFile, checkFile, type ImportRun } from './checked-file'
import { emptyReport, type FileReport } from './file-report'
import { fileName, fingerprint, type ImportFile, pricedAt } from './import-file'

const NEVER_MET_TERMS = 'read again'

export interface PlannedFile {
  file: ImportFile
  report: FileReport
  /** Of its name and bytes, and of the release that reads them. Null when it cannot be read. */
  fingerprint: string | null
  /** What its prices depend on besides its bytes. */
  priceTerms: string
  /** Null for a file that is unchanged or refused. */
  checked: CheckedFile | null
}

/**
 * Checks the files that need importing. Within a layout the latest import wins, so a file is passed
 * over only when this run's files of its layout are exactly the ones that were imported last.
 */
export async function planImport(
  files: readonly ImportFile[],
  imported: readonly ImportedFileRow[],
  run: ImportRun,
  onCheck: (name: string, index: number) => void,
): Promise<PlannedFile[]> {
  const plan: PlannedFile[] = []
  for (const file of files) {
    plan.push({
      file,
      report: emptyReport(fileName(file)),
      fingerprint: await fingerprint([{ ...file, lastModified: null }], version),
      priceTerms: JSON.stringify([pricedAt(file, run.asOf), run.source]),
      checked: null,
    })
  }
  const isRecordOf = (row: ImportedFileRow, { fingerprint, priceTerms }: PlannedFile): boolean =>
    row.fingerprint === fingerprint && (row.price_terms ?? priceTerms) === priceTerms
  const knownLayout = (planned: PlannedFile): string | undefined =>
    imported.find((row) => isRecordOf(row, planned))?.layout
  const check = async (planned: PlannedFile): Promise<void> => {
    onCheck(planned.report.name, plan.indexOf(planned))
    planned.checked = await checkFile(planned.file, planned.report, run)
  }

  for (const planned of plan) if (!knownLayout(planned)) await check(planned)
  const absent = imported.filter((row) => !plan.some((planned) => isRecordOf(row, planned)))
  const changedLayouts = new Set([
    ...plan.map(({ checked }) => checked?.table.layout.label),
    ...absent.map(({ layout }) => layout),
  ])
  for (const planned of plan) {
    const layout = knownLayout(planned)
    if (layout && changedLayouts.has(layout)) await check(planned)
    else if (layout) Object.assign(planned.report, { layout, isUnchanged: true })
  }
  return plan
}

/** What to remember of a file that was written. */
export function recordOf({
  checked,
  report,
  fingerprint,
  priceTerms,
}: PlannedFile): ImportedFileRow | null {
  if (!checked || !fingerprint) return null
  const { label: layout, amountColumns } = checked.table.layout
  if (!amountColumns) return { fingerprint, layout, price_terms: null }
  // Prices that were left out for their date may be sound on a later day.
  const isWhole = report.refusal === null && report.skippedRows === 0
  return { fingerprint, layout, price_terms: isWhole ? priceTerms : NEVER_MET_TERMS }
}
