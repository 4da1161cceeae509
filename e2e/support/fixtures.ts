import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { openDatabase } from '../../backend/src/db/database'
import { startServer } from '../../backend/test/support/server-process'
import { signInThroughApp } from './sign-in'

export { expect }

/** Each test has a real server and database of its own. Seed `db`, then call `signIn`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  dataDir: async ({}, use) => {
    const dataDir = mkdtempSync(join(tmpdir(), 'set-tracker-e2e-'))
    await use(dataDir)
    rmSync(dataDir, { recursive: true, force: true })
  },

  db: async ({ dataDir }, use) => {
    const db = await openDatabase({ dataDir, databaseUrl: null })
    await use(db)
    await db.destroy()
  },

  environment: [{ SAMPLE_DATA: 'off' }, { option: true }],

  server: async ({ dataDir, environment }, use) => {
    const server = await startServer({ DATA_DIR: dataDir, ...environment })
    await use(server)
    await server.stop()
  },

  page: async ({ page, server }, use) => {
    const faults = []
    page.on('pageerror', (error) => faults.push(error.message))
    await page.context().route(
      (url) => url.protocol.startsWith('http') && url.origin !== server.url,
      (route) => {
        // Catalogue pictures are the one thing that may come from elsewhere.
        if (route.request().resourceType() !== 'image') faults.push(route.request().url())
        return route.abort()
      },
    )
    await use(page)
    expect(faults).toEqual([])
  },

  baseURL: ({ server }, use) => use(server.url),

  signIn: ({ page, server }, use) =>
    use((email = 'collector@example.com') => signInThroughApp(page, server, email)),
})
