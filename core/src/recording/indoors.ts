import { MIN_RUN_M } from '../figures'
import { activeMs, type LiveRun } from './liveRun'
import type { Reviewed } from './review/review'
import { isGoingOn, WALKING_CADENCE } from './review/samples'

/** With no pedometer to tell, this is longer than a wait at a crossing. */
const ON_THE_SPOT_MS = 5 * 60_000

/** Whether the run has gone nowhere, as on a treadmill, and not for want of signal or a green light. */
export function seemsIndoors(run: LiveRun, { rests, rides, distanceM }: Reviewed, now: number) {
  if (distanceM >= MIN_RUN_M || rides.length || !isGoingOn(rests)) return false
  const { count } = run.steps
  const ms = activeMs(run, now)
  return count === null ? ms > ON_THE_SPOT_MS : count >= (WALKING_CADENCE * ms) / 1000
}
