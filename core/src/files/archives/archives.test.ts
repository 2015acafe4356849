import fc from 'fast-check'
import { deflateSync, gzipSync, Zip, ZipPassThrough } from 'fflate'
import {
  bytesOf,
  importAll,
  importOne,
  importSources,
  later,
  sourceOf,
  zipOf,
} from '../../testing/importing'
import { loopPoints, seededRandom } from '../../testing/routes'
import { FIT_KIND, fitFile, gpxFile, tcxFile } from '../../testing/trackFiles'
import { crc32 } from '../bytes/checksums'
import { inflated } from '../bytes/inflated'
import { Stopped } from '../checkpoint'
import { readWhole } from '../readWhole'

const onDay = (day) => later(loopPoints({ metres: 1000, everySeconds: 4 }), day * 86_400)
const gpxOn = (day) => gpxFile(onDay(day))
const fitOn = (day) => fitFile([{ points: onDay(day) }])
const notesOf = ({ runs }) => runs.map(({ note }) => note)
const MEGABYTE = 2 ** 20

function noise(length) {
  const random = seededRandom(17)
  const words = new Uint32Array(length / 4).map(() => random() * 2 ** 32)
  return new Uint8Array(words.buffer)
}

/** Changes a field of the zip's last directory entry. */
function withEntryField(zip, offset, value) {
  const copy = Buffer.from(zip)
  copy.writeUInt32LE(value, copy.lastIndexOf('PK\x01\x02') + offset)
  return copy
}

test.each([
  ['Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Filename', 'Ride'],
  [
    'Id. de actividad,Fecha,Nombre de la actividad,Tipo de actividad,Descripción,Archivo',
    'Bicicleta',
  ],
])('Strava’s export is read by its index: %s', async (headings, ride) => {
  const manual = '9,,"By hand,\nindoors",Run,,\n'.repeat(3000)
  const report = await importOne(
    zipOf({
      'activities/1.fit.gz': gzipSync(fitOn(1)),
      'activities/2.gpx': gpxOn(2),
      'activities/3.tcx.gz': gzipSync(bytesOf(tcxFile(onDay(3), { type: 'Biking' }))),
      'activities/4.gpx': gpxOn(4).slice(0, 300),
      'activities.csv': `${headings}\n1,,"Easy, again",Run,,activities/1.fit.gz\n${manual}2,,To work,${ride},,activities/2.gpx\n3,,Loop,Walk,"Two\nlines",activities/3.tcx.gz\n`,
      '__MACOSX/activities/._2.gpx': 'attributes',
      'media/photo.jpg': noise(2000),
    }),
  )
  expect(notesOf(report)).toEqual(['Easy, again', 'Two\nlines'])
  expect(report).toMatchObject({
    notOnFoot: 1,
    problems: [{ problem: 'damaged', count: 1, names: ['4.gpx'] }],
  })
})

test('whatever the index lists and is not added is named, by title and day', async () => {
  const row = (day, title, type, file = '') =>
    `"Jun ${day}, 2025, 7:00:00 AM",${title},${type},${file}`
  const { added, leftOut } = await importOne(
    zipOf({
      'activities.csv': [
        'Activity Date,Activity Name,Activity Type,Filename',
        row(3, 'Doubles', 'Badminton', '1.gpx'),
        row(4, 'Circuits', 'Workout', '2.gpx'),
        row(5, 'Treadmill', 'Run'),
        row(6, 'Promenade', 'Wheelchair', '4.gpx'),
        '7 jun 2025,Indoors,Walk,',
      ].join('\n'),
      ...Object.fromEntries([1, 2, 4].map((day) => [`${day}.gpx`, gpxOn(day)])),
    }),
  )
  const at = (day) => Date.UTC(2025, 5, day, 7)
  expect([added, leftOut]).toMatchObject([
    1,
    [
      { reason: 'noRoute', title: 'Treadmill', date: at(5) },
      { reason: 'noRoute', title: 'Indoors', date: '7 jun 2025' },
      { reason: 'otherSport', title: 'Doubles', date: at(3) },
      { reason: 'otherSport', title: 'Circuits', date: at(4) },
    ],
  ])
  expect(await readWhole(leftOut[3], Date.now(), async () => {})).toMatchObject([
    { note: 'Circuits', activeSeconds: 400 },
  ])
})

test('Runkeeper’s index gives sports and notes', async () => {
  const report = await importOne(
    zipOf({
      'cardioActivities.csv':
        'sep=,\r\nActivity Id,Date,Type,Route Name,Notes,GPX File\r\na,,Walking,,Windy,1.gpx\nb,,Cycling,,,2.gpx\r\n',
      '1.gpx': gpxOn(1),
      '2.gpx': gpxOn(2),
    }),
  )
  expect([notesOf(report), report.notOnFoot]).toEqual([['Windy'], 1])
})

test('Garmin’s zips inside a zip are read, and its health files pass in silence', async () => {
  const uploads = zipOf(
    {
      'me_1.fit': fitOn(1),
      'me_2.fit': fitFile([], FIT_KIND.monitoring),
      'large.bin': noise(5 * MEGABYTE),
      'me_3.fit': fitOn(3),
    },
    0,
  )
  const report = await importOne(
    zipOf({
      'DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part1.zip': uploads,
      'DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part2.zip': zipOf({
        'me_4.fit': fitOn(1),
      }),
    }),
  )
  expect(report).toMatchObject({ added: 2, alreadyHere: 1, reasons: [] })
})

test('Apple Health’s workouts give sports, pauses and time zones, from invalid XML', async () => {
  const filler = '<Record type="HKQuantityTypeIdentifierHeartRate" value="70"/>\n'.repeat(537)
  const workout = (type, day, inside = '') => `${filler}
    <Workout workoutActivityType="HKWorkoutActivityType${type}" duration="1" duration="1">${inside}${filler}
      <WorkoutRoute><FileReference path="/workout-routes/route_${day}.gpx"/></WorkoutRoute>
    </Workout>`
  const details = `<MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/>
    <WorkoutEvent type="HKWorkoutEventTypePause" date="2025-06-03 16:01:00 +0900"/>
    <WorkoutEvent type="HKWorkoutEventTypeResume" date="2025-06-03 16:01:40 +0900"/>
    <WorkoutEvent type="HKWorkoutEventTypePause" date="2025-06-03 16:06:40 +0900"/>`
  const report = await importOne(
    zipOf({
      'apple_health_export/workout-routes/route_1.gpx': gpxOn(1),
      'apple_health_export/workout-routes/route_2.gpx': gpxOn(2),
      'apple_health_export/exportación.xml': `<HealthData><Workout workoutActivityType="HKWorkoutActivityTypeYoga"/>${workout('Running', 1, details)}${workout('Cycling', 2, details.replace('Asia/Tokyo', 'Mars/Olympus'))}</HealthData>`,
    }),
  )
  expect(report).toMatchObject({
    runs: [{ activeSeconds: 360, distanceM: expect.closeTo(900, -1.5), timeZone: 'Asia/Tokyo' }],
    leftOut: [{ reason: 'otherSport', title: 'Cycling', timeZone: undefined }],
    reasons: [],
  })
})

test('Google Takeout, whose zip gives sizes after each file, is read', async () => {
  const parts = []
  const zip = new Zip((_, bytes) => parts.push(bytes))
  for (const [day, type] of ['Walking', 'Biking'].entries()) {
    const file = new ZipPassThrough(`Takeout/Fit/Activities/2025-06-0${day}_PT6M40S_${type}.tcx`)
    zip.add(file)
    file.push(bytesOf(tcxFile(onDay(day), { type })), true)
  }
  zip.end()
  expect(await importOne(Buffer.concat(parts))).toMatchObject({ added: 1, notOnFoot: 1 })
})

function zip64Of(name, content, count = 1) {
  const fields = (...pairs) =>
    Buffer.concat(
      pairs.map(([size, value]) => {
        const bytes = Buffer.alloc(size)
        bytes.writeUIntLE(value, 0, Math.min(size, 6))
        return bytes
      }),
    )
  const [path, packed, wide] = [Buffer.from(name), deflateSync(bytesOf(content)), [4, 0xffffffff]]
  const local = Buffer.concat([fields([26, 0x04034b50], [4, path.length]), path, packed])
  const directory = Buffer.concat([
    fields(
      [10, 0x02014b50],
      [6, 8],
      [4, crc32(bytesOf(content))],
      wide,
      wide,
      [2, path.length],
      [12, 28],
      wide,
    ),
    path,
    fields([2, 1], [2, 24], [8, content.length], [8, packed.length], [8, 0]),
  ])
  return Buffer.concat([
    local,
    directory,
    fields([32, 0x06064b50], [8, count], [8, directory.length], [8, local.length]),
    fields([8, 0x07064b50], [12, local.length + directory.length]),
    fields([10, 0x06054b50], [2, 0xffff], wide, wide, [2, 0]),
  ])
}

test('a zip64 archive is read', async () => {
  expect((await importOne(zip64Of('run.gpx', gpxOn(1)))).added).toBe(1)
})

const oneRun = zipOf({ 'run.gpx': gpxOn(1) })
const inZip = (content) => zipOf({ 'inner.zip': content })

test.each([
  ['damaged', oneRun.slice(0, -40)],
  ['damaged', withEntryField(oneRun, 24, 1000)],
  ['lockedArchive', withEntryField(oneRun, 8, 1)],
  ['emptyArchive', zipOf({ 'photo.jpg': noise(400) })],
  ['nestedTooDeep', inZip(inZip(inZip(oneRun)))],
  ['tooManyFiles', zip64Of('run.gpx', gpxOn(1), 20_001)],
  ['tooBig', withEntryField(oneRun, 24, 25 * MEGABYTE + 1)],
])('a refusal names its cause: %s', async (reason, file) => {
  expect(await importOne(file)).toMatchObject({ added: 0, reasons: [reason] })
})

test.each([
  ['archiveTooBig', 'PK', 2048 * MEGABYTE + 1],
  ['tooBig', '<gpx>', 25 * MEGABYTE + 1],
  ['tooBig', Uint8Array.of(0x1f, 0x8b, 8, 2), MEGABYTE],
])('past a limit (%s), next to nothing is read', async (reason, start, size) => {
  const read = jest.fn(async (_offset, _length) => bytesOf(start))
  expect((await importSources([{ name: 'large', size, read }])).reasons).toEqual([reason])
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(1024)
})

test('the files that hold no runs are never read', async () => {
  const source = sourceOf('a.zip', zipOf({ 'film.mp4': noise(MEGABYTE), 'run.gpx': gpxOn(1) }, 0))
  const read = jest.spyOn(source, 'read')
  expect((await importSources([source])).added).toBe(1)
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(MEGABYTE / 10)
})

test('compressed bytes read the same by any ranges', () => {
  const bytes = noise(200_000).map((byte) => byte & 7)
  const packed = sourceOf('', deflateSync(bytes))
  const readsTheSame = async (ranges) => {
    const source = inflated(packed, bytes.length, { checkpoint: async () => {}, spend() {} })
    for (const [at, length] of ranges)
      expect(Buffer.compare(await source.read(at, length), bytes.subarray(at, at + length))).toBe(0)
  }
  const ranges = fc.array(fc.tuple(fc.nat(150_000), fc.nat(50_000)))
  return fc.assert(fc.asyncProperty(ranges, readsTheSame), { seed: 17, numRuns: 20 })
})

test('one report covers several files, and names only the first few bad ones', async () => {
  const bad = Object.fromEntries([...'abcdefg'].map((name) => [name, 'text']))
  expect(await importAll({ ...bad, zip: oneRun, again: fitOn(1), new: fitOn(2) })).toMatchObject({
    added: 2,
    alreadyHere: 1,
    problems: [{ problem: 'unknownFormat', count: 7, names: [...'abcde'] }],
    stopped: false,
  })
})

test('an import that is stopped reports what it had added', async () => {
  const zip = inZip(zipOf({ '1.fit': fitOn(1), '2.fit': fitOn(2), '3.fit': fitOn(3) }))
  let added = 0
  async function checkpoint() {
    if (added === 2) throw new Stopped()
  }
  const report = await importAll({ zip, oneRun }, { checkpoint, add: () => void added++ })
  expect(report).toMatchObject({ added: 2, stopped: true, reasons: [] })
})
