import { simulateFixes } from '../testing/fixes'
import { loopPoints, recordingOf } from '../testing/routes'
import { metresBetween } from '../track/track'
import { drawRoute, placesOf, spacedMarks } from './drawing'
import { paceRange, paceSeries } from './paceSeries'
import { extentOf, planeAround } from './plane'
import { viewportFor } from './viewport'

const pointsAlong = (legs) =>
  simulateFixes(legs)
    .filter((_, i) => i % 3 === 0)
    .map((fix) => ({ ...fix, segment: 0 }))

test.each([
  ['a long loop', loopPoints({ metres: 54_000, everySeconds: 1 })],
  ['endless laps', pointsAlong([{ seconds: 21_600, speedMps: 2.5, curve: 2.25 }])],
  [
    'thousands of pieces',
    loopPoints({ metres: 54_000 }).map((point, i) => ({ ...point, segment: i >> 2 })),
  ],
])('six hours of %s draw at most 1,500 vertices', (_, points) => {
  const drawing = drawRoute(points, 'km')
  expect(placesOf(drawing).length).toBeLessThanOrEqual(1502)
  expect(drawing.lines.flat().length).toBeGreaterThan(100)
  expect(drawing.marks.length).toBeLessThanOrEqual(12)
})

test('a tunnel is dashed, a pause is blank, and a rest is neither', () => {
  const points = loopPoints()
  const tunnel = drawRoute([...points.slice(0, 100), ...points.slice(160)], 'km')
  expect([tunnel.lines.length, tunnel.gaps]).toEqual([2, [[points[99], points[160]]]])
  const paused = drawRoute(
    [...points.slice(0, 100), ...points.slice(160).map((point) => ({ ...point, segment: 1 }))],
    'km',
  )
  expect([paused.lines.length, paused.gaps]).toEqual([2, []])
  const rested = drawRoute(
    points.map((point, i) => (i < 100 ? point : { ...point, t: point.t + 90_000 })),
    'km',
  )
  expect([rested.lines.length, rested.gaps]).toEqual([1, []])
})

test('marks fall on whole kilometres or miles', () => {
  const points = pointsAlong([{ seconds: 1400, speedMps: 2.5 }])
  const marksM = (units) =>
    drawRoute(points, units).marks.map(({ place, count }) => [
      count,
      metresBetween(points[0], place),
    ])
  expect(marksM('km')).toEqual(
    [1, 2, 3].map((count) => [count, expect.closeTo(count * 1000, -1.5)]),
  )
  expect(marksM('mi')).toEqual([1, 2].map((count) => [count, expect.closeTo(count * 1609, -1.5)]))
})

test('no points, one point and longitude 180 all draw sensibly', () => {
  const across = loopPoints({ origin: { lat: -16.8, lon: 179.9999 } })
  expect(placesOf(drawRoute([], 'km'))).toEqual([])
  expect(drawRoute(across.slice(0, 1), 'km')).toMatchObject({
    lines: [],
    ends: { start: across[0] },
  })
  expect(new Set(across.map(({ lon }) => Math.sign(lon))).size).toBe(2)
  expect(
    extentOf(placesOf(drawRoute(across, 'km')).map(planeAround(across[0]).toOffset)).width,
  ).toBeLessThan(1200)
})

test('the pace graph shows walk and jog stretches, and breaks at a pause', () => {
  const points = pointsAlong([
    { seconds: 120, speedMps: 1.25 },
    { seconds: 120, speedMps: 2.5 },
    { seconds: 240, speedMps: 1.25 },
  ])
  const [from, to] = [points[100].t, points[120].t]
  const kept = points
    .filter(({ t }) => t <= from || t >= to)
    .map((point) => ({ ...point, segment: Number(point.t >= to) }))
  const lines = paceSeries({ ...recordingOf(kept), pauses: [{ from, to }] })
  const paceAt = (seconds) =>
    lines[0].find(({ activeSeconds }) => activeSeconds >= seconds).secPerKm
  expect([paceAt(60), paceAt(180)]).toEqual([expect.closeTo(800, -2.2), expect.closeTo(400, -2)])
  expect(lines.map((line) => [line[0].activeSeconds, line.at(-1).activeSeconds])).toEqual([
    [0, 300],
    [300, 420],
  ])
})

test.each([20, 35, 60, 600])('a wait of %i seconds leaves the graph its scale', (seconds) => {
  const jog = { seconds: 300, speedMps: 2.5 }
  const moving = loopPoints({ metres: 2 * jog.seconds * jog.speedMps })
  const points = moving.map((point, i) =>
    i < 150 ? point : { ...point, t: point.t + seconds * 1000 },
  )
  const { least, most } = paceRange(paceSeries(recordingOf(points)))
  expect(least).toBeGreaterThan(300)
  expect(most).toBeLessThan(seconds < 60 ? 820 : 520)
})

test('on an out-and-back, no mark covers another or the start', () => {
  const out = pointsAlong([{ seconds: 1205, speedMps: 2.5 }])
  const back = [...out]
    .reverse()
    .map((point, i) => ({ ...point, t: out.at(-1).t + 3000 * (i + 1) }))
  const drawing = drawRoute([...out, ...back], 'km')
  const countsWith = (roomM) => spacedMarks(drawing, roomM).map(({ count }) => count)
  expect([countsWith(200), countsWith(1)]).toEqual([
    [1, 2, 3],
    [1, 2, 3, 4, 5, 6],
  ])
})

test('a fitted route leaves the room that is asked for at the right and the bottom', () => {
  const { toPlace } = planeAround(loopPoints()[0])
  const corners = [toPlace({ x: 0, y: 1000 }), toPlace({ x: 1000, y: 0 })]
  const view = viewportFor(corners, { width: 320, height: 330 }, 36, { right: 20, bottom: 30 })
  const near = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) })
  expect(corners.map(view.toPixel)).toEqual([near(36, 36), near(264, 264)])
})
