import { loopPoints } from '@relaxed/core/testing/routes'
import Sqlite from 'better-sqlite3'
import { expect, newEmail, test } from './support/fixtures'

test.use({ expectsFailedRequests: true })

const notBackedUp = (phone) => phone.text('Not backed up yet')

test('a first sign-in explains a bad address, no connection, and an empty, wrong or spent code', async ({
  phone,
}) => {
  const email = newEmail()
  await phone.page.goto('/')
  await phone.field('E-mail address').fill('nobody')
  await phone.tap('Send me a code')
  await expect(phone.text('does not look like an e-mail address')).toBeVisible()
  await phone.context.setOffline(true)
  await phone.field('E-mail address').fill(email)
  await phone.tap('Send me a code')
  await expect(phone.text('could not be reached')).toBeVisible()
  await expect(phone.field('E-mail address')).toHaveValue(email)
  await phone.context.setOffline(false)
  await phone.tap('Send me a code')
  await expect(phone.text('We sent a six-digit code')).toBeVisible()
  await phone.page.goto('/')
  await expect(phone.text(`code to ${email}`)).toBeVisible()
  await phone.tap('Continue')
  await expect(phone.text('Enter all six digits')).toBeVisible()
  await phone.field('Six-digit code').fill('000000')
  await expect(phone.text('Code not recognised')).toBeVisible()
  for (const guess of [1, 2, 3, 4, 5]) {
    await phone.field('Six-digit code').fill(`00000${guess}`)
    await expect(phone.text(guess < 5 ? 'Code not recognised' : 'Ask for a new one')).toBeVisible()
  }
  await phone.tap('Send a new code')
  await expect(phone.text('A new code is on its way.')).toBeVisible()
  await phone.field('Six-digit code').fill('123 456')
  await expect(phone.text('Where are you starting from?')).toBeVisible()
})

test('a returning account is asked only for permissions, and gets its runs back', async ({
  phone,
  server,
}) => {
  const account = await server.account(undefined, 'Early bird')
  await account.addRun(loopPoints(), { note: 'From the old phone' })
  await phone.page.goto('/')
  await phone.signIn(account.email)
  await expect(phone.text('Getting ready')).toBeVisible()
  await expect(phone.text(/Step \d/)).toHaveCount(0)
  await phone.tap('Continue')
  await expect(phone.text(/, Early bird$/)).toBeVisible()
  await phone.tab('History')
  await expect(phone.text('From the old phone')).toBeVisible()
  await phone.context.setOffline(true)
  await phone.tap(/From the old phone/)
  await expect(phone.text('will show when you are online')).toBeVisible()
  await phone.context.setOffline(false)
  await expect(phone.page.getByTestId('route-line')).toHaveCount(1)
})

test('a later sign-in keeps the runs, and the next account sees none of them', async ({
  phone,
  server,
}) => {
  const email = newEmail()
  await phone.beginAsGuest('Early bird')
  await phone.record(200)
  await phone.save()
  await phone.back()
  await phone.tab('Profile')
  await phone.tap('Sign in')
  await phone.signIn(email)
  await expect(phone.text(/^\d+.\w+.20\d\d$/)).toBeVisible()
  await phone.tap('Cancel')
  await phone.signIn(email)
  await phone.tap('Add to my account')
  await expect(phone.text(`Signed in as ${email}`)).toBeVisible()
  await expect(phone.field('Display name')).toHaveValue('Early bird')
  const account = await server.account(email, 'Early bird')
  await expect.poll(async () => (await account.call('GET /runs')).runs.length).toBe(1)

  await phone.tap('Sign out')
  await phone.confirm('Sign out')
  await expect(phone.text('Run at your own pace')).toBeVisible()
  expect(JSON.stringify(await phone.storage())).not.toMatch(/Early bird|routes\./)
  await phone.signIn(newEmail())
  await phone.skipOnboarding()
  await phone.tab('History')
  await expect(phone.text('No runs yet.')).toBeVisible()
})

test('a run saved offline is backed up on reconnecting, and reaches the group', async ({
  phone,
  newPhone,
  server,
}) => {
  const friend = await server.account()
  const group = await friend.call('POST /groups', { name: 'Sunday strollers' })
  await phone.beginWithAccount(newEmail(), 'Early bird')
  await phone.page.goto(`/join?code=${group.inviteCode}`)
  await phone.tap('Join')
  await expect(phone.text('Last updated')).toBeVisible()
  await phone.page.goto('/')
  await expect(phone.button('Start')).toBeVisible()

  await phone.context.setOffline(true)
  await phone.context.clock.fastForward(60_000)
  await phone.record(1000)
  await phone.choose('Shared to my groups')
  await phone.save()
  await phone.back()
  await phone.tab('History')
  await expect(notBackedUp(phone)).toBeVisible()
  expect(JSON.stringify(await phone.storage())).toContain('syncState\\":\\"local')
  await phone.context.setOffline(false)
  await expect(notBackedUp(phone)).toBeHidden()
  expect(JSON.stringify(await phone.storage())).toContain('syncState\\":\\"synced')

  const other = await newPhone()
  await other.page.goto('/')
  await other.signIn(friend.email)
  await other.tap('Continue')
  await other.tab('Groups')
  await other.tap(/Sunday strollers/)
  await expect(other.page.getByTestId('shared-run')).toContainText('Early bird')
  await expect(other.page.getByTestId('shared-run').getByTestId('route-line')).toHaveCount(1)
})

test('deleting needs the server, and then empties every phone', async ({
  phone,
  newPhone,
  server,
}) => {
  const account = await server.account()
  const { id } = await account.call('GET /me')
  await account.addRun(loopPoints())
  const otherPhone = await newPhone()
  for (const each of [phone, otherPhone]) {
    await each.page.goto('/')
    await each.signIn(account.email)
    await each.tap('Continue')
    await each.tab('History')
    await each.tap(/3.00 km/)
    await expect(each.text('Pace along the way')).toBeVisible()
    await each.back()
  }

  await phone.tab('Profile')
  await phone.context.setOffline(true)
  await phone.tap('Delete my data')
  await phone.confirm('Delete everything')
  await expect(phone.text('Nothing has been deleted.')).toBeVisible()
  await phone.context.setOffline(false)
  await phone.confirm('Delete everything')
  await expect(phone.text('Run at your own pace')).toBeVisible()

  await otherPhone.page.reload()
  for (const each of [phone, otherPhone]) {
    await expect(each.text('Your data has been removed from this phone')).toBeVisible()
    expect(Object.keys(await each.storage()).filter((key) => !key.startsWith('device'))).toEqual([])
    expect(JSON.stringify(await each.storage())).not.toContain(id)
  }
  const database = new Sqlite(server.databaseFile, { readonly: true })
  expect(database.prepare('select state from deletion_requests where userId = ?').get(id)).toEqual({
    state: 'pending',
  })
  database.close()

  await phone.page.goto('/delete-my-data')
  await expect(phone.text('erased within 30 days')).toBeVisible()
})

test('a failed mail is not blamed on the connection, and a wait is the true one', async ({
  phone,
}) => {
  const answer = (status, code, headers = {}) =>
    phone.page.route('/auth/request-code', (route) =>
      route.fulfill({ status, headers, json: { code, message: '' } }),
    )
  await phone.page.goto('/')
  await phone.field('E-mail address').fill(newEmail())
  await answer(429, 'unavailable')
  await phone.tap('Send me a code')
  await expect(phone.text('Your connection is fine')).toBeVisible()
  await answer(429, 'too_many_requests', { 'retry-after': '1700' })
  await phone.tap('Send me a code')
  await expect(phone.text('29 minutes')).toBeVisible()
  await phone.tap('I already have a code')
  await expect(phone.text('If a code has reached')).toBeVisible()
})

test('Profile follows another phone, keeps what is being typed, and saves only that', async ({
  phone,
  server,
}) => {
  const account = await server.account(undefined, 'Early bird')
  const time = phone.page.getByLabel('Time', { exact: true })
  const chosen = (name) => phone.page.getByRole('radio', { name, exact: true, checked: true })
  await phone.page.goto('/')
  await phone.signIn(account.email)
  await phone.tap('Continue')
  await phone.tab('Profile')
  await phone.field('Weight (optional)').fill('135')
  const elsewhere = {
    displayName: 'Night owl',
    units: 'mi',
    weightUnit: 'lb',
    messageTime: '07:15',
  }
  await account.call('PATCH /me', elsewhere)
  for (const offline of [true, false]) await phone.context.setOffline(offline)
  await expect(phone.field('Display name')).toHaveValue('Night owl')
  await expect(time).toHaveValue('07:15')
  await expect(chosen('lb')).toBeVisible()
  await expect(phone.text('not saved yet')).toBeVisible()
  await phone.tap('Save')
  await expect
    .poll(() => account.call('GET /me'))
    .toMatchObject({ ...elsewhere, weightKg: expect.closeTo(61.235) })

  await phone.choose('Kilometres')
  await phone.choose(/^kg$/)
  await expect(phone.field('Weight (optional)')).toHaveValue('61.23')
  await phone.choose(/^Off$/)
  await phone.page.reload()
  await expect(chosen('Kilometres')).toBeVisible()
  await phone.choose(/^On$/)
  await expect(time).toHaveValue('07:15')
  await phone.field('Display name').fill('\u200b')
  await phone.tap('Save')
  await expect(phone.text('character that can be seen')).toBeVisible()
})

test('Welcome and About lead to the privacy policy', async ({ phone }) => {
  await phone.page.goto('/')
  await expect(phone.button('Privacy policy')).toBeInViewport()
  await phone.beginAsGuest()
  await phone.tab('Profile')
  await phone.tap(/^About/)
  await expect(phone.page.getByRole('dialog')).toContainText(/Version \d+\.\d+\.\d+/)
  const opened = phone.context.waitForEvent('page')
  await phone.tap('Privacy policy')
  await expect((await opened).getByRole('heading', { name: 'Privacy policy' })).toBeVisible()
})
