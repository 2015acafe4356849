import { loopPoints } from '@relaxed/core/testing/routes'
import { encodeTrack } from '@relaxed/core/track/trackCodec'
import { buildSync } from 'esbuild'
import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { gzipSync } from 'node:zlib'
import { Refusal } from '../refusal'
import { jsonCounter } from '../security/jsonBody'
import { startApi } from '../testing/harness'
import { editOf, packedUploadOf, uploadOf } from '../testing/uploads'
import { readUpload } from './readUpload'
import { uploadReader } from './uploadReader'

const GZIP = { 'content-type': 'application/json', 'content-encoding': 'gzip' }
const bytesOf = (body) => Buffer.from(JSON.stringify(body))
const streamOf = (body) => Readable.from([bytesOf(body)])
const repeated = (item, count) => `[${`${item},`.repeat(count)}${item}]`

test('packed points and a list make the same run, and either can be read back', async () => {
  const runner = await (await startApi()).signIn()
  const [list, packed] = [uploadOf(), packedUploadOf()]
  const [first, second] = [randomUUID(), randomUUID()]
  const saved = await runner.ok(`PUT /runs/${first}`, list)
  expect(await runner.ok(`PUT /runs/${second}`, packed)).toEqual({ ...saved, id: second })
  expect((await runner.ok(`GET /runs/${second}`)).points).toEqual(list.points)
  expect((await runner.ok(`GET /runs/${first}?points=packed`)).points).toBe(packed.points)
})

const withPoint = (changes) =>
  packedUploadOf(loopPoints().map((point, i) => (i === 5 ? { ...point, ...changes } : point)))

test.each([
  [withPoint({ lat: 91 }), /impossible/],
  [withPoint({ accuracyM: -1 }), /impossible/],
  [packedUploadOf(loopPoints().map((point) => ({ ...point, segment: 2 ** 31 }))), /impossible/],
  [packedUploadOf([...Array(600).fill(loopPoints()[0]), ...loopPoints()]), /repeated/],
  [withPoint({ accuracyM: 31 }), /30 m/],
  [withPoint({ lat: 52.6 }), /8 m\/s/],
  [{ ...uploadOf(), points: '' }, /damaged/],
  [{ ...uploadOf(), points: 'AYCA' }, /damaged/],
  [{ ...uploadOf(), points: 7 }, /points/],
  [{ ...uploadOf(), points: `AQAA${'A'.repeat(12e6)}` }, /100,000 points/],
])('bad packed upload %# is refused by name', (body, message) => {
  expect(() => readUpload(bytesOf(body))).toThrow(message)
})

test('damaged packed points are refused or keep the rules, and never crash', () => {
  const whole = encodeTrack(loopPoints({ metres: 300 }))
  fc.assert(
    fc.property(fc.nat(whole.length - 1), fc.uint8Array({ maxLength: 12 }), (at, noise) => {
      const points = Buffer.concat([whole.slice(0, at), noise, whole.slice(at)]).toString('base64')
      try {
        const { distanceM } = readUpload(bytesOf({ ...uploadOf(), points })).track.figures
        expect(distanceM).toBeGreaterThanOrEqual(0)
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal)
      }
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('an edit leaves the route unread, and one for a run that is not there asks for points', async () => {
  const { startGroup, api } = await startApi()
  const { member, detail } = await startGroup()
  const { id, upload, saved } = await member.run({}, { visibility: 'private' })
  await api.db
    .updateTable('tracks')
    .set({ points: Buffer.from('not points') })
    .execute()
  const edit = editOf(upload, { note: 'Windy', visibility: 'groups' })
  expect(await member.ok(`PUT /runs/${id}`, edit)).toEqual({
    ...saved,
    ...{ note: 'Windy', visibility: 'groups', updatedAt: edit.updatedAt },
    editCounts: { note: { server: 1 }, visibility: { server: 1 } },
  })
  expect((await detail()).runs[0].shape).toHaveLength(1)
  expect((await member.call(`PUT /runs/${randomUUID()}`, edit)).body.code).toBe('points_required')
})

test.each(['{}', '[]', '0', '""'])('a body of millions of %s is refused unparsed', async (item) => {
  const runner = await (await startApi()).signIn()
  const parse = jest.spyOn(JSON, 'parse')
  for (const [route, field, count, message] of [
    [`PUT /runs/${randomUUID()}`, 'points', 5e6, /100,000 points/],
    ['PUT /me/badges', 'badges', 3e5, /5,000 values/],
  ]) {
    const body = gzipSync(`{"${field}":${repeated(item, count)}}`)
    expect(await runner.call(route, body, GZIP)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(message) },
    })
  }
  expect(parse.mock.calls.filter(([text]) => text.length > 1e5)).toHaveLength(0)
  parse.mockRestore()
})

test.each(['1', '{}'])('a great many editCounts keys of %s are refused unparsed', async (value) => {
  const runner = await (await startApi()).signIn()
  const keys = Array.from({ length: 150_000 }, (_, i) => `"-${i}":${value}`)
  const parse = jest.spyOn(JSON, 'parse')
  const body = gzipSync(`{"editCounts":{"note":{${keys}}}}`)
  expect(await runner.call(`PUT /runs/${randomUUID()}`, body, GZIP)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/1,000 fields/) },
  })
  expect(parse.mock.calls.filter(([text]) => text.length > 1e5)).toHaveLength(0)
  parse.mockRestore()
})

test('brackets and commas inside text are not counted, wherever the chunks end', () => {
  function isWithin(value, at) {
    const [count, bytes] = [jsonCounter({ containers: 1, values: 0 }), bytesOf(value)]
    return !count(bytes.subarray(0, at)) && !count(bytes.subarray(at))
  }
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'"\\,[{é') }), fc.nat(20), (text, at) => {
      expect([isWithin([text], at), isWithin([text, 1], at)]).toEqual([true, false])
    }),
    { seed: 1 },
  )
})

test('a list is read no further than its first bad point', () => {
  const { runUploadSchema } = require('@relaxed/core/schemas/sync')
  const { error } = runUploadSchema.safeParse({ ...uploadOf(), points: Array(100_000).fill({}) })
  expect(JSON.stringify(error.issues)).not.toMatch(/\[1,|,1,/)
  expect(JSON.stringify(error.issues).length).toBeLessThan(2000)
})

test('a large upload is read on another thread, with the same result or refusal', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'relaxed-worker-'))
  const outfile = join(folder, 'worker.cjs')
  buildSync({
    entryPoints: [join(__dirname, 'worker.ts')],
    outfile,
    bundle: true,
    platform: 'node',
  })
  const read = uploadReader(outfile)
  const long = uploadOf(loopPoints({ metres: 40_000 }))
  const [refused, accepted] = await Promise.allSettled([
    read(streamOf({ ...long, visibility: 'public' })),
    read(streamOf(long)),
  ])
  rmSync(folder, { recursive: true })
  expect(refused.reason).toMatchObject({ status: 400, message: expect.stringMatching(/^visib/) })
  expect(JSON.stringify(accepted.value)).toBe(JSON.stringify(readUpload(bytesOf(long))))
})

test('a thread that exits fails only its own upload, and the next gets a new one', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'relaxed-worker-'))
  const file = join(folder, 'worker.cjs')
  const read = uploadReader(file)
  // Few bytes, but too many points for the main thread.
  const long = packedUploadOf(loopPoints({ metres: 50_000, everySeconds: 1 }))
  writeFileSync(file, 'process.exit()')
  await expect(read(streamOf(long))).rejects.toMatchObject({ status: 503 })
  writeFileSync(file, `require('node:worker_threads').parentPort.postMessage({ upload: 'read' })`)
  await expect(read(streamOf(long))).resolves.toBe('read')
  rmSync(folder, { recursive: true })
})

test('large uploads that arrive together are turned away past the memory for them', async () => {
  const long = uploadOf(loopPoints({ metres: 40_000 }))
  const read = uploadReader(undefined, 1.5 * bytesOf(long).length)
  const outcomes = await Promise.allSettled(
    [long, long, uploadOf()].map((run) => read(streamOf(run))),
  )
  expect(outcomes.map(({ reason }) => reason?.status)).toEqual([undefined, 503, undefined])
  await expect(read(streamOf(long))).resolves.toHaveProperty('track')
})
