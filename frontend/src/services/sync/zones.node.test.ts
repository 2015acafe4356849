import { planeAround } from '@relaxed/core/route/plane'
import { sharedRoute } from '@relaxed/core/hiding/sharedRoute'
import { nearestM } from '@relaxed/core/testing/nearest'
import { PARK, recordingOf } from '@relaxed/core/testing/routes'
import { roundPoint } from '@relaxed/core/track/track'
import { keepHouse } from '../../../../backend/src/jobs/housekeeping'
import { EMAIL, offline, PRIVATE, runAt, SHARED, twoPhones } from '../../../testing/twoPhones'

const DAY_MS = 24 * 3600_000
const fromHome = runAt(100)
/** It starts and ends a kilometre either side of the door. */
const pastHome = recordingOf(
  Array.from({ length: 81 }, (_, i) =>
    roundPoint({
      ...planeAround(PARK).toPlace({ x: 25 * i - 1000, y: 15 }),
      ...{ t: Date.parse('2025-06-01T07:00:00Z') + i * 10_000, accuracyM: 5, segment: 0 },
    }),
  ),
)

const gapToDoor = (zones) => nearestM(sharedRoute(pastHome.points, zones), PARK)
const zonesOnServer = async ({ dump }) => (await dump()).zones.map(({ zone }) => JSON.parse(zone))

async function saveAndDeleteOn(phone, whileItExists = async () => {}) {
  phone.addRun(fromHome, PRIVATE)
  await phone.sync()
  await whileItExists()
  phone.removeRun(fromHome.id)
  await phone.sync()
}

describe('one phone deletes the only run from home, while another holds an unsent run past the door', () => {
  function saveOffline(phone) {
    phone.link.reply = offline
    phone.addRun(pastHome, SHARED)
    return phone.sync()
  }

  test.each([
    ['has the zone', (b) => b.sync().then(() => saveOffline(b))],
    ['has never seen the zone', saveOffline],
    [
      'has the zone, and is signed out',
      (b) =>
        b
          .sync()
          .then(() => saveOffline(b))
          .then(() => {
            b.link.reply = (deliver, route) =>
              route === 'post /auth/sign-out' ? deliver() : offline()
            b.leaveAccount('signOut')
            return jest.advanceTimersByTimeAsync(100)
          }),
    ],
  ])('the door is never shown if the other %s', async (_, holdUnsentRun) => {
    const world = await twoPhones()
    const { a, b, syncInTurn, serverRuns } = world
    await b.signIn(EMAIL)
    await saveAndDeleteOn(a, () => holdUnsentRun(b))

    const gaps = []
    b.link.reply = async (deliver) => {
      const reply = await deliver()
      if ((await serverRuns())[pastHome.id]) gaps.push(gapToDoor(await zonesOnServer(world)))
      return reply
    }
    if (!b.device.account.read()) await b.signIn(EMAIL)
    await syncInTurn(b, a)
    expect(gaps.length).toBeGreaterThan(0)
    const onPhones = [a, b].map((phone) => gapToDoor(phone.owner.zones.all()))
    expect(Math.min(...gaps, ...onPhones)).toBeGreaterThanOrEqual(200)
  })
})

test('a zone that no run needs goes at once with one phone, and with two once both have synced', async () => {
  const world = await twoPhones()
  await saveAndDeleteOn(world.a)
  expect(await zonesOnServer(world)).toEqual([])
  await world.b.signIn(EMAIL)
  world.a.addRun(runAt(200), PRIVATE)
  await world.a.sync()
  world.a.removeRun(runAt(200).id)
  await world.a.sync()
  expect(await zonesOnServer(world)).toHaveLength(1)
  await world.b.sync()
  expect(await zonesOnServer(world)).toEqual([])
})

test('it waits no more than 30 days for a phone that never syncs', async () => {
  const world = await twoPhones()
  await world.b.signIn(EMAIL)
  await saveAndDeleteOn(world.a)
  const counts = []
  for (const days of [29, 1]) {
    world.clock.now += days * DAY_MS
    await keepHouse(world.api)
    counts.push((await zonesOnServer(world)).length)
  }
  expect(counts).toEqual([1, 0])
})
