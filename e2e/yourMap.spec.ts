import { planeAround } from '@relaxed/core/route/plane'
import { PARK } from '@relaxed/core/testing/routes'
import { streetPoints } from '@relaxed/core/testing/streets'
import { expect, newEmail, test } from './support/fixtures'

const DAY_MS = 86_400_000
const MADRID = { lat: 40.415, lon: -3.684 }
const SYDNEY = { lat: -33.897, lon: 151.233 }

const onMap = (page) => page.getByRole('img', { name: /^Map of your routes/ })
const routes = ({ page }) => onMap(page).getByTestId('map-route')
const highlight = ({ page }) => onMap(page).getByTestId('map-highlight')

async function openMap(phone) {
  await phone.tap(/^Your map/)
  await expect(phone.text('Only you see it.')).toBeVisible()
}

/** Whole routes that lie on the part of the screen where the map is. */
function routesInView(phone) {
  return routes(phone).evaluateAll(
    (paths) =>
      paths.filter((path) => {
        const [box, map] = [path, path.closest('svg')].map((node) => node.getBoundingClientRect())
        return (
          box.left >= map.left &&
          box.right <= map.right &&
          box.top >= map.top &&
          box.bottom <= map.bottom
        )
      }).length,
  )
}

/** Taps a line half way along. Hovering first waits until the screen takes taps. */
async function tapLine({ page, button }, line) {
  await button('Zoom in').hover()
  const { x, y } = await line.evaluate((path) =>
    DOMPoint.fromPoint(path.getPointAtLength(path.getTotalLength() / 2))
      .matrixTransform(path.getScreenCTM())
      .toJSON(),
  )
  await page.mouse.click(x, y)
}

/** Signs a new phone in to an account that has a run every other day from each origin given. */
async function restore(phone, server, origins) {
  const runner = await server.account(newEmail())
  const ids = []
  for (const [seed, origin] of origins.entries()) {
    const startedAt = Date.now() - (2 * seed + 1) * DAY_MS
    ids.push(await runner.addRun(streetPoints({ seed, origin, startedAt, stepsPerBlock: 2 })))
  }
  await phone.page.goto('/')
  await phone.signIn(runner.email)
  await phone.tap('Continue')
  await expect(phone.text(`${origins.length} runs s`)).toBeVisible()
  return ids
}

test('one run is one line, reached from Home and from History, and a tap opens it', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await expect(phone.button(/^Your map/)).toBeHidden()
  await phone.record(400)
  await phone.save()
  await phone.back()
  await openMap(phone)
  await expect(phone.text('3 min outside')).toBeVisible()
  await phone.back()
  await phone.tab('History')
  await openMap(phone)
  await expect(routes(phone)).toHaveCount(1)
  await expect(phone.page.getByRole('checkbox', { name: /^Out on/ })).toHaveCount(1)

  await phone.button('Zoom in').hover()
  await phone.page.mouse.click(200, 100)
  await phone.context.clock.runFor(1000)
  await expect(phone.page).toHaveURL(/\/map$/)
  await tapLine(phone, routes(phone))
  await phone.tap('Delete run')
  await phone.confirm('Delete')
  await expect(phone.text('Your map starts here')).toBeVisible()
})

test('300 runs in three towns open on the latest town, and the others are a tap away', async ({
  phone,
  server,
}) => {
  const origins = [...Array(40).fill(MADRID), ...Array(10).fill(SYDNEY), ...Array(250).fill(PARK)]
  const ids = await restore(phone, server, origins)
  await openMap(phone)
  await expect(routes(phone)).toHaveCount(300)
  await expect(phone.page.getByRole('radio')).toHaveText([
    /Lately \(40\)/,
    /\w \(10\)/,
    /\w \(250\)/,
  ])
  expect(await routesInView(phone)).toBeGreaterThanOrEqual(24)
  expect(await routesInView(phone)).toBeLessThanOrEqual(40)

  await phone.choose('(10 runs)')
  await expect.poll(() => routesInView(phone)).toBe(10)
  await tapLine(phone, highlight(phone))
  await expect(phone.page).toHaveURL(new RegExp(ids[40]))
  await phone.back()
  await expect.poll(() => routesInView(phone)).toBe(10)
})

test('older runs in a park across town are a tap away', async ({ phone, server }) => {
  const otherPark = planeAround(PARK).toPlace({ x: 4000, y: 0 })
  await restore(phone, server, [...Array(25).fill(PARK), ...Array(3).fill(otherPark)])
  await openMap(phone)
  expect(await routesInView(phone)).toBeLessThan(28)
  await phone.page.getByRole('checkbox', { name: 'Show all 28' }).click()
  await expect.poll(() => routesInView(phone)).toBe(28)
})

test('a restored account gets its map with no request for any run, and the calendar opens one', async ({
  phone,
  server,
}) => {
  const runRequests = []
  phone.page.on(
    'request',
    (request) => /\/runs\/[\w-]{36}/.test(request.url()) && runRequests.push(request.url()),
  )
  const ids = await restore(phone, server, Array(30).fill(PARK))
  await openMap(phone)
  await expect(routes(phone)).toHaveCount(30)
  const days = phone.page.getByRole('checkbox', { name: /^Out on/ })
  let turnedPast = 0
  while (await phone.button('Earlier weeks').isVisible()) {
    turnedPast += await days.count()
    await phone.tap('Earlier weeks')
  }
  expect(turnedPast + (await days.count())).toBe(30)
  await days.first().click()
  expect(runRequests).toEqual([])
  await phone.tap(/ km · /)
  await expect(phone.page).toHaveURL(new RegExp(ids.at(-1)))
})

test.describe(() => {
  test.use({ expectsFailedRequests: true })

  test('offline, the map draws, zooms and opens a run whose route was never fetched', async ({
    phone,
    server,
  }) => {
    await restore(phone, server, Array(5).fill(PARK))
    await phone.context.setOffline(true)
    await openMap(phone)
    await expect.poll(() => routesInView(phone)).toBe(5)
    const width = async () => (await highlight(phone).boundingBox()).width
    const before = await width()
    await phone.tap('Zoom out')
    await expect.poll(async () => before / (await width())).toBeGreaterThan(1.3)
    await tapLine(phone, highlight(phone))
    await expect(phone.text('will show when you are online')).toBeVisible()
    await expect(phone.page.getByTestId('route-overview')).toBeVisible()
  })
})

test('History keeps its place on Back', async ({ phone, server }) => {
  await restore(phone, server, Array(70).fill(PARK))
  await phone.tab('History')
  const rows = phone.page.getByRole('button', { name: / km · / })
  await rows.first().hover()
  for (const scrollBy of [0, 2000, 2200]) {
    await phone.page.mouse.move(200, 500)
    await phone.page.mouse.wheel(0, scrollBy)
    const rowInMiddle = () =>
      phone.page.evaluate(
        () => document.elementFromPoint(200, 500).closest('[role=button]')?.innerText,
      )
    await phone.page.waitForTimeout(600)
    const before = await rowInMiddle()
    await phone.page.mouse.click(200, 500)
    await phone.back()
    await phone.page.waitForTimeout(600)
    expect(await rowInMiddle()).toBe(before)
  }
})
