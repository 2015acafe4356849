import type { Offset } from '../../route/plane'
import { MOVING_MPS } from '../fix'

/** A fix's error lasts many seconds, so each tells less than its accuracy, or a velocity, does. */
const ERRORS_PER_ACCURACY = { alone: 1.5, withVelocity: 3 }
const VELOCITY_VARIANCE = 0.35 ** 2
/** How much a steady runner's velocity changes in a second, as a variance. */
const STEADY_CHANGE = 0.1
/** Above this acceleration, in m/s², the runner is turning, stopping or setting off. */
const TURNING = 0.05
/** A bare speed this far above what the positions show is false. */
const FALSE_BY_MPS = 2
const UNKNOWN = 1e6

/** A believed fix on the flat map, as the smoother takes it. */
export interface Observation extends Offset {
  t: number
  /** Since the observation before. */
  seconds: number
  accuracyM: number
  velocity: Offset | null
  /** A reported speed that came with no heading. */
  bareMps: number | null
}

export interface Motion extends Offset {
  vx: number
  vy: number
}

/** With its covariance, which is the same on both axes. */
interface Estimate extends Motion {
  pp: number
  pv: number
  vv: number
}

function predict({ x, y, vx, vy, pp, pv, vv }: Estimate, s: number, change: number): Estimate {
  return {
    x: x + vx * s,
    y: y + vy * s,
    vx,
    vy,
    pp: pp + s * (2 * pv + s * (vv + (change * s) / 3)),
    pv: pv + s * (vv + (change * s) / 2),
    vv: vv + change * s,
  }
}

/** `toPosition` and `toVelocity` are the covariances of each with what was measured. */
function correct(
  e: Estimate,
  errorX: number,
  errorY: number,
  toPosition: number,
  toVelocity: number,
  variance: number,
): Estimate {
  const positionGain = toPosition / variance
  const velocityGain = toVelocity / variance
  return {
    x: e.x + positionGain * errorX,
    y: e.y + positionGain * errorY,
    vx: e.vx + velocityGain * errorX,
    vy: e.vy + velocityGain * errorY,
    pp: e.pp - positionGain * toPosition,
    pv: e.pv - positionGain * toVelocity,
    vv: e.vv - velocityGain * toVelocity,
  }
}

function update(p: Estimate, { x, y, accuracyM, velocity, seconds }: Observation): Estimate {
  // Fixes that are further apart share less of their error, so each is worth more.
  const errors = velocity ? ERRORS_PER_ACCURACY.withVelocity : ERRORS_PER_ACCURACY.alone
  const variance = (errors * accuracyM) ** 2 / Math.max(1, seconds)
  const e = correct(p, x - p.x, y - p.y, p.pp, p.pv, p.pp + variance)
  if (!velocity) return e
  return correct(e, velocity.x - e.vx, velocity.y - e.vy, e.pv, e.vv, e.vv + VELOCITY_VARIANCE)
}

/** Corrects an estimate by how far the next one turned out from its prediction. */
function inHindsight(e: Estimate, predicted: Estimate, next: Motion, s: number): Motion {
  const { pp, pv, vv } = predicted
  const determinant = pp * vv - pv * pv
  const px = (vv * (next.x - predicted.x) - pv * (next.vx - predicted.vx)) / determinant
  const py = (vv * (next.y - predicted.y) - pv * (next.vy - predicted.vy)) / determinant
  const vx = (pp * (next.vx - predicted.vx) - pv * (next.x - predicted.x)) / determinant + s * px
  const vy = (pp * (next.vy - predicted.vy) - pv * (next.y - predicted.y)) / determinant + s * py
  return {
    x: e.x + e.pp * px + e.pv * vx,
    y: e.y + e.pp * py + e.pv * vy,
    vx: e.vx + e.pv * px + e.vv * vx,
    vy: e.vy + e.pv * py + e.vv * vy,
  }
}

function changeBetween(from: Motion | undefined, to: Motion | undefined, seconds: number): number {
  if (!from || !to) return STEADY_CHANGE
  const acceleration = Math.hypot(to.vx - from.vx, to.vy - from.vy) / seconds
  return STEADY_CHANGE * (1 + (acceleration / TURNING) ** 2)
}

function pass(
  observations: readonly Observation[],
  start: Estimate,
  earlier: readonly Motion[],
): Motion[] {
  let estimate = start
  const forward = observations.map((observation, i) => {
    const { seconds } = observation
    const predicted = predict(estimate, seconds, changeBetween(earlier[i - 1], earlier[i], seconds))
    estimate = update(predicted, observation)
    return { predicted, estimate, seconds }
  })
  const motions: Motion[] = []
  let after: { predicted: Estimate; motion: Motion; seconds: number } | undefined
  for (const { predicted, estimate, seconds } of forward.reverse()) {
    const motion = after
      ? inHindsight(estimate, after.predicted, after.motion, after.seconds)
      : estimate
    motions.push(motion)
    after = { predicted, motion, seconds }
  }
  return motions.reverse()
}

function withHeading(observation: Observation, motion: Motion | undefined): Observation {
  if (!observation.bareMps || !motion) return observation
  const mps = Math.hypot(motion.vx, motion.vy)
  const scale = observation.bareMps / mps
  return mps < MOVING_MPS || observation.bareMps > mps + FALSE_BY_MPS
    ? observation
    : { ...observation, velocity: { x: scale * motion.vx, y: scale * motion.vy } }
}

/**
 * A constant-velocity Kalman smoother (Rauch–Tung–Striebel).
 * A second pass loosens it where the first found a turn, so that corners stay sharp,
 * and gives a bare speed the first one's heading.
 */
export function smooth(observations: readonly Observation[]): Motion[] {
  const [first] = observations
  if (!first) return []
  const start = { x: first.x, y: first.y, vx: 0, vy: 0, pp: UNKNOWN, pv: 0, vv: UNKNOWN }
  const rough = pass(observations, start, [])
  return pass(
    observations.map((observation, i) => withHeading(observation, rough[i])),
    start,
    rough,
  )
}
