import { randomUUID } from 'node:crypto'
import { MAX_OWNED_ITEMS, MINUTE_MS } from '@set-tracker/domain'
import { expect, test } from 'vitest'
import { inBatches } from '../src/db/batches'
import { seedSet } from './support/seed'
import { testApp } from './support/test-app'

const BOX = { setNumber: '10300-1', condition: 'sealed', quantity: 1, purchasePrice: 150 }

async function collector() {
  const server = await testApp()
  await seedSet(server.db, { newPrice: 200 })
  const me = await server.signIn()
  const add = async (fields) => (await me.post('/owned-items', { ...BOX, ...fields })).body
  const list = async () => (await me.get('/owned-items')).body.items
  return { ...server, me, add, list }
}

const minutesAgo = (minutes) => ({ editAgeMs: minutes * MINUTE_MS })

test('each purchase is its own item, and the totals add them up', async () => {
  const { me, add } = await collector()
  await add({ quantity: 2 })
  await add({ purchasePrice: 180 })
  const { items, totals } = (await me.get('/owned-items')).body
  expect(items).toHaveLength(2)
  expect(totals).toEqual([{ currency: 'USD', value: 600, cost: 480, gain: 120, gainPercent: 25 }])
})

test('a replay adds nothing, and never brings a deleted item back', async () => {
  const { me, add, list } = await collector()
  const id = randomUUID()
  await Promise.all([add({ id }), add({ id })])
  expect(await list()).toHaveLength(1)
  expect((await me.delete(`/owned-items/${id}`)).status).toBe(204)
  expect((await me.delete(`/owned-items/${id}`)).status).toBe(204)
  await add({ id })
  expect(await list()).toEqual([])
})

test('PUT changes only the fields named', async () => {
  const { me, add } = await collector()
  const { id } = await add({ notes: 'Attic', currency: 'EUR', purchasePrice: 19.99 })
  const { body } = await me.put(`/owned-items/${id}`, { quantity: 3 })
  expect(body).toMatchObject({ quantity: 3, notes: 'Attic', currency: 'EUR', purchasePrice: 19.99 })
})

test('the edit made last stands, and a device whose edit lost is told', async () => {
  const { me, add, list } = await collector()
  const path = `/owned-items/${(await add(minutesAgo(60))).id}`
  await me.put(path, { notes: 'later', ...minutesAgo(5) })
  const earlier = { notes: 'earlier', ...minutesAgo(10) }
  expect((await me.put(path, earlier)).body.notes).toBe('later')
  expect((await me.put(path, { ...earlier, deviceId: randomUUID(), sequence: 1 })).status).toBe(409)
  expect(await list()).toMatchObject([{ notes: 'later' }])
})

test("one device's edits apply in order, whatever their ages say", async () => {
  const { me, add, list } = await collector()
  const deviceId = randomUUID()
  const path = `/owned-items/${(await add({ deviceId, sequence: 1 })).id}`
  await me.put(path, { notes: 'third', deviceId, sequence: 3, ...minutesAgo(1) })
  await me.put(path, { notes: 'second', deviceId, sequence: 2 })
  expect(await list()).toMatchObject([{ notes: 'third' }])
})

test.each([
  { deleted: 10, edited: 5, left: 1 },
  { deleted: 5, edited: 10, left: 0 },
])(
  'deleted $deleted and edited $edited minutes ago leaves $left, in either order',
  async ({ deleted, edited, left }) => {
    const { me, add, list } = await collector()
    const remove = (id) => me.delete(`/owned-items/${id}?editAgeMs=${deleted * MINUTE_MS}`)
    const edit = (id) => me.put(`/owned-items/${id}`, { notes: 'Kept', ...minutesAgo(edited) })
    for (const steps of [
      [remove, edit],
      [edit, remove],
    ]) {
      const { id } = await add(minutesAgo(60))
      for (const step of steps) await step(id)
      expect((await list()).filter((item) => item.id === id)).toHaveLength(left)
    }
  },
)

test("another account's item is a 404", async () => {
  const { signIn, add, list } = await collector()
  const item = await add()
  const other = await signIn('other@example.com')
  const replies = [
    await other.post('/owned-items', { ...BOX, id: item.id }),
    await other.put(`/owned-items/${item.id}`, { quantity: 9 }),
    await other.delete(`/owned-items/${item.id}`),
  ]
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404])
  expect(await list()).toEqual([item])
})

test('a purchase date may be one day ahead of UTC, and no more', async () => {
  const { context, add } = await collector()
  context.now = () => new Date('2024-08-14T23:00:00Z')
  expect((await add({ purchaseDate: '2024-08-15' })).purchaseDate).toBe('2024-08-15')
  expect((await add({ purchaseDate: '2024-08-16' })).error.message).toMatch(/future/)
})

test('an unknown set, a huge price and a full collection are refused with the reason', async () => {
  const { db, add } = await collector()
  expect((await add({ setNumber: '1-1' })).error.message).toMatch(/not in the catalogue/)
  expect((await add({ purchasePrice: 1e300 })).error.message).toMatch(/at most 50,000,000 USD/)

  await add()
  const row = await db.selectFrom('owned_items').selectAll().executeTakeFirst()
  const copies = Array.from({ length: MAX_OWNED_ITEMS - 1 }, () => ({ ...row, id: randomUUID() }))
  for (const batch of inBatches(copies)) await db.insertInto('owned_items').values(batch).execute()
  expect((await add()).error.message).toMatch(/at most 10,000 items/)
})
