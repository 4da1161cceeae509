import { Readable } from 'node:stream'
import { gzipSync } from 'node:zlib'
import { stringify } from 'csv-stringify/sync'
import fc from 'fast-check'
import iconv from 'iconv-lite'
import { expect, it } from 'vitest'
import { inBatches } from '../src/db/batches'
import { readTable } from '../src/imports/table/read-table'
import { readSpelledDate } from '../src/imports/table/spelled-date'

const layout = {
  matches: (header) => header.hasAll('setName', 'price'),
  amountColumns: ['price'],
  dateColumns: ['date'],
}

async function read(content, maxBytes) {
  const table = await readTable(Buffer.from(content), [layout], { maxBytes })
  const rows = []
  for await (const row of table.rows()) rows.push(row)
  return rows
}

const PLAIN = 'setName,price,date\nCafé à côté,1234.50,2025-03-07\nB,1234,2025-03-25'

it.each([
  ['plain', PLAIN],
  ['gzipped', gzipSync(PLAIN)],
  ['as UTF-16', Buffer.from(`\ufeff${PLAIN}`, 'utf16le')],
  ['as Latin-1', Buffer.from(PLAIN, 'latin1')],
  [
    'with semicolons',
    'SET NAME;Price;Date\r\nCafé à côté;1.234,50;07.03.2025\r\n;;\r\nB;1.234;25.03.2025',
  ],
  ['with tabs', 'set_name\tprice\tdate\nCafé à côté\t$1,234.50\t3/7/2025\nB\t1,234\t3/25/2025\t'],
  ['below a title', `\ufeffMy prices, 2025\n\n${PLAIN}\n\n`],
])('reads a table saved %s', async (_, content) => {
  const rows = await read(content)
  expect(
    rows.map((row) => [row.text('setName'), row.amount('price', 'USD'), row.date('date').date]),
  ).toEqual([
    ['Café à côté', 123450, '2025-03-07'],
    ['B', 123400, '2025-03-25'],
  ])
})

it.each(['utf8', 'win1252'])('reads %s whose first accent comes late', async (encoding) => {
  const text = `setName,price${'\nThe house of the children,1'.repeat(20_000)}\nLuke’s café,1`
  expect((await read(iconv.encode(text, encoding))).at(-1).text('setName')).toBe('Luke’s café')
})

it('does not guess at a value that nothing in the file settles', async () => {
  const [row] = await read('setName;price;date\nA;1,234;03/07/2025')
  expect(() => row.amount('price', 'USD')).toThrow('two ways')
  expect(() => row.date('date')).toThrow('YYYY-MM-DD')
})

it('rejects a row whose cells have shifted, and an amount in another currency', async () => {
  const [shifted, euros] = await read('setName,price\nA,12,50\nB,€5')
  expect(() => shifted.checkWidth()).toThrow('more cells')
  expect(() => euros.amount('price', 'USD')).toThrow('not in USD')
})

it('keeps an empty cell between tabs in its place', async () => {
  const [row] = await read('setName\tprice\tdate\n\t\t2025-03-07')
  expect(row.cells).toEqual(['', '', '2025-03-07'])
})

it('counts the lines inside a quoted cell', async () => {
  const rows = await read('setName,price\r\n"A\r\nB",1\r\n\r\nC,2')
  expect(rows.map(({ line }) => line)).toEqual([2, 5])
})

it('reads a header whose names are wrapped', async () => {
  const [row] = await read('"Set\r\nname",price\r\nA,1')
  expect([row.line, row.text('setName')]).toEqual([3, 'A'])
})

it('reads quotes as people type them', async () => {
  const rows = await read('setName, price\n"Big" bus, "1,234.50"\n6" figure, ""\n"A, ""B""" ,2')
  expect(rows.map((row) => [row.text('setName'), row.text('price')])).toEqual([
    ['"Big" bus', '1,234.50'],
    ['6" figure', null],
    ['A, "B"', '2'],
  ])
})

it.each([
  ['to the end of the file', 'setName,price\nA,1\n"B,2\nC,3'],
  ['to the next quoted cell', 'setName,price\nA,1\n"B,2\nC,3\n"D",4'],
  ['past the limit for a row', `setName,price\nA,1\n"B${',2\nC'.repeat(2 ** 19)}`],
])('names the line of a quote that runs on %s', async (_, content) => {
  await expect(read(content)).rejects.toThrow('line 3')
})

it('reads back any cells, wherever the stream is cut', async () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', 'é', ' ', '"', ',', '\n', '\r') })
    .map((text) => `.${text}`)
  const tables = fc.array(fc.tuple(cell, cell))
  const property = fc.asyncProperty(tables, fc.integer({ min: 2, max: 9 }), async (cells, size) => {
    const text = stringify([['setName', 'price'], ...cells], {
      record_delimiter: '\r\n',
      quoted_match: /[\r\n]/,
    })
    const pieces = [...inBatches([...Buffer.from(`\ufeff${text}`)], size)].map((piece) =>
      Buffer.from(piece),
    )
    const table = await readTable(() => Readable.from(pieces), [layout])
    const found = []
    for await (const row of table.rows()) found.push(row.cells)
    expect(found).toEqual(cells)
  })
  await fc.assert(property, { seed: 1, numRuns: 300 })
})

it('passes over a million empty lines', async () => {
  const rows = await read(`setName,price${'\n\n,,,'.repeat(500_000)}\nA`)
  expect(rows.map(({ line }) => line)).toEqual([1_000_002])
})

it('refuses an archive that unzips past the limit', async () => {
  await expect(
    read(gzipSync(PLAIN + `\n${'A'.repeat(2 ** 10)},1,`.repeat(2 ** 11)), 2 ** 20),
  ).rejects.toThrow('1 MB')
})

it.each([
  '2005-03-07',
  '2005/3/7',
  '20050307',
  '7 March 2005',
  'Mar 7th, 2005',
  '07-MAR-05',
  '2005-03-07 00:00:00',
  '2005-03-07T01:00:00.0+01:00',
])('reads the date %s', (text) => {
  expect(readSpelledDate(text)).toMatchObject({ instant: '2005-03-07T00:00:00.000Z' })
})

it.each(['2025-02-30', '45000', '2025', 'soon'])('rejects the date %s', (text) => {
  expect(readSpelledDate(text)).toEqual({ kind: 'invalid' })
})
