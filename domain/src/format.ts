import { minorDigits } from './currency'
import { type Money, toAmount } from './money'

const MINUS = '−'
const moneyFormats = new Map<string, Intl.NumberFormat>()

// Building an Intl format costs far more than using one, and long lists use thousands.
function moneyFormat(currency: string): Intl.NumberFormat {
  let format = moneyFormats.get(currency)
  if (!format) {
    const digits = minorDigits(currency)
    format = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    })
    moneyFormats.set(currency, format)
  }
  return format
}

function signOf(value: number): string {
  return value > 0 ? '+' : value < 0 ? MINUS : ''
}

/** "$1,234.56" */
export function formatMoney({ minor, currency }: Money): string {
  return (
    (minor < 0 ? MINUS : '') + moneyFormat(currency).format(toAmount(Math.abs(minor), currency))
  )
}

/** "+$100.00", "−$25.00" or "$0.00" */
export function formatSignedMoney(money: Money): string {
  return (money.minor > 0 ? '+' : '') + formatMoney(money)
}

/** "+33.3%", or a dash where there is no percentage. */
export function formatSignedPercent(percent: number | null): string {
  return percent === null ? '—' : `${signOf(percent)}${Math.abs(percent).toFixed(1)}%`
}

/** "1 piece", "1,872 pieces" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`
}
