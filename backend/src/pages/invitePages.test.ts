import Fastify from 'fastify'
import { startApi } from '../testing/harness'
import { addInvitePages } from './invitePages'

const SETTINGS = {
  APP_ID: 'org.example.running',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: 'aa:01, BB:02',
  APP_STORE_URL: 'https://apps.example.org/app?a=1&b=2',
  PLAY_STORE_URL: 'https://play.example.org/app',
}

const linksIn = ({ body }) => [...body.matchAll(/<a [^>]*href="([^"]*)"/g)].map(([, href]) => href)

const previewOf = ({ body }) =>
  ['title', 'description'].map((tag) => new RegExp(`"og:${tag}" content="([^"]*)"`).exec(body)[1])

async function start(settings) {
  const server = await startApi(settings)
  const made = await server.startGroup()
  const visit = (code, remoteAddress) => server.app.inject({ url: `/join/${code}`, remoteAddress })
  return { ...server, ...made, visit, code: made.group.inviteCode }
}

test('the page and its chat preview name the group, until the code is replaced', async () => {
  const { visit, code, creator, path } = await start()
  const live = await visit(code.toLowerCase())
  expect(previewOf(live)[0]).toBe('You are invited to “Sunday strollers”')
  expect(live.body).toContain('<h1>You are invited to “Sunday strollers”</h1>')
  expect(linksIn(live)).toEqual([`relaxedrunning://join/${code}`])
  expect(live.headers['referrer-policy']).toBe('no-referrer')

  await creator.ok(`POST ${path}/invite-code`)
  const old = await visit(code)
  expect([old.statusCode, previewOf(old), linksIn(old)]).toEqual([
    200,
    ['This invitation is old', 'Ask the person who invited you for a new one.'],
    [],
  ])
  expect(old.body).not.toContain('Sunday')
})

test("a group's name stays text on the page and in its preview tags", async () => {
  const { visit, code, creator, path } = await start()
  await creator.ok(`PATCH ${path}`, { name: `"></title><img src=x>'$&{{name}}` })
  const page = await visit(code)
  const title = 'You are invited to “&quot;&gt;&lt;/title&gt;&lt;img src=x&gt;&#39;$&amp;{{name}}”'
  expect(previewOf(page)[0]).toBe(title)
  expect([page.body.split(title).length - 1, page.body.includes('<img')]).toEqual([3, false])
})

test.each([
  ['iPhone', ['https://apps.example.org/app?a=1&amp;b=2', 'web', 'app']],
  ['Android', [SETTINGS.PLAY_STORE_URL, 'web', 'app']],
  ['X11', ['web', 'https://apps.example.org/app?a=1&amp;b=2', SETTINGS.PLAY_STORE_URL, 'app']],
])('on %s, the main button suits someone without the app', async (device, ways) => {
  const { api, code } = await start(SETTINGS)
  const app = Fastify()
  addInvitePages(app, api, (_, attempt) => attempt(), true)
  const page = await app.inject({
    url: `/join/${code}`,
    headers: { 'accept-language': 'de,es-MX;q=0.8', 'user-agent': `Mozilla/5.0 (${device})` },
  })
  const own = { web: `/join?code=${code}`, app: `relaxedrunning://join/${code}` }
  expect(page.body).toContain('Te invitan a «Sunday strollers»')
  expect(linksIn(page)).toEqual(ways.map((way) => own[way] ?? way))
  expect(page.body).toContain(`class="button main" href="${linksIn(page)[0]}"`)
})

test('after 200 wrong codes a network learns no names, but can still use an invitation', async () => {
  const { visit, code, call, signIn } = await start()
  const lookUp = async (code) => (await call('POST /groups/preview', { code })).status
  const club = await Promise.all(Array.from({ length: 120 }, () => lookUp(code)))
  expect(new Set(club)).toEqual(new Set([200]))
  for (let i = 0; i < 100; i++) {
    await visit('WRONG234')
    expect(await lookUp('WRONG234')).toBe(404)
  }
  const [live, wrong] = [await visit(code), await visit('WRONG234')]
  expect([await lookUp(code), live.body.replaceAll(code, 'WRONG234')]).toEqual([429, wrong.body])
  expect(linksIn(live)).toHaveLength(1)
  await (await signIn()).ok('POST /groups/join', { code })
  expect((await visit(code, '192.0.2.7')).body).toContain('Sunday strollers')
})

test('a link that holds no code says so, and repeats nothing of it', async () => {
  const { app } = await startApi()
  const page = await app.inject(`/join/${encodeURIComponent('<b>Call us</b>')}`)
  expect([page.body.includes('incomplete'), /call/i.test(page.body), linksIn(page)]).toEqual([
    true,
    false,
    [],
  ])
})

test('the app-link files come from settings, and are absent without them', async () => {
  const files = ['apple-app-site-association', 'assetlinks.json'].map(
    (name) => `GET /.well-known/${name}`,
  )
  const [apple, android] = await Promise.all(
    files.map(async (file) => (await startApi(SETTINGS)).call(file)),
  )
  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.running'], components: [{ '/': '/join/*' }] },
  ])
  expect(android.body[0].target).toMatchObject({
    package_name: 'org.example.running',
    sha256_cert_fingerprints: ['AA:01', 'BB:02'],
  })
  const { call } = await startApi()
  for (const file of files) expect((await call(file)).status).toBe(404)
})

test.each(['/', '.', ').'])('a link still works with %s after it', async (ending) => {
  const { visit, code } = await start()
  expect(linksIn(await visit(code + ending))).toEqual([`relaxedrunning://join/${code}`])
})
