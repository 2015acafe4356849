import fc from 'fast-check'
import { loopPoints, PARK, seededRandom } from '../../testing/routes'
import { metresBetween } from '../../track/track'
import { drawAllRoutesNow, MOST_DRAWN_ROUTES, MOST_DRAWN_VERTICES, RECENT_RUNS } from './allRoutes'
import { nearestRoute } from './nearestRoute'
import { overviewOf } from '../overview'
import { planeAround } from '../plane'

const MADRID = { lat: 40.415, lon: -3.684 }
const TAVEUNI = { lat: -16.8, lon: 179.9999 }

const near = (x, y, origin = PARK) => planeAround(origin).toPlace({ x, y })
const loopAt = (origin, seed = 1) => overviewOf(loopPoints({ origin, seed, everySeconds: 15 }))
const draw = (overviews) =>
  drawAllRoutesNow(Object.keys(overviews), (position) => overviews[position])
const verticesOf = ({ routes }) => routes.flatMap(({ lines }) => lines.flat()).length

test('runs fall into towns, the latest first, and each opens on its own routes', () => {
  const origins = [MADRID, PARK, near(2500, 0, MADRID), TAVEUNI, near(50, 0, TAVEUNI), PARK]
  const { areas, routes } = draw(origins.map(loopAt))
  expect(areas.map(({ runIds }) => runIds.join())).toEqual(['0,2', '1,5', '3,4'])
  expect(routes).toHaveLength(6)
  expect(areas[0].recentPlaces.every((place) => metresBetween(place, MADRID) < 5000)).toBe(true)
})

test('a town opens on its recent runs, not on one from long ago across town', () => {
  const [area] = draw([...Array(RECENT_RUNS).fill(loopAt(PARK)), loopAt(near(5000, 0))]).areas
  expect(area.runIds).toHaveLength(RECENT_RUNS + 1)
  expect(Math.max(...area.recentPlaces.map((place) => metresBetween(place, PARK)))).toBeLessThan(
    1500,
  )
})

test('a town offers a wider view just when older runs lie outside the one that it opens on', () => {
  const areaWith = (origin) => draw([...Array(25).fill(loopAt(PARK)), loopAt(origin)]).areas[0]
  expect(areaWith(near(20, 0)).allPlaces).toBeNull()
  const [southWest, northEast] = areaWith(near(4000, 0)).allPlaces
  expect([southWest.lon <= PARK.lon, northEast.lon >= near(4000, 0).lon]).toEqual([true, true])
})

test('a run whose route is not known yet is passed over', () => {
  expect(draw(['', loopAt(PARK)]).routes.map(({ id }) => id)).toEqual(['1'])
  expect(draw([''])).toEqual({ routes: [], areas: [] })
})

test('among a thousand laps of one park, the one old run elsewhere is still drawn', () => {
  const overviews = Array(1000).fill(loopAt(PARK))
  overviews[900] = loopAt(near(1500, 0))
  const { routes, areas } = draw(overviews)
  expect(routes.map(({ id }) => Number(id))).toEqual([...Array(RECENT_RUNS).keys(), 900])
  expect(areas[0].runIds).toHaveLength(1000)
})

test.each([3000, 3_000_000])('routes scattered over %i m stay within the bounds', (spreadM) => {
  const random = seededRandom(spreadM)
  const all = draw(
    Array.from({ length: 400 }, (_, i) => loopAt(near(random() * spreadM, random() * spreadM), i)),
  )
  expect(all.routes.length).toBeLessThanOrEqual(MOST_DRAWN_ROUTES)
  expect(all.routes.length).toBeGreaterThan(MOST_DRAWN_ROUTES / 3)
  expect(verticesOf(all)).toBeLessThanOrEqual(MOST_DRAWN_VERTICES)
})

test('a tap finds a line within reach anywhere along it, and the newest where two share a street', () => {
  const street = (id, y) => ({ id, lines: [[near(0, y), near(1000, y)]] })
  const routes = [street('newest', 4), street('older', 0), street('next street', 80)]
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1000 }), (x) => {
      const found = [-10, 60, 200].map((y) => nearestRoute(routes, near(x, y), 50)?.id)
      expect(found).toEqual(['newest', 'next street', undefined])
    }),
    { seed: 1 },
  )
  expect(nearestRoute([], PARK, 50)).toBeUndefined()
})
