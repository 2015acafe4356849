import { readFileSync } from 'node:fs'
import { startApi } from '../testing/harness'
import { logPathOf, restoreAndRestart } from '../testing/restore'

async function start() {
  const server = await startApi()
  const group = await server.startGroup()
  const outsider = await server.signIn('Outsider')
  const join = async (user, code) => (await user.call('POST /groups/join', { code })).status
  /** Backs up, lets `change` happen, and restores. */
  async function across(change) {
    const backup = await server.dump()
    server.clock.now += 1000
    const result = await change()
    await restoreAndRestart(server, backup)
    expect(server.logged).toEqual([])
    return result
  }
  return { ...server, ...group, outsider, join, across }
}

const idsOf = ({ members }) => members.map(({ userId }) => userId)

test('a replaced code stays dead, and the new one works', async () => {
  const { creator, outsider, group, path, join, across } = await start()
  const { inviteCode } = await across(() => creator.ok(`POST ${path}/invite-code`))
  expect([await join(outsider, group.inviteCode), await join(outsider, inviteCode)]).toEqual([
    404, 200,
  ])
})

test.each(['before', 'after'])(
  'a removed member who joined %s the backup stays out',
  async (when) => {
    const { creator, outsider, member, group, path, join, across, detail } = await start()
    const removed = when === 'before' ? member : outsider
    await across(async () => {
      await join(removed, group.inviteCode)
      await creator.ok(`DELETE ${path}/members/${removed.id}`)
    })
    expect(await join(removed, group.inviteCode)).toBe(404)
    expect(idsOf(await detail())).not.toContain(removed.id)
  },
)

test('a member who left stays out, and the code still works', async () => {
  const { creator, member, group, path, across, detail } = await start()
  await across(() => member.ok(`DELETE ${path}/members/${member.id}`))
  expect(await detail()).toMatchObject({
    inviteCode: group.inviteCode,
    members: [{ userId: creator.id }],
  })
})

test('a member who left and came back before the backup stays in', async () => {
  const { member, group, path, join, across, detail } = await start()
  await member.ok(`DELETE ${path}/members/${member.id}`)
  await join(member, group.inviteCode)
  await across(() => {})
  expect(idsOf(await detail())).toContain(member.id)
})

test('a deleted group stays deleted', async () => {
  const { creator, member, outsider, group, path, join, across } = await start()
  await across(async () => {
    await creator.ok(`POST ${path}/invite-code`)
    await creator.ok(`DELETE ${path}`)
  })
  expect([await member.ok('GET /groups'), await join(outsider, group.inviteCode)]).toEqual([
    [],
    404,
  ])
})

test("a restore undoes none of the creator's actions, and the log shows no name or code", async () => {
  const server = await start()
  const { creator, member, path, challenge, across } = server
  const [removed, ended] = [await challenge(), await challenge({ metric: 'runs' })]
  const [kept, takenOut] = [await member.run(), await member.run()]
  const { lost, inviteCode } = await across(async () => {
    const lost = await member.run()
    for (const { id } of [takenOut, lost]) await creator.ok(`DELETE ${path}/runs/${id}`)
    await creator.ok(`DELETE ${path}/challenges/${removed.id}`)
    await creator.ok(`POST ${path}/challenges/${ended.id}/end`)
    const { inviteCode } = await creator.ok(`POST ${path}/invite-code`)
    await creator.ok(`PATCH ${path}`, { name: 'Typo' })
    await creator.ok(`PATCH ${path}`, { name: 'Monday amblers', creatorId: member.id })
    return { lost, inviteCode }
  })
  await member.ok(`PUT /runs/${lost.id}`, lost.upload)
  expect(await member.ok(`GET ${path}`)).toMatchObject({
    name: 'Monday amblers',
    creatorId: member.id,
    challenges: [{ id: ended.id, state: 'ended', total: 2 }],
    runs: [{ id: kept.id }],
  })
  expect(readFileSync(logPathOf(server), 'utf8')).not.toMatch(new RegExp(`amblers|${inviteCode}`))
})

test('a group outlives a creator who handed it over, even to a new member, and left for good', async () => {
  const server = await start()
  const { creator, member, outsider, group, path, join } = server
  const backup = await server.dump()
  await join(outsider, group.inviteCode)
  await creator.ok(`PATCH ${path}`, { creatorId: outsider.id })
  await creator.ok('POST /me/deletion')
  await outsider.ok(`PATCH ${path}`, { creatorId: member.id })
  // The second time, the log has been rewritten with the latest entry about each thing.
  for (let restores = 0; restores < 2; restores++) {
    await restoreAndRestart(server, backup)
    const detail = await member.ok(`GET ${path}`)
    expect([detail.creatorId, idsOf(detail)]).toEqual([member.id, [member.id, outsider.id]])
  }
})

test('a new secret loses the new code, but not the end of the old one', async () => {
  const { api, creator, group, path, across } = await start()
  await across(async () => {
    await creator.ok(`POST ${path}/invite-code`)
    api.secret = 'another secret, which is also long enough'
  })
  const [{ inviteCode }] = await api.db.selectFrom('groups').selectAll().execute()
  expect([inviteCode.length, inviteCode === group.inviteCode]).toEqual([8, false])
})
