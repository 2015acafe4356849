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
import { seededRandom } from '../../testing/routes'
import { AT_THE_END } from './parts'

/** A position that wanders by some ten metres, with made-up speeds, as under a roof. */
function indoors(seed) {
  const noise = normalNoise(seededRandom(seed))
  let [x, y] = [0, 0]
  return (fix) => {
    ;[x, y] = [0.95 * x + noise(3), 0.95 * y + noise(3)]
    const place = planeAround(fix).toPlace({ x, y })
    return { ...fix, ...place, accuracyM: 20, speedMps: Math.abs(noise(1)), headingDeg: null }
  }
}

describe.each([1, 2, 3])('seed %d', (seed) => {
  test('a phone at rest measures nothing, and is not ended early', () => {
    for (const spoil of [undefined, noSpeed, indoors(seed)])
      expect(record([stand(600)], spoil, { seed })).toMatchObject({
        points: [],
        activeSeconds: 600,
        endedEarly: null,
      })
    const badStart = between(0, 5, (fix) => ({ ...moved(fix, 65), accuracyM: 21 }))
    expect(record([stand(60)], badStart, { seed }).points).toEqual([])
  })

  test('a run followed by the sofa ends where the run did, and can be kept whole', () => {
    const { feed, result } = beginRun()
    feed(simulateFixes([jog(400), stand(1800)], { seed }).map(between(400, 9999, indoors(seed))))
    const run = result()
    expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.03)
    expect(Math.abs(run.activeSeconds - 400)).toBeLessThan(45)
    expect(run.endedEarly).toBe('rest')
    expect(result([AT_THE_END])).toMatchObject({ activeSeconds: 2200, endedEarly: null })
  })

  test('a rest in the middle adds no distance, and is not an end', () => {
    const run = record([jog(200), stand(600), walk(64)], undefined, { seed })
    expect(relativeError(run.distanceM, 580)).toBeLessThan(0.03)
    expect(run).toMatchObject({ segments: 1, activeSeconds: 864, endedEarly: null })
  })

  test('a slow walk with a poor signal is not a rest', () => {
    const spoil = always({ accuracyM: 28, speedMps: null })
    const run = record([{ seconds: 1000, speedMps: 0.5 }], spoil, { seed })
    expect(relativeError(run.distanceM, 500)).toBeLessThan(0.05)
    expect(run.endedEarly).toBeNull()
  })
})

test('four minutes of stretching before Finish stay in the run', () => {
  expect(record([jog(400), stand(240)])).toMatchObject({ activeSeconds: 640, endedEarly: null })
})

test('short repeats with long rests between them are all part of the outing', () => {
  const repeat = [jog(20, { turn: 180 }), jog(20, { turn: 180 }), stand(150)]
  const run = record([jog(200), ...repeat, ...repeat, ...repeat])
  expect(relativeError(run.distanceM, 800)).toBeLessThan(0.05)
  expect(run.endedEarly).toBeNull()
})

test.each([
  ['gives a fix only every five minutes', every(300, noSpeed)],
  ['gives none after half a minute', between(430, 9999, () => null)],
])('a phone that %s indoors is at rest, not silenced', (_, spoil) => {
  const run = record([jog(400), stand(2000)], between(401, 9999, spoil))
  expect(Math.abs(run.activeSeconds - 400)).toBeLessThan(35)
  expect(run).toMatchObject({ wentSilent: false, endedEarly: 'rest' })
})

test('going on with a poor signal after a rest is not an end', () => {
  const run = record(
    [jog(200), stand(400), walk(300)],
    between(600, 999, always({ accuracyM: 40 })),
  )
  expect(run).toMatchObject({ endedEarly: null, missedDistance: true })
})

test('time on the sofa before a late Pause is left out, with the pauses after it', () => {
  const fixes = simulateFixes([jog(200), stand(600)])
  const { feed, press, result } = beginRun()
  feed(fixes, 0, 500)
  press('pause', 500)
  press('resume', 600)
  feed(fixes, 600)
  expect(result().pauses).toEqual([])
  expect(Date.parse(result().endedAt)).toBeLessThan(at(215))
  expect(result([AT_THE_END]).pauses).toEqual([{ from: at(500), to: at(600) }])
})
