import { expect, newEmail, test } from './support/fixtures'

for (const way of ['as a guest', 'with an account'])
  test(`with everything granted, first launch to recording ${way} takes at most 6 taps`, async ({
    phone,
  }) => {
    let taps = 0
    await phone.context.exposeFunction('countTap', () => taps++)
    await phone.context.addInitScript(() =>
      addEventListener('pointerdown', () => window.countTap(), true),
    )
    await (way === 'as a guest' ? phone.beginAsGuest() : phone.beginWithAccount(newEmail()))
    await phone.start()
    expect(taps).toBeGreaterThan(0)
    expect(taps).toBeLessThanOrEqual(6)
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
  await expect(phone.text('Step 2 of 3')).toBeVisible()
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

test('the first saved run is celebrated, and a return after a break is welcomed', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.record(200)
  await expect(phone.text('You showed up.')).toBeVisible()
  await expect(phone.text('Private means only you.')).toBeVisible()
  await phone.save()
  await phone.back()
  await expect(phone.text('1 week of showing up')).toBeVisible()

  const returnAfter = (days) =>
    phone.context.clock.fastForward(days * 86_400_000).then(() => phone.page.reload())
  await returnAfter(12)
  await expect(phone.button('Start')).toBeVisible()
  await expect(phone.text('Good to see you')).toBeHidden()
  await returnAfter(3)
  await expect(phone.text('Good to see you')).toBeVisible()
  await expect(phone.text(/streak|weeks|since|days ago/)).toHaveCount(0)
})

test('language and units follow the device', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'es-US' })
  await phone.page.goto('/')
  await phone.tap('Correr sin cuenta')
  await phone.tap('Continuar')
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveText(['Millas', 'lb'])
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'es')
})
