import dotenv from 'dotenv'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { createApi } from './api'
import { isStandIn, readConfig } from './config'
import { logIfMailIsDown } from './controllers/accounts/signIn'
import { openDatabase } from './db/open'
import { followErasures } from './jobs/followErasures'
import { scheduleHousekeeping } from './jobs/housekeeping'
import { STAND_IN_CODE } from './security/codeSender'
import { localSecret } from './security/secrets'
import { buildServer } from './server'

const USAGE = `Usage: relaxed-running-tracker [--api-only]

Serves the app and its API. Settings come from the environment or a .env file:
PORT (8080), DATA_DIR (~/.relaxed-running-tracker), and those in docs/server.md.`

async function serve() {
  const { values } = parseArgs({
    options: { 'api-only': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  })
  if (values.help) return console.log(USAGE)

  dotenv.config({ quiet: true })
  const config = readConfig(process.env)
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 })
  const log = (entry: object) => console.log(JSON.stringify({ time: new Date(), ...entry }))
  const api = createApi({
    config,
    db: await openDatabase(config.DATABASE_URL ?? join(config.DATA_DIR, 'data.sqlite'), log),
    secret: config.TOKEN_SECRET ?? localSecret(config.DATA_DIR),
    now: Date.now,
    log,
  })
  const webRoot = values['api-only'] ? undefined : fileURLToPath(new URL('web', import.meta.url))
  // Before anyone is answered, in case the database has been restored.
  await api.erasures.catchUp()
  const app = await buildServer(api, {
    webRoot,
    uploadWorker: new URL('uploadWorker.mjs', import.meta.url),
  })
  const address = await app.listen({ host: config.HOST, port: config.PORT })
  const stopHousekeeping = scheduleHousekeeping(api)
  const stopFollowing = followErasures(api)
  void logIfMailIsDown(api)

  console.log(`Relaxed Running Tracker is at ${address}`)
  if (isStandIn(config))
    console.log(`Local mode: sign in with any address and the code ${STAND_IN_CODE}`)

  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, async () => {
      await Promise.all([app.close(), stopHousekeeping()])
      await stopFollowing()
      await api.db.destroy()
    })
}

serve().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `${error.message}. Set PORT to a free one.`
      : error.message || error.code,
  )
  process.exit(1)
})
