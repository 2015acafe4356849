import { statfs } from 'node:fs/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Api } from '../api'
import { inTransaction } from '../db/transaction'
import { Refusal } from '../refusal'

const PATIENCE_MS = 3000
/** About what the largest run takes. */
const LEAST_FREE_BYTES = 2 * 2 ** 20

// A read is answered from memory long after writes have begun to fail, so this writes.
async function findFault({ db, config, now }: Api): Promise<string | undefined> {
  const { bavail, bsize } = await statfs(config.DATA_DIR)
  if (bavail * bsize < LEAST_FREE_BYTES) return 'The disk is full'
  await inTransaction(db, (trx) =>
    trx.replaceInto('health_checks').values({ id: 1, checkedAt: now() }).execute(),
  )
}

/** Callers share one check at a time, so that a frozen database does not collect them. */
export function healthCheck(api: Api) {
  let checking: Promise<string | undefined> | undefined
  return async () => {
    checking ??= findFault(api)
      .catch(() => 'The database is not taking writes')
      .finally(() => (checking = undefined))
    const frozen = sleep(PATIENCE_MS, 'The database is not answering', { ref: false })
    const fault = await Promise.race([checking, frozen])
    if (fault) throw new Refusal('unavailable', fault)
    return { status: 'ok', mode: api.config.MODE }
  }
}
