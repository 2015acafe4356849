import Fastify from 'fastify'
import { readConfig } from '../config'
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

test('the page shows a code and opens the app, the same whether or not the code is valid', async () => {
  const { app, startGroup } = await startApi()
  const { inviteCode } = (await startGroup()).group
  const [valid, made] = [
    await app.inject(`/join/${inviteCode}`),
    await app.inject('/join/abcd-2345'),
  ]
  expect([valid.statusCode, made.statusCode]).toEqual([200, 200])
  expect(valid.body.replaceAll(inviteCode, 'ABCD2345')).toBe(made.body)
  expect(linksIn(made)).toEqual(['relaxedrunning://join/ABCD2345'])
  expect(made.headers['referrer-policy']).toBe('no-referrer')
})

test("it offers the stores and the web app where they exist, in the reader's language", async () => {
  const app = Fastify()
  addInvitePages(app, readConfig(SETTINGS), true)
  const page = await app.inject({
    url: '/join/ABCD2345',
    headers: { 'accept-language': 'de,es-MX;q=0.8' },
  })
  expect(page.body).toContain('Te han invitado a un grupo')
  expect(linksIn(page).slice(1)).toEqual([
    'https://apps.example.org/app?a=1&amp;b=2',
    SETTINGS.PLAY_STORE_URL,
    '/join?code=ABCD2345',
  ])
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
  const { app } = await startApi()
  expect(linksIn(await app.inject(`/join/ABCD2345${ending}`))).toEqual([
    'relaxedrunning://join/ABCD2345',
  ])
})
