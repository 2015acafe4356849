import { sharingEffect } from '@relaxed/core/groups/challenges'
import { randomUUID } from 'node:crypto'
import { keepHouse } from '../../jobs/housekeeping'
import { startApi } from '../../testing/harness'

test('a create that is repeated, even at the same moment, makes one group or challenge', async () => {
  const { startGroup } = await startApi()
  const { creator, member, challenge, detail } = await startGroup()
  await member.run()
  const [groupId, id] = [randomUUID(), randomUUID()]
  const thrice = (send) => Promise.all([send(), send(), send()])
  const groups = await thrice(() => creator.ok('POST /groups', { id: groupId, name: 'Once' }))
  expect(groups).toEqual(Array(3).fill({ ...groups[0], id: groupId, memberCount: 1 }))
  expect(await creator.ok('GET /groups')).toHaveLength(2)
  await thrice(() => challenge({ id, metric: 'runs' }))
  expect((await detail()).challenges).toMatchObject([{ id, total: 1 }])
})

test('a repeated create still succeeds when it was the last one allowed', async () => {
  const { challenge } = await (await startApi()).startGroup()
  const ids = Array.from({ length: 20 }, () => randomUUID())
  for (const id of ids) await challenge({ id })
  expect((await challenge({ id: ids[19] })).id).toBe(ids[19])
})

test("the id of someone else's group or challenge gives nothing away", async () => {
  const { member, group, challenge, draft } = await (await startApi()).startGroup()
  const { id } = await challenge()
  const own = await member.ok('POST /groups', { name: 'Own' })
  for (const [route, body] of [
    ['POST /groups', { id: group.id, name: 'Taken' }],
    [`POST /groups/${own.id}/challenges`, { ...draft, id }],
    [`POST /groups/${own.id}/challenges/${id}/end`],
  ])
    expect((await member.call(route, body)).status).toBe(404)
})

test('removing someone who has just left still replaces the code, and gives the new one', async () => {
  const { startGroup, signIn } = await startApi()
  const { creator, member, group, path, detail } = await startGroup()
  expect(await member.ok(`DELETE ${path}/members/${member.id}`)).toEqual({})
  const { inviteCode } = await creator.ok(`DELETE ${path}/members/${member.id}`)
  expect(inviteCode).not.toBe(group.inviteCode)
  expect(await detail()).toMatchObject({ inviteCode, memberCount: 1 })
  expect((await creator.call(`DELETE ${path}/members/${(await signIn()).id}`)).status).toBe(404)
})

test('a large group is out of reach once deleted, and the job erases what is left', async () => {
  const { startGroup, api, dump } = await startApi()
  const { creator, member, group, path, challenge } = await startGroup()
  const { id: challengeId } = await challenge()
  const { id: runId } = await member.run()
  const rows = (more) =>
    Array.from({ length: 300 }, () => ({ runId: randomUUID(), userId: member.id, ...more }))
  await api.db
    .insertInto('feed_entries')
    .values(rows({ groupId: group.id, startedAt: 0 }))
    .execute()
  await api.db
    .insertInto('contributions')
    .values(rows({ challengeId, parts: 0 }))
    .execute()

  await creator.ok(`DELETE ${path}`)
  expect((await dump()).contributions).toHaveLength(301)
  for (const [route, body] of [
    [`GET ${path}`],
    ['POST /groups', { id: group.id, name: 'Again' }],
    ...[group.inviteCode, group.id].map((code) => ['POST /groups/join', { code }]),
  ])
    expect([route, (await creator.call(route, body)).status]).toEqual([route, 404])
  await member.ok(`DELETE /runs/${runId}`)

  await Promise.all([keepHouse(api), keepHouse(api)])
  const { erasures: _, ...tables } = await dump()
  expect(JSON.stringify(tables)).not.toMatch(new RegExp(`${group.id}|${challengeId}`))
})

test('someone who rejoins is told what their runs from an earlier membership count toward', async () => {
  const { startGroup, clock } = await startApi()
  const { member, group, path, challenge, detail } = await startGroup()
  await challenge({ metric: 'runs' })
  const during = clock.now
  clock.now += 60_000
  await member.ok(`DELETE ${path}/members/${member.id}`)
  const between = clock.now
  clock.now += 60_000
  await member.ok('POST /groups/join', { code: group.inviteCode })
  for (const startedAt of [during, between]) await member.run({ startedAt })
  expect(await detail()).toMatchObject({
    runs: [],
    challenges: [{ total: 1 }],
    earlierMemberships: [],
  })
  const groups = await member.ok('GET /groups')
  expect([during, between].map((startedAt) => sharingEffect(groups, startedAt))).toMatchObject([
    { wasMember: true, groups: [], challenges: ['June'] },
    { wasMember: false, groups: [], challenges: [] },
  ])
})
