import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { DAY_MS } from '@set-tracker/domain'
import { expect, test } from 'vitest'
import { everyRow } from './support/every-row'
import { rss } from './support/feed-server'
import { serveForTest } from './support/local-servers'
import { SECRETS, servePerConditionPrices, servePerSetPrices } from './support/price-services'
import { pricedApp, untilTestEnds } from './support/priced-app'
import { scratchEnvironment } from './support/scratch'
import { runCommand } from './support/server-process'
import { ERROR_PAGE, reply, serveSource, writeSources } from './support/source-server'
import { testContext } from './support/test-app'

const A = '10300-1'
const SETS = `setNumber,name\n${A},Time Machine\n`
const eventually = (read) => expect.poll(read, { timeout: 45_000, interval: 100 })

async function operatorWith(sources) {
  const environment = { ...(await scratchEnvironment()), ...SECRETS, LOG_LEVEL: 'warn' }
  writeSources(environment.DATA_DIR, sources)
  return { environment, db: (await testContext(environment)).db }
}

/** Dates all that the server knows of prices a day back, as if that day had passed. */
function letDayPass(db) {
  const yesterday = new Date(Date.now() - DAY_MS).toISOString()
  const dated = { fetched_at: yesterday, date: yesterday.slice(0, 10) }
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable('price_history').set(dated).execute()
    await transaction.updateTable('price_quotes').set({ fetched_at: yesterday }).execute()
    await transaction.updateTable('price_lookups').set({ asked_at: yesterday }).execute()
  })
}

test("a changed price reaches Set Detail and the portfolio's total with no command run", async () => {
  const catalogue = await untilTestEnds(serveSource(reply(200, SETS)))
  const prices = await untilTestEnds(servePerConditionPrices({ [A]: { new: '200.0000' } }))
  const hanging = await untilTestEnds(serveSource(() => {}))
  const refusing = await untilTestEnds(servePerSetPrices())
  const { environment, db } = await operatorWith({
    files: [hanging, catalogue].map(({ origin }) => ({ name: origin, from: `${origin}/sets.csv` })),
    priceApis: [refusing.api, prices.api],
  })
  const server = await serveForTest({ ...environment, BRICKECONOMY_API_KEY: 'mistyped-key' })
  const token = await server.signIn('ada@example.com')
  const get = async (path) => (await server.call(token, 'GET', path)).body
  const totals = async () => (await get('/owned-items')).totals

  await eventually(async () => (await get('/sets?q=10300')).items).toHaveLength(1)
  const item = { setNumber: A, condition: 'sealed', quantity: 2, purchasePrice: 150 }
  await server.call(token, 'POST', '/owned-items', item)
  await eventually(totals).toMatchObject([{ value: 400, gain: 100 }])

  prices.prices[A].new = '230.0000'
  await letDayPass(db)
  await eventually(totals).toMatchObject([{ value: 460, gain: 160 }])
  expect((await get(`/sets/${A}`)).quotes).toMatchObject([{ price: 230, source: 'BrickLink' }])

  await server.stop()
  expect(server.output()).toContain('Invalid key [secret]')
  const status = (await runCommand(['status'], environment)).stdout
  expect(status).toMatch(/Error +10300-1: It answered 401/)
  expect(status).toContain('1 of 1 owned set (100%)')
  const everything = server.output() + status + JSON.stringify(await everyRow(db))
  for (const secret of ['mistyped-key', ...Object.values(SECRETS)]) {
    expect(everything).not.toContain(secret)
  }
})

test.each(['SIGKILL', 'SIGTERM'])(
  'after %s in mid-import, the next start completes it',
  async (signal) => {
    const SET_COUNT = 40_000
    const { environment, db } = await operatorWith({ files: [{ name: 'Sets', from: 'sets.csv' }] })
    const rows = Array.from({ length: SET_COUNT }, (_, number) => `${number}-1,Set ${number}\n`)
    writeFileSync(join(environment.DATA_DIR, 'sets.csv'), `setNumber,name\n${rows.join('')}`)
    const countSets = async () => {
      const counting = db.selectFrom('sets').select(({ fn }) => fn.countAll().as('count'))
      return (await counting.executeTakeFirstOrThrow()).count
    }

    const first = await serveForTest(environment)
    await expect.poll(countSets, { timeout: 45_000, interval: 5 }).toBeGreaterThan(0)
    await first.stop(signal)
    expect(await countSets()).toBeLessThan(SET_COUNT)
    expect(first.output()).not.toMatch(/error|failed/i)
    const unfinished = db.selectFrom('job_runs').selectAll().where('finished_at', 'is', null)
    const [{ leased_until }] = await unfinished.where('job', 'like', 'Sets%').execute()
    expect(Date.parse(leased_until) > Date.now()).toBe(signal === 'SIGKILL')
    // Spares the test the half minute that a killed server's lease lasts.
    await db.updateTable('job_runs').set({ leased_until: new Date().toISOString() }).execute()

    await serveForTest(environment)
    await eventually(countSets).toBe(SET_COUNT)
  },
)

/** A collector who owns set A, and one source of each kind. */
async function everyKindOfSource() {
  const prices = await untilTestEnds(servePerSetPrices({ [A]: { new: 200, used: 125 } }))
  const files = await untilTestEnds(serveSource(reply(200, `${SETS}2-1,Another\n`)))
  const story = { title: 'A castle', link: 'https://news.test/1' }
  const feed = await untilTestEnds(serveSource(reply(200, rss([story]))))
  const { environment, db, collector } = await pricedApp(prices)
  await (await collector()).own(A)
  writeSources(environment.DATA_DIR, {
    files: [{ name: 'Catalogue', from: `${files.origin}/sets.csv` }],
    priceApis: [prices.api],
    news: [{ name: 'Fan site', url: feed.origin }],
  })
  const run = (...args) => runCommand(args, { ...environment, ...SECRETS })
  return { prices, files, db, run }
}

test('sources check shows what it read, saves none of it, and spends from the budget', async () => {
  const { db, run } = await everyKindOfSource()
  const { exitCode, stdout } = await run('sources', 'check')
  expect(exitCode).toBe(0)
  expect(stdout).toContain('sets.csv: 2 rows of set facts')
  expect(stdout).toContain('BrickEconomy: 10300-1: new $200.00, used $125.00')
  expect(stdout).toContain('Fan site: 1 recent article, starting with "A castle"')
  expect(await everyRow(db)).toMatchObject({ price_quotes: [], news_articles: [], set_facts: [] })

  expect(await run('sources', 'check', '--set', '9-1')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('9-1: no price. It answered 400.'),
  })
  const status = (await run('status')).stdout
  expect(status).toContain('98 of 100 requests today')
  expect(status).toContain('0 of 1 owned set (0%)')
})

test('import runs every source, rides out a brief fault, and fails for a refused one', async () => {
  const { prices, files, db, run } = await everyKindOfSource()
  files.faults.push(reply(200, ERROR_PAGE))
  prices.faults.push(reply(429, {}, { 'retry-after': '2' }))
  const first = await run('import')
  expect(first).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Catalogue: failed') })
  expect(first.stdout).toContain('Fan site: 1 new article')
  expect(prices.requests[1].at - prices.requests[0].at).toBeGreaterThanOrEqual(2000)
  expect((await everyRow(db)).price_quotes).toHaveLength(2)

  expect(await run('import')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Catalogue: 2 rows from 1 file'),
  })
  expect(prices.requests).toHaveLength(2)
  expect((await run('import', '--force')).stdout).toContain('BrickEconomy: 1 answer')
})

test('import does not wait out a long Retry-After, and status shows it', async () => {
  const { prices, run } = await everyKindOfSource()
  prices.faults.push(reply(429, {}, { 'retry-after': '7200' }))
  expect(await run('import')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('It takes no requests until'),
  })
  expect(prices.requests).toHaveLength(1)
  expect((await run('status')).stdout).toContain('Resting until')
})
