import { source as axeSource } from 'axe-core'
import { TEXTS } from '@relaxed/core/words/languages'
import { expect, newEmail, test } from './support/fixtures'

for (const way of ['as a guest', 'with an account'])
  test(`with everything granted, first launch to recording ${way}, by way of a first outing, takes at most 6 taps`, async ({
    phone,
  }) => {
    let taps = 0
    await phone.context.exposeFunction('countTap', () => taps++)
    await phone.context.addInitScript(() =>
      addEventListener('pointerdown', () => window.countTap(), true),
    )
    await phone.page.goto('/')
    await (way === 'as a guest' ? phone.tap('Run without an account') : phone.signIn(newEmail()))
    await phone.tap(/New to running/)
    await phone.skipOnboarding()
    await phone.start()
    await expect(phone.page.getByTestId('turn')).toHaveText('Easy walk')
    expect(taps).toBeGreaterThan(0)
    expect(taps).toBeLessThanOrEqual(6)
  })

for (const [point, outing, chosen, cues, card] of [
  [
    'New to running',
    'A first time out',
    ['With cues', '20'],
    /mostly walking, about 20/,
    'Your first time out',
  ],
  [
    'Coming back',
    'An easy way back',
    ['With cues', '20'],
    /just walking, about 20/,
    'Easing back in',
  ],
  [
    'Looking for something calmer',
    'A quieter run',
    ['No cues'],
    /mostly jogging$/,
    'Just you and the route',
  ],
])
  test(`“${point}” leads to a first outing that suits it, whose choices hold`, async ({
    phone,
  }) => {
    await phone.page.goto('/')
    await phone.tap('Run without an account')
    await phone.tap(point === 'Coming back' ? /New to running/ : /Coming back/)
    await phone.choose('30')
    await phone.tap('Back')
    await phone.button(new RegExp(point)).dblclick()
    await expect(phone.page.getByRole('heading', { name: outing })).toBeVisible()
    await expect(phone.text('Step 2 of 4')).toBeVisible()
    await expect(phone.page.getByRole('radio', { checked: true })).toHaveText(chosen)
    await phone.choose('With cues')
    await expect(phone.button('Hear a cue')).toBeInViewport({ ratio: 1 })
    await phone.tap('Continue')
    await phone.choose('Quiet ones')
    await expect(phone.text('No pace or calories')).toBeInViewport({ ratio: 1 })
    for (let step = 0; step < 2; step++) await phone.tap('Continue')
    await expect(phone.text(card)).toBeVisible()
    await expect(phone.button(cues)).toBeVisible()
    await phone.start()
    await expect(phone.figure('distance')).toBeVisible()
    await expect(phone.text(/pace|calories/i)).toHaveCount(0)
  })

for (const [language, { app }] of Object.entries(TEXTS))
  test(`the cues that come already chosen are in view on a small phone: ${language}`, async ({
    newPhone,
  }) => {
    const phone = await newPhone({ locale: language, viewport: { width: 320, height: 568 } })
    await phone.page.goto('/')
    await phone.tap(/without an account|sin cuenta/)
    await phone.tap(app.common.continue)
    for (const name of [app.onboarding.firstOuting.withCues, '20'])
      await expect(phone.page.getByRole('radio', { name, checked: true })).toBeInViewport({
        ratio: 1,
      })
  })

test('cues and quiet figures follow the account to a new phone', async ({ phone, newPhone }) => {
  const email = newEmail()
  await phone.page.goto('/')
  await phone.signIn(email)
  await phone.tap(/Coming back/)
  await phone.tap('Continue')
  await phone.choose('Quiet ones')
  const sent = phone.page.waitForResponse((reply) => /"units"/.test(reply.request().postData()))
  await phone.tap('Continue')
  await sent

  const other = await newPhone()
  await other.page.goto('/')
  await other.signIn(email)
  await other.tap('Continue')
  await expect(other.button(/just walking, about 20/)).toBeVisible()
  await other.start()
  await expect(other.button('Show all figures')).toBeVisible()
})

for (const [language, { app, dailyMessages: daily }] of Object.entries(TEXTS))
  test(`the longest daily message is whole on the first Home of a small phone: ${language}`, async ({
    newPhone,
  }) => {
    const phone = await newPhone({ locale: language, viewport: { width: 320, height: 568 } })
    const longest = daily.reduce((a, b) => (b.length > a.length ? b : a))
    await phone.context.clock.setSystemTime(
      Date.UTC(2027, 0, daily.length + daily.indexOf(longest), 12),
    )
    await phone.page.goto('/')
    await phone.tap(/without an account|sin cuenta/)
    for (let step = 0; step < 4; step++) await phone.tap(app.common.continue)
    await expect(phone.text(longest)).toBeInViewport({ ratio: 1 })
    await expect(phone.text(app.home.empty)).toBeInViewport({ ratio: 1 })
  })

test('Home does not speak of a first run during it', async ({ phone }) => {
  await phone.beginAsGuest()
  await phone.start()
  await phone.back()
  await expect(phone.button('Back to your run')).toBeVisible()
  await expect(phone.text(/first run|first time|to begin/)).toHaveCount(0)
})

test('with everything skipped, location is asked for at Start and not before', async ({
  newPhone,
}) => {
  const phone = await newPhone({ permissions: [] })
  await phone.beginAsGuest()
  expect((await phone.spied()).uses).toBe(0)
  await phone.tap('Start')
  await expect(phone.text('A run needs your location')).toBeVisible()
  await phone.context.grantPermissions(['geolocation'])
  await phone.tap('Try again')
  await expect(phone.text('GPS is with you')).toBeVisible()
})

test('a restart halfway keeps the step and the answers, and Back keeps them too', async ({
  phone,
}) => {
  await phone.page.goto('/')
  await phone.tap('Run without an account')
  await phone.tap(/Coming back/)
  await phone.tap('Continue')
  await phone.field('Display name').fill('Early bird')
  await phone.field('Weight').fill('7')
  await phone.tap('Continue')
  await expect(phone.text('Enter a number from 20 to 400 kg')).toBeVisible()
  await phone.field('Weight').fill('70,5')
  await phone.page.reload()
  await expect(phone.text('Step 3 of 4')).toBeVisible()
  await phone.tap('Back')
  await expect(phone.text('An easy way back')).toBeVisible()
  await phone.tap('Continue')
  await expect(phone.field('Weight')).toHaveValue('70,5')
  await phone.tap('Continue')
  await expect(phone.text('GPS uses extra battery')).toBeVisible()
  await phone.tap('Continue')

  await expect(phone.text(/, Early bird$/)).toBeVisible()
  await expect(phone.text('Easing back in')).toBeVisible()
  await phone.tap('Put this away')
  await phone.page.reload()
  await expect(phone.button('Start')).toBeVisible()
  await expect(phone.text('Easing back in')).toBeHidden()
  await phone.tab('Profile')
  await expect(phone.field('Weight')).toHaveValue('70.5')
  await phone.choose('lb')
  await expect(phone.field('Weight')).toHaveValue('155.43')
})

test('an outing brings a thought, and a return after a break leads with what is still theirs', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.tap('Put this away')
  await phone.record(200)
  await phone.save()
  await phone.back()
  await expect(phone.text('1 week of showing up')).toBeVisible()
  await expect(phone.text('You may feel it tomorrow')).toBeVisible()
  await phone.tap('Put this away')

  async function returnAfter(days) {
    await phone.context.clock.fastForward(days * 86_400_000)
    await phone.page.reload()
    await expect(phone.button('Start')).toBeVisible()
  }
  await returnAfter(6)
  await expect(phone.text(/Good to see you|You may feel it/)).toHaveCount(0)
  await returnAfter(9)
  await expect(phone.text('Your run is still here')).toBeInViewport()
  await expect(phone.page.getByTestId('your-map-card')).toBeInViewport()
  await expect(phone.text('0 runs this week')).toBeVisible()
  await expect(phone.text(/streak|days ago|to begin/)).toHaveCount(0)
  await expect(phone.text('Easing back in')).toBeVisible()
  await phone.page.evaluate(axeSource)
  expect((await phone.page.evaluate(() => window.axe.run())).violations).toEqual([])
  await phone.tap('Put this away')
  await returnAfter(1)
  await expect(phone.text('Easing back in')).toBeHidden()

  await phone.tab('Profile')
  await phone.tap(/For the first weeks/)
  await expect(phone.text('Easing back in')).toBeVisible()
  await expect(phone.text('You may feel it tomorrow')).toBeVisible()
})

test('language and units follow the device', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'es-US' })
  await phone.page.goto('/')
  await phone.tap('Correr sin cuenta')
  for (let step = 0; step < 2; step++) await phone.tap('Continuar')
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveText([
    'Millas',
    'lb',
    TEXTS.es.app.live.figures.all,
  ])
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'es')
})
