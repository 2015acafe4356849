import { trimRun } from '@relaxed/core/route/trim'
import { copyOfDisk, textOnDisk } from '../../../testing/disk'
import { mmkvOn } from '../../../testing/mmkv'
import { EMAIL, idsOn, offline, PRIVATE, runAt, twoPhones } from '../../../testing/twoPhones'

const FAR_AWAY = { origin: { lat: 48.1, lon: 11.5 }, seed: 2 }
const [kept, secret] = [runAt(200, FAR_AWAY), runAt(100)]
const SECRET_NOTE = { ...PRIVATE, note: 'A secret' }

function launch(app) {
  app.restart().tidyUpAfterLastLaunch()
  app.tidyUpAfterFirstScreen()
}

/** The library's files as an older release used them, with no wiping. */
const rawFile = ({ phone }, id) =>
  mmkvOn(phone).createMMKV({ id, recoveryStrategy: 'recover-on-error' })

/** Pieces of what is stored of a run, short enough to be found in a value that is half gone. */
function tracesOf(app, { id }) {
  const [{ note, overview, zones }, packed] = [
    app.owner.runs.read(id),
    app.owner.points.readPacked(id),
  ]
  const ends = [packed.slice(0, 24), packed.slice(-24), JSON.stringify(overview).slice(1, 16)]
  return [note, ...ends, ...zones.map(({ lat }) => String(lat))]
}

const foundOn = ({ phone }, traces) => traces.filter((trace) => textOnDisk(phone).includes(trace))

/** Lets the process die at each change that `erase` makes, and checks the launch after it. */
function afterEveryCrash(app, erase, check) {
  const disks = new Map()
  app.phone.onDiskChange = () => disks.set(textOnDisk(app.phone), copyOfDisk(app.phone))
  erase()
  app.phone.onDiskChange = undefined
  const outcomes = [...disks.values()].map((disk) => {
    app.phone.disk = disk
    launch(app)
    return check()
  })
  expect(outcomes.at(-1)).toBe('erased')
}

async function withTwoRuns(owner, pageBytes) {
  const { a, b, link } = await twoPhones()
  const app = owner === 'guest' ? b : a
  app.phone.pageBytes = pageBytes
  app.restart().addRun(kept, PRIVATE)
  app.addRun(secret, SECRET_NOTE)
  await app.sync()
  link.reply = offline
  launch(app)
  return app
}

test.each(['clearAll', 'trim'])('the fake, like MMKV, keeps bytes after %s', async (call) => {
  const { b } = await twoPhones()
  const file = rawFile(b, 'device')
  file.set('address', EMAIL)
  file.remove('address')
  file[call]()
  expect(textOnDisk(b.phone)).toContain(EMAIL)
})

test.each([4096, 16_384])('a deleted run goes at once, with pages of %d bytes', async (page) => {
  const app = await withTwoRuns('guest', page)
  for (const more of [0, 30]) {
    for (let i = 0; i < more; i++) app.addRun(runAt(300 + 60 * i, FAR_AWAY), PRIVATE)
    app.addRun(secret, SECRET_NOTE)
    const traces = tracesOf(app, secret).filter((trace) => !tracesOf(app, kept).includes(trace))
    expect(foundOn(app, traces)).toEqual(traces)
    app.removeRun(secret.id)
    expect([foundOn(app, traces), app.owner.points.read(kept.id)]).toEqual([[], kept.points])
  }
})

test.each(['guest', 'account'])('a crash leaves a run of the %s whole or erased', async (owner) => {
  const app = await withTwoRuns(owner)
  const traces = tracesOf(app, secret)
  afterEveryCrash(
    app,
    () => app.removeRun(secret.id),
    () => {
      expect(app.owner.points.read(kept.id)).toEqual(kept.points)
      if (idsOn(app).includes(secret.id))
        return expect(app.owner.points.read(secret.id)).toEqual(secret.points)
      expect(foundOn(app, traces)).toEqual([])
      return 'erased'
    },
  )
})

test('a crash leaves a run untrimmed, or without the bytes of what was cut', async () => {
  const app = await withTwoRuns('guest')
  const trimmed = trimRun(secret, { from: secret.points[20].t, to: Infinity })
  const start = app.owner.points.readPacked(secret.id).slice(0, 24)
  afterEveryCrash(
    app,
    () => app.replaceWithTrimmed(trimmed),
    () => {
      const isTrimmed = app.owner.runs.read(secret.id).startedAt === trimmed.startedAt
      expect(app.owner.points.read(secret.id)).toEqual((isTrimmed ? trimmed : secret).points)
      expect(foundOn(app, [start])).toEqual(isTrimmed ? [] : [start])
      return isTrimmed && 'erased'
    },
  )
})

test("a crash leaves all of a guest's data, or none", async () => {
  const app = await withTwoRuns('guest')
  const traces = tracesOf(app, secret)
  afterEveryCrash(app, app.leaveGuest, () => {
    if (idsOn(app).length) return expect(app.owner.points.read(secret.id)).toEqual(secret.points)
    expect(foundOn(app, traces)).toEqual([])
    return 'erased'
  })
})

test.each(['signOut', 'deleted'])(
  'a crash during %s leaves no route or address',
  async (ending) => {
    const app = await withTwoRuns('account')
    const traces = [EMAIL, ...tracesOf(app, secret)]
    afterEveryCrash(
      app,
      () => app.leaveAccount(ending),
      () => {
        // The account is still marked as ending, so the app leaves it again.
        app.leaveAccount(ending)
        expect(foundOn(app, traces)).toEqual([])
        return 'erased'
      },
    )
  },
)

test('a full phone deletes the run, and clears its bytes at the first launch with room', async () => {
  const app = await withTwoRuns('guest')
  const traces = tracesOf(app, secret)
  app.phone.diskFull = true
  app.removeRun(secret.id)
  launch(app)
  expect(idsOn(app)).toEqual([kept.id])
  app.phone.diskFull = false
  launch(app)
  expect(foundOn(app, traces)).toEqual([])
})

test('a note that was replaced is gone by the next launch', async () => {
  const app = await withTwoRuns('guest')
  app.editRun(secret.id, { note: null })
  launch(app)
  expect(textOnDisk(app.phone)).not.toContain('A secret')
})

test('the first launch clears what release 1.1.0 left in any file', async () => {
  const { b } = await twoPhones()
  const ids = ['device', 'live-run', 'owner.guest-1', 'routes.guest-1', 'routes.someone']
  for (const id of ids) {
    const file = rawFile(b, id)
    file.set('format', '2')
    file.set('old', `Left in ${id}`)
    if (id === 'live-run') file.clearAll()
    else file.remove('old')
    file.trim()
  }
  const traces = ids.map((id) => `Left in ${id}`)
  expect(foundOn(b, traces)).toEqual(traces)
  launch(b)
  expect(foundOn(b, traces)).toEqual([])
})

test('a launch after no change rewrites nothing', async () => {
  const app = await withTwoRuns('guest')
  launch(app)
  app.phone.bytesWritten = 0
  launch(app)
  expect(app.phone.bytesWritten).toBe(0)
})
