import { MIN_RUN_M } from '../track/figures'
import { keptStepping } from './leftOut/ending'
import { activeMs, clockEnd, type LiveRun } from './liveRun'
import type { Labelled } from './review/review'

/** Longer than a wait at a crossing: with steps to show for it, and with no pedometer to tell. */
const ON_THE_SPOT_MS = { stepping: 2 * 60_000, unknown: 5 * 60_000 }

/** Whether the run has gone nowhere, as on a treadmill, and not for want of a green light. */
export function seemsIndoors(run: LiveRun, labelled: Labelled, distanceM: number, now: number) {
  const { samples, stretches } = labelled
  const isOnTheSpot = stretches.length
    ? stretches.every(({ kind }) => kind === 'rest')
    : !samples.length
  if (distanceM >= MIN_RUN_M || !isOnTheSpot) return false
  const ms = activeMs(run, now)
  if (run.steps.count === null) return ms > ON_THE_SPOT_MS.unknown && samples.length > 0
  return (
    ms > ON_THE_SPOT_MS.stepping && keptStepping(run, labelled, run.startedAt, clockEnd(run, now))
  )
}
