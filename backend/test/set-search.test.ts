import { Kysely, Migrator } from 'kysely'
import { expect, test } from 'vitest'
import { sqliteFile } from '../src/db/database'
import { migrationsFor } from '../src/db/migrations'
import { sqliteDialect } from '../src/db/sqlite-dialect'
import { followCatalogue } from '../src/services/search-indexes'
import { scratchFolder } from './support/scratch'
import { seedSet } from './support/seed'
import { testApp } from './support/test-app'

async function catalogue() {
  const { db, signIn } = await testApp()
  for (const set of [
    { setNumber: '10300-1', status: 'available' },
    { setNumber: '6848-2', name: 'Inter-Planetary Shuttle', theme: 'Space', year: 1988 },
    { setNumber: '6848-1', name: 'Strategic Pursuer', theme: 'Space', year: 1988 },
    { setNumber: '68480-1', name: 'Café X-wing' },
    { setNumber: '5005-1', name: 'Millennium Falcon', is_merchandise: 1 },
    { setNumber: '4488-1', name: 'Millennium Falcon', pieces: 87, year: 2003 },
    { setNumber: '75192-1', name: 'Millennium Falcon', pieces: 7541, year: 2017 },
  ])
    await seedSet(db, set)
  const { get } = await signIn()
  const search = async (query) => (await get(`/sets?${new URLSearchParams(query)}`)).body
  const numbers = async (query) => (await search(query)).items.map((set) => set.setNumber)
  return { db, get, search, numbers }
}

test.each([
  [' #10300 ', ['10300-1']],
  ['6848', ['6848-1', '6848-2', '68480-1']],
  ['6848-2', ['6848-2']],
  ['LEGO time machine', ['10300-1']],
  ['milenium falcon', ['75192-1', '4488-1', '5005-1']],
  ['lanetar', ['6848-2']],
  ['cafe xwing', ['68480-1']],
  ['10301', []],
  ['%', []],
])('searching for "%s"', async (q, expected) => {
  const { numbers } = await catalogue()
  expect(await numbers({ q })).toEqual(expected)
})

test('filters narrow the results and count what they hide; blank ones are ignored', async () => {
  const { get, search, numbers } = await catalogue()
  expect(await numbers({ theme: 'Space' })).toEqual(['6848-1', '6848-2'])
  expect(await search({ q: 'falcon', year: 2017 })).toMatchObject({ total: 1, hiddenByFilters: 2 })
  expect((await search({ q: '', theme: '', year: '', status: '' })).total).toBe(7)
  expect((await get('/sets?status=sold')).status).toBe(400)
  expect((await get('/catalogue/filters')).body).toEqual({
    themes: ['Icons', 'Space'],
    years: [2022, 2017, 2003, 1988],
  })
})

test('a status edited in the database is filtered on at once', async () => {
  const { db, numbers } = await catalogue()
  expect(await numbers({ status: 'retired' })).toEqual([])
  await db
    .updateTable('sets')
    .set({ status: 'retired' })
    .where('set_number', '=', '10300-1')
    .execute()
  expect(await numbers({ status: 'retired' })).toEqual(['10300-1'])
})

test('sets added while the server runs are found, a page at a time', async () => {
  const { db, search } = await catalogue()
  expect((await search({ q: 'castle' })).total).toBe(0)
  for (let n = 0; n < 35; n++) await seedSet(db, { setNumber: `${900 + n}-1`, name: 'Castle' })
  const first = await search({ q: 'castle' })
  const second = await search({ q: 'castle', cursor: first.nextCursor })
  expect(second.nextCursor).toBeNull()
  expect(new Set([...first.items, ...second.items].map((set) => set.setNumber)).size).toBe(35)
})

test('a flood of changes is indexed to its end after a single search', async () => {
  const { db } = await catalogue()
  const readIndexes = followCatalogue(db)
  await readIndexes()
  const figs = Array.from({ length: 900 }, (_, n) => ({ fig_id: `fig-${n}`, name: 'Knight' }))
  await db.insertInto('minifigs').values(figs).execute()
  const { minifigs } = await readIndexes()
  await expect.poll(() => minifigs.search('knight', { offset: 0, limit: 1 }).total).toBe(900)
})

test('a set that is renamed or removed is no longer found by its old name', async () => {
  const { db, numbers } = await catalogue()
  expect(await numbers({ q: 'pursuer' })).toEqual(['6848-1'])
  await db.updateTable('sets').set({ name: 'Chaser' }).where('set_number', '=', '6848-1').execute()
  await db.deleteFrom('sets').where('set_number', '=', '6848-2').execute()
  expect(await numbers({ q: 'pursuer' })).toEqual([])
  expect(await numbers({ q: 'chaser' })).toEqual(['6848-1'])
  expect(await numbers({ theme: 'Space' })).toEqual(['6848-1'])
})

test('sets from before changes were noted for search are found', async () => {
  const dataDir = scratchFolder()
  const db = new Kysely({ dialect: sqliteDialect(sqliteFile(dataDir)) })
  const provider = { getMigrations: async () => migrationsFor('sqlite') }
  await new Migrator({ db, provider }).migrateTo('0009-jobs')
  await seedSet(db)
  await db.destroy()

  const { signIn } = await testApp({ DATA_DIR: dataDir, DATABASE_URL: undefined })
  expect((await (await signIn()).get('/sets?q=time')).body.total).toBe(1)
})
