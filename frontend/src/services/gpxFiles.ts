import { dayOfRun } from '@relaxed/core/calendar'
import { exportGpx } from '@relaxed/core/gpx/exportGpx'
import { checkGpxSize, importGpx, type ImportedRun } from '@relaxed/core/gpx/importGpx'
import type { Run } from '@relaxed/core/schemas/run'
import type { TrackPoint } from '@relaxed/core/track'
import { shareGpx, withPickedFile } from '../device/files'
import { deviceTimeZone } from '../device/locale'
import { newId } from '../device/random'
import { readRun, storedRunIndex } from '../storage/runs'
import { addRun } from './runLibrary'

export const fileNameOf = (run: Pick<Run, 'startedAt' | 'timeZone'>, extension: string) =>
  `run-${dayOfRun(run)}.${extension}`

export const exportRun = (run: Run, points: TrackPoint[]) =>
  shareGpx(fileNameOf(run, 'gpx'), exportGpx(run, points))

/** Nobody is on two runs at once, so one that overlaps a saved run is that run. */
function isAlreadySaved({ startedAt, endedAt }: ImportedRun): boolean {
  const latestBefore = storedRunIndex.read().find((entry) => entry.startedAt < Date.parse(endedAt))
  return Boolean(latestBefore && (readRun(latestBefore.id)?.endedAt ?? '') > startedAt)
}

/** Adds the runs of a file that the user picks, as Private. Null if they cancel. */
export function importPickedFile() {
  return withPickedFile(async (file) => {
    checkGpxSize(file.size)
    const { runs, ...leftOut } = importGpx(await file.text(), Date.now())
    const fresh = runs.filter((run) => !isAlreadySaved(run))
    for (const run of fresh)
      addRun(
        { ...run, id: newId(), timeZone: deviceTimeZone() },
        { note: run.note, visibility: 'private' },
      )
    return { added: fresh.length, alreadySaved: runs.length - fresh.length, ...leftOut }
  })
}
