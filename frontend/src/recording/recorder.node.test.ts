import { checkTrack } from '@relaxed/core/checkTrack'
import { moved, simulateFixes } from '@relaxed/core/testing/fixes'
import { MONDAY_MORNING, seededRandom } from '@relaxed/core/testing/routes'
import { journalOn } from '../storage/journal'
import { createJsonStore, valuesInMemory } from '../storage/jsonStore'
import { createRecorder } from './recorder'

/** A phone whose process can die, even between two writes, while its disk and GPS live on. */
function phoneAt(clock) {
  const disk = valuesInMemory()
  const phone = {
    locationOn: false,
    writesLeft: Infinity,
    stored: () => journalOn(createJsonStore(disk)).load().fixes,
  }
  const set = (key, value) => phone.writesLeft-- > 0 && disk.set(key, value)
  const turn = (on) => async () => void (phone.locationOn = await Promise.resolve(on))
  phone.restart = () => {
    phone.writesLeft = Infinity
    phone.recorder = createRecorder({
      journal: journalOn(createJsonStore({ ...disk, set })),
      location: { start: turn(true), stop: turn(false) },
      now: () => clock.now,
      newId: () => 'run',
      timeZone: () => 'UTC',
    })
    return phone.recorder.check()
  }
  return phone
}

async function driveRandomRun(seed) {
  const random = seededRandom(seed)
  const pick = (list) => list[Math.floor(random() * list.length)]
  const legs = Array.from({ length: 5 }, () => ({
    seconds: 40,
    speedMps: pick([0, 0.5, 1.4, 3, 3, 7.9, 14]),
    turn: pick([0, 90, 180]),
  }))
  const fixes = simulateFixes(legs, { seed }).map((fix) =>
    random() < 0.03 ? moved(fix, pick([12, 80, 2000])) : fix,
  )
  const clock = { now: MONDAY_MORNING }
  const [steady, dying, crashing] = [phoneAt(clock), phoneAt(clock), phoneAt(clock)]
  const phones = [steady, dying, crashing]
  const onAll = (act) => Promise.all(phones.map(({ recorder }) => act(recorder)))
  const delayed = []
  let storedTimes = []

  await Promise.all(phones.map((phone) => phone.restart()))
  expect(phones.some(({ locationOn }) => locationOn)).toBe(false)
  await onAll((recorder) => recorder.start())

  while (fixes.length) {
    const batch = fixes.splice(0, pick([1, 3, 20]))
    clock.now = batch.at(-1).t
    const fate = random()
    if (fate < 0.25) delayed.push(batch)
    const crashes = random() < 0.1
    if (crashes) crashing.writesLeft = pick([0, 1])
    if (fate > 0.15) await onAll((recorder) => recorder.addFixes(batch))
    if (crashes) await crashing.restart()
    if (random() < 0.2) await dying.restart()

    const late = random() < 0.2 ? (delayed.pop() ?? []) : []
    const button = pick(['pause', 'resume', 'resume', 'setInFront', ...Array(12).fill('check')])
    await onAll((recorder) => recorder.addFixes(late))
    await onAll((recorder) => recorder[button](true))

    const times = new Set(crashing.stored().map(({ t }) => t))
    if (!storedTimes.every((t) => times.has(t))) throw new Error(`Seed ${seed} lost a stored point`)
    storedTimes = [...times]
  }

  // Not awaited in between: a slow start must not outlast the stop.
  await onAll((recorder) => Promise.all([recorder.setInFront(true), recorder.finish()]))
  expect(phones.some(({ locationOn }) => locationOn)).toBe(false)
  for (const batch of delayed) await onAll((recorder) => recorder.addFixes(batch))
  await dying.restart()
  const [expected, restarted, crashed] = phones.map(({ recorder }) => recorder.finishedRun())
  expect([seed, restarted.distanceM, restarted.activeSeconds]).toEqual([
    seed,
    expected.distanceM,
    expected.activeSeconds,
  ])
  for (const { points, pauses, distanceM, endedAt } of [expected, crashed]) {
    expect([seed, checkTrack(points)]).toEqual([seed, { distanceM }])
    expect(
      points.filter(
        ({ t }) => t > Date.parse(endedAt) || pauses.some(({ from, to }) => t > from && t < to),
      ),
    ).toEqual([])
  }

  await onAll((recorder) => recorder.clear())
  await onAll((recorder) => recorder.setInFront(true))
  expect(phones.some(({ locationOn, stored }) => locationOn || stored().length)).toBe(false)
  return expected.distanceM
}

test('1,000 random runs lose no stored point, ignore restarts, and leave location off', async () => {
  let totalM = 0
  for (let seed = 1; seed <= 1000; seed++) totalM += await driveRandomRun(seed)
  expect(totalM / 1000).toBeGreaterThan(150)
})

test('restarting updates 50 times in 10 km gives the same distance', async () => {
  const clock = { now: MONDAY_MORNING }
  const [calm, restless] = [phoneAt(clock), phoneAt(clock)]
  for (const phone of [calm, restless]) await phone.restart().then(() => phone.recorder.start())
  const fixes = simulateFixes([{ seconds: 4000, speedMps: 2.5, curve: 0.2 }])
  for (const [i, fix] of fixes.entries()) {
    clock.now = fix.t
    // Updates that start again begin by repeating the last known position.
    if (i % 80 === 79)
      await restless.recorder
        .setInFront(true)
        .then(() => restless.recorder.addFixes([fixes[i - 1]]))
    for (const { recorder } of [calm, restless]) await recorder.addFixes([fix])
  }
  expect(restless.recorder.readout().distanceM).toBe(calm.recorder.readout().distanceM)
  expect(calm.recorder.readout().distanceM).toBeCloseTo(10_000, -2.3)
})

test('a late batch lifts a finished run over the minimum', async () => {
  const clock = { now: MONDAY_MORNING }
  const phone = phoneAt(clock)
  await phone.restart().then(() => phone.recorder.start())
  clock.now += 90_000
  await phone.recorder.finish()
  clock.now += 30_000
  await phone.recorder.addFixes(simulateFixes([{ seconds: 120, speedMps: 1 }]))
  expect(phone.recorder.finishedRun()).toMatchObject({
    activeSeconds: 90,
    distanceM: expect.closeTo(90, -1),
  })
})
