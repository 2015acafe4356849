import { zoneKey } from '@relaxed/core/route/hiddenZones'
import { settleZones } from '@relaxed/core/route/zoneRelease'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import type { Bearer } from '../security/tokens'
import { resizeAccount } from './accountSizes'
import { logChange } from './runChanges'
import type { Db } from './tables'
import { asUser, lockUser } from './users'
import { addZoneUses, countUses, zonesIn } from './zones'

// A zone that no run here lists or touches is released. Another phone may hold an unsent run that
// passes through it, so it goes on hiding until each of the account's sessions has synced.

/** A session that was never signed out of, as on a lost phone, must not keep a place for good. */
const LONGEST_WAIT_MS = 30 * 24 * 3600_000

async function handOver(db: Db, userId: string, unlisted: HiddenZone[]) {
  const rows = await db
    .selectFrom('runs')
    .select(['id', 'overview', 'distanceM', 'zones'])
    .where('userId', '=', userId)
    .execute()
  const runs = rows.map((row) => ({ ...row, zones: zonesIn(row), sizeBefore: row.zones.length }))
  for (const { run, inherited } of settleZones(unlisted, runs).heirs) {
    const zones = JSON.stringify([...run.zones, ...inherited])
    await resizeAccount(db, userId, { bytes: zones.length - run.sizeBefore })
    await db.updateTable('runs').set({ zones }).where('id', '=', run.id).execute()
    await addZoneUses(db, userId, inherited)
    // Each change needs a revision of its own, or a page of changes could end between two.
    await lockUser(db, userId)
    await logChange(db, userId, run.id)
  }
}

const awaitedSessions = (db: Db) =>
  db.selectFrom('sessions').select('id').where('isAwaited', '=', 1)

/** Gives each released zone to a run that passes through it, or erases it if its wait is over. */
async function settleReleasedZones(db: Db, userId: string, now: number) {
  const released = await db
    .selectFrom('zones')
    .select('zone')
    .where((eb) => eb.and({ userId, uses: 0 }))
    .execute()
  if (!released.length) return
  await handOver(
    db,
    userId,
    released.map(({ zone }) => JSON.parse(zone)),
  )
  const isWaiting = await awaitedSessions(db).where('userId', '=', userId).executeTakeFirst()
  await db
    .deleteFrom('zones')
    .where((eb) => eb.and({ userId, uses: 0 }))
    .$if(Boolean(isWaiting), (due) => due.where('releasedAt', '<=', now - LONGEST_WAIT_MS))
    .execute()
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

/** For zones that have waited long enough, or for a session that has since ended. */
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
  for (const { userId } of owners)
    await asUser(db, userId, (trx) => settleReleasedZones(trx, userId, now))
}
