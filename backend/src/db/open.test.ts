import { trackDistanceM } from '@relaxed/core/track'
import Sqlite from 'better-sqlite3'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { keepHouse } from '../jobs/housekeeping'
import { startApi } from '../testing/harness'

let folder
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'relaxed-data-'))) && undefined)
afterEach(() => rmSync(folder, { recursive: true }))

async function openFirstRelease() {
  const file = join(folder, 'data.sqlite')
  new Sqlite(file)
    .exec(readFileSync(join(__dirname, 'fixtures/001-first-release.sql'), 'utf8'))
    .close()
  const server = await startApi({}, file)
  return { ...server, runner: await server.signIn('Early bird', 'runner@example.org') }
}

test("the first release's database opens whole", async () => {
  const { runner } = await openFirstRelease()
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
})

test('an erased user leaves no bytes behind in the files', async () => {
  const { runner, api } = await openFirstRelease()
  const bytes = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join()
  expect(bytes()).toContain('First of many')
  await runner.ok('POST /me/deletion')
  await keepHouse(api)
  expect(/First of many|Early bird|runner@example/.exec(bytes())?.[0]).toBeUndefined()
})
