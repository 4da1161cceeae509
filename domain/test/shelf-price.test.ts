import { expect, test } from 'vitest'
import { formatPricePerPiece, judgeShelfPrice, toMoney } from '../src'

const now = new Date('2026-06-10T00:00:00Z')
const quote = { condition: 'new', price: 200, currency: 'USD', fetchedAt: '2026-06-09T00:00:00Z' }
const retailPrices = [{ price: 199.99, currency: 'USD' }]
const judge = (amount, { currency = 'USD', quotes = [quote] } = {}) =>
  judgeShelfPrice(toMoney(amount, currency), { quotes, retailPrices }, now)

test.each([
  [160, 'below', '$40.00 (20.0%) below online'],
  [200, 'level', 'The same as online'],
  [249.99, 'above', '$49.99 (25.0%) above online'],
])('a shelf price of %d against 200', (amount, standing, sentence) => {
  expect(judge(amount)).toEqual({ standing, sentence })
})

test('a stale online price says so', () => {
  const quotes = [{ ...quote, fetchedAt: '2026-06-01T00:00:00Z' }]
  expect(judge(160, { quotes }).sentence).toBe(
    '$40.00 (20.0%) below online, but that price is stale',
  )
})

test('there is no verdict across currencies, from retail or from a used price', () => {
  expect(judge(160, { currency: 'EUR' })).toEqual({
    standing: 'unknown',
    sentence: 'The online price is in USD, so it cannot be compared with EUR.',
  })
  expect(judge(160, { quotes: [] }).standing).toBe('unknown')
  expect(judge(160, { quotes: [{ ...quote, condition: 'used' }] }).standing).toBe('unknown')
})

test('a price per piece has one more decimal than its currency', () => {
  expect(formatPricePerPiece(toMoney(160, 'USD'), 1872)).toBe('$0.085 a piece')
  expect(formatPricePerPiece(toMoney(25000, 'JPY'), 1872)).toBe('¥13.4 a piece')
})
