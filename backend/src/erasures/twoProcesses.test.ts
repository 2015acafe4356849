import { seededRandom } from '@relaxed/core/testing/routes'
import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { followErasures } from '../jobs/followErasures'
import { freshMariaDb } from '../testing/database'
import { startApi } from '../testing/harness'
import { loggedKinds, logPathOf, restart, restoreAndRestart } from '../testing/restore'
import { editOf } from '../testing/uploads'

const STEPS = 120
const SEEDS = Array.from({ length: Number(process.env.RESTORE_SEEDS ?? 3) }, (_, i) => i + 1)

const folder = mkdtempSync(join(tmpdir(), 'relaxed-data-'))
afterAll(() => rmSync(folder, { recursive: true }))

/** Two servers on one database, each with its own log and memory. */
async function startBoth(name) {
  const database = (await freshMariaDb()) ?? join(folder, `${name}.sqlite`)
  const [a, b] = [await startApi({}, database), await startApi({}, database)]
  for (const server of [a, b]) await restart(server)
  const callOn = (server, { tokens }, route, body = undefined) =>
    server.call(route, body, { authorization: `Bearer ${tokens.accessToken}` })
  return { a, b, callOn }
}

test('what is erased through one process reaches the log of the other by itself', async () => {
  const { a, b, callOn } = await startBoth('follow')
  const runner = await a.signIn()
  const backup = await a.dump()
  const stopFollowing = followErasures(a.api)
  await callOn(b, runner, 'POST /me/deletion')
  for (let waits = 0; waits < 300 && !loggedKinds(a).length; waits++)
    await new Promise((resolve) => setTimeout(resolve, 100))
  expect(loggedKinds(a)).toEqual(['account'])
  await stopFollowing()
  await restoreAndRestart(a, backup)
  expect((await runner.call('GET /me')).body.code).toBe('account_deleted')
})

/** Plays at random, and after each step checks everything that has ever been erased. */
async function play({ a, b, callOn }, random) {
  const pick = (list) => list[Math.floor(random() * list.length)]
  const call = (user, route, body) => callOn(pick([a, b]), user, route, body)
  const { creator, group, path } = await a.startGroup()
  const members = []
  for (let count = 0; count < 5; count++) members.push(await a.signIn())
  let code = group.inviteCode
  const erased = { codes: [], accounts: new Set(), members: new Set() }
  const runs = []
  const enter = async (member) => {
    if ((await call(member, 'POST /groups/join', { code })).status === 200)
      erased.members.delete(member.id)
  }
  for (const member of members) await enter(member)
  const backups = [await a.dump()]
  const counts = { restores: 0 }

  async function add() {
    const owner = pick([creator, ...members].filter(({ id }) => !erased.accounts.has(id)))
    const note = 'By my door'
    const { id, upload } = await owner.run({ metres: 300 }, { note, editCounts: {} })
    runs.push({ id, owner, versions: [upload] })
  }
  const withRun = (act) => () => runs.length && act(pick(runs))
  const edit = (field, values) =>
    withRun(async (run) => {
      const latest = run.versions.at(-1)
      const value = values.find((each) => each !== latest[field])
      const editCounts = { ...latest.editCounts, [field]: { a: run.versions.length } }
      const next = { ...editOf(latest, { [field]: value, editCounts }), points: latest.points }
      if ((await call(run.owner, `PUT /runs/${run.id}`, next)).status === 200)
        run.versions.push(next)
    })
  const sendOld = withRun((run) => call(run.owner, `PUT /runs/${run.id}`, pick(run.versions)))
  const remove = withRun(async (run) => {
    run.isDeleted ||= (await call(run.owner, `DELETE /runs/${run.id}`)).status === 200
  })
  async function depart() {
    const member = pick(members)
    const route = `DELETE ${path}/members/${member.id}`
    const { status, body } = await call(pick([creator, member]), route)
    if (status === 200) erased.members.add(member.id)
    if (body.inviteCode) erased.codes.push(code)
    code = body.inviteCode ?? code
  }
  async function deleteAccount() {
    const member = pick(members)
    if (random() > 0.3) return
    await call(member, 'POST /me/deletion')
    erased.accounts.add(member.id)
  }
  /** Either both were running and one starts alone, or one was down and the logs are joined. */
  async function restoreOne() {
    const [first, second] = random() < 0.5 ? [a, b] : [b, a]
    if (random() < 0.5) await first.api.erasures.catchUp()
    else appendFileSync(logPathOf(first), readFileSync(logPathOf(second)))
    await restoreAndRestart(first, pick(backups))
    await check()
    await restart(second)
    counts.restores++
  }

  async function check() {
    const tables = await a.dump()
    const live = tables.users.filter(({ email }) => email).map(({ id }) => id)
    const inGroup = tables.memberships.filter(({ leftAt }) => !leftAt).map(({ userId }) => userId)
    expect(live.filter((id) => erased.accounts.has(id))).toEqual([])
    expect(inGroup.filter((id) => erased.members.has(id) || erased.accounts.has(id))).toEqual([])
    expect([tables.groups[0].inviteCode, erased.codes.includes(code)]).toEqual([code, false])
    for (const { id, versions, isDeleted } of runs) {
      const [stored, latest] = [tables.runs.find((run) => run.id === id), versions.at(-1)]
      if (isDeleted) expect(stored).toBeUndefined()
      if (latest.note === null) expect(stored?.note ?? null).toBeNull()
      if (isDeleted || latest.visibility === 'private')
        expect(tables.feed_entries.map(({ runId }) => runId)).not.toContain(id)
    }
  }

  const [toggle, renote] = [
    edit('visibility', ['private', 'groups']),
    edit('note', [null, 'Again']),
  ]
  const actions = [
    ...[add, toggle, toggle, renote, renote, sendOld, sendOld, sendOld, restoreOne, restoreOne],
    ...[remove, depart, deleteAccount, () => enter(pick(members)), () => restart(pick([a, b]))],
    ...[add, async () => backups.push(await a.dump()), () => pick([a, b]).api.erasures.tidy()],
  ]
  for (let step = 0; step < STEPS; step++) {
    b.clock.now = a.clock.now += 1000
    await pick(actions)()
    await check()
  }
  return { ...counts, runs, call, erased }
}

test.each(SEEDS)('nothing erased returns, and nothing else is lost (seed %d)', async (seed) => {
  const both = await startBoth(seed)
  const { restores, runs, call, erased } = await play(both, seededRandom(seed))
  expect([restores > 3, both.a.logged, both.b.logged]).toEqual([true, [], []])
  for (const { id, owner, versions, isDeleted } of runs) {
    if (isDeleted || erased.accounts.has(owner.id)) continue
    const { visibility, note } = versions.at(-1)
    const { body } = await call(owner, `PUT /runs/${id}`, versions.at(-1))
    expect(body).toMatchObject({ visibility, note })
  }
})
