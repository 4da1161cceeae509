import { gunzipSync } from 'node:zlib'
import { ownedItemsApi } from '@set-tracker/domain'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { createApiClient } from '../../mobile/src/services/api-client'
import { listOwnedItems } from '../src/repositories/owned-items'
import { seedQuote, seedSet } from './support/seed'
import { testApp } from './support/test-app'

const BOX = { setNumber: '10300-1', condition: 'sealed', quantity: 1, purchasePrice: 150 }

async function collectorOf(...purchases) {
  const server = await testApp()
  await seedSet(server.db, { newPrice: 200, retailPrice: 50 })
  const me = await server.signIn()
  for (const fields of purchases) await me.post('/owned-items', { ...BOX, ...fields })
  const read = (headers) => me.get('/owned-items', undefined, headers)
  return { ...server, me, read, totals: async () => (await read()).body.totals }
}

test('an unchanged collection is a 304, also after prices for other sets', async () => {
  const { db, me, read } = await collectorOf({})
  const unchanged = { 'if-none-match': (await read()).headers.etag }
  expect((await read(unchanged)).status).toBe(304)
  await seedSet(db, { setNumber: '75313-1', newPrice: 300 })
  expect((await read(unchanged)).status).toBe(304)
  await me.post('/owned-items', BOX)
  expect((await read(unchanged)).status).toBe(200)
})

test('the app reuses an unchanged collection, which no HTTP cache may keep', async () => {
  const { app, me, read } = await collectorOf({})
  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  const callApi = createApiClient(`${url}/api`, () => me.token)
  const list = (known) => callApi(ownedItemsApi.listOwnedItems, {}, { known })
  const first = await list()
  expect(await list(first)).toBe(first)
  await me.post('/owned-items', BOX)
  expect((await list(first)).items).toHaveLength(2)
  expect((await read()).headers['cache-control']).toBe('no-store')
})

test.each([
  "update sets set status = 'retiring_soon'",
  'delete from sets',
  'update price_quotes set price_minor = 21000',
  'delete from price_quotes',
  "insert into retail_prices values ('10300-1', 'EUR', 4500)",
  'update owned_items set quantity = 7 where quantity = 2',
  'delete from owned_items where quantity = 1',
  'delete from owned_items',
])('a change made by hand shows at once: %s', async (statement) => {
  const { db, me, read } = await collectorOf({}, { quantity: 2 })
  const { etag } = (await read()).headers
  await sql.raw(statement).execute(db)
  const { status, body } = await read({ 'if-none-match': etag })
  expect(status).toBe(200)
  expect(body.items).toEqual(await listOwnedItems(db, me.user.id))
})

test('gzip is sent to a client that takes it, and to no other', async () => {
  const { app, me, read } = await collectorOf({ notes: 'Größe “XL” 🧱' })
  const headers = { authorization: `Bearer ${me.token}`, 'accept-encoding': 'br, gzip' }
  const packed = await app.inject({ url: '/api/owned-items', headers })
  const plain = await read({ 'accept-encoding': 'gzip;q=0' })
  expect(packed.headers['content-encoding']).toBe('gzip')
  expect(JSON.parse(gunzipSync(packed.rawPayload).toString())).toEqual(plain.body)
})

test.each([
  ['exact cents', [{ quantity: 3, purchasePrice: 19.99 }], { cost: 59.97, gain: 540.03 }],
  ['a used box at retail', [{ condition: 'used', purchasePrice: 40 }], { value: 50, gain: 10 }],
  ['a gift', [{ purchasePrice: 0 }], { gain: 200, gainPercent: null }],
  ['a blank price', [{ purchasePrice: null }], { value: 200, cost: null, gain: null }],
  ['a percentage by cost', [{ purchasePrice: 100 }, { purchasePrice: 300 }], { gainPercent: 0 }],
])('the totals hold for %s', async (_, purchases, expected) => {
  expect(await (await collectorOf(...purchases)).totals()).toMatchObject([expected])
})

test('an unpriced set adds to the cost, and not to the gain', async () => {
  const { db, me, totals } = await collectorOf({})
  await seedSet(db, { setNumber: '6080-1' })
  await me.post('/owned-items', { ...BOX, setNumber: '6080-1', purchasePrice: 80 })
  expect(await totals()).toMatchObject([{ value: 200, cost: 230, gain: 50, gainPercent: 33.3 }])
})

test('currencies are never added, and a new setting leaves the gain as paid', async () => {
  const { db, me, totals } = await collectorOf({}, { currency: 'EUR' })
  await seedQuote(db, { price: 180, currency: 'GBP' })
  expect(await totals()).toMatchObject([
    { currency: 'USD', value: 400, cost: 150, gain: 50 },
    { currency: 'EUR', value: null, cost: 150, gain: null },
  ])
  await me.put('/me', { currency: 'GBP' })
  expect(await totals()).toMatchObject([
    { currency: 'GBP', value: 360, gain: null },
    { currency: 'EUR', cost: 150 },
    { currency: 'USD', value: null, gain: 50 },
  ])
})
