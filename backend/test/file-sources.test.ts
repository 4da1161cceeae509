import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { sha256 } from '../src/core/sha256'
import { importFileSource } from '../src/services/file-sources'
import { readSources } from '../src/sources/sources-file'
import { untilTestEnds } from './support/priced-app'
import { ERROR_PAGE, reply, serveSource, writeSources } from './support/source-server'
import { testContext } from './support/test-app'

const SETS = 'setNumber,name\n10300-1,Time Machine\n'
const pricesOf = (price) => `setNumber,condition,currency,price\n10300-1,new,USD,${price}\n`
const MONDAY = 'Mon, 17 Aug 2026 06:00:00 GMT'
const TUESDAY = 'Tue, 18 Aug 2026 06:00:00 GMT'

async function fileSource(from) {
  const context = await testContext()
  context.now = () => new Date('2026-09-01T12:00:00Z')
  const { dataDir } = context.settings
  writeSources(dataDir, { files: [{ name: 'Daily prices', from, timeoutSeconds: 1 }] })
  const [source] = readSources(dataDir).files
  return {
    dataDir,
    run: () => importFileSource(context, source),
    rows: (table) => context.db.selectFrom(table).selectAll().execute(),
  }
}

/** A source of two addresses. Change `files` to publish new versions. */
async function publishedSource({ hasEtags = true } = {}) {
  const files = {
    '/prices.csv': { body: pricesOf(200), modified: MONDAY },
    '/sets.csv.gz': { body: gzipSync(SETS) },
  }
  const statuses = []
  const server = await untilTestEnds(
    serveSource((response, { url, headers }) => {
      const { body, modified, fault } = files[url.pathname]
      if (fault) return fault(response)
      const etag = `"${sha256(body.toString('hex'))}"`
      if (hasEtags) response.setHeader('etag', etag)
      if (modified) response.setHeader('last-modified', modified)
      const isKnown = hasEtags
        ? headers['if-none-match'] === etag
        : modified && headers['if-modified-since'] === modified
      statuses.push(isKnown ? 304 : 200)
      response.writeHead(statuses.at(-1)).end(body)
    }),
  )
  const source = await fileSource(Object.keys(files).map((path) => server.origin + path))
  return { ...source, files, statuses }
}

test('addresses import together, dated by Last-Modified and credited to the source', async () => {
  const { run, rows, dataDir } = await publishedSource()
  expect(await run()).toBe('2 rows from 2 files, 0 skipped')
  expect(await rows('sets')).toMatchObject([{ name: 'Time Machine' }])
  expect(await rows('price_quotes')).toMatchObject([
    { price_minor: 20_000, fetched_at: '2026-08-17T06:00:00.000Z', source: 'Daily prices' },
  ])
  expect(readdirSync(join(dataDir, 'downloads'))).toEqual([])
})

test.each([
  ['ETag', true, [304, 304]],
  ['Last-Modified or its content', false, [304, 200]],
])('a file that is unchanged by its %s is skipped', async (_, hasEtags, secondStatuses) => {
  const { run, rows, files, statuses } = await publishedSource({ hasEtags })
  await run()
  expect(await run()).toBe('unchanged')
  expect(statuses.slice(2)).toEqual(secondStatuses)

  files['/prices.csv'] = { body: pricesOf(210), modified: TUESDAY }
  expect(await run()).toBe('1 row from 1 file, 0 skipped')
  expect(await rows('price_quotes')).toMatchObject([{ price_minor: 21_000 }])
})

test('prices with no date from anywhere are refused', async () => {
  const { run, rows, files } = await publishedSource()
  delete files['/prices.csv'].modified
  await expect(run()).rejects.toThrow('--as-of')
  expect(await rows('price_quotes')).toEqual([])
})

const cutOff = (headers) => (response) => {
  response.writeHead(200, headers)
  response.write('setNumber,name\n10300-1,Cut\n', () => response.destroy())
}
const unframed = (response) => response.socket.end('HTTP/1.1 200 OK\r\n\r\nsetNumber,name\n1-1,Cu')

test.each([
  ['is short of its length', 'was cut off', cutOff({ 'content-length': 1000 })],
  ['lacks its last chunk', 'was cut off', cutOff({})],
  ['lacks its last chunk on a closing connection', 'was cut off', cutOff({ connection: 'close' })],
  ['has no length and ends in mid-line', 'seems cut off', unframed],
  ['never ends', 'took more than 1 s', (response) => response.write(SETS)],
  ['is a 503', 'sets.csv.gz: It answered 503.', reply(503, ERROR_PAGE)],
  ['is too large', 'larger than 256 MB', cutOff({ 'content-length': 2 ** 28 + 1 })],
])('when one download %s, none goes in until the next run', async (_, message, fault) => {
  const { run, rows, files } = await publishedSource()
  await run()
  files['/prices.csv'] = { body: pricesOf(210), modified: TUESDAY }
  files['/sets.csv.gz'].fault = fault
  await expect(run()).rejects.toThrow(message)
  expect(await rows('sets')).toMatchObject([{ name: 'Time Machine' }])
  expect(await rows('price_quotes')).toMatchObject([{ price_minor: 20_000 }])

  delete files['/sets.csv.gz'].fault
  await run()
  expect(await rows('price_quotes')).toMatchObject([{ price_minor: 21_000 }])
})

test.each([
  ['an HTML page', ERROR_PAGE],
  ['a zipped file with no end', gzipSync('setNumber,name\n10300-1,Cut\n').subarray(0, -8)],
])('%s is refused each time, and changes nothing', async (_, body) => {
  const { run, rows, files } = await publishedSource()
  await run()
  files['/sets.csv.gz'].body = body
  await expect(run()).rejects.toThrow('sets.csv.gz: ')
  await expect(run()).rejects.toThrow('sets.csv.gz: ')
  expect(await rows('sets')).toMatchObject([{ name: 'Time Machine' }])
})

test("a folder's new and changed files are imported, and a missing one is named", async () => {
  const { run, dataDir } = await fileSource('drop')
  const folder = join(dataDir, 'drop')
  await expect(run()).rejects.toThrow(folder)
  mkdirSync(folder)
  writeFileSync(join(folder, 'sets.csv'), SETS)
  expect(await run()).toBe('1 row from 1 file, 0 skipped')
  expect(await run()).toBe('unchanged')
  writeFileSync(join(folder, 'prices-2026-08-17.csv'), pricesOf(200))
  expect(await run()).toBe('1 row from 1 file, 0 skipped')
})
