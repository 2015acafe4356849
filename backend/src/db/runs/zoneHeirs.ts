import { settleZones } from '@relaxed/core/hiding/zoneRelease'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { setImmediate as letOthersRun } from 'node:timers/promises'
import { resizeAccount } from '../accounts/sizes'
import { lockUser } from '../accounts/users'
import type { Db } from '../tables'
import { recordChange } from './changes'
import { addZoneUses, zonesIn } from './zones'

const RUNS_PER_QUERY = 50

/** For each zone that no run lists, a run that passes through it, if there is one. */
export async function findHeirs(db: Db, userId: string, unlisted: HiddenZone[]) {
  const runs = db.selectFrom('runs').select('id')
  const ids = (await runs.where('userId', '=', userId).execute()).map(({ id }) => id)
  const heirs = []
  for (let left = unlisted; left.length && ids.length; await letOthersRun()) {
    const rows = await runs
      .select(['overview', 'distanceM'])
      .where('id', 'in', ids.splice(0, RUNS_PER_QUERY))
      .execute()
    const settled = settleZones(
      left,
      rows.map((row) => ({ ...row, zones: [] })),
    )
    heirs.push(...settled.heirs.map(({ run, inherited }) => ({ runId: run.id, inherited })))
    left = settled.unused
  }
  return heirs
}

export type Heirs = Awaited<ReturnType<typeof findHeirs>>

/** The user must be locked. */
export async function giveToHeirs(db: Db, userId: string, heirs: Heirs) {
  for (const { runId, inherited } of heirs) {
    const run = await db
      .selectFrom('runs')
      .select('zones')
      .where('id', '=', runId)
      .executeTakeFirstOrThrow()
    const zones = JSON.stringify([...zonesIn(run), ...inherited])
    await resizeAccount(db, userId, { bytes: zones.length - run.zones.length })
    await db.updateTable('runs').set({ zones }).where('id', '=', runId).execute()
    await addZoneUses(db, userId, inherited)
    // Each change needs a revision of its own, or a page of changes could end between two.
    await lockUser(db, userId)
    await recordChange(db, userId, runId)
  }
}
