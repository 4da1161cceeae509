import type { Insertable } from 'kysely'
import type { Tables } from '../../db/tables'
import {
  deleteLinesBefore,
  type InventoryLine,
  type LineTable,
  writeInventoryLines,
} from '../../repositories/inventory-lines'
import { type CatalogueTable, upsertRows } from '../../repositories/upsert'
import type { Row } from '../table/row'
import { readId, readImageUrl } from './cells'
import type { FileScope, Layout } from './layout'
import { type FactsEntry, writeFacts } from './write-facts'

const UNKNOWN_COLOR_ID = -1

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
    read,
    write: (transaction, rows) => upsertRows(transaction, table, rows),
  }
}

function lineTable<Table extends LineTable>(
  table: Table,
  columns: string[],
  readItem: (row: Row, file: FileScope) => Partial<InventoryLine<Table>> | null,
): Layout<InventoryLine> {
  return {
    label: `Rebrickable's ${table}`,
    matches: (header) => header.hasAll('inventory_id', 'quantity', ...columns),
    feedsSets: table === 'inventory_minifigs',
    read(row, file) {
      const item = readItem(row, file)
      const inventory_id = readNumber(row, 'inventory_id')
      const quantity = readNumber(row, 'quantity')
      if (!item || quantity === 0) return null
      return { inventory_id, quantity, import_stamp: file.stamp, ...item }
    },
    write(transaction, lines, file) {
      for (const line of lines) file.inventoriesSeen.add(line.inventory_id)
      return writeInventoryLines(transaction, table, lines)
    },
    finish: (db, file) => deleteLinesBefore(db, table, [...file.inventoriesSeen], file.stamp),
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
  lineTable('inventory_minifigs', ['fig_num'], (row) => ({ fig_id: readId(row, 'fig_num') })),
  lineTable('inventory_sets', ['set_num'], (row, file) => ({
    set_number: file.setNumbers.spell(readId(row, 'set_num')),
  })),
  lineTable('inventory_parts', ['part_num', 'color_id'], (row) =>
    row.flag('is_spare')
      ? null
      : {
          part_id: readId(row, 'part_num'),
          color_id: readColorId(row, 'color_id'),
          image_url: readImageUrl(row, 'img_url'),
        },
  ),
  sets,
  unusedTable,
]
