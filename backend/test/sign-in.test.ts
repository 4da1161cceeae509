import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { DAY_MS, MINUTE_MS } from '@set-tracker/domain'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { buildApp } from '../src/routers/app'
import { testApp } from './support/test-app'

const email = 'ada@example.com'

/** The app, sending through a real mail server that refuses nobody@example.com. */
async function appWithMail(environment = {}) {
  const inbox = []
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address === 'nobody@example.com' ? new Error('No such mailbox') : null),
    onData: async (stream, _, done) => {
      inbox.push(await text(stream))
      done()
    },
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))
  const app = await testApp({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'tracker@example.com',
    LOG_LEVEL: 'silent',
    ...environment,
  })
  const ask = (address = email, headers) =>
    app.anonymous.post('/auth/code', { email: address }, headers)
  return {
    ...app,
    inbox,
    ask,
    newCode: async (address) => {
      await ask(address)
      return /code is (\d{6})/.exec(inbox.at(-1))[1]
    },
    verify: (code, headers) => app.anonymous.post('/auth/verify', { email, code }, headers),
    wait: (milliseconds) => {
      const later = new Date(app.context.now().getTime() + milliseconds)
      app.context.now = () => later
    },
  }
}

test('a mailed code signs in once, under the trimmed and lower-cased address', async () => {
  const { newCode, verify, inbox, client } = await appWithMail()
  const code = await newCode('  Ada@Example.COM ')
  expect(inbox[0]).toContain('To: ada@example.com')
  expect(inbox[0]).toContain('From: tracker@example.com')

  const replies = await Promise.all([verify(code), verify(code)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401])
  const { token } = replies.find(({ status }) => status === 200).body
  expect((await client(token).get('/me')).body).toMatchObject({ email, currency: 'USD' })
})

test('a code lasts ten minutes, and a token ninety days', async () => {
  const { newCode, verify, wait, client } = await appWithMail()
  const late = await newCode()
  wait(10 * MINUTE_MS)
  expect((await verify(late)).status).toBe(401)

  const inTime = await newCode()
  wait(10 * MINUTE_MS - 1)
  const ada = client((await verify(inTime)).body.token)
  wait(90 * DAY_MS - 1)
  expect((await ada.get('/me')).status).toBe(200)
  wait(1)
  expect((await ada.get('/me')).status).toBe(401)
})

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { newCode, verify } = await appWithMail()
  const code = await newCode()
  await Promise.all(Array.from({ length: tries }, () => verify('wrong')))
  expect((await verify(code)).status).toBe(status)
})

test('codes and tokens are stored hashed', async () => {
  const { newCode, verify, db } = await appWithMail()
  const code = await newCode()
  const [stored] = await db.selectFrom('sign_in_codes').selectAll().execute()
  expect(stored.code_hash).toMatch(/^[0-9a-f]{64}$/)
  const { token } = (await verify(code)).body
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(token)
})

test('the answer is the same with and without an account', async () => {
  const { ask, signIn } = await appWithMail()
  await signIn(email)
  expect((await ask(email)).body).toEqual((await ask('new@example.com')).body)
})

test('a bad address and a failed send are errors to show', async () => {
  const { ask } = await appWithMail()
  expect((await ask('ada')).status).toBe(400)
  expect(await ask('nobody@example.com')).toMatchObject({
    status: 503,
    body: { error: { code: 'mail_failed' } },
  })
})

test('an address gets five codes in a quarter of an hour, across servers', async () => {
  const { ask, wait, context } = await appWithMail()
  wait(0)
  for (let count = 0; count < 5; count++) expect((await ask()).status).toBe(200)
  const second = await buildApp(context)
  onTestFinished(() => second.close())
  const refused = await second.inject({ method: 'POST', url: '/api/auth/code', payload: { email } })
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900'])
  expect((await ask('other@example.com')).status).toBe(200)
  wait(15 * MINUTE_MS)
  expect((await ask()).status).toBe(200)
})

test.each([
  ['counts for nothing by default', {}, 429],
  ['names the client behind a trusted proxy', { TRUST_PROXY: '127.0.0.1, ::1' }, 401],
])('X-Forwarded-For %s', async (_, environment, otherClientStatus) => {
  const { verify, wait } = await appWithMail(environment)
  wait(0)
  const from = async (client) => (await verify('000000', { 'x-forwarded-for': client })).status
  for (let count = 0; count < 100; count++) expect(await from('192.0.2.1')).toBe(401)
  expect(await from('192.0.2.1')).toBe(429)
  expect(await from('192.0.2.2')).toBe(otherClientStatus)
})
