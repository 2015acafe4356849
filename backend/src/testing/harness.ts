import { loopPoints, MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { sql } from 'kysely'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createApi } from '../api'
import { readConfig } from '../config'
import { openDatabase } from '../db/open'
import { buildServer } from '../server'
import { freshMariaDb } from './database'
import { uploadOf } from './uploads'

const stops = []
afterEach(() => Promise.all(stops.splice(0).map((stop) => stop())))

/** The real server on an empty database, with a clock that the test moves. */
export async function startApi(env = {}, database = undefined) {
  const scratch = mkdtempSync(join(tmpdir(), 'relaxed-data-'))
  const config = readConfig({ DATA_DIR: scratch, ...env })
  const clock = { now: MONDAY_MORNING }
  const logged = []
  const log = (entry) => logged.push(entry)
  const mariaDb = database ? undefined : await freshMariaDb()
  const db = await openDatabase(database ?? mariaDb ?? ':memory:', log)
  const secret = 'a secret for tests, which is long enough'
  const api = createApi({ config, db, secret, now: () => clock.now, log })
  const app = await buildServer(api)
  stops.push(() =>
    app
      .close()
      // Each database that is left behind slows the next one's start.
      .then(() => mariaDb && sql.raw(`drop database ${mariaDb.split('/').at(-1)}`).execute(db))
      .then(() => db.destroy())
      .then(() => rmSync(scratch, { recursive: true })),
  )

  async function call(route, payload = undefined, headers = {}) {
    const [method, url] = route.split(' ')
    const reply = await app.inject({ method, url, payload, headers })
    return { status: reply.statusCode, body: reply.json(), text: reply.body }
  }

  async function signIn(name = 'Runner', email = `${randomUUID()}@example.org`) {
    await call('POST /auth/request-code', { email })
    const { user, ...tokens } = (await call('POST /auth/verify', { email, code: '123456' })).body
    const send = (route, payload, headers) =>
      call(route, payload, { authorization: `Bearer ${tokens.accessToken}`, ...headers })
    const client = {
      id: user.id,
      email,
      tokens,
      /** Refreshes when the test's clock has passed the access token's end. */
      async call(route, payload = undefined, headers = {}) {
        const reply = await send(route, payload, headers)
        if (reply.body.code !== 'token_expired') return reply
        Object.assign(tokens, (await call('POST /auth/refresh', tokens)).body)
        return send(route, payload, headers)
      },
      async ok(route, payload = undefined) {
        const { status, body } = await client.call(route, payload)
        if (status !== 200) throw new Error(`${route} gave ${status}: ${body.message}`)
        return body
      },
      /** Uploads a run that starts now. */
      async run(route = {}, changes = {}) {
        const upload = uploadOf(loopPoints({ startedAt: clock.now, everySeconds: 10, ...route }), {
          visibility: 'groups',
          ...changes,
        })
        const id = randomUUID()
        return { id, upload, saved: await client.ok(`PUT /runs/${id}`, upload) }
      },
    }
    await client.ok('PATCH /me', { displayName: name })
    return client
  }

  /** A group with its creator and one more member. */
  async function startGroup() {
    const [creator, member] = [await signIn('Creator'), await signIn('Member')]
    const group = await creator.ok('POST /groups', { name: 'Sunday strollers' })
    await member.ok('POST /groups/join', { code: group.inviteCode })
    const path = `/groups/${group.id}`
    const draft = {
      title: 'June',
      metric: 'distance',
      target: 100,
      startsOn: '2025-06-01',
      endsOn: '2025-06-30',
      timeZone: 'UTC',
    }
    return {
      creator,
      member,
      group,
      path,
      draft,
      detail: () => creator.ok(`GET ${path}`),
      challenge: (changes = {}) => creator.ok(`POST ${path}/challenges`, { ...draft, ...changes }),
    }
  }

  async function dump() {
    const tables = await db.introspection.getTables()
    const rows = await Promise.all(
      tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
    )
    return Object.fromEntries(tables.map(({ name }, i) => [name, rows[i]]))
  }

  return { api, app, clock, logged, call, signIn, startGroup, dump }
}
