import { zoneKey } from '@relaxed/core/route/hiddenZones'
import { settleZones } from '@relaxed/core/route/zoneRelease'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { logChange } from './runChanges'
import type { Db, RunRow } from './tables'
import { lockUser } from './users'

export const zonesIn = (run?: Pick<RunRow, 'zones'>): HiddenZone[] => JSON.parse(run?.zones ?? '[]')

export async function zonesOfUsers(db: Db, userIds: string[]): Promise<Map<string, HiddenZone[]>> {
  const zones = new Map(userIds.map((userId): [string, HiddenZone[]] => [userId, []]))
  if (!userIds.length) return zones
  const rows = await db
    .selectFrom('zones')
    .select(['userId', 'zone'])
    .where('userId', 'in', userIds)
    .execute()
  for (const { userId, zone } of rows) zones.get(userId)?.push(JSON.parse(zone))
  return zones
}

const countUses = (db: Db, userId: string, zones: HiddenZone[], change: number) =>
  db
    .updateTable('zones')
    .set((eb) => ({ uses: eb('uses', '+', change) }))
    .where('userId', '=', userId)
    .where('zone', 'in', zones.map(zoneKey))
    .execute()

/** One more run lists these zones. */
export async function addZoneUses(db: Db, userId: string, zones: HiddenZone[]) {
  if (!zones.length) return
  await db
    .insertInto('zones')
    .ignore()
    .values(zones.map((zone) => ({ userId, zone: zoneKey(zone), uses: 0 })))
    .execute()
  await countUses(db, userId, zones, 1)
}

async function handOver(db: Db, userId: string, unlisted: HiddenZone[]) {
  const rows = await db
    .selectFrom('runs')
    .select(['id', 'overview', 'distanceM', 'zones'])
    .where('userId', '=', userId)
    .execute()
  const runs = rows.map((row) => ({ ...row, zones: zonesIn(row) }))
  for (const { run, inherited } of settleZones(unlisted, runs).heirs) {
    await db
      .updateTable('runs')
      .set({ zones: JSON.stringify([...run.zones, ...inherited]) })
      .where('id', '=', run.id)
      .execute()
    await addZoneUses(db, userId, inherited)
    // Each change needs a revision of its own, or a page of changes could end between two.
    await lockUser(db, userId)
    await logChange(db, userId, run.id)
  }
}

/** A deleted run lets go of its zones. One that no other run lists or touches is erased. */
export async function releaseZones(db: Db, userId: string, zones: HiddenZone[]) {
  if (!zones.length) return
  await countUses(db, userId, zones, -1)
  const unused = { userId, uses: 0 }
  const unlisted = await db
    .selectFrom('zones')
    .select('zone')
    .where((eb) => eb.and(unused))
    .execute()
  if (!unlisted.length) return
  await handOver(
    db,
    userId,
    unlisted.map(({ zone }) => JSON.parse(zone)),
  )
  await db
    .deleteFrom('zones')
    .where((eb) => eb.and(unused))
    .execute()
}
