import fc from 'fast-check'
import { crc32 as zlibCrc32, gzipSync } from 'node:zlib'
import { bytesOf, importAll, importOne, later, zipOf } from '../testing/importing'
import { loopPoints } from '../testing/routes'
import { fitFile, gpxFile, kmlFile, tcxFile } from '../testing/trackFiles'
import { crc32 } from './bytes/checksums'
import { FILE_PROBLEMS } from './fileError'

const MEGABYTE = 2 ** 20
const points = loopPoints({ metres: 400, everySeconds: 8 })
const [gpx, fit] = [bytesOf(gpxFile(points)), fitFile([{ points }])]
const goodRun = gpxFile(later(points, 86_400))

/** Work is counted in checkpoints, each of which follows a small and bounded amount of it. */
async function importCounting(files) {
  let work = 0
  const report = await importAll(files, { checkpoint: async () => void work++ })
  return { ...report, work }
}

test('the checksum is zlib’s, also when taken in parts', () => {
  expect(crc32(gpx.subarray(99), crc32(gpx.subarray(0, 99)))).toBe(zlibCrc32(gpx))
})

test.each([
  ['FIT', fit],
  ['gzip', gzipSync(gpx)],
  ['zip', zipOf({ 'run.gpx': gpx })],
  ['uncompressed zip', zipOf({ 'run.gpx': gpx }, 0)],
])('one flipped bit in a %s file never changes the run', async (_, file) => {
  const { runs } = await importOne(file)
  const stride = 2 * Math.floor(file.length / 100) + 1
  const reasons = []
  for (let bit = 0; bit < 8 * file.length; bit += stride) {
    const copy = Uint8Array.from(file)
    copy[bit >> 3] ^= 1 << (bit & 7)
    const report = await importOne(copy)
    if (report.added) expect(report.runs).toEqual(runs)
    else reasons.push(report.reasons[0])
  }
  // The rest are in the few bytes that say what kind of file it is.
  expect(reasons.filter((reason) => reason === 'damaged').length / reasons.length).toBeGreaterThan(
    0.95,
  )
})

const filled = (start, part, size) =>
  Buffer.concat([Buffer.from(start), Buffer.alloc(size - (size % part.length), Buffer.from(part))])
const fitStart = (...fields) => [
  12,
  0x20,
  0,
  0,
  0,
  0,
  0,
  0,
  ...bytesOf('.FIT'),
  0x40,
  0,
  0,
  20,
  0,
  fields.length / 3,
  ...fields,
]
const JUNK = {
  'nested elements': ['<gpx>', '<a>'],
  'empty elements': ['<gpx>', '<a/>'],
  'empty points': ['<gpx><trk>', '<trkpt/>'],
  'empty tracks': ['<gpx>', '<trk></trk>'],
  'unknown entities': ['<gpx>', '&x;'],
  NULs: ['<gpx>', '\0'],
  'one endless text': ['<gpx>', 'text'],
  'endless attributes': ['<gpx', ' a=""'],
  'empty FIT records': [fitStart(), [0]],
  'FIT records of one byte': [fitStart(3, 1, 2), [0, 60]],
}

describe.each(Object.entries(JUNK))('24 MB of %s', (_, [start, part]) => {
  test('is refused early, packed or not, and the next file is imported', async () => {
    const junk = filled(start, part, 24 * MEGABYTE)
    const packed = gzipSync(junk, { level: 4 })
    const padded = Buffer.concat([packed, Buffer.alloc(8)])
    for (const bad of [junk, packed, padded]) {
      const { added, reasons, work } = await importCounting({ bad, goodRun })
      expect([added, reasons]).toEqual([1, [expect.stringMatching(/overloaded|tooManyPoints/)]])
      // Reading it all would take 768.
      expect(work).toBeLessThan(200)
    }
  })
})

test('zips of zips of such files are refused early, and the files beside them are imported', async () => {
  const packed = gzipSync(filled('<gpx>', '<a/>', 24 * MEGABYTE))
  const copies = (content, extension, count) =>
    Object.fromEntries(Array.from({ length: count }, (_, i) => [`${i}.${extension}`, content]))
  for (const bomb of [packed, Buffer.concat([packed, Buffer.alloc(8)])]) {
    const inner = zipOf({ ...copies(bomb, 'gpx.gz', 20) })
    const middle = zipOf(copies(inner, 'zip', 50))
    const { added, reasons, work } = await importCounting({
      zip: zipOf({ ...copies(middle, 'zip', 50), 'run.gpx': goodRun }),
    })
    expect([added, reasons]).toEqual([1, ['overloaded']])
    expect(work).toBeLessThan(50_000)
  }
})

test('a gzip header that never ends is refused early', async () => {
  const { reasons, work } = await importCounting({
    bad: filled([0x1f, 0x8b, 8, 8], 'name', 8 * MEGABYTE).fill(0, 8 * MEGABYTE),
  })
  expect([reasons, work < 50]).toEqual([['damaged'], true])
})

test('a file of nothing but pauses is refused', async () => {
  const hourly = Array.from({ length: 20_100 }, (_, i) => later(points.slice(0, 1), -4000 * i)[0])
  expect((await importOne(gpxFile(hourly))).reasons).toEqual(['overloaded'])
})

test('a day’s recording on one spot, which packs very small, is still read', async () => {
  const still = Array.from({ length: 20_000 }, (_, i) => later(points.slice(-1), i + 1)[0])
  const sensors = `<Extensions>${'<Speed>0.000</Speed>'.repeat(20)}</Extensions></Trackpoint>`
  const tcx = tcxFile([...points, ...still]).replaceAll('</Trackpoint>', sensors)
  expect((await importOne(gzipSync(tcx))).added).toBe(1)
})

const position = fc.nat()
const mutation = fc.oneof(
  fc.tuple(position, fc.nat(255)).map(
    ([at, value]) =>
      (bytes) =>
        Buffer.from(bytes).fill(value, at % bytes.length, (at % bytes.length) + 1),
  ),
  position.map((at) => (bytes) => bytes.subarray(0, 1 + (at % bytes.length))),
  fc.tuple(position, fc.nat(300), fc.nat(300)).map(([seed, length, times]) => (bytes) => {
    const [at, end] = [seed % bytes.length, (seed % bytes.length) + length]
    return Buffer.concat([
      bytes.subarray(0, at + 1),
      ...Array(times).fill(bytes.subarray(at, end)),
      bytes.subarray(end),
    ])
  }),
  fc.constant((bytes) => gzipSync(bytes)),
  fc
    .constantFrom('a.gpx', 'a.fit.gz', 'a.kmz', 'activities.csv', 'zones.json')
    .map((name) => (bytes) => zipOf({ [name]: bytes, 'runs.csv': '' })),
)

test('a file that is spoiled and packed in any way gets a result or a named refusal, for bounded work', () => {
  const files = [gpx, fit, bytesOf(tcxFile(points)), bytesOf(kmlFile(points))]
  async function isAccountedFor(file, mutations) {
    const spoiled = mutations.reduce((bytes, mutate) => mutate(bytes), file)
    const heapBefore = process.memoryUsage().heapUsed
    const { added, leftOut, reasons, work } = await importCounting({ spoiled })
    expect(added + leftOut.length + reasons.length).toBeGreaterThan(0)
    expect(reasons.filter((reason) => !FILE_PROBLEMS[reason])).toEqual([])
    expect(work).toBeLessThan(1000)
    expect(process.memoryUsage().heapUsed - heapBefore).toBeLessThan(64 * MEGABYTE)
  }
  const mutations = fc.array(mutation, { minLength: 1, maxLength: 4 })
  return fc.assert(fc.asyncProperty(fc.constantFrom(...files), mutations, isAccountedFor), {
    seed: 17,
    numRuns: 600,
  })
})
