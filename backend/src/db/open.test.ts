import { loopPoints } from '@relaxed/core/testing/routes'
import { metresBetween, trackDistanceM } from '@relaxed/core/track/track'
import { encodeTrack } from '@relaxed/core/track/trackCodec'
import Sqlite from 'better-sqlite3'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { keepHouse } from '../jobs/housekeeping'
import { startApi } from '../testing/harness'
import { loggedKinds, restart } from '../testing/restore'

let folder
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'relaxed-data-'))) && undefined)
afterEach(() => rmSync(folder, { recursive: true }))

async function openFixture(name, change = () => {}) {
  const file = join(folder, 'data.sqlite')
  const database = new Sqlite(file)
  change(database.exec(readFileSync(join(__dirname, `fixtures/${name}.sql`), 'utf8')))
  database.close()
  const server = await startApi({}, file)
  return { ...server, runner: await server.signIn('Early bird', 'runner@example.org') }
}

test.each(['001-first-release', '005-edit-counts', '009-released-zones'])(
  'a database at %s opens whole',
  async (name) => {
    const { runner } = await openFixture(name)
    const { runs, deleted } = await runner.ok('GET /runs')
    expect([runs, deleted.length]).toMatchObject([
      [
        {
          note: 'First of many',
          overview: expect.stringMatching(/.{50}/),
          zones: [{ radiusM: 300 }],
        },
      ],
      1,
    ])
    expect(trackDistanceM((await runner.ok(`GET /runs/${runs[0].id}`)).points)).toBeCloseTo(1500, 0)
    expect((await runner.ok('PUT /me/badges', { badges: [] })).badges).toHaveLength(1)
    const [group] = await runner.ok('GET /groups')
    expect(await runner.ok(`GET /groups/${group.id}`)).toMatchObject({
      name: 'Sunday strollers',
      challenges: [{ total: expect.closeTo(1.5) }],
      runs: [{ day: '2025-06-02', shape: [expect.any(Array)] }],
    })
  },
)

test('what 1.2.0 added is read back, and its erasures reach a new log', async () => {
  const server = await openFixture('009-released-zones')
  expect((await server.runner.ok('GET /me')).preferences).toMatchObject({ rhythm: 'shortJogs' })
  await restart(server)
  expect(loggedKinds(server)).toEqual(['name', 'feedRun'])
})

test("the first release's runs get zones at the ends that it missed", async () => {
  const loop = loopPoints({ metres: 6000 })
  const points = loop.map((point, i) => (i > 600 ? { ...point, t: point.t + 600_000 } : point))
  const { runner, dump } = await openFixture('001-first-release', (database) =>
    database.prepare('update tracks set points = ?').run(Buffer.from(encodeTrack(points))),
  )
  const [{ zones }] = (await runner.ok('GET /runs')).runs
  expect(Math.min(...zones.map((zone) => metresBetween(zone, points[600])))).toBeLessThan(100)
  expect((await dump()).zones.map(({ uses }) => uses)).toEqual(zones.map(() => 1))
})

test('an upgrade says how far it is, and sets aside a run whose track is damaged', async () => {
  let ms = 0
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (ms += 5000))
  const { runner, logged } = await openFixture('001-first-release', (database) =>
    database.exec(`update tracks set points = x'01ff'`),
  ).finally(() => clock.mockRestore())
  const [{ id, note }] = (await runner.ok('GET /runs')).runs
  expect(logged.slice(0, 3)).toMatchObject([
    { migration: '002-overviews-and-health' },
    { damagedRun: id },
    { progress: 'Redrawing runs', done: 1, total: 1 },
  ])
  const [group] = await runner.ok('GET /groups')
  expect([note, (await runner.ok(`GET /groups/${group.id}`)).runs]).toEqual(['First of many', []])
})

test('an erased user leaves no bytes behind in the files', async () => {
  const { runner, api } = await openFixture('001-first-release')
  const bytes = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join()
  expect(bytes()).toContain('First of many')
  await runner.ok('POST /me/deletion')
  await keepHouse(api)
  expect(/First of many|Early bird|runner@example/.exec(bytes())?.[0]).toBeUndefined()
})
