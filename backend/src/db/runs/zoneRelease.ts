import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import type { Bearer } from '../../security/tokens'
import { sizeOfAccount } from '../accounts/sizes'
import { asUser, readUser } from '../accounts/users'
import type { Db } from '../tables'
import { findHeirs, giveToHeirs, type Heirs } from './zoneHeirs'
import { countUses } from './zones'

// A zone that no run here lists or touches is released. Another phone may hold an unsent run that
// passes through it, so it goes on hiding until each of the account's sessions has synced.

/** A session that was never signed out of, as on a lost phone, must not keep a place for good. */
const LONGEST_WAIT_MS = 30 * 24 * 3600_000
/** A request looks for heirs only if that is quick. Otherwise the zones hide until the job does. */
const MOST_RUNS_BY_ZONES = 2000
const ZONES_AT_ONCE = 100

const awaitedSessions = (db: Db) =>
  db.selectFrom('sessions').select('id').where('isAwaited', '=', 1)

async function releasedZones(db: Db, userId: string): Promise<HiddenZone[]> {
  const rows = await db
    .selectFrom('zones')
    .select('zone')
    .where((eb) => eb.and({ userId, uses: 0 }))
    .orderBy('releasedAt')
    .limit(ZONES_AT_ONCE)
    .execute()
  return rows.map(({ zone }) => JSON.parse(zone))
}

/** Gives each released zone to its heir, or erases it if its wait is over. */
async function settle(
  db: Db,
  userId: string,
  { zones, heirs }: { zones: HiddenZone[]; heirs: Heirs },
  now: number,
) {
  if (!zones.length) return
  await giveToHeirs(db, userId, heirs)
  const isWaiting = await awaitedSessions(db).where('userId', '=', userId).executeTakeFirst()
  await db
    .deleteFrom('zones')
    .where((eb) => eb.and({ userId, uses: 0 }))
    .where('zone', 'in', zones.map(zoneKey))
    .$if(Boolean(isWaiting), (due) => due.where('releasedAt', '<=', now - LONGEST_WAIT_MS))
    .execute()
}

async function settleReleasedZones(db: Db, userId: string, now: number) {
  const zones = await releasedZones(db, userId)
  const { runs } = await sizeOfAccount(db, userId)
  if (!zones.length || runs * zones.length > MOST_RUNS_BY_ZONES) return
  await settle(db, userId, { zones, heirs: await findHeirs(db, userId, zones) }, now)
}

/** A deleted run lets go of its zones. Its owner must be locked. */
export async function releaseZones(db: Db, userId: string, zones: HiddenZone[], now: number) {
  if (!zones.length) return
  await countUses(db, userId, zones, -1)
  const { numUpdatedRows } = await db
    .updateTable('zones')
    .set({ releasedAt: now })
    .where((eb) => eb.and({ userId, uses: 0 }))
    .where('zone', 'in', zones.map(zoneKey))
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .execute()
  await db
    .updateTable('sessions')
    .set({ isAwaited: Number(sessions.length > 1) })
    .where('userId', '=', userId)
    .execute()
  await settleReleasedZones(db, userId, now)
}

/** A phone sends its runs before it asks for changes, so asking shows that it has none left. */
export async function noteRunsSent(db: Db, { userId, sessionId }: Bearer, now: number) {
  if (!(await awaitedSessions(db).where('id', '=', sessionId).executeTakeFirst())) return
  await asUser(db, userId, async (trx) => {
    await trx.updateTable('sessions').set({ isAwaited: 0 }).where('id', '=', sessionId).execute()
    await settleReleasedZones(trx, userId, now)
  })
}

/** For zones that have waited long enough, whose session has ended, or that a request left. */
export async function eraseOverdueZones(db: Db, now: number) {
  const owners = await db
    .selectFrom('zones')
    .innerJoin('users', 'users.id', 'zones.userId')
    .select('zones.userId')
    .distinct()
    .where('releasedAt', 'is not', null)
    .where('uses', '=', 0)
    .where('email', 'is not', null)
    .where(({ eb, not, exists, ref }) =>
      eb('releasedAt', '<=', now - LONGEST_WAIT_MS).or(
        not(exists(awaitedSessions(db).where('userId', '=', ref('zones.userId')))),
      ),
    )
    .execute()
  for (const { userId } of owners) {
    const { revision } = await readUser(db, userId)
    const zones = await releasedZones(db, userId)
    // Found before the lock is taken, so a change meanwhile leaves them for the next time.
    const heirs = await findHeirs(db, userId, zones)
    await asUser(db, userId, async (trx) => {
      if ((await readUser(trx, userId)).revision === revision + 1)
        await settle(trx, userId, { zones, heirs }, now)
    })
  }
}
