// Draws the app's icons from frontend/assets/mark.svg.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { chromiumOptions } from './chromium'

const ICONS = [
  { name: 'icon', size: 1024, style: 'background: #008000' },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'icon-foreground', size: 1024, style: 'scale: 0.72' },
  { name: 'notification-icon', size: 96, style: 'scale: 1.4; filter: brightness(0) invert(1)' },
]

async function draw() {
  const browser = await chromium.launch(chromiumOptions())
  const mark = readFileSync('frontend/assets/mark.svg', 'utf8')
  for (const { name, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block; ${style} }</style>${mark}`,
    )
    await page.screenshot({ path: `frontend/assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void draw()
