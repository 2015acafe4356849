import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { erasureLog } from '../erasures/erasureLog'

/** Puts back what `dump` gave, and leaves the erasure log alone, as a restore does. */
export function restore({ api: { db } }, backup) {
  return db.transaction().execute(async (trx) => {
    for (const [table, rows] of Object.entries(backup)) {
      await trx.deleteFrom(table).execute()
      if (rows.length) await trx.insertInto(table).values(rows).execute()
    }
  })
}

/** Forgets all that the process had in memory of the log, and does what it does at start. */
export function restart({ api }) {
  api.erasures = erasureLog(api, api.config.DATA_DIR)
  return api.erasures.catchUp()
}

export async function restoreAndRestart(server, backup) {
  await restore(server, backup)
  await restart(server)
}

export const logPathOf = ({ api }) => join(api.config.DATA_DIR, 'erasures.log')

export const loggedKinds = (server) =>
  [...readFileSync(logPathOf(server), 'utf8').matchAll(/"kind":"(\w+)"/g)].map(([, kind]) => kind)
