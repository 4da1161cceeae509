import { type Kysely, Migrator } from 'kysely'
import { migrationsFor } from './migrations'
import type { Engine } from './migrations/migration'
import type { Tables } from './tables'

export async function migrate(db: Kysely<Tables>, engine: Engine): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrationsFor(engine)) }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error instanceof Error) throw error
}
