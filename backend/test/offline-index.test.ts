import { expect, test } from 'vitest'
import { seedQuote, seedSet } from './support/seed'
import { testApp } from './support/test-app'

test("the index holds sets on sale, recent sets, and only this user's own", async () => {
  const { db, signIn } = await testApp()
  const old = { year: 1999, status: 'retired' }
  await seedSet(db, { setNumber: 'sale-1', year: 2010, status: 'retiring_soon' })
  await seedSet(db, { setNumber: 'recent-1', year: new Date().getUTCFullYear() - 3 })
  for (const setNumber of ['old-1', 'owned-1', 'watched-1'])
    await seedSet(db, { setNumber, ...old })
  const collector = await signIn()
  await collector.post('/owned-items', { setNumber: 'owned-1', condition: 'used', quantity: 1 })
  await db
    .insertInto('watches')
    .values({
      id: crypto.randomUUID(),
      user_id: collector.user.id,
      set_number: 'watched-1',
      type: 'restock',
      state: 'active',
      created_at: new Date().toISOString(),
    })
    .execute()

  const indexOf = async (client) =>
    (await client.get('/catalogue/offline-index')).body.items.map((set) => set.setNumber).sort()
  expect(await indexOf(collector)).toEqual(['owned-1', 'recent-1', 'sale-1', 'watched-1'])
  expect(await indexOf(await signIn('other@example.com'))).toEqual(['recent-1', 'sale-1'])
})

test('an indexed set has its barcodes, and no prices in other currencies', async () => {
  const { db, signIn } = await testApp()
  const barcodes = ['0673419355681', '5702017153186']
  await seedSet(db, { status: 'available', barcodes, newPrice: 200 })
  await seedQuote(db, { price: 180, currency: 'EUR' })

  const [set] = (await (await signIn()).get('/catalogue/offline-index')).body.items
  expect(set.barcodes.sort()).toEqual(barcodes)
  expect(set.quotes).toMatchObject([{ price: 200, currency: 'USD' }])
})
