import { loopPoints } from '@relaxed/core/testing/routes'
import { randomBytes } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { request as httpsRequest } from 'node:https'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json, text } from 'node:stream/consumers'
import { generate } from 'selfsigned'
import { SMTPServer } from 'smtp-server'
import { readConfig } from './config'
import { mariaDbOptions } from './db/open'
import { loggable } from './errors'
import { codeSenderFor, smtpOptions } from './security/codeSender'
import { startApi } from './testing/harness'
import { uploadOf } from './testing/uploads'

const SAFE = {
  MODE: 'production',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'app@example.org',
}

test('production says everything that it lacks', () => {
  expect(() => readConfig({ NODE_ENV: 'production' })).toThrow(
    /TOKEN_SECRET[^]*SMTP_URL[^]*MAIL_FROM[^]*TLS/,
  )
  expect(() => readConfig({ ...SAFE, TLS_PROXY: 'loopback', TOKEN_SECRET: 'short' })).toThrow(
    '32 characters',
  )
})

test('local mode leaves loopback only with a certificate, and then codes are random', () => {
  expect(() => readConfig({ HOST: '0.0.0.0' })).toThrow('TLS_CERT_FILE')
  const { codeFor } = codeSenderFor(
    readConfig({ HOST: '0.0.0.0', TLS_CERT_FILE: 'cert', TLS_KEY_FILE: 'key' }),
  )
  const newCode = () => codeFor('runner@example.org', randomBytes(32))
  expect(new Set([newCode(), newCode(), newCode()]).size).toBeGreaterThan(1)
})

test('mail and database connections need TLS unless they stay on this machine', () => {
  expect(smtpOptions('smtp://mail.example.org?ignoreTLS=true')).toMatchObject({
    requireTLS: true,
    ignoreTLS: false,
  })
  expect(mariaDbOptions('mariadb://u:p@db.example.org/runs?ssl=false').ssl).toEqual({
    rejectUnauthorized: true,
    verifyIdentity: true,
  })
  expect(mariaDbOptions('mariadb://u:p@127.0.0.1/runs').ssl).toBeUndefined()
})

test('behind a declared proxy, only what came over TLS is answered', async () => {
  const { call } = await startApi({ ...SAFE, TLS_PROXY: 'loopback' })
  expect((await call('GET /me')).body.code).toBe('tls_required')
  expect((await call('GET /me', undefined, { 'x-forwarded-proto': 'https' })).body.code).toBe(
    'token_invalid',
  )
})

test("an error's message stays out of the log", () => {
  expect(
    JSON.stringify(loggable(new Error("Duplicate entry 'a@example.org'\n    at 52.5145"))),
  ).not.toMatch(/example|52\.5/)
})

test('signs in over TLS with a mailed code, refuses 123456, and logs nothing private', async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  })
  const folder = mkdtempSync(join(tmpdir(), 'relaxed-tls-'))
  writeFileSync(join(folder, 'cert'), cert)
  writeFileSync(join(folder, 'key'), key)
  const mails = []
  const smtp = new SMTPServer({
    key,
    cert,
    authOptional: true,
    onData: (stream, _, done) =>
      void text(stream).then((mail) => done(null, String(mails.push(mail)))),
  })
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening))
  const { app, logged } = await startApi({
    ...SAFE,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    TLS_CERT_FILE: join(folder, 'cert'),
    TLS_KEY_FILE: join(folder, 'key'),
  })
  rmSync(folder, { recursive: true })
  const address = await app.listen({ host: '127.0.0.1', port: 0 })
  const send = (method, path, body, token = '') =>
    new Promise((resolve, reject) => {
      const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` }
      httpsRequest(address + path, { method, headers, ca: cert }, (reply) => resolve(json(reply)))
        .on('error', reject)
        .end(JSON.stringify(body))
    })

  const email = 'runner@example.org'
  await send('POST', '/auth/request-code', { email })
  await new Promise((closed) => smtp.close(closed))
  const [, code] = /code is (\d{6})/.exec(mails[0])
  expect(mails[0]).toContain(`To: ${email}`)
  expect((await send('POST', '/auth/verify', { email, code: '123456' })).code).toBe(
    'code_not_recognised',
  )
  const { accessToken } = await send('POST', '/auth/verify', { email, code })
  expect(
    (
      await send(
        'PUT',
        '/runs/00000000-0000-4000-8000-000000000001',
        uploadOf(loopPoints()),
        accessToken,
      )
    ).visibility,
  ).toBe('private')
  expect((await send('POST', '/auth/request-code', { email })).code).toBe('unavailable')

  expect(logged).toContainEqual(expect.objectContaining({ route: '/runs/:id', status: 200 }))
  for (const secret of [email, code, accessToken, '52.51', '13.35'])
    expect(JSON.stringify(logged)).not.toContain(secret)
})
