import { up as migrateAccounts } from '../../db/migrations/003-accounts'
import { keepHouse } from '../../jobs/housekeeping'
import { startApi } from '../../testing/harness'

test('the profile takes any of its fields, counting code points', async () => {
  const runner = await (await startApi()).signIn()
  const changes = { displayName: '🏃'.repeat(30), weightKg: 61.23497, messageTime: null }
  expect(await runner.ok('PATCH /me', { ...changes, email: 'other@example.org' })).toMatchObject({
    ...changes,
    email: runner.email,
    units: 'km',
  })
  for (const bad of [
    { displayName: ' ' },
    { displayName: '\u200b\u3164' },
    { displayName: 'x'.repeat(31) },
    { weightKg: -1 },
    { messageTime: '24:00' },
    { units: 'yd' },
  ])
    expect((await runner.call('PATCH /me', bad)).status).toBe(400)
  expect(await runner.ok('PATCH /me', {})).toMatchObject(changes)
})

test('an edit that arrives late does not undo a later one, field by field', async () => {
  const { signIn, clock } = await startApi()
  const runner = await signIn('Later')
  const editedAt = { displayName: clock.now - 1, weightUnit: clock.now - 1 }
  expect(
    await runner.ok('PATCH /me', { displayName: 'Earlier', weightUnit: 'lb', editedAt }),
  ).toMatchObject({ displayName: 'Later', weightUnit: 'lb' })
  expect(await runner.ok('PATCH /me', { displayName: null })).toMatchObject({
    hasName: false,
    onboarded: true,
  })
})

test('the default name that release 1.0.0 stored, and an invisible one, become no name', async () => {
  const { api, signIn } = await startApi()
  const names = ['Runner', '\u200b', 'Early bird', null]
  const runners = []
  for (const displayName of names) {
    runners.push(await signIn())
    const row = api.db.updateTable('users').where('id', '=', runners.at(-1).id)
    await row.set({ displayName, editedAt: null }).execute()
  }
  await migrateAccounts(api.db)
  await migrateAccounts(api.db)
  expect(await Promise.all(runners.map((runner) => runner.ok('GET /me')))).toMatchObject([
    { hasName: false, onboarded: true },
    { hasName: false, onboarded: true },
    { hasName: true, onboarded: true },
    { hasName: false, onboarded: false },
  ])
})

test('only a true receipt deletes an account', async () => {
  const { call, signIn } = await startApi()
  const [gone, other] = [await signIn(), await signIn()]
  await gone.ok('POST /me/deletion')
  const { receipt } = (await gone.call('GET /me')).body
  const receipts = [receipt, `${receipt}x`, other.id, other.tokens.accessToken, '']
  const { body } = await call('POST /auth/deletions', { receipts, userIds: [gone.id, other.id] })
  expect(body).toEqual({ deleted: [gone.id] })
  expect(Buffer.from(receipt.split('.')[3], 'base64url').toString()).not.toContain(gone.id)
})

test('badges from two phones are joined and never lost', async () => {
  const runner = await (await startApi()).signIn()
  const first = { badgeCode: 'firstRun', earnedAt: '2025-06-01T00:00:00.000Z' }
  const second = { badgeCode: 'fiftyKm', earnedAt: '2025-06-02T00:00:00.000Z' }
  await runner.ok('PUT /me/badges', { badges: [first] })
  await runner.ok('PUT /me/badges', { badges: [second] })
  expect(await runner.ok('PUT /me/badges', { badges: [] })).toEqual({ badges: [first, second] })
})

test('a deletion request hides the user at once, and the job leaves no trace of them', async () => {
  const { api, call, signIn, startGroup, dump } = await startApi()
  const { creator, member, challenge, detail } = await startGroup()
  await challenge()
  await member.run({}, { note: 'By the old mill' })
  await member.ok('PUT /me/badges', {
    badges: [{ badgeCode: 'firstRun', earnedAt: '2025-06-01T00:00:00Z' }],
  })
  const theirs = await member.ok('POST /groups', { name: 'Their own' })
  await creator.ok('POST /groups/join', { code: theirs.inviteCode })

  expect(await member.ok('POST /me/deletion')).toEqual({ state: 'pending' })
  expect((await dump()).deletion_requests).toMatchObject([{ userId: member.id, state: 'pending' }])
  expect(await member.call('GET /me')).toMatchObject({
    status: 401,
    body: { code: 'account_deleted' },
  })
  expect(await detail()).toMatchObject({
    members: [{ userId: creator.id }],
    runs: [],
    challenges: [{ total: 0 }],
  })
  expect((await challenge()).total).toBe(0)
  expect(await creator.ok('GET /groups')).toHaveLength(1)

  await Promise.all([keepHouse(api), keepHouse(api)])
  const { deletion_requests: requests, erasures: _, ...rest } = await dump()
  expect(requests).toMatchObject([{ state: 'done' }])
  expect(rest.tracks).toEqual([])
  for (const trace of [member.id, member.email, 'Member', 'old mill', 'Their own'])
    expect(JSON.stringify(rest)).not.toContain(`${trace}`)
  expect((await call('POST /auth/refresh', member.tokens)).body.code).toBe('account_deleted')

  const afresh = await signIn('Back again', member.email)
  await afresh.ok('POST /me/deletion')
  expect((await signIn('And again', member.email)).id).not.toBe(afresh.id)
})

test('preferences merge field by field, apart from the profile that a 1.1.0 app reads', async () => {
  const runner = await (await startApi()).signIn()
  const before = await runner.ok('GET /me')
  const choose = (preferences) => runner.ok('PATCH /me', { preferences })
  await choose({ rhythm: 'walking', editedAt: { rhythm: 20 } })
  const after = await choose({
    rhythm: 'halfAndHalf',
    quietFigures: true,
    editedAt: { rhythm: 10, quietFigures: 10 },
  })
  expect(after.preferences).toMatchObject({ rhythm: 'walking', quietFigures: true })
  expect({ ...after, preferences: null }).toEqual({ ...before, preferences: null })
  expect((await runner.ok('PATCH /me', { units: 'mi' })).preferences).toEqual(after.preferences)
  for (const preferences of [
    { rhythm: 'sprints', editedAt: {} },
    { outingLength: 1, editedAt: {} },
    { quietFigures: true },
  ])
    expect((await runner.call('PATCH /me', { preferences })).status).toBe(400)
})
