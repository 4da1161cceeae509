import { minorDigits } from './currency'

/** An exact amount: whole minor units (cents, pence, yen) of one currency. */
export interface Money {
  minor: number
  currency: string
}

/** The largest single price. It keeps the largest collection's total an exact integer. */
export const MAX_PRICE_MINOR = 5_000_000_000

/** Rounds plain decimal text such as "169.0549" half up, without passing through a float. */
export function decimalToMinor(decimal: string, currency: string): number {
  const digits = minorDigits(currency)
  const [whole = '', fraction = ''] = decimal.split('.')
  const truncated = Number(whole + fraction.slice(0, digits).padEnd(digits, '0'))
  return (fraction[digits] ?? '0') >= '5' ? truncated + 1 : truncated
}

/** Converts an API amount (199.99), which has no more decimals than its currency. */
export function toMinor(amount: number, currency: string): number {
  return Math.round(amount * 10 ** minorDigits(currency))
}

export function toAmount(minor: number, currency: string): number {
  return minor / 10 ** minorDigits(currency)
}

export function toAmountOrNull(minor: number | null, currency: string): number | null {
  return minor === null ? null : toAmount(minor, currency)
}

export function toMoney(amount: number, currency: string): Money {
  return { minor: toMinor(amount, currency), currency }
}

export function multiplyMoney({ minor, currency }: Money, count: number): Money {
  return { minor: minor * count, currency }
}

/** `part` as a percentage of `whole`: one decimal, half away from zero, never -0. */
export function percentOf(part: number, whole: number): number | null {
  if (whole <= 0) return null
  const tenths = Number((BigInt(Math.abs(part)) * 2000n + BigInt(whole)) / (BigInt(whole) * 2n))
  return tenths === 0 ? 0 : (Math.sign(part) * tenths) / 10
}
