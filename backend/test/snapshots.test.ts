import { expect, test } from 'vitest'
import { recordAllSnapshots } from '../src/services/snapshots'
import { seedQuote, seedSet } from './support/seed'
import { testApp } from './support/test-app'

async function collectorOfOneSet() {
  const { context, db, signIn } = await testApp()
  const moveTo = (date) => (context.now = () => new Date(`${date}T12:00:00Z`))
  moveTo('2026-03-01')
  await seedSet(db, { newPrice: 200 })
  const collector = await signIn()
  const add = (setNumber) =>
    collector.post('/owned-items', {
      setNumber,
      condition: 'sealed',
      quantity: 1,
      purchasePrice: 150,
    })
  const history = async (range = 'all') =>
    (await collector.get(`/portfolio/history?range=${range}`)).body.items
  expect(await history()).toEqual([])
  const item = (await add('10300-1')).body
  await recordAllSnapshots(context)
  return { db, collector, item, moveTo, add, history }
}

test('buying is not profit, and past days are neither rewritten nor invented', async () => {
  const { db, moveTo, add, history } = await collectorOfOneSet()
  moveTo('2026-03-04')
  await seedQuote(db, { price: 210 })
  await seedSet(db, { setNumber: '75313-1', newPrice: 300 })
  expect((await history()).at(-1)).toMatchObject({ totalValue: 210, priceChange: 10 })
  await add('75313-1')
  expect(await history()).toMatchObject([
    { date: '2026-03-01', totalValue: 200, totalCost: 150, priceChange: 0 },
    { date: '2026-03-04', totalValue: 510, totalCost: 300, priceChange: 10 },
  ])
})

test('an emptied collection ends at zero, and a range leaves out older days', async () => {
  const { collector, item, moveTo, history } = await collectorOfOneSet()
  moveTo('2026-04-15')
  await collector.delete(`/owned-items/${item.id}`)
  expect(await history('30d')).toMatchObject([
    { date: '2026-04-15', totalValue: 0, priceChange: 0 },
  ])
  expect(await history('1y')).toHaveLength(2)
})
