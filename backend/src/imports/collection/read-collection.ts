import {
  type FileReading,
  type ImportedItem,
  type ImportOptions,
  type ItemCondition,
  type LineReport,
  type SkippedLine,
  toAmountOrNull,
} from '@set-tracker/domain'
import { inTurns } from '../../db/in-turns'
import { RowError } from '../table/errors'
import { chooseSet, OpenVariantError } from './choose-set'
import { readCondition } from './conditions'
import { readCopies, shareTotal } from './copies'
import { DateReader } from './dates'
import type { Line } from './line'
import { mapColumns, type MappedSheet } from './map-columns'
import type { Sheet } from './open-sheet'
import { PriceReader } from './prices'
import type { SetCatalogue } from './set-catalogue'

const USUAL_CONDITION: ItemCondition = 'built'
const LONGEST_SHOWN = 40

export interface CollectionFile {
  /** The items of each line that could be read. */
  lines: ImportedItem[][]
  skipped: SkippedLine[]
  warnings: LineReport[]
  reading: FileReading
}

interface Reader {
  sheet: MappedSheet
  sets: SetCatalogue
  options: ImportOptions
  prices: PriceReader
  dates: DateReader
  linesWithoutCondition: number
}

function readLineCondition(line: Line, reader: Reader): ItemCondition {
  const cell = line.text('condition')
  const stated = cell === null ? null : readCondition(cell, reader.sheet.nameOf('condition'))
  if (stated) return stated
  reader.linesWithoutCondition++
  if (cell === null) return reader.options.condition ?? USUAL_CONDITION
  if (!reader.options.condition) {
    throw line.wrong('condition', 'is not sealed, built or used: choose one for it (condition)')
  }
  line.keepInNotes('condition', 'is not sealed, built or used')
  return reader.options.condition
}

function readItems(line: Line, reader: Reader): ImportedItem[] {
  line.row.checkWidth()
  const copies = readCopies(line, reader.sheet)
  const { set, variantsOf } = chooseSet(line, reader.sets, reader.options)
  const { currency, minor, isTotal } = reader.prices.read(line)
  const purchaseDate = reader.dates.read(line)
  const needsCondition = copies.some(({ condition }) => condition === null)
  const lineCondition = needsCondition ? readLineCondition(line, reader) : USUAL_CONDITION
  const notes = line.notes()

  const lots =
    isTotal && minor !== null
      ? shareTotal(copies, minor)
      : copies.map((lot) => ({ ...lot, minorEach: minor }))
  if (lots.length > copies.length) {
    line.warnings.push(
      'The total does not divide evenly, so the copies are split to keep it exact.',
    )
  }
  return lots.map(({ condition, quantity, minorEach }) => ({
    line: line.row.line,
    setNumber: set.setNumber,
    name: set.name,
    variantsOf,
    condition: condition ?? lineCondition,
    quantity,
    purchasePrice: toAmountOrNull(minorEach, currency),
    currency,
    purchaseDate,
    notes,
  }))
}

/** What a file with no header may hold, and was not read. */
function warnOfUnread(
  { columns, fields, lines }: MappedSheet,
  options: ImportOptions,
): LineReport[] {
  const line = lines[0]?.row.line ?? 1
  const read = Object.values(fields)
  const unread = columns.filter(({ number, sample }) => sample[0] && !read.includes(number))
  const numbers = unread.map(({ number }) => number).join(', ')
  const reasons = [
    line > 1 && 'The first set number is on this line, so the lines above it were not read.',
    unread.length > 0 &&
      !options.columns &&
      `No header was found, so these columns were not read: ${numbers}. Choose what they hold (columns).`,
  ]
  return reasons.flatMap((reason) => (reason ? [{ line, reason }] : []))
}

/** Turns a sheet's rows into items. A line that cannot be read is skipped, with its reason. */
export async function readCollectionFile(
  file: Sheet,
  sets: SetCatalogue,
  options: ImportOptions,
  { currency, now }: { currency: string; now: Date },
): Promise<CollectionFile> {
  const sheet = mapColumns(file, sets, options.columns ?? {})
  const prices = new PriceReader(sheet, options, currency)
  const dates = new DateReader(sheet, options, now)
  const reader = { sheet, sets, options, prices, dates, linesWithoutCondition: 0 }

  const lines: ImportedItem[][] = []
  const skipped: SkippedLine[] = []
  const warnings = file.hasHeader ? [] : warnOfUnread(sheet, options)
  function readLine(each: Line): void {
    const { line } = each.row
    try {
      lines.push(readItems(each, reader))
      warnings.push(...each.warnings.map((reason) => ({ line, reason })))
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      const variantsOf = error instanceof OpenVariantError ? error.variantsOf : undefined
      skipped.push({ line, reason: error.message, variantsOf })
    }
  }
  for await (const batch of inTurns(sheet.lines)) batch.forEach(readLine)

  const open = new Set([...lines.flat(), ...skipped].flatMap((each) => each.variantsOf ?? []))
  const reading = {
    columns: sheet.columns.map(({ name, sample }) => ({
      name: name.slice(0, LONGEST_SHOWN),
      example: sample[0]?.slice(0, LONGEST_SHOWN) ?? '',
    })),
    fields: sheet.fields,
    dateOrder: dates.dateOrder,
    decimalMark: prices.decimalMark,
    currency: prices.currency,
    linesWithoutCondition: reader.linesWithoutCondition,
    variants: Object.fromEntries([...open].map((number) => [number, sets.find(number)])),
  }
  return { lines, skipped, warnings, reading }
}
