import { planeAround } from '@relaxed/core/route/plane'
import { loopPoints, PARK } from '@relaxed/core/testing/routes'
import { expect, newEmail, test } from './support/fixtures'
import { enlargeText } from './support/tour'

const DAY_MS = 86_400_000
const dayAfter = (days) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)
const feeling = ({ page }, name) => page.getByRole('checkbox', { name })

async function signInAs(phone, { email }) {
  await phone.page.goto('/')
  await phone.signIn(email)
  await phone.tap('Continue')
}

test('everything to decide is in view, and sharing names the challenge that it adds to', async ({
  phone,
  server,
}) => {
  const runner = await server.account(newEmail())
  const older = await runner.addRun(loopPoints({ startedAt: Date.now() - DAY_MS }))
  const group = await runner.call('POST /groups', { name: 'Canal' })
  await runner.call(`POST /groups/${group.id}/challenges`, {
    title: 'To the sea',
    metric: 'runs',
    target: 10,
    startsOn: dayAfter(-3),
    endsOn: dayAfter(3),
    timeZone: 'UTC',
  })
  await signInAs(phone, runner)
  // A jog, a stretch of weak signal, another jog and then the sofa.
  const east = (x, y = 0) => planeAround(PARK).toPlace({ x, y })
  await phone.start()
  await phone.jog(200)
  for (let x = 220; x <= 440; x += 20) await phone.moveTo(east(x), 8, 40)
  await phone.jog(200)
  for (let i = 0; i < 45; i++) await phone.moveTo(east(640, i % 2), 9)
  await phone.finish()
  await expect(phone.text('The signal was too weak')).toBeVisible()

  const wouldAdd = phone.text('even once it is backed up. Sharing would add it to “To the sea”.')
  const isPrivate = phone.page.getByRole('radio', { name: 'Private', checked: true })
  for (const part of [
    wouldAdd,
    phone.button('Keep it whole'),
    isPrivate,
    phone.field('Note'),
    feeling(phone, 'Proud'),
    phone.figure('steps'),
    phone.button('Discard'),
    phone.button('Save'),
  ])
    await expect(part).toBeInViewport({ ratio: 0.95 })

  await phone.field('Note').fill('Windy')
  await feeling(phone, 'Tough').click()
  await phone.choose('Shared to my groups')
  await expect(phone.text('It adds to “To the sea”.')).toBeVisible()
  await phone.save()
  await expect
    .poll(() => runner.call(`GET /groups/${group.id}`))
    .toMatchObject({ challenges: [{ total: 1 }], runs: [{ note: 'Windy\nTough.' }] })

  await phone.page.goto(`/run/${older}`)
  await phone.choose('Shared to my groups')
  await expect(phone.text('from before you joined')).toBeVisible()
  await expect(phone.text('To the sea')).toBeHidden()
})

test('on a small phone or in large text, the map gives way to the note and how it felt', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.start()
  await phone.jog(200)
  // A rest at the end brings a notice.
  const end = planeAround(PARK).toPlace({ x: 200, y: 0 })
  for (let i = 0; i < 40; i++) await phone.moveTo(planeAround(end).toPlace({ x: 0, y: i % 2 }), 9)
  await phone.finish()
  for (const [width, height, textScale] of [
    [375, 667, 1],
    [390, 844, 1.375],
    [375, 667, 1.375],
  ]) {
    await phone.page.setViewportSize({ width, height })
    await enlargeText(phone, textScale)
    await phone.page.reload()
    for (const part of [phone.field('Note'), feeling(phone, 'Proud'), phone.button('Save')])
      await expect(part).toBeInViewport({ ratio: 0.95 })
  }
})

test('a new badge leaves the route uncovered, and waits through Back and a restart', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.record(200)
  await phone.button('Save').dblclick()
  const badge = phone.text('You went out, and saved your first route.')
  await expect(badge).toBeInViewport()
  const map = await phone.button(/^Map of your route/).boundingBox()
  expect((await phone.text('A new badge').boundingBox()).y).toBeGreaterThan(map.y + map.height)
  await phone.back()
  await phone.tab('Badges')
  await expect(badge).toBeVisible()
  await expect(phone.page.getByTestId('badge-animation')).toHaveCount(0)
  await phone.page.reload()
  await expect(badge).toBeVisible()
  await phone.tap('Lovely')
  await phone.page.reload()
  await expect(phone.text('Earned')).toBeVisible()
  await expect(badge).toBeHidden()
})
