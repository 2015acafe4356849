// With no arguments, remakes the README's picture. With a folder, writes every screen there:
//   npm run screenshots -- FOLDER [--dark] [--spanish] [--large]
import { chromium } from '@playwright/test'
import { parseArgs } from 'node:util'
import { openPhone } from '../e2e/support/phone'
import { enlargeText, tour } from '../e2e/support/tour'
import { chromiumOptions } from './chromium'
import { startLocalServer } from './localServer'

const IN_README = ['home', 'live', 'summary', 'your-map']

async function shoot() {
  const flag = { type: 'boolean' } as const
  const { values, positionals } = parseArgs({
    options: { dark: flag, spanish: flag, large: flag },
    allowPositionals: true,
  })
  const [folder] = positionals
  const [server, browser] = await Promise.all([
    startLocalServer(),
    chromium.launch(chromiumOptions()),
  ])
  try {
    const phone = await openPhone(browser, server.address, {
      colorScheme: values.dark ? 'dark' : 'light',
      locale: values.spanish ? 'es-ES' : 'en-IE',
      ...(values.large && { viewport: { width: 320, height: 640 } }),
    })
    if (values.large) await enlargeText(phone, 2)
    const shots = new Map<string, Buffer>()
    await tour(phone, server, values.spanish ? 'es' : 'en', async (screen) => {
      await phone.page.waitForTimeout(400)
      const path = folder && `${folder}/${String(shots.size).padStart(2, '0')}-${screen}.png`
      shots.set(screen, await phone.page.screenshot({ path }))
    })
    if (folder) return
    const strip = await browser.newPage({ viewport: { width: 1640, height: 876 } })
    const images = IN_README.map(
      (screen) => `<img src="data:image/png;base64,${shots.get(screen)?.toString('base64')}">`,
    )
    await strip.setContent(
      `<style>body { display: flex; gap: 16px; margin: 16px } img { border-radius: 20px; outline: 1px solid #8886 }</style>${images.join('')}`,
    )
    await strip.screenshot({ path: 'docs/screens.png', omitBackground: true })
  } finally {
    await browser.close()
    await server.stop()
  }
}

void shoot()
