import { defineConfig } from 'vitest/config'
import quick from './vitest.config.ts'

const onEngine = (name, TEST_DATABASE_URL) => ({
  test: {
    name,
    env: { TEST_DATABASE_URL },
    include: ['{backend,e2e}/**/*.slow.test.ts'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
})

// Given a PostgreSQL, the two engines share one run, side by side.
const postgres = process.env.TEST_DATABASE_URL
export default defineConfig({
  test: {
    globalSetup: quick.test.globalSetup,
    projects: [onEngine('sqlite', ''), ...(postgres ? [onEngine('postgres', postgres)] : [])],
  },
})
