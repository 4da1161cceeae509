import type { Insertable } from 'kysely'
import type { Tables } from '../../db/tables'
import type { InventoryLine, LineTable } from '../../repositories/inventory-lines'
import { type CatalogueTable, upsertRows } from '../../repositories/upsert'
import { recordInventories } from '../record-inventories'
import { RowError } from '../table/errors'
import type { Row } from '../table/row'
import { readId, readImageUrl } from './cells'
import type { FileScope, Layout } from './layout'
import { type FactsEntry, writeFacts } from './write-facts'

const UNKNOWN_COLOR_ID = -1
const PLAIN_ROWS_PER_TRANSACTION = 10_000

const readName = (row: Row): string => row.singleLine('name') ?? row.missing('name')
const readNumber = (row: Row, column: string): number => row.integer(column) ?? row.missing(column)

export function readColorId(row: Row, column: string): number {
  return row.integer(column, UNKNOWN_COLOR_ID) ?? row.missing(column)
}

function plainTable<Table extends CatalogueTable>(
  table: Table,
  columns: string[],
  read: (row: Row, file: FileScope) => Insertable<Tables[Table]>,
): Layout<Insertable<Tables[Table]>> {
  return {
    label: `Rebrickable's ${table}`,
    matches: (header) => header.hasAll(...columns),
    feedsSets: table === 'themes' || table === 'inventories',
    // A server's searches wait when a transaction brings more minifigures than it can soon index.
    rowsPerTransaction: table === 'minifigs' ? undefined : PLAIN_ROWS_PER_TRANSACTION,
    read,
    write: (transaction, rows) => upsertRows(transaction, table, rows),
  }
}

const readInventoryId = (row: Row): number => readNumber(row, 'inventory_id')
const readQuantity = (row: Row): number => readNumber(row, 'quantity')

function inventoryIdIfSound(row: Row): number | null {
  try {
    return readInventoryId(row)
  } catch (error) {
    if (error instanceof RowError) return null
    throw error
  }
}

function lineTable<Table extends LineTable>(
  table: Table,
  columns: string[],
  read: (row: Row, file: FileScope) => Tables[Table] | null,
): Layout<InventoryLine> {
  return {
    label: `Rebrickable's ${table}`,
    matches: (header) => header.hasAll('inventory_id', 'quantity', ...columns),
    feedsSets: table === 'inventory_minifigs',
    rowsPerTransaction: PLAIN_ROWS_PER_TRANSACTION,
    listOf: inventoryIdIfSound,
    read,
    write: (transaction, lines) => recordInventories(transaction, table, lines),
  }
}

const sets: Layout<FactsEntry> = {
  label: "Rebrickable's sets",
  matches: (header) => header.hasAll('set_num', 'name', 'theme_id'),
  isCatalogue: () => true,
  read: (row) => ({
    line: row.line,
    setNumber: readId(row, 'set_num'),
    facts: {
      name: row.singleLine('name'),
      themeId: row.integer('theme_id'),
      year: row.integer('year') || null,
      pieces: row.integer('num_parts') || null,
      imageUrl: readImageUrl(row, 'img_url'),
    },
  }),
  write: (transaction, entries, file) => writeFacts(transaction, 'rebrickable', entries, file),
}

/** The dump has these too, and a folder that holds them is not at fault. */
const unusedTable: Layout<never> = {
  label: 'a Rebrickable table that is not needed',
  matches: (header) =>
    header.hasAll('element_id', 'part_num') ||
    header.hasAll('rel_type', 'child_part_num') ||
    (header.hasAll('id', 'name') && header.names.length === 2),
  read: () => null,
  write: () => Promise.resolve(),
}

export const rebrickableLayouts: Layout[] = [
  plainTable('themes', ['id', 'name', 'parent_id'], (row) => ({
    theme_id: readNumber(row, 'id'),
    name: readName(row),
    parent_id: row.integer('parent_id'),
  })),
  plainTable('colors', ['id', 'name', 'rgb'], (row) => ({
    color_id: readColorId(row, 'id'),
    name: readName(row),
  })),
  plainTable('parts', ['part_num', 'name'], (row) => ({
    part_id: readId(row, 'part_num'),
    name: readName(row),
  })),
  plainTable('minifigs', ['fig_num', 'name'], (row) => ({
    fig_id: readId(row, 'fig_num'),
    name: readName(row),
    pieces: row.integer('num_parts'),
    image_url: readImageUrl(row, 'img_url'),
  })),
  plainTable('inventories', ['id', 'version', 'set_num'], (row, file) => ({
    inventory_id: readNumber(row, 'id'),
    owner_id: file.setNumbers.spell(readId(row, 'set_num')),
    version: readNumber(row, 'version'),
  })),
  lineTable('inventory_minifigs', ['fig_num'], (row) => ({
    inventory_id: readInventoryId(row),
    fig_id: readId(row, 'fig_num'),
    quantity: readQuantity(row),
  })),
  lineTable('inventory_sets', ['set_num'], (row, file) => ({
    inventory_id: readInventoryId(row),
    set_number: file.setNumbers.spell(readId(row, 'set_num')),
    quantity: readQuantity(row),
  })),
  lineTable('inventory_parts', ['part_num', 'color_id'], (row) =>
    row.flag('is_spare')
      ? null
      : {
          inventory_id: readInventoryId(row),
          part_id: readId(row, 'part_num'),
          color_id: readColorId(row, 'color_id'),
          quantity: readQuantity(row),
          image_url: readImageUrl(row, 'img_url'),
        },
  ),
  sets,
  unusedTable,
]
