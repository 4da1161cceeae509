import { copyFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { readSettings } from '../src/core/settings'
import { sqliteFile } from '../src/db/database'
import { everyRow } from './support/every-row'
import { listenLocally, serveForTest } from './support/local-servers'
import { scratchEnvironment, scratchFolder } from './support/scratch'
import { runCommand } from './support/server-process'
import { testContext } from './support/test-app'

function expectOneLine({ exitCode, stderr }, words) {
  expect(exitCode).toBe(1)
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(words)])
}

test('a backup of a running server restores into a new folder', async () => {
  const environment = { DATA_DIR: scratchFolder() }
  const token = await (await serveForTest(environment)).signIn('ada@example.com')
  const file = join(scratchFolder(), 'backup.db')
  expect((await runCommand(['backup', file], environment)).exitCode).toBe(0)
  expectOneLine(await runCommand(['backup', file], environment), 'already exists')

  const restored = { DATA_DIR: scratchFolder() }
  expectOneLine(await runCommand(['backup', `${file}.2`], restored), 'There is no database')
  copyFileSync(file, sqliteFile(restored.DATA_DIR))
  const { body } = await (await serveForTest(restored)).call(token, 'GET', '/me')
  expect(body).toMatchObject({ email: 'ada@example.com' })
})

test('a database from a newer release is refused untouched', async () => {
  const environment = await scratchEnvironment()
  const { db } = await testContext(environment)
  await sql`insert into kysely_migration values ('9999-future', '2999-01-01T00:00:00.000Z')`.execute(
    db,
  )
  const before = await everyRow(db)
  expectOneLine(await runCommand(['serve'], { ...environment, PORT: '0' }), 'newer release')
  expect(await everyRow(db)).toEqual(before)
})

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000.5'],
  ['RATE_LIMIT', '0'],
  ['DATABASE_URL', 'mysql://127.0.0.1/tracker'],
  ['SMTP_URL', 'smtp://'],
  ['SMTP_URL', 'smtp://user:pass#word@127.0.0.1'],
  ['MAIL_FROM', 'Set Tracker'],
  ['TRUST_PROXY', 'true,yes'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SAMPLE_DATA', 'no'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s gets one line that names it', (name, value) => {
  expect(() => readSettings({ MAIL_FROM: 'tracker@example.com', [name]: value })).toThrow(
    new RegExp(`^${name} must [^\\n]+$`),
  )
})

test('a DATA_DIR that is a file, or holds a damaged database, gets one line', async () => {
  const dataDir = scratchFolder()
  writeFileSync(sqliteFile(dataDir), 'This is not a database.')
  for (const DATA_DIR of [dataDir, sqliteFile(dataDir)]) {
    expectOneLine(await runCommand(['serve'], { DATA_DIR, PORT: '0' }), 'Cannot open the database')
  }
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
  const server = await serveForTest({ DATA_DIR: scratchFolder(), LOG_LEVEL: 'info' })
  const token = await server.signIn('ada@example.com')
  await server.call(token, 'GET', '/me')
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
