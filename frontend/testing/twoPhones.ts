import { loopPoints, MONDAY_MORNING, recordingOf } from '@relaxed/core/testing/routes'
import { startApi } from '../../backend/src/testing/harness'
import { syncingPhone } from './syncingPhone'

export const EMAIL = 'runner@example.org'
export const PRIVATE = { note: null, visibility: 'private' }
export const SHARED = { note: null, visibility: 'groups' }

export const runAt = (minutesAgo, route = {}) =>
  recordingOf(
    loopPoints({
      startedAt: MONDAY_MORNING - minutesAgo * 60_000,
      metres: 1500,
      everySeconds: 10,
      ...route,
    }),
  )

export const offline = async () => undefined

// Retries wait for the test to move the clock. Nothing else is faked.
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'hrtime', 'performance'],
    now: MONDAY_MORNING,
  }),
)
afterEach(() => jest.clearAllTimers())

/** A phone with a `link`, whose `reply` may stand in for the network and whose `calls` are listed. */
export function linkedPhone(app) {
  const link = { reply: undefined, calls: [] }
  const phone = syncingPhone(app, (deliver, route) => {
    link.calls.push(route)
    return link.reply ? link.reply(deliver, route) : deliver()
  })
  phone.link = link
  return phone
}

/** The real server and two phones, of which `a` is signed in. */
export async function twoPhones() {
  const server = await startApi()
  const { db } = server.api
  const [a, b] = [linkedPhone(server.app), linkedPhone(server.app)]
  await a.signIn(EMAIL)

  /** Takes a backup, and gives the way to restore it. Nothing else is done to mend the server. */
  async function backUp() {
    const tables = Object.entries(await server.dump())
    return () =>
      db.transaction().execute(async (trx) => {
        for (const [table, rows] of tables) {
          await trx.deleteFrom(table).execute()
          for (const row of rows) await trx.insertInto(table).values(row).execute()
        }
      })
  }

  /** Each run on the server, by id. */
  async function serverRuns() {
    const rows = await db.selectFrom('runs').selectAll().execute()
    return Object.fromEntries(rows.map((run) => [run.id, run]))
  }

  async function syncInTurn(...phones) {
    for (const phone of phones) await phone.sync()
  }

  /** Saves runs on `a`, and brings them to `b`. */
  async function onBoth(choices, ...runs) {
    for (const run of runs) a.addRun(run, choices)
    await a.sync()
    await b.signIn(EMAIL)
    return runs
  }

  return { ...server, a, b, link: a.link, backUp, serverRuns, syncInTurn, onBoth }
}

export const idsOn = (phone) =>
  phone.owner.runs
    .newestFirst()
    .map(({ id }) => id)
    .sort()
