import { LIMITS } from '@relaxed/core/limits'
import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { Refusal } from '../../api'
import { resizeAccount, type AccountSize } from './sizes'
import type { Db } from '../tables'

const inWords = (count: number) => count.toLocaleString('en')

const QUOTAS: [keyof AccountSize, number, string][] = [
  ['runs', LIMITS.runsPerAccount, `${inWords(LIMITS.runsPerAccount)} runs`],
  ['bytes', LIMITS.bytesPerAccount, `${LIMITS.bytesPerAccount / 2 ** 20} MB`],
  [
    'runIds',
    LIMITS.runIdsPerAccount,
    `${inWords(LIMITS.runIdsPerAccount)} runs, with deleted ones`,
  ],
]

const full = (limit: string) => new Refusal('account_full', `An account holds at most ${limit}`)

/** Only growth is refused, so an account that is past a limit can still edit, trim and delete. */
export async function growAccount(db: Db, userId: string, change: Partial<AccountSize>) {
  const size = await resizeAccount(db, userId, change)
  for (const [measure, most, limit] of QUOTAS)
    if ((change[measure] ?? 0) > 0 && size[measure] > most) throw full(limit)
}

/** Every zone of an account is read whenever a group shows one of its runs. */
export function checkRoomForZones(accountZones: HiddenZone[], added: HiddenZone[]) {
  if (accountZones.length + added.length <= LIMITS.zonesPerAccount) return
  const count = new Set([...accountZones, ...added].map(zoneKey)).size
  if (count > Math.max(accountZones.length, LIMITS.zonesPerAccount))
    throw full(`${inWords(LIMITS.zonesPerAccount)} hidden zones`)
}
