import { setImmediate as nextTurn } from 'node:timers/promises'
import { NameIndex, type Searchable } from '@set-tracker/domain'
import { Mutex } from 'async-mutex'
import type { Database } from '../db/database'
import { listSearchChanges, type SearchableSet } from '../repositories/search-changes'

/** A few milliseconds' work, after which other requests get their turn. */
const CHANGES_PER_TURN = 250
/** An import writes faster than its rows can be indexed, and searches may trail it by this much. */
const MAX_LAG_MS = 400

export interface SearchIndexes {
  sets: NameIndex<SearchableSet>
  minifigs: NameIndex<Searchable>
}

/** Gives the indexes with every committed change, whoever made it. Only a flood of them may lag. */
export function followCatalogue(db: Database): () => Promise<SearchIndexes> {
  const indexes: SearchIndexes = { sets: new NameIndex(), minifigs: new NameIndex() }
  const oneAtATime = new Mutex()
  let lastApplied = 0
  let lastCurrentAt = -Infinity
  let backlog: Promise<void> | null = null

  /** Resolves to whether more changes are waiting. */
  async function applyNextChanges(): Promise<boolean> {
    const readAt = performance.now()
    const changes = await listSearchChanges(db, lastApplied, CHANGES_PER_TURN)
    for (const { sequence, subject, id, entry } of changes) {
      if (entry) indexes[subject].put(entry)
      else indexes[subject].remove(id)
      lastApplied = sequence
    }
    if (changes.length === CHANGES_PER_TURN) return true
    lastCurrentAt = readAt
    return false
  }

  async function clearBacklog(): Promise<void> {
    do await nextTurn()
    while (await oneAtATime.runExclusive(applyNextChanges))
  }

  return async () => {
    while (await oneAtATime.runExclusive(applyNextChanges)) {
      // A fault here comes again in a search's own read, which reports it.
      backlog ??= clearBacklog()
        .catch(() => undefined)
        .finally(() => (backlog = null))
      if (performance.now() - lastCurrentAt < MAX_LAG_MS) break
      await backlog
    }
    return indexes
  }
}
