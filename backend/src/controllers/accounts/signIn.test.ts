import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { REVIEWER_EMAIL } from '../../security/codeSender'
import { startApi } from '../../testing/harness'
import { logIfMailIsDown } from './signIn'

const email = 'runner@example.org'
const MINUTE = 60_000
const OVER_TLS = { 'x-forwarded-proto': 'https' }

let smtp
afterEach(() => {
  jest.useRealTimers()
  return new Promise((closed) => smtp.close(closed))
})

/** A production server and its mail server, which `mail.state` makes refuse, hang or lose its reply. */
async function start(settings = {}) {
  const mail = { state: 'up', received: [] }
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_, accept) {
      if (mail.state !== 'hangs') accept(mail.state === 'down' ? new Error('Down') : null)
    },
    async onData(stream, _, done) {
      mail.received.push(await text(stream))
      done(mail.state === 'deliversButFails' ? new Error('Lost') : null)
    },
  })
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening))
  const server = await startApi({
    MODE: 'production',
    TOKEN_SECRET: 'x'.repeat(32),
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'app@example.org',
    TLS_PROXY: 'loopback',
    ...settings,
  })
  const post = (path, body) => server.call(`POST /auth/${path}`, body, OVER_TLS)
  return {
    ...server,
    mail,
    codes: () => mail.received.map((body) => /(?:code is|es) (\d{6})\./.exec(body)[1]),
    ask: (more = {}) => post('request-code', { email, ...more }),
    verify: async (code, address = email) =>
      (await post('verify', { email: address, code })).body.code ?? 'signed in',
  }
}

const otherThan = (code) => (code === '000000' ? '000001' : '000000')

test('empty and half-typed codes spend no try, and a spent code says so', async () => {
  const { ask, verify, codes } = await start()
  await ask()
  for (const typed of ['', '', '', '', '', '123']) await verify(typed)
  expect(await verify(codes()[0])).toBe('signed in')
  await ask()
  for (let i = 0; i < 5; i++)
    expect(await verify(otherThan(codes()[1]))).toBe('code_not_recognised')
  expect(await verify(codes()[1])).toBe('code_spent')
})

test('an address that has asked too often is told the true wait', async () => {
  const { app, ask, clock } = await start()
  for (let i = 0; i < 5; i++) await ask()
  clock.now += MINUTE
  const request = { method: 'POST', url: '/auth/request-code', headers: OVER_TLS }
  const { statusCode, headers } = await app.inject({ ...request, payload: { email } })
  expect([statusCode, Number(headers['retry-after'])]).toEqual([429, 29 * 60])
})

test('mail that fails neither locks the address out nor voids the code that came before', async () => {
  const { ask, verify, mail, codes } = await start()
  const failFiveTimes = async () => {
    mail.state = 'down'
    for (let i = 0; i < 5; i++) expect((await ask()).body.code).toBe('unavailable')
    mail.state = 'up'
  }
  await ask()
  await failFiveTimes()
  expect(await verify(codes()[0])).toBe('signed in')
  await failFiveTimes()
  await ask()
  expect(await verify(codes()[1])).toBe('signed in')
})

test('a code that arrives though its sending failed works, and brings no further tries', async () => {
  const { ask, verify, mail, codes, dump } = await start()
  mail.state = 'deliversButFails'
  for (let i = 0; i < 2; i++) expect((await ask()).status).toBe(503)
  expect(JSON.stringify(await dump())).not.toContain(`"${codes()[0]}"`)
  expect(await verify(codes()[0])).toBe('signed in')

  await ask()
  for (let i = 0; i < 5; i++) await verify(otherThan(codes()[2]))
  await ask()
  expect(await verify(codes()[3])).toBe('code_spent')
})

test('a mail server that hangs gives an error after eight seconds', async () => {
  const { api, ask, mail } = await start()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] })
  const { send } = api.codeSender
  api.codeSender.send = (...given) => {
    const sending = send(...given)
    jest.advanceTimersByTime(8000)
    return sending
  }
  mail.state = 'hangs'
  expect((await ask()).body.code).toBe('unavailable')
})

test('the log says at start that mail is down, and nothing if it is up', async () => {
  const { api, mail, logged } = await start()
  await logIfMailIsDown(api)
  expect(logged).toEqual([])
  mail.state = 'down'
  await logIfMailIsDown(api)
  expect(logged).toMatchObject([{ problem: expect.stringContaining('Mail is down') }])
})

test('the mail is in the language asked for, or else in English', async () => {
  const { ask, mail } = await start()
  for (const language of ['es-MX', 'et', 'constructor']) await ask({ language })
  expect(mail.received.map((body) => body.includes('Your sign-in code'))).toEqual([
    false,
    true,
    true,
  ])
})

test("the reviewers' code opens one address that has no mailbox, under the usual limits", async () => {
  const { ask, verify, mail } = await start({ REVIEW_CODE: '482913' })
  await ask({ email: REVIEWER_EMAIL })
  expect([mail.received, await verify('482913', REVIEWER_EMAIL)]).toEqual([[], 'signed in'])
  await ask()
  expect(await verify('482913')).toBe('code_not_recognised')
  await ask({ email: REVIEWER_EMAIL })
  for (let i = 0; i < 5; i++) await verify('000000', REVIEWER_EMAIL)
  expect(await verify('482913', REVIEWER_EMAIL)).toBe('code_spent')
})
