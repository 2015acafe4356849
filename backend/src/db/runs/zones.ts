import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import type { Db, RunRow } from '../tables'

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

export const zonesOfUser = async (db: Db, userId: string) =>
  (await zonesOfUsers(db, [userId])).get(userId) ?? []

export const countUses = (db: Db, userId: string, zones: HiddenZone[], change: number) =>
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
