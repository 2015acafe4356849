import { loopPoints, MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { es } from '@relaxed/core/words/es/index'
import { expect, newEmail, test } from './support/fixtures'

test.use({ expectsFailedRequests: true })

const DAY_MS = 86_400_000

test('a run says that it is not backed up, and why, until another try gets through', async ({
  phone,
}) => {
  await phone.beginWithAccount(newEmail())
  await phone.page.route('**/runs/*', (route) => route.abort())
  await phone.record(200)
  await phone.save()
  await expect(phone.text(/^Not backed up yet\..*when the server can be reached/)).toBeVisible()

  const json = { code: 'account_full', message: 'Full' }
  await phone.page.route('**/runs/*', (route) => route.fulfill({ status: 403, json }))
  await phone.tap('Try again')
  await expect(phone.text(/^Not backed up yet\. Your account is full/)).toBeVisible()
  const toast = await phone.text('no room for more runs').boundingBox()
  const arrow = await phone.page.getByRole('link', { name: /back/i }).boundingBox()
  expect(toast.y).toBeGreaterThan(arrow.y + arrow.height)

  await phone.page.unroute('**/runs/*')
  await phone.tap('Try again')
  await expect(phone.text(/^Not backed up yet/)).toHaveCount(0)
})

test('Back from the question about guest runs ends the session, and offers no spent code', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.record(200)
  await phone.save()
  await phone.back()
  await phone.tab('Profile')
  await phone.tap('Sign in')
  await phone.signIn(newEmail())
  await expect(phone.text('Bring your runs along?')).toBeVisible()
  const signedOut = phone.page.waitForResponse('**/auth/sign-out')
  await phone.back()
  await signedOut
  await expect(phone.button('Send me a code')).toBeVisible()
  await expect(phone.button('I already have a code')).toHaveCount(0)

  await phone.back()
  await phone.tap('Delete my data')
  await phone.confirm('Delete everything')
  await expect(phone.text('Your data has been erased from this phone.')).toBeVisible()
})

test('History keeps its place and its rows after an edit far down', async ({ phone, server }) => {
  const account = await server.account()
  for (let day = 0; day < 130; day++) {
    const startedAt = MONDAY_MORNING - day * DAY_MS
    await account.addRun(loopPoints({ startedAt, metres: 300, everySeconds: 20 }), {
      note: `Day ${day}.`,
    })
  }
  await phone.page.goto('/')
  await phone.signIn(account.email)
  await phone.tap('Continue')
  await phone.tab('History')
  await phone.text('Day 0.').hover()
  await expect(async () => {
    await phone.page.mouse.wheel(0, 700)
    await expect(phone.text('Day 120.')).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [50] })
  await phone.tap(/Day 120\./)
  await phone.field(/Note/).fill('Edited far down')
  await phone.tap(/^Save/)
  await phone.back()
  await expect(phone.text('Edited far down')).toBeInViewport()
  // Spacers in place of distant rows would have been measured while the list was hidden.
  await expect(phone.text('Day 0.')).toBeAttached()
})

test('onboarding that was left open sends only what was typed, over what another phone chose', async ({
  newPhone,
}) => {
  const [left, other, email] = [await newPhone(), await newPhone(), newEmail()]
  for (const phone of [left, other]) {
    await phone.page.goto('/')
    await phone.signIn(email)
    for (let step = 0; step < 2; step++) await phone.tap('Continue')
  }
  await left.field('Display name').fill('Typed here')
  await other.field('Weight').fill('70.5')
  await other.choose(/^Miles/)
  const saved = other.page.waitForResponse((reply) => reply.request().method() === 'PATCH')
  await other.tap('Continue')
  await saved

  const sent = left.page.waitForResponse((reply) => reply.request().method() === 'PATCH')
  await left.tap('Continue')
  expect(await (await sent).json()).toMatchObject({
    displayName: 'Typed here',
    weightKg: 70.5,
    units: 'mi',
  })
})

test('a weight has a decimal comma in Spanish', async ({ newPhone, server }) => {
  const [phone, account] = [await newPhone({ locale: 'es-ES' }), await server.account()]
  await account.call('PATCH /me', { weightKg: 70.5 })
  await phone.page.goto('/')
  await phone.field(es.signIn.email).fill(account.email)
  await phone.tap(es.signIn.sendCode)
  await phone.field(es.signIn.code.label).fill('123456')
  await phone.text(es.onboarding.ready.title).waitFor()
  await phone.tap(es.common.continue)
  await phone.tab(es.common.tabs.profile)
  await expect(phone.field(es.profile.weight.label)).toHaveValue('70,5')
})
