import { LIMITS } from '@relaxed/core/limits'
import { loopPoints } from '@relaxed/core/testing/routes'
import { randomUUID } from 'node:crypto'
import { startApi } from '../../testing/harness'
import { editOf, uploadOf } from '../../testing/uploads'

// Writing the real number of rows would take many seconds.
beforeAll(() => void jest.replaceProperty(LIMITS, 'groupRowsPerAccount', 6))
afterAll(() => jest.restoreAllMocks())

const FULL = { status: 403, body: { code: 'account_full' } }
const put = (runner, changes = {}) =>
  runner.call(`PUT /runs/${randomUUID()}`, uploadOf(loopPoints({ metres: 300 }), changes))

test.each([
  ['runs', LIMITS.runsPerAccount, /20,000 runs/],
  ['bytes', LIMITS.bytesPerAccount, /500 MB/],
])(
  'an account at its limit of %s can edit and delete, which makes room',
  async (name, most, limit) => {
    const { api, signIn } = await startApi()
    const [runner, other] = [await signIn(), await signIn()]
    const { id, upload } = await runner.run()
    await api.db.updateTable('account_sizes').set(name, most).execute()
    const refused = await put(runner)
    expect([refused, refused.body.message]).toMatchObject([FULL, expect.stringMatching(limit)])
    expect((await put(other)).status).toBe(200)
    await runner.ok(`PUT /runs/${id}`, editOf(upload, { visibility: 'private', note: 'Longer' }))
    await runner.ok(`DELETE /runs/${id}`)
    expect((await put(runner)).status).toBe(200)
  },
)

test('the ids of deleted runs have a limit too', async () => {
  const { api, signIn } = await startApi()
  const runner = await signIn()
  const { id } = await runner.run()
  await api.db.updateTable('account_sizes').set('runIds', LIMITS.runIdsPerAccount).execute()
  expect(await runner.call(`DELETE /runs/${randomUUID()}`)).toMatchObject(FULL)
  await runner.ok(`DELETE /runs/${id}`)
})

test("an account's size is the same counted as it goes, or measured after an upgrade", async () => {
  const { api, signIn, dump } = await startApi()
  const runner = await signIn()
  const [trimmed, door] = [await runner.run(), await runner.run({ origin: loopPoints()[300] })]
  const kept = uploadOf(trimmed.upload.points.slice(0, 90), { updatedAt: '2025-06-03T00:00:00Z' })
  await runner.ok(`PUT /runs/${trimmed.id}`, kept)
  for (const id of [door.id, randomUUID()]) await runner.ok(`DELETE /runs/${id}`)
  const counted = (await dump()).account_sizes
  await api.db.deleteFrom('account_sizes').execute()
  await runner.ok(`PUT /runs/${trimmed.id}`, editOf(kept))
  expect([counted, counted[0].runIds]).toEqual([(await dump()).account_sizes, 3])
})

const SHARED = { visibility: 'groups' }

test("a shared run's rows in feeds and challenges count toward the 500 MB", async () => {
  const { api, startGroup, dump } = await startApi()
  const { member, challenge } = await startGroup()
  for (let count = 0; count < 4; count++) await challenge()
  const { id, upload } = await member.run({}, { visibility: 'private' })
  const leaveRoom = (bytes) =>
    api.db
      .updateTable('account_sizes')
      .set('bytes', LIMITS.bytesPerAccount - bytes)
      .execute()
  const share = () => member.call(`PUT /runs/${id}`, editOf(upload, SHARED))

  await leaveRoom(5 * 400 - 1)
  expect(await share()).toMatchObject({ body: { message: expect.stringMatching(/500 MB/) } })
  expect(await dump()).toMatchObject({ contributions: [], feed_entries: [] })
  await leaveRoom(5 * 400)
  expect([await share(), await put(member)]).toMatchObject([{ status: 200 }, FULL])
})

test('at the limit of those rows an account shares no more, until unsharing makes room', async () => {
  const { member, challenge } = await (await startApi()).startGroup()
  for (let count = 0; count < 2; count++) await challenge()
  const [{ id, upload }] = [await member.run(), await member.run()]
  const refused = await put(member, SHARED)
  expect([refused, refused.body.message]).toMatchObject([FULL, expect.stringMatching(/6 entries/)])
  expect((await put(member)).status).toBe(200)
  const noted = editOf(upload, { note: 'Windy' })
  await member.ok(`PUT /runs/${id}`, noted)
  await member.ok(`PUT /runs/${id}`, editOf(noted, { visibility: 'private' }))
  expect((await put(member, SHARED)).status).toBe(200)
})

test('new challenges and groups add no rows to a full account, and the others still count', async () => {
  const { clock, startGroup, dump } = await startApi()
  const { creator, member, challenge } = await startGroup()
  await creator.run()
  for (let count = 0; count < 3; count++) await member.run({ startedAt: clock.now + 1000 })
  const totals = []
  for (let count = 0; count < 3; count++) totals.push((await challenge({ metric: 'runs' })).total)
  expect(await member.call('POST /groups', { name: 'One more' })).toMatchObject(FULL)
  const rows = (await dump()).contributions.filter(({ userId }) => userId === member.id)
  expect([totals, rows.length]).toEqual([[4, 1, 1], 3])
})
