import { expect, test, vi } from 'vitest'
import { sha256 } from '../src/core/sha256'
import { recordAllSnapshots } from '../src/services/snapshots'
import { everyRow } from './support/every-row'
import { seedSet } from './support/seed'
import { seedPartsList } from './support/seed-parts-list'
import { testApp } from './support/test-app'

const ITEM = { setNumber: '10300-1', condition: 'used', quantity: 1, purchasePrice: 150 }
const PARTS = [{ partId: '3001', color: 'Red', foundQty: 1 }]
const PERSONAL_COLUMN = /user|email|owned_item|watch/

async function everyRoute(anonymous) {
  const { paths } = (await anonymous.get('/openapi.json')).body
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => ({ method, path })),
  )
}

/** An account with a row in every table that can hold one about a person. */
async function busyAccount() {
  const app = await testApp()
  const { context, db, anonymous, signIn } = app
  await seedSet(db, { usedPrice: 200, status: 'retiring_soon' })
  await seedPartsList(db, [4])
  const ada = await signIn('ada@example.com')
  const item = (await ada.post('/owned-items', { ...ITEM, notes: 'In the attic' })).body
  await ada.put(`/inventory/${item.id}`, { parts: PARTS })
  const watch = (await ada.post('/watches', { setNumber: '10300-1', type: 'retiring' })).body
  const [alert] = (await ada.get('/alerts')).body.items
  const csv = ['Set number,Condition\n10300-1,sealed\n', { 'content-type': 'text/csv' }]
  const imported = (await ada.post('/owned-items/import?name=attic.csv', ...csv)).body
  const opened = { user_id: ada.user.id, set_number: '10300-1', opened_at: item.createdAt }
  await db.insertInto('opened_sets').values(opened).execute()
  await recordAllSnapshots(context)
  vi.spyOn(console, 'log').mockImplementationOnce(() => {})
  await anonymous.post('/auth/code', { email: 'ada@example.com' })

  const ids = [item.id, watch.id, alert.id, imported.id]
  const traces = new RegExp([...ids, ada.user.id, 'ada@', 'attic'].join('|'))
  const rowsAboutAda = async () =>
    Object.entries(await everyRow(db)).flatMap(([table, rows]) =>
      rows.filter((row) => traces.test(JSON.stringify(row))).map((row) => ({ table, row })),
    )
  return { ...app, ada, item, ids, traces, rowsAboutAda }
}

test('every route but four refuses a missing or unknown token', async () => {
  const { anonymous, client } = await testApp()
  const open = []
  for (const { method, path } of await everyRoute(anonymous)) {
    const address = path.replace(/\{\w+\}/g, '1')
    const replies = [await anonymous[method](address), await client('unknown')[method](address)]
    if (replies.some(({ status }) => status !== 401)) open.push(path)
  }
  expect(open.sort()).toEqual(['/auth/code', '/auth/verify', '/health', '/openapi.json'])
})

test("no route shows or changes another account's rows", async () => {
  const { anonymous, signIn, item, ids, traces, rowsAboutAda } = await busyAccount()
  const before = await rowsAboutAda()
  for (const { method, path } of await everyRoute(anonymous)) {
    for (const id of ids) {
      // Afresh, since the walk also signs out and deletes its own account.
      const other = await signIn('other@example.com')
      const address = path.replace('{setNumber}', '10300-1').replace(/\{\w+\}/g, id)
      const payload = { ...ITEM, id: item.id, quantity: 9, parts: [{ ...PARTS[0], foundQty: 3 }] }
      const { status, body } = await other[method](address, method === 'get' ? undefined : payload)
      expect(status, `${method} ${path}`).toBeLessThan(500)
      expect(JSON.stringify(body), `${method} ${path}`).not.toMatch(traces)
    }
  }
  expect(await rowsAboutAda()).toEqual(before)
})

test('deleting an account leaves no row about it, and signing up again starts empty', async () => {
  const { db, signIn, ada, rowsAboutAda } = await busyAccount()
  // A new table about people fails here until `busyAccount` fills it.
  const personalTables = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => PERSONAL_COLUMN.test(name)))
    .map(({ name }) => name)
  const filledTables = (await rowsAboutAda()).map(({ table }) => table)
  expect(new Set(filledTables)).toEqual(new Set(personalTables))

  expect((await ada.delete('/me')).status).toBe(204)
  expect(await rowsAboutAda()).toEqual([])
  expect(JSON.stringify(await everyRow(db))).not.toContain(sha256('ada@example.com'))
  expect((await ada.get('/me')).status).toBe(401)
  expect((await (await signIn('ada@example.com')).get('/owned-items')).body.items).toEqual([])
})
