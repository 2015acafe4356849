import { splitSegments, trackDistanceM, type TrackPoint } from '@relaxed/core/track/track'
import { deviceTimeZone } from '../../device/locale'
import { failedWith } from '../api/client'
import { getRun } from '../api/runService'
import type { Owner } from '../createServices'
import { prepareRun, storeNewRun } from '../runs/newRuns'
import { acceptRuns } from './acceptRuns'

function recordingFrom(id: string, points: TrackPoint[]) {
  const spans = splitSegments(points).map((line) => ({
    from: line[0]?.t ?? 0,
    to: line.at(-1)?.t ?? 0,
  }))
  return {
    id,
    points,
    startedAt: new Date(spans[0]?.from ?? 0).toISOString(),
    endedAt: new Date(spans.at(-1)?.to ?? 0).toISOString(),
    timeZone: deviceTimeZone(),
    activeSeconds: Math.floor(spans.reduce((ms, { from, to }) => ms + to - from, 0) / 1000),
    pauses: spans.slice(1).map(({ from }, i) => ({ from: spans[i]?.to ?? from, to: from })),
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
