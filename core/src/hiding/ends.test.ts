import fc from 'fast-check'
import { seededRandom } from '../testing/routes'
import { nearestM } from '../testing/nearest'
import { metresBetween, trackDistanceM } from '../track/track'
import { zonesForRun } from './hiddenZones'
import { outlineOf } from '../route/outline'
import { overviewOf } from '../route/overview'
import { planeAround } from '../route/plane'
import { sharedShape } from './shape'
import { sharedRoute } from './sharedRoute'
import { settleZones } from './zoneRelease'

const DOOR = { lat: 48.85, lon: 2.35 }
const { toPlace } = planeAround(DOOR)

/** Builds a route in metres from the door, at 2.5 m/s with a point every 10 m. */
function route(x = 0, y = 0) {
  const points = []
  let [t, segment] = [0, 0]
  const add = () => points.push({ ...toPlace({ x, y }), t, segment, accuracyM: 5 })
  const self = {
    points,
    to(toX, toY) {
      const count = Math.ceil(Math.hypot(toX - x, toY - y) / 10)
      const [stepX, stepY] = [(toX - x) / count, (toY - y) / count]
      for (let i = 0; i < count; i++, x += stepX, y += stepY, t += 4000) add()
      add()
      t += 1000
      return self
    },
    wait(minutes, newSegment) {
      t += minutes * 60_000
      segment += Number(newSegment)
      return self
    },
    jumpTo(toX, toY, minutes = 1, newSegment = true) {
      ;[x, y] = [toX, toY]
      return self.wait(minutes, newSegment)
    },
  }
  return self
}

const FAR = [1500, 900]

// Each way of being at the door, where the first or last point is somewhere else.
const STARTS = {
  elsewhere: () => ({ path: route(-1200, 900) }),
  'GPS starts far off': (off) => ({ path: route(off, 0).to(off, 40).jumpTo(0, 0), home: true }),
  'stale points': (off) => ({
    path: route(off, 0).to(off, 5).jumpTo(0, 0, 4, false),
    home: true,
  }),
  'rough first minutes': (off) => ({
    path: route(0, off).to(300, off).to(0, 0).to(0, off),
    realEnds: [toPlace({ x: 25, y: -30 })],
    home: true,
  }),
}
const MIDDLES = {
  plain: (path) => path,
  'pause at home': (path) => path.to(0, 0).wait(6, true),
  'rest at home': (path) => path.to(0, 0).wait(20, false),
}
const FINISHES = {
  elsewhere: (path) => path.to(900, -1400),
  'drives on': (path) => path.to(0, 0).jumpTo(4000, 4000, 4).to(4030, 4000),
  'drives on and walks far': (path) => path.to(0, 0).jumpTo(4000, 4000, 4).to(4900, 4000),
}

const oneOf = (choices) => fc.constantFrom(...Object.keys(choices))
const saved = (run, zones) => ({
  ...run,
  zones,
  overview: overviewOf(run.points),
  distanceM: trackDistanceM(run.points),
})

test('nothing shown comes within 200 m of the door, however the run got there or was deleted', () => {
  let checked = 0
  fc.assert(
    fc.property(
      fc.tuple(oneOf(STARTS), oneOf(MIDDLES), oneOf(FINISHES)),
      fc.integer({ min: 350, max: 900 }),
      fc.integer({ min: -190, max: 190 }),
      fc.nat(),
      ([start, middle, finish], off, passesAtM, seed) => {
        const { path, realEnds, home } = STARTS[start](off)
        fc.pre(home || middle !== 'plain' || finish !== 'elsewhere')
        const run = {
          points: FINISHES[finish](MIDDLES[middle](path.to(...FAR)).to(-800, -700)).points,
          realEnds,
        }
        const random = seededRandom(seed)
        const passing = route(-2000, passesAtM).to(2000, passesAtM)
        const earlier = saved(passing, zonesForRun(passing, [], random))
        const zones = zonesForRun(run, earlier.zones, random)
        const shown = (each, hidden) => sharedRoute(outlineOf(each.points), hidden)
        expect(nearestM(shown(run, zones), DOOR)).toBeGreaterThanOrEqual(200)
        expect(sharedShape(outlineOf(run.points), zones).length).toBeGreaterThan(0)

        const [{ inherited }] = settleZones(zones, [earlier]).heirs
        expect(
          nearestM(shown(earlier, [...earlier.zones, ...inherited]), DOOR),
        ).toBeGreaterThanOrEqual(200)
        checked++
      },
    ),
    { seed: 1, numRuns: 200 },
  )
  expect(checked).toBe(200)
})

test('a wait at a crossing, or a short pause, hides nothing', () => {
  const run = route().to(1000, 0).wait(3, false).to(1000, 1000).wait(3, true).to(0, 0)
  expect(zonesForRun(run, [], seededRandom())).toHaveLength(1)
})

test('a zone that no other run comes near has no heir', () => {
  const [home, away] = [route().to(500, 0), route(0, 2000).to(500, 2000)]
  const zones = zonesForRun(home, [], seededRandom())
  expect(settleZones(zones, [saved(away, [])])).toEqual({ heirs: [], unused: zones })
})

test('a shape is the same wherever and however large the route, and a stub is left out', () => {
  const corner = (x, y, size) =>
    route(x, y)
      .to(x + size, y)
      .to(x + size, y + size / 2).points
  const shape = [
    [
      [0, 128],
      [256, 128],
      [256, 0],
    ],
  ]
  expect(sharedShape(outlineOf(corner(0, 0, 400)), [])).toEqual(shape)
  expect(sharedShape(outlineOf(corner(3000, -2000, 1200)), [])).toEqual(shape)
  expect(sharedShape(outlineOf(corner(0, 0, 80)), [])).toEqual([])
})

test('the quick distance for short steps agrees with the exact formula', () => {
  const { getPreciseDistance } = require('geolib')
  const degrees = (most) => fc.integer({ min: -1e6, max: 1e6 }).map((n) => (n * most) / 1e6)
  fc.assert(
    fc.property(degrees(85), degrees(179), degrees(0.005), degrees(0.005), (lat, lon, dy, dx) => {
      const exactM = getPreciseDistance([lon, lat], [lon + dx, lat + dy], 0.001)
      expect(metresBetween({ lat, lon }, { lat: lat + dy, lon: lon + dx })).toBeCloseTo(exactM, 2)
    }),
    { seed: 1, numRuns: 500 },
  )
})
