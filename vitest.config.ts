import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{domain,backend}/test/**/*.test.ts'],
    exclude: ['**/*.slow.test.ts'],
    globalSetup: 'backend/test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
