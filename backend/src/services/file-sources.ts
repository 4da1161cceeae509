import { formatCount } from '@set-tracker/domain'
import { Mutex } from 'async-mutex'
import type { FileReport } from '../imports/file-report'
import { fileName } from '../imports/import-file'
import { listFileVersions, saveFileVersion } from '../repositories/source-files'
import { type FetchedFile, withChangedFiles } from '../sources/changed-files'
import { withoutSecrets } from '../sources/credentials'
import { oneLine, SourceError } from '../sources/source-error'
import type { FileSource } from '../sources/sources-file'
import { importFiles, type ImportReport } from './catalogue-import'
import type { Context } from './context'
import { recordRun } from './source-runs'

const UNCHANGED = 'unchanged'

/** Sources download side by side and import in turn, which keeps memory to one import's. */
const importTurn = new Mutex()

export interface FileSourceOptions {
  asOf?: string
  onImported?: (report: ImportReport) => void
}

export function requireNoRefusal({ auth }: FileSource, reports: readonly FileReport[]): void {
  const refusals = reports.flatMap(({ name, refusal }) => (refusal ? `${name}: ${refusal}` : []))
  if (refusals.length > 0) throw new SourceError(oneLine(withoutSecrets(refusals.join(' '), auth)))
}

function summarise(reports: readonly FileReport[]): string {
  const imported = reports.reduce((sum, { importedRows }) => sum + importedRows, 0)
  const skipped = reports.reduce((sum, { skippedRows }) => sum + skippedRows, 0)
  return `${formatCount(imported, 'row')} from ${formatCount(reports.length, 'file')}, ${skipped} skipped`
}

async function importChanged(
  context: Context,
  source: FileSource,
  changed: FetchedFile[],
  { asOf, onImported }: FileSourceOptions,
): Promise<string> {
  if (changed.length === 0) return UNCHANGED
  const files = changed.map(({ file }) => file)
  const report = await importTurn.runExclusive(() =>
    importFiles(context, files, { asOf, source: source.name }),
  )
  onImported?.(report)

  // Only now, so that an import which was killed or refused is done again.
  const refused = report.files.filter(({ refusal }) => refusal !== null).map(({ name }) => name)
  for (const { file, version } of changed) {
    if (!refused.includes(fileName(file))) await saveFileVersion(context.db, source.name, version)
  }
  requireNoRefusal(source, report.files)
  return report.isUnchanged ? UNCHANGED : summarise(report.files)
}

/** Imports the source's files that have changed since they were last imported, and says how it went. */
export function importFileSource(
  context: Context,
  source: FileSource,
  options: FileSourceOptions = {},
): Promise<string> {
  return recordRun(context, source, async () => {
    const versions = await listFileVersions(context.db, source.name)
    const known = new Map(versions.map((version) => [version.locationHash, version]))
    return withChangedFiles(source, context.settings.dataDir, known, (changed) =>
      importChanged(context, source, changed, options),
    )
  })
}
