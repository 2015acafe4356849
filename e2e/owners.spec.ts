import { readFileSync } from 'node:fs'
import { expect, newEmail, test } from './support/fixtures'

test.use({ expectsFailedRequests: true })

const FORMAT_1 = JSON.parse(readFileSync('frontend/src/storage/fixtures/format-1.json', 'utf8'))
const FIXTURE_ID = JSON.parse(FORMAT_1.device.account).id

/** Gives an owner the files that release 1.0.0 would have left, and opens the app again. */
async function leaveOldFiles(phone, owner) {
  const entries = ['owner', 'routes'].flatMap((kind) =>
    Object.entries(FORMAT_1[`${kind}.${FIXTURE_ID}`]).map(([key, value]) => [
      `${kind}.${owner}\\${key}`,
      value,
    ]),
  )
  await phone.page.evaluate(
    (all) => all.forEach((entry) => localStorage.setItem(...entry)),
    [...entries, ['device\\format', '1']],
  )
  await phone.page.reload()
}

const ownersFiles = async (phone) =>
  Object.keys(await phone.storage()).filter((key) => /^(owner|routes)\./.test(key))

test('deleting an account also erases the guest data that was left behind it', async ({
  phone,
}) => {
  await phone.beginWithAccount(newEmail())
  await leaveOldFiles(phone, 'guest-1')
  await phone.tap('Not now')
  await phone.tab('Profile')
  await phone.tap('Delete my data')
  await phone.confirm('Delete everything')
  await expect(phone.text('removed from this phone')).toBeVisible()
  expect(await ownersFiles(phone)).toEqual([])
})

test('what an earlier release left of a signed-out account goes when it is deleted', async ({
  phone,
  server,
}) => {
  const account = await server.account()
  await phone.page.goto('/')
  await leaveOldFiles(phone, (await account.call('GET /me')).id)
  await expect(phone.button('Erase from this phone')).toBeVisible()
  await account.call('POST /me/deletion', {})
  await phone.page.reload()
  await expect.poll(() => ownersFiles(phone)).toEqual([])
})

test('a run saved after asking to sign out is backed up first', async ({ phone, server }) => {
  const email = newEmail()
  await phone.beginWithAccount(email)
  await phone.record(200)
  await phone.back()
  await phone.tab('Profile')
  await phone.tap('Sign out')
  await phone.confirm('Sign out')
  await expect(phone.text('once your run is saved')).toBeVisible()
  await phone.page.goto('/')
  await phone.tap('Save')
  await expect(phone.text('Run at your own pace')).toBeVisible()
  expect((await (await server.account(email)).call('GET /runs')).runs).toHaveLength(1)
  expect(await ownersFiles(phone)).toEqual([])
})

test('Back from the first step says that it is signing out, while the server is slow', async ({
  phone,
}) => {
  await phone.page.goto('/')
  await phone.signIn(newEmail())
  await phone.page.route('**/me', () => {})
  await phone.tap('Back')
  await expect(phone.text('then signing out')).toBeVisible()
  await phone.context.clock.fastForward(10_000)
  await expect(phone.text('Run at your own pace')).toBeVisible()
})
