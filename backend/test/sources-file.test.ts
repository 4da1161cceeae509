import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { readSources } from '../src/sources/sources-file'
import { documentedExamples } from './support/price-services'
import { scratchFolder } from './support/scratch'
import { runCommand } from './support/server-process'
import { writeSources } from './support/source-server'

const API = {
  name: 'Prices',
  url: 'https://prices.test/{setNumber}',
  reply: { newPrice: 'new' },
  limits: { perMinute: 1, perDay: 1 },
}
const withApi = (fields) => ({ priceApis: [{ ...API, ...fields }] })

function read(sources) {
  const folder = scratchFolder()
  writeSources(folder, sources)
  return readSources(folder)
}

test('with no file there are no sources', () => {
  expect(readSources(scratchFolder())).toEqual({ files: [], priceApis: [], news: [] })
})

test("the documentation's examples are valid", () => {
  const names = documentedExamples()
    .flatMap((example) => Object.values(read(example)).flat())
    .map(({ name }) => name)
  expect(names).toEqual(expect.arrayContaining(['Rebrickable', 'BrickEconomy', 'BrickLink']))
})

test.each([
  ['nwes', { nwes: [] }],
  ['news[0].url', { news: [{ name: 'A', url: 'ftp://news.test' }] }],
  ['news[0].tag', { news: [{ name: 'A', url: 'https://news.test', tag: 'x' }] }],
  ['files[0].from', { files: [{ name: 'A' }] }],
  ['files[0].from[1]', { files: [{ name: 'A', from: ['sets.csv', 'ftp://files.test/a.csv'] }] }],
  ['files[0].name', { files: [{ name: 'Sample data', from: 'sets.csv' }] }],
  ['priceApis[1].name', { priceApis: [API, API] }],
  ['priceApis[0].url: Put {setNumber}', withApi({ url: 'https://prices.test/set' })],
  ['priceApis[0].url: {set} is not', withApi({ url: `${API.url}/{set}` })],
  ['priceApis[0].url: The host', withApi({ url: 'https://{setNumber}.test/' })],
  ['priceApis[0].url: Take the user', withApi({ url: 'https://me:pw@prices.test/{setNumber}' })],
  ['priceApis[0].url: Put {currency}', withApi({ currencies: ['USD', 'EUR'] })],
  ['priceApis[0].currencies[0]', withApi({ currencies: ['dollars'] })],
  ['priceApis[0].reply.price', withApi({ url: `${API.url}/{condition}` })],
  ['priceApis[0].reply.newPrice', withApi({ reply: { price: 'price' } })],
  ['priceApis[0].reply: Say where', withApi({ reply: undefined })],
  ['priceApis[0].limits.perDay', withApi({ limits: { perMinute: 1, perDay: 0 } })],
  ['priceApis[0].auth.type', withApi({ auth: { type: 'basic' } })],
  ['priceApis[0].auth.env', withApi({ auth: { type: 'query', name: 'key', env: 'a-real-key' } })],
])('a mistake is named: %s', (named, sources) => {
  expect(() => read(sources)).toThrow(named)
})

test('a file that is not JSON says so', () => {
  const folder = scratchFolder()
  writeFileSync(join(folder, 'sources.json'), '{')
  expect(() => readSources(folder)).toThrow('cannot be read as JSON')
})

test('a secret that is not set stops the start, and not the status', async () => {
  const environment = { DATA_DIR: scratchFolder(), PORT: '0' }
  writeSources(environment.DATA_DIR, withApi({ auth: { type: 'query', name: 'k', env: 'KEY' } }))
  expect(await runCommand(['serve'], environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('priceApis[0].auth.env: The environment variable KEY is not'),
  })
  expect(await runCommand(['status'], environment)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('never'),
  })
})
