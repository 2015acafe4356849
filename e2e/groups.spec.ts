import { expect, newEmail, test } from './support/fixtures'

test.use({ expectsFailedRequests: true })

const members = ({ page }) => page.getByTestId('members')
const inviteCode = ({ page }) => page.getByTestId('invite-code')

async function createGroup(phone) {
  await phone.beginWithAccount(newEmail(), 'Zephyr')
  await phone.tab('Groups')
  await expect(phone.text('Running together, never against each other.')).toBeVisible()
  await phone.tap('Create group')
  await phone.field('Group name').fill('<i>Sunday</i> strollers')
  await phone.tap('Create group')
  return inviteCode(phone).innerText()
}

async function join(phone, code) {
  await phone.field('Invite code').fill(code)
  await phone.tap('Join')
}

test('acceptance 8: private run in a challenge', async ({ phone: creator, newPhone }) => {
  const code = await createGroup(creator)
  await creator.tap('Create challenge')
  await creator.field('Title').fill('Round the lake')
  await creator.field('Shared total').fill('1,000')
  await creator.tap('Create challenge')
  await expect(creator.text('no thousands separator')).toBeVisible()
  await creator.field('Shared total').fill('20')
  await creator.tap('Create challenge')
  await expect(creator.text('0 of 20 km together')).toBeVisible()

  const member = await newPhone()
  await member.page.goto(`/join/${code}`)
  await member.signIn(newEmail())
  await member.skipOnboarding('acorn')
  await member.tap('Join')
  await expect(member.text('Round the lake')).toBeVisible()
  await member.back()
  await member.context.clock.fastForward(5000)
  await member.record(5000, 50)
  const uploaded = member.page.waitForResponse(/\/runs\/./)
  await member.save()
  await uploaded
  const refreshed = creator.page.waitForResponse(/\/groups\/./)
  await creator.tap('Refresh')
  expect((await (await refreshed).json()).challenges).toMatchObject([{ total: 0 }])

  async function totalAfter(change, total) {
    const synced = member.page.waitForResponse(/\/runs\/./)
    await change()
    await synced
    await creator.tap('Refresh')
    await expect(creator.text(total)).toBeVisible()
  }
  await member.choose('Shared to my groups')
  await totalAfter(() => member.tap('Save changes'), /^5 of 20 km together/)
  await expect(creator.page.getByTestId('shared-run')).not.toContainText(/km|\d:\d\d/)

  await member.tap(/Trim the end/)
  await member.page.getByRole('slider').fill('150')
  await member.tap('Trim')
  await totalAfter(() => member.confirm('Trim'), /^2\.[56] of 20 km together/)

  await member.context.setOffline(true)
  await member.choose('Private')
  await member.tap('Save changes')
  await expect(member.text('Your groups can still see this run')).toBeVisible()
  await totalAfter(() => member.context.setOffline(false), /^0 of 20 km together/)
  await expect(member.text('Your groups can still see this run')).toBeHidden()

  await creator.tap('End challenge')
  await creator.confirm('End challenge')
  await expect(creator.text(/^Ended/)).toBeVisible()
})

test('acceptance 9: joining a group', async ({ phone: creator, newPhone }) => {
  const oldCode = await createGroup(creator)
  await creator.tap('Make a new code')
  await creator.confirm('Make a new code')
  await expect(inviteCode(creator)).not.toHaveText(oldCode)

  const member = await newPhone()
  await member.beginWithAccount(newEmail(), 'acorn')
  await member.tab('Groups')
  await member.tap('Join a group')
  await join(member, oldCode)
  await expect(member.text('Code not recognised')).toBeVisible()
  await join(member, (await inviteCode(creator).innerText()).toLowerCase().replace(/..../, '$& '))
  await expect(members(member)).toHaveText('acornZephyr')
  await expect(member.page.getByRole('heading', { name: '<i>Sunday</i> strollers' })).toBeVisible()
  await expect(inviteCode(member)).toHaveCount(0)

  await member.page.route('**/groups/*', (route) => route.abort())
  await member.page.reload()
  await expect(member.text(/Last updated .*\s+The server could not be reached/)).toBeVisible()
  await expect(members(member)).toHaveText('acornZephyr')
  await member.page.unrouteAll()

  await creator.tap('Refresh')
  await creator.tap('Remove acorn')
  await creator.confirm('Remove')
  await expect(members(creator)).toHaveText('Zephyr')
  await member.page.reload()
  await expect(member.text('you are no longer in it')).toBeVisible()

  await creator.tap('Delete group')
  await creator.confirm('Delete group')
  await expect(creator.text('Running together, never against each other.')).toBeVisible()
})

test('a full group says so, and a member can leave', async ({ phone, server }) => {
  const creator = await server.account()
  const { id, inviteCode: code } = await creator.call('POST /groups', { name: 'Crowd' })
  const crowd = await Promise.all(Array.from({ length: 49 }, () => server.account()))
  await Promise.all(crowd.map(({ call }) => call('POST /groups/join', { code })))
  await phone.beginWithAccount(newEmail())
  await phone.page.goto('/join')
  await join(phone, code)
  await expect(phone.text('This group is full')).toBeVisible()
  await crowd[0].call(`DELETE /groups/${id}/members/${(await crowd[0].call('GET /me')).id}`)
  await phone.tap('Join')
  await phone.tap('Leave group')
  await phone.confirm('Leave group')
  await expect.poll(async () => (await creator.call(`GET /groups/${id}`)).members.length).toBe(49)
})
