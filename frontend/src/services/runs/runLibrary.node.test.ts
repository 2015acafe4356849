import { planeAround } from '@relaxed/core/route/plane'
import { PARK, recordingOf } from '@relaxed/core/testing/routes'
import { roundPoint } from '@relaxed/core/track/track'
import { textOnDisk } from '../../../testing/disk'
import { EMAIL, idsOn, PRIVATE, runAt, SHARED, twoPhones } from '../../../testing/twoPhones'

const fromHome = runAt(100)
/** It starts and ends a kilometre either side of home. */
const pastHome = recordingOf(
  Array.from({ length: 81 }, (_, i) =>
    roundPoint({
      ...planeAround(PARK).toPlace({ x: 25 * i - 1000, y: 0 }),
      ...{ t: Date.parse('2025-06-01T07:00:00Z') + i * 10_000, accuracyM: 5, segment: 0 },
    }),
  ),
)
const manyRuns = (count) => Array.from({ length: count }, (_, i) => runAt(60 * (i + 1)))

test('a deleted run leaves its zone to a run that passes through it, and else takes it along', async () => {
  const { b } = await twoPhones()
  for (const run of [fromHome, pastHome]) b.addRun(run, PRIVATE)
  const [home] = b.owner.runs.read(fromHome.id).zones
  b.removeRun(fromHome.id)
  expect(b.restart().owner.runs.read(pastHome.id).zones).toContainEqual(home)
  b.removeRun(pastHome.id)
  expect([b.owner.zones.all(), textOnDisk(b.phone)]).toEqual([
    [],
    expect.not.stringContaining(String(home.lat)),
  ])
})

test('a zone that was handed over reaches the other phone, and a restored server', async () => {
  const { a, b, onBoth, backUp, serverRuns, syncInTurn } = await twoPhones()
  await onBoth(SHARED, pastHome)
  const restore = await backUp()
  a.addRun(fromHome, PRIVATE)
  const [home] = a.owner.runs.read(fromHome.id).zones
  await a.sync()
  a.removeRun(fromHome.id)
  await syncInTurn(a, b)
  await restore()
  await b.sync()
  expect(JSON.parse((await serverRuns())[pastHome.id].zones)).toContainEqual(home)
  expect(b.owner.zones.all()).toContainEqual(home)
})

test('runs added together share a zone, and a full phone keeps each whole or not at all', async () => {
  const { b } = await twoPhones()
  const runs = manyRuns(40)
  b.phone.diskQuota = 30_000
  expect(() => b.addRuns(runs.map((run) => b.prepareRun(run, { calories: 77 })))).toThrow()
  const kept = runs.filter(({ id }) => idsOn(b).includes(id))
  expect(kept.length).toBeGreaterThan(10)
  b.restart()
  expect([idsOn(b).length, b.owner.zones.all().length]).toEqual([kept.length, 1])
  for (const run of runs)
    expect([b.owner.runs.read(run.id)?.calories, b.owner.points.read(run.id)]).toEqual(
      kept.includes(run) ? [77, run.points] : [undefined, undefined],
    )
})

test("a guest's runs move to an account on a phone with room for only a few more", async () => {
  const { b, serverRuns } = await twoPhones()
  const runs = manyRuns(70)
  b.addRuns(runs.map((run) => b.prepareRun(run)))
  b.phone.diskQuota =
    [...b.phone.disk.values()].flatMap((file) => [...file].flat()).join('').length + 3000
  await b.signIn(EMAIL)
  expect(idsOn(b.restart())).toEqual(runs.map(({ id }) => id).sort())
  for (const run of runs) expect(b.owner.points.read(run.id)).toEqual(run.points)
  expect(Object.keys(await serverRuns())).toHaveLength(runs.length)
})

test('a change to Private does not wait for a long first upload', async () => {
  const { a, link, onBoth } = await twoPhones()
  await onBoth(SHARED, pastHome)
  link.calls = []
  link.reply = (deliver) => {
    if (link.calls.length === 2) a.editRun(pastHome.id, { visibility: 'private' })
    return deliver()
  }
  a.addRuns(manyRuns(30).map((run) => a.prepareRun(run)))
  await a.sync()
  expect(link.calls.indexOf(`put /runs/${pastHome.id}`)).toBeLessThan(25)
})
