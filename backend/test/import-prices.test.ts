import { addDays, SAMPLE_SOURCE } from '@set-tracker/domain'
import { expect, it } from 'vitest'
import { testImporter } from './support/import-files'

const HEADER = 'setNumber,condition,price,currency,date'
const pricesOn = (...days) =>
  [HEADER, ...days.map(([date, price]) => `10300-1,new,${price},USD,${date}`)].join('\n')

it.each([
  [
    [200, 2000, 205],
    [200, 200, 205],
  ],
  [
    [200, 700, 710, 720],
    [200, 200, 710, 720],
  ],
  [
    [200, 20, 600],
    [200, 200, 600],
  ],
  [
    [200, 0, -5],
    [200, 200, 200],
  ],
])('values daily prices of %j at %j, in either import order', async (prices, values) => {
  const days = prices.map((price, index) => [addDays('2026-08-01', index), price])
  const forward = await testImporter()
  for (const [index, day] of days.entries()) {
    await forward.run({ 'p.csv': pricesOn(day) })
    expect(await forward.rows('price_quotes')).toMatchObject([{ price_minor: values[index] * 100 }])
  }
  const backward = await testImporter()
  for (const day of days.toReversed()) await backward.run({ 'p.csv': pricesOn(day) })
  expect(await backward.rows('price_quotes')).toEqual(await forward.rows('price_quotes'))
  expect(await backward.rows('price_history', 'date')).toEqual(
    await forward.rows('price_history', 'date'),
  )
})

it('adds an older price to the history and keeps the value', async () => {
  const { run, rows } = await testImporter()
  await run({ 'p.csv': pricesOn(['2026-08-01', 200]) })
  await run({ 'p.csv': pricesOn(['2025-08-01', 20]) })
  expect(await rows('price_quotes')).toMatchObject([{ price_minor: 20000 }])
  expect(await rows('price_history')).toMatchObject([{ is_held: 0 }, { is_held: 0 }])
})

it.each([
  ['its row', 'p-2026-03-03.csv', '2026-01-01', '2026-02-02', '2026-01-01'],
  ['--as-of', 'p-2026-03-03.csv', '', '2026-02-02', '2026-02-02'],
  ["the file's name", 'p_20260303.csv', '', undefined, '2026-03-03'],
])('dates a price from %s', async (_, name, rowDate, asOf, date) => {
  const { run, rows } = await testImporter()
  await run({ [name]: pricesOn([rowDate, 200]) }, { asOf })
  expect(await rows('price_history')).toMatchObject([{ date }])
})

it.each([
  ['', '--as-of'],
  ['2062-01-01', 'future'],
])('refuses prices dated "%s"', async (date, hint) => {
  const { run, rows } = await testImporter()
  expect((await run({ 'p.csv': pricesOn([date, 200]) })).files[0].refusal).toContain(hint)
  expect(await rows('price_quotes')).toEqual([])
})

it("puts any real price before the sample's", async () => {
  const { db, run, rows } = await testImporter()
  const sample = {
    set_number: '10300-1',
    condition: 'new',
    currency: 'EUR',
    price_minor: 900,
    source: SAMPLE_SOURCE,
  }
  await db
    .insertInto('price_history')
    .values({ ...sample, date: '2026-08-01' })
    .execute()
  await db
    .insertInto('price_quotes')
    .values({ ...sample, fetched_at: '2026-09-01T00:00:00.000Z' })
    .execute()
  await run({ 'p.csv': pricesOn(['2026-08-02', 200]) })
  expect(await rows('price_quotes')).toMatchObject([{ price_minor: 20000 }])
  expect(await rows('price_history')).toMatchObject([{ price_minor: 20000, is_held: 0 }])
})

it('thins the old months of a daily series to their last price', async () => {
  const { run, rows } = await testImporter()
  const days = Array.from({ length: 243 }, (_, index) => [addDays('2026-01-01', index), 200])
  await run({ 'p.csv': pricesOn(...days) })
  const dates = (await rows('price_history', 'date')).map(({ date }) => date)
  expect(dates.slice(0, 6)).toEqual([
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
    '2026-04-30',
    '2026-05-31',
    '2026-06-01',
  ])
  expect(dates).toHaveLength(5 + 92)
})

it('imports part-out values, minifigure values and part prices in their own currencies', async () => {
  const { run, rows } = await testImporter()
  await run({
    'p.csv': `${HEADER},partOutValue\n10300-1,used,2500.5,jpy,2026-08-01,3000`,
    'figs.csv': 'figId,value,currency\nfig-1,4.995,USD\nfig-2,0,USD',
    'parts.csv': 'partId;colorId;condition;price;currency\n3001;0;New;0,12;EUR',
  })
  expect(await rows('price_quotes')).toMatchObject([
    { currency: 'JPY', price_minor: 2501, part_out_minor: 3000 },
  ])
  expect(await rows('minifig_values', 'fig_id')).toMatchObject([{ value_minor: 500 }])
  expect(await rows('part_prices', 'part_id')).toMatchObject([{ price_minor: 12, currency: 'EUR' }])
})
