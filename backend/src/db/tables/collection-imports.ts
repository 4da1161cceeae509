import type { ColumnType } from 'kysely'

export interface CollectionImportRow {
  user_id: string
  id: string
  /** The file's name, where the client gave one. */
  name: string | null
  /** A hash of the file's bytes. */
  fingerprint: string
  imported_at: string
}

export interface CollectionImportsTables {
  collection_imports: CollectionImportRow
  owned_items: {
    /** The import that added the item, if one did. */
    import_id: ColumnType<string | null, string | undefined, never>
  }
}
