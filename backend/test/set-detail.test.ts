import { expect, test } from 'vitest'
import { seedSet } from './support/seed'
import { seedContents, seedMinifig } from './support/seed-contents'
import { testApp } from './support/test-app'

async function withSet(fields) {
  const { db, signIn } = await testApp()
  await seedSet(db, fields)
  const { get } = await signIn()
  return { db, get, read: async (path = '') => (await get(`/sets/10300-1${path}`)).body }
}

test('what is unknown about a set is null', async () => {
  const { read } = await withSet({ newPrice: 200 })
  expect(await read()).toMatchObject({
    quotes: [{ condition: 'new', price: 200 }],
    retailPrice: null,
    inStock: null,
    partOut: null,
    minifigCount: null,
    reviewAverage: null,
    reviewCount: 0,
  })
})

test('every route of an unknown set is a 404', async () => {
  const { get } = await withSet()
  for (const path of ['', '/reviews', '/history', '/parts', '/minifigs'])
    expect((await get(`/sets/10300${path}`)).status).toBe(404)
})

test('a barcode finds every set that carries it, in either form', async () => {
  const { db, get } = await withSet({ barcodes: ['0673419355681'] })
  await seedSet(db, { setNumber: '10300-2', barcodes: ['0673419355681'] })
  const find = (code) => get(`/sets/by-barcode/${code}`)
  for (const code of ['673419355681', '0673419355681'])
    expect((await find(code)).body.items.map((set) => set.setNumber)).toEqual([
      '10300-1',
      '10300-2',
    ])
  expect((await find('5702017416588')).status).toBe(404)
  expect((await find('5702017416589')).status).toBe(400)
  expect((await find('12345670')).status).toBe(400)
})

test('reviews are paged newest first, and unrated ones stay out of the average', async () => {
  const { db, read } = await withSet()
  const reviews = [null, 5, 5, 4, 4, 4, 4].map((rating, day) => ({
    id: `r${day}`,
    set_number: '10300-1',
    rating,
    text: 'Good',
    posted_at: day ? `2024-01-0${day}T00:00:00.000Z` : null,
  }))
  await db.insertInto('reviews').values(reviews).execute()
  const set = await read()
  expect(set).toMatchObject({ reviewAverage: 4.3, reviewCount: 7 })
  const rest = await read(`/reviews?cursor=${set.reviewsNextCursor}`)
  expect([...set.reviews, ...rest.items].map(({ id }) => id).join()).toBe('r6,r5,r4,r3,r2,r1,r0')
  expect(rest.nextCursor).toBeNull()
})

test('the history leaves out held prices', async () => {
  const { db, read } = await withSet()
  const point = { set_number: '10300-1', condition: 'new', currency: 'USD', source: 'Test prices' }
  await db
    .insertInto('price_history')
    .values([
      { ...point, date: '2026-01-03', price_minor: 20500, is_held: 0 },
      { ...point, date: '2026-01-02', price_minor: 200000, is_held: 1 },
      { ...point, date: '2026-01-01', price_minor: 20000, is_held: 0 },
    ])
    .execute()
  expect((await read('/history')).items.map(({ price }) => price)).toEqual([200, 205])
})

test('a parts list merges the first version, minifigures and packed sets, despite bad rows', async () => {
  const { db, read } = await withSet()
  await db.insertInto('parts').values({ part_id: 'brick', name: 'Brick 2 x 4' }).execute()
  await seedContents(db, '10300-1', { version: 2, parts: { brick: 99 } })
  await seedContents(db, '10300-1', {
    parts: { brick: 4 },
    minifigs: { doc: 2, lost: 1 },
    sets: { 'bag-1': 3, 'lost-1': 1 },
  })
  await seedContents(db, 'bag-1', {
    parts: { brick: 1 },
    minifigs: { doc: 1 },
    sets: { '10300-1': 1 },
  })
  await seedContents(db, 'doc', { parts: { head: 1 } })
  expect((await read('/parts')).items).toEqual([
    { partId: 'brick', color: 'Red', name: 'Brick 2 x 4', imageUrl: null, quantity: 7 },
    { partId: 'head', color: 'Red', name: 'Part head', imageUrl: null, quantity: 5 },
  ])
})

test('minifigure parts alone do not pass for the parts list of a larger set', async () => {
  const { db, read } = await withSet({ pieces: 1872 })
  await seedContents(db, '10300-1', { minifigs: { doc: 1 } })
  await seedContents(db, 'doc', { parts: { head: 1, torso: 1 } })
  expect((await read('/parts')).items).toEqual([])
  await db.updateTable('sets').set({ pieces: 2 }).execute()
  expect((await read('/parts')).items).toHaveLength(2)
})

test('part-out is summed once 80% of the pieces have a price, and a feed outranks it', async () => {
  const { db, read } = await withSet({ newPrice: 200 })
  await seedContents(db, '10300-1', { parts: { brick: 6, tile: 2 }, minifigs: { doc: 1 } })
  await seedContents(db, 'doc', { parts: { brick: 1, head: 1 } })
  const price = { color_id: 4, condition: 'new', currency: 'USD', source: 'Test prices' }
  await db
    .insertInto('part_prices')
    .values({ ...price, part_id: 'brick', price_minor: 25 })
    .execute()
  expect((await read()).partOut).toBeNull()

  await seedMinifig(db, 'doc', 'Doc Brown', 1200)
  expect((await read()).partOut).toMatchObject({
    value: 13.5,
    coveragePercent: 80,
    fetchedAt: null,
  })

  await db.updateTable('price_quotes').set({ part_out_minor: 34120 }).execute()
  expect((await read()).partOut).toMatchObject({ value: 341.2, coveragePercent: null })
})

test('a summed part-out value is as old as its oldest price', async () => {
  const { db, read } = await withSet({ newPrice: 200 })
  await seedContents(db, '10300-1', { parts: { brick: 6, tile: 2 } })
  const price = { color_id: 4, condition: 'new', currency: 'USD', source: 'Test', price_minor: 25 }
  await db
    .insertInto('part_prices')
    .values([
      { ...price, part_id: 'brick', fetched_at: '2026-08-01T00:00:00.000Z' },
      { ...price, part_id: 'tile', fetched_at: '2026-03-01T00:00:00.000Z' },
    ])
    .execute()
  expect((await read()).partOut).toMatchObject({ value: 2, fetchedAt: '2026-03-01T00:00:00.000Z' })
})

test('a minifigure is found by name, and lists its sets with counts', async () => {
  const { db, get, read } = await withSet()
  await seedSet(db, { setNumber: 'bundle-1', year: 2023 })
  await seedSet(db, { setNumber: 'revised-1' })
  await seedMinifig(db, 'fig-1', 'Doc Brown', 1250)
  await seedContents(db, '10300-1', { minifigs: { 'fig-1': 2 } })
  await seedContents(db, 'bundle-1', { sets: { '10300-1': 2 } })
  await seedContents(db, 'lost-1', { minifigs: { 'fig-1': 1 } })
  await seedContents(db, 'revised-1', {})
  await seedContents(db, 'revised-1', { version: 2, minifigs: { 'fig-1': 1 } })

  expect((await get('/minifigs?q=broown')).body.items).toMatchObject([
    { figId: 'fig-1', value: 12.5 },
  ])
  expect((await get('/minifigs/fig-1')).body.sets).toMatchObject([
    { setNumber: 'bundle-1', quantity: 4 },
    { setNumber: '10300-1', quantity: 2 },
  ])
  expect((await read('/minifigs')).items).toMatchObject([{ name: 'Doc Brown', quantity: 2 }])
  expect((await get('/minifigs/fig-2')).status).toBe(404)
})

test('a set that was looked up before shows what any writer has changed since', async () => {
  const { db, get, read } = await withSet({ barcodes: ['0673419355681'], newPrice: 200 })
  const readBothWays = async () => [
    await read(),
    ...(await get('/sets/by-barcode/673419355681')).body.items,
  ]
  await readBothWays()
  await db.updateTable('sets').set({ status: 'retiring_soon', in_stock: 1 }).execute()
  const edited = { status: 'retiring_soon', inStock: true }
  expect(await readBothWays()).toMatchObject([edited, edited])

  await db.updateTable('price_quotes').set({ price_minor: 21000 }).execute()
  const repriced = { quotes: [{ price: 210 }] }
  expect(await readBothWays()).toMatchObject([repriced, repriced])

  await db.deleteFrom('sets').execute()
  expect((await get('/sets/10300-1')).status).toBe(404)
  expect((await get('/sets/by-barcode/673419355681')).status).toBe(404)
})

test('look-ups that arrive together each get their own set, in their own currency', async () => {
  const { db, signIn } = await testApp()
  await seedSet(db, { retailPrice: 199.99, barcodes: ['0673419355681'] })
  await seedSet(db, { setNumber: '21103-1', retailPrice: 34.99, barcodes: ['5702017416588'] })
  const inEuros = { set_number: '10300-1', currency: 'EUR', price_minor: 16999 }
  await db.insertInto('retail_prices').values(inEuros).execute()
  const [american, european] = [await signIn(), await signIn('europe@example.com')]
  await european.put('/me', { currency: 'EUR' })

  const replies = await Promise.all(
    ['673419355681', '5702017153186', '5702017416588'].flatMap((code) =>
      [american, european].map((client) => client.get(`/sets/by-barcode/${code}`)),
    ),
  )
  const answers = replies.map(({ status, body }) => body.items?.[0].retailPrice ?? status)
  expect(answers).toEqual([199.99, 169.99, 404, 404, 34.99, 34.99])
})
