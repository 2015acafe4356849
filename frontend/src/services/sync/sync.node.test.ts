import { trimEnd } from '@relaxed/core/route/trim'
import { loopPoints, MONDAY_MORNING, recordingOf, seededRandom } from '@relaxed/core/testing/routes'
import { startApi } from '../../../../backend/src/testing/harness'
import { syncingPhone } from '../../../testing/syncingPhone'

// The one module here that imports React Native itself.
jest.mock('../../device/files', () => ({ removeSharedFiles() {} }))

const EMAIL = 'runner@example.org'
const PRIVATE = { note: null, visibility: 'private' }
const SHARED = { note: null, visibility: 'groups' }
const runAt = (minutesAgo) =>
  recordingOf(
    loopPoints({ startedAt: MONDAY_MORNING - minutesAgo * 60_000, metres: 1500, everySeconds: 10 }),
  )

// Retries wait for the test to move the clock. Nothing else is faked.
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'hrtime', 'performance'],
    now: MONDAY_MORNING,
  }),
)
afterEach(() => jest.clearAllTimers())

async function start() {
  const server = await startApi()
  const link = { reply: undefined, calls: [] }
  const network = (deliver, route) => (
    link.calls.push(route),
    link.reply ? link.reply(deliver, route) : deliver()
  )
  const [a, b] = [syncingPhone(server.app, network), syncingPhone(server.app)]
  await a.signIn(EMAIL)
  return { ...server, a, b, link }
}

const offline = async () => undefined

test('a new phone gets profile, runs, zones and badges, and keeps its own newer runs', async () => {
  const { a, b } = await start()
  const [older, newer] = [runAt(100), runAt(50)]
  a.editProfile({ displayName: 'Early bird', weightKg: 60 })
  a.storedBadges.write([{ badgeCode: 'firstRun', earnedAt: older.endedAt }])
  a.addRun(older, SHARED)
  await a.sync()
  b.addRun(newer, SHARED)
  await b.signIn(EMAIL)
  expect(b.storedProfile.read()).toEqual(a.storedProfile.read())
  expect(b.storedBadges.read()).toEqual(a.storedBadges.read())
  expect(b.readRun(older.id)).toEqual(a.readRun(older.id))
  expect(b.accountZones()).toEqual(expect.arrayContaining(a.accountZones()))
  expect([b.readPoints(older.id), await b.pointsOf(older.id)]).toEqual([undefined, older.points])
  expect(b.readRun(newer.id)).toMatchObject({ syncState: 'synced', visibility: 'private' })
  expect(['owner.guest-1', 'routes.guest-1'].map((id) => b.phone.disk.get(id).size)).toEqual([0, 0])
})

test('failures retry with backoff, and only a refusal from the API drops the upload', async () => {
  const { a, link } = await start()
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
    expect(a.storedOutbox.read()).toEqual({ [run.id]: 'put' })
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
  expect([a.storedOutbox.read(), a.readRun(run.id), a.readPoints(run.id)]).toMatchObject([
    {},
    { syncState: 'local', refused: true },
    run.points,
  ])
})

test('an expired token gets one shared refresh, and being offline for it is no sign-out', async () => {
  const { a, link, clock } = await start()
  a.addRun(runAt(100), PRIVATE)
  await a.sync()
  clock.now += 3600_000
  link.reply = (deliver, route) =>
    route === 'post /auth/refresh' ? deliver().then(offline) : deliver()
  await a.sync()
  expect(a.storedAccount.read().ending).toBeNull()
  Object.assign(link, { reply: undefined, calls: [] })
  await Promise.all([1, 2, 3].map(() => a.fetchPoints(runAt(100).id)))
  expect(link.calls.filter((route) => route === 'post /auth/refresh')).toHaveLength(1)
})

test('a dead session ends the account, and its unsynced run waits for that account alone', async () => {
  const { a, api, link } = await start()
  const run = runAt(100)
  await api.db.deleteFrom('sessions').execute()
  a.addRun(run, PRIVATE)
  await a.sync()
  expect(a.storedAccount.read().ending).toBe('expired')
  a.leaveOwner(false)
  link.calls = []
  await a.signIn('other@example.org', false)
  expect([a.storedRunIndex.read(), a.readRun(run.id), link.calls.join()]).toEqual([
    [],
    undefined,
    expect.not.stringContaining(run.id),
  ])
  a.leaveOwner(false)
  await a.signIn(EMAIL, false)
  expect(a.readRun(run.id).syncState).toBe('synced')
})

test('until the server confirms Private or a delete, the run counts as visible', async () => {
  const { a, link } = await start()
  const run = runAt(100)
  link.reply = (deliver) => deliver().then(offline)
  a.addRun(run, SHARED)
  await a.sync()
  a.editRun(run.id, PRIVATE)
  await a.sync()
  expect(a.mayBeShared(a.readRun(run.id))).toBe(true)
  link.reply = undefined
  await a.sync()
  expect([a.mayBeShared(a.readRun(run.id)), a.readRun(run.id).syncState]).toEqual([false, 'synced'])
  a.editRun(run.id, SHARED)
  await a.sync()
  link.reply = offline
  a.removeRun(run.id)
  expect(a.storedOutbox.read()).toEqual({ [run.id]: 'deleteShared' })
})

test('edits on two phones merge: Private, the shorter route and the note all stay', async () => {
  const { a, b, link } = await start()
  const run = runAt(100)
  a.addRun(run, SHARED)
  await a.sync()
  await b.signIn(EMAIL)
  link.reply = offline
  jest.setSystemTime(MONDAY_MORNING - 86_400_000)
  a.editRun(run.id, { visibility: 'private', note: 'Just for me' })
  jest.setSystemTime(MONDAY_MORNING + 86_400_000)
  const trimmed = trimEnd(run, Date.parse(run.startedAt) + 300_000)
  b.replaceWithTrimmed(trimmed)
  await b.sync()
  link.reply = undefined
  await a.sync()
  await b.sync()
  for (const phone of [a, b]) {
    expect(phone.readRun(run.id)).toMatchObject({
      visibility: 'private',
      note: 'Just for me',
      activeSeconds: 300,
      syncState: 'synced',
    })
    expect(await phone.pointsOf(run.id)).toEqual(trimmed.points)
  }
})

test('nothing is sent over plain HTTP to another machine', async () => {
  const { a, link } = await start()
  a.phone.settings.apiUrl = 'http://api.example.org'
  link.calls = []
  await expect(a.requestCode(EMAIL)).rejects.toMatchObject({ code: 'unreachable' })
  expect(link.calls).toEqual([])
})

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'two phones converge through drops, lost replies, 5xx and restarts (seed %d)',
  async (seed) => {
    const { app, clock, signIn } = await startApi()
    const random = seededRandom(seed)
    const pick = (list) => list[Math.floor(random() * list.length)]
    const inTransit = []
    let stormy = false
    const mishaps = [
      offline,
      (deliver) => deliver().then(offline),
      async (deliver) => void inTransit.push(deliver),
      async () => ({ status: 500, data: { code: 'server_error', message: '' } }),
    ]
    const network = (deliver) => (stormy && random() < 0.35 ? pick(mishaps)(deliver) : deliver())
    const phones = [syncingPhone(app, network), syncingPhone(app, network)]
    for (const phone of phones) await phone.signIn(EMAIL)
    const lastChoice = new Map()

    const withRun = (act) => (phone) => {
      const entry = pick(phone.storedRunIndex.read())
      if (entry) act(phone, phone.readRun(entry.id))
    }
    const choose = (id, choice) => lastChoice.get(id) === 'deleted' || lastChoice.set(id, choice)
    const add = (phone) => {
      const [run, choices] = [runAt(20 * lastChoice.size), pick([PRIVATE, SHARED])]
      phone.addRun(run, choices)
      choose(run.id, choices.visibility)
    }
    const toggle = withRun((phone, { id, visibility: was }) => {
      const visibility = was === 'private' ? 'groups' : 'private'
      phone.editRun(id, { visibility })
      choose(id, visibility)
    })
    const note = withRun((phone, { id }) => phone.editRun(id, { note: String(random()) }))
    const trim = withRun((phone, run) => {
      const points = phone.readPoints(run.id)
      if (points)
        phone.replaceWithTrimmed(trimEnd({ ...run, points }, Date.parse(run.endedAt) - 60_000))
      else phone.fetchPoints(run.id).catch(() => {})
    })
    const remove = withRun((phone, { id }) => (phone.removeRun(id), choose(id, 'deleted')))
    const actions = [
      add,
      add,
      toggle,
      toggle,
      toggle,
      note,
      note,
      trim,
      trim,
      remove,
      (phone) => void phone.sync(),
      (phone) => void phone.sync(),
      () => inTransit.shift()?.(),
      (phone) => random() < 0.3 && phone.restart(),
    ]

    stormy = true
    for (let step = 0; step < 250; step++) {
      clock.now += 20_000
      // The second phone's clock is a day behind.
      const which = pick([0, 1])
      jest.setSystemTime(clock.now - which * 86_400_000)
      await pick(actions)(phones[which])
      for (let turns = pick([0, 2, 40]); turns > 0; turns--) await new Promise(setImmediate)
    }
    stormy = false
    for (let round = 0; round < 3; round++) {
      for (const phone of phones) await phone.sync()
      for (const deliver of inTransit.splice(0)) await deliver()
    }

    const server = await signIn('Runner', EMAIL)
    const { runs } = await server.ok('GET /runs')
    const alive = [...lastChoice].filter(([, choice]) => choice !== 'deleted').map(([id]) => id)
    expect(alive.length).toBeGreaterThan(5)
    expect(runs.map(({ id }) => id).sort()).toEqual(alive.sort())
    for (const phone of phones) {
      expect([
        phone.storedRunIndex
          .read()
          .map(({ id }) => id)
          .sort(),
        phone.storedOutbox.read(),
      ]).toEqual([alive, {}])
      for (const { avgPaceSecPerKm: _, ...run } of runs) {
        expect(phone.readRun(run.id)).toMatchObject({ ...run, syncState: 'synced' })
        expect(await phone.pointsOf(run.id)).toEqual(
          (await server.ok(`GET /runs/${run.id}`)).points,
        )
        if (lastChoice.get(run.id) === 'private') expect(run.visibility).toBe('private')
      }
    }
  },
)
