import type { Generated } from 'kysely'

/** The last change to a set or a minifigure, its removal included. Only triggers write these. */
export interface SearchChangeRow {
  sequence: Generated<number>
  subject: 'sets' | 'minifigs'
  id: string
}

export interface SearchTables {
  search_changes: SearchChangeRow
}
