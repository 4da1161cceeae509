import { expect, onTestFinished, test, vi } from 'vitest'
import { listSnapshots } from '../src/repositories/snapshots'
import { recordAllSnapshots } from '../src/services/snapshots'
import { keepSnapshotsCurrent } from '../src/tasks/snapshot-keeper'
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

test('positions in the first stored format, an object, split the change', async () => {
  const { db, moveTo, history } = await collectorOfOneSet()
  const held = { '10300-1 new': { quantity: 1, price: { minor: 19_000, currency: 'USD' } } }
  await db
    .updateTable('snapshot_positions')
    .set({ positions: JSON.stringify(held) })
    .execute()
  moveTo('2026-03-02')
  expect((await history()).at(-1)).toMatchObject({ totalValue: 200, priceChange: 10 })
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

async function runningServer() {
  const server = await testApp()
  server.context.now = () => new Date('2026-03-01T12:00:00Z')
  await seedSet(server.db, { newPrice: 200 })
  const stop = new AbortController()
  const keeping = keepSnapshotsCurrent(server.context, stop.signal)
  const switchOff = () => {
    stop.abort()
    return keeping
  }
  onTestFinished(switchOff)
  const collector = await server.signIn()
  const box = { setNumber: '10300-1', condition: 'sealed', quantity: 1 }
  const item = (await collector.post('/owned-items', box)).body
  const stored = () => listSnapshots(server.db, collector.user.id, '')
  return { ...server, collector, item, stored, switchOff }
}

test('the first add starts the history, though nobody looks at it', async () => {
  const { stored } = await runningServer()
  await vi.waitFor(
    async () => expect(await stored()).toMatchObject([{ date: '2026-03-01', totalValue: 200 }]),
    { timeout: 10_000 },
  )
})

test("a server switched off at noon has stored the day's last edit and price", async () => {
  const { db, collector, item, stored, switchOff } = await runningServer()
  await collector.put(`/owned-items/${item.id}`, { quantity: 2 })
  await collector.get('/portfolio/history')
  await seedQuote(db, { price: 210 })
  await switchOff()
  expect(await stored()).toMatchObject([{ date: '2026-03-01', totalValue: 420 }])
})

test('the daily job reaches every collector, and no one else', async () => {
  const { context, db, signIn } = await testApp()
  await seedSet(db, { newPrice: 200 })
  await signIn('owns-nothing@example.com')
  for (let quantity = 1; quantity <= 45; quantity++) {
    const collector = await signIn(`collector${quantity}@example.com`)
    await collector.post('/owned-items', { setNumber: '10300-1', condition: 'sealed', quantity })
  }
  await recordAllSnapshots(context)
  const rows = await db.selectFrom('portfolio_snapshots').select('total_value_minor').execute()
  expect(rows.map((row) => row.total_value_minor / 20_000).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 45 }, (_, index) => index + 1),
  )
})
