import { zoneKey } from '@relaxed/core/route/hiddenZones'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import type { Db } from './tables'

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

/** Moves one run from some zones to others. A zone goes with the last run that uses it. */
export async function moveZoneUses(db: Db, userId: string, from: HiddenZone[], to: HiddenZone[]) {
  const [before, after] = [from.map(zoneKey), to.map(zoneKey)]
  const entered = after.filter((zone) => !before.includes(zone))
  const left = before.filter((zone) => !after.includes(zone))
  const addUses = (zones: string[], change: number) =>
    db
      .updateTable('zones')
      .set((eb) => ({ uses: eb('uses', '+', change) }))
      .where('userId', '=', userId)
      .where('zone', 'in', zones)
      .execute()

  if (entered.length) {
    await db
      .insertInto('zones')
      .ignore()
      .values(entered.map((zone) => ({ userId, zone, uses: 0 })))
      .execute()
    await addUses(entered, 1)
  }
  if (left.length) {
    await addUses(left, -1)
    await db
      .deleteFrom('zones')
      .where((eb) => eb.and({ userId, uses: 0 }))
      .execute()
  }
}
