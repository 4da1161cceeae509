import { expect, test, vi } from 'vitest'
import { seedSet } from './support/seed'
import { testApp } from './support/test-app'

const ITEM = {
  setNumber: '10300-1',
  condition: 'sealed',
  quantity: 1,
  purchasePrice: 150,
  purchaseDate: '2024-01-02',
}

async function everyRow(db) {
  const tables = await db.introspection.getTables()
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
  )
}

test('every route but four refuses a missing or unknown token', async () => {
  const { anonymous, client } = await testApp()
  const { paths } = (await anonymous.get('/openapi.json')).body
  const open = []
  for (const [path, methods] of Object.entries(paths)) {
    for (const method of Object.keys(methods)) {
      const address = path.replace(/\{\w+\}/g, '1')
      const replies = [await anonymous[method](address), await client('unknown')[method](address)]
      if (replies.some(({ status }) => status !== 401)) open.push(path)
    }
  }
  expect(open.sort()).toEqual(['/auth/code', '/auth/verify', '/health', '/openapi.json'])
})

test("no route shows or changes another account's rows", async () => {
  const { db, anonymous, signIn } = await testApp()
  await seedSet(db, { newPrice: 200 })
  const [owner, other] = [await signIn('owner@example.com'), await signIn('other@example.com')]
  const item = (await owner.post('/owned-items', { ...ITEM, notes: 'In the attic' })).body
  const watch = (await owner.post('/watches', { setNumber: '10300-1', type: 'retiring' })).body
  const ownersView = async () => [
    (await owner.get('/owned-items')).body,
    (await owner.get('/watches')).body,
  ]
  const before = await ownersView()
  expect(before.map(({ items }) => items.length)).toEqual([1, 1])

  const { paths } = (await anonymous.get('/openapi.json')).body
  for (const [path, methods] of Object.entries(paths)) {
    if (/^\/(auth|me$)/.test(path)) continue
    const id = path.startsWith('/watches') ? watch.id : item.id
    const address = path.replace('{setNumber}', '10300-1').replace(/\{\w+\}/g, id)
    for (const method of Object.keys(methods)) {
      const payload = ['post', 'put'].includes(method) ? { ...ITEM, id, quantity: 9 } : undefined
      const { body } = await other[method](address, payload)
      expect(JSON.stringify(body), `${method} ${path}`).not.toMatch(
        new RegExp(`attic|${owner.user.id}|${watch.id}`),
      )
    }
  }
  expect(await ownersView()).toEqual(before)
})

test('PUT /me changes only the settings named', async () => {
  const { signIn } = await testApp()
  const ada = await signIn()
  await ada.put('/me', { currency: 'eur', pushToken: 'phone' })
  await ada.put('/me', { notificationsEnabled: false })
  expect((await ada.put('/me', { currency: 'Euros' })).status).toBe(400)
  expect((await ada.put('/me', {})).body).toEqual({
    ...ada.user,
    currency: 'EUR',
    pushToken: 'phone',
    notificationsEnabled: false,
  })
})

test('requests that arrive together each get their own user', async () => {
  const { client, signIn } = await testApp()
  const [ada, bob] = [await signIn('ada@example.com'), await signIn('bob@example.com')]
  const callers = Array.from({ length: 50 }, (_, index) => [
    ada,
    bob,
    client(`x${index}`),
    client(`y${index}`),
  ]).flat()
  const replies = await Promise.all(callers.map((caller) => caller.get('/me')))
  expect(replies.map(({ body }) => body.email)).toEqual(callers.map(({ user }) => user?.email))
})

test('signing out revokes that token alone, and clears the push token', async () => {
  const { signIn } = await testApp()
  const [phone, tablet] = [await signIn(), await signIn()]
  await phone.put('/me', { pushToken: 'phone' })
  expect((await phone.post('/auth/sign-out')).status).toBe(204)
  expect((await phone.get('/me')).status).toBe(401)
  expect((await tablet.get('/me')).body.pushToken).toBeNull()
})

test('deleting an account leaves no row about it, and signing up again starts empty', async () => {
  const { db, anonymous, signIn } = await testApp()
  await seedSet(db, { newPrice: 200 })
  const ada = await signIn('ada@example.com')
  const item = (await ada.post('/owned-items', ITEM)).body
  await ada.post('/watches', { setNumber: '10300-1', type: 'retiring' })
  vi.spyOn(console, 'log').mockImplementationOnce(() => {})
  await anonymous.post('/auth/code', { email: 'ada@example.com' })
  expect(await everyRow(db)).toContain(item.id)

  expect((await ada.delete('/me')).status).toBe(204)
  expect(await everyRow(db)).not.toMatch(new RegExp(`${ada.user.id}|${item.id}|ada@`))
  expect((await ada.get('/me')).status).toBe(401)
  expect((await (await signIn('ada@example.com')).get('/owned-items')).body.items).toEqual([])
})

test('RATE_LIMIT counts each account apart, over all its tokens and routes', async () => {
  const { signIn } = await testApp({ RATE_LIMIT: '2' })
  const [phone, tablet, other] = [await signIn(), await signIn(), await signIn('other@example.com')]
  expect((await phone.get('/me')).status).toBe(200)
  expect((await tablet.put('/me', {})).status).toBe(200)
  const refused = await phone.get('/me')
  expect(refused.status).toBe(429)
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0)
  expect((await other.get('/me')).status).toBe(200)
})

test('security headers suit plain HTTP', async () => {
  const { app, anonymous } = await testApp()
  expect((await anonymous.get('/me')).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  })
  const { headers } = await app.inject('/profile')
  expect(headers['x-content-type-options']).toBe('nosniff')
  expect(headers['content-security-policy']).toContain("script-src 'self';")
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests')
})
