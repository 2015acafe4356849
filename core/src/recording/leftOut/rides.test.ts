import { bus, jog, simulateFixes, stand, walk } from '../../testing/fixes'
import {
  always,
  beginRun,
  between,
  relativeError,
  every,
  noSpeed,
  record,
} from '../../testing/fixesRun'
import { metresBetween } from '../../track/track'

const queue = [2, 3.2, 1, 0, 0, 2.4, 2.4, 2, 0.8, 0, 3.6, 1.6, 0].map((speedMps) => ({
  seconds: 15,
  speedMps,
}))

describe.each([
  ['a fix every second', (fix) => fix],
  ['no reported speed', noSpeed],
  ['a fix every 8 s and no speed', every(8, noSpeed)],
])('with %s', (_, spoil) => {
  test('a ride in the middle is left out, with its stops and its queue', () => {
    const run = record([jog(200), ...bus(2), stand(200), ...queue, ...bus(2), jog(200)], spoil)
    expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.07)
    expect(run).toMatchObject({ segments: 2, endedEarly: null })
    expect(run.leftOut.map(({ kind }) => kind)).toContain('ride')
  })

  test('a run that ends in a ride and the sofa ends before the ride', () => {
    const run = record([jog(400), stand(90), ...bus(4), walk(20), stand(400)], spoil)
    expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.03)
    expect(Math.abs(run.activeSeconds - 400)).toBeLessThan(15)
    expect(run.leftOut.filter(({ endsRun }) => endsRun).map(({ kind }) => kind)).toContain('ride')
  })

  test('the walk to the door after a ride counts, and the time on the ride does not', () => {
    const run = record([jog(400), ...bus(8), walk(180)], spoil)
    expect(relativeError(run.distanceM, 1225)).toBeLessThan(0.05)
    expect(Math.abs(run.activeSeconds - 580)).toBeLessThan(45)
  })

  test('a ride that is too fast for any fix to be believed is still drawn', () => {
    const { leftOut } = record([jog(300), { seconds: 240, speedMps: 30 }], spoil)
    const { line } = leftOut.find(({ kind }) => kind === 'ride')
    expect(metresBetween(line[0], line.at(-1))).toBeGreaterThan(6800)
  })

  test('a ride alone measures nothing', () => {
    expect(record([...queue, ...bus(3), ...queue], spoil).points).toEqual([])
  })
})

test('reported speed shows a ride even when its fixes are too rough to keep', () => {
  const run = record([jog(400), ...bus(3)], between(405, 999, always({ accuracyM: 200 })))
  expect(run.endedEarly).toBe('ride')
})

test.each([
  ['no fixes', () => null],
  ['only rough ones', always({ accuracyM: 900, speedMps: null })],
])('a metro with %s ends the run', (_, underground) => {
  const legs = [jog(400), { seconds: 700, speedMps: 7 }, walk(60)]
  const run = record(legs, between(401, 1100, underground))
  expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.03)
  expect(run).toMatchObject({ wentSilent: false, endedEarly: 'ride' })
})

test('running and walking by turns, with waits at lights, counts on both sides of a ride', () => {
  const town = Array(4)
    .fill([jog(60), walk(40), stand(20)])
    .flat()
  expect(relativeError(record([...town, ...bus(3), ...town]).distanceM, 1600)).toBeLessThan(0.06)
})

test('live distance stops once a ride is evident, and catches up on foot', () => {
  const fixes = simulateFixes([jog(200), ...bus(3), jog(200)])
  const { feed, readout } = beginRun()
  feed(fixes, 0, 230)
  const boarded = readout(230)
  feed(fixes, 230, 440)
  expect(readout(440)).toMatchObject({ notCounting: 'ride', currentPaceSecPerKm: null })
  expect(readout(440).distanceM).toBeLessThanOrEqual(boarded.distanceM)
  expect(relativeError(readout(440).distanceM, 500)).toBeLessThan(0.05)
  feed(fixes, 440)
  expect(readout(640).notCounting).toBeNull()
  expect(relativeError(readout(640).distanceM, 1000)).toBeLessThan(0.05)
})

test.each([
  ['a bicycle, when the pedometer stops', 0, 500],
  ['a quick runner, when it goes on', 3, 2000],
])('five metres a second is %s', (_, cadence, truthM) => {
  const fixes = simulateFixes([jog(200), { seconds: 300, speedMps: 5 }])
  const { feed, setSteps, result } = beginRun()
  for (let t = 0; t <= 500; t += 20) {
    feed(fixes, t, t + 20)
    setSteps(2.7 * Math.min(t + 19, 200) + cadence * Math.max(0, t - 181), t + 19)
  }
  // The pedometer is asked every 20 s.
  expect(Math.abs(result().distanceM - truthM)).toBeLessThan(20 * 5)
})

test("a quick runner's bicycle is still a ride", () => {
  const fixes = simulateFixes([
    { seconds: 200, speedMps: 4.2 },
    stand(20),
    { seconds: 400, speedMps: 5.4 },
  ])
  const { feed, setSteps, result } = beginRun()
  for (let t = 0; t <= 620; t += 20) {
    feed(fixes, t, t + 20)
    setSteps(2.9 * Math.min(t + 19, 200), t + 19)
  }
  expect(relativeError(result().distanceM, 840)).toBeLessThan(0.05)
})

test('where a ride began and ended, and rough first and last fixes, are real ends', () => {
  const legs = [walk(300), jog(200), ...bus(3), jog(200), walk(300)]
  const fixes = simulateFixes(legs)
  const { realEnds } = record(legs, (fix, i) =>
    i < 300 || i > 940 ? { ...fix, accuracyM: 65 } : fix,
  )
  const nearestM = (i) => Math.min(...realEnds.map((end) => metresBetween(end, fixes[i])))
  expect(Math.max(...[0, 500, 740, 1240].map(nearestM))).toBeLessThan(30)
})
