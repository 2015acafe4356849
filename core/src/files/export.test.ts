import fc from 'fast-check'
import { strFromU8, unzipSync } from 'fflate'
import Papa from 'papaparse'
import { overviewOf } from '../route/overview'
import { importOne, later } from '../testing/importing'
import { loopPoints, recordingOf } from '../testing/routes'
import { exportArchive } from './exportArchive'
import { gpxParts } from './gpxParts'

const exportGpx = (run, line) => [...gpxParts(run, line)].join('')
const points = loopPoints({ metres: 1000, everySeconds: 4 })
const runOf = (line, more) => ({
  ...recordingOf(line),
  ...{ calories: 61, steps: 1234, note: null, visibility: 'private', zones: [], overview: '' },
  ...more,
})
const portable = ({ id, visibility, overview, zones, ...rest }) => rest

async function archiveOf(runs) {
  const parts = []
  await exportArchive(
    runs,
    { profile: { displayName: 'Ana' } },
    {
      pointsOf: async (run) => run.points,
      write: (bytes) => parts.push(bytes),
      checkpoint: async () => {},
    },
  )
  return Buffer.concat(parts)
}

test('a run comes back with the same points, figures and note, however long it stood', () => {
  const notes = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('</desc><trk>', '&amp; &#60; ]]>', '007', 'a\r\nb'),
  )
  const comesBack = async (text, stood, pausedSeconds) => {
    const resumed = later(points.slice(50), stood + pausedSeconds)
    const line = [...points.slice(0, 50), ...resumed.map((point) => ({ ...point, segment: 1 }))]
    const from = points[49].t + stood * 1000
    const run = runOf(line, {
      note: `.${text}.`,
      endedAt: new Date(line.at(-1).t + stood * 1000).toISOString(),
      pauses: [{ from, to: from + pausedSeconds * 1000 }],
      activeSeconds: 400 + 2 * stood,
      timeZone: 'Asia/Tokyo',
    })
    expect((await importOne(exportGpx(run, line))).runs).toEqual([portable(run)])
  }
  return fc.assert(fc.asyncProperty(notes, fc.nat(900), fc.nat(9000), comesBack), {
    seed: 17,
    numRuns: 40,
  })
})

test('what XML cannot hold is left out of a note', () => {
  expect(exportGpx(runOf(points, { note: 'bell\u0007' }), points)).toContain('<desc>bell</desc>')
})

test.each([
  ['cut short', exportGpx(runOf(points), points.slice(0, 51)), 200],
  [
    'moved to another day',
    exportGpx(runOf(points, { activeSeconds: 1 }), later(points, 86_400)),
    400,
  ],
  ['given other figures', exportGpx(runOf(points, { activeSeconds: 9000 }), points), 400],
])('an export that was %s elsewhere is measured afresh', async (_, file, activeSeconds) => {
  expect((await importOne(file)).runs).toMatchObject([{ activeSeconds, steps: null }])
})

test('an export of release 1.0.0 keeps its note, its pauses and its time at a crossing', async () => {
  const line = [...points.slice(0, 30), ...later(points.slice(30), 90)]
  const segment = (part) =>
    `<trkseg>${part.map(({ t, lat, lon }) => `\n  <trkpt lat="${lat}" lon="${lon}">\n    <time>${new Date(t).toISOString()}</time>\n    <extensions>\n      <relaxed:hAcc>5</relaxed:hAcc>\n    </extensions>\n  </trkpt>`).join('')}</trkseg>`
  const file = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Relaxed Running Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:relaxed="urn:relaxed-running-tracker:gpx:1">
  <metadata><time>2025-06-02T07:00:00.000Z</time></metadata>
  <trk><desc>Tom &amp; me</desc><type>running</type>${segment(line.slice(0, 60))}${segment(line.slice(60))}</trk>
</gpx>`
  expect((await importOne(file)).runs).toMatchObject([
    {
      note: 'Tom & me',
      activeSeconds: 486,
      points: line.map((point, i) => ({ ...point, segment: Number(i >= 60) })),
    },
  ])
})

test('the zip of everything imports back to the same runs, even minutes apart', async () => {
  const runs = [0, 600, 86_400].map((seconds) =>
    runOf(later(points, seconds), { note: `=${seconds}` }),
  )
  const zip = await archiveOf(runs)
  expect(Object.keys(unzipSync(zip))).toEqual([
    ...['runs/run-2025-06-02.gpx', 'runs/run-2025-06-02.2.gpx', 'runs/run-2025-06-03.gpx'],
    ...['runs.csv', 'zones.json', 'profile.json'],
  ])
  expect(await importOne(zip)).toMatchObject({ runs: runs.map(portable), reasons: [] })
})

test('a zone that only a run with no route lists goes to one that passes through it', async () => {
  const zones = [{ lat: points[100].lat, lon: points[100].lon, radiusM: 300 }]
  const zip = await archiveOf([
    runOf(points, { points: null, zones }),
    runOf(later(points, 86_400), { overview: overviewOf(points) }),
  ])
  expect((await importOne(zip)).runs).toMatchObject([{ zones }])
})

test('a GPX file by itself tells of no zone, since a trim may have been meant to hide one', () => {
  const zones = [{ lat: 12.345, lon: 54.321, radiusM: 300 }]
  expect(exportGpx(runOf(points, { zones }), points)).not.toContain('12.345')
})

test.each([
  ['=HYPERLINK("x")\nmore', `'=HYPERLINK("x")\nmore`],
  ['@home', "'@home"],
  ['-5 degrees', "'-5 degrees"],
  ['3/4', "'3/4"],
  ['TRUE', "'TRUE"],
  ['6:30 pm', "'6:30 pm"],
  ['1e5', "'1e5"],
  ['5k, "easy"; año', '5k, "easy"; año'],
])('in the CSV the note %j stays text', async (note, cell) => {
  const csv = unzipSync(await archiveOf([runOf(points, { note, points: null })]))['runs.csv']
  expect([...csv.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
  expect(Papa.parse(strFromU8(csv)).data[1]).toEqual([
    ...['2025-06-02', '09:00', 'Europe/Berlin', '1000', '400', '61', '1234', 'private'],
    ...[cell, ''],
  ])
})
