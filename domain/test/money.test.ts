import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  decimalToMinor,
  formatMoney,
  formatSignedMoney,
  formatSignedPercent,
  MAX_PRICE_MINOR,
  percentOf,
  readTypedAmount,
  toAmount,
  toMinor,
} from '../src'

const seeded = { seed: 10300 }
const anyPrice = fc.integer({ min: 0, max: MAX_PRICE_MINOR })

test.each([
  ['169.0549', 'USD', 16905],
  ['1.005', 'USD', 101],
  ['0.995', 'USD', 100],
  ['199', 'USD', 19900],
  ['1234.5', 'JPY', 1235],
  ['1.2345', 'KWD', 1235],
])('%s %s rounds half up from its text to %i', (decimal, currency, minor) => {
  expect(decimalToMinor(decimal, currency)).toBe(minor)
})

test('any price survives the trip through a JSON number', () => {
  fc.assert(
    fc.property(anyPrice, fc.constantFrom('USD', 'JPY', 'KWD'), (minor, currency) => {
      expect(toMinor(JSON.parse(JSON.stringify(toAmount(minor, currency))), currency)).toBe(minor)
    }),
    seeded,
  )
})

test('a price reads back as each locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE')
  fc.assert(
    fc.property(anyPrice, locales, (minor, locale) => {
      const typed = (minor / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' })
      expect(decimalToMinor(readTypedAmount(typed).decimal, 'EUR')).toBe(minor)
    }),
    seeded,
  )
})

test.each([
  ['41,39', '41.39', ','],
  ['$1,234.56', '1234.56', '.'],
  ['1.234,56', '1234.56', ','],
  ['0,125', '0.125', ','],
  ['.5', '0.5', '.'],
  ['150', '150', null],
])('typed %s is %s', (typed, decimal, mark) => {
  expect(readTypedAmount(typed)).toMatchObject({ kind: 'amount', decimal, mark })
})

test.each(['12abc', '1e3', '-5', '', '.', '1,23,4', '1.2.3'])('typed "%s" is an error', (typed) => {
  expect(readTypedAmount(typed)).toEqual({ kind: 'invalid' })
})

test('"1,234" needs the usual decimal mark', () => {
  expect(readTypedAmount('1,234')).toEqual({ kind: 'ambiguous' })
  expect(readTypedAmount('1,234', '.').decimal).toBe('1234')
  expect(readTypedAmount('1,234', ',').decimal).toBe('1.234')
})

test('percentages round half away from zero and are never -0', () => {
  expect(percentOf(1, 2000)).toBe(0.1)
  expect(percentOf(-1, 2000)).toBe(-0.1)
  expect(percentOf(-1, 100_000)).toBe(0)
  expect(percentOf(5, 0)).toBeNull()
  expect([33.3, -10, 0, null].map(formatSignedPercent)).toEqual(['+33.3%', '−10.0%', '0.0%', '—'])
})

test("money is shown with its currency's decimals", () => {
  expect(formatMoney({ minor: 123456, currency: 'USD' })).toBe('$1,234.56')
  expect(formatMoney({ minor: 1235, currency: 'JPY' })).toBe('¥1,235')
  expect(formatSignedMoney({ minor: -2500, currency: 'EUR' })).toBe('−€25.00')
})
