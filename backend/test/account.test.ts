import { expect, test } from 'vitest'
import { testApp } from './support/test-app'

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
