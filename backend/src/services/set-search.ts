import type { EndpointReply, setsApi, SetSearch } from '@set-tracker/domain'
import type { Database } from '../db/database'
import { findSetSummaries } from '../repositories/set-summaries'
import { listSetNumbersByStatus, type SearchableSet } from '../repositories/sets'
import type { NameIndex } from './name-index'
import { takePage } from './paging'

export async function searchSets(
  db: Database,
  index: NameIndex<SearchableSet>,
  { q = '', theme, year, status, cursor }: SetSearch,
): Promise<EndpointReply<typeof setsApi.searchSets>> {
  const { byNumber, byName } = index.find(q)
  const matches = [
    ...byNumber,
    ...byName.filter((set) => !set.isMerchandise),
    ...byName.filter((set) => set.isMerchandise),
  ]
  // A status can be edited in the database with no new revision, so the index does not hold it.
  const withStatus = status && new Set(await listSetNumbersByStatus(db, status))
  const shown = matches.filter(
    (set) =>
      (theme === undefined || set.theme === theme) &&
      (year === undefined || set.year === year) &&
      (!withStatus || withStatus.has(set.id)),
  )

  const { items, nextCursor } = takePage(shown, cursor)
  const summaries = await findSetSummaries(
    db,
    items.map((set) => set.id),
  )
  return {
    items: items.flatMap((set) => summaries.get(set.id) ?? []),
    nextCursor,
    total: shown.length,
    hiddenByFilters: q.trim() === '' ? 0 : matches.length - shown.length,
  }
}

export function listSetFilters({
  entries,
}: NameIndex<SearchableSet>): EndpointReply<typeof setsApi.getSetFilters> {
  return {
    themes: [...new Set(entries.flatMap((set) => set.theme ?? []))].sort(
      new Intl.Collator('en').compare,
    ),
    years: [...new Set(entries.flatMap((set) => set.year ?? []))].sort((a, b) => b - a),
  }
}
