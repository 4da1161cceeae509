import {
  IMPORT_FIELD_LABELS as LABELS,
  minorDigits,
  type Money,
  type OwnedItem,
  toAmount,
  toMoney,
  type ValuedItem,
} from '@set-tracker/domain'
import { type Options, stringify } from 'csv-stringify/sync'
import { inTurns } from '../../db/in-turns'
import { guardSetNumber, guardText } from './text-cells'

type Cell = string | number | null | undefined

function decimal(money: Money | null | undefined): Cell {
  return money && toAmount(money.minor, money.currency).toFixed(minorDigits(money.currency))
}

function describeBasis({ unitPrice }: ValuedItem): string {
  if (!unitPrice) return 'no price'
  if (unitPrice.basis === 'retail') return 'estimated'
  return unitPrice.stale ? 'stale' : 'market'
}

const COLUMNS: Record<string, (valued: ValuedItem<OwnedItem>) => Cell> = {
  [LABELS.setNumber]: ({ item }) => guardSetNumber(item.setNumber),
  [LABELS.name]: ({ item }) => guardText(item.set.name),
  Theme: ({ item }) => guardText(item.set.theme ?? ''),
  [LABELS.year]: ({ item }) => item.set.year,
  [LABELS.condition]: ({ item }) => item.condition,
  [LABELS.quantity]: ({ item }) => item.quantity,
  [LABELS.price]: ({ item: { purchasePrice, currency } }) =>
    purchasePrice === null ? null : decimal(toMoney(purchasePrice, currency)),
  [LABELS.currency]: ({ item }) => item.currency,
  [LABELS.date]: ({ item }) => item.purchaseDate,
  [LABELS.totalPrice]: ({ cost }) => decimal(cost),
  'Value each': ({ unitPrice }) => decimal(unitPrice?.price),
  Value: ({ value }) => decimal(value),
  'Value currency': ({ value }) => value?.currency,
  'Value basis': describeBasis,
  Gain: ({ gain }) => decimal(gain),
  'Gain %': ({ gainPercent }) => gainPercent?.toFixed(1),
  [LABELS.notes]: ({ item }) => guardText(item.notes),
}

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Where Excel splits at semicolons or tabs, the text after one must not start a cell.
  quoted_match: /[\r\n;\t]/,
}

/** With the byte-order mark and the line ends that Excel needs. */
export async function writeCollection(items: readonly ValuedItem<OwnedItem>[]): Promise<string> {
  const cells = Object.values(COLUMNS)
  let csv = stringify([Object.keys(COLUMNS)], { ...CSV_OPTIONS, bom: true })
  for await (const batch of inTurns(items)) {
    csv += stringify(
      batch.map((item) => cells.map((cellOf) => cellOf(item))),
      CSV_OPTIONS,
    )
  }
  return csv
}
