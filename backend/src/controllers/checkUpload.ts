import { checkTrack } from '@relaxed/core/checkTrack'
import { isLongEnough, MIN_RUN_M, MIN_RUN_SECONDS } from '@relaxed/core/figures'
import { LIMITS } from '@relaxed/core/limits'
import type { RunUpload } from '@relaxed/core/schemas/sync'
import type { TrackPoint } from '@relaxed/core/track'
import { Refusal } from '../api'

/** Clients round their start, end and active time in different ways. */
const CLOCK_SLACK_MS = 60_000

export const invalidRun = (message: string) => new Refusal('invalid_request', message)

export function checkTimes({ startedAt, endedAt, activeSeconds }: RunUpload, now: number) {
  const lengthMs = Date.parse(endedAt) - Date.parse(startedAt)
  if (Date.parse(startedAt) > now + LIMITS.futureStartMs)
    throw invalidRun('startedAt: Must be at most a day in the future')
  if (lengthMs < 0) throw invalidRun('endedAt: Must not be before startedAt')
  if (activeSeconds * 1000 > lengthMs + CLOCK_SLACK_MS)
    throw invalidRun('activeSeconds: Must fit between startedAt and endedAt')
}

/** The distance that the server will believe, whatever the upload says. */
export function measure({ activeSeconds }: RunUpload, points: readonly TrackPoint[]): number {
  const checked = checkTrack(points)
  if ('fault' in checked) throw invalidRun(`points: ${checked.fault}`)
  if (!isLongEnough({ activeSeconds, distanceM: checked.distanceM }))
    throw invalidRun(`A run is at least ${MIN_RUN_SECONDS} s and ${MIN_RUN_M} m`)
  return checked.distanceM
}
