import fc from 'fast-check'

export const now = new Date('2026-01-10T12:00:00.000Z')
export const inDollars = { currency: 'USD', now }

export function quote(price, fields = {}) {
  return {
    condition: 'new',
    price,
    currency: 'USD',
    fetchedAt: now.toISOString(),
    source: 'Test prices',
    ...fields,
  }
}

/** One sealed box, paid 150 and worth 200. */
export function holding({
  quotes = [quote(200)],
  retailPrices = [],
  name = 'Time Machine',
  theme = 'Icons',
  year = 2022,
  ...fields
} = {}) {
  return {
    condition: 'sealed',
    quantity: 1,
    purchasePrice: 150,
    currency: 'USD',
    set: { name, theme, year, quotes, retailPrices },
    ...fields,
  }
}

const currency = fc.constantFrom('USD', 'EUR', 'GBP')
const price = fc.nat(1_000_000).map((cents) => cents / 100)

export const anyHoldings = fc.array(
  fc
    .record({
      name: fc.string(),
      theme: fc.constantFrom('City', 'Icons', 'Technic', null),
      year: fc.constantFrom(1999, 2020, 2022, null),
      condition: fc.constantFrom('sealed', 'built', 'used'),
      quantity: fc.integer({ min: 1, max: 99 }),
      purchasePrice: fc.option(price),
      currency,
      retailPrices: fc.array(fc.record({ price, currency }), { maxLength: 2 }),
      quotes: fc.array(
        fc
          .tuple(price, fc.record({ condition: fc.constantFrom('new', 'used'), currency }))
          .map(([amount, fields]) => quote(amount, fields)),
        { maxLength: 3 },
      ),
    })
    .map(holding),
  { maxLength: 30 },
)
