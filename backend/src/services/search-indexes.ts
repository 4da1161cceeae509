import { setImmediate as nextTurn } from 'node:timers/promises'
import { NameIndex, type Searchable } from '@set-tracker/domain'
import { Mutex } from 'async-mutex'
import type { Database } from '../db/database'
import { listSearchChanges, type SearchableSet } from '../repositories/search-changes'

/** A few milliseconds' work, after which other requests get their turn. */
const CHANGES_PER_TURN = 250

export interface SearchIndexes {
  sets: NameIndex<SearchableSet>
  minifigs: NameIndex<Searchable>
}

/** Gives the indexes with every change that was committed before the call, whoever made it. */
export function followCatalogue(db: Database): () => Promise<SearchIndexes> {
  const indexes: SearchIndexes = { sets: new NameIndex(), minifigs: new NameIndex() }
  const oneAtATime = new Mutex()
  let lastApplied = 0

  async function catchUp(): Promise<SearchIndexes> {
    for (;;) {
      const changes = await listSearchChanges(db, lastApplied, CHANGES_PER_TURN)
      for (const { sequence, subject, id, entry } of changes) {
        if (entry) indexes[subject].put(entry)
        else indexes[subject].remove(id)
        lastApplied = sequence
      }
      if (changes.length < CHANGES_PER_TURN) return indexes
      await nextTurn()
    }
  }
  return () => oneAtATime.runExclusive(catchUp)
}
