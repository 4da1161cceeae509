import { defineConfig } from '@playwright/test'
import { chromiumOptions, PHONE } from './e2e/support/chromium'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { viewport: PHONE, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
})
