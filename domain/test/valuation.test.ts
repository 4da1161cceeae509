import fc from 'fast-check'
import { expect, test } from 'vitest'
import { HOUR_MS, priceCaveat, valueItem, valuePortfolio } from '../src'
import { anyHoldings, holding, inDollars, now, quote } from './holdings'

const money = (minor, currency = 'USD') => ({ minor, currency })
const valueOf = (fields, currency = 'USD') => valueItem(holding(fields), { currency, now })
const totalsOf = (...items) => valuePortfolio(items.map(holding), inDollars).totals
const retail50 = [{ price: 50, currency: 'USD' }]

test('two sealed boxes paid 150 and worth 200 gain 100, or 33.3%', () => {
  expect(valueOf({ quantity: 2 })).toMatchObject({
    value: money(40000),
    gain: money(10000),
    gainPercent: 33.3,
  })
})

test('amounts are exact, and yen have no decimals', () => {
  expect(valueOf({ quantity: 3, quotes: [quote(19.99)] }).value).toEqual(money(5997))
  expect(valueOf({ quotes: [quote(2500, { currency: 'JPY' })] }, 'JPY').value).toEqual(
    money(2500, 'JPY'),
  )
})

test.each([
  ['sealed', 20000],
  ['built', 12500],
  ['used', 12500],
])('a %s box takes the price of its condition', (condition, minor) => {
  expect(
    valueOf({ condition, quotes: [quote(200), quote(125, { condition: 'used' })] }).value,
  ).toEqual(money(minor))
})

test('quotes come before retail prices, and the chosen currency before dollars', () => {
  const quotes = [quote(2), quote(1, { currency: 'EUR' })]
  const retailPrices = [
    { price: 4, currency: 'USD' },
    { price: 3, currency: 'EUR' },
  ]
  const valueIn = (fields) => valueOf({ quotes: [], ...fields }, 'EUR').value
  expect(valueIn({ quotes, retailPrices })).toEqual(money(100, 'EUR'))
  expect(valueIn({ quotes: quotes.slice(0, 1), retailPrices })).toEqual(money(200))
  expect(valueIn({ retailPrices })).toEqual(money(300, 'EUR'))
  expect(valueIn({ retailPrices: retailPrices.slice(0, 1) })).toEqual(money(400))
  expect(valueIn({})).toBeNull()
})

test('a used box with only a new quote is estimated at retail', () => {
  const valued = valueOf({ condition: 'used', retailPrices: retail50 })
  expect(valued.value).toEqual(money(5000))
  expect(priceCaveat(valued)).toBe('estimated')
})

test('a quote or a retail price of 0 is unknown', () => {
  const used = { condition: 'used', purchasePrice: 40, quotes: [quote(0, { condition: 'used' })] }
  expect(valueOf({ ...used, retailPrices: retail50 })).toMatchObject({
    gain: money(1000),
    unitPrice: { basis: 'retail' },
  })
  expect(priceCaveat(valueOf({ ...used, retailPrices: [{ price: 0, currency: 'USD' }] }))).toBe(
    'unpriced',
  )
})

test('a gift has a gain and no percentage; a blank price has neither', () => {
  expect(valueOf({ purchasePrice: 0 })).toMatchObject({ gain: money(20000), gainPercent: null })
  expect(valueOf({ purchasePrice: null })).toMatchObject({
    value: money(20000),
    gain: null,
    noGainReason: 'no-price-paid',
  })
})

test('the total gain covers only the items that have one', () => {
  expect(totalsOf({}, { quotes: [], purchasePrice: 80 })).toEqual([
    {
      currency: 'USD',
      value: money(20000),
      cost: money(23000),
      gain: money(5000),
      gainPercent: 33.3,
      itemCount: 2,
      itemsWithGain: 1,
    },
  ])
})

test('the total percentage is weighted by cost', () => {
  const [total] = totalsOf(
    { purchasePrice: 10, quotes: [quote(20)] },
    { purchasePrice: 990, quotes: [quote(990)] },
  )
  expect(total.gainPercent).toBe(1)
})

test('a price paid in euros is never set against a value in dollars', () => {
  expect(valueOf({ currency: 'EUR' })).toMatchObject({
    value: money(20000),
    gain: null,
    noGainReason: 'other-currency',
  })
  expect(totalsOf({ currency: 'EUR' })).toMatchObject([
    { currency: 'USD', value: money(20000), cost: null, gain: null },
    { currency: 'EUR', value: null, cost: money(15000, 'EUR'), gain: null },
  ])
})

test('a change of currency setting leaves the gain in the currency paid', () => {
  expect(valueOf({ quotes: [quote(200), quote(180, { currency: 'GBP' })] }, 'GBP')).toMatchObject({
    value: money(18000, 'GBP'),
    gain: money(5000),
  })
})

test('each purchase of a set keeps its own price', () => {
  expect(totalsOf({ quantity: 2 }, { purchasePrice: 180 })).toMatchObject([
    { value: money(60000), cost: money(48000), gain: money(12000), gainPercent: 25 },
  ])
})

test('a price is stale after 168 hours, and still counts', () => {
  const aged = (ageMs) =>
    valueOf({ quotes: [quote(200, { fetchedAt: new Date(now.getTime() - ageMs).toISOString() })] })
  expect(priceCaveat(aged(168 * HOUR_MS))).toBeNull()
  expect(priceCaveat(aged(168 * HOUR_MS + 1))).toBe('stale')
  expect(aged(999 * HOUR_MS).value).toEqual(money(20000))
})

test('the order of items changes no total', () => {
  const withShuffle = anyHoldings.chain((items) =>
    fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
  )
  fc.assert(
    fc.property(withShuffle, ([items, shuffled]) => {
      expect(valuePortfolio(shuffled, inDollars).totals).toEqual(
        valuePortfolio(items, inDollars).totals,
      )
    }),
  )
})
