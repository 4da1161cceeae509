import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { readBarcode, SAMPLE_SOURCE } from '@set-tracker/domain'
import { expect, test } from 'vitest'
import { loadSample } from '../src/sample/load-sample'
import { sampleSets } from '../src/sample/sets'
import { loadSampleOnFirstRun } from '../src/services/first-run'
import { runCommand } from './support/server-process'
import { testApp, testContext } from './support/test-app'

async function sampleServer() {
  const server = await testApp()
  expect(await loadSample(server.db, new Date())).toBe(true)
  const { dataDir, databaseUrl } = server.context.settings
  async function importCsv(text) {
    const file = join(dataDir, 'real.csv')
    writeFileSync(file, text)
    const result = await runCommand(['import', file], {
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl ?? '',
    })
    expect(result).toMatchObject({ exitCode: 0 })
  }
  return { ...server, importCsv }
}

test('every sample barcode is valid', () => {
  const readings = sampleSets.flatMap(({ ean13s }) => ean13s.map((code) => readBarcode(code).kind))
  expect(new Set(readings)).toEqual(new Set(['valid']))
})

test('a server with mail set up gets no sample', async () => {
  const context = await testContext({
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'sets@example.com',
  })
  expect(await loadSampleOnFirstRun(context)).toBe(false)
})

test('the demo account has a year of history that ends on its total', async () => {
  const { db, signIn } = await sampleServer()
  expect(await loadSample(db, new Date())).toBe(false)
  const demo = await signIn('demo@example.com')
  const history = (await demo.get('/portfolio/history?range=all')).body.items
  const [total] = (await demo.get('/owned-items')).body.totals
  expect(history).toHaveLength(366)
  expect(history.at(-1)).toMatchObject({ totalValue: total.value, isSample: true })
})

test('a real price outranks the sample, even an older one', async () => {
  const { signIn, importCsv } = await sampleServer()
  await importCsv('setNumber,condition,price,currency,date\n10300-1,new,900,USD,2024-06-01\n')
  const { quotes } = (await (await signIn()).get('/sets/10300-1')).body
  expect(quotes.find(({ condition }) => condition === 'new').price).toBe(900)
})

test('a real catalogue removes the sample, fires no watch, and keeps what users entered', async () => {
  const { db, signIn, importCsv } = await sampleServer()
  const demo = await signIn('demo@example.com')
  await demo.post('/owned-items', { setNumber: '75192-1', condition: 'sealed', quantity: 1 })
  await demo.post('/watches', { setNumber: '10300-1', type: 'retiring' })
  await importCsv('setNumber,name,status\n10300-1,Time Machine,retiring_soon\n')

  const rowsOf = (table) => db.selectFrom(table).selectAll().execute()
  expect((await rowsOf('sets')).map((set) => set.set_number).sort()).toEqual(['10300-1', '75192-1'])
  expect((await demo.get('/owned-items')).body.items).toMatchObject([{ setNumber: '75192-1' }])
  expect(await rowsOf('watches')).toMatchObject([{ state: 'active', is_due: 0 }])
  for (const table of ['portfolio_snapshots', 'parts', 'minifigs']) {
    expect(await rowsOf(table)).toEqual([])
  }
  for (const table of ['price_quotes', 'price_history', 'reviews', 'news_articles']) {
    expect(JSON.stringify(await rowsOf(table))).not.toContain(SAMPLE_SOURCE)
  }
})
