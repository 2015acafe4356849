import { keepHouse } from '../jobs/housekeeping'
import { startApi } from '../testing/harness'
import { restart, restore, restoreAndRestart } from '../testing/restore'
import { editOf } from '../testing/uploads'

test('a restored backup brings back no deleted run or account, share, note or session', async () => {
  const server = await startApi()
  const { creator, member, challenge, detail } = await server.startGroup()
  await challenge({ metric: 'runs' })
  const [kept, deleted] = [await creator.run({}, { note: 'By my door' }), await creator.run()]
  const hidden = await creator.run()
  await member.run()
  const signedOut = await server.signIn()
  const backup = await server.dump()

  await creator.ok(`DELETE /runs/${deleted.id}`)
  await creator.ok(`PUT /runs/${hidden.id}`, editOf(hidden.upload, { visibility: 'private' }))
  await creator.ok(`PUT /runs/${kept.id}`, editOf(kept.upload, { note: null }))
  await member.ok('POST /me/deletion')
  await server.call('POST /auth/sign-out', signedOut.tokens)
  await restore(server, backup)
  expect((await detail()).runs).toHaveLength(4)

  // Even a server that was left running notices.
  await keepHouse(server.api)
  expect(await detail()).toMatchObject({
    runs: [{ id: kept.id, note: null }],
    members: [{ userId: creator.id }],
    challenges: [{ total: 1 }],
  })
  expect((await creator.ok('GET /runs')).deleted).toEqual([deleted.id])
  expect((await member.call('GET /me')).body.code).toBe('account_deleted')
  expect((await signedOut.call('GET /me')).status).toBe(401)
  expect(server.logged).toEqual([])
})

test('a run that was made Private and shared again stays shared, with its new note', async () => {
  const server = await startApi()
  const { member, detail } = await server.startGroup()
  const { id, upload } = await member.run({}, { note: 'First' })
  const erased = editOf(upload, { visibility: 'private', note: null })
  await member.ok(`PUT /runs/${id}`, erased)
  await member.ok(`PUT /runs/${id}`, editOf(erased, { visibility: 'groups', note: 'Second' }))
  await restoreAndRestart(server, await server.dump())
  expect((await detail()).runs).toMatchObject([{ id, note: 'Second' }])
})

/** A run that is newer than the backup, changed by `erase` before the restore. */
async function lostRun(erase, editCounts) {
  const server = await startApi()
  const group = await server.startGroup()
  const backup = await server.dump()
  const { id, upload } = await group.member.run({}, { note: 'By my door', editCounts })
  await erase(group.member, id, upload)
  await restoreAndRestart(server, backup)
  return { ...server, ...group, route: `PUT /runs/${id}`, upload }
}

const remove = (runner, id) => runner.ok(`DELETE /runs/${id}`)
const edit = (changes, field) => (runner, id, upload) =>
  runner.ok(
    `PUT /runs/${id}`,
    editOf(upload, { ...changes, editCounts: upload.editCounts && { [field]: { a: 1 } } }),
  )
const [unshare, clearNote] = [
  edit({ visibility: 'private' }, 'visibility'),
  edit({ note: null }, 'note'),
]

describe.each([
  ['counts edits', {}],
  ['counts none', undefined],
])('when a phone that %s sends the old version of a run that the backup lacks', (_, counts) => {
  test.each([
    ['deleted', remove, 410, []],
    ['Private', unshare, 200, []],
    ['without its note', clearNote, 200, [{ note: null }]],
  ])('it stays %s', async (_, erase, status, feed) => {
    const { member, route, upload, detail } = await lostRun(erase, counts)
    expect((await member.call(route, upload)).status).toBe(status)
    expect((await detail()).runs).toMatchObject(feed)
  })
})

test('a later clock does not bring a share back, but a later choice does', async () => {
  const { member, route, upload, detail } = await lostRun(unshare, {})
  const later = { ...upload, updatedAt: '2025-06-03T07:00:00Z', editCounts: { note: { b: 1 } } }
  const saved = await member.ok(route, later)
  expect((await detail()).runs).toEqual([])
  const editCounts = { ...saved.editCounts, visibility: { a: 1, b: 1 } }
  await member.ok(route, editOf(later, { editCounts }))
  expect((await detail()).runs).toHaveLength(1)
})

test('a note written meanwhile on another phone is not cleared', async () => {
  const { member, route, upload } = await lostRun(clearNote, {})
  const rival = { ...upload, note: 'Lovely', editCounts: { note: { b: 1 } } }
  expect((await member.ok(route, rival)).note).toBe('Lovely')
})

test.each([remove, unshare, clearNote])(
  'another account cannot take the id of such a run, and the server starts again (%#)',
  async (erase) => {
    const server = await lostRun(erase)
    expect((await server.creator.call(server.route, server.upload)).status).toBe(404)
    await restart(server)
    expect(server.logged).toEqual([])
  },
)

test('an account that is newer than the backup keeps its erasures when it is made afresh', async () => {
  const server = await startApi()
  const backup = await server.dump()
  const runner = await server.signIn()
  const [deleted, hidden] = [await runner.run(), await runner.run()]
  await remove(runner, deleted.id)
  await unshare(runner, hidden.id, hidden.upload)
  await restoreAndRestart(server, backup)
  const afresh = await server.signIn('Runner', runner.email)
  expect((await afresh.call(`PUT /runs/${deleted.id}`, deleted.upload)).status).toBe(410)
  expect((await afresh.ok(`PUT /runs/${hidden.id}`, hidden.upload)).visibility).toBe('private')
})
