import { connect } from 'node:net'
import { Kysely, sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { isDatabaseUnreachable } from '../src/db/faults'
import { postgresDialect } from '../src/db/postgres-dialect'
import { listenLocally, serveForTest } from './support/local-servers'
import { scratchEnvironment } from './support/scratch'
import { seedSet } from './support/seed'
import { testApp, testContext } from './support/test-app'

const ITEM = { setNumber: '10300-1', condition: 'sealed', quantity: 1 }
const UNAVAILABLE = { status: 503, body: { error: { code: 'database_unavailable' } } }

/** A line to the database that a test can cut, or silence as if the host had vanished. */
async function lineTo(databaseUrl) {
  const address = new URL(databaseUrl)
  const target = { host: address.hostname, port: Number(address.port || 5432) }
  const sockets = []
  let isCut = false
  address.hostname = '127.0.0.1'
  address.port = await listenLocally((socket) => {
    if (isCut) return socket.destroy()
    const upstream = connect(target)
    for (const end of [socket, upstream]) sockets.push(end.on('error', () => {}))
    socket.pipe(upstream).pipe(socket)
  })
  return {
    url: address.href,
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    mend: () => (isCut = false),
    cut() {
      isCut = true
      for (const socket of sockets) socket.destroy()
    },
  }
}

test('a full disk is a 503, and writes work again once there is room', async () => {
  const { db, signIn } = await testApp({ DATABASE_URL: '', LOG_LEVEL: 'silent' })
  const users = []
  for (let index = 0; index < 20; index++) users.push(await signIn(`user${index}@example.com`))
  const allowPages = (count) =>
    db.transaction().execute((trx) => sql.raw(`pragma max_page_count = ${count}`).execute(trx))
  const grow = () =>
    Promise.all(users.map((user) => user.put('/me', { pushToken: 'x'.repeat(500) })))

  await allowPages(1)
  expect((await grow()).find(({ status }) => status !== 200)).toMatchObject({
    status: 503,
    body: { error: { code: 'disk_full' } },
  })
  await allowPages(1_000_000)
  expect((await grow()).every(({ status }) => status === 200)).toBe(true)
})

// Only PostgreSQL has a connection to lose.
if (process.env.TEST_DATABASE_URL) {
  test('a cut connection is a 503 until it returns', async () => {
    const environment = await scratchEnvironment()
    const line = await lineTo(environment.DATABASE_URL)
    const server = await serveForTest({ ...environment, DATABASE_URL: line.url })
    const token = await server.signIn('ada@example.com')

    line.cut()
    for (const path of ['/me', '/health']) {
      expect(await server.call(token, 'GET', path)).toMatchObject(UNAVAILABLE)
    }
    line.mend()
    expect((await server.call(token, 'GET', '/me')).status).toBe(200)
  })

  test('a save whose connection ends inside its transaction is a 503, and works again', async () => {
    const environment = await scratchEnvironment()
    const { db } = await testContext(environment)
    await seedSet(db)
    const server = await serveForTest(environment)
    const token = await server.signIn('ada@example.com')
    const endBlockedConnections = sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`

    await db.transaction().execute(async (holder) => {
      await holder.selectFrom('users').selectAll().forUpdate().execute()
      const saving = server.call(token, 'POST', '/owned-items', ITEM)
      await expect
        .poll(async () => (await endBlockedConnections.execute(db)).rows, { timeout: 20_000 })
        .not.toEqual([])
      expect(await saving).toMatchObject(UNAVAILABLE)
    })
    expect((await server.call(token, 'POST', '/owned-items', ITEM)).status).toBeLessThan(300)
    expect((await server.call(token, 'GET', '/owned-items')).body.items).toHaveLength(1)
  })

  test('a connection that falls silent is given up, and replaced', async () => {
    const line = await lineTo(process.env.TEST_DATABASE_URL)
    const db = new Kysely({ dialect: postgresDialect(line.url, 2000) })
    onTestFinished(() => db.destroy().then(line.cut))
    const ask = () => sql`select 1 as answer`.execute(db)
    await ask()

    line.silence()
    await expect(ask()).rejects.toSatisfy(isDatabaseUnreachable)
    expect((await ask()).rows).toEqual([{ answer: 1 }])
  })
}
