import { trimRun } from '@relaxed/core/route/trim'
import { randomUUID } from 'node:crypto'
import {
  EMAIL,
  idsOn,
  offline,
  PRIVATE,
  runAt,
  SHARED,
  twoPhones,
} from '../../../testing/twoPhones'

const [first, second, onlyGuests] = [runAt(20), runAt(40), runAt(60)]
const copyOf = (run) => ({ ...run, id: randomUUID() })
const codesOn = (phone) => phone.owner.badges.read().map(({ badgeCode }) => badgeCode)

async function withAccountRuns(choices = PRIVATE) {
  const world = await twoPhones()
  for (const run of [first, second]) world.a.addRun(run, choices)
  await world.a.sync()
  return world
}

test("of a guest's runs, only those that the account lacks are added", async () => {
  const { b, serverRuns } = await withAccountRuns()
  const notices = []
  b.services.events.notices.subscribe((notice) => notices.push(notice))
  b.addRun(copyOf(first), { ...PRIVATE, note: 'As a guest' })
  b.addRun(onlyGuests, PRIVATE)
  await b.signIn(EMAIL)
  const [ids, runs] = [[first.id, second.id, onlyGuests.id].sort(), await serverRuns()]
  expect([idsOn(b), Object.keys(runs).sort()]).toEqual([ids, ids])
  expect([runs[first.id].note, notices]).toEqual(['As a guest', ['alreadyInAccount']])
})

test("the account's run is the same outing though it was trimmed, and gets no private note", async () => {
  const { a, b, serverRuns } = await withAccountRuns(SHARED)
  a.replaceWithTrimmed(trimRun(first, { from: first.points[25].t, to: Infinity }))
  await a.sync()
  b.addRun(copyOf(first), { ...PRIVATE, note: 'As a guest' })
  await b.signIn(EMAIL)
  expect([idsOn(b).length, (await serverRuns())[first.id].note]).toEqual([2, null])
  expect(b.owner.runs.read(first.id).otherNotes).toEqual(['As a guest'])
})

test('a repeated run earns no badge, even if the app restarts while it fetches the others', async () => {
  const { b, serverRuns } = await withAccountRuns()
  b.addRun(copyOf(first), PRIVATE)
  b.link.reply = async (deliver, route) => {
    const reply = await deliver()
    if (route !== 'get /runs') return reply
    b.link.reply = offline
    return { ...reply, data: { ...reply.data, more: true } }
  }
  await b.signIn(EMAIL)
  expect(idsOn(b)).toHaveLength(3)
  b.link.reply = undefined
  b.restart().connectBadges()
  await b.sync()
  expect([codesOn(b), Object.keys(await serverRuns()).length]).toEqual([['firstRun'], 2])
})
