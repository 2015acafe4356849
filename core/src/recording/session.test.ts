import { checkTrack } from '../checkTrack'
import { planeAround } from '../route/plane'
import { moved, simulateFixes } from '../testing/fixes'
import { MONDAY_MORNING as START, seededRandom } from '../testing/routes'
import { splitSegments } from '../track'
import { finish, newLiveRun, pause, resume } from './liveRun'
import { finishedRunOf, readoutOf } from './readout'
import { advance, deliver, sessionOf } from './session'
import { addSteps } from './stepCount'

const at = (seconds) => START + seconds * 1000
const jog = (seconds, more = {}) => ({ seconds, speedMps: 2.5, ...more })
const rest = (seconds) => ({ seconds, speedMps: 0 })
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8]

function begin() {
  const session = sessionOf(newLiveRun('run', START, 'UTC'), [], false)
  const now = (seconds) => advance(session, at(seconds))
  const batch = (seconds, fixes) => (now(seconds), deliver(session, fixes))
  return {
    run: session.run,
    batch,
    /** Delivers fix number i at second i, whatever it says its time is. */
    feed: (fixes, from = 0, to = fixes.length) =>
      fixes.slice(from, to).map((fix, i) => batch(from + i, fix ? [fix] : [])),
    press: (button, seconds) => ({ pause, resume, finish })[button](session.run, now(seconds)),
    steps: (count, seconds) => addSteps(session.run, count, now(seconds), session.track.distanceM),
    readout: (seconds) => readoutOf(session.run, session.track, now(seconds)),
    result() {
      const run = finishedRunOf(session.run, session.track, session.run.clock.readAt)
      expect(checkTrack(run.points)).toEqual({ distanceM: run.distanceM })
      return { ...run, segments: splitSegments(run.points).length }
    },
  }
}

const expectNear = (actual, truth, share = 0.03) =>
  expect(Math.abs(actual / truth - 1)).toBeLessThan(share)
const between = (from, to, change) => (fix, i) => (i >= from && i < to ? change(fix) : fix)
const always = (changes) => (fix) => ({ ...fix, ...changes })

function record(legs, spoil = (fix) => fix, options = {}) {
  const recording = begin()
  recording.feed(simulateFixes(legs, options).map(spoil))
  return recording.result()
}

describe.each(SEEDS)('seed %d', (seed) => {
  test.each([
    ['clean fixes', (fix) => fix],
    ['a cached first fix 2 km away', between(0, 1, (fix) => moved(fix, 2000))],
    ['a first fix 60 m away', between(0, 1, (fix) => moved(fix, 60))],
    [
      'a cached fix dated before Start',
      between(0, 1, (fix) => ({ ...moved(fix, 20), t: at(-600) })),
    ],
    ['a reflection of three fixes', between(100, 103, (fix) => moved(fix, 80))],
    ['a near reflection of eight fixes', between(100, 108, (fix) => moved(fix, 35))],
    ['a fix from the future', between(80, 81, (fix) => ({ ...fix, t: fix.t + 3600_000 }))],
    ['several fixes from the future', between(80, 85, (fix) => ({ ...fix, t: fix.t + 300_000 }))],
    ['a receiver 1,024 weeks behind', (fix) => ({ ...fix, t: fix.t - 1024 * 7 * 86_400_000 })],
    ['a receiver 40 s behind', (fix) => ({ ...fix, t: fix.t - 40_000 })],
    ['a receiver 40 s ahead', (fix) => ({ ...fix, t: fix.t + 40_000.4 })],
    ['fixes at 0,0', (fix, i) => (i % 100 ? fix : { ...fix, lat: 0, lon: 0 })],
    ['fixes with no numbers', between(50, 53, always({ lat: NaN, t: NaN }))],
    ['fixes with no accuracy', between(50, 55, (fix) => ({ ...moved(fix, 7), accuracyM: 0 }))],
    ['half a minute under trees', between(50, 80, (fix) => ({ ...moved(fix, 30), accuracyM: 40 }))],
    ['a two-minute tunnel', between(40, 160, () => null)],
    ['a tunnel just before Finish', between(280, 400, () => null)],
    ['a fix every 15 s', (fix, i) => (i % 15 && i < 400 ? null : fix)],
    ['speed always -1', always({ speedMps: -1 })],
    ['speed always 0', always({ speedMps: 0 })],
    ['speed that sticks at 0', between(50, 401, always({ speedMps: 0 }))],
  ])('a kilometre with %s is one segment of a kilometre', (_, spoil) => {
    const run = record([jog(195), jog(205, { turn: 90 })], spoil, { seed })
    expectNear(run.distanceM, 1000)
    expect(run).toMatchObject({ segments: 1, activeSeconds: 400 })
  })

  test('standing adds nothing, with or without a reported speed', () => {
    expect(record([rest(300)], undefined, { seed }).distanceM).toBeLessThan(10)
    expect(record([rest(300)], always({ speedMps: null }), { seed }).distanceM).toBeLessThan(25)
    const badStart = between(0, 5, (fix) => ({ ...moved(fix, 65), accuracyM: 21 }))
    expect(record([rest(60)], badStart, { seed }).points).toEqual([])
  })

  test('slow walks, waits and U-turns count in full', () => {
    expectNear(record([{ seconds: 175, speedMps: 0.4 }], undefined, { seed }).distanceM, 70, 0.2)
    expectNear(
      record([jog(60), rest(60), { seconds: 200, speedMps: 1.25 }, rest(60)], undefined, { seed })
        .distanceM,
      400,
    )
    expectNear(record(Array(8).fill(jog(40, { turn: 180 })), undefined, { seed }).distanceM, 800)
  })

  test('a shaky receiver adds nothing to a walk or a wait', () => {
    const random = seededRandom(seed)
    const shake = (fix) => ({
      ...fix,
      ...planeAround(fix).toPlace({ x: 5 * random(), y: 5 * random() }),
    })
    expectNear(record([{ seconds: 500, speedMps: 1.2 }], shake, { seed }).distanceM, 600, 0.05)
    expect(record([rest(300)], shake, { seed }).distanceM).toBeLessThan(15)
  })

  test('a ride is left out and starts a new segment, even with a long stop in it', () => {
    const run = record(
      [jog(200), { seconds: 60, speedMps: 14 }, rest(200), { seconds: 60, speedMps: 10 }, jog(200)],
      undefined,
      { seed },
    )
    expectNear(run.distanceM, 1000)
    expect(run.segments).toBe(2)
  })

  test.each([1, 20])(
    'batches of %d that overtake each other and repeat still follow a bend',
    (size) => {
      const fixes = simulateFixes([jog(400, { curve: 1.5 })], { seed })
      const { feed, batch, press, result } = begin()
      feed(fixes, 0, 100)
      for (let from = 300 - size; from >= 100; from -= size)
        batch(300, fixes.slice(from, from + size).reverse())
      batch(300, fixes.slice(50, 250))
      press('finish', 400)
      batch(460, fixes.slice(300))
      expectNear(result().distanceM, 1000)
      expect(result()).toMatchObject({ segments: 1, activeSeconds: 400 })
    },
  )
})

test('a jog across longitude 180 is a jog', () => {
  expectNear(
    record([jog(400)], undefined, { origin: { lat: -16.8, lon: 179.996 } }).distanceM,
    1000,
  )
})

test('fixes from a pause leave no trace, however late they come, and remind once', () => {
  const fixes = simulateFixes([jog(300)])
  const { run, feed, batch, press, result } = begin()
  feed(fixes, 0, 90)
  press('pause', 100)
  const whilePaused = feed(fixes, 101, 180)
  expect(whilePaused.flatMap(({ remindToResume }, i) => (remindToResume ? [i] : []))).toEqual([
    expect.closeTo(41, -1),
  ])
  expect(JSON.stringify(run)).not.toContain(String(fixes[150].lon))
  press('resume', 180)
  batch(185, fixes.slice(90, 185))
  feed(fixes, 185)
  expectNear(result().distanceM, 550)
  expect(result()).toMatchObject({ segments: 2, activeSeconds: 220 })
  expect(result().points.filter(({ t }) => t > at(100) && t < at(180))).toEqual([])
})

test('a clock set back mid-run loses neither time nor distance', () => {
  const { batch, result } = begin()
  simulateFixes([jog(400)]).forEach((fix, i) =>
    i < 200 ? batch(i, [fix]) : batch(i - 3600, [{ ...fix, t: fix.t - 3600_000 }]),
  )
  expectNear(result().distanceM, 1000)
  expect(result().activeSeconds).toBe(399)
})

test('current pace is steady, hidden under 100 m, and falls away when standing', () => {
  const fixes = simulateFixes([jog(200), rest(30)])
  const { feed, readout } = begin()
  const paces = fixes.map((_, i) => (feed(fixes, i, i + 1), readout(i).currentPaceSecPerKm))
  expect(paces[35]).toBeNull()
  for (const pace of paces.slice(45, 200)) expectNear(pace, 400, 0.06)
  expect(paces.at(-10)).toBeNull()
})

test('current pace holds between sparse fixes, but not through a lost signal', () => {
  const { feed, readout } = begin()
  feed(simulateFixes([jog(96)]).map((fix, i) => (i % 8 ? null : fix)))
  expectNear(readout(104).currentPaceSecPerKm, 400, 0.06)
  expect(readout(107).currentPaceSecPerKm).toBeNull()
})

test('the signal is good to 30 m, weak to 50 m, and searching beyond that or after 10 s', () => {
  const { batch, readout } = begin()
  const [fix] = simulateFixes([])
  expect(readout(0).signal).toBe('searching')
  const signals = [30, 50, 50.1, 5].map(
    (accuracyM, i) => (batch(i, [{ ...fix, t: at(i), accuracyM }]), readout(i).signal),
  )
  expect(signals).toEqual(['good', 'weak', 'searching', 'good'])
  expect([readout(13).signal, readout(14).signal, readout(63).silent, readout(64).silent]).toEqual([
    'good',
    'searching',
    false,
    true,
  ])
})

test('a treadmill is noticed within three minutes, and ten silent minutes at the end', () => {
  const { feed, readout } = begin()
  feed(simulateFixes([rest(180)]))
  expect(readout(180).seemsIndoors).toBe(true)
  expect(
    record(
      [jog(800)],
      between(100, 700, () => null),
    ).wentSilent,
  ).toBe(true)
  expect(
    record(
      [jog(800)],
      between(100, 220, () => null),
    ).wentSilent,
  ).toBe(false)
})

test.each([
  ['catches up', 900, 927],
  ['does not catch up', 3, null],
])('a step counter that %s after a locked spell', (_, afterUnlock, expected) => {
  const fixes = simulateFixes([jog(310)])
  const { feed, steps, readout } = begin()
  feed(fixes, 0, 10)
  steps(27, 10)
  feed(fixes, 10)
  expect(readout(310).steps).toBeNull()
  steps(afterUnlock, 310)
  expect(readout(310).steps).toBe(expected)
})

test('steps taken while paused are left out', () => {
  const { steps, press, readout } = begin()
  steps(20, 10)
  press('pause', 10)
  steps(100, 60)
  press('resume', 60)
  steps(10, 65)
  expect(readout(65).steps).toBe(30)
})
