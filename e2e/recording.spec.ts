import { expect, test } from './support/fixtures'

const lines = ({ page }) => page.getByRole('img').getByTestId('route-line')

test.beforeEach(({ phone }) => phone.beginAsGuest())

test('a new runner sees an empty Home, and no location is used', async ({ phone }) => {
  await expect(phone.text('Your first run starts with one tap.')).toBeVisible()
  await expect(phone.text('0 runs this week')).toBeVisible()
  await expect(phone.button('Start')).toBeEnabled()
  expect((await phone.spied()).uses).toBe(0)
})

// A browser cannot track while locked, so Jest covers that half.
test('500 m are about 500 m, in one line', async ({ phone }) => {
  await phone.start()
  await expect(phone.text('A browser cannot track while the screen is locked')).toBeVisible()
  await phone.jog(500)
  await expect(phone.figure('currentPace')).toHaveText(/^6:[345]\d$/)
  await expect(phone.figure('calories')).toHaveText('35')
  await expect(phone.figure('steps')).toHaveText('—')
  await phone.finish()
  await expect(phone.figure('distance')).toHaveText('0.50')
  await expect(lines(phone)).toHaveCount(1)
  await expect(phone.page.getByTestId('start-marker')).toBeVisible()
  await expect(phone.page.getByTestId('finish-marker')).toBeVisible()
  await expect(phone.button('Private. It stays on this phone.')).toBeVisible()
})

test('without location, Start explains, offers Settings and makes no run', async ({ phone }) => {
  await phone.context.clearPermissions()
  await phone.tap('Start')
  await expect(phone.text('Location is not allowed')).toBeVisible()
  await phone.tap('Try again')
  await expect(phone.text('Location is still not available')).toBeVisible()
  await phone.tap('Settings')
  await expect(phone.text('allow Location for this site')).toBeVisible()
  expect(Object.keys(await phone.storage()).filter((key) => key.startsWith('live-run'))).toEqual([])
})

test('ground covered while paused is not counted, and the map shows two lines', async ({
  phone,
}) => {
  await phone.start()
  await phone.jog(200)
  await phone.tap('Pause')
  await phone.jog(200)
  await expect(phone.text('Your run is paused')).toBeVisible()
  await phone.tap('Resume')
  await phone.jog(220)
  await phone.finish()
  await expect(phone.figure('distance')).toHaveText('0.40')
  await expect(lines(phone)).toHaveCount(2)
})

test('a run of 30 seconds can only be discarded', async ({ phone }) => {
  await phone.record(80)
  await expect(phone.page.getByRole('button')).toHaveText(['Something looks wrong?', 'Discard'])
  await phone.tap('Discard')
  await expect(phone.text('0 runs this week')).toBeVisible()
})

test('location stops at Finish, and nothing is stored after Save', async ({ phone }) => {
  await phone.record(200)
  expect((await phone.spied()).watches).toBe(0)
  await phone.save()
  const before = [await phone.storage(), await phone.spied()]
  await phone.jog(100)
  expect([await phone.storage(), await phone.spied()]).toEqual(before)
})

test('a third run in a week earns a badge, which outlasts the run', async ({ phone }) => {
  await phone.context.clock.setSystemTime('2031-01-08T12:00:00Z')
  for (let run = 0; run < 2; run++) {
    await phone.record(160)
    await phone.save()
    await phone.back()
  }
  const badge = phone.page.getByTestId('badge-threeInAWeek')
  await phone.tab('Badges')
  await expect(badge).toContainText('2/3 runs this week')
  await phone.tab('Home')
  await phone.record(160)
  await phone.tap('Save')
  await expect(phone.text('Three in a week').first()).toBeVisible()
  await expect(phone.page.getByTestId('badge-animation')).toHaveAttribute(
    'style',
    /scale\(1\) rotate\(0deg\)/,
  )
  await phone.tap('Lovely')
  await phone.tap('Delete run')
  await phone.confirm('Delete')
  await expect(phone.text('2 runs this week')).toBeVisible()
  await phone.tab('Badges')
  await expect(badge).toContainText('Earned')
})

test('poor fixes are named, and a run survives a reload, Back and a second tab', async ({
  phone,
}) => {
  await phone.start()
  await phone.jog(200)
  await phone.moveTo({ lat: 52, lon: 13 }, 1, 51)
  await expect(phone.text('Searching for signal')).toBeVisible()
  await phone.page.reload()
  await expect(phone.figure('distance')).toHaveText('0.20')
  await phone.finish()
  await phone.back()

  const second = await phone.context.newPage()
  await second.goto('/')
  await expect(second.getByTestId('figure-distance')).toHaveText('0.20')
  await second.close()
  await phone.tap('Use it here')
  await phone.tap('Discard')
  await phone.confirm('Discard')
  await expect(phone.button('Start')).toBeVisible()
})

test('Trim takes quick nudges and the keyboard, stops at the shortest run, and can be undone', async ({
  phone,
}) => {
  const slider = (end) => phone.page.getByRole('slider', { name: `Where the run ${end}` })
  await phone.record(600)
  await phone.tap('Trim the run')
  await phone.button('Start a little later').click({ clickCount: 3 })
  await slider('ends').press('ArrowLeft')
  await expect(slider('starts')).toHaveValue('3')
  await expect(phone.figure('distance')).toHaveText(/^0\.5[246]$/)
  await slider('ends').press('Home')
  await expect(phone.figure('time')).toHaveText(/^1:0\d$/)
  await phone.tap('Trim')
  await expect(phone.button('Save')).toBeVisible()
  await expect(phone.figure('distance')).toHaveText('0.16')
  await phone.tap('Trim the run')
  await expect(slider('starts')).toHaveValue('3')
  await slider('starts').press('Home')
  await slider('ends').press('End')
  await phone.tap('Leave it untrimmed')
  await expect(phone.figure('distance')).toHaveText('0.60')
})

test('the sample run plays through the recorder, marked, with no location', async ({ phone }) => {
  await phone.tap('Try a sample run')
  await expect(phone.text('This is a sample run')).toBeVisible()
  await phone.context.clock.runFor(20_000)
  await expect(phone.figure('time')).toHaveText('25:00')
  await expect(phone.field('Note')).toHaveValue(/Sample run/)
  await expect(lines(phone)).toHaveCount(1)
  expect((await phone.spied()).uses).toBe(0)
  await phone.save()
  await phone.back()
  await phone.record(160)
  await expect(phone.field('Note')).toHaveValue('')
})

test('lifting the finger after a hold does not press Save, and a long name fits', async ({
  newPhone,
}) => {
  const phone = await newPhone({ hasTouch: true, isMobile: true })
  await phone.beginAsGuest('W'.repeat(30))
  await expect(phone.button('Open your profile')).toBeInViewport({ ratio: 1 })
  await phone.start()
  await phone.jog(200)
  const touch = await phone.context.newCDPSession(phone.page)
  const { x, y } = await phone.button('Hold to finish').boundingBox()
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 50, y: y + 20 }],
  })
  await expect(phone.button('Save')).toBeVisible()
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await phone.page.waitForTimeout(500)
  await phone.button('Save').tap()
  await expect(phone.text('A new badge')).toBeVisible()
})
