import type { Database } from '../../db/database'
import type { FactOrigin } from '../../db/tables/catalogue'
import type { SetFacts } from '../merge-facts'
import { recordFacts } from '../record-facts'
import type { FileScope } from './layout'

export interface FactsEntry {
  line: number
  setNumber: string
  facts: SetFacts
}

export async function writeFacts(
  transaction: Database,
  origin: FactOrigin,
  entries: readonly FactsEntry[],
  file: FileScope,
): Promise<void> {
  const updates = entries.map((entry) => ({
    ...entry,
    setNumber: file.setNumbers.spell(entry.setNumber),
  }))
  const listed = await recordFacts(transaction, origin, updates, file.now)
  for (const { line, setNumber } of updates) {
    if (listed.has(setNumber)) file.setNumbers.listed.add(setNumber)
    else file.note(line, `Set ${setNumber} is new and needs a name. It shows once it has one.`)
  }
}
