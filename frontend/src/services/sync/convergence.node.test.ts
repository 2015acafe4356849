import { trimRun } from '@relaxed/core/route/trim'
import { seededRandom } from '@relaxed/core/testing/routes'
import { trackDistanceM } from '@relaxed/core/track/track'
import {
  EMAIL,
  idsOn,
  offline,
  PRIVATE,
  runAt,
  SHARED,
  twoPhones,
} from '../../../testing/twoPhones'
import { StorageFullError } from '../../storage/disk/jsonStore'

const STEPS = 220
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 4) }, (_, i) => i + 1)

/** Plays a runner with two phones, and gives what they did to each run that the app accepted. */
async function play({ a, b, clock, backUp }, random) {
  const pick = (list) => list[Math.floor(random() * list.length)]
  const runs = new Map()
  const inTransit = []
  const mishaps = [
    offline,
    (deliver) => deliver().then(offline),
    async (deliver) => void inTransit.push(deliver),
    async () => ({ status: 500, data: { code: 'server_error', message: '' } }),
  ]
  for (const { link } of [a, b])
    link.reply = (deliver) => (random() < 0.15 ? pick(mishaps)(deliver) : deliver())
  const backups = [await backUp()]

  const withRun = (act) => (phone) => {
    const entry = pick(phone.owner.runs.newestFirst())
    if (entry) act(phone, phone.owner.runs.read(entry.id), runs.get(entry.id))
  }
  function add(phone) {
    const [run, choices] = [runAt(20 * runs.size), pick([PRIVATE, SHARED])]
    phone.addRun(run, choices)
    runs.set(run.id, { first: choices.visibility, toggles: [], notes: [], trims: [] })
  }
  const toggle = withRun((phone, run, { toggles }) => {
    const visibility = run.visibility === 'private' ? 'groups' : 'private'
    phone.editRun(run.id, { visibility })
    toggles.push({ phone, visibility })
  })
  const note = withRun((phone, run, { notes }) => {
    const text = String(random())
    phone.editRun(run.id, { note: text })
    notes.push({ phone, text, replaced: run.note })
  })
  const trim = withRun((phone, run, { trims }) => {
    const points = phone.owner.points.read(run.id)
    if (!points) return void phone.fetchPoints(run.id).catch(() => {})
    const [from, to] = [Date.parse(run.startedAt), Date.parse(run.endedAt)]
    const range = pick([
      { from: from + 60_000, to },
      { from, to: to - 60_000 },
    ])
    const trimmed = trimRun({ ...run, points }, range)
    phone.replaceWithTrimmed(trimmed)
    trims.push({ phone, ...trimmed })
  })
  const remove = withRun((phone, { id }, done) => {
    phone.removeRun(id)
    done.deleted = true
  })
  const sync = (phone) => void phone.sync()
  const fillOrFree = ({ phone }) => (phone.writesLeft = pick([0, 1, 2, 5, ...Array(12)]))
  const backUpOrRestore = async () =>
    random() < 0.6 ? backups.push(await backUp()) : pick(backups)()
  const actions = [
    ...[add, add, toggle, toggle, toggle, note, note, note, trim, trim, sync, sync],
    ...[fillOrFree, backUpOrRestore, () => inTransit.shift()?.()],
    (phone) => random() < 0.4 && remove(phone),
    (phone) => random() < 0.2 && phone.restart().sync(),
  ]

  for (let step = 0; step < STEPS; step++) {
    clock.now += 2000
    const phone = pick([a, b])
    // The second phone's clock is a day behind.
    jest.setSystemTime(clock.now - (phone === b ? 86_400_000 : 0))
    try {
      await pick(actions)(phone)
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error
    }
    for (let turns = pick([0, 2, 40, 100]); turns > 0; turns--) await new Promise(setImmediate)
  }

  for (const { link, phone } of [a, b]) link.reply = phone.writesLeft = undefined
  for (let round = 0; round < 3; round++) {
    for (const phone of [a, b]) await phone.sync()
    for (const deliver of inTransit.splice(0)) await deliver()
  }
  return runs
}

const lastByEachPhone = (edits) => [...new Map(edits.map((edit) => [edit.phone, edit])).values()]

function expectNothingUndone(run, otherNotes, { first, toggles, notes, trims }) {
  const lastChoices = lastByEachPhone(toggles).map(({ visibility }) => visibility)
  const allowed = [[first], lastChoices, [...lastChoices, 'private']][lastChoices.length]
  expect(allowed).toContain(run.visibility)
  if (toggles.at(-1)?.visibility === 'private') expect(run.visibility).toBe('private')

  const accountedFor = [run.note, ...otherNotes, ...notes.map(({ replaced }) => replaced)]
  expect(accountedFor).toEqual(expect.arrayContaining(notes.map(({ text }) => text)))
  if (lastByEachPhone(notes).length < 2) expect(otherNotes).toEqual([])

  const holds = ({ startedAt, endedAt }) => run.startedAt >= startedAt && run.endedAt <= endedAt
  if (trims.length) expect(lastByEachPhone(trims).some(holds)).toBe(true)
}

test.each(SEEDS)(
  'nothing is lost, revived or undone by lost replies, full phones and restores (seed %d)',
  async (seed) => {
    const world = await twoPhones()
    const { a, b } = world
    await b.signIn(EMAIL)
    const done = await play(world, seededRandom(seed))

    const server = await world.signIn('Runner', EMAIL)
    const { runs } = await server.ok('GET /runs')
    const alive = [...done.keys()].filter((id) => !done.get(id).deleted).sort()
    expect(alive).not.toEqual([])
    expect([runs.map(({ id }) => id).sort(), idsOn(a), idsOn(b)]).toEqual([alive, alive, alive])
    for (const { avgPaceSecPerKm: _, ...run } of runs) {
      const { points } = await server.ok(`GET /runs/${run.id}`)
      expect(trackDistanceM(points)).toBe(run.distanceM)
      for (const phone of [a, b]) {
        expect(phone.owner.runs.read(run.id)).toMatchObject({ ...run, syncState: 'synced' })
        expect(await phone.pointsOf(run.id)).toEqual(points)
        expect(phone.owner.zones.all()).toEqual(expect.arrayContaining(run.zones))
      }
      const otherNotes = [a, b].flatMap((phone) => phone.owner.runs.read(run.id).otherNotes ?? [])
      expectNothingUndone(run, otherNotes, done.get(run.id))
    }

    // With nothing changed, a sync is one question about runs.
    for (const phone of [a, b]) {
      phone.link.calls = []
      await phone.restart().sync()
      expect(phone.link.calls.filter((call) => call.includes('/runs'))).toEqual(['get /runs'])
    }
  },
)
