import { appendFileSync } from 'node:fs'
import { join } from 'node:path'
import { startApi } from '../testing/harness'
import { editOf } from '../testing/uploads'
import { keepHouse } from './housekeeping'

async function restore({ api: { db } }, backup) {
  for (const [table, rows] of Object.entries(backup)) {
    await db.deleteFrom(table).execute()
    if (rows.length) await db.insertInto(table).values(rows).execute()
  }
}

test('a restored backup brings back no deleted run or account, and no share that was taken back', async () => {
  const server = await startApi()
  const { creator, member, challenge, detail } = await server.startGroup()
  await challenge({ metric: 'runs' })
  const [kept, deleted, hidden] = [await creator.run(), await creator.run(), await creator.run()]
  await member.run()
  const backup = await server.dump()

  await creator.ok(`DELETE /runs/${deleted.id}`)
  appendFileSync(join(server.api.config.DATA_DIR, 'erasures.log'), '\n{"kind":"ru')
  await creator.ok(`PUT /runs/${hidden.id}`, editOf(hidden.upload, { visibility: 'private' }))
  await member.ok('POST /me/deletion')
  await restore(server, backup)
  expect((await detail()).runs).toHaveLength(4)

  await keepHouse(server.api)
  expect(await detail()).toMatchObject({
    runs: [{ id: kept.id }],
    members: [{ userId: creator.id }],
    challenges: [{ total: 1 }],
  })
  expect((await creator.ok('GET /runs')).deleted).toEqual([deleted.id])
  expect((await member.call('GET /me')).body.code).toBe('account_deleted')
  expect(server.logged).toEqual([{ erasureLog: 'Unreadable line', line: 3 }])
})

test('a run that was made Private and shared again stays shared', async () => {
  const server = await startApi()
  const { member, detail } = await server.startGroup()
  const { id, upload } = await member.run()
  const madePrivate = editOf(upload, { visibility: 'private' })
  await member.ok(`PUT /runs/${id}`, madePrivate)
  await member.ok(`PUT /runs/${id}`, editOf(madePrivate, { visibility: 'groups' }))
  await keepHouse(server.api)
  expect((await detail()).runs).toMatchObject([{ id }])
})

test('nor a removed member, the code that they know, or a deleted group', async () => {
  const server = await startApi()
  const { creator, member, group, path, detail } = await server.startGroup()
  const rejoiner = await server.signIn()
  const deleted = await creator.ok('POST /groups', { name: 'Short-lived' })
  for (const [user, { inviteCode }] of [
    [rejoiner, group],
    [member, deleted],
  ])
    await user.ok('POST /groups/join', { code: inviteCode })
  server.clock.now += 1000
  await rejoiner.ok(`DELETE ${path}/members/${rejoiner.id}`)
  await rejoiner.ok('POST /groups/join', { code: group.inviteCode })
  const backup = await server.dump()

  await creator.ok(`DELETE ${path}/members/${member.id}`)
  await member.ok(`DELETE /groups/${deleted.id}/members/${member.id}`)
  await creator.ok(`DELETE /groups/${deleted.id}`)
  await restore(server, backup)
  expect(await member.ok('GET /groups')).toHaveLength(2)

  await keepHouse(server.api)
  expect((await detail()).members.map(({ userId }) => userId)).toEqual([creator.id, rejoiner.id])
  expect(await creator.ok('GET /groups')).toMatchObject([{ id: group.id }])
  expect((await member.call('POST /groups/join', { code: group.inviteCode })).status).toBe(404)
})
