import { defineConfig } from 'vitest/config'
import quick from './vitest.config.ts'

export default defineConfig({
  test: {
    ...quick.test,
    include: ['{backend,e2e}/**/*.slow.test.ts'],
    exclude: [],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
})
