import type { SetSummary } from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import type { Database } from '../db/database'
import { readCatalogueRevision } from '../repositories/revisions'
import { findSetSummaries } from '../repositories/set-summaries'

/** About 2 kB each. */
const MAX_SETS_KEPT = 30_000

export type FindPricedSets = (
  db: Database,
  setNumbers: readonly string[],
) => Promise<Map<string, SetSummary>>

/** `findSetSummaries` with a memory, since collections have most of their sets in common. */
export function rememberPricedSets(): FindPricedSets {
  const remembered = new LRUCache<string, { revision: number; set: SetSummary }>({
    max: MAX_SETS_KEPT,
  })
  return async (db, setNumbers) => {
    const revision = await readCatalogueRevision(db)
    const sets = new Map<string, SetSummary>()
    for (const setNumber of setNumbers) {
      const known = remembered.get(setNumber)
      if (known?.revision === revision) sets.set(setNumber, known.set)
    }
    const missing = setNumbers.filter((setNumber) => !sets.has(setNumber))
    for (const [setNumber, set] of await findSetSummaries(db, missing)) {
      remembered.set(setNumber, { revision, set })
      sets.set(setNumber, set)
    }
    return sets
  }
}
