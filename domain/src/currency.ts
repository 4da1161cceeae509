import { data as iso4217 } from 'currency-codes'

/** Prices fall back to this currency, since conversion is not offered. */
export const FALLBACK_CURRENCY = 'USD'

const currenciesByCode = new Map(iso4217.map((entry) => [entry.code, entry]))

export const CURRENCY_CODES: readonly string[] = [...currenciesByCode.keys()]

export function isCurrency(code: string): boolean {
  return currenciesByCode.has(code)
}

export function currencyName(code: string): string {
  return currenciesByCode.get(code)?.currency ?? code
}

/** Taken from ISO 4217 and not from Intl, so that every device and server agrees. */
export function minorDigits(code: string): number {
  return currenciesByCode.get(code)?.digits ?? 2
}
