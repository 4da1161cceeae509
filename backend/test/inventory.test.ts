import { checkInventory, DAY_MS, MINUTE_MS } from '@set-tracker/domain'
import { expect, test } from 'vitest'
import { seedSet } from './support/seed'
import { seedPartsList } from './support/seed-parts-list'
import { testApp } from './support/test-app'

const red = (partId, foundQty) => ({ partId, color: 'Red', foundQty })

async function usedItem() {
  const { db, signIn } = await testApp()
  await seedSet(db)
  await seedPartsList(db, [4, 2])
  const me = await signIn()
  const { body } = await me.post('/owned-items', {
    setNumber: '10300-1',
    condition: 'used',
    quantity: 2,
  })
  return { db, me, signIn, id: body.id, path: `/inventory/${body.id}` }
}

test('counts are absolute, kept within one copy, and only the parts named change', async () => {
  const { me, path } = await usedItem()
  await me.put(path, { parts: [red('3001', 1), red('3001', 9), red('3002', 2), red('9999', 1)] })
  await me.put(path, { parts: [red('3002', -1)] })
  expect((await me.get(path)).body.parts).toEqual([red('3001', 4), red('3002', 0)])
})

test('for each part the count made last stands, whichever arrives last', async () => {
  const { me, path } = await usedItem()
  await me.put(path, { parts: [red('3001', 4), red('3002', 2)], editAgeMs: 5 * MINUTE_MS })
  const { body } = await me.put(path, {
    parts: [
      { ...red('3001', 1), editAgeMs: 10 * MINUTE_MS },
      { ...red('3002', 1), editAgeMs: MINUTE_MS },
    ],
  })
  expect(body.parts).toEqual([red('3001', 4), red('3002', 1)])
})

test('a count stored with no time, as by an earlier release, gives way to any other', async () => {
  const { db, me, id, path } = await usedItem()
  const row = { owned_item_id: id, part_id: '3001', color: 'Red', found_qty: 4 }
  await db.insertInto('inventory_progress').values(row).execute()
  const { body } = await me.put(path, { parts: [red('3001', 1)], editAgeMs: 365 * DAY_MS })
  expect(body.parts).toEqual([red('3001', 1)])
})

test('an item that a later edit brings back keeps its progress', async () => {
  const { me, id, path } = await usedItem()
  await me.put(path, { parts: [red('3001', 3)] })
  await me.delete(`/owned-items/${id}`)
  expect((await me.get(path)).status).toBe(404)
  await me.put(`/owned-items/${id}`, { notes: 'Kept' })
  expect((await me.get(path)).body.parts).toEqual([red('3001', 3)])
})

test("another account's progress is a 404", async () => {
  const { signIn, path } = await usedItem()
  const other = await signIn('other@example.com')
  expect((await other.get(path)).status).toBe(404)
  expect((await other.put(path, { parts: [] })).status).toBe(404)
})

test('100% means that nothing is missing, and no list means no percent', () => {
  const parts = [{ partId: '3001', color: 'Red', quantity: 7541 }]
  expect(checkInventory(parts, [red('3001', 7540)]).percent).toBe(99.9)
  expect(checkInventory(parts, [red('3001', 7541)]).percent).toBe(100)
  expect(checkInventory([], []).percent).toBeNull()
})
