import type { SetSummary } from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import type { Database } from '../db/database'
import { readRevision } from '../repositories/revisions'
import { findSetSummaries } from '../repositories/set-summaries'

/** About 2 kB each. */
const MAX_SETS_KEPT = 30_000

/** Changes with every write to a set, a retail price or a quote. */
export async function readCatalogueVersion(db: Database): Promise<string> {
  return `${await readRevision(db, 'sets')} ${await readRevision(db, 'prices')}`
}

export type FindPricedSets = (
  db: Database,
  setNumbers: readonly string[],
) => Promise<Map<string, SetSummary>>

/** `findSetSummaries` with a memory, since collections have most of their sets in common. */
export function rememberPricedSets(): FindPricedSets {
  const remembered = new LRUCache<string, { version: string; set: SetSummary }>({
    max: MAX_SETS_KEPT,
  })
  return async (db, setNumbers) => {
    const version = await readCatalogueVersion(db)
    const sets = new Map<string, SetSummary>()
    for (const setNumber of setNumbers) {
      const known = remembered.get(setNumber)
      if (known?.version === version) sets.set(setNumber, known.set)
    }
    const missing = setNumbers.filter((setNumber) => !sets.has(setNumber))
    for (const [setNumber, set] of await findSetSummaries(db, missing)) {
      remembered.set(setNumber, { version, set })
      sets.set(setNumber, set)
    }
    return sets
  }
}
