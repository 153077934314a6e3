import { defineConfig } from '@playwright/test'
import { getChromiumLaunchOptions } from './test/support/chromium'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), locale: 'en-US' }
})
