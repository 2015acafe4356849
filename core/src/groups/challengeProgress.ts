import { roundTotal } from './challenges'
import type { Challenge } from '../schemas/group'
import { METRES_PER_UNIT, type Units } from '../units/units'

/** How many of the API's kilometres, runs or minutes make one of the reader's. */
export const apiUnitsPer = (units: Units, metric: Challenge['metric']) =>
  metric === 'distance' ? METRES_PER_UNIT[units] / METRES_PER_UNIT.km : 1

/** As it was typed if that was in these units, like 42.195, and otherwise to a tenth. */
function tidyTarget(target: number): number {
  const asTyped = Math.round(target * 1000) / 1000
  const toTenth = Math.round(target * 10) / 10
  return (Math.abs(asTyped - target) < 1e-9 ? asTyped : toTenth) || Math.max(asTyped, 0.001)
}

/** The figures to show in the reader's units. They meet only once the target is reached. */
export function progressIn(
  units: Units,
  { metric, total, target, state }: Pick<Challenge, 'metric' | 'total' | 'target' | 'state'>,
) {
  const perUnit = apiUnitsPer(units, metric)
  const shownTarget = tidyTarget(target / perUnit)
  // Completed is final, so a run withdrawn since then takes nothing from what is shown.
  const isReached = state === 'completed' || total >= target
  const shownTotal = isReached
    ? Math.max(roundTotal(metric, total / perUnit, 0), shownTarget)
    : roundTotal(metric, Math.min(total / perUnit, shownTarget - 1e-6), shownTarget)
  return { total: shownTotal, target: shownTarget }
}
