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
    // With no graphics card, drawing directly is cheaper than imitating one.
    launchOptions: {
      ...chromiumOptions(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
})
