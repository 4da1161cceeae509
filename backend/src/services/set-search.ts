import {
  type EndpointReply,
  type NameIndex,
  passesFilters,
  type setsApi,
  type SetSearch,
} from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { SearchableSet } from '../repositories/search-changes'
import { findSetSummaries } from '../repositories/set-summaries'
import { cursorAfter, pageAt } from './paging'

export async function searchSets(
  db: Database,
  index: NameIndex<SearchableSet>,
  { q = '', cursor, theme, year, status }: SetSearch,
): Promise<EndpointReply<typeof setsApi.searchSets>> {
  const { entries, total, hiddenByFilter } = index.search(q, {
    ...pageAt(cursor),
    filter: (set) => passesFilters(set, { theme, year, status }),
  })
  const setNumbers = entries.map(({ id }) => id)
  const summaries = await findSetSummaries(db, setNumbers)
  return {
    items: setNumbers.flatMap((setNumber) => summaries.get(setNumber) ?? []),
    nextCursor: cursorAfter(cursor, total),
    total,
    hiddenByFilters: hiddenByFilter,
  }
}

export function listSetFilters(
  index: NameIndex<SearchableSet>,
): EndpointReply<typeof setsApi.getSetFilters> {
  const themes = new Set<string>()
  const years = new Set<number>()
  index.forEach(({ theme, year }) => {
    if (theme) themes.add(theme)
    if (year) years.add(year)
  })
  return {
    themes: [...themes].sort(new Intl.Collator('en').compare),
    years: [...years].sort((a, b) => b - a),
  }
}
