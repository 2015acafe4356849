import { expect, test } from './support/fixtures'

// A headless browser has no screen to keep on, so this behaves as the Screen Wake Lock API does.
function standInForWakeLock() {
  const held = new Set()
  const request = async () => {
    if (window.refusesLock) throw new DOMException('Battery saving', 'NotAllowedError')
    const lock = { release: async () => held.delete(lock) }
    held.add(lock)
    return lock
  }
  Object.defineProperty(navigator, 'wakeLock', { value: { request } })
  window.locksHeld = () => held.size
  window.setVisibility = (value) => {
    if (value === 'hidden') held.clear()
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }
}

test.beforeEach(async ({ phone }) => {
  await phone.context.addInitScript(standInForWakeLock)
  await phone.beginAsGuest()
})

test('the screen stays on from Start to Finish, also after hiding or reloading the page', async ({
  phone,
}) => {
  const locks = expect.poll(() => phone.page.evaluate('locksHeld()'))
  await locks.toBe(0)
  await phone.start()
  await locks.toBe(1)
  await phone.page.evaluate("setVisibility('hidden')")
  await locks.toBe(0)
  await phone.page.evaluate("setVisibility('visible')")
  await locks.toBe(1)
  await phone.page.reload()
  await locks.toBe(1)
  await phone.finish()
  await locks.toBe(0)
})

test('a browser that refuses the lock still records', async ({ phone }) => {
  await phone.page.evaluate('window.refusesLock = true')
  await phone.record(200)
  await expect(phone.figure('distance')).toHaveText('0.20')
})
