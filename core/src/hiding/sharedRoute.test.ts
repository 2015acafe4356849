import fc from 'fast-check'
import { hiddenZoneSchema } from '../schemas/run'
import { simulateFixes } from '../testing/fixes'
import { nearestM } from '../testing/nearest'
import { loopPoints, PARK, seededRandom } from '../testing/routes'
import { metresBetween } from '../track/track'
import { distinctZones, zonesForRun } from './hiddenZones'
import { outlineOf } from '../route/outline'
import { planeAround } from '../route/plane'
import { sharedRoute } from './sharedRoute'

const pointsAlong = (legs, options) =>
  simulateFixes(legs, options).map((fix) => ({ ...fix, segment: 0 }))

const leg = fc.record({
  seconds: fc.integer({ min: 5, max: 200 }),
  speedMps: fc.constant(4),
  turn: fc.constantFrom(0, 90, -90, 135, 180),
  curve: fc.constantFrom(0, 0.5, -2),
})
const origin = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lon: fc.constantFrom(13.4, -122.2, 179.999),
})

test('no shared point or line comes within 200 m of the start or finish', () => {
  let shown = 0
  fc.assert(
    fc.property(
      fc.array(leg, { minLength: 1, maxLength: 8 }),
      origin,
      fc.nat(),
      fc.constantFrom('one way', 'out and back', 'loop', 'sparse'),
      (legs, origin, seed, kind) => {
        const out = pointsAlong(legs, { origin, seed })
        const points = {
          'one way': out,
          'out and back': [...out, ...[...out].reverse()],
          loop: loopPoints({ origin, seed, metres: 200 + (seed % 4000) }),
          sparse: out.filter((_, i) => i % 150 === 0),
        }[kind]
        const route = sharedRoute(
          outlineOf(points),
          zonesForRun({ points }, [], seededRandom(seed)),
        )
        shown += Math.sign(route.length)
        expect(
          Math.min(nearestM(route, points[0]), nearestM(route, points.at(-1))),
        ).toBeGreaterThanOrEqual(200)
      },
    ),
    { seed: 1, numRuns: 400 },
  )
  expect(shown).toBeGreaterThan(150)
})

test('100 runs from one door, with GPS scatter, show one circle that is not centred on it', () => {
  const centreErrors = Array.from({ length: 20 }, (_, seed) => {
    const random = seededRandom(seed)
    let zones = []
    const cutEnds = []
    for (let run = 0; run < 100; run++) {
      const origin = planeAround(PARK).toPlace({ x: 20 * random() - 10, y: 20 * random() - 10 })
      const points = loopPoints({ origin, seed: run, everySeconds: 20 })
      zones = distinctZones([...zones, ...zonesForRun({ points }, zones, random)])
      cutEnds.push(
        ...sharedRoute(outlineOf(points), zones).flatMap((piece) => [piece[0], piece.at(-1)]),
      )
    }
    // All that the cuts tell is this circle, and the door may be anywhere in its middle.
    expect(zones).toHaveLength(1)
    for (const end of cutEnds) expect(metresBetween(end, zones[0])).toBeCloseTo(302, -0.5)
    return metresBetween(zones[0], PARK)
  })
  expect(centreErrors.sort((a, b) => a - b)[10]).toBeGreaterThan(40)
})

test('a run that only passes the door is hidden there too', () => {
  const home = zonesForRun({ points: [PARK] }, [], seededRandom())
  const passing = pointsAlong([{ seconds: 750, speedMps: 4 }], {
    origin: planeAround(PARK).toPlace({ x: -1500, y: 0 }),
  })
  const route = sharedRoute(outlineOf(passing), [
    ...home,
    ...zonesForRun({ points: passing }, home, seededRandom()),
  ])
  expect(route).toHaveLength(2)
  expect(nearestM(route, PARK)).toBeGreaterThan(200)
})

test('a zone is a valid place that covers its end, even at a pole or on longitude 180', () => {
  const random = seededRandom()
  for (const end of Array(50)
    .fill([
      { lat: 90, lon: 0 },
      { lat: -89.9999, lon: 10 },
      { lat: 0, lon: 180 },
    ])
    .flat()) {
    const [zone] = zonesForRun({ points: [end] }, [], random)
    expect(metresBetween(hiddenZoneSchema.parse(zone), end)).toBeLessThan(100)
  }
})
