import { execFileSync, execSync, spawnSync } from 'node:child_process'
import * as fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { flushErasedRows } from './db/open'
import { freshMariaDb } from './testing/database'
import { startApi } from './testing/harness'
import { restart } from './testing/restore'

const SCRIPT = join(__dirname, '../../deploy/backup.sh')
const PAGE_BYTES = 4096
const DAY_MS = 24 * 3600_000
const NOTE = 'Before\u0000after 🏃'

const hasTools = ['age', 'sqlite3'].every((tool) => !spawnSync(tool, ['--version']).error)
const withTools = hasTools ? describe : describe.skip

let home
beforeEach(() => void (home = fs.mkdtempSync(join(tmpdir(), 'relaxed-backup-'))))
afterEach(() => fs.rmSync(home, { recursive: true }))

/** A server with a few runs, and a folder with a backup that is old enough to be removed. */
async function start(mariaDb = undefined) {
  const file = join(home, 'data.sqlite')
  const server = await startApi({}, mariaDb ?? file)
  const runner = await server.signIn()
  const runs = []
  for (const seed of [1, 2, 3])
    runs.push(await runner.run({ seed, everySeconds: 1 }, { note: NOTE }))

  const [folder, key] = [join(home, 'backups'), join(home, 'key.txt')]
  const [old, oldAt] = ['old.sql.gz.age', new Date(Date.now() - 40 * DAY_MS)]
  fs.mkdirSync(folder)
  fs.writeFileSync(join(folder, old), '')
  fs.utimesSync(join(folder, old), oldAt, oldAt)
  execFileSync('age-keygen', ['-o', key], { stdio: 'ignore' })
  const recipient = /age1\w+/.exec(fs.readFileSync(key, 'utf8'))[0]
  const { port = '', pathname = '/' } = mariaDb ? new URL(mariaDb) : {}
  const name = pathname.slice(1)
  const client = `[client]\nprotocol=tcp\nhost=127.0.0.1\nport=${port}\nuser=root\n`
  if (mariaDb) fs.writeFileSync(join(home, '.my.cnf'), client)
  const env = { PATH: `${home}:${process.env.PATH}`, HOME: home, DATA_DIR: home, TMPDIR: home }

  function backUp() {
    const { status, stderr } = spawnSync(SCRIPT, [recipient, folder, name], { env })
    return { hasFailed: status !== 0, said: String(stderr), kept: fs.readdirSync(folder) }
  }
  const restoreBy = (backup, command) =>
    execSync(`age -d -i ${key} ${join(folder, backup)} | gunzip ${command}`, { env })
  const failure = { hasFailed: true, said: expect.stringMatching(/backup failed/), kept: [old] }
  const oldestBackupAt = async () => (await server.dump()).erasure_state[0].oldestBackupAt
  return { ...server, runner, runs, file, oldAt, backUp, restoreBy, failure, oldestBackupAt }
}

withTools('deploy/backup.sh', () => {
  test('writes a backup that restores by the guide, with what was erased since', async () => {
    const mariaDb = await freshMariaDb()
    const { api, runner, runs, backUp, restoreBy, oldestBackupAt } = await start(mariaDb)
    const { kept, ...outcome } = backUp()
    expect([outcome, kept]).toEqual([{ hasFailed: false, said: '' }, [expect.stringMatching(/^2/)]])
    expect(await oldestBackupAt()).toBeGreaterThan(Date.now() - DAY_MS)
    expect(fs.readdirSync(home).filter((name) => name.startsWith('relaxed-'))).toEqual([])
    await runner.ok(`DELETE /runs/${runs[0].id}`)

    const target = (await freshMariaDb()) ?? join(home, 'restored.sqlite')
    restoreBy(kept[0], mariaDb ? `| mariadb ${new URL(target).pathname.slice(1)}` : `> ${target}`)
    const restored = await startApi({ DATA_DIR: api.config.DATA_DIR }, target)
    await restart(restored)
    const again = await restored.signIn('Runner', runner.email)
    expect((await again.call(`GET /runs/${runs[0].id}`)).status).toBe(404)
    for (const { id, upload } of runs.slice(1))
      expect(await again.ok(`GET /runs/${id}`)).toMatchObject({ note: NOTE, points: upload.points })
  })

  test('fails if what it wrote does not open, and has the log kept for the older ones', async () => {
    const { backUp, failure, oldAt, oldestBackupAt } = await start(await freshMariaDb())
    const cutShort = `#!/bin/sh\ncat > "$HOME/all"\nhead -c 3000 "$HOME/all" | /bin/gzip "$@"\n`
    fs.writeFileSync(join(home, 'gzip'), cutShort, { mode: 0o755 })
    fs.writeFileSync(join(home, 'gunzip'), '#!/bin/sh\nexec /bin/gzip -d\n', { mode: 0o755 })
    expect(backUp()).toEqual(failure)
    expect(await oldestBackupAt()).toBeLessThan(+oldAt)
  })

  test('fails on SQLite if a page of any kind is zeroed, and keeps the older backups', async () => {
    const { api, file, backUp, failure } = await start()
    await flushErasedRows(api.db)
    await api.db.destroy()
    const sample = `select max(pageno) from dbstat where name like '%tracks%' or name = 'users'
      group by name, pagetype`
    const pages = String(execFileSync('sqlite3', [file, sample]))
      .trim()
      .split('\n')
    expect(pages.length).toBeGreaterThan(4)
    const whole = fs.readFileSync(file)
    for (const page of [1, ...pages]) {
      fs.writeFileSync(file, Buffer.from(whole).fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES))
      expect([page, backUp()]).toEqual([page, failure])
    }
  })
})
