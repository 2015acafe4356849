import fc from 'fast-check'
import { checkTrack } from '../checkTrack'
import { moved } from '../testing/fixes'
import { loopPoints, MONDAY_MORNING, recordingOf } from '../testing/routes'
import { trackDistanceM } from '../track'
import { exportGpx } from './exportGpx'
import { GPX_PROBLEMS } from './gpxError'
import { checkGpxSize, importGpx } from './importGpx'

const read = (xml) => importGpx(xml, MONDAY_MORNING + 86_400_000)
const write = (points, note = null) => exportGpx({ ...recordingOf(points), note }, points)
const points = loopPoints({ metres: 990, everySeconds: 4 })
const clean = write(points)
const withTimes = (change) => clean.replace(/<time>(.*?)Z</g, (_, time) => `<time>${change(time)}<`)

test('a run with two pauses comes back with the same points, distance and note', () => {
  const paused = points.map((point, i) => ({ ...point, segment: Math.floor(i / 40) }))
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom('</desc><trk>', '&amp; &#60; ]]>', '007', 'a\nb'),
      ),
      (text) => {
        const note = `.${text}.`
        expect(read(write(paused, note)).runs).toMatchObject([
          { points: paused, distanceM: trackDistanceM(paused), note, activeSeconds: 388 },
        ])
      },
    ),
    { seed: 1, numRuns: 40 },
  )
  expect(write(paused, 'bell\u0007')).toContain('<desc>bell</desc>')
})

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
  ['a blank line first', `\n${clean}`],
  [
    'namespace prefixes',
    clean.replace(/<(\/?)(?!relaxed|\?)(\w)/g, '<$1g:$2').replace('xmlns=', 'xmlns:g='),
  ],
  ['time offsets', withTimes((time) => `${time.replace('T07', 'T12').replace('.000', '')}+05:00`)],
  ['offsets with no colon', withTimes((time) => `${time.replace('T07', 'T04')}-0300`)],
  ['times with no zone', withTimes((time) => time.replace('T', ' '))],
  [
    'GPX 1.0 with no accuracy',
    clean.replace('version="1.1"', "version='1.0'").replace(/<extensions>[^]*?<\/extensions>/g, ''),
  ],
  ['decimal commas', clean.replace(/(lat|lon)="(\d+)\./g, '$1="$2,')],
  ['each point twice', clean.replace(/<trkpt[^]*?<\/trkpt>/g, '$&$&')],
])('a file with %s reads like a clean one', (_, xml) => {
  expect(xml).not.toBe(clean)
  expect(read(xml).runs).toMatchObject([
    {
      startedAt: '2025-06-02T07:00:00.000Z',
      activeSeconds: 396,
      distanceM: trackDistanceM(points),
    },
  ])
})

test('tracks close in time are one run, and those on other days are separate', () => {
  const trackAfter = (minutes) =>
    /<trk>[^]*<\/trk>/.exec(
      write(points.map((point) => ({ ...point, t: point.t + minutes * 60_000 }))),
    )[0]
  const { runs } = read(`<gpx>${[1440, 0, 10].map(trackAfter).join('')}</gpx>`)
  expect(runs.map(({ activeSeconds }) => activeSeconds)).toEqual([792, 396])
})

test('3 of 100 points with no time are left out and counted', () => {
  let seen = 0
  const { runs, skippedPoints } = read(
    clean.replace(/(<trkpt[^>]*>\s*)<time>.*?<\/time>/g, (whole, open) =>
      ++seen % 30 ? whole : open,
    ),
  )
  expect([runs[0].points.length, skippedPoints]).toEqual([97, 3])
})

test.each([
  ['a far first point', (point, i) => (i ? point : moved(point, 2000))],
  ['a spike', (point, i) => (i === 50 ? moved(point, 500) : point)],
  ['a jump that persists', (point, i) => (i < 50 ? point : moved(point, 3000))],
])('%s is not counted', (_, spoil) => {
  const [run] = read(write(points.map(spoil))).runs
  expect(checkTrack(run.points).distanceM).toBeCloseTo(985, -1.2)
})

test.each([
  ['noTimes', clean.replace(/<time>.*?<\/time>/g, '')],
  ['noTimes', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
  ['noTrack', '<gpx><wpt lat="1" lon="1"/></gpx>'],
  ['notGpx', ''],
  ['notGpx', '<TrainingCenterDatabase/>'],
  ['damaged', clean.slice(0, 4000)],
  ['tooShort', write(points.slice(0, 10))],
  ['inFuture', clean.replaceAll('2025-', '2026-')],
])('a refusal names its cause: %s', (problem, xml) => {
  expect(() => read(xml)).toThrow(GPX_PROBLEMS[problem])
})

test('the size limit is 25 MB', () => {
  expect(() => checkGpxSize(25 * 2 ** 20)).not.toThrow()
  expect(() => checkGpxSize(25 * 2 ** 20 + 1)).toThrow('25 MB')
})
