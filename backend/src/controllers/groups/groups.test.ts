import { planeAround } from '@relaxed/core/route/plane'
import { loopPoints } from '@relaxed/core/testing/routes'
import { startApi } from '../../testing/harness'

test('a code is accepted as people type it, joining twice is harmless, and names are sorted', async () => {
  const { startGroup, signIn } = await startApi()
  const { group, detail } = await startGroup()
  expect(group.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/)
  const code = ` ${group.inviteCode.slice(0, 4)}-${group.inviteCode.slice(4)} `.toLowerCase()
  for (const name of ['zed', 'Ábaco', 'bee']) {
    const newcomer = await signIn(name)
    const replies = await Promise.all([1, 2].map(() => newcomer.ok('POST /groups/join', { code })))
    expect(replies[0]).not.toHaveProperty('inviteCode')
  }
  expect((await detail()).members.map(({ displayName }) => displayName)).toEqual([
    'Ábaco',
    'bee',
    'Creator',
    'Member',
    'zed',
  ])
})

test('a new code, or removing a member, voids the old code', async () => {
  const { startGroup } = await startApi()
  const { creator, member, group, path } = await startGroup()
  const { inviteCode } = await creator.ok(`POST ${path}/invite-code`)
  await creator.ok(`DELETE ${path}/members/${member.id}`)
  for (const code of [group.inviteCode, inviteCode, 'nonsense'])
    expect(await member.call('POST /groups/join', { code })).toMatchObject({
      status: 404,
      body: { message: 'Code not recognised' },
    })
  expect(await member.ok('GET /groups')).toEqual([])
})

test('100 simultaneous joins leave exactly 50 members', async () => {
  const { startGroup, signIn } = await startApi()
  const { group, detail } = await startGroup()
  const crowd = await Promise.all(Array.from({ length: 100 }, () => signIn()))
  const replies = await Promise.all(
    crowd.map((user) => user.call('POST /groups/join', { code: group.inviteCode })),
  )
  const count = (status) => replies.filter((reply) => reply.status === status).length
  expect([count(200), count(409)]).toEqual([48, 52])
  expect((await detail()).members).toHaveLength(50)
})

test('a user is in at most 100 groups', async () => {
  const runner = await (await startApi()).signIn()
  for (let i = 0; i < 100; i++) await runner.ok('POST /groups', { name: `Group ${i}` })
  expect((await runner.call('POST /groups', { name: 'One more' })).body.message).toMatch(
    '100 groups',
  )
  expect(await runner.ok('GET /groups')).toHaveLength(100)
})

test('a creator deletes the group instead of leaving, and nothing of it stays', async () => {
  const { startGroup, dump } = await startApi()
  const { creator, member, path, challenge } = await startGroup()
  await challenge()
  await member.run()
  expect((await creator.call(`DELETE ${path}/members/${creator.id}`)).status).toBe(403)
  await creator.ok(`DELETE ${path}`)
  expect(await dump()).toMatchObject({
    groups: [],
    memberships: [],
    challenges: [],
    contributions: [],
    feed_entries: [],
  })
})

test("no reply holds another member's figures, address, times or route ends", async () => {
  const { startGroup, clock } = await startApi()
  const { creator, member, path, challenge, detail } = await startGroup()
  await challenge()
  clock.now = Date.parse('2025-06-02T23:30:00Z')
  const { id } = await member.run({}, { note: 'Lovely', timeZone: 'Asia/Tokyo', steps: 4321 })
  await member.run({}, { visibility: 'private' })
  const { runs, members, challenges } = await detail()
  expect(runs).toEqual([
    { id, displayName: 'Member', day: '2025-06-03', note: 'Lovely', shape: expect.any(Array) },
  ])
  const numbers = runs[0].shape.flat(2)
  expect(numbers.length).toBeGreaterThan(20)
  expect([numbers.every(Number.isInteger), Math.min(...numbers), Math.max(...numbers)]).toEqual([
    true,
    0,
    256,
  ])
  expect(Object.keys(members[1])).toEqual(['userId', 'displayName'])
  expect(JSON.stringify(challenges)).not.toContain(member.id)
  expect((await creator.call(`GET ${path}`)).text).not.toMatch(
    /@|distanceM|Seconds|calories|steps|zones|23:30/,
  )
  expect(
    (await member.call(`GET ${path}`)).text + (await member.call('GET /groups')).text,
  ).not.toContain('inviteCode')
})

test('a private run from a new door hides that door in earlier shared runs', async () => {
  const { startGroup } = await startApi()
  const { member, detail } = await startGroup()
  const door = planeAround(loopPoints()[300]).toPlace({ x: 10, y: 0 })
  const pieces = async () => (await detail()).runs[0].shape.length
  await member.run()
  expect(await pieces()).toBe(1)
  await member.run({ origin: door }, { visibility: 'private' })
  expect(await pieces()).toBe(2)
})

test('the feed is paged, newest first, from joining until leaving', async () => {
  const { startGroup, clock } = await startApi()
  const { creator, member, path, detail } = await startGroup()
  await member.run({ startedAt: clock.now - 1 })
  const ids = []
  for (let i = 0; i < 25; i++)
    ids.unshift((await member.run({ metres: 300, startedAt: clock.now + i })).id)
  const first = await detail()
  const second = await creator.ok(`GET ${path}?cursor=${first.nextCursor}`)
  expect([...first.runs, ...second.runs].map(({ id }) => id)).toEqual(ids)
  expect([first.runs[0].shape, second.nextCursor]).toEqual([[], null])
  await member.ok(`DELETE ${path}/members/${member.id}`)
  expect((await detail()).runs).toEqual([])
})

test('a code names its group, and no more, before any sign-in', async () => {
  const { startGroup, call } = await startApi()
  const { inviteCode: code, name } = (await startGroup()).group
  expect((await call('POST /groups/preview', { code })).body).toEqual({ name })
})

test('a wrong code uses one of 20 tries, though it is looked up first, and a right one none', async () => {
  const { member, group } = await (await startApi()).startGroup()
  const statuses = []
  for (const code of [...Array(30).fill(group.inviteCode), ...Array(22).fill('WRONG234')]) {
    await member.call('POST /groups/preview', { code })
    statuses.push((await member.call('POST /groups/join', { code })).status)
  }
  expect(statuses).toEqual([...Array(30).fill(200), ...Array(20).fill(404), 429, 429])
})

test('a name or title that cannot be seen is refused, though one stored earlier is served', async () => {
  const { startGroup, api } = await startApi()
  const { creator, path, draft, challenge, detail } = await startGroup()
  const blank = '\u200b\u3164'
  for (const route of ['POST /groups', `POST ${path}/challenges`])
    expect((await creator.call(route, { ...draft, name: blank, title: blank })).status).toBe(400)
  await challenge()
  await api.db.updateTable('groups').set({ name: blank }).execute()
  await api.db.updateTable('challenges').set({ title: blank }).execute()
  expect(await detail()).toMatchObject({ name: blank, challenges: [{ title: blank }] })
})
