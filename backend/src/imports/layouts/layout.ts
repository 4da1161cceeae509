import type { Database } from '../../db/database'
import type { SetNumbers } from '../set-numbers'
import type { Header } from '../table/header'
import type { TableLayout } from '../table/read-table'
import type { Row } from '../table/row'

/** What a layout knows about, and can report on, the file being imported. */
export interface FileScope {
  now: Date
  /** The instant of prices whose rows have no date. */
  pricedAt: string | null
  /** Credited for prices whose rows name no source. */
  source: string
  setNumbers: SetNumbers
  /** Reports on a row that is still imported. */
  note: (line: number, reason: string) => void
  /** Reports that a part of the file was refused. */
  refuse: (reason: string) => void
}

export interface Layout<Entry = unknown> extends TableLayout {
  label: string
  /** Whether the file lists sets, and so takes the sample's place. */
  isCatalogue?(header: Header): boolean
  /** Sets take their theme and minifigure count from such a table. */
  feedsSets?: boolean
  /** More than usual for rows that are quick to write, since each commit waits for the disk. */
  rowsPerTransaction?: number
  /** The id of the list that a row is part of. `write` gets all of a list's entries at once. */
  listOf?(row: Row): number | null
  /** Gives null for a sound row with nothing to store, and throws a RowError for a bad one. */
  read(row: Row, file: FileScope): Entry | null
  write(transaction: Database, entries: Entry[], file: FileScope): Promise<void>
}
