import { expect, type Browser, type BrowserContextOptions } from '@playwright/test'
import { planeAround } from '@relaxed/core/route/plane'
import { PARK } from '@relaxed/core/testing/routes'
import type { Place } from '@relaxed/core/track/track'

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'UTC',
  permissions: ['geolocation'],
}

const GUARD_MS = 450

declare const spy: { fixAt: number; watches: Set<number>; uses: number }

// Fixes are dated by the page's clock, which tests move, and every use of location is noted.
function spyOnGeolocation() {
  const seen = { fixAt: 0, watches: new Set<number>(), uses: 0 }
  Object.assign(window, { spy: seen })
  Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
    get: () => (seen.fixAt = Date.now()),
  })
  const { watchPosition, clearWatch, getCurrentPosition } = Geolocation.prototype
  Geolocation.prototype.watchPosition = function (...args) {
    const id = watchPosition.apply(this, args)
    seen.uses++
    seen.watches.add(id)
    return id
  }
  Geolocation.prototype.getCurrentPosition = function (...args) {
    seen.uses++
    getCurrentPosition.apply(this, args)
  }
  Geolocation.prototype.clearWatch = function (id) {
    seen.watches.delete(id)
    clearWatch.call(this, id)
  }
}

/** The web build in a phone-sized browser, with the moves that a runner makes. */
export async function openPhone(
  browser: Browser,
  address: string,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({ ...PHONE, baseURL: address, ...options })
  let here: Place = PARK
  const standAt = ({ lat, lon }: Place, accuracy = 5) =>
    context.setGeolocation({ latitude: lat, longitude: lon, accuracy })
  await standAt(here)
  await context.clock.install()
  // Bundlers wrap named functions in this helper.
  await context.addInitScript(`var __name = (f) => f; (${spyOnGeolocation})()`)
  const page = await context.newPage()
  // Waiting out the guard before each tap would be most of a test's time.
  await page.addLocatorHandler(
    page.getByTestId('double-tap-guard').last(),
    () => context.clock.fastForward(GUARD_MS),
    { noWaitAfter: true },
  )

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true })
  const figure = (name: string) => page.getByTestId(`figure-${name}`).filter({ visible: true })
  const field = (name: string) => page.getByRole('textbox', { name })
  const spied = () => page.evaluate(() => ({ ...spy, watches: spy.watches.size }))
  const tap = (name: string | RegExp) => button(name).click()

  async function moveTo(place: Place, seconds: number, accuracy = 5) {
    const { fixAt, sinceMs } = await page.evaluate(() => ({
      fixAt: spy.watches.size ? spy.fixAt : null,
      sinceMs: Date.now() - spy.fixAt,
    }))
    // The page's clock also runs by itself, and a busy machine must not slow the runner down.
    await context.clock.fastForward(seconds * 1000 - (fixAt ? Math.min(sinceMs, seconds * 500) : 0))
    await standAt((here = place), accuracy)
    while (fixAt !== null && (await spied()).fixAt === fixAt);
  }

  const phone = {
    context,
    page,
    button,
    text,
    figure,
    field,
    spied,
    tap,
    moveTo,
    tab: (name: string) => page.getByRole('tab', { name }).click(),
    choose: (name: string | RegExp) => page.getByRole('radio', { name }).click(),
    confirm: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    back: () => page.getByRole('link', { name: /back/i }).click(),
    storage: () => page.evaluate(() => ({ ...localStorage }) as Record<string, string>),

    /** Due east, with a fix every `stepM`. */
    async jog(metres: number, stepM = 20) {
      for (let gone = 0; gone < metres; gone += stepM)
        await moveTo(planeAround(here).toPlace({ x: stepM, y: 0 }), stepM / 2.5)
    },
    /** From the starting points it leads to no cues, and from a first outing to those chosen. */
    async skipOnboarding(name = '') {
      if ((await text(/^Step \d of 4$/).textContent()) === 'Step 1 of 4') {
        await tap('Continue')
        await phone.choose('No cues')
      }
      await tap('Continue')
      await field('Display name').fill(name)
      await tap('Continue')
      await expect(text('Getting ready')).toBeVisible()
      await tap('Continue')
    },
    async beginAsGuest(name = '') {
      await page.goto('/')
      await tap('Run without an account')
      await phone.skipOnboarding(name)
    },
    async signIn(email: string) {
      await field('E-mail address').fill(email)
      await tap('Send me a code')
      await field('Six-digit code').fill('123456')
      await field('Six-digit code').waitFor({ state: 'detached' })
    },
    async beginWithAccount(email: string, name = '') {
      await page.goto('/')
      await phone.signIn(email)
      await phone.skipOnboarding(name)
    },
    async start() {
      await tap('Start')
      await expect(text('GPS is with you')).toBeVisible()
    },
    async finish() {
      await button('Hold to finish').hover()
      await page.mouse.down()
      await expect(page.getByRole('heading', { name: 'Run summary' })).toBeVisible()
      await page.mouse.up()
    },
    /** From Home to Run summary. */
    async record(metres: number, stepM = 20) {
      await phone.start()
      await phone.jog(metres, stepM)
      await phone.finish()
    },
    /** From Run summary to Run detail, past any new badge. */
    async save() {
      await tap('Save')
      await expect(page.getByText('Pace along the way')).toBeAttached()
      while (await button('Lovely').isVisible()) await tap('Lovely')
    },
  }
  return phone
}

export type Phone = Awaited<ReturnType<typeof openPhone>>
