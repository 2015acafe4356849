import fs from 'node:fs/promises'
import { readConfig } from '../config'
import { startApi } from '../testing/harness'

afterEach(() => jest.restoreAllMocks())

const unavailable = (message) => ({ status: 503, body: { code: 'unavailable', message } })

test('health fails while the database is frozen, and recovers with it', async () => {
  const { api, call } = await startApi()
  await api.db.transaction().execute(async (trx) => {
    await trx.replaceInto('health_checks').values({ id: 1, checkedAt: 0 }).execute()
    expect(await call('GET /health')).toMatchObject(unavailable('The database is not answering'))
  })
  expect((await call('GET /health')).status).toBe(200)
})

test('health fails when reads work and writes do not', async () => {
  const { api, call } = await startApi()
  await api.db.schema.dropTable('health_checks').execute()
  expect(await call('GET /health')).toMatchObject(unavailable('The database is not taking writes'))
})

test('health fails on a full disk', async () => {
  const { call } = await startApi()
  jest.spyOn(fs, 'statfs').mockResolvedValue({ bavail: 3, bsize: 4096 })
  expect(await call('GET /health')).toMatchObject(unavailable('The disk is full'))
})

test('a database on another machine is named, so that its certificate can be checked', () => {
  const configFor = (host) => () => readConfig({ DATABASE_URL: `mariadb://u:p@${host}/runs` })
  for (const host of ['192.0.2.7', '[2001:db8::7]']) expect(configFor(host)).toThrow('host name')
  for (const host of ['127.0.0.1', '[::1]', 'db.example.org']) expect(configFor(host)).not.toThrow()
})
