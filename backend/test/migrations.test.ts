import { Kysely, Migrator, sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { sqliteFile } from '../src/db/database'
import { migrationsFor } from '../src/db/migrations'
import { sqliteDialect } from '../src/db/sqlite-dialect'
import { sumItemVersions } from '../src/repositories/owned-items'
import { scratchEnvironment } from './support/scratch'

async function earlierDatabase() {
  const db = new Kysely({
    dialect: sqliteDialect(sqliteFile((await scratchEnvironment()).DATA_DIR)),
  })
  onTestFinished(() => db.destroy())
  const provider = { getMigrations: async () => migrationsFor('sqlite') }
  const migrator = new Migrator({ db, provider })
  await migrator.migrateTo('0009-jobs')
  const migrate = async () => expect((await migrator.migrateToLatest()).error).toBeUndefined()
  return { db, migrate }
}

test('parts lists are kept when their table is rebuilt', async () => {
  const { db, migrate } = await earlierDatabase()
  const line = {
    inventory_id: 1,
    part_id: '3001',
    color_id: 4,
    quantity: 2,
    image_url: 'https://example.com/3001.png',
  }
  await db
    .insertInto('inventory_parts')
    .values({ ...line, import_stamp: 9 })
    .execute()
  await migrate()
  expect(await db.selectFrom('inventory_parts').selectAll().execute()).toEqual([line])
})

test('items from before change tracking are kept, and their removal is noticed', async () => {
  const { db, migrate } = await earlierDatabase()
  await sql`insert into users (id, email, currency, notifications_enabled, created_at)
    values ('owner', 'owner@example.com', 'USD', 1, '2026-01-01')`.execute(db)
  await sql`insert into owned_items
    (id, user_id, set_number, condition, quantity, currency, notes, created_at, updated_at)
    values ('box', 'owner', '10300-1', 'sealed', 2, 'USD', '', '2026-01-01', '2026-01-01')`.execute(
    db,
  )
  const items = () => db.selectFrom('owned_items').selectAll().execute()
  const before = await items()

  await migrate()
  expect(await items()).toMatchObject(before)
  const withItem = await sumItemVersions(db, 'owner')
  await db.deleteFrom('owned_items').execute()
  expect(await sumItemVersions(db, 'owner')).not.toBe(withItem)
})
