import {
  decimalToMinor,
  isCurrency,
  type MarketCondition,
  MAX_PRICE_MINOR,
  type Money,
} from '@set-tracker/domain'
import { z } from 'zod'
import type { Lookup } from '../repositories/price-lookups'
import type { PriceApi } from './price-api-settings'
import { SourceError } from './source-error'

/** What one reply says about a set. Unknown figures are left out or null. */
export interface PriceReading {
  prices: (Money & { condition: MarketCondition })[]
  partOut: Money | null
  inStock: boolean | null
}

const stockSchema = z.union([
  z.boolean(),
  z.number().transform((count) => count > 0),
  z.stringbool({
    truthy: ['true', 'yes', '1', 'in_stock', 'instock', 'in stock', 'available'],
    falsy: ['false', 'no', '0', 'out_of_stock', 'outofstock', 'out of stock', 'unavailable'],
  }),
])

/** Null where there is no path, or nothing at it. */
function valueAt(reply: unknown, path: string | undefined): unknown {
  if (path === undefined) return null
  const step = (value: unknown, key: string): unknown =>
    value instanceof Object && Object.hasOwn(value, key) ? Reflect.get(value, key) : null
  return path.split('.').reduce(step, reply)
}

/** A JSON number prints as the shortest text that gives it, which is the text that was sent. */
function textAt(reply: unknown, path: string | undefined): string {
  const value = valueAt(reply, path) ?? ''
  return typeof value === 'string' ? value.trim() : JSON.stringify(value)
}

/** The service's own account of a failure, to follow ours. */
export function explanationIn(api: PriceApi, reply: unknown): string {
  const text = textAt(reply, api.error?.message)
  return text && ` It says: ${text}`
}

/** The error code inside a reply that claims success, or null when there is none. */
export function errorCodeIn({ error }: PriceApi, reply: unknown): string | null {
  if (!error) return null
  const code = textAt(reply, error.code)
  const isSuccess = error.ok === undefined ? ['', 'false'].includes(code) : code === `${error.ok}`
  return isSuccess ? null : code || `nothing at ${error.code}`
}

function currencyIn(api: PriceApi, lookup: Lookup, reply: unknown): string {
  if (api.reply.currency === undefined) return lookup.currency
  const code = textAt(reply, api.reply.currency).toUpperCase()
  if (isCurrency(code)) return code
  throw new SourceError(`The reply has no currency code at ${api.reply.currency}.`)
}

export function readPriceReply(api: PriceApi, lookup: Lookup, reply: unknown): PriceReading {
  function moneyAt(path: string | undefined): Money | null {
    const text = textAt(reply, path)
    if (Number(text) <= 0) return null
    const currency = currencyIn(api, lookup, reply)
    const minor = /^\d+(\.\d+)?$/.test(text) ? decimalToMinor(text, currency) : Infinity
    if (minor > MAX_PRICE_MINOR) throw new SourceError(`${path} is not a price: ${text}`)
    return minor > 0 ? { minor, currency } : null
  }

  const { price, newPrice, usedPrice, partOutValue, inStock } = api.reply
  const paths: [MarketCondition, string | undefined][] =
    lookup.condition === 'both'
      ? [
          ['new', newPrice],
          ['used', usedPrice],
        ]
      : [[lookup.condition, price]]
  return {
    prices: paths.flatMap(([condition, path]) => {
      const money = moneyAt(path)
      return money ? [{ ...money, condition }] : []
    }),
    partOut: moneyAt(partOutValue),
    // A used copy for sale is not a restock.
    inStock:
      lookup.condition === 'used'
        ? null
        : (stockSchema.safeParse(valueAt(reply, inStock)).data ?? null),
  }
}
