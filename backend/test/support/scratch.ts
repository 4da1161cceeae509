import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { onTestFinished } from 'vitest'

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'set-tracker-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL)
  await client.connect()
  await client.query(statement)
  await client.end()
}

/** Settings for an empty database: on PostgreSQL when TEST_DATABASE_URL is set, else SQLite. */
export async function scratchEnvironment() {
  const environment = { DATA_DIR: scratchFolder(), LOG_LEVEL: 'error' }
  if (!process.env.TEST_DATABASE_URL) return environment

  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  onTestFinished(() => administer(`drop database ${name} with (force)`))
  const url = new URL(process.env.TEST_DATABASE_URL)
  url.pathname = name
  return { ...environment, DATABASE_URL: url.href }
}
