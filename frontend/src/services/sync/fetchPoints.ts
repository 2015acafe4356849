import { sameField } from '@relaxed/core/sync/editCounts'
import type { TrackPoint } from '@relaxed/core/track/track'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { unpackFor, writePackedPoints } from '../../storage/runs/points'
import { readRun } from '../../storage/runs/runs'
import { ApiError } from '../api/client'
import { getRun } from '../api/runService'

/** The points of a restored run, which are fetched when it is first opened. */
export async function fetchPoints(id: string): Promise<TrackPoint[]> {
  const remote = await getRun(id)
  const run = readRun(id)
  const points = unpackFor(run, remote.points)
  if (!points) throw new ApiError()
  // If another phone has just trimmed it, the next pull brings the figures to match.
  if (run && sameField('route', run, remote))
    ifThereIsRoom(() => writePackedPoints(id, remote.points))
  return points
}
