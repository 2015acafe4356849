import { clamp } from '../../clamp'
import type { Offset } from '../../route/plane'
import { MOVING_MPS, type RunFix } from '../fix'
import { DRIFT_M } from './going'
import { median } from '../../lists'
import type { Observation } from './smoother'

/** A shorter or more winding way says little about how far the reported speed is out. */
const CALIBRATION = { ms: 30_000, straightness: 0.9 }
/** Phones report from a little above the true speed to 40% below it. */
const SPEED_SCALE = { least: 0.9, most: 1.7 }
/** Over this long, a true velocity leads to within two accuracies and a share of the way. */
const AGREEMENT = { ms: 16_000, share: 0.3 }

/** Metres a second east and north, as reported. A standstill needs no heading. */
export function velocityOf({ speedMps, headingDeg }: RunFix): Offset | null {
  if (speedMps === null) return null
  if (speedMps < MOVING_MPS) return { x: 0, y: 0 }
  if (headingDeg === null) return null
  const radians = (headingDeg * Math.PI) / 180
  return { x: speedMps * Math.sin(radians), y: speedMps * Math.cos(radians) }
}

/** Running sums of where the positions went, where the velocities led, and the way reported. */
function totalsOf(observations: readonly Observation[]) {
  let [wentX, wentY, ledX, ledY, pathM] = [0, 0, 0, 0, 0]
  return observations.map(({ t, x, y, accuracyM, velocity, seconds }, i) => {
    const before = observations[i - 1]
    if (before && velocity) {
      wentX += x - before.x
      wentY += y - before.y
      ledX += velocity.x * seconds
      ledY += velocity.y * seconds
      pathM += Math.hypot(velocity.x, velocity.y) * seconds
    }
    return { t, accuracyM, wentX, wentY, ledX, ledY, pathM }
  })
}

type Total = ReturnType<typeof totalsOf>[number]

/** Compares the two ends of the `ms` round each observation. */
function around<T>(totals: readonly Total[], ms: number, compare: (from: Total, to: Total) => T) {
  let [from, to] = [0, 0]
  return totals.map((own, i) => {
    while (from < i - 1 && (totals[from] as Total).t < own.t - ms / 2) from++
    while (to < i || (totals[to + 1]?.t ?? Infinity) <= own.t + ms / 2) to++
    return compare(totals[from] ?? own, totals[to] ?? own)
  })
}

/** Ground covered ÷ ground reported, or 0 if this way cannot tell. */
function ratioOf(from: Total, to: Total) {
  const ledM = Math.hypot(to.ledX - from.ledX, to.ledY - from.ledY)
  const leastM = Math.max(DRIFT_M, CALIBRATION.straightness * (to.pathM - from.pathM))
  return ledM < leastM ? 0 : Math.hypot(to.wentX - from.wentX, to.wentY - from.wentY) / ledM
}

/** Near an end there is too little to see whether the way was straight. */
function ratiosOf(totals: readonly Total[]) {
  const fromEndMs = ({ t }: Total) => Math.min(t - (totals[0]?.t ?? t), (totals.at(-1)?.t ?? t) - t)
  return around(totals, CALIBRATION.ms, ratioOf).filter(
    (ratio, i) => ratio && fromEndMs(totals[i] as Total) >= CALIBRATION.ms / 2,
  )
}

function agrees(from: Total, to: Total, scale: number) {
  const missedM = Math.hypot(
    to.wentX - from.wentX - scale * (to.ledX - from.ledX),
    to.wentY - from.wentY - scale * (to.ledY - from.ledY),
  )
  const wayM = scale * (to.pathM - from.pathM)
  return missedM <= 2 * Math.max(from.accuracyM, to.accuracyM) + AGREEMENT.share * wayM
}

/**
 * Scales the reported velocities of unbroken `chains` to the positions, and removes those that the
 * positions deny: a stuck heading, or a speed that is stuck, false or always zero.
 */
export function checkVelocities(chains: readonly Observation[][]) {
  const totals = chains.map(totalsOf)
  const ratios = totals.flatMap(ratiosOf)
  const scale = clamp(median(ratios) || 1, SPEED_SCALE.least, SPEED_SCALE.most)
  // Nothing but zeros is how Android says that it has no speed.
  const hasSpeed = totals.some((chain) => chain.at(-1)?.pathM)
  chains.forEach((chain, c) => {
    const trusted = around(totals[c] ?? [], AGREEMENT.ms, (from, to) => agrees(from, to, scale))
    chain.forEach((observation, i) => {
      const velocity = hasSpeed && trusted[i] ? observation.velocity : null
      observation.velocity = velocity && { x: scale * velocity.x, y: scale * velocity.y }
      observation.bareMps &&= scale * observation.bareMps
    })
  })
}
