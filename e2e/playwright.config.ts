import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { chromiumOptions } from '../scripts/chromium'

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: Math.min(4, Math.max(2, availableParallelism())),
  maxFailures: 8,
  forbidOnly: Boolean(process.env.CI),
  // These only end a test that has failed. CI shares the cores, so one that passes can be slow.
  timeout: 900_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    // Imitating a graphics card and optimising a short-lived page cost more than they save.
    launchOptions: {
      ...chromiumOptions(),
      args: ['--disable-gpu', '--disable-software-rasterizer', '--js-flags=--no-opt --no-maglev'],
    },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
})
