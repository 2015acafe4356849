import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { chromiumOptions } from '../scripts/chromium'

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  // A test spends about half of its time waiting.
  workers: Math.min(4, Math.max(2, availableParallelism())),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // With no graphics card, drawing directly is cheaper than imitating one.
    launchOptions: {
      ...chromiumOptions(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
})
