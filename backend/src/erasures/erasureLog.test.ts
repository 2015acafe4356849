import { randomUUID } from 'node:crypto'
import { appendFileSync, copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { keepHouse } from '../jobs/housekeeping'
import { followErasures } from '../jobs/followErasures'
import { startApi } from '../testing/harness'
import { loggedKinds, logPathOf, restart, restoreAndRestart } from '../testing/restore'
import { editOf } from '../testing/uploads'
import { erasureSchema } from './entries'

const DAY_MS = 24 * 3600_000
const files = require('node:fs/promises')
afterEach(() => jest.restoreAllMocks())

function fillDisk() {
  for (const write of ['appendFile', 'writeFile'])
    jest.spyOn(files, write).mockRejectedValue(Object.assign(new Error('Full'), { code: 'ENOSPC' }))
}

async function start() {
  const server = await startApi()
  await restart(server)
  return { ...server, runner: await server.signIn() }
}

const linesOf = (entries) => entries.map((entry) => `\n${JSON.stringify(entry)}`).join('')

test.each([
  ['1', ['sharing', 'run', 'membership', 'group', 'account']],
  ['2', erasureSchema.options.map(({ shape }) => shape.kind.value)],
])(
  'every kind of entry in log format %s is read, and kept from other users',
  async (format, kinds) => {
    const server = await startApi()
    copyFileSync(join(__dirname, `../db/fixtures/erasures-${format}.log`), logPathOf(server))
    await restart(server)
    expect([loggedKinds(server).sort(), server.logged]).toEqual([[...kinds].sort(), []])
    expect(statSync(logPathOf(server)).mode & 0o777).toBe(0o600)
  },
)

test('format 1 is repeated over a backup from before it, and undoes nothing that came after', async () => {
  const server = await start()
  const { creator, member, group, detail } = await server.startGroup()
  const [deleted, hidden, reshared] = [
    await creator.run(),
    await creator.run(),
    await creator.run(),
  ]
  const [userId, edited] = [creator.id, Date.parse(hidden.upload.updatedAt)]
  writeFileSync(
    logPathOf(server),
    linesOf([
      { kind: 'run', userId, runId: deleted.id },
      { kind: 'sharing', userId, runId: hidden.id, until: edited - 1 },
      { kind: 'sharing', userId, runId: hidden.id, until: edited + 1 },
      { kind: 'sharing', userId, runId: reshared.id, until: edited - 1 },
      { kind: 'group', userId, groupId: group.id, until: server.clock.now - 1 },
      { kind: 'membership', userId: member.id, groupId: group.id, until: server.clock.now + 1 },
      { kind: 'account', userId: server.runner.id },
    ]),
  )
  await restart(server)
  const { runs, members, inviteCode } = await detail()
  expect([runs, members]).toMatchObject([[{ id: reshared.id }], [{ userId }]])
  expect(inviteCode).not.toBe(group.inviteCode)
  expect((await server.runner.call('GET /me')).body.code).toBe('account_deleted')
})

test('a cut line, a failing entry or a stolen id stops no other entry', async () => {
  const server = await start()
  const { runner, api, logged } = server
  const [failing, plain] = [await runner.run(), await runner.run()]
  const stolen = await (await server.signIn()).run()
  const setZones = (zones) =>
    api.db.updateTable('runs').set({ zones }).where('id', '=', failing.id).execute()
  await setZones('{')
  const entries = [failing, stolen, plain].map(({ id }) => ({
    kind: 'run',
    userId: runner.id,
    runId: id,
  }))
  writeFileSync(logPathOf(server), `{"kind":"ru${linesOf(entries)}`)
  await restart(server)
  expect(logged).toMatchObject([{ line: 1 }, { erasureNotRepeated: `run ${failing.id}` }])
  expect((await runner.call(`GET /runs/${plain.id}`)).status).toBe(404)

  await setZones('[]')
  await restart(server)
  expect((await server.dump()).runs).toMatchObject([{ id: stolen.id }])
})

test.each([
  ['by itself', ({ api }) => followErasures(api)()],
  ['after a restart', restart],
])('a delete while the disk is full is written later, %s', async (_, carryOn) => {
  const server = await start()
  const { id } = await server.runner.run()
  const backup = await server.dump()
  fillDisk()
  await server.runner.ok(`DELETE /runs/${id}`)
  await carryOn(server)
  expect([loggedKinds(server), server.logged[0].code]).toEqual([[], 'ENOSPC'])
  jest.restoreAllMocks()
  await carryOn(server)
  await restoreAndRestart(server, backup)
  expect((await server.runner.ok('GET /runs')).deleted).toEqual([id])
})

test('repeats add no lines, and the log is not read again while the server runs', async () => {
  const server = await start()
  const { runner } = server
  let { id, upload } = await runner.run()
  const open = jest.spyOn(files, 'open')
  for (const visibility of ['private', 'groups', 'private', 'groups', 'private'])
    await runner.ok(`PUT /runs/${id}`, (upload = editOf(upload, { visibility })))
  for (let i = 0; i < 3; i++) await runner.ok(`DELETE /runs/${id}`)
  expect(loggedKinds(server).filter((kind) => kind === 'run')).toHaveLength(1)
  server.clock.now += DAY_MS
  await keepHouse(server.api)
  expect([loggedKinds(server), open.mock.calls]).toEqual([['sharing', 'run'], []])
})

test('a long log of format 1 is taken in by batches, with each entry once', async () => {
  const server = await start()
  const entries = Array.from({ length: 2500 }, () => ({
    kind: 'run',
    userId: randomUUID(),
    runId: randomUUID(),
  }))
  appendFileSync(logPathOf(server), linesOf([...entries, ...entries]))
  await restart(server)
  expect(loggedKinds(server)).toHaveLength(2500)
})

test('entries go after 29 days, unless a backup is older', async () => {
  const server = await start()
  const { api, clock, runner } = server
  const setOldestBackup = (oldestBackupAt) =>
    api.db.updateTable('erasure_state').set({ oldestBackupAt }).execute()
  async function after(days) {
    clock.now += days * DAY_MS
    await keepHouse(api)
    return [loggedKinds(server).length, (await server.dump()).erasures.length]
  }
  await runner.ok(`DELETE /runs/${randomUUID()}`)
  const oldLog = readFileSync(logPathOf(server))
  expect(await after(28)).toEqual([1, 1])
  await setOldestBackup(clock.now - 29 * DAY_MS)
  expect(await after(60)).toEqual([1, 1])
  await setOldestBackup(null)
  expect(await after(1)).toEqual([0, 0])

  // Another process, which was down meanwhile, does not bring them back.
  writeFileSync(logPathOf(server), oldLog)
  await restart(server)
  expect(loggedKinds(server)).toEqual([])
})

test('a server that stood still for months still repeats its log over an old backup', async () => {
  const server = await start()
  const backup = await server.dump()
  await server.runner.ok('POST /me/deletion')
  server.clock.now += 90 * DAY_MS
  await restoreAndRestart(server, backup)
  expect((await server.call('POST /auth/refresh', server.runner.tokens)).body.code).toBe(
    'account_deleted',
  )
})
