import {
  type DecimalMark,
  decimalToMinor,
  MAX_PRICE_MINOR,
  minorDigits,
  type Money,
  readTypedAmount,
  toAmount,
} from '@set-tracker/domain'

export type TypedPrice = { money: Money | null } | { error: string }

const DEVICE_MARK: DecimalMark = (1.5).toLocaleString().includes(',') ? ',' : '.'

/** Reads a price field, with either decimal mark. A blank is an unknown price, not an error. */
export function readPrice(text: string, currency: string): TypedPrice {
  if (text.trim() === '') return { money: null }
  const amount = readTypedAmount(text, DEVICE_MARK)
  if (amount.kind !== 'amount') return { error: 'Enter a price of 0 or more, such as 150.' }

  const digits = minorDigits(currency)
  const fraction = amount.decimal.split('.')[1] ?? ''
  if (/[1-9]/.test(fraction.slice(digits))) {
    return {
      error: `A price in ${currency} has ${digits === 0 ? 'no' : `at most ${digits}`} decimals.`,
    }
  }
  const minor = decimalToMinor(amount.decimal, currency)
  return minor > MAX_PRICE_MINOR
    ? { error: 'That price is too large.' }
    : { money: { minor, currency } }
}

/** The text that `readPrice` reads back as this amount. */
export function writePrice({ minor, currency }: Money): string {
  return toAmount(minor, currency).toFixed(minorDigits(currency)).replace('.', DEVICE_MARK)
}
