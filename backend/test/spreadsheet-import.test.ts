import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { MAX_OWNED_ITEMS, MAX_SPREADSHEET_BYTES } from '@set-tracker/domain'
import { sql } from 'kysely'
import { expect, it } from 'vitest'
import { realData } from '../../bench/measure'
import { listImportFiles } from '../src/imports/import-file'
import { importFiles } from '../src/services/catalogue-import'
import { spreadsheetApp } from './support/spreadsheet'

const FILE = 'Set,Condition,Qty,Paid\n10300,New,2,150\n99999,New,1,5\n75192,Used,1,600'

it('saves nothing on a preview, and then shows an import and its undo at once', async () => {
  const { send, preview, get, post, delete: remove } = await spreadsheetApp()
  const byHand = { setNumber: '10300-1', condition: 'built', quantity: 1, purchasePrice: 100 }
  await post('/owned-items', byHand)
  const today = async () => (await get('/portfolio/history?range=30d')).body.items.at(-1).totalCost
  const before = await get('/owned-items')
  const unchanged = { 'if-none-match': before.headers.etag }
  expect(await today()).toBe(100)

  const outcome = { added: 2, skipped: [{ line: 3, reason: expect.stringContaining('99999') }] }
  expect(await preview(FILE)).toMatchObject({
    ...outcome,
    preview: { totals: [{ currency: 'USD', value: 1249.99, cost: 900 }] },
  })
  expect((await get('/owned-items', undefined, unchanged)).status).toBe(304)

  const { body } = await send(FILE, { name: 'sets.csv' })
  expect(body).toMatchObject(outcome)
  expect((await get('/owned-items', undefined, unchanged)).body.totals[0].cost).toBe(1000)
  expect(await today()).toBe(1000)
  expect((await get('/owned-items/imports')).body.items).toMatchObject([
    { id: body.id, name: 'sets.csv', itemCount: 2 },
  ])

  for (let time = 0; time < 2; time++) {
    expect((await remove(`/owned-items/imports/${body.id}`)).status).toBe(204)
  }
  expect((await get('/owned-items')).body).toEqual(before.body)
  expect(await today()).toBe(100)
  expect((await get('/owned-items/imports')).body.items).toEqual([])
})

it('undoes as a delete does: an earlier edit loses, and a later one stands', async () => {
  const { send, items, put, delete: remove, context } = await spreadsheetApp()
  const { body } = await send(FILE)
  const [first, second] = await items()
  context.now = () => new Date(Date.now() + 60_000)
  await remove(`/owned-items/imports/${body.id}`)
  await put(`/owned-items/${first.id}`, { quantity: 5, editAgeMs: 30_000 })
  await put(`/owned-items/${second.id}`, { quantity: 6 })
  expect(await items()).toMatchObject([{ id: second.id, quantity: 6 }])
})

it('adds nothing twice for a retried save or a repeated file, unless asked to', async () => {
  const { send, preview, items } = await spreadsheetApp()
  const id = randomUUID()
  const [first, retried] = await Promise.all([send(FILE, { id }), send(FILE, { id })])
  expect(retried.body).toEqual(first.body)
  expect(await send(FILE)).toMatchObject({
    status: 409,
    body: { error: { code: 'already_imported' } },
  })
  expect((await preview(FILE)).preview).toMatchObject({ repeatOf: { id }, duplicateLines: 2 })
  expect(await items()).toHaveLength(2)

  const longer = `${FILE}\n10300,New,2,150`
  expect((await send(longer, { duplicates: 'skip' })).body.added).toBe(1)
  expect((await send(FILE, { duplicates: 'add' })).body.added).toBe(2)
  expect(await items()).toHaveLength(5)
})

it('saves all of a file or none of it', async () => {
  const { send, items, db, get } = await spreadsheetApp()
  await sql`create unique index one_falcon on owned_items (user_id) where set_number = '75192-1'`.execute(
    db,
  )
  expect((await send(`${'10300\n'.repeat(600)}75192\n75192`)).status).toBe(500)
  expect(await items()).toEqual([])
  expect((await get('/owned-items/imports')).body.items).toEqual([])
})

it("keeps one account's imports from another, and removes them with the account", async () => {
  const { send, items, collector, db, delete: remove } = await spreadsheetApp()
  const { body } = await send(FILE)
  const other = await collector('other@example.com')
  expect((await other.delete(`/owned-items/imports/${body.id}`)).status).toBe(404)
  expect((await other.send(FILE, { id: body.id })).body.added).toBe(2)
  await other.delete(`/owned-items/imports/${body.id}`)
  expect(await items()).toHaveLength(2)

  await remove('/me')
  const left = await db.selectFrom('collection_imports').select('user_id').execute()
  expect(left).toEqual([{ user_id: other.user.id }])
})

it('fills an account to its limit, and no further', { timeout: 60_000 }, async () => {
  const { send } = await spreadsheetApp()
  const tooMany = { status: 400, body: { error: { message: expect.stringContaining('10,000') } } }
  expect(await send('10300\n'.repeat(MAX_OWNED_ITEMS + 1))).toMatchObject(tooMany)
  expect((await send('10300\n'.repeat(MAX_OWNED_ITEMS))).body.added).toBe(MAX_OWNED_ITEMS)
  expect(await send('75192')).toMatchObject(tooMany)
})

const OVERSIZED = Buffer.alloc(MAX_SPREADSHEET_BYTES + 1, `10300,${'x'.repeat(999)}\n`)

it.each([
  ['over 5 MB', OVERSIZED, {}, 413, '5 MB'],
  ['over 5 MB once unzipped', gzipSync(OVERSIZED), {}, 400, '5 MB'],
  ['with too many rows', `Set\n${'1\n'.repeat(60_000)}`, {}, 400, '50,000 rows'],
  ['that is empty', '', {}, 400, 'empty'],
  ['with no set numbers', 'Fruit,Colour\nPear,Green', {}, 400, 'set numbers'],
  ['that is a workbook', Buffer.from('PK\x03\x04...'), {}, 400, 'as CSV'],
  ['with an open quote', 'Set,Notes\n10300,"Oops\n75192,', {}, 400, 'line 2'],
  ['with a column that it lacks', FILE, { columns: 'price:9' }, 400, 'no column 9'],
  ['with an unknown field', FILE, { columns: 'colour:1' }, 400, 'setNumber'],
])('refuses a file %s', async (_, file, query, status, words) => {
  const { send } = await spreadsheetApp()
  expect(await send(file, query)).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(words) } },
  })
})

it('asks for text/csv when it is sent anything else', async () => {
  const { post } = await spreadsheetApp()
  expect((await post('/owned-items/import', { rows: [] })).status).toBe(415)
})

const [catalogue, collections] = ['catalogue', 'collections'].map(realData)

it.skipIf(!catalogue || !collections)(
  'gives the known figures for three real collections',
  { timeout: 300_000 },
  async () => {
    const { context, collector } = await spreadsheetApp()
    // The other tables say nothing of which sets exist.
    const tables = ['sets.csv.gz', 'brickset-2024-06-01.csv'].map((name) => `${catalogue}/${name}`)
    await importFiles(context, await listImportFiles(tables))
    for (const [name, itemCount, copies, cost] of [
      ['brickset-owned-2023', 168, 170, null],
      ['brickset-owned-and-wanted-2024', 193, 205, null],
      ['own-spreadsheet', 50, 50, 1734.32],
    ]) {
      const { send, get } = await collector(`${name}@example.com`)
      const { body } = await send(readFileSync(`${collections}/${name}.csv`))
      expect(body).toMatchObject({ added: itemCount, skipped: [] })
      const { items, totals } = (await get('/owned-items')).body
      expect(items.reduce((sum, { quantity }) => sum + quantity, 0)).toBe(copies)
      expect(totals).toMatchObject([{ currency: 'USD', cost }])
    }
  },
)
