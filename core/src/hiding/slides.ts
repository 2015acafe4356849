import { clamp } from '../clamp'
import { metresBetween, type Place } from '../track/track'
import { median } from '../lists'
import type { Sighting } from '../recording/review/samples'
import { FASTEST_ON_FOOT_MPS } from '../recording/review/signs'

// A receiver that starts far off may slide to the true place while it claims to be accurate, and
// one that is taken indoors may slide away. Either is quicker than the runner goes otherwise.

const STEP_MS = 10_000
/** How many steps from the end a slide can lie in, and how many show the runner's own pace. */
const STEPS = { sliding: 18, pace: 60 }
const QUICK = { mps: 3.5, timesUsual: 1.4 }
/** A zone has nearly this much to spare. */
const SHORTEST_SLIDE_M = 50
/** A slide slows as it closes in, so it may go on for this many steps more. */
const SETTLING_STEPS = 3

function stepsFrom(fixes: readonly Sighting[], way: 1 | -1) {
  const marks: Sighting[] = []
  for (let i = way > 0 ? 0 : fixes.length - 1, fix; (fix = fixes[i]); i += way) {
    if (Math.abs(fix.t - (marks.at(-1)?.t ?? 0)) >= STEP_MS) marks.push(fix)
    if (marks.length > STEPS.pace) break
  }
  return marks.slice(1).map((to, i) => {
    const from = marks[i] as Sighting
    return { from, to, mps: (1000 * metresBetween(from, to)) / Math.abs(to.t - from.t) }
  })
}

/** Where the runner may have been at Start (`way` 1) or at Finish (-1), if the position slid there. */
export function pastSlide(fixes: readonly Sighting[], way: 1 | -1): Place[] {
  const steps = stepsFrom(fixes, way)
  const usualMps = median(steps.map(({ mps }) => mps))
  const quickMps = clamp(QUICK.timesUsual * usualMps, QUICK.mps, FASTEST_ON_FOOT_MPS)
  const isQuick = (i: number) => (steps[i]?.mps ?? 0) > quickMps
  const endAt = steps[0]?.from.t ?? 0
  let from: Sighting | undefined
  for (const [i, step] of steps.entries()) {
    if (Math.abs(step.from.t - endAt) >= STEPS.sliding * STEP_MS) break
    if (isQuick(i)) from ??= step.from
    if (!from || isQuick(i + 1) || isQuick(i + 2)) continue
    const [slidM, to] = [metresBetween(from, step.to), step.to]
    from = undefined
    if (slidM < SHORTEST_SLIDE_M + to.accuracyM) continue
    // A runner who set off at once was as far back then as they get in the same time again.
    const onward = steps[2 * i + 1]?.to ?? to
    const setOff = { lat: 2 * to.lat - onward.lat, lon: 2 * to.lon - onward.lon }
    const isOnEarth = Math.abs(setOff.lat) <= 90 && Math.abs(setOff.lon) <= 180
    return [to, steps[i + SETTLING_STEPS]?.to ?? to, isOnEarth ? setOff : to]
  }
  return []
}
