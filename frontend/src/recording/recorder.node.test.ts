import { checkTrack } from '@relaxed/core/track/checkTrack'
import { bus, jog, moved, simulateFixes, stand } from '@relaxed/core/testing/fixes'
import { MONDAY_MORNING, seededRandom } from '@relaxed/core/testing/routes'
import { journalOn } from '../storage/liveRun/journal'
import { createJsonStore, valuesInMemory } from '../storage/disk/jsonStore'
import { createRecorder } from './recorder'

/** A phone whose process can die, even between two writes, while its disk and GPS live on. */
function phoneAt(clock, queueWaitMs) {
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
      location: { start: turn(true), stop: turn(false), queueWaitMs },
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
    speedMps: pick([0, 0.5, 1.4, 1.4, 3, 3, 3, 3, 3, 7.9, 14]),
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
    if (!storedTimes.every((t) => times.has(t))) throw new Error(`Seed ${seed} lost a stored fix`)
    storedTimes = [...times]
  }

  // Not awaited in between: a slow start must not outlast the stop.
  await onAll((recorder) => Promise.all([recorder.setInFront(true), recorder.finish()]))
  expect(phones.some(({ locationOn }) => locationOn)).toBe(false)
  for (const batch of delayed) await onAll((recorder) => recorder.addFixes(batch))
  await dying.restart()
  const [expected, restarted, crashed] = phones.map(({ recorder }) => recorder.finishedRun())
  expect([seed, restarted]).toEqual([seed, expected])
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

test('200 random runs lose no stored fix, ignore restarts, and leave location off', async () => {
  let totalM = 0
  for (let seed = 1; seed <= 200; seed++) totalM += await driveRandomRun(seed)
  expect(totalM / 200).toBeGreaterThan(100)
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

const MINUTE = 60_000

async function startedPhone(queueWaitMs) {
  const clock = { now: MONDAY_MORNING }
  const phone = phoneAt(clock, queueWaitMs)
  await phone.restart()
  await phone.recorder.start()
  const reminders = []
  async function play(fixes) {
    for (const fix of fixes) {
      clock.now = fix.t
      await phone.recorder.addFixes([fix])
      const kind = phone.recorder.takeReminder()
      if (kind) reminders.push({ kind, minute: Math.floor((fix.t - MONDAY_MORNING) / MINUTE) })
    }
  }
  async function checkFor(ms, everyMs) {
    for (const end = clock.now + ms; clock.now < end; await phone.recorder.check())
      clock.now += everyMs
  }
  return { phone, clock, play, checkFor, reminders }
}

test.each([
  ['ten minutes at rest', [stand(900)], 13],
  ['three minutes of a ride', bus(8), 6],
])('"Still out?" is asked once after %s, and withdrawn on foot', async (_, legs, minute) => {
  const { phone, play, reminders } = await startedPhone()
  const fixes = simulateFixes([jog(190), ...legs, jog(200)])
  await play(fixes.slice(0, -300))
  await phone.restart()
  await play(fixes.slice(-300, -200))
  expect(phone.recorder.status().reminder).toBe('stillOut')
  await play(fixes.slice(-200))
  expect(reminders).toEqual([{ kind: 'stillOut', minute }])
  expect(phone.recorder.status().reminder).toBeNull()
})

test('a short ride or a long wait brings no reminder', async () => {
  const { play, reminders } = await startedPhone()
  await play(simulateFixes([jog(200), ...bus(2), jog(200), stand(540), jog(100)]))
  expect(reminders).toEqual([])
})

test('six minutes with no fix and the app open, then a restart, and it is still recording', async () => {
  const { phone, play, checkFor } = await startedPhone()
  await phone.recorder.setInFront(true)
  await play(simulateFixes([jog(200)]))
  await checkFor(6 * MINUTE, 1000)
  await phone.restart()
  await phone.recorder.setInFront(true)
  expect(phone.recorder.status()).toMatchObject({ phase: 'recording', interrupted: false })
  expect(phone.recorder.readout().activeSeconds).toBe(560)
})

test.each([
  ['recording', true],
  ['paused on purpose', false],
])('a run that died while %s waits with location off', async (_, interrupted) => {
  const { phone, clock, play } = await startedPhone()
  await play(simulateFixes([jog(200)]))
  if (!interrupted) phone.recorder.pause()
  clock.now += 10 * MINUTE
  await phone.restart()
  await phone.recorder.setInFront(true)
  await phone.recorder.addFixes(simulateFixes([jog(800)]).slice(-1))
  expect(phone.recorder.status()).toMatchObject({ phase: 'paused', interrupted })
  expect([phone.locationOn, phone.recorder.readout().activeSeconds]).toEqual([false, 200])
})

test('a fix queued before the process died does not hide the dead time after it', async () => {
  const { phone, clock, play } = await startedPhone()
  const fixes = simulateFixes([jog(1000)])
  await play(fixes.slice(0, 200))
  clock.now = fixes[900].t
  await phone.restart()
  await phone.recorder.addFixes([fixes[200]])
  await play(fixes.slice(900))
  expect(phone.recorder.readout().activeSeconds).toBe(300)
})

test.each([
  ['in a pocket ends it at its last movement', false, 'finished'],
  ['on screen do not end it', true, 'recording'],
])('six hours of a timer with no fix %s', async (_, inFront, phase) => {
  const { phone, play, checkFor } = await startedPhone()
  await phone.recorder.setInFront(inFront)
  await play(simulateFixes([jog(200)]))
  await checkFor(355 * MINUTE, MINUTE)
  expect(phone.locationOn).toBe(true)
  await checkFor(2 * MINUTE, MINUTE)
  expect([phone.recorder.status().phase, phone.locationOn]).toEqual([phase, inFront])
  expect(phone.recorder.finishedRun()).toEqual(
    inFront
      ? null
      : expect.objectContaining({ abandoned: true, activeSeconds: 200, wentSilent: false }),
  )
})

describe('Finish with fixes still queued', () => {
  const fixes = simulateFixes([jog(210)])
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test.each([
    ['five seconds have passed', () => jest.advanceTimersByTime(5000)],
    ['the app is left', (recorder) => recorder.setInFront(false)],
    ['the run is discarded', (recorder) => recorder.clear()],
  ])('keeps updates only until %s', async (_, act) => {
    const { phone, clock, play } = await startedPhone(5000)
    await play(fixes.slice(0, 150))
    clock.now = fixes[200].t
    const stopped = phone.recorder.finish()
    await jest.advanceTimersByTimeAsync(100)
    expect(phone.locationOn).toBe(true)
    await act(phone.recorder)
    await stopped
    expect(phone.locationOn).toBe(false)
    expect(phone.stored().filter(({ t }) => t > fixes[200].t)).toEqual([])
  })
})
