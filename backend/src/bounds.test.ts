import { LIMITS } from '@relaxed/core/limits'
import { loopPoints, PARK, seededRandom } from '@relaxed/core/testing/routes'
import { encodeTrack } from '@relaxed/core/track/trackCodec'
import { randomUUID } from 'node:crypto'
import { keepHouse } from './jobs/housekeeping'
import { startApi } from './testing/harness'
import { editOf, uploadOf } from './testing/uploads'

/** The paths, in a JSON Schema, of lists and open-ended objects that have no bound. */
function unbounded(schema, path) {
  if (typeof schema !== 'object' || !schema) return []
  const isOpenList = schema.type === 'array' && !schema.maxItems && !schema.prefixItems
  const isOpenRecord =
    typeof schema.additionalProperties === 'object' &&
    !schema.maxProperties &&
    !schema.propertyNames?.enum
  const inside = Object.entries(schema).flatMap(([key, part]) => unbounded(part, `${path}/${key}`))
  return isOpenList || isOpenRecord ? [path, ...inside] : inside
}

test('every list in every request has a bound', async () => {
  const { paths } = (await (await startApi()).call('GET /openapi.json')).body
  const requests = Object.entries(paths).flatMap(([path, methods]) =>
    Object.values(methods).map(({ requestBody, parameters }) => [
      { requestBody, parameters },
      path,
    ]),
  )
  expect(requests.flatMap(([request, path]) => unbounded(request, path))).toEqual([])
  const withoutBounds = JSON.parse(JSON.stringify(requests).replace(/"max(Items|Prop)/g, '"$1'))
  expect(unbounded(withoutBounds, '').join()).toMatch(/badges.*pauses.*zones.*points.*editCounts/)
})

const put = (runner, changes = {}) =>
  runner.call(`PUT /runs/${randomUUID()}`, uploadOf(loopPoints({ metres: 300 }), changes))

function zonesAround({ lat, lon }, degrees, count, random = seededRandom(1)) {
  const near = (centre) => centre + degrees * (2 * random() - 1)
  return Array.from({ length: count }, () => ({ lat: near(lat), lon: near(lon), radiusM: 200 }))
}

test("far-off zones are refused past the account's limit, and change no shape", async () => {
  const { member, detail } = await (await startApi()).startGroup()
  const { id, upload } = await member.run()
  const before = await detail()
  const random = seededRandom(1)
  const farOff = () => zonesAround({ lat: PARK.lat, lon: -40 }, 0.01, 500, random)
  const statuses = []
  for (let i = 0; i < 11; i++) statuses.push((await put(member, { zones: farOff() })).status)
  expect(statuses).toEqual([...Array(9).fill(200), 403, 403])
  const grown = await member.call(`PUT /runs/${id}`, editOf(upload, { zones: farOff() }))
  expect([grown.body.message, await detail()]).toEqual([expect.stringMatching(/500 zones/), before])
})

test('a route under hundreds of zones is hidden whole', async () => {
  const { member, detail } = await (await startApi()).startGroup()
  await member.run()
  await put(member, { zones: zonesAround(PARK, 0.001, 400) })
  expect((await detail()).runs).toMatchObject([{ shape: [] }])
})

test("a large account's deleted run leaves its zones to the job, which hands over or erases them", async () => {
  const { api, signIn, dump } = await startApi()
  const runner = await signIn()
  const passing = await runner.run()
  const zones = zonesAround({ lat: 0, lon: 0 }, 1, 3)
  const { id } = await runner.run({ origin: loopPoints()[300], metres: 300 }, { zones })
  await api.db.updateTable('account_sizes').set('runs', 5000).execute()
  await runner.ok(`DELETE /runs/${id}`)
  expect((await dump()).zones).toHaveLength(5)
  await keepHouse(api)
  expect((await dump()).zones).toMatchObject([{ uses: 1 }, { uses: 1 }])
  expect((await runner.ok(`GET /runs/${passing.id}`)).zones).toHaveLength(2)
})

const pausesFrom = (from, count) => Array(count).fill({ from, to: from + 1 })

test('pauses outside the run are refused, unless an earlier release stored them', async () => {
  const { api, signIn } = await startApi()
  const runner = await signIn()
  const pauses = pausesFrom(1e12, 100_000)
  expect(await put(runner, { pauses })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^pauses/) },
  })
  const { id, upload } = await runner.run()
  await api.db.updateTable('runs').set('pauses', JSON.stringify(pauses)).execute()
  await runner.ok(`PUT /runs/${id}`, editOf(upload, { pauses, visibility: 'private' }))
})

test('a page of runs is cut short by its size, and the pages hold every run', async () => {
  const { clock, signIn } = await startApi()
  const runner = await signIn()
  for (const count of [10_000, 10_000, 10_000, 30_000, 0])
    await put(runner, { pauses: pausesFrom(clock.now, count) })
  const lengths = []
  for (let page = { cursor: 0, more: true }; page.more; lengths.push(page.runs.length))
    page = await runner.ok(`GET /runs?cursor=${page.cursor}&checksum=true`)
  expect(lengths).toEqual([2, 1, 1, 1])
})

test('points that an earlier release stored with a huge segment can be read', async () => {
  const { api, signIn } = await startApi()
  const runner = await signIn()
  const { id, upload } = await runner.run()
  const points = upload.points.map((point) => ({ ...point, segment: 2 ** 31 }))
  await api.db
    .updateTable('tracks')
    .set('points', Buffer.from(encodeTrack(points)))
    .execute()
  expect((await runner.ok(`GET /runs/${id}`)).points).toEqual(points)
})

test('a group keeps its latest closed challenges, and not every one', async () => {
  const { clock, startGroup, dump } = await startApi()
  const { member, challenge, detail } = await startGroup()
  await member.run()
  for (let count = 0; count < 55; count++, clock.now += 1000)
    await challenge({ title: String(count), metric: 'runs', target: 1 })
  const titles = (await detail()).challenges.map(({ title }) => title)
  expect([titles[0], titles.length, (await dump()).challenges.length]).toEqual(['54', 30, 51])
})

test('joining and leaving cannot go on without end', async () => {
  const { api, startGroup } = await startApi()
  const { member, group, path } = await startGroup()
  const stay = { groupId: group.id, userId: member.id, joinedAt: 0, leftAt: 1 }
  const stays = Array.from({ length: 999 }, () => ({ ...stay, id: randomUUID() }))
  await api.db.insertInto('memberships').values(stays).execute()
  await member.ok(`DELETE ${path}/members/${member.id}`)
  const { body } = await member.call('POST /groups/join', { code: group.inviteCode })
  expect(body.message).toMatch(/leaves at most 1000/)
})

test('nor can making and deleting groups, which stops no reading and nobody else', async () => {
  const limit = jest.replaceProperty(LIMITS, 'groupChangesPerDay', 4)
  const { signIn } = await startApi().finally(() => limit.restore())
  const [runner, other] = [await signIn(), await signIn()]
  const group = { name: 'Brief' }
  for (let count = 0; count < 2; count++)
    await runner.ok(`DELETE /groups/${(await runner.ok('POST /groups', group)).id}`)
  expect((await runner.call('POST /groups', group)).status).toBe(429)
  expect(await runner.ok('GET /groups')).toEqual([])
  await runner.run()
  await other.ok('POST /groups', group)
})
