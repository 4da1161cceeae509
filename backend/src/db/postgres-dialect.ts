import { Socket } from 'node:net'
import { type Dialect, PostgresDialect } from 'kysely'
import pg from 'pg'

// Every 64-bit integer stored here is a safe JavaScript number, as SQLite returns it.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number)

const CONNECT_PATIENCE_MS = 5000

/** A host that vanishes closes nothing, and its connections would fill the pool for many minutes. */
function socketThatGivesUp(silenceMs: number): Socket {
  const socket = new Socket()
  return socket.setTimeout(silenceMs, () => socket.destroy())
}

/** A connection that is silent for `silenceMs` is dropped and its query fails. 0 waits for ever. */
export function postgresDialect(connectionString: string, silenceMs: number): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_PATIENCE_MS,
    stream: () => socketThatGivesUp(silenceMs),
  })
  // The pool replaces an idle connection that drops; unheard, the event would end the process.
  pool.on('error', () => undefined)
  // So would the event of one in use, whose query fails by itself.
  pool.on('connect', (client) => client.on('error', () => undefined))
  return new PostgresDialect({ pool })
}
