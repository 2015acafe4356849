import { bus, jog, simulateFixes } from '@relaxed/core/testing/fixes'
import { importOne, later, sourceOf, zipOf } from '@relaxed/core/testing/importing'
import { loopPoints, MONDAY_MORNING, recordingOf } from '@relaxed/core/testing/routes'
import { fitFile, gpxFile } from '@relaxed/core/testing/trackFiles'
import { trimRun } from '@relaxed/core/route/trim'
import { readFileSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { startApi } from '../../../../backend/src/testing/harness'
import { syncingPhone } from '../../../testing/syncingPhone'
import { IncompleteData } from './downloadData'

const EMAIL = 'runner@example.org'
const WATCHER = { isCancelled: () => false, onProgress() {} }
const points = loopPoints({ metres: 1000, everySeconds: 4 })
const daysAgo = (days) => later(points, -days * 86_400)
const archiveOf = (count) =>
  zipOf(
    Object.fromEntries(
      Array.from({ length: count }, (_, i) => [`${i}.fit`, fitFile([{ points: daysAgo(i + 1) }])]),
    ),
  )
const importInto = (phone, content, watcher = WATCHER) =>
  phone.importRuns([sourceOf('picked', content)], watcher)
const sharedBy = ({ phone }) => phone.shared.at(-1)?.bytes
const runsOn = (phone) => phone.owner.runs.newestFirst().map(({ id }) => phone.owner.runs.read(id))

// The clock that decides when work yields stands still, and retries wait.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    now: MONDAY_MORNING,
  })
})
afterEach(() => jest.clearAllTimers())

test('a run is added beside a false start that it overlaps, and only once', async () => {
  const phone = syncingPhone()
  phone.addRun(recordingOf(points.slice(0, 21)), { note: null, visibility: 'private' })
  expect(await importInto(phone, gpxFile(points))).toMatchObject({ added: 1 })
  expect(await importInto(phone, fitFile([{ points }]))).toMatchObject({ added: 0, alreadyHere: 1 })
})

test.each([999, 1000, 1001, 4321])('a route of %s points is stored whole', async (count) => {
  const phone = syncingPhone()
  const long = loopPoints({ metres: (count - 1) * 5 }).map((point, i) => ({
    ...point,
    accuracyM: 10,
    segment: Math.floor(i / 500 - Number(i === 1000)),
  }))
  await importInto(phone, gpxFile(long))
  expect(phone.owner.points.read(runsOn(phone)[0].id)).toEqual(long)
})

test('a long run is hidden at its ends and where it stopped for a while', async () => {
  const phone = syncingPhone()
  const long = loopPoints({ metres: 20_000 })
  const waited = Array.from({ length: 200 }, (_, i) => later([long[2001]], 2 * i)[0])
  await importInto(
    phone,
    gpxFile([...long.slice(0, 2001), ...waited, ...later(long.slice(2002), 400)]),
  )
  const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 2), lon: expect.closeTo(lon, 2) })
  expect(runsOn(phone)[0].zones).toMatchObject([near(long[0]), near(long[2001])])
})

test('a phone that fills up keeps whole runs, counts only those, and carries on later', async () => {
  const phone = syncingPhone()
  phone.phone.diskQuota = 60_000
  const { added, isFull } = await importInto(phone, archiveOf(70))
  const stored = runsOn(phone.restart())
  expect([isFull, added > 20, stored.length]).toEqual([true, true, added])
  expect(stored.every(({ id }) => phone.owner.points.read(id).length === points.length)).toBe(true)
  phone.phone.diskQuota = undefined
  expect(await importInto(phone, archiveOf(70))).toMatchObject({
    added: 70 - added,
    alreadyHere: added,
  })
})

test('a kill partway keeps the runs that were added', async () => {
  const phone = syncingPhone()
  const dies = new Promise((resolve) => {
    const never = { name: 'next', size: 1, read: () => new Promise(resolve) }
    void phone.importRuns([sourceOf('zip', archiveOf(55)), never], WATCHER)
  })
  await dies
  expect(runsOn(phone.restart())).toHaveLength(50)
})

test('a cancelled import keeps what it had read', async () => {
  const phone = syncingPhone()
  let checks = 0
  const report = await importInto(phone, archiveOf(30), {
    ...WATCHER,
    isCancelled: () => ++checks > 200,
  })
  expect(report).toMatchObject({ stopped: true, isFull: false, added: runsOn(phone).length })
  expect(report.added).toBeGreaterThan(0)
})

function trimTo(phone, { id }, share) {
  const run = { ...phone.owner.runs.read(id), points: phone.owner.points.read(id) }
  const [from, to] = [run.startedAt, run.endedAt].map(Date.parse)
  phone.replaceWithTrimmed(trimRun(run, { from: to - share * (to - from), to }))
}

test.each([2 / 3, 1 / 5])(
  'a run that was trimmed to %d of it is not imported again',
  async (share) => {
    const phone = syncingPhone()
    await importInto(phone, gpxFile(points))
    trimTo(phone, runsOn(phone)[0], share)
    expect(runsOn(phone)[0].distanceM).toBeLessThan(1001 * share)
    expect(await importInto(phone, gpxFile(points))).toMatchObject({ added: 0, alreadyHere: 1 })
  },
)

test('a ride can be added anyway, once', async () => {
  const phone = syncingPhone()
  const zip = zipOf({ 'rides.zip': zipOf({ 'a.gpx': gpxFile(points, { type: 'cycling' }) }) })
  const [ride] = (await importInto(phone, zip)).leftOut
  expect([await phone.addWhole(ride), await phone.addWhole(ride)]).toEqual(['added', 'alreadyHere'])
  expect(runsOn(phone)).toMatchObject([{ activeSeconds: 400, visibility: 'private' }])
})

test('a run that was added without its ride gives way to the whole, and keeps its note and zones', async () => {
  const phone = syncingPhone()
  const fixes = simulateFixes([jog(600), ...bus(6)]).map((fix) => ({ ...fix, segment: 0 }))
  const [inPart] = (await importInto(phone, gpxFile(fixes))).leftOut
  const [{ id, zones, distanceM }] = runsOn(phone)
  phone.editRun(id, { note: 'Wet' })
  expect(await phone.addWhole(inPart)).toBe('added')
  expect(runsOn(phone.restart())).toMatchObject([
    { note: 'Wet', zones: expect.arrayContaining(zones), activeSeconds: 1080 },
  ])
  expect(runsOn(phone)[0].distanceM).toBeGreaterThan(distanceM)
})

describe('Download my data', () => {
  const BADGES = [
    { badgeCode: 'firstRun', earnedAt: '2025-01-06T08:00:00.000Z' },
    { badgeCode: 'fourWeeks', earnedAt: '2025-01-27T08:00:00.000Z' },
  ]

  test.each([1, 2])('of format %d opens whole', async (format) => {
    const phone = syncingPhone()
    const zip = readFileSync(
      `${__dirname}/../../../../core/src/files/fixtures/download-${format}.zip`,
    )
    expect(await importInto(phone, zip)).toMatchObject({ added: 2, problems: [], leftOut: [] })
    const figures = { activeSeconds: 200, calories: 31, steps: 640, timeZone: 'Europe/Berlin' }
    expect(runsOn(phone)).toMatchObject([figures, { ...figures, note: '=wet & windy' }])
    expect(phone.owner.badges.read()).toEqual(BADGES)
    if (format > 1)
      expect(phone.owner.zones.all()).toEqual([{ lat: 52.5148, lon: 13.3504, radiusM: 300 }])
  })

  test('brings back the badges, and the zone of a door that a trim cut off', async () => {
    const old = syncingPhone()
    await importInto(old, gpxFile(loopPoints({ metres: 6000 }).slice(0, 900)))
    trimTo(old, runsOn(old)[0], 1 / 2)
    old.owner.badges.write(BADGES)
    await old.downloadData({ phoneOnly: true }, WATCHER)
    const [zones, run] = [
      old.owner.zones.all(),
      unzipSync(sharedBy(old))['runs/run-2025-06-02.gpx'],
    ]
    expect(zones).toHaveLength(3)

    const empty = syncingPhone()
    await importInto(empty, sharedBy(old))
    expect([empty.owner.zones.all(), empty.owner.badges.read()]).toEqual([zones, BADGES])

    const hasTheRun = syncingPhone()
    await importInto(hasTheRun, run)
    expect(await importInto(hasTheRun, sharedBy(old))).toMatchObject({ alreadyHere: 1 })
    expect(runsOn(hasTheRun)[0].zones).toEqual(expect.arrayContaining(zones))
  })
})

describe('with an account', () => {
  const link = { drops: /^$/ }
  async function restoredPhone() {
    link.drops = /^$/
    const { app } = await startApi()
    const network = async (deliver, route) => (link.drops.test(route) ? undefined : deliver())
    const [old, restored] = [syncingPhone(app), syncingPhone(app, network)]
    await old.signIn(EMAIL)
    old.editProfile({ weightKg: 55 })
    const stood = { ...recordingOf(daysAgo(9), 'Asia/Tokyo'), steps: 1300 }
    old.addRun(
      {
        ...stood,
        endedAt: new Date(Date.parse(stood.endedAt) + 138_000).toISOString(),
        activeSeconds: 538,
      },
      { note: '=wet', visibility: 'groups' },
    )
    await importInto(old, archiveOf(2))
    await old.sync()
    await restored.signIn(EMAIL)
    return { old, restored }
  }

  test('a restored phone downloads everything, and an empty one imports the same runs', async () => {
    const { old, restored } = await restoredPhone()
    await restored.downloadData({ phoneOnly: false }, WATCHER)
    const profile = JSON.parse(strFromU8(unzipSync(sharedBy(restored))['profile.json']))
    expect(profile).toMatchObject({ email: EMAIL, weightKg: 55 })

    const empty = syncingPhone()
    expect(await importInto(empty, sharedBy(restored))).toMatchObject({ added: 3, problems: [] })
    const FIELDS = 'startedAt endedAt timeZone activeSeconds distanceM calories steps note'.split(
      ' ',
    )
    const shownOn = (phone) =>
      runsOn(phone).map((run) => [
        ...FIELDS.map((field) => run[field]),
        phone.owner.points.read(run.id),
      ])
    expect(shownOn(empty)).toEqual(shownOn(old))
    expect(runsOn(empty).map(({ visibility }) => visibility)).not.toContain('groups')
  })

  test.each([
    ['the list of runs', /./],
    ['a route', /get \/runs\/./],
  ])('if %s cannot be fetched, nothing is handed over as if it were all', async (_, drops) => {
    const { restored } = await restoredPhone()
    link.drops = drops
    await expect(restored.downloadData({ phoneOnly: false }, WATCHER)).rejects.toThrow(
      IncompleteData,
    )
    expect(sharedBy(restored)).toBeUndefined()

    await restored.downloadData({ phoneOnly: true }, WATCHER)
    expect(
      strFromU8(unzipSync(sharedBy(restored))['runs.csv'])
        .trim()
        .split('\n'),
    ).toHaveLength(4)
    expect((await importOne(sharedBy(restored))).added).toBe(0)
  })
})
