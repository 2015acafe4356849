import { trimRun } from '@relaxed/core/route/trim'
import {
  EMAIL,
  idsOn,
  offline,
  PRIVATE,
  runAt,
  SHARED,
  twoPhones,
} from '../../../testing/twoPhones'

const [hidden, deleted, trimmed, lost] = [100, 200, 300, 400].map((minutes) => runAt(minutes))
const idsOf = (...runs) => runs.map(({ id }) => id).sort()

/** Both phones know of changes that the server has since forgotten. */
async function afterRestore() {
  const world = await twoPhones()
  const { a, b } = world
  await world.onBoth(SHARED, hidden, deleted, trimmed)
  const restore = await world.backUp()
  a.editRun(hidden.id, { visibility: 'private', note: 'Just for me' })
  a.removeRun(deleted.id)
  a.replaceWithTrimmed(trimRun(trimmed, { from: 0, to: Date.parse(trimmed.startedAt) + 300_000 }))
  a.addRun(lost, SHARED)
  await world.syncInTurn(a, b)
  await restore()
  return world
}

const MENDED = {
  [hidden.id]: { visibility: 'private', note: 'Just for me' },
  [trimmed.id]: { activeSeconds: 300 },
}

test.each([
  ['by itself', () => {}],
  ['after the server has repeated its erasures', (api) => api.erasures.catchUp()],
])('a phone sends the runs, edits and deletes that were lost, %s', async (_, prepare) => {
  const { a, api, serverRuns } = await afterRestore()
  await prepare(api)
  await a.restart().sync()
  const runs = await serverRuns()
  expect([Object.keys(runs).sort(), runs]).toMatchObject([idsOf(hidden, trimmed, lost), MENDED])
  expect([idsOn(a), a.owner.outbox.read()]).toEqual([idsOf(hidden, trimmed, lost), {}])
})

test('a phone that only heard of them mends what it can, and keeps a run it has no points for', async () => {
  const { a, b, serverRuns, syncInTurn } = await afterRestore()
  await b.sync()
  const runs = await serverRuns()
  expect([Object.keys(runs).sort(), runs]).toMatchObject([idsOf(hidden, trimmed), MENDED])
  expect(b.owner.runs.read(lost.id)).toMatchObject({ syncState: 'local', refused: true })
  await syncInTurn(a, b)
  expect(b.owner.runs.read(lost.id)).toMatchObject({ syncState: 'synced', refused: false })
})

test('a phone notices even once the server has passed its cursor again', async () => {
  const { a, b, signIn, serverRuns, syncInTurn } = await afterRestore()
  const client = await signIn('Runner', EMAIL)
  const newer = []
  for (let count = 0; count < 10; count++) newer.push(await client.run())
  expect((await client.ok('GET /runs')).cursor).toBeGreaterThan(b.owner.cursor.read())
  await syncInTurn(b, a, b)
  const all = idsOf(hidden, trimmed, lost, ...newer)
  expect([idsOn(a), idsOn(b), await serverRuns()]).toMatchObject([all, all, MENDED])
})

test('editing a lost run sends it whole', async () => {
  const { a, serverRuns } = await afterRestore()
  a.editRun(lost.id, { note: 'Still here' })
  await a.sync()
  expect((await serverRuns())[lost.id]).toMatchObject({ note: 'Still here', visibility: 'groups' })
})

test('an upload that was confirmed, but lost before the next pull, is sent again', async () => {
  const { a, link, backUp, serverRuns } = await twoPhones()
  const restore = await backUp()
  link.reply = (deliver, route) => (route === 'get /runs' ? offline() : deliver())
  a.addRun(lost, PRIVATE)
  await a.sync()
  expect(a.owner.runs.read(lost.id).syncState).toBe('synced')
  await restore()
  link.reply = undefined
  await a.sync()
  expect(Object.keys(await serverRuns())).toEqual([lost.id])
})
