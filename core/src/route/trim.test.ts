import fc from 'fast-check'
import { isLongEnough } from '../track/figures'
import { loopPoints, MONDAY_MORNING, recordingOf } from '../testing/routes'
import { metresBetween, trackDistanceM } from '../track/track'
import { endsOf } from '../hiding/ends'
import { scaleCalories, trimLimits, trimRun, trimSteps } from './trim'

const MINUTE = 60_000
const at = (minutes) => MONDAY_MORNING + minutes * MINUTE

/** Twenty minutes and 3 km, with a five-minute pause after the tenth minute. */
function pausedRun() {
  const points = loopPoints().map((point) =>
    point.t > at(10) ? { ...point, t: point.t + 5 * MINUTE, segment: 1 } : point,
  )
  const pauses = [{ from: at(10), to: at(15) }]
  return { ...recordingOf(points), pauses, activeSeconds: 1200, steps: 3400 }
}

test('either end can be cut, and a pause stays only if it is inside', () => {
  const run = pausedRun()
  expect(trimRun(run, { from: at(5), to: at(20) })).toMatchObject({
    startedAt: new Date(at(5)).toISOString(),
    endedAt: new Date(at(20)).toISOString(),
    activeSeconds: 600,
    pauses: run.pauses,
    steps: null,
  })
  const secondHalf = trimRun(run, { from: at(12), to: Infinity })
  expect(secondHalf).toMatchObject({ activeSeconds: 598, pauses: [], endedAt: run.endedAt })
  expect(secondHalf.points[0].segment).toBe(0)
  expect(scaleCalories({ calories: 300, distanceM: 5000 }, 1500)).toBe(90)
})

test('a range that cuts nothing, or leaves too little, gives the run back', () => {
  const run = pausedRun()
  expect(trimRun(run, { from: at(0), to: at(25) })).toBe(run)
  expect(trimRun(run, { from: at(3), to: at(3.5) })).toBe(run)
  expect(trimRun(run, { from: at(11), to: at(12) })).toBe(run)
})

test('five hours on the sofa are one step, and the rest are about 10 m apart', () => {
  const points = loopPoints({ everySeconds: 1 })
  const run = { ...recordingOf(points), endedAt: new Date(at(320)).toISOString() }
  const steps = trimSteps(run)
  expect(steps.slice(-2).map(({ t }) => t)).toEqual([at(20), at(320)])
  const lengths = steps.slice(1).map((step, i) => step.distanceM - steps[i].distanceM)
  expect(Math.max(...lengths)).toBeLessThan(14)
  expect(steps.length).toBeLessThan(303)
})

test('the places where the runner really started and finished outlast any number of trims', () => {
  const door = { lat: 52.52, lon: 13.36 }
  const run = { ...pausedRun(), realEnds: [door] }
  const twice = trimRun(trimRun(run, { from: at(3), to: at(22) }), { from: at(6), to: at(19) })
  for (const place of [door, run.points[0], run.points.at(-1)])
    expect(endsOf(twice).some((end) => metresBetween(end, place) === 0)).toBe(true)
})

test('within the limits, every choice of steps makes a run that can be saved', () => {
  const run = pausedRun()
  const steps = trimSteps(run)
  const last = steps.length - 1
  const index = fc.integer({ min: 0, max: last })
  const property = fc.property(index, index, (wantedStart, wantedEnd) => {
    const start = Math.min(wantedStart, trimLimits(steps, 0, last).latestStart)
    const end = Math.max(wantedEnd, trimLimits(steps, start, last).earliestEnd)
    const trimmed = trimRun(run, { from: steps[start].t, to: steps[end].t })
    expect(isLongEnough(trimmed)).toBe(true)
    expect([trimmed.points[0].t, trimmed.points.at(-1).t]).toEqual([steps[start].t, steps[end].t])
    if (trimmed !== run) expect(trimmed.distanceM).toBe(trackDistanceM(trimmed.points))
  })
  fc.assert(property, { seed: 1, numRuns: 100 })
})
