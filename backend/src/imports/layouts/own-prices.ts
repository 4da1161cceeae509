import { type MarketCondition, marketConditionSchema } from '@set-tracker/domain'
import type { MinifigValueRow, PartPriceRow } from '../../db/tables/prices'
import { upsertRows } from '../../repositories/upsert'
import { type ObservedPrice, recordPrices } from '../record-prices'
import type { Row } from '../table/row'
import {
  readCurrency,
  readId,
  readKnownSet,
  readPrice,
  readPriceInstant,
  requirePriceInstant,
} from './cells'
import type { FileScope, Layout } from './layout'
import { readColorId } from './rebrickable'

function readCondition(row: Row): MarketCondition {
  return row.choice('condition', marketConditionSchema.options) ?? row.missing('condition')
}

function readCredit(row: Row, file: FileScope): Pick<PartPriceRow, 'source' | 'fetched_at'> {
  return { source: file.source, fetched_at: readPriceInstant(row, file) }
}

export const pricesLayout: Layout<ObservedPrice> = {
  label: 'prices',
  matches: (header) => header.hasAll('setNumber', 'condition', 'price', 'currency'),
  amountColumns: ['price', 'partOutValue'],
  dateColumns: ['date'],
  read(row, file) {
    const currency = readCurrency(row)
    return {
      currency,
      condition: readCondition(row),
      priceMinor: readPrice(row, 'price', currency) ?? 0,
      partOutMinor: readPrice(row, 'partOutValue', currency),
      fetchedAt: requirePriceInstant(row, file),
      source: file.source,
      setNumber: readKnownSet(row, file),
    }
  },
  write: (transaction, prices) => recordPrices(transaction, prices),
}

export const minifigValuesLayout: Layout<MinifigValueRow> = {
  label: 'minifigure values',
  matches: (header) => header.hasAll('figId', 'value', 'currency'),
  amountColumns: ['value'],
  dateColumns: ['date'],
  read(row, file) {
    const key = { fig_id: readId(row, 'figId').toLowerCase(), currency: readCurrency(row) }
    const value_minor = readPrice(row, 'value', key.currency)
    return value_minor === null ? null : { ...key, value_minor, ...readCredit(row, file) }
  },
  write: (transaction, values) => upsertRows(transaction, 'minifig_values', values),
}

export const partPricesLayout: Layout<PartPriceRow> = {
  label: 'part prices',
  matches: (header) => header.hasAll('partId', 'colorId', 'condition', 'price', 'currency'),
  amountColumns: ['price'],
  dateColumns: ['date'],
  read(row, file) {
    const key = {
      part_id: readId(row, 'partId'),
      color_id: readColorId(row, 'colorId'),
      condition: readCondition(row),
      currency: readCurrency(row),
    }
    const price_minor = readPrice(row, 'price', key.currency)
    return price_minor === null ? null : { ...key, price_minor, ...readCredit(row, file) }
  },
  write: (transaction, prices) => upsertRows(transaction, 'part_prices', prices),
}
