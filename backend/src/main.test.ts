import { loopPoints } from '@relaxed/core/testing/routes'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freshMariaDb } from './testing/database'
import { request, signInOverHttp, spawnServer } from './testing/process'
import { uploadOf } from './testing/uploads'

test('killing the server during uploads loses no acknowledged run', async () => {
  const env = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'relaxed-data-')),
    DATABASE_URL: await freshMariaDb(),
  }
  const start = () =>
    spawnServer(
      [process.execPath, '--import', 'tsx', join(__dirname, 'main.ts'), '--api-only'],
      env,
    )
  const upload = uploadOf(loopPoints())
  const acknowledged = []

  const doomed = await start()
  const token = await signInOverHttp(doomed.address, 'runner@example.org')
  async function keepUploading() {
    for (let i = 0; i < 50; i++) {
      const id = randomUUID()
      if ((await request(doomed.address, `PUT /runs/${id}`, upload, token)).status === 200)
        acknowledged.push(id)
      if (acknowledged.length === 30) void doomed.stop('SIGKILL')
    }
  }
  const outcomes = await Promise.allSettled(Array.from({ length: 6 }, keepUploading))
  await doomed.stop('SIGKILL')
  expect(outcomes.map(({ status }) => status)).toContain('rejected')
  expect(acknowledged.length).toBeGreaterThanOrEqual(30)

  const revived = await start()
  try {
    for (const id of acknowledged)
      expect(
        (await request(revived.address, `GET /runs/${id}`, undefined, token)).body.points,
      ).toEqual(upload.points)
  } finally {
    await revived.stop()
    rmSync(env.DATA_DIR, { recursive: true })
  }
})
