import { checkTrack } from '@relaxed/core/track/checkTrack'
import { isLongEnough, MIN_RUN_M, MIN_RUN_SECONDS } from '@relaxed/core/track/figures'
import { LIMITS } from '@relaxed/core/limits'
import type { RunUpload } from '@relaxed/core/schemas/sync'
import type { TrackPoint } from '@relaxed/core/track/track'
import type { RunRow } from '../db/tables'
import { Refusal } from '../refusal'

/** Clients round their start, end and active time in different ways. */
const CLOCK_SLACK_MS = 60_000

export const invalidRun = (message: string) => new Refusal('invalid_request', message)

export function checkFigures(run: RunRow, now: number) {
  const lengthMs = run.endedAt - run.startedAt
  if (run.startedAt > now + LIMITS.futureStartMs)
    throw invalidRun('startedAt: Must be at most a day in the future')
  if (lengthMs < 0) throw invalidRun('endedAt: Must not be before startedAt')
  if (run.activeSeconds * 1000 > lengthMs + CLOCK_SLACK_MS)
    throw invalidRun('activeSeconds: Must fit between startedAt and endedAt')
  if (!isLongEnough(run))
    throw invalidRun(`A run is at least ${MIN_RUN_SECONDS} s and ${MIN_RUN_M} m`)
}

export function hasStrayPause({ startedAt, endedAt, pauses = [] }: RunUpload): boolean {
  const [first, last] = [
    Date.parse(startedAt) - CLOCK_SLACK_MS,
    Date.parse(endedAt) + CLOCK_SLACK_MS,
  ]
  return pauses.some(({ from, to }) => Math.min(from, to) < first || Math.max(from, to) > last)
}

/** A point that is repeated packs to zeros, and a backup takes a page of zeros for damage. */
export function checkPacked(packed: Uint8Array) {
  if (Buffer.from(packed).includes(Buffer.alloc(2000)))
    throw invalidRun('points: One point is repeated 500 times')
}

/** The distance that the server will believe, whatever the upload says. */
export function checkedDistanceM(points: readonly TrackPoint[]): number {
  const checked = checkTrack(points)
  if ('fault' in checked) throw invalidRun(`points: ${checked.fault}`)
  return checked.distanceM
}
