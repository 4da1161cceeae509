import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { OperatorError, reasonOf } from '../core/errors'
import { readSettings } from '../core/settings'
import { copySqlite } from '../db/copy-sqlite'
import { sqliteFile } from '../db/database'

export function backup(file: string): void {
  const { dataDir, databaseUrl } = readSettings()
  const source = sqliteFile(dataDir)
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. Back up PostgreSQL with pg_dump.')
  if (!existsSync(source))
    throw new OperatorError(`There is no database at ${source}. Check DATA_DIR.`)
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Name a new file.`)

  // A copy that was cut short never carries the backup's name.
  const partial = `${file}.partial`
  try {
    writeFileSync(partial, '', { mode: 0o600 })
    copySqlite(source, partial)
    renameSync(partial, file)
  } catch (error) {
    if (existsSync(partial)) rmSync(partial)
    throw new OperatorError(`Cannot write ${file}: ${reasonOf(error)}.`)
  }
  console.log(`Backed up to ${file}`)
}
