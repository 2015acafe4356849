import { keyedHash } from '../../security/secrets'
import { startApi } from '../../testing/harness'

const email = 'runner@example.org'
const MINUTE = 60_000

async function start() {
  const server = await startApi()
  return {
    ...server,
    ask: (address = email) => server.call('POST /auth/request-code', { email: address }),
    verify: (code = '123456', address = email) =>
      server.call('POST /auth/verify', { email: address, code }),
    refresh: (refreshToken) => server.call('POST /auth/refresh', { refreshToken }),
  }
}

test('an address as people type it reaches one account, and can ask again at once', async () => {
  const { ask, verify } = await start()
  const first = await ask('  Runner@Example.ORG ')
  const { body } = await verify(' 123 456 ')
  expect(body.user).toMatchObject({
    email,
    onboarded: false,
    hasName: false,
    messageTime: '08:00',
  })
  expect(await ask()).toEqual(first)
  expect((await verify()).body.user.id).toBe(body.user.id)
})

test('a code works once, for ten minutes and five tries', async () => {
  const { ask, verify, clock } = await start()
  await ask()
  expect((await verify()).status).toBe(200)
  expect((await verify()).body).toMatchObject({ code: 'code_spent' })

  await ask()
  clock.now += 10 * MINUTE
  expect((await verify()).status).toBe(400)

  await ask()
  await Promise.all([1, 2, 3, 4, 5].map(() => verify('000000')))
  expect((await verify()).status).toBe(400)

  await ask()
  await Promise.all([1, 2, 3, 4].map(() => verify('000000')))
  const racing = await Promise.all([verify(), verify()])
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 400])
})

test('an address gets five codes in half an hour', async () => {
  const { ask, clock } = await start()
  for (let i = 0; i < 5; i++) expect((await ask()).status).toBe(200)
  expect((await ask()).status).toBe(429)
  clock.now += 30 * MINUTE
  expect((await ask()).status).toBe(200)
})

test('refresh tokens rotate, survive a lost reply, and are stored hashed', async () => {
  const { signIn, refresh, dump } = await start()
  const first = (await signIn()).tokens.refreshToken
  const second = (await refresh(first)).body.refreshToken
  expect(second).not.toBe(first)
  expect((await refresh(first)).body.refreshToken).toBe(second)
  const third = (await refresh(second)).body.refreshToken
  expect((await refresh(first)).status).toBe(401)
  expect(JSON.stringify(await dump())).not.toContain(third.split('.')[2])
})

test('an expired token says so, and signing out ends both tokens', async () => {
  const { signIn, call, refresh, clock } = await start()
  const { tokens } = await signIn()
  const me = async () =>
    (await call('GET /me', undefined, { authorization: `Bearer ${tokens.accessToken}` })).body.code
  clock.now += 16 * MINUTE
  expect(await me()).toBe('token_expired')
  clock.now -= 16 * MINUTE
  await call('POST /auth/sign-out', { refreshToken: `${tokens.refreshToken}x` })
  expect(await me()).toBeUndefined()
  await call('POST /auth/sign-out', tokens)
  expect(await me()).toBe('token_invalid')
  expect((await refresh(tokens.refreshToken)).status).toBe(401)
})

test('a token rotated since a backup works on the restored server, unless it was altered', async () => {
  const { api, signIn, refresh, dump } = await start()
  let token = (await signIn()).tokens.refreshToken
  const [backedUp] = (await dump()).sessions
  const inBackup = token
  for (let i = 0; i < 3; i++) token = (await refresh(token)).body.refreshToken
  await api.db.updateTable('sessions').set(backedUp).execute()
  expect((await refresh(token.replace('.3.', '.4.'))).status).toBe(401)
  expect((await refresh(token)).status).toBe(200)
  expect((await refresh(inBackup)).status).toBe(401)
})

test('a refresh token issued by release 1.0.0 still rotates', async () => {
  const { api, signIn, refresh } = await start()
  const old = (await signIn()).tokens.refreshToken.split('.').slice(0, 3).join('.')
  const tokenHash = keyedHash(api.secret, 'refresh', old)
  await api.db.updateTable('sessions').set({ tokenHash }).execute()
  expect((await refresh((await refresh(old)).body.refreshToken)).status).toBe(200)
  expect((await refresh(old)).status).toBe(401)
})
