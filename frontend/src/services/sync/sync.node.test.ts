import { keysIn } from '../../../testing/disk'
import { EMAIL, offline, PRIVATE, runAt, SHARED, twoPhones } from '../../../testing/twoPhones'
import { mayBeShared } from './reconcile'

test('a new phone gets profile, runs, zones and badges, and keeps its own newer runs', async () => {
  const { a, b } = await twoPhones()
  const [older, newer] = [runAt(100), runAt(50)]
  a.editProfile({ displayName: 'Early bird', weightKg: 60 })
  a.owner.badges.write([{ badgeCode: 'firstRun', earnedAt: older.endedAt }])
  a.addRun(older, SHARED)
  await a.sync()
  b.addRun(newer, SHARED)
  await b.signIn(EMAIL)
  expect(b.owner.profile.read()).toEqual(a.owner.profile.read())
  expect(b.owner.badges.read()).toEqual(a.owner.badges.read())
  expect(b.owner.runs.read(older.id)).toEqual(a.owner.runs.read(older.id))
  expect(b.owner.zones.all()).toEqual(expect.arrayContaining(a.owner.zones.all()))
  expect([b.owner.points.read(older.id), await b.pointsOf(older.id)]).toEqual([
    undefined,
    older.points,
  ])
  expect(b.owner.runs.read(newer.id)).toMatchObject({ syncState: 'synced', visibility: 'private' })
  expect(['owner.guest-1', 'routes.guest-1'].map((id) => keysIn(b.phone, id))).toEqual([[], []])
})

test('failures retry with backoff, and only a refusal from the API drops the upload', async () => {
  const { a, link } = await twoPhones()
  const run = runAt(100)
  const answer = (status, data) => async () => ({ status, data })
  for (const reply of [
    offline,
    answer(429, { code: 'too_many_requests', message: '' }),
    answer(403, '<html>Hotel sign-in</html>'),
    answer(503, ''),
  ]) {
    link.reply = reply
    a.addRun(run, PRIVATE)
    await a.sync()
    expect(a.owner.outbox.read()).toEqual({ [run.id]: 'put' })
  }
  link.calls = []
  await jest.advanceTimersByTimeAsync(10 * 60_000)
  expect(link.calls.length).toBeGreaterThan(2)
  expect(link.calls.length).toBeLessThan(9)

  link.reply = (deliver, route) =>
    route.startsWith('put /runs')
      ? answer(400, { code: 'invalid_request', message: '' })()
      : deliver()
  await a.sync()
  expect([
    a.owner.outbox.read(),
    a.owner.runs.read(run.id),
    a.owner.points.read(run.id),
  ]).toMatchObject([{}, { syncState: 'local', refused: true }, run.points])
})

test('an expired token gets one shared refresh, and being offline for it is no sign-out', async () => {
  const { a, link, clock } = await twoPhones()
  a.addRun(runAt(100), PRIVATE)
  await a.sync()
  clock.now += 3600_000
  link.reply = (deliver, route) =>
    route === 'post /auth/refresh' ? deliver().then(offline) : deliver()
  await a.sync()
  expect(a.device.account.read().ending).toBeNull()
  link.reply = undefined
  link.calls = []
  await Promise.all([1, 2, 3].map(() => a.fetchPoints(runAt(100).id)))
  expect(link.calls.filter((route) => route === 'post /auth/refresh')).toHaveLength(1)
})

test('a dead session ends the account, and its unsynced run waits for that account alone', async () => {
  const { a, api, link } = await twoPhones()
  const run = runAt(100)
  await api.db.deleteFrom('sessions').execute()
  a.addRun(run, PRIVATE)
  await a.sync()
  expect(a.device.account.read().ending).toBe('expired')
  a.leaveAccount('expired')
  link.calls = []
  await a.signIn('other@example.org', false)
  expect([a.owner.runs.newestFirst(), a.owner.runs.read(run.id), link.calls.join()]).toEqual([
    [],
    undefined,
    expect.not.stringContaining(run.id),
  ])
  a.leaveAccount('expired')
  await a.signIn(EMAIL, false)
  expect(a.owner.runs.read(run.id).syncState).toBe('synced')
})

test('until the server confirms Private or a delete, the run counts as visible', async () => {
  const { a, link } = await twoPhones()
  const run = runAt(100)
  link.reply = (deliver) => deliver().then(offline)
  a.addRun(run, SHARED)
  await a.sync()
  a.editRun(run.id, PRIVATE)
  await a.sync()
  expect(mayBeShared(a.owner.runs.read(run.id))).toBe(true)
  link.reply = undefined
  await a.sync()
  expect([mayBeShared(a.owner.runs.read(run.id)), a.owner.runs.read(run.id).syncState]).toEqual([
    false,
    'synced',
  ])
  a.editRun(run.id, SHARED)
  await a.sync()
  link.reply = offline
  a.removeRun(run.id)
  expect(a.owner.outbox.read()).toEqual({ [run.id]: 'deleteShared' })
})

test('nothing is sent over plain HTTP to another machine', async () => {
  const { a, link } = await twoPhones()
  a.phone.settings.apiUrl = 'http://api.example.org'
  link.calls = []
  await expect(a.requestCode(EMAIL)).rejects.toMatchObject({ code: 'unreachable' })
  expect(link.calls).toEqual([])
})
