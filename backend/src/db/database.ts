import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { Kysely } from 'kysely'
import { OperatorError, reasonOf } from '../core/errors'
import type { Settings } from '../core/settings'
import { migrate } from './migrate'
import { sqliteDialect } from './sqlite-dialect'
import type { Tables } from './tables'

const POSTGRES_SILENCE_MS = 60_000

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>

export type DatabaseSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'tracker.db')
}

async function connect(
  { dataDir, databaseUrl }: DatabaseSettings,
  silenceMs: number,
): Promise<Database> {
  // PostgreSQL's driver is slow to load, and most servers never need it.
  const dialect = databaseUrl
    ? (await import('./postgres-dialect')).postgresDialect(databaseUrl, silenceMs)
    : sqliteDialect(sqliteFile(dataDir))
  return new Kysely<Tables>({ dialect })
}

/** Brings the schema up to date, and connects. */
export async function openDatabase(settings: DatabaseSettings): Promise<Database> {
  const { dataDir, databaseUrl } = settings
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    // A migration, or the wait for another server's, may take any time.
    const patient = await connect(settings, 0)
    await migrate(patient, databaseUrl ? 'postgres' : 'sqlite').finally(() => patient.destroy())
    return await connect(settings, POSTGRES_SILENCE_MS)
  } catch (error) {
    if (error instanceof OperatorError) throw error
    // DATABASE_URL may hold a password, so it is named and not shown.
    const place = databaseUrl ? 'at DATABASE_URL' : sqliteFile(dataDir)
    throw new OperatorError(`Cannot open the database ${place}: ${reasonOf(error)}.`)
  }
}
