import { loopPoints, PARK } from '@relaxed/core/testing/routes'
import { metresBetween } from '@relaxed/core/track/track'
import { randomUUID } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { startApi } from '../../testing/harness'
import { editOf, uploadOf } from '../../testing/uploads'

async function start() {
  const server = await startApi()
  return { ...server, runner: await server.signIn(), path: `/runs/${randomUUID()}` }
}

test('a run comes back whole, once, with the distance that its points give', async () => {
  const { runner, path } = await start()
  const note = `'); drop table runs; -- <b>á</b> ${'🏃'.repeat(240)}`
  const upload = uploadOf(loopPoints(), { distanceM: 42_195, note })
  await Promise.all([runner.ok(`PUT ${path}`, upload), runner.ok(`PUT ${path}`, upload)])
  const run = await runner.ok(`GET ${path}`)
  expect(run).toMatchObject({
    note,
    points: upload.points,
    startedAt: upload.startedAt,
    timeZone: 'UTC',
  })
  expect(run.distanceM).toBeCloseTo(3000, 0)
  const { runs } = await runner.ok('GET /runs')
  expect(runs).toEqual([{ ...run, points: undefined }])
  expect(run.thumbnail).toMatch(/^M\d+ \d+L/)
})

test('a replayed upload, or an edit of another version, changes nothing', async () => {
  const { runner } = await start()
  const { id, upload } = await runner.run()
  const madePrivate = editOf(upload, { visibility: 'private' })
  await runner.ok(`PUT /runs/${id}`, madePrivate)
  expect((await runner.ok(`PUT /runs/${id}`, upload)).visibility).toBe('private')
  const fromOldVersion = editOf(madePrivate, {
    visibility: 'groups',
    baseUpdatedAt: upload.updatedAt,
  })
  expect((await runner.ok(`PUT /runs/${id}`, fromOldVersion)).visibility).toBe('private')
  expect((await runner.ok(`GET /runs/${id}`)).points).toEqual(upload.points)
})

test('a deleted run leaves no points and never returns, even if the delete came first', async () => {
  const { runner, dump, path } = await start()
  const { id, upload } = await runner.run()
  await runner.ok(`DELETE /runs/${id}`)
  await runner.ok(`DELETE ${path}`)
  for (const gone of [`/runs/${id}`, path]) {
    expect(
      (await runner.call(`PUT ${gone}`, { ...editOf(upload), points: upload.points })).status,
    ).toBe(410)
    expect((await runner.call(`GET ${gone}`)).status).toBe(404)
  }
  expect(await dump()).toMatchObject({ runs: [], tracks: [], zones: [] })
  expect((await runner.ok('GET /runs')).deleted).toEqual([id, path.slice(6)])
})

test('changes come in pages, and a cursor gives only what is newer', async () => {
  const { runner } = await start()
  const ids = []
  for (let i = 0; i < 205; i++) ids.push((await runner.run({ metres: 300 })).id)
  const first = await runner.ok('GET /runs')
  const second = await runner.ok(`GET /runs?cursor=${first.cursor}`)
  expect([first.more, second.more]).toEqual([true, false])
  expect([...first.runs, ...second.runs].map(({ id }) => id)).toEqual(ids)
  await runner.ok(`DELETE /runs/${ids[0]}`)
  expect(await runner.ok(`GET /runs?cursor=${second.cursor}`)).toMatchObject({
    runs: [],
    deleted: [ids[0]],
  })
})

test('the server makes a missing zone, reuses it, and drops it with its last run', async () => {
  const { runner, dump } = await start()
  const [first, second] = [await runner.run(), await runner.run({ seed: 2 })]
  expect(first.saved.zones).toHaveLength(1)
  expect(second.saved.zones).toEqual(first.saved.zones)
  expect(metresBetween(first.saved.zones[0], PARK)).toBeGreaterThan(0)
  await runner.ok(`DELETE /runs/${first.id}`)
  expect((await dump()).zones).toHaveLength(1)
  await runner.ok(`DELETE /runs/${second.id}`)
  expect((await dump()).zones).toEqual([])
})

test('a deleted run leaves its zone to a run that passes through it, and lists that change', async () => {
  const { runner, dump } = await start()
  const passing = await runner.run()
  const fromDoor = await runner.run({ origin: loopPoints()[300], metres: 300 })
  const { cursor } = await runner.ok('GET /runs')
  await runner.ok(`DELETE /runs/${fromDoor.id}`)
  expect(await runner.ok(`GET /runs?cursor=${cursor}`)).toMatchObject({
    runs: [{ id: passing.id, zones: [...passing.saved.zones, ...fromDoor.saved.zones] }],
    deleted: [fromDoor.id],
  })
  expect(new Set((await dump()).run_changes.map(({ revision }) => revision)).size).toBe(2)
})

const withPoint = (changes) => ({
  points: loopPoints().map((point, i) => (i === 5 ? { ...point, ...changes } : point)),
})

test.each([
  [withPoint({ accuracyM: 30.1 }), /30 m/],
  [withPoint({ lat: 52.6 }), /8 m\/s/],
  [withPoint({ t: 1 }), /order/],
  [withPoint({ lat: 91 }), /points\/5\/lat/],
  [withPoint({ lon: null }), /points\/5\/lon/],
  [{ points: Array(100_001).fill({}) }, /100,000 points/],
  [{ points: loopPoints().slice(0, 5) }, /50 m/],
  [{ activeSeconds: 59 }, /60 s/],
  [{ activeSeconds: 99_999 }, /activeSeconds/],
  [{ note: '🏃'.repeat(281) }, /280/],
  [{ visibility: 'public' }, /visibility/],
  [{ updatedAt: '0000-01-01T00:00:00+01:00' }, /updatedAt/],
  [{ timeZone: 'Mars/Olympus' }, /timeZone/],
  [{ startedAt: '2025-06-03T07:00:01Z', endedAt: '2025-06-03T08:00:00Z' }, /day in the future/],
  [{ endedAt: '2025-06-01T07:00:00Z' }, /endedAt/],
])('bad upload %# is refused by name and changes nothing', async (changes, message) => {
  const { runner, path, dump } = await start()
  const before = await dump()
  expect(await runner.call(`PUT ${path}`, uploadOf(loopPoints(), changes))).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringMatching(message) },
  })
  expect(await dump()).toEqual(before)
})

test('bodies are limited after decompression, and 100,000 points fit', async () => {
  const { runner, path } = await start()
  const json = { 'content-type': 'application/json' }
  const gzip = { ...json, 'content-encoding': 'gzip' }
  const huge = JSON.stringify({ note: ' '.repeat(17 * 2 ** 20) })
  const tooLarge = { status: 413, body: { message: expect.stringContaining('16 MB') } }
  expect(await runner.call(`PUT ${path}`, huge, json)).toMatchObject(tooLarge)
  expect(await runner.call(`PUT ${path}`, gzipSync(huge), gzip)).toMatchObject(tooLarge)
  expect((await runner.call(`PUT ${path}`, '{"points": [', json)).status).toBe(400)
  expect((await runner.call(`PUT ${path}`, 'not gzip', gzip)).status).toBe(400)
  const longest = uploadOf(loopPoints({ metres: 249_997, everySeconds: 1 }), {
    visibility: 'groups',
  })
  expect(longest.points).toHaveLength(100_000)
  expect((await runner.call(`PUT ${path}`, gzipSync(JSON.stringify(longest)), gzip)).status).toBe(
    200,
  )
})
