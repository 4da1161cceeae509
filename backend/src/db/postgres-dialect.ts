import { type Dialect, PostgresDialect } from 'kysely'
import pg from 'pg'

// Every 64-bit integer stored here is a safe JavaScript number, as SQLite returns it.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number)

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 })
  // The pool replaces an idle connection that drops; unheard, the event would end the process.
  pool.on('error', () => undefined)
  // So would the event of one in use, whose query fails by itself.
  pool.on('connect', (client) => client.on('error', () => undefined))
  return new PostgresDialect({ pool })
}
