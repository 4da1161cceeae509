import { type Kysely, Migrator } from 'kysely'
import { OperatorError } from '../core/errors'
import { migrationsFor } from './migrations'
import type { Engine } from './migrations/migration'
import type { Tables } from './tables'

export async function migrate(db: Kysely<Tables>, engine: Engine): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrationsFor(engine)) }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (!(error instanceof Error)) return
  // Kysely stops before it changes anything when it meets a migration that it does not know.
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'The database was written by a newer release, and is unchanged. Upgrade Set Tracker, or restore a backup.',
    )
  }
  throw error
}
