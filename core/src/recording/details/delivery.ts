import { isFix, pointOf, type RawFix } from '../fix'
import { clockEnd, type LiveRun } from '../liveRun'
import { spanAt } from '../../track/timeline'
import type { FixRow, Input } from './entries'

function rowOf(run: LiveRun, fix: RawFix): FixRow {
  const { t, accuracyM, speedMps, headingDeg = null } = fix
  if (!isFix(fix)) return [t, 0, 0, accuracyM, null, null]
  const runTime = Math.min(Math.round(t + run.clock.fixShiftMs), run.clock.readAt)
  const isInRun = spanAt(run, runTime) !== null && runTime <= clockEnd(run, runTime)
  // Speeds and headings would add up to a path.
  if (!isInRun) return [t, null, null, accuracyM, null, null]
  const { lat, lon } = pointOf(fix, 0)
  return [t, lat, lon, accuracyM, speedMps, headingDeg]
}

/** A delivery that `run` has just taken. A fix from a pause, or from outside it, loses its place. */
export const deliveryInput = (run: LiveRun, delivery: readonly RawFix[]): Input => ({
  type: 'fixes',
  rows: delivery.filter(({ t }) => Number.isFinite(t)).map((fix) => rowOf(run, fix)),
})
