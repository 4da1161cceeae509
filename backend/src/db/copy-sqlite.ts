import Sqlite from 'better-sqlite3'

/** Copies one moment of a database into an empty file, while others go on writing to it. */
export function copySqlite(source: string, target: string): void {
  const connection = new Sqlite(source, { fileMustExist: true })
  try {
    // The copy is synced to disk as this connection's commits would be.
    connection.pragma('synchronous = FULL')
    connection.prepare('vacuum into ?').run(target)
  } finally {
    connection.close()
  }
}
