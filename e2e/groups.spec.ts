import { expect, newEmail, test } from './support/fixtures'
import { makeGroup } from './support/groups'

test.use({ expectsFailedRequests: true })

const members = ({ page }) => page.getByRole('button', { name: /^\W*\d+ members?/ })
const inviteCode = ({ page }) => page.getByTestId('invite-code')
const sharedRuns = ({ page }) => page.getByTestId('shared-run')

async function createGroup(phone) {
  await phone.beginWithAccount(newEmail(), 'Zephyr')
  await phone.tab('Groups')
  await expect(phone.text('Running together, never against each other.')).toBeVisible()
  await phone.tap('Create group')
  await phone.field('Group name').fill('<i>Sunday</i> strollers')
  await phone.tap('Create group')
  await phone.tap('Invite people')
  return inviteCode(phone).innerText()
}

test('a private run adds nothing to a challenge, and a shared one does', async ({
  phone: creator,
  newPhone,
}) => {
  const code = await createGroup(creator)
  await creator.back()
  await creator.tap('Create challenge')
  await creator.field('Title').fill('Round the lake')
  await creator.field('Shared total').fill('1,000')
  await creator.tap('Create challenge')
  await expect(creator.text('no thousands separator')).toBeVisible()
  await creator.field('Shared total').fill('42.195')
  await creator.tap('Create challenge')
  await expect(creator.text('0 of 42.195 km together')).toBeVisible()

  const member = await newPhone()
  await member.page.goto(`/join/${code}`)
  await member.page.getByRole('link', { name: 'Continue in this browser' }).click()
  await member.signIn(newEmail())
  await member.skipOnboarding('acorn')
  await member.tap('Join')
  await expect(member.text('Round the lake')).toBeVisible()
  await member.back()
  await member.context.clock.fastForward(5000)
  await member.record(5000, 50)

  async function totalAfter(change, total) {
    const synced = member.page.waitForResponse(/\/runs\/./)
    await change()
    await synced
    const refreshed = creator.page.waitForResponse(/\/groups\/./)
    await creator.tap('Refresh')
    expect((await (await refreshed).json()).challenges).toMatchObject([{ total }])
    await expect(creator.text(new RegExp(`^${total} of 42.195 km`))).toBeVisible()
  }
  await totalAfter(member.save, 0)
  await member.choose('Shared to my groups')
  await totalAfter(() => member.tap('Save changes'), 5)
  await expect(sharedRuns(creator)).not.toContainText(/km|\d:\d\d/)

  await member.context.setOffline(true)
  await member.choose('Private')
  await member.tap('Save changes')
  await expect(member.text('Your groups can still see this run')).toBeVisible()
  await totalAfter(() => member.context.setOffline(false), 0)
  await expect(member.text('Your groups can still see this run')).toBeHidden()
})

test('someone joins by the current code, gives a name, and can be removed', async ({
  phone: creator,
  newPhone,
}) => {
  const oldCode = await createGroup(creator)
  await creator.tap('Make a new code')
  await creator.confirm('Make a new code')
  await expect(inviteCode(creator)).not.toHaveText(oldCode)
  const code = await inviteCode(creator).innerText()
  await creator.context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await creator.tap('Copy the link')
  await expect(creator.text('Link copied')).toBeVisible()
  const link = await creator.page.evaluate(() => navigator.clipboard.readText())
  expect(link).toBe(new URL(`/join/${code}`, creator.page.url()).href)

  const member = await newPhone()
  await member.beginWithAccount(newEmail())
  await member.tab('Groups')
  await member.tap('Join a group')
  await member.field('Invite code').fill(oldCode)
  await expect(member.text('Code not recognised')).toBeVisible()
  await member.field('Invite code').fill(code.toLowerCase().replace(/..../, '$& '))
  await expect(member.text('You are invited to “<i>Sunday</i> strollers”')).toBeVisible()
  await expect(member.text('Code not recognised')).toBeHidden()
  await member.tap('Join')
  await expect(member.text('Fill this in to continue.')).toBeVisible()
  await member.field('Your name').fill('acorn')
  await member.tap('Join')
  await expect(members(member)).toContainText('acorn, Zephyr')
  await expect(member.button('Invite people')).toHaveCount(0)

  await creator.back()
  await members(creator).click()
  await creator.tap('acorn')
  await creator.confirm('Remove from group')
  await expect(creator.button('acorn')).toHaveCount(0)
  await member.page.reload()
  await expect(member.text('you are no longer in it')).toBeVisible()
  expect(JSON.stringify(await member.storage())).not.toContain('strollers')

  await creator.back()
  await creator.tap('Group settings')
  await creator.tap('Delete group')
  await creator.confirm('Delete group')
  await expect(creator.text('Running together, never against each other.')).toBeVisible()
})

test('a club of 50 is quick to get around, keeps its loaded runs, and is full', async ({
  phone,
  server,
}) => {
  const host = await server.account(undefined, 'Park host')
  const { code, path, members: crowd } = await makeGroup(server, host, { others: 49, runs: 25 })
  await phone.beginWithAccount(newEmail(), 'Zephyr')
  await phone.page.goto(`/join?code=${code}`)
  await phone.tap('Join')
  await expect(phone.text('This group is full')).toBeVisible()
  await crowd[48].call(`DELETE ${path}/members/${crowd[48].id}`)
  await phone.tap('Join')

  await expect(sharedRuns(phone)).toHaveCount(20)
  const parts = [phone.text('Round the lake'), members(phone), sharedRuns(phone).first()]
  const tops = await Promise.all(parts.map(async (part) => (await part.boundingBox()).y))
  expect(tops).toEqual([...tops].sort((a, b) => a - b))
  expect(tops.at(-1)).toBeLessThan(700)

  // The run that the first page ends on is withdrawn before the second is asked for.
  const { nextCursor } = await host.call(`GET ${path}`)
  await crowd[5].call(`DELETE /runs/${nextCursor}`)
  await phone.tap('Show older runs')
  await expect(sharedRuns(phone)).toHaveCount(24)
  await phone.back()
  await phone.tab('Groups')
  await phone.tap(/Sunday strollers/)
  await expect(phone.button('Refresh')).toHaveCount(1)
  await expect(sharedRuns(phone)).toHaveCount(24)

  await phone.tap('Group settings')
  await expect(phone.button('Leave group')).toBeInViewport()
  await phone.tap('Leave group')
  await phone.confirm('Leave group')
  await expect(phone.text('Running together, never against each other.')).toBeVisible()
  expect((await host.call(`GET ${path}`)).members).toHaveLength(49)
})

test("a member's runs can be hidden, and shown again", async ({ phone, server }) => {
  const { code } = await makeGroup(server, await server.account(), { others: 2, runs: 4 })
  await phone.beginWithAccount(newEmail(), 'Zephyr')
  await phone.page.goto(`/join?code=${code}`)
  await phone.tap('Join')
  await phone.button('Options for a run by Bramble').first().click()
  await phone.confirm('Hide their runs')
  await expect(sharedRuns(phone)).toHaveText([/Acorn/, /Acorn/])
  await members(phone).click()
  await phone.tap(/Bramble.*runs hidden/)
  await expect(phone.button('Remove from group')).toHaveCount(0)
  await phone.confirm('Show their runs')
  await phone.back()
  await expect(sharedRuns(phone)).toHaveCount(4)
})
