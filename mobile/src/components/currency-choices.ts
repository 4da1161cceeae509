import { CURRENCY_CODES, currencyName } from '@set-tracker/domain'

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD']

export const CURRENCY_CHOICES = [...new Set([...COMMON_CURRENCIES, ...CURRENCY_CODES])].map(
  (code) => ({ value: code, label: `${code} · ${currencyName(code)}` }),
)
