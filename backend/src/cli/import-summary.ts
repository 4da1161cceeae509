import { formatCount } from '@set-tracker/domain'
import type { FileReport } from '../imports/file-report'
import type { ImportReport } from '../services/catalogue-import'

const NOTES_SHOWN = 5

function problemLines(
  { name, skipped, skippedRows, notes }: FileReport,
  notesShown: number,
): string[] {
  const lines = skipped.map(({ line, reason }) => `${name}, line ${line}: skipped. ${reason}`)
  if (skippedRows > skipped.length) {
    lines.push(`${name}: ${formatCount(skippedRows - skipped.length, 'more row')} skipped.`)
  }
  for (const { line, reason } of notes.slice(0, notesShown)) {
    lines.push(`${name}, line ${line}: ${reason}`)
  }
  if (notes.length > notesShown)
    lines.push(
      `${name}: more remarks follow from line ${notes[notesShown]?.line}. List them with --verbose.`,
    )
  return lines
}

function outcome({ layout, importedRows, skippedRows, refusal }: FileReport): string {
  if (refusal !== null && importedRows === 0) return 'refused'
  const skipped = skippedRows > 0 ? `, ${skippedRows} skipped` : ''
  return `${formatCount(importedRows, 'row')} of ${layout}${skipped}`
}

/** Prints what an import did, and sets a failing exit code if anything was refused. */
export function printImportReport({ isUnchanged, files }: ImportReport, isVerbose = false): void {
  if (isUnchanged) {
    console.log('Nothing to do: these files have not changed since the last import.')
    return
  }
  for (const line of files.flatMap((file) =>
    problemLines(file, isVerbose ? Infinity : NOTES_SHOWN),
  ))
    console.log(line)

  const width = Math.max(...files.map(({ name }) => name.length))
  for (const file of files) console.log(`${file.name.padEnd(width)}  ${outcome(file)}`)
  const imported = files.reduce((sum, file) => sum + file.importedRows, 0)
  const skipped = files.reduce((sum, file) => sum + file.skippedRows, 0)
  console.log(`Imported ${formatCount(imported, 'row')} and skipped ${skipped}.`)

  for (const { name, refusal } of files.filter((file) => file.refusal !== null)) {
    console.error(`set-tracker: ${name}: ${refusal}`)
    process.exitCode = 1
  }
}
