import { loopPoints } from '@relaxed/core/testing/routes'
import { expect, newEmail, test } from './support/fixtures'
import { failRefreshes, holdReplies, loseNextReply, makeGroup } from './support/groups'

test.use({ expectsFailedRequests: true })

const UNREACHABLE = 'The server could not be reached'
const sharedRuns = ({ page }) => page.getByTestId('shared-run')
const dialog = ({ page }) => page.getByRole('dialog')

async function lead(phone, server, crowd) {
  const email = newEmail()
  await phone.beginWithAccount(email, 'Zephyr')
  const host = await server.account(email, 'Zephyr')
  return { host, ...(await makeGroup(server, host, crowd)) }
}

test('a creator mends a typo, a challenge and the feed, through lost and slow replies', async ({
  phone,
  server,
}) => {
  const { id, host, path } = await lead(phone, server, { others: 2, runs: 3 })
  await phone.page.goto(`/group/${id}`)
  await phone.tap('Group settings')
  await phone.field('Group name').fill('Monday strollers')
  await loseNextReply(phone, 'PATCH', /\/groups\/./)
  await phone.tap('Rename')
  await expect(phone.text(UNREACHABLE)).toBeVisible()
  await phone.tap('Rename')
  await expect(phone.page.getByRole('heading', { name: 'Monday strollers' })).toBeVisible()

  await failRefreshes(phone)
  await expect(phone.button('End challenge')).toHaveCount(0)
  await phone.tap(/^End or delete/)
  await loseNextReply(phone, 'DELETE', /\/challenges\/./)
  await phone.confirm('Delete challenge')
  await expect(dialog(phone)).toContainText(UNREACHABLE)
  await phone.confirm('Delete challenge')
  await expect(phone.text('No challenges yet.')).toBeVisible()

  await phone.tap('Options for a run by Bramble')
  const release = await holdReplies(phone, 'DELETE', /\/runs\/./)
  await phone.confirm('Take this run out of the feed')
  await expect(phone.button('Cancel')).toBeDisabled()
  release()
  await expect(sharedRuns(phone)).toHaveText([/Acorn/, /Acorn/])
  await phone.button('Options for a run by Acorn').first().click()
  await phone.confirm('Remove from group')
  await expect(sharedRuns(phone)).toHaveCount(0)
  expect(await host.call(`GET ${path}`)).toMatchObject({
    name: 'Monday strollers',
    members: [{ displayName: 'Bramble' }, { displayName: 'Zephyr' }],
    challenges: [],
    runs: [],
  })
})

test('deleting my data offers the handover first, and the group outlasts its creator', async ({
  phone,
  server,
}) => {
  const { members, path } = await lead(phone, server, { others: 2 })
  await members[0].call('PATCH /me', { displayName: 'Bramble' })
  await phone.page.reload()
  await phone.tab('Profile')
  await phone.tap('Delete my data')
  await expect(dialog(phone)).toContainText('would be deleted for its 2 other members too')
  await phone.confirm('Hand over “Sunday strollers”')
  await expect(phone.button(/Bramble.*joined \d+ \w+ \d{4}/)).toHaveCount(2)
  await phone
    .button(/Bramble/)
    .first()
    .click()
  await loseNextReply(phone, 'PATCH', /\/groups\/./)
  await phone.confirm('Hand it over')
  await expect(dialog(phone)).not.toContainText('would be deleted')
  await dialog(phone)
    .getByRole('button', { name: /^Delete/ })
    .click()
  await expect(phone.field('E-mail address')).toBeVisible()
  const { creatorId, memberCount } = await members[0].call(`GET ${path}`)
  expect([members.some(({ id }) => id === creatorId), memberCount]).toEqual([true, 2])
})

test('with a slow clock a first run counts, later ones share themselves, and a deleted one goes offline', async ({
  phone,
  server,
}) => {
  const host = await server.account()
  const { id, code, path } = await makeGroup(server, host)
  await phone.beginWithAccount(newEmail(), 'Zephyr')
  await phone.tab('Groups')
  await expect(phone.text('Running together')).toBeVisible()
  await expect(phone.text('Last updated')).toHaveCount(0)
  await phone.context.clock.setSystemTime(Date.now() - 90_000)
  await phone.page.goto(`/join?code=${code}`)
  await phone.tap('Join')
  await expect(phone.text('Round the lake')).toBeVisible()
  await phone.back()
  await phone.record(400)
  await phone.choose('Shared to my groups')
  await expect(phone.text('It adds to')).toBeVisible()
  await phone.page.getByRole('checkbox', { name: 'Share my new runs' }).check()
  await phone.save()
  await phone.back()
  await phone.record(400)
  await expect(phone.page.getByRole('radio', { name: 'Shared to my groups' })).toBeChecked()
  await phone.save()
  await expect.poll(async () => (await host.call(`GET ${path}`)).runs.length).toBe(2)

  const detail = phone.page.url()
  await phone.page.goto(`/group/${id}`)
  await expect(sharedRuns(phone)).toHaveCount(2)
  const [deleted] = (await host.call(`GET ${path}`)).runs
  await phone.page.goto(detail)
  await phone.context.setOffline(true)
  await phone.tap(/^Delete/)
  await dialog(phone)
    .getByRole('button', { name: /^Delete/ })
    .click()
  await phone.tab('Groups')
  await phone.tap(/Sunday strollers/)
  await expect(sharedRuns(phone)).toHaveCount(1)
  const copies = Object.entries(await phone.storage()).filter(([key]) => key.includes('group:'))
  expect([copies.length, copies.join().includes(deleted.id)]).toEqual([1, false])
})

test('an old link says so before any sign-up, on the page and in the app', async ({
  phone,
  server,
}) => {
  const host = await server.account()
  const { code, path } = await makeGroup(server, host)
  await phone.page.goto(`/join?code=${code}`)
  await expect(phone.text('You are invited to “Sunday strollers”')).toBeVisible()
  await host.call(`POST ${path}/invite-code`)
  await phone.page.goto(`/join/${code}`)
  await expect(phone.text('This invitation is old')).toBeVisible()
  await phone.page.goto('/')
  await expect(phone.text(/This invitation is old. Ask .* for a new one/)).toBeVisible()
  await phone.tap('Run without an account')
  await phone.skipOnboarding()
  await expect(phone.text('This invitation is old')).toBeVisible()
  await phone.back()
  await phone.tab('Groups')
  await phone.tap('Forget this invitation')
  await expect(phone.button('Sign in')).toBeVisible()
})

test('a member with no name gets one in Spanish', async ({ phone, server }) => {
  const { id, members } = await lead(phone, server, { others: 1 })
  await members[0].call('PATCH /me', { displayName: null })
  await members[0].addRun(loopPoints({ startedAt: Date.now(), metres: 900 }), {
    visibility: 'groups',
  })
  await phone.context.addInitScript(
    "Object.defineProperty(navigator, 'languages', { value: ['es'] })",
  )
  await phone.page.goto(`/group/${id}`)
  await expect(phone.text('Sin nombre, Zephyr')).toBeVisible()
  await expect(sharedRuns(phone)).toHaveText([/Sin nombre/])
})
