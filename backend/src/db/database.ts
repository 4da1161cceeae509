import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { Kysely } from 'kysely'
import { OperatorError, reasonOf } from '../core/errors'
import type { Settings } from '../core/settings'
import { migrate } from './migrate'
import { postgresDialect } from './postgres-dialect'
import { sqliteDialect } from './sqlite-dialect'
import type { Tables } from './tables'

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>

export type DatabaseSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'tracker.db')
}

/** Connects, and brings the schema up to date. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Database> {
  let db: Database | undefined
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile(dataDir))
    db = new Kysely<Tables>({ dialect })
    await migrate(db, databaseUrl ? 'postgres' : 'sqlite')
    return db
  } catch (error) {
    await db?.destroy()
    if (error instanceof OperatorError) throw error
    // DATABASE_URL may hold a password, so it is named and not shown.
    const place = databaseUrl ? 'at DATABASE_URL' : sqliteFile(dataDir)
    throw new OperatorError(`Cannot open the database ${place}: ${reasonOf(error)}.`)
  }
}
