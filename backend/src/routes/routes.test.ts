import { editOf } from '../testing/uploads'
import { startApi } from '../testing/harness'

const OPEN = /^\/(health|about|auth\/|groups\/preview)/

async function start() {
  const server = await startApi()
  const group = await server.startGroup()
  const run = await group.creator.run()
  const challenge = await group.challenge()
  const { paths } = (await server.call('GET /openapi.json')).body
  const routes = Object.entries(paths).flatMap(([pattern, methods]) =>
    Object.keys(methods).map((method) => {
      const path = pattern
        .replace('{id}', pattern.startsWith('/runs') ? run.id : group.group.id)
        .replace('{userId}', group.creator.id)
        .replace('{runId}', run.id)
        .replace('{challengeId}', challenge.id)
      const body = {
        put: editOf(run.upload, { note: 'Mine now' }),
        patch: { name: 'Mine now', creatorId: group.member.id },
        post: { ...group.draft, userId: group.creator.id },
      }[method]
      return {
        pattern,
        route: `${method.toUpperCase()} ${path}`,
        body,
        takesBody: 'requestBody' in methods[method],
      }
    }),
  )
  return { ...server, ...group, routes }
}

// Users and groups count every attempt to lock them.
const withoutLocks = (tables) =>
  JSON.stringify(tables, (key, value) => (['revision', 'version'].includes(key) ? 0 : value))

test('a stranger gets 401 from every route but health, sign-in and an invitation’s name', async () => {
  const { routes, call, creator } = await start()
  const guarded = routes.filter(({ pattern }) => !OPEN.test(pattern))
  expect(guarded.length).toBeGreaterThanOrEqual(21)
  const [, claims] = creator.tokens.accessToken.split('.')
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`
  for (const { route, body } of guarded)
    for (const headers of [
      {},
      { authorization: `Bearer ${unsigned}` },
      { authorization: `Bearer ${creator.tokens.refreshToken}` },
    ])
      expect([route, (await call(route, body, headers)).status]).toEqual([route, 401])
})

test("another user can neither read nor change someone's run or group", async () => {
  const { routes, signIn, dump } = await start()
  const outsider = await signIn()
  const before = withoutLocks(await dump())
  for (const { route, body } of routes.filter(({ pattern }) => pattern.includes('{id}')))
    expect([route, (await outsider.call(route, body)).status]).toEqual([route, 404])
  expect(await outsider.ok('GET /groups')).toEqual([])
  expect((await outsider.ok('GET /runs')).runs).toEqual([])
  expect(withoutLocks(await dump())).toBe(before)
})

test("only the creator can do the creator's actions", async () => {
  const { routes, member, dump } = await start()
  const before = withoutLocks(await dump())
  const actions = routes.filter(
    ({ pattern, route }) =>
      /^\/groups\/\{id\}(?!\/hidden-members)/.test(pattern) && !route.startsWith('GET'),
  )
  expect(actions).toHaveLength(9)
  for (const { route, body } of actions)
    expect([route, (await member.call(route, body)).status]).toEqual([route, 403])
  expect(withoutLocks(await dump())).toBe(before)
})

test('a malformed body gets 400 from every route that takes one, and changes nothing', async () => {
  const { routes, creator, dump } = await start()
  const before = await dump()
  for (const { route } of routes.filter(({ takesBody }) => takesBody))
    for (const body of ['', '{', '[]', 'null', '"text"', '{"__proto__":{"a":1}}']) {
      const reply = await creator.call(route, body, { 'content-type': 'application/json' })
      expect([route, body, reply.status, Object.keys(reply.body)]).toEqual([
        route,
        body,
        400,
        ['code', 'message'],
      ])
    }
  expect(await dump()).toEqual(before)
})

test('local mode refuses a Host that is not loopback', async () => {
  const { call } = await startApi()
  const status = async (host) => (await call('GET /health', undefined, { host })).status
  for (const host of ['localhost:8080', '127.0.0.1', '[::1]:8080'])
    expect(await status(host)).toBe(200)
  for (const host of ['runs.example.org', 'localhost.example.org', '127.0.0.1.example.org'])
    expect(await status(host)).toBe(403)
})
