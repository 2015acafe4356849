import { zonesForRun } from '../../hiding/hiddenZones'
import { bus, jog, moved, simulateFixes, stand, walk } from '../../testing/fixes'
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
import { metresBetween } from '../../track/track'
import { middleOf } from './parts'

const lengthOf = (legs) => legs.reduce((sum, leg) => sum + leg.seconds * leg.speedMps, 0)
const secondsOf = (legs) => legs.reduce((sum, leg) => sum + leg.seconds, 0)
const times = (count, ...legs) => Array(count).fill(legs).flat()

/** With the pedometer counting `cadenceAt(second)` steps a second, and asked every five. */
function recordWithSteps(legs, cadenceAt, spoil = (fix) => fix, seed = 1) {
  const run = beginRun()
  const fixes = simulateFixes(legs, { seed }).map(spoil)
  let count = 0
  fixes.forEach((_, second) => {
    run.feed(fixes, second, second + 1)
    count += cadenceAt?.(second) ?? 0
    if (cadenceAt && second % 5 === 0) run.setSteps(Math.round(count), second)
  })
  return run
}

const SHAPES = {
  steady: (speedMps) => [{ seconds: 400, speedMps, curve: 0.4 }],
  'back and forth': (speedMps) =>
    times(6, { seconds: Math.ceil(50 / speedMps), speedMps, turn: 180 }),
  laps: (speedMps) => [{ seconds: 400, speedMps, curve: (360 * speedMps) / 110 }],
  'stop and go': (speedMps) => times(6, { seconds: 45, speedMps }, stand(25)),
  turns: (speedMps) => times(6, { seconds: 30, speedMps }, walk(40)),
}
const SIGNALS = [
  (fix) => fix,
  noSpeed,
  always({ accuracyM: 12 }),
  every(4),
  always({ headingDeg: null }),
]
/** Nothing can tell these from a vehicle for sure. */
const DOUBTFUL = [
  [],
  [{ seconds: 15, speedMps: 7.5 }],
  times(5, { seconds: 20, speedMps: 7.5 }, stand(30)),
]
const EDGES_MS = 60_000

test.each(Array.from({ length: 40 }, (_, i) => i + 1))(
  'an outing on foot loses only a doubtful stretch, and counting gives it all back (seed %d)',
  (seed) => {
    const random = seededRandom(seed)
    const pick = (list) => list[Math.floor(random() * list.length)]
    const part = () => pick(Object.values(SHAPES))(pick([0.5, 0.8, 1.3, 2.2, 3, 4.5]))
    const [before, doubtful, after] = [part(), pick(DOUBTFUL), part()]
    const legs = [...before, ...doubtful, ...after]
    const cadence = pick([null, () => 2, (second) => (second < 10 ? 2 : 0)])
    const { result } = recordWithSteps(legs, cadence, pick(SIGNALS), seed)

    const usual = result()
    const whole = result(usual.leftOut.map(middleOf))
    expect(relativeError(whole.distanceM, lengthOf(legs))).toBeLessThan(0.12)
    expect(whole.activeSeconds).toBeGreaterThan(secondsOf(legs) - 4)
    const offeredM = usual.leftOut.reduce((sum, { distanceM }) => sum + distanceM, 0)
    expect(Math.abs(usual.distanceM + offeredM - whole.distanceM)).toBeLessThan(10)

    const outside = usual.leftOut.filter(
      ({ from, to }) =>
        !doubtful.length ||
        from < at(secondsOf(before)) - EDGES_MS ||
        to > at(secondsOf([...before, ...doubtful])) + EDGES_MS,
    )
    // Brisk going with no steps is doubtful in itself.
    const isLikeCycling = cadence?.(99) === 0 && legs.some(({ speedMps }) => speedMps > 4)
    expect(isLikeCycling ? [] : outside.map(({ kind, seconds }) => [kind, seconds])).toEqual([])
  },
)

const falseSpeed = between(300, 312, always({ speedMps: 9 }))
const dogWalk = times(60, { seconds: 4, speedMps: 1 }, stand(6))
const downhills = times(3, jog(300), { seconds: 25, speedMps: 4.2 })

test.each([
  ['50 m back and forth at 0.5 m/s', times(9, { seconds: 100, speedMps: 0.5, turn: 180 })],
  ['laps of a yard with fixes of 14 m', [walk(900, { curve: 7 })], always({ accuracyM: 14 })],
  ['a pram run with downhills', downhills, undefined, (second) => (second < 10 ? 2.6 : 0)],
  [
    'a long downhill with a pram',
    [jog(200), { seconds: 300, speedMps: 4.3 }],
    undefined,
    (second) => (second < 10 ? 2.6 : 0),
  ],
  [
    'stop and go with one dash',
    [
      ...times(5, jog(40), stand(25)),
      { seconds: 15, speedMps: 7.7 },
      ...times(5, stand(25), jog(40)),
    ],
  ],
  [
    'a quick run with the phone put in the pram',
    [{ seconds: 900, speedMps: 4.2 }],
    undefined,
    (second) => (second < 180 ? 2.6 : 0),
  ],
  [
    'quick turns and then sprints, with no speed or steps',
    [...times(6, { seconds: 30, speedMps: 4.5 }, walk(40)), ...DOUBTFUL[2], walk(300)],
    noSpeed,
  ],
  ['a dog walk with a false speed', dogWalk, falseSpeed],
  [
    'a jog where every seventh fix is old',
    [jog(600)],
    (fix, i) => (i % 7 === 6 ? moved(fix, 800) : fix),
  ],
  [
    'a speed that sticks at each stop',
    times(8, jog(80), stand(45)),
    always({ speedMps: 2.5, headingDeg: 90 }),
  ],
  ['short dashes between long rests', times(5, jog(25), stand(200), jog(25))],
])('%s counts by default', (_, legs, ...[spoil, cadenceAt]) => {
  const run = recordWithSteps(legs, cadenceAt, spoil).result()
  expect(relativeError(run.distanceM, lengthOf(legs))).toBeLessThan(0.08)
  expect(run.activeSeconds).toBe(secondsOf(legs))
})

test('a jog with waits at crossings keeps them all before a bus', () => {
  const outing = [jog(200), ...times(4, stand(40), jog(50))]
  const run = record([...outing, stand(30), ...bus(6)])
  expect(relativeError(run.distanceM, lengthOf(outing))).toBeLessThan(0.04)
  expect(run.endedEarly).toBe('ride')
})

test.each([
  ['ends where the fixes did', () => 0, 600],
  ['is kept whole if the steps go on', () => 2.5, 3000],
])('a run with no fix for its last forty minutes %s', (_, cadenceAfter, seconds) => {
  const cadenceAt = (second) => (second < 600 ? 2.5 : cadenceAfter())
  const { result } = recordWithSteps(
    [jog(3000)],
    cadenceAt,
    between(601, 9999, () => null),
  )
  expect(result()).toMatchObject({ activeSeconds: seconds, wentSilent: true })
})

test('a treadmill is not asked whether it is still out, and a sofa is', () => {
  const reminderWith = (cadence) => recordWithSteps([stand(900)], () => cadence).open.run.reminder
  expect([reminderWith(2.5), reminderWith(0.1)?.kind]).toEqual([null, 'stillOut'])
})

test('small laps with a rough signal are too short as they stand, and can be counted', () => {
  const { result } = recordWithSteps(
    [{ seconds: 600, speedMps: 0.7, curve: 4 }],
    null,
    always({ accuracyM: 25 }),
  )
  expect(result()).toMatchObject({ distanceM: 0, canBeSaved: true, leftOut: [{ kind: 'rest' }] })
  expect(result(result().leftOut.map(middleOf)).distanceM).toBeGreaterThan(250)
  expect(record([stand(600)]).canBeSaved).toBe(false)
})

test('counting a ride gives back its time, and takes no hidden zone away', () => {
  const { result } = recordWithSteps([jog(300), ...bus(5), jog(300)])
  const usual = result()
  const whole = result(usual.leftOut.map(middleOf))
  expect([Math.abs(usual.activeSeconds - 600) < 30, whole.activeSeconds]).toEqual([true, 1000])
  const zones = zonesForRun(whole, [], seededRandom())
  for (const end of usual.realEnds)
    expect(
      Math.max(...zones.map((zone) => zone.radiusM - metresBetween(zone, end))),
    ).toBeGreaterThan(200)
})

test('Live run says that it sees a rest, and hides a pace that lost distance makes absurd', () => {
  expect(recordWithSteps([jog(200), stand(200)]).readout(400)).toMatchObject({ resting: true })
  const paceOf = (legs, spoil) =>
    recordWithSteps(legs, null, spoil).readout(secondsOf(legs)).averagePaceSecPerKm
  expect(paceOf([jog(900)], between(60, 999, always({ accuracyM: 40 })))).toBeNull()
  expect(relativeError(paceOf([{ seconds: 900, speedMps: 0.45 }]), 2222)).toBeLessThan(0.08)
})
