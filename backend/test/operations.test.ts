import { once } from 'node:events'
import { copyFileSync, readFileSync } from 'node:fs'
import { connect, createServer } from 'node:net'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { openDatabase, sqliteFile } from '../src/db/database'
import { scratchEnvironment, scratchFolder } from './support/scratch'
import { runCommand, startServer } from './support/server-process'
import { testApp } from './support/test-app'

async function serve(environment) {
  const server = await startServer({ SAMPLE_DATA: 'off', ...environment })
  onTestFinished(() => server.stop())
  return server
}

async function listenLocally(onConnection) {
  const server = createServer(onConnection).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  return server.address().port
}

function expectOneLine({ exitCode, stderr }, words) {
  expect(exitCode).toBe(1)
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(words)])
}

const getMe = (server, token) =>
  fetch(`${server.url}/api/me`, { headers: { authorization: `Bearer ${token}` } })

test('a backup of a running server restores into a new folder', async () => {
  const environment = { DATA_DIR: scratchFolder() }
  const token = await (await serve(environment)).signIn('ada@example.com')
  const file = join(scratchFolder(), 'backup.db')
  expect((await runCommand(['backup', file], environment)).exitCode).toBe(0)
  expectOneLine(await runCommand(['backup', file], environment), 'already exists')

  const restored = { DATA_DIR: scratchFolder() }
  expectOneLine(await runCommand(['backup', `${file}.2`], restored), 'There is no database')
  copyFileSync(file, sqliteFile(restored.DATA_DIR))
  const reply = await getMe(await serve(restored), token)
  expect(await reply.json()).toMatchObject({ email: 'ada@example.com' })
})

test('a database from a newer release is refused untouched', async () => {
  const dataDir = scratchFolder()
  const db = await openDatabase({ dataDir, databaseUrl: null })
  await sql`insert into kysely_migration values ('9999-future', '2999-01-01T00:00:00.000Z')`.execute(
    db,
  )
  await db.destroy()
  const before = readFileSync(sqliteFile(dataDir))
  expectOneLine(await runCommand(['serve'], { DATA_DIR: dataDir, PORT: '0' }), 'newer release')
  expect(readFileSync(sqliteFile(dataDir)).equals(before)).toBe(true)
})

test('a port in use and a database that hangs up each get one line', async () => {
  const port = await listenLocally((socket) => socket.destroy())
  const environment = { DATA_DIR: scratchFolder(), SAMPLE_DATA: 'off', PORT: String(port) }
  expectOneLine(await runCommand(['serve'], environment), `Port ${port} is in use`)

  const DATABASE_URL = `postgres://tracker:hunter2@127.0.0.1:${port}/tracker`
  const result = await runCommand(['serve'], { ...environment, DATABASE_URL })
  expectOneLine(result, 'Cannot open the database at DATABASE_URL')
  expect(result.stderr).not.toContain('hunter2')
})

test('the request log holds no token, code or address', async () => {
  const server = await serve({ DATA_DIR: scratchFolder(), LOG_LEVEL: 'info' })
  const token = await server.signIn('ada@example.com')
  await getMe(server, token)
  await server.stop()
  const code = /ada@example.com: (\d{6})/.exec(server.output())[1]
  const log = server
    .output()
    .split('\n')
    .filter((line) => line.includes('"reqId"'))
    .join('\n')
  expect(log).toContain('/api/auth/verify')
  for (const secret of [token, `"${code}"`, 'ada@', '127.0.0.1']) expect(log).not.toContain(secret)
})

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
  test('a lost database connection is a 503 until it returns', async () => {
    const environment = await scratchEnvironment()
    const address = new URL(environment.DATABASE_URL)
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
    const server = await serve({ ...environment, DATABASE_URL: address.href })
    const token = await server.signIn('ada@example.com')

    isCut = true
    for (const socket of sockets) socket.destroy()
    const reply = await getMe(server, token)
    expect([reply.status, (await reply.json()).error.code]).toEqual([503, 'database_unavailable'])
    isCut = false
    expect((await getMe(server, token)).status).toBe(200)
  })
}
