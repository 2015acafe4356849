import { LIMITS } from '@relaxed/core/limits'
import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { Refusal } from '../../refusal'
import type { Db } from '../tables'
import { countGroupRows, sizeOfAccount } from './sizes'

/** About what one takes on disk, with its indexes. */
const BYTES_PER_GROUP_ROW = 400

const full = (most: number, unit: string) =>
  new Refusal('account_full', `An account holds at most ${most.toLocaleString('en')} ${unit}`)

async function usageOf(db: Db, userId: string) {
  const size = await sizeOfAccount(db, userId)
  const groupRows = await countGroupRows(db, userId)
  return { ...size, groupRows, bytes: size.bytes + groupRows * BYTES_PER_GROUP_ROW }
}

/**
 * Refuses work that grows an account past a limit, so one that is full can still edit, trim and
 * delete. The user must be locked, in a transaction that the refusal undoes.
 */
export async function withinQuota(db: Db, userId: string, work: () => Promise<void>) {
  const before = await usageOf(db, userId)
  await work()
  const after = await usageOf(db, userId)
  function check(amount: keyof typeof after, most: number, unit: string, perUnit = 1) {
    if (after[amount] > Math.max(before[amount], most)) throw full(most / perUnit, unit)
  }
  check('runs', LIMITS.runsPerAccount, 'runs')
  check('bytes', LIMITS.bytesPerAccount, 'MB', 2 ** 20)
  check('runIds', LIMITS.runIdsPerAccount, 'runs, with deleted ones')
  check('groupRows', LIMITS.groupRowsPerAccount, 'entries in feeds and challenges')
}

/** For rows that somebody else's request would add, since that must not be refused. */
export async function hasRoomForGroupRows(db: Db, userId: string) {
  const { groupRows, bytes } = await usageOf(db, userId)
  return groupRows < LIMITS.groupRowsPerAccount && bytes < LIMITS.bytesPerAccount
}

/** Every zone of an account is read whenever a group shows one of its runs. */
export function checkRoomForZones(accountZones: HiddenZone[], added: HiddenZone[]) {
  if (accountZones.length + added.length <= LIMITS.zonesPerAccount) return
  const count = new Set([...accountZones, ...added].map(zoneKey)).size
  if (count > Math.max(accountZones.length, LIMITS.zonesPerAccount))
    throw full(LIMITS.zonesPerAccount, 'hidden zones')
}
