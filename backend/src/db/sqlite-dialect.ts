/* eslint-disable @typescript-eslint/require-await -- Kysely's interfaces are async; SQLite is not. */
import { setTimeout as sleep } from 'node:timers/promises'
import { Mutex } from 'async-mutex'
import Sqlite from 'better-sqlite3'
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely'
import { LRUCache } from 'lru-cache'

const WRITE_LOCK_PATIENCE_MS = 15_000
const WRITE_LOCK_POLL_MS = 2
const CACHED_STATEMENTS = 300
/** 16 MB. At the default, a quarter of that, an import copies the same pages over and over. */
const PAGES_PER_CHECKPOINT = 4000

// A plain number is bound as a float, and a text column would store 10179 as "10179.0".
function bindable(parameters: readonly unknown[]): unknown[] {
  return parameters.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value))
}

class SqliteHandle {
  readonly connection: Sqlite.Database
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: (sql) => this.connection.prepare(sql),
  })

  constructor(file: string) {
    this.connection = new Sqlite(file)
    this.connection.pragma('journal_mode = WAL')
    // In WAL mode, commits are not synced to disk by default.
    this.connection.pragma('synchronous = FULL')
    // Or each statement that writes several rows, or fires a trigger, journals to a file.
    this.connection.pragma('temp_store = MEMORY')
    this.connection.pragma(`wal_autocheckpoint = ${PAGES_PER_CHECKPOINT}`)
  }

  prepare(sql: string): Sqlite.Statement {
    return this.statements.memo(sql)
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql)
    if (statement.reader) return { rows: statement.all(bindable(parameters)) as Row[] }
    return { rows: [], numAffectedRows: BigInt(statement.run(bindable(parameters)).changes) }
  }
}

/** SQLite's own busy wait would block the thread, and with it every request. */
async function onceUnlocked<Result>(write: () => Result): Promise<Result> {
  const deadline = performance.now() + WRITE_LOCK_PATIENCE_MS
  for (;;) {
    try {
      return write()
    } catch (error) {
      const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')
      if (!isBusy || performance.now() > deadline) throw error
      await sleep(WRITE_LOCK_POLL_MS)
    }
  }
}

/** Reads have a connection of their own, so they never queue behind a write. */
class SqliteSession implements DatabaseConnection {
  private releaseWriter: (() => void) | null = null

  constructor(private readonly driver: SqliteDriver) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { reader, writer, writerTurn } = this.driver
    if (this.releaseWriter) return writer.run(query)
    if (reader.prepare(query.sql).readonly) return reader.run(query)
    return writerTurn.runExclusive(() => onceUnlocked(() => writer.run<Row>(query)))
  }

  streamQuery(): never {
    throw new Error('Page through the rows instead: a stream would hold the shared connection.')
  }

  async begin(): Promise<void> {
    const { writer, writerTurn } = this.driver
    this.releaseWriter = await writerTurn.acquire()
    await onceUnlocked(() => writer.prepare('begin immediate').run())
  }

  release(): void {
    this.releaseWriter?.()
  }
}

class SqliteDriver implements Driver {
  readonly writer: SqliteHandle
  readonly reader: SqliteHandle
  readonly writerTurn = new Mutex()

  constructor(file: string) {
    this.writer = new SqliteHandle(file)
    this.writer.connection.pragma('busy_timeout = 0')
    this.reader = new SqliteHandle(file)
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<SqliteSession> {
    return new SqliteSession(this)
  }

  async beginTransaction(session: SqliteSession): Promise<void> {
    await session.begin()
  }

  async commitTransaction(): Promise<void> {
    this.writer.prepare('commit').run()
  }

  async rollbackTransaction(): Promise<void> {
    // After a full disk, SQLite has already rolled back.
    if (this.writer.connection.inTransaction) this.writer.prepare('rollback').run()
  }

  async releaseConnection(session: SqliteSession): Promise<void> {
    session.release()
  }

  async destroy(): Promise<void> {
    await this.writerTurn.waitForUnlock()
    this.reader.connection.close()
    this.writer.connection.close()
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

export function sqliteDialect(file: string): Dialect {
  return {
    createDriver: () => new SqliteDriver(file),
    createAdapter: () => new TransactionalDdlAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  }
}
