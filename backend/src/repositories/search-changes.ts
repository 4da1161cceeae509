import type { Searchable, SetStatus } from '@set-tracker/domain'
import type { Selectable } from 'kysely'
import type { Database } from '../db/database'
import type { SearchChangeRow } from '../db/tables/search'

export interface SearchableSet extends Searchable {
  status: SetStatus | null
}

export interface SearchChange extends Selectable<SearchChangeRow> {
  /** As it now stands, or null once it is removed. */
  entry: SearchableSet | null
}

/** The changes after the one numbered `sequence`, oldest first. */
export async function listSearchChanges(
  db: Database,
  sequence: number,
  limit: number,
): Promise<SearchChange[]> {
  const rows = await db
    .selectFrom('search_changes')
    .leftJoin('sets', (join) => join.onRef('set_number', '=', 'id').on('subject', '=', 'sets'))
    .leftJoin('minifigs', (join) => join.onRef('fig_id', '=', 'id').on('subject', '=', 'minifigs'))
    .select(['sequence', 'subject', 'id', 'theme', 'year', 'sets.pieces', 'status'])
    .select(({ fn }) => ['is_merchandise', fn.coalesce('sets.name', 'minifigs.name').as('name')])
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(limit)
    .execute()
  return rows.map(
    ({ sequence, subject, id, name, theme, year, pieces, status, is_merchandise }) => ({
      sequence,
      subject,
      id,
      entry:
        name === null
          ? null
          : { id, name, theme, year, pieces, status, isMerchandise: is_merchandise === 1 },
    }),
  )
}
