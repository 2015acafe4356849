import { loopPoints } from '@relaxed/core/testing/routes'
import { randomUUID } from 'node:crypto'
import { startApi } from '../testing/harness'
import { holdUpload } from '../testing/heldUploads'
import { uploadOf } from '../testing/uploads'

async function start() {
  const server = await startApi()
  const address = await server.app.listen({ host: '127.0.0.1', port: 0 })
  const [greedy, other] = [await server.signIn(), await server.signIn()]
  const hold = (count, body) =>
    Array.from({ length: count }, () => holdUpload(address, greedy.tokens.accessToken, body))
  return { ...server, greedy, other, hold }
}

const bodyOfRun = () => Buffer.from(JSON.stringify(uploadOf(loopPoints({ metres: 300 }))))

const until = async (isDone) => {
  while (!(await isDone())) await new Promise((resolve) => setTimeout(resolve, 20))
}

test('24 long uploads held open stop no other account, nor that one once they are dropped', async () => {
  const { app, greedy, other, hold } = await start()
  let arrived = 0
  app.server.on('request', () => arrived++)
  const sockets = []
  app.server.on('connection', (socket) => sockets.push(socket))
  const body = Buffer.alloc(15 * 2 ** 20, ' ')
  const held = hold(24, body)
  const read = () => sockets.filter(({ bytesRead }) => bytesRead > body.length).length
  await until(() => arrived === 24 && read() >= 2)

  await other.ok(`PUT /runs/${randomUUID()}`, uploadOf(loopPoints({ metres: 40_000 })))
  await greedy.ok('GET /me')
  expect(read()).toBe(2)
  for (const { drop } of held) drop()
  await greedy.run()
})

test('past 100 waiting an account is told to slow down, and those that waited go through', async () => {
  const { hold } = await start()
  const held = hold(110, bodyOfRun())
  const statuses = []
  for (const { status } of held) void status.then((code) => statuses.push(code))
  await until(() => statuses.length === 8)
  for (const { finish } of held) finish()
  await until(() => statuses.length === 110)
  expect(statuses).toEqual([...Array(8).fill(429), ...Array(102).fill(200)])
})

test('hanging up gives no more turns, and loses none', async () => {
  const { api, app, greedy, hold } = await start()
  const blocked = await api.db.startTransaction().execute()
  await blocked.updateTable('users').set('revision', 0).execute()
  const sockets = []
  app.server.on('request', ({ socket }) => sockets.push(socket))
  const held = hold(10, bodyOfRun())
  for (const { finish } of held) finish()
  await until(() => sockets.length === 10)
  for (const { drop } of held) drop()
  await until(() => sockets.every(({ destroyed }) => destroyed))
  await blocked.rollback().execute()
  await greedy.run()
  expect((await greedy.ok('GET /runs')).runs.length).toBeLessThanOrEqual(3)
})
