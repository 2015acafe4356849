import { randomUUID } from 'node:crypto'
import { takeRunOutOfFeed } from '../../db/groups/feed'
import { renameGroup } from '../../db/groups/groups'
import { handOverGroup } from '../../db/groups/memberships'
import { keepHouse } from '../../jobs/housekeeping'
import { startApi } from '../../testing/harness'
import { editOf } from '../../testing/uploads'

async function start() {
  const server = await startApi()
  return { ...server, ...(await server.startGroup()) }
}

test('the last rename holds, even within one millisecond, and a bad name changes nothing', async () => {
  const { creator, member, path } = await start()
  for (const name of ['Sundy', ' Sunday ']) await creator.ok(`PATCH ${path}`, { name })
  for (const name of ['', '\u200b', 'x'.repeat(41), null])
    expect((await creator.call(`PATCH ${path}`, { name })).status).toBe(400)
  expect(await member.ok('GET /groups')).toMatchObject([{ name: 'Sunday' }])
})

test('whoever is handed the group is its creator, and it outlasts the first one', async () => {
  const { api, creator, member, group, path, challenge } = await start()
  await challenge()
  const handed = await creator.ok(`PATCH ${path}`, { creatorId: member.id })
  expect([handed.creatorId, handed.inviteCode]).toEqual([member.id, undefined])
  expect((await creator.call(`PATCH ${path}`, { creatorId: creator.id })).status).toBe(403)
  expect((await member.call(`DELETE ${path}/members/${member.id}`)).status).toBe(403)
  await creator.ok('POST /me/deletion')
  await keepHouse(api)
  expect(await member.ok(`PATCH ${path}`, { name: 'Ours' })).toMatchObject({
    name: 'Ours',
    inviteCode: group.inviteCode,
    memberCount: 1,
    challenges: [{ title: 'June' }],
  })
})

test('a group cannot be handed to someone who has left or never joined', async () => {
  const { creator, member, signIn, group, path, detail } = await start()
  await member.ok(`DELETE ${path}/members/${member.id}`)
  for (const { id } of [member, await signIn()])
    expect((await creator.call(`PATCH ${path}`, { name: 'No', creatorId: id })).status).toBe(404)
  expect(await detail()).toMatchObject({ name: group.name, creatorId: creator.id })
})

test('a deleted challenge leaves nothing, and a new one takes in its runs', async () => {
  const { creator, member, path, challenge, detail, dump } = await start()
  const { id } = await challenge({ title: 'Jnue', metric: 'runs' })
  await member.run()
  const own = await member.ok('POST /groups', { name: 'Own' })
  await member.ok(`DELETE /groups/${own.id}/challenges/${id}`)
  expect((await detail()).challenges).toHaveLength(1)
  for (let tries = 0; tries < 2; tries++) await creator.ok(`DELETE ${path}/challenges/${id}`)
  expect(await dump()).toMatchObject({ challenges: [], contributions: [] })
  expect((await challenge({ metric: 'runs' })).total).toBe(1)
})

test('a large challenge is gone at once, and its rows are left for the job', async () => {
  const { api, creator, member, path, challenge, detail, dump } = await start()
  const { id } = await challenge({ title: 'Jnue', metric: 'runs' })
  await challenge({ metric: 'runs', target: 100 })
  for (let count = 0; count < 60; count++) await member.run()
  await creator.ok(`DELETE ${path}/challenges/${id}`)
  await member.run()
  const rowsLeft = async () =>
    (await dump()).contributions.filter(({ challengeId }) => challengeId === id).length
  expect(await rowsLeft()).toBe(10)
  expect((await detail()).challenges).toMatchObject([{ title: 'June', total: 61 }])
  await keepHouse(api)
  const { groups, challenges, contributions } = await dump()
  expect([groups.length, challenges.length, contributions.length]).toEqual([1, 1, 61])
})

test('a run taken out of one feed stays out, still counts, and is in other feeds', async () => {
  const { creator, member, path, challenge, detail, dump } = await start()
  const other = await member.ok('POST /groups', { name: 'Other' })
  await challenge({ metric: 'runs' })
  let { id, upload } = await member.run({}, { note: 'Rude' })
  for (let tries = 0; tries < 2; tries++) await creator.ok(`DELETE ${path}/runs/${id}`)
  for (const change of [{ note: 'Ruder' }, { visibility: 'private' }, { visibility: 'groups' }])
    await member.ok(`PUT /runs/${id}`, (upload = editOf(upload, change)))
  expect(await detail()).toMatchObject({ runs: [], challenges: [{ total: 1 }] })
  expect((await member.ok(`GET /groups/${other.id}`)).runs).toMatchObject([{ id }])
  expect((await creator.call(`DELETE ${path}/runs/${randomUUID()}`)).status).toBe(404)
  await creator.ok(`DELETE ${path}`)
  expect((await dump()).feed_removals).toEqual([])
})

test("a run's runner is removed, not their namesake, and a second try succeeds too", async () => {
  const { creator, member, signIn, group, path, detail } = await start()
  const namesake = await signIn('Member')
  await namesake.ok('POST /groups/join', { code: group.inviteCode })
  const [kept, rude] = [await namesake.run(), await member.run()]
  await creator.ok(`DELETE ${path}/runs/${rude.id}/runner`)
  const { userId, inviteCode } = await creator.ok(`DELETE ${path}/runs/${rude.id}/runner`)
  expect(userId).toBe(member.id)
  expect(await detail()).toMatchObject({ inviteCode, memberCount: 2, runs: [{ id: kept.id }] })

  const strangers = await (await signIn()).run()
  const refusals = [strangers.id, randomUUID()].map((id) =>
    creator.call(`DELETE ${path}/runs/${id}/runner`),
  )
  const [real, made] = await Promise.all(refusals)
  expect([real.status, real.body]).toEqual([404, made.body])
})

test('replaying older actions undoes no newer one, and keeps out a run that arrives later', async () => {
  const { api, creator, member, group, path, clock, detail } = await start()
  const then = clock.now++
  await creator.ok(`PATCH ${path}`, { name: 'Newer', creatorId: creator.id })
  const [{ upload }, id] = [await member.run({}, { visibility: 'private' }), randomUUID()]
  await renameGroup(api.db, group.id, 'Older', then)
  await handOverGroup(api.db, group.id, member.id, then)
  await takeRunOutOfFeed(api.db, group.id, id)
  await member.ok(`PUT /runs/${id}`, { ...upload, visibility: 'groups' })
  expect(await detail()).toMatchObject({ name: 'Newer', creatorId: creator.id, runs: [] })
})
