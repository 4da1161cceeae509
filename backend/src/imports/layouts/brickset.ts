import { marketConditionSchema } from '@set-tracker/domain'
import { BRICKSET_SOURCE, type ObservedPrice, recordPrices } from '../record-prices'
import type { Row } from '../table/row'
import { readBarcodes, readId, readImageUrl, readPrice, UNDATED_PRICES } from './cells'
import type { FileScope, Layout } from './layout'
import { type FactsEntry, writeFacts } from './write-facts'

// Brickset has renamed its columns twice.
const NAME = ['Set name', 'Name']
const YEAR = ['Year', 'YearFrom']
const RETAIL = {
  USD: ['RRP (USD)', 'USRetailPrice', 'USPrice'],
  GBP: ['RRP (GBP)', 'UKRetailPrice', 'UKPrice'],
  CAD: ['RRP (CAD)', 'CARetailPrice', 'CAPrice'],
  EUR: ['RRP (EUR)', 'DERetailPrice', 'EUPrice', 'DEPrice'],
}
const VALUE = {
  new: ['Value new (USD)', 'NewValue(USD)', 'BrickLinkSoldPriceNew'],
  used: ['Value used (USD)', 'UsedValue(USD)', 'BrickLinkSoldPriceUsed'],
}
const TELLTALE = ['Subtheme', 'EAN', 'UPC', ...RETAIL.USD, ...VALUE.new]

interface BricksetEntry extends FactsEntry {
  prices: Omit<ObservedPrice, 'setNumber'>[]
}

function readSetNumber(row: Row): string {
  const number = readId(row, 'Number')
  const variant = row.integer('Variant')
  return variant === null || number.endsWith(`-${variant}`) ? number : `${number}-${variant}`
}

function readValues(row: Row, file: FileScope): BricksetEntry['prices'] {
  return marketConditionSchema.options.flatMap((condition) => {
    const priceMinor = readPrice(row, VALUE[condition], 'USD')
    if (priceMinor === null) return []
    if (file.pricedAt === null) {
      file.refuse(`${UNDATED_PRICES} The sets were imported without them.`)
      return []
    }
    const credit = { fetchedAt: file.pricedAt, source: BRICKSET_SOURCE }
    return [{ condition, currency: 'USD', priceMinor, partOutMinor: null, ...credit }]
  })
}

function readRetailPrices(row: Row): Record<string, number> {
  const prices: Record<string, number> = {}
  for (const [currency, column] of Object.entries(RETAIL)) {
    const minor = readPrice(row, column, currency)
    if (minor !== null) prices[currency] = minor
  }
  return prices
}

export const bricksetLayout: Layout<BricksetEntry> = {
  label: "Brickset's export",
  matches: (header) => header.hasAll('Number', NAME, TELLTALE),
  isCatalogue: () => true,
  amountColumns: [...Object.values(RETAIL), ...Object.values(VALUE)],
  dateColumns: ['Launch date', 'Exit date'],
  usualDateOrder: 'day-first',
  read: (row, file) => ({
    line: row.line,
    setNumber: readSetNumber(row),
    facts: {
      name: row.singleLine(NAME),
      theme: row.singleLine('Theme'),
      year: row.integer(YEAR) || null,
      pieces: row.integer('Pieces') || null,
      minifigCount: row.integer('Minifigs'),
      imageUrl: readImageUrl(row, 'ImageURL'),
      exitDate: row.date('Exit date')?.date ?? null,
      retailPrices: readRetailPrices(row),
      barcodes: [...readBarcodes(row, 'EAN', file), ...readBarcodes(row, 'UPC', file)],
    },
    prices: readValues(row, file),
  }),
  async write(transaction, entries, file) {
    await writeFacts(transaction, 'brickset', entries, file)
    const prices = entries.flatMap(({ setNumber, prices }) =>
      prices.map((price) => ({ ...price, setNumber: file.setNumbers.spell(setNumber) })),
    )
    await recordPrices(transaction, prices)
  },
}
