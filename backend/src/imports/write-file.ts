import type { WriteBriefly } from './brief-writes'
import { type CheckedFile, type ImportRun, readEntry, scopeFor } from './checked-file'

const USUAL_ROWS_PER_TRANSACTION = 1000

/** Holds each list's entries back until its last row, so that no list is ever stored in part. */
function wholeLists(
  listEnds: ReadonlyMap<number, number>,
): (listId: number, line: number, entry: unknown) => unknown[] {
  const open = new Map<number, unknown[]>()
  return (listId, line, entry) => {
    const entries = open.get(listId) ?? []
    if (entry !== null) entries.push(entry)
    if (listEnds.get(listId) === line) {
      open.delete(listId)
      return entries
    }
    open.set(listId, entries)
    return []
  }
}

export async function writeFile(
  writeBriefly: WriteBriefly,
  file: CheckedFile,
  run: ImportRun,
  onBatch: () => void,
): Promise<void> {
  const { layout, batches } = file.table
  const scope = scopeFor(file, run)
  const completedBy = wholeLists(file.listEnds)
  const batchSize = layout.rowsPerTransaction ?? USUAL_ROWS_PER_TRANSACTION
  const ready: unknown[] = []
  const flush = async (): Promise<void> => {
    const entries = ready.splice(0)
    if (entries.length > 0) {
      await writeBriefly((transaction) => layout.write(transaction, entries, scope))
    }
    onBatch()
  }

  for await (const rows of batches()) {
    for (const row of rows) {
      const entry = readEntry(file, row, scope)
      const listId = layout.listOf?.(row) ?? null
      if (listId !== null) for (const each of completedBy(listId, row.line, entry)) ready.push(each)
      else if (entry !== null) ready.push(entry)
      if (ready.length >= batchSize) await flush()
    }
  }
  await flush()
}
