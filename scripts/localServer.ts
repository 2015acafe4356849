import type { TrackPoint } from '@relaxed/core/track/track'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { request, signInOverHttp, spawnServer } from '../backend/src/testing/process'
import { uploadOf } from '../backend/src/testing/uploads'

/** An account on a running server, used through its API. Any status but 200 throws. */
export async function accountOn(
  address: string,
  email = `${randomUUID()}@example.org`,
  displayName = 'Runner',
) {
  const token = await signInOverHttp(address, email)
  async function call(route: string, body?: unknown) {
    const reply = await request(address, route, body, token)
    if (reply.status !== 200)
      throw new Error(`${route} gave ${reply.status}: ${reply.body.message}`)
    return reply.body
  }
  async function addRun(points: TrackPoint[], changes = {}) {
    const id = randomUUID()
    await call(`PUT /runs/${id}`, uploadOf(points, changes))
    return id
  }
  await call('PATCH /me', { displayName })
  return { email, token, call, addRun }
}

/** The built server on a free loopback port, with data that goes when it stops. */
export async function startLocalServer(
  databaseUrl?: string,
  command = [process.execPath, 'dist/server.mjs'],
) {
  const dataDir = mkdtempSync(join(tmpdir(), 'relaxed-data-'))
  const env = {
    MODE: 'local',
    HOST: '127.0.0.1',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? '',
    TOKEN_SECRET: 'shared by the processes of one test',
  }
  const { address, stop } = await spawnServer(command, env)
  return {
    address,
    databaseFile: join(dataDir, 'data.sqlite'),
    account: (email?: string, displayName?: string) => accountOn(address, email, displayName),
    stop: () => stop().then(() => rmSync(dataDir, { recursive: true })),
  }
}
