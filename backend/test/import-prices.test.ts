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

it('thins a daily series to weeks, months and quarters, all at once or day by day', async () => {
  const days = Array.from({ length: 1096 }, (_, index) => [addDays('2023-09-01', index), 200])
  const atOnce = await testImporter()
  await atOnce.run({ 'p.csv': pricesOn(...days) })
  const history = await atOnce.rows('price_history', 'date')
  const dates = history.map(({ date }) => date)
  expect(dates.slice(0, 2)).toEqual(['2023-09-30', '2023-12-31'])
  expect(dates.filter((date) => date.startsWith('2025'))).toHaveLength(12)
  expect(dates.filter((date) => date.startsWith('2026-07'))).toHaveLength(4)
  expect(dates.slice(-8)).toEqual(days.slice(-8).map(([date]) => date))

  const daily = await testImporter()
  await daily.run({ 'p.csv': pricesOn(...days.slice(0, -10)) })
  for (const day of days.slice(-10)) await daily.run({ 'p.csv': pricesOn(day) })
  expect(await daily.rows('price_history', 'date')).toEqual(history)
})

it('keeps the value and the part-out value that thinned prices vouched for', async () => {
  const { run, rows } = await testImporter()
  await run({ 'p.csv': `${HEADER},partOutValue\n10300-1,new,200,USD,2026-07-29,300` })
  const rise = [
    ['2026-07-31', 200],
    ['2026-08-02', 700],
    ['2026-08-03', 710],
    ['2026-08-20', 1500],
  ]
  await run({ 'p.csv': pricesOn(...rise) })
  await run({ 'p.csv': pricesOn(['2026-08-20', 1501]) })
  expect(await rows('price_quotes')).toMatchObject([{ price_minor: 150100, part_out_minor: 30000 }])
})

it('imports part-out values, minifigure values and part prices in their own currencies', async () => {
  const { run, rows } = await testImporter()
  await run({
    'p.csv': `${HEADER},partOutValue\n10300-1,used,2500.5,jpy,2026-08-01,3000`,
    'figs.csv': 'figId,value,currency\nfig-1,4.995,USD\nfig-2,0,USD',
    'parts-2026-08-02.csv': 'partId;colorId;condition;price;currency\n3001;0;New;0,12;EUR',
  })
  expect(await rows('price_quotes')).toMatchObject([
    { currency: 'JPY', price_minor: 2501, part_out_minor: 3000 },
  ])
  expect(await rows('minifig_values', 'fig_id')).toMatchObject([
    { value_minor: 500, fetched_at: null },
  ])
  expect(await rows('part_prices', 'part_id')).toMatchObject([
    { price_minor: 12, currency: 'EUR', fetched_at: '2026-08-02T00:00:00.000Z' },
  ])
})
