import { expect, newEmail, test } from './support/fixtures'
import { failRefreshes, holdReplies, loseNextReply, makeGroup } from './support/groups'

test.use({ expectsFailedRequests: true })

const UNREACHABLE = 'The server could not be reached'
const members = ({ page }) => page.getByRole('button', { name: /^\W*\d+ members?/ })

/** Signs in, and gives the same account through the API. */
async function begin(phone, server) {
  const email = newEmail()
  await phone.beginWithAccount(email, 'Zephyr')
  return server.account(email, 'Zephyr')
}

async function fillInCreate(phone, name = 'Lunchtime laps') {
  await phone.tab('Groups')
  await phone.tap('Create group')
  await phone.field('Group name').fill(name)
}

async function fillInJoin(phone, code) {
  await phone.tab('Groups')
  await phone.tap('Join a group')
  await phone.field('Invite code').fill(code)
}

test('a group that was created or joined is there offline, with its date', async ({
  phone,
  server,
}) => {
  const { code } = await makeGroup(server, await server.account())
  await failRefreshes(phone)
  await begin(phone, server)
  await fillInCreate(phone)
  await phone.tap('Create group')
  await expect(members(phone)).toContainText('Zephyr')
  await phone.back()
  await fillInJoin(phone, code)
  await phone.tap('Join')
  await expect(members(phone)).toBeVisible()

  await phone.page.goto('/together')
  await expect(phone.text(new RegExp(`Last updated .*\\s+${UNREACHABLE}`))).toBeVisible()
  await expect(phone.button(/Lunchtime laps/)).toBeVisible()
  await phone.tap(/Sunday strollers/)
  await expect(phone.text('0 of 200 km together')).toBeVisible()
})

test('going Back during a slow Create or Join leaves the runner where they went', async ({
  phone,
  server,
}) => {
  const { code } = await makeGroup(server, await server.account())
  await begin(phone, server)
  const release = await holdReplies(phone, 'POST', /\/groups(\/join)?$/)
  await fillInCreate(phone)
  await phone.tap('Create group')
  await phone.back()
  await fillInJoin(phone, code)
  await phone.tap('Join')
  await phone.back()
  await phone.tab('Home')
  await phone.start()
  await failRefreshes(phone)
  release()
  await expect.poll(async () => JSON.stringify(await phone.storage())).toMatch(/group:.*group:/s)
  await phone.jog(40)
  await expect(phone.button('Hold to finish')).toBeVisible()
  await expect(members(phone)).toHaveCount(0)
})

test('a create whose reply was lost makes one group, and one challenge', async ({
  phone,
  server,
}) => {
  const { call } = await begin(phone, server)
  await loseNextReply(phone, 'POST', /\/groups$/)
  await fillInCreate(phone)
  await phone.tap('Create group')
  await expect(phone.text(UNREACHABLE)).toBeVisible()
  await phone.tap('Create group')

  await loseNextReply(phone, 'POST', /\/challenges$/)
  await phone.tap('Create challenge')
  await phone.field('Title').fill('One outing')
  await phone.choose('Minutes')
  await phone.field('Shared total').fill('0.4')
  await phone.tap('Create challenge')
  await expect(phone.text('Enter a whole number.')).toBeVisible()
  await phone.choose('Runs')
  await phone.field('Shared total').fill('1')
  await phone.tap('Create challenge')
  await expect(phone.text(UNREACHABLE)).toBeVisible()
  await phone.field('Shared total').fill('2')
  await phone.tap('Create challenge')
  await expect(phone.text('Your first try had arrived')).toBeVisible()
  await expect(phone.text('0 of 1 run together')).toBeVisible()
  expect(await call('GET /groups')).toMatchObject([{ challenges: [{ target: 1 }] }])
})

test('a new code, a removal and an early end show at once, though no refresh gets through', async ({
  phone,
  server,
}) => {
  const host = await begin(phone, server)
  const { id, code, path } = await makeGroup(server, host, { others: 2, runs: 2 })
  await phone.page.goto(`/group/${id}`)
  await expect(phone.text('8.4 of 200 km')).toBeVisible()
  await failRefreshes(phone)
  async function expectCurrentCode() {
    const { inviteCode } = await host.call(`GET ${path}`)
    expect(inviteCode).not.toBe(code)
    await expect(phone.page.getByTestId('invite-code')).toHaveText(inviteCode)
  }
  const dialog = phone.page.getByRole('dialog')

  await phone.tap('Invite people')
  await phone.tap('Make a new code')
  await phone.confirm('Make a new code')
  await expect(dialog).toBeHidden()
  await expectCurrentCode()
  await phone.back()

  await members(phone).click()
  await phone.tap('Acorn')
  await loseNextReply(phone, 'DELETE', /\/members\//)
  await phone.confirm('Remove from group')
  await expect(dialog).toContainText(UNREACHABLE)
  await phone.confirm('Remove from group')
  await expect(dialog).toBeHidden()
  await phone.back()
  await expect(members(phone)).toContainText('Bramble, Zephyr')
  await expect(phone.page.getByTestId('shared-run')).toHaveText([/Bramble/])

  await phone.tap(/^End or delete/)
  await phone.confirm('End challenge')
  await expect(dialog).toBeHidden()
  await phone.page.reload()
  await expect(phone.text(/^Ended on \d+ \w+ \d{4}$/)).toBeVisible()
  await phone.tap('Invite people')
  await expectCurrentCode()
})

test('removing someone who has left, or leaving a deleted group, catches up', async ({
  phone,
  server,
}) => {
  const own = await makeGroup(server, await begin(phone, server), { others: 1 })
  await phone.page.goto(`/group/${own.id}/members`)
  await phone.tap('Acorn')
  await own.members[0].call(`DELETE ${own.path}/members/${own.members[0].id}`)
  await phone.confirm('Remove from group')
  await expect(phone.text('Acorn')).toHaveCount(0)

  const host = await server.account()
  const other = await makeGroup(server, host)
  await phone.page.goto(`/join?code=${other.code}`)
  await phone.tap('Join')
  await phone.tap('Group settings')
  await phone.tap('Leave group')
  await host.call(`DELETE ${other.path}`)
  const release = await holdReplies(phone, 'DELETE', /\/members\//)
  await phone.confirm('Leave group')
  await expect(phone.button('Cancel')).toBeDisabled()
  release()
  await expect(phone.button('Join a group')).toBeVisible()
  await expect(phone.button(/Sunday strollers/)).toHaveCount(1)
})

test('Refresh shows that it is working, and a slow one cannot bring back an old code', async ({
  phone,
  server,
}) => {
  const host = await begin(phone, server)
  const { id, path } = await makeGroup(server, host)
  await phone.page.goto(`/group/${id}`)
  await expect(phone.button('Refresh')).toBeVisible()
  const release = await holdReplies(phone, 'GET', /\/groups\/./)
  await phone.tap('Refresh')
  await expect(phone.page.getByRole('progressbar', { name: 'Refreshing' })).toBeVisible()
  await phone.tap('Invite people')
  await failRefreshes(phone)
  await phone.tap('Make a new code')
  await phone.confirm('Make a new code')
  await expect(phone.page.getByRole('dialog')).toBeHidden()
  const arrived = phone.page.waitForResponse(/\/groups\/./)
  release()
  await arrived
  await phone.page.reload()
  await expect(phone.page.getByTestId('invite-code')).toHaveText(
    (await host.call(`GET ${path}`)).inviteCode,
  )
  await expect(phone.text(UNREACHABLE)).toBeVisible()

  await phone.page.route(/\/groups\/./, (route) =>
    route.fulfill({ status: 403, json: { code: 'tls_required', message: 'Use https' } }),
  )
  await phone.tap('Refresh')
  await expect(phone.text('The server did not allow that')).toBeVisible()
})
