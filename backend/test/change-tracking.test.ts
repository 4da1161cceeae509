import { Kysely, Migrator, sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { sqliteFile } from '../src/db/database'
import { migrationsFor } from '../src/db/migrations'
import { sqliteDialect } from '../src/db/sqlite-dialect'
import { sumItemVersions } from '../src/repositories/owned-items'
import { scratchEnvironment } from './support/scratch'

test('items from before change tracking are kept, and their removal is noticed', async () => {
  const db = new Kysely({
    dialect: sqliteDialect(sqliteFile((await scratchEnvironment()).DATA_DIR)),
  })
  onTestFinished(() => db.destroy())
  const provider = { getMigrations: async () => migrationsFor('sqlite') }
  const migrator = new Migrator({ db, provider })
  await migrator.migrateTo('0009-jobs')
  await sql`insert into users (id, email, currency, notifications_enabled, created_at)
    values ('owner', 'owner@example.com', 'USD', 1, '2026-01-01')`.execute(db)
  await sql`insert into owned_items
    (id, user_id, set_number, condition, quantity, currency, notes, created_at, updated_at)
    values ('box', 'owner', '10300-1', 'sealed', 2, 'USD', '', '2026-01-01', '2026-01-01')`.execute(
    db,
  )
  const items = () => db.selectFrom('owned_items').selectAll().execute()
  const before = await items()

  expect((await migrator.migrateToLatest()).error).toBeUndefined()
  expect(await items()).toMatchObject(before)
  const withItem = await sumItemVersions(db, 'owner')
  await db.deleteFrom('owned_items').execute()
  expect(await sumItemVersions(db, 'owner')).not.toBe(withItem)
})
