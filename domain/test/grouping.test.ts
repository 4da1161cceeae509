import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  findPerformers,
  groupItems,
  historyOf,
  mostlyStaleSince,
  splitChange,
  themeShares,
  valuePortfolio,
} from '../src'
import { anyHoldings, holding, inDollars, now, quote } from './holdings'

const { items, totals } = valuePortfolio(
  [
    { name: 'Unlisted', theme: null, year: null, quotes: [] },
    { name: 'Atrium', quotes: [] },
    { name: 'Manor', purchasePrice: 350, quotes: [quote(300)] },
    { name: 'Tram', purchasePrice: 50, quotes: [quote(100)] },
    { name: 'Truck', theme: 'City', year: 1999, purchasePrice: 80, quotes: [quote(100)] },
  ].map(holding),
  inDollars,
)
const nameOf = ({ item }) => item.set.name

test.each([
  ['theme', ['City', 'Icons', 'Unknown theme']],
  ['year', ['2022', '1999', 'Unknown year']],
])('groups by %s are in order, with the unknown last', (groupBy, titles) => {
  expect(groupItems(items, { groupBy, sortBy: 'name' }, 'USD').map(({ title }) => title)).toEqual(
    titles,
  )
})

test.each([
  ['value', ['Manor', 'Tram', 'Atrium']],
  ['gain', ['Tram', 'Manor', 'Atrium']],
  ['name', ['Atrium', 'Manor', 'Tram']],
])('sorting by %s happens inside a group', (sortBy, names) => {
  expect(groupItems(items, { groupBy: 'theme', sortBy }, 'USD')[1].items.map(nameOf)).toEqual(names)
})

test('subtotals add up to the totals, however items are grouped and sorted', () => {
  const view = fc.record({
    groupBy: fc.constantFrom('theme', 'year'),
    sortBy: fc.constantFrom('value', 'gain', 'name'),
  })
  fc.assert(
    fc.property(anyHoldings, view, fc.constantFrom('USD', 'EUR'), (holdings, choices, currency) => {
      const portfolio = valuePortfolio(holdings, { currency, now })
      const groups = groupItems(portfolio.items, choices, currency)
      expect(groups.flatMap((group) => group.items)).toHaveLength(holdings.length)
      for (const total of portfolio.totals) {
        const parts = groups
          .flatMap((group) => group.totals)
          .filter((part) => part.currency === total.currency)
        for (const figure of ['value', 'cost', 'gain'])
          expect(parts.reduce((sum, part) => sum + (part[figure]?.minor ?? 0), 0)).toBe(
            total[figure]?.minor ?? 0,
          )
      }
    }),
  )
})

test('performers are ranked by percentage, and need two that differ', () => {
  const { best, worst } = findPerformers(items)
  expect([best, worst].map(nameOf)).toEqual(['Tram', 'Manor'])
  expect(findPerformers(items.slice(0, 3))).toBeNull()
})

test('theme shares leave out themes with no value', () => {
  expect(themeShares(items, 'USD')).toMatchObject([
    { theme: 'Icons', percent: 80 },
    { theme: 'City', percent: 20 },
  ])
})

test('prices are mostly stale when over half are, and dated by the newest of those', () => {
  const since = (...days) => {
    const holdings = days.map((day) => holding({ quotes: [quote(1, { fetchedAt: day })] }))
    return mostlyStaleSince(valuePortfolio(holdings, inDollars).items)
  }
  expect(since('2024-06-01', '2023-01-01', '2026-01-09')).toBe('2024-06-01')
  expect(since('2024-06-01', '2026-01-09')).toBeNull()
  expect(since()).toBeNull()
})

const snapshot = (date, totalValue, priceChange = 0, currency = 'USD') => ({
  date,
  totalValue,
  priceChange,
  currency,
  totalCost: 150,
  isSample: false,
})

test('buying is not profit, and the change before the first day is left out', () => {
  expect(
    splitChange([snapshot('2026-01-09', 200, 99), snapshot('2026-01-10', 510, 10)], 'USD'),
  ).toMatchObject({ fromPrices: { minor: 1000 }, fromHoldings: { minor: 30000 } })
})

test("today's point equals the headline, and past days stay as they were", () => {
  const valuesOf = (...snapshots) =>
    historyOf(totals[0], snapshots, now).map(({ totalValue }) => totalValue)
  const yesterday = snapshot('2026-01-09', 200)
  expect(
    valuesOf(yesterday, snapshot('2026-01-10', 210), snapshot('2026-01-10', 7, 0, 'EUR')),
  ).toEqual([200, 500])
  expect(valuesOf(yesterday)).toEqual([200, 500])
})
