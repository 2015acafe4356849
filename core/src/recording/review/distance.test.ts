import { planeAround } from '../../route/plane'
import { jog, moved, normalNoise, simulateFixes, stand, walk } from '../../testing/fixes'
import {
  always,
  at,
  beginRun,
  between,
  relativeError,
  every,
  noSpeed,
  record,
} from '../../testing/fixesRun'
import { PARK, seededRandom } from '../../testing/routes'

function shaky(seed, metres, accuracyM) {
  const noise = normalNoise(seededRandom(seed))
  return (fix) => ({
    ...fix,
    ...planeAround(fix).toPlace({ x: noise(metres), y: noise(metres) }),
    accuracyM,
  })
}

function frozen(from, to) {
  let first
  return between(from, to, (fix) => ({ ...(first ??= fix), t: fix.t, speedMps: 0 }))
}

const strayInSilence = (metres) =>
  between(60, 120, (fix, i) => (i === 90 ? moved(fix, metres) : null))

describe.each([1, 2, 3])('seed %d', (seed) => {
  test.each([
    ['clean fixes', (fix) => fix],
    ['a cached first fix 2 km away', between(0, 1, (fix) => moved(fix, 2000))],
    ['a first fix 60 m away', between(0, 1, (fix) => moved(fix, 60))],
    [
      'a cached fix dated before Start',
      between(0, 1, (fix) => ({ ...moved(fix, 20), t: at(-600) })),
    ],
    ['a last fix 300 m away', between(400, 401, (fix) => moved(fix, 300))],
    ['a reflection of three fixes', between(100, 103, (fix) => moved(fix, 80))],
    ['a near reflection of eight fixes', between(100, 108, (fix) => moved(fix, 35))],
    ['a fix from the future', between(80, 81, (fix) => ({ ...fix, t: fix.t + 3600_000 }))],
    ['several fixes from the future', between(80, 85, (fix) => ({ ...fix, t: fix.t + 300_000 }))],
    ['a receiver 1,024 weeks behind', (fix) => ({ ...fix, t: fix.t - 1024 * 7 * 86_400_000 })],
    ['a receiver 40 s behind', (fix) => ({ ...fix, t: fix.t - 40_000 })],
    ['a receiver 40 s ahead', (fix) => ({ ...fix, t: fix.t + 40_000.4 })],
    ['fixes at 0,0', (fix, i) => (i % 100 ? fix : { ...fix, lat: 0, lon: 0 })],
    ['fixes with no numbers', between(50, 53, always({ lat: NaN, t: NaN }))],
    ['infinite figures', between(50, 53, always({ speedMps: Infinity, headingDeg: Infinity }))],
    ['fixes with no accuracy', between(50, 55, (fix) => ({ ...moved(fix, 7), accuracyM: 0 }))],
    ['half a minute under trees', between(50, 80, (fix) => ({ ...moved(fix, 30), accuracyM: 40 }))],
    ['a two-minute tunnel', between(40, 160, () => null)],
    ['a tunnel just before Finish', between(280, 400, () => null)],
    ['a position frozen for five seconds', frozen(60, 65)],
    ['a position frozen for a minute', frozen(60, 120)],
    ['a position frozen for three minutes', frozen(10, 190)],
    ['a far stray fix in a silence', strayInSilence(400)],
    ['a near stray fix in a silence', strayInSilence(60)],
    ['a fix every 5 s', every(5)],
    ['a fix every 20 s', every(20)],
    ['speed always -1', always({ speedMps: -1, headingDeg: -1 })],
    ['speed always 0', always({ speedMps: 0, headingDeg: 0 })],
    ['speed that sticks at 0', between(50, 401, always({ speedMps: 0 }))],
    ['speed that reads 35% low', (fix) => ({ ...fix, speedMps: 0.65 * fix.speedMps })],
    ['a few wild speeds', between(100, 103, always({ speedMps: 20 }))],
    ['a heading that sticks', always({ headingDeg: 90 })],
    ['no heading', always({ headingDeg: null })],
    ['4 m of noise on every fix', shaky(seed, 4, 12)],
    ['noise far beyond the accuracy claimed', shaky(seed, 8, 4)],
    ['4 m of noise and no speed', (fix) => noSpeed(shaky(seed, 4, 8)(fix))],
  ])('a kilometre with %s is one segment of a kilometre', (_, spoil) => {
    const run = record([jog(195), jog(205, { turn: 90 })], spoil, { seed })
    expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.03)
    expect(run).toMatchObject({ segments: 1, activeSeconds: 400, endedEarly: null })
  })

  test.each([
    ['a shuffle after an injury', [{ seconds: 175, speedMps: 0.4 }], 70, 0.12],
    ['waits at crossings', [jog(60), stand(60), walk(200), stand(60)], 400, 0.03],
    ['U-turns', Array(8).fill(jog(40, { turn: 180 })), 800, 0.04],
    ['laps of a garden', [walk(400, { curve: 7 })], 500, 0.04],
    ['laps of a patio 8 m across', [{ seconds: 400, speedMps: 0.8, curve: 11.5 }], 320, 0.2],
    [
      'sprints',
      Array(4)
        .fill([walk(60), { seconds: 20, speedMps: 6.5 }])
        .flat(),
      820,
      0.03,
    ],
  ])('%s count in full', (_, legs, truthM, tolerance) => {
    expect(relativeError(record(legs, undefined, { seed }).distanceM, truthM)).toBeLessThan(
      tolerance,
    )
  })

  test('the tips of U-turns count with a fix every 4 s and no speed', () => {
    const run = record(Array(10).fill(jog(20, { turn: 180 })), every(4, noSpeed), { seed })
    expect(relativeError(run.distanceM, 500)).toBeLessThan(0.07)
  })

  test.each([1, 20])('batches of %d that overtake and repeat give the same route', (size) => {
    const fixes = simulateFixes([jog(400, { curve: 1.5 })], { seed })
    const { feed, batch, press, result } = beginRun()
    feed(fixes, 0, 100)
    for (let from = 300 - size; from >= 100; from -= size)
      batch(300, fixes.slice(from, from + size).reverse())
    batch(300, fixes.slice(50, 250))
    press('finish', 400)
    batch(460, fixes.slice(300))
    expect(result().points).toEqual(record([jog(400, { curve: 1.5 })], undefined, { seed }).points)
  })
})

test.each([1, 8, 40, 100])('exact fixes %d s apart with no speed measure exactly', (seconds) => {
  const { batch, result, readout } = beginRun()
  const plane = planeAround(PARK)
  for (let t = 0; t <= 400; t += seconds) {
    const [x, y] = [2.5 * Math.min(t, 200), 2.5 * Math.max(0, t - 200)]
    batch(t, [{ t: at(t), ...plane.toPlace({ x, y }), accuracyM: 5, speedMps: null }])
    if (t >= 8 && t <= 200 && (seconds > 3 || t % 3 === 2))
      expect(readout(t).distanceM).toBeCloseTo(x, 0)
  }
  expect(relativeError(result().distanceM, 1000)).toBeLessThan(0.005)
})

test('a zigzag of the fixes along a straight walk is smoothed away', () => {
  const zigzag = (fix, i) => moved(fix, 3 * Math.sin(i / 2))
  expect(relativeError(record([walk(400)], zigzag).distanceM, 500)).toBeLessThan(0.02)
})

test('a jump that persists starts a new segment, and is not counted', () => {
  const run = record(
    [jog(400)],
    between(200, 401, (fix) => moved(fix, 70)),
  )
  expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.02)
  expect(run.segments).toBe(2)
})

test('a short burst above 8 m/s is not made up for afterwards', () => {
  const run = record([jog(200), { seconds: 9, speedMps: 14 }, jog(200)], noSpeed)
  expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.04)
})

test('a gap that a walker could not have covered is not counted', () => {
  const run = record(
    [walk(200), { seconds: 120, speedMps: 5 }, walk(200)],
    between(201, 320, () => null),
  )
  expect(relativeError(run.distanceM, 500)).toBeLessThan(0.03)
  expect(run.segments).toBe(2)
})

test('a jog across longitude 180 is a jog', () => {
  const run = record([jog(400)], undefined, { origin: { lat: -16.8, lon: 179.996 } })
  expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.02)
})

test('fixes from a pause leave no trace, however late they come, and remind once', () => {
  const fixes = simulateFixes([jog(300)])
  const { open, feed, batch, press, result } = beginRun()
  feed(fixes, 0, 90)
  press('pause', 100)
  feed(fixes, 101, 135)
  expect(open.run.reminder).toBeNull()
  feed(fixes, 135, 180)
  expect(open.run.reminder.kind).toBe('resume')
  expect(JSON.stringify(open.run)).not.toMatch(/"(lat|lon)"/)
  press('resume', 180)
  batch(185, fixes.slice(90, 185))
  feed(fixes, 185)
  expect(relativeError(result().distanceM, 550)).toBeLessThan(0.03)
  expect(result()).toMatchObject({ segments: 2, activeSeconds: 220 })
  expect(open.fixes.list.filter(({ t }) => t > at(100) && t < at(180))).toEqual([])
})
