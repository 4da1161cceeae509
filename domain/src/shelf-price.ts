import { minorDigits } from './currency'
import { formatMoney } from './format'
import { type Money, percentOf, toAmount } from './money'
import { type PricedSet, type PricingContext, quotedPrice, unitPrice } from './pricing'

export interface ShelfVerdict {
  standing: 'below' | 'level' | 'above' | 'unknown'
  sentence: string
}

function whyNoVerdict(shelf: Money, set: PricedSet, context: PricingContext): string {
  const other = unitPrice(set, 'new', context)
  return other?.basis === 'quote'
    ? `The online price is in ${other.price.currency}, so it cannot be compared with ${shelf.currency}.`
    : 'There is no online price to compare with.'
}

/** Compares a shop's price with the new online price, never with an estimate or across currencies. */
export function judgeShelfPrice(shelf: Money, set: PricedSet, now: Date): ShelfVerdict {
  const context = { currency: shelf.currency, now }
  const online = quotedPrice(set, 'new', context)
  if (online?.basis !== 'quote') {
    return { standing: 'unknown', sentence: whyNoVerdict(shelf, set, context) }
  }

  const caveat = online.stale ? ', but that price is stale' : ''
  const gap = Math.abs(shelf.minor - online.price.minor)
  if (gap === 0) return { standing: 'level', sentence: `The same as online${caveat}` }
  const standing = shelf.minor < online.price.minor ? 'below' : 'above'
  const amount = formatMoney({ minor: gap, currency: shelf.currency })
  const percent = percentOf(gap, online.price.minor)?.toFixed(1)
  return { standing, sentence: `${amount} (${percent}%) ${standing} online${caveat}` }
}

/** "$0.085 a piece". A piece costs a few cents, so it takes one more decimal than money does. */
export function formatPricePerPiece({ minor, currency }: Money, pieces: number): string {
  const format = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    maximumFractionDigits: minorDigits(currency) + 1,
  })
  return `${format.format(toAmount(minor, currency) / pieces)} a piece`
}
