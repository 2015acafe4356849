import { isTimeZone } from '@relaxed/core/calendar'
import { averagePaceSecPerKm } from '@relaxed/core/track/figures'
import type { Pause } from '@relaxed/core/schemas/pause'
import { isoOf } from '../../api'
import { editCountsIn } from '../../db/runs/runs'
import { zonesIn } from '../../db/runs/zones'
import type { RunRow } from '../../db/tables'
import type { Log } from '../../progress'

export function presentRun(run: RunRow, log: Log) {
  // Its runner keeps a run whose time zone is damaged, on the day that it has in UTC.
  const hasTimeZone = isTimeZone(run.timeZone)
  if (!hasTimeZone) log({ damagedRun: run.id })
  return {
    ...run,
    startedAt: isoOf(run.startedAt),
    endedAt: isoOf(run.endedAt),
    updatedAt: isoOf(run.updatedAt),
    timeZone: hasTimeZone ? run.timeZone : 'UTC',
    pauses: JSON.parse(run.pauses) as Pause[],
    zones: zonesIn(run),
    editCounts: editCountsIn(run),
    avgPaceSecPerKm: averagePaceSecPerKm(run),
  }
}
