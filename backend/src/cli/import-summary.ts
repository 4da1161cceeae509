import { formatCount } from '@set-tracker/domain'
import type { FileReport, RowProblem } from '../imports/file-report'
import type { ImportReport } from '../services/catalogue-import'

const PROBLEMS_SHOWN = { skipped: 50, notes: 3 }

function listing(name: string, problems: RowProblem[], most: number, prefix = ''): string[] {
  return problems
    .slice(0, most)
    .map(({ line, reason }) => `${name}, line ${line}: ${prefix}${reason}`)
}

function problemLines({ name, skipped, notes }: FileReport, isVerbose: boolean): string[] {
  return [
    ...listing(name, notes, isVerbose ? Infinity : PROBLEMS_SHOWN.notes),
    ...listing(name, skipped, isVerbose ? Infinity : PROBLEMS_SHOWN.skipped, 'skipped. '),
  ]
}

function outcome({ layout, isUnchanged, importedRows, skippedRows, refusal }: FileReport): string {
  if (isUnchanged) return 'unchanged'
  if (refusal !== null && importedRows === 0) return 'refused'
  const skipped = skippedRows > 0 ? `, ${skippedRows} skipped` : ''
  return `${formatCount(importedRows, 'row')} of ${layout}${skipped}`
}

/** Prints what an import did, with what matters most last. A refusal sets a failing exit code. */
export function printImportReport({ isUnchanged, files }: ImportReport, isVerbose = false): void {
  if (isUnchanged) {
    console.log('Nothing to do: these files have not changed since the last import.')
    return
  }
  const problems = files.flatMap((file) => problemLines(file, isVerbose))
  for (const line of problems) console.log(line)
  if (problems.length < files.flatMap((file) => problemLines(file, true)).length) {
    console.log('There are more. Run the command again with --verbose to list them.')
  }
  if (problems.length > 0) console.log()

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
