import { intervalAcross, timelineThrough, timesUntil } from '@relaxed/core/track/timeline'
import { splitSegments, trackDistanceM, type TrackPoint } from '@relaxed/core/track/track'
import { deviceTimeZone } from '../../device/locale'
import { failedWith } from '../api/client'
import { getRun } from '../api/runService'
import type { Owner } from '../createServices'
import { prepareRun, storeNewRun } from '../runs/newRuns'
import { acceptRuns } from './acceptRuns'

function recordingFrom(id: string, points: TrackPoint[]) {
  const timeline = timelineThrough(splitSegments(points).map(intervalAcross))
  return {
    id,
    points,
    ...timesUntil(timeline, intervalAcross(points).to),
    timeZone: deviceTimeZone(),
    distanceM: trackDistanceM(points),
    steps: null,
  }
}

async function serverCopyOf(owner: Owner, id: string) {
  if (owner.isGuest) return undefined
  return getRun(owner, id).catch((error: unknown) => {
    if (!failedWith(error, 'not_found')) throw error
  })
}

/** An unreadable run is fetched again. One that the server never had is rebuilt from its points. */
export async function repairRuns(owner: Owner) {
  for (const id of owner.runs.damagedIds) {
    const remote = await serverCopyOf(owner, id)
    if (!owner.runs.damagedIds.has(id)) continue
    const points = remote ? undefined : owner.points.read(id)
    if (remote) acceptRuns(owner, [remote])
    else if (points?.length) storeNewRun(owner, prepareRun(owner, recordingFrom(id, points)))
    else owner.runs.unlist(id)
  }
}
