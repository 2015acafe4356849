import { loopPoints } from '@relaxed/core/testing/routes'
import { expect, test } from './support/fixtures'

test.use({ expectsFailedRequests: true })

async function signIn(phone, { email }) {
  await phone.page.goto('/')
  await phone.signIn(email)
  await phone.tap('Continue')
}

test('a slow or failing restore says so, and never that there are no runs', async ({
  phone,
  server,
}) => {
  const account = await server.account()
  await account.addRun(loopPoints(), { note: 'From the old phone' })
  const held = []
  await phone.page.route('**/runs?*', (route) => held.push(route))
  await signIn(phone, account)
  for (const tab of ['Home', 'Badges', 'History']) {
    await phone.tab(tab)
    await expect(phone.text('Fetching your runs').last()).toBeVisible()
  }
  await expect(phone.text(/No runs yet|first run starts/)).toHaveCount(0)

  await phone.page.route('**/runs?*', (route) => route.abort())
  await held.pop().abort()
  await expect(phone.text('may not be here yet').last()).toBeVisible()
  await phone.page.route('**/runs?*', (route) => held.push(route))
  await phone.button('Try again').last().click()
  await expect.poll(() => held.length).toBe(1)
  await held.pop().continue()
  await expect(phone.text('From the old phone')).toBeVisible()
  await expect(phone.text(/Fetching your runs|may not be here yet/)).toHaveCount(0)
})

test('a note changed on two phones shows both texts, and the choice reaches the server', async ({
  phone,
  server,
}) => {
  const account = await server.account()
  const id = await account.addRun(loopPoints(), { note: 'Before' })
  await signIn(phone, account)
  await phone.tab('History')
  await phone.tap(/Before/)
  await expect(phone.page.getByTestId('route-line')).toHaveCount(1)

  await phone.context.setOffline(true)
  const { editCounts: _, ...run } = await account.call(`GET /runs/${id}`)
  const updatedAt = new Date(Date.parse(run.updatedAt) + 1).toISOString()
  await account.call(`PUT /runs/${id}`, { ...run, updatedAt, note: 'By the river' })
  await phone.field(/Note/).fill('Windy')
  await phone.tap(/^Save/)
  await phone.context.setOffline(false)

  await expect(phone.text('Both versions are kept')).toBeVisible()
  await expect(phone.text('By the river')).toBeVisible()
  await phone.tap('Use this version')
  await expect(phone.field(/Note/)).toHaveValue('By the river')
  await expect.poll(async () => (await account.call(`GET /runs/${id}`)).note).toBe('By the river')
})
