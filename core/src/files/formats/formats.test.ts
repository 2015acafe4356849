import { gzipSync } from 'fflate'
import { bytesOf, importOne, later, zipOf } from '../../testing/importing'
import { loopPoints } from '../../testing/routes'
import {
  FIT_KIND,
  FIT_SPORT,
  fitFile,
  gpxFile,
  gpxOf,
  kmlFile,
  tcxFile,
} from '../../testing/trackFiles'
import { trackDistanceM } from '../../track/track'
import { readWhole } from '../readWhole'
import { sportListed, sportNamed } from '../sport'

const points = loopPoints({ metres: 1000, everySeconds: 4 })
const [gpx, tcx, fit] = [gpxFile(points), tcxFile(points), fitFile([{ points }])]
const withTimes = (change) => gpx.replace(/<time>(.*?)Z</g, (_, time) => `<time>${change(time)}<`)
const figuresOf = (line) => ({
  startedAt: new Date(line[0].t).toISOString(),
  activeSeconds: (line.at(-1).t - line[0].t) / 1000,
  distanceM: expect.closeTo(trackDistanceM(line), 0),
})

function withDataSize(file, change) {
  const copy = Buffer.from(file)
  copy.writeUInt32LE(copy.readUInt32LE(4) + change, 4)
  return copy
}

test.each([
  ['GPX with a byte-order mark and CRLF', `\uFEFF${gpx.replaceAll('\n', '\r\n')}`],
  ['GPX with padding after it', `${gpx}\0\0\0\n`],
  ['GPX with prefixes', gpx.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns=', 'xmlns:g=')],
  ['GPX with offsets', withTimes((time) => `${time.replace('T07', 'T12')}+05:00`)],
  ['GPX with bare offsets', withTimes((time) => `${time.replace('T07', 'T04')}-0300`)],
  ['GPX with no zone', withTimes((time) => ` ${time.replace('T', ' ')}000\n`)],
  ['GPX with decimal commas', gpx.replace(/(lat|lon)="(\d+)\./g, '$1="$2,')],
  ['GPX with an HTML entity', gpxFile(points, { name: 'A&nbsp;run' })],
  ['gzipped GPX', gzipSync(bytesOf(gpx))],
  ...[1, 3, 512, 10_240].map((zeros) => [
    `gzipped GPX with ${zeros} zeros after it`,
    Buffer.concat([gzipSync(bytesOf(gpx)), Buffer.alloc(zeros)]),
  ]),
  [
    'GPX gzipped in two parts',
    Buffer.concat([gpx.slice(0, 999), gpx.slice(999)].map((part) => gzipSync(bytesOf(part)))),
  ],
  ['KMZ', zipOf({ 'doc.kml': kmlFile(points), 'images/photo.jpg': 'photo' })],
  ['KMZ in a zip', zipOf({ 'Park.kmz': zipOf({ 'doc.kml': kmlFile(points) }) })],
  [
    'KML with its times first, as Google writes it',
    kmlFile(points).replace(
      /<Track>.*<\/Track>/s,
      (track) =>
        `<gx:Track>${track.match(/<when>.*?<\/when>/g).join('')}${track
          .match(/<coord>.*?<\/coord>/g)
          .join('')
          .replaceAll('coord', 'gx:coord')}</gx:Track>`,
    ),
  ],
  ['gzipped TCX with spaces first', gzipSync(bytesOf(`          ${tcx}`), { filename: 'a.tcx' })],
  ['TCX in laps', tcx.replace(/(<Trackpoint><Time>[^<]*:00\.)/g, '</Track></Lap><Lap><Track>$1')],
  ['gzipped FIT', gzipSync(fit)],
  ['FIT with no summary', fitFile([{ points, sport: null }])],
  ['FIT that declares a little too much', withDataSize(fit, 17)],
  ['FIT that was never closed', Buffer.from(fit.slice(0, -5)).fill(0, 4, 8)],
  ['FIT with another chained on', Buffer.concat([fit, fitFile([], FIT_KIND.monitoring)])],
])('%s reads like a clean file', async (_, file) => {
  expect((await importOne(file)).runs).toMatchObject([figuresOf(points)])
})

test.each([
  ['noTimes', gpx.replace(/<time>.*?<\/time>/g, '')],
  ['noTimes', gpxOf('<rte><rtept lat="1" lon="1"/></rte>')],
  ['noTimes', tcx.replaceAll('Activity', 'Course')],
  ['noTimes', fitFile([{ points }], FIT_KIND.course)],
  ['noTrack', gpxOf('<wpt lat="1" lon="1"/>')],
  ['notActivity', fitFile([], FIT_KIND.monitoring)],
  ['empty', ''],
  ['unknownFormat', 'lat,lon\n1,2'],
  ['unknownFormat', '<svg/>'],
  [
    'noTimes',
    '<kml><Placemark><LineString><coordinates>1,1 2,2</coordinates></LineString></Placemark></kml>',
  ],
  ['unknownFormat', Buffer.from(gpx, 'utf16le')],
  ['damaged', gpx.slice(0, 4000)],
  ['damaged', gpx.replace('</ele>', '</time>')],
  ['damaged', gzipSync(bytesOf(gpx)).slice(0, 900)],
  ['damaged', fit.slice(0, 900)],
])('a refusal names its cause: %s', async (reason, file) => {
  expect(await importOne(file)).toMatchObject({ added: 0, reasons: [reason] })
})

test('3 of 100 points with no time are left out and counted', async () => {
  let seen = 0
  const { runs, skippedPoints } = await importOne(
    gpxFile(points.slice(1)).replace(/<time>.*?<\/time>/g, (time) => (++seen % 30 ? time : '')),
  )
  expect([runs[0].points.length, skippedPoints]).toEqual([97, 3])
})

test('points that Apple marks as rough are left out, but still show where to hide', async () => {
  const rough = gpx.replace('</trkpt>', '<extensions><hAcc>65.0</hAcc></extensions></trkpt>')
  const [run] = (await importOne(rough)).runs
  expect([run.points[0].t, run.realEnds[0].lat]).toEqual([points[1].t, points[0].lat])
})

test.each([
  ['Along the canal', gpxFile(points, { name: '<![CDATA[Along the canal]]>' })],
  ['Wet', gpxFile(points, { name: 'Lunch' }).replace('</name>', '</name><desc>Wet</desc>')],
  ['Tom & me', tcxFile(points, { name: 'Tom &amp; me' })],
  [
    'Cañón',
    Buffer.from(gpxFile(points, { name: 'Cañón' }).replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  ],
  ['🌧'.repeat(280), gpxFile(points, { name: '🌧'.repeat(20_000) })],
])('the name or description becomes the note (%#)', async (note, file) => {
  expect((await importOne(file)).runs).toMatchObject([{ note }])
})

test.each([
  [0, gpxFile(points, { creator: 'StravaGPX', type: '1' })],
  [1, gpxFile(points, { creator: 'StravaGPX', type: '9' })],
  [0, gpxFile(points, { creator: 'Runkeeper', name: 'Cycling 6/2/25 9:00 am' })],
  [1, gpxFile(points, { name: 'Along the bike path' })],
  [0, kmlFile(points, { type: 'road biking' })],
  [1, kmlFile(points, { type: 'wheelchair' })],
  [0, tcxFile(points, { type: 'Biking' })],
  [1, tcxFile(points, { type: 'Other' })],
  [0, fitFile([{ points, sport: FIT_SPORT.cycling }])],
  [1, fitFile([{ points, sport: FIT_SPORT.generic }])],
])('each format’s way of naming the sport is heeded (%#)', async (added, file) => {
  expect(await importOne(file)).toMatchObject({ added, notOnFoot: 1 - added })
})

test('sports are known in the words of several apps and languages', () => {
  const onFoot = [
    'Trail Run',
    'trail_running',
    'Hike',
    'Carrera',
    'Course à pied',
    'Lauf',
    'Snowshoe',
  ]
  const other = [
    'E-Bike Ride',
    'Nordic Ski',
    'Skilanglauf',
    'Eislaufen',
    'Bicicleta',
    'Vélo',
    'Football',
  ]
  expect(onFoot.filter((name) => sportNamed(name) !== 'onFoot')).toEqual([])
  expect(other.filter((name) => sportNamed(name) !== 'other')).toEqual([])
  expect([sportNamed('Workout'), sportListed('archery')]).toEqual([undefined, 'other'])
})

test('of a triathlon only the run is added, and any other part can be', async () => {
  const sessions = ['swimming', 'transition', 'cycling', 'transition', 'running'].map(
    (sport, i) => ({
      sport: FIT_SPORT[sport],
      points: later(points, i * 404),
    }),
  )
  const report = await importOne(fitFile(sessions))
  expect(report).toMatchObject({ runs: [figuresOf(sessions[4].points)], notOnFoot: 2 })
  expect(await readWhole(report.leftOut[1], Date.now(), async () => {})).toMatchObject([
    figuresOf(sessions[2].points),
  ])
})

test('a long FIT file with compressed times and developer fields loses no point', async () => {
  const long = loopPoints({ metres: 9000, everySeconds: 1 })
  const seconds = (t) => t / 1000 - 631_065_600
  const bigEndian = (value) => [24, 16, 8, 0].map((shift) => (value >> shift) & 255)
  const place = ({ lat, lon }) =>
    [lat, lon].flatMap((degrees) => bigEndian(Math.round((degrees * 2 ** 31) / 180)))
  const messages = [
    ...[0x40, 0, 1, 0, 20, 3, 253, 4, 0x86, 0, 4, 0x85, 1, 4, 0x85],
    ...[0x61, 0, 1, 0, 20, 2, 0, 4, 0x85, 1, 4, 0x85, 1, 0, 2, 0],
    ...[0, ...bigEndian(seconds(long[0].t)), ...place(long[0])],
    ...long.slice(1).flatMap((point) => [0xa0 | (seconds(point.t) & 31), ...place(point), 7, 7]),
  ]
  const header = [12, 0x20, 0, 0, ...bigEndian(messages.length).reverse(), ...bytesOf('.FIT')]
  const [run] = (await importOne(Uint8Array.from([...header, ...messages, 0, 0]))).runs
  expect(run.points.map(({ t }) => t)).toEqual(long.map(({ t }) => t))
  expect(run).toMatchObject(figuresOf(long))
})
