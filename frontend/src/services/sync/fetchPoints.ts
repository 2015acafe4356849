import { sameField } from '@relaxed/core/sync/editCounts'
import type { TrackPoint } from '@relaxed/core/track/track'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { unpackFor } from '../../storage/runs/points'
import { ApiError } from '../api/client'
import { getRun } from '../api/runService'
import type { Owner } from '../createServices'

/** The points of a restored run, which are fetched when it is first opened. */
export async function fetchPoints(owner: Owner, id: string): Promise<TrackPoint[]> {
  const remote = await getRun(owner, id)
  const run = owner.runs.read(id)
  const points = unpackFor(run, remote.points)
  if (!points) throw new ApiError()
  // If another phone has just trimmed it, the next pull brings the figures to match.
  if (run && sameField('route', run, remote))
    ifThereIsRoom(() => owner.points.writePacked(id, remote.points))
  return points
}
