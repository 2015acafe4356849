import type { Api } from '../api'
import { eraseUser, pendingDeletions } from '../db/accounts/deletions'
import { removeStaleSessions } from '../db/accounts/sessions'
import { removeStaleCodes } from '../db/accounts/signInCodes'
import { eraseDeletedGroups } from '../db/groups/eraseGroups'
import { flushErasedRows } from '../db/open'
import { eraseOverdueZones } from '../db/runs/zoneRelease'
import { inTransaction } from '../db/transaction'
import { loggable } from '../errors'

const EVERY_MS = 10 * 60_000

/** Finishes deletions and drops what has expired. Any number of processes may run it at once. */
export async function keepHouse(api: Api) {
  const { db, now } = api
  await api.erasures.tidy()
  await eraseDeletedGroups(db)
  for (const userId of await pendingDeletions(db))
    await inTransaction(db, (trx) => eraseUser(trx, userId))
  await inTransaction(db, async (trx) => {
    await removeStaleCodes(trx, now())
    await removeStaleSessions(trx, now())
  })
  await eraseOverdueZones(db, now())
  await flushErasedRows(db)
}

/** Runs now and every ten minutes. Gives the function that stops it. */
export function scheduleHousekeeping(api: Api) {
  const run = () => keepHouse(api).catch((error) => api.log(loggable(error)))
  let latest = run()
  const timer = setInterval(() => (latest = latest.then(run)), EVERY_MS)
  return () => {
    clearInterval(timer)
    return latest
  }
}
