import { planeAround, type Offset } from '../../route/plane'
import { MOVING_MPS, type RunFix } from '../fix'
import type { BelievedFix } from './gate'
import { interquartileMean } from './lists'

/** A shorter or more winding stretch says little about how far the reported speed is out. */
const CALIBRATION = { metres: 10, ms: 20_000, straightness: 0.7 }
/** A heading further than this from the way that the positions went is stuck. */
const STUCK_RADIANS = 1
/** Phones report from a little above the true speed to 40% below it. */
const SPEED_SCALE = { least: 0.9, most: 1.7 }

/** Metres a second east and north, as reported. A standstill needs no heading. */
export function velocityOf({ speedMps, headingDeg }: RunFix): Offset | null {
  if (speedMps === null) return null
  if (speedMps < MOVING_MPS) return { x: 0, y: 0 }
  if (headingDeg === null) return null
  const radians = (headingDeg * Math.PI) / 180
  return { x: speedMps * Math.sin(radians), y: speedMps * Math.cos(radians) }
}

export interface VelocityCheck {
  trusted: boolean
  /** Ground covered ÷ ground reported, if this stretch can tell. */
  speedScale: number | null
}

/** Compares where the reported velocities lead with where the positions went. */
export function checkVelocity(fixes: readonly BelievedFix[]): VelocityCheck {
  const [first, last] = [fixes[0], fixes.at(-1)]
  // Nothing but zeros is how Android says that it has no speed.
  if (!first || !last || !fixes.some(({ speedMps }) => speedMps))
    return { trusted: false, speedScale: null }
  // While the receiver settles, it is the positions that are wrong.
  if (first.accuracyM > 2 * last.accuracyM) return { trusted: true, speedScale: null }
  const { toOffset } = planeAround(first)
  const went = { x: 0, y: 0 }
  const led = { x: 0, y: 0 }
  let [pathM, ms, from] = [0, 0, { t: first.t, x: 0, y: 0 }]
  for (const fix of fixes) {
    const [velocity, { x, y }] = [velocityOf(fix), toOffset(fix)]
    const seconds = (fix.t - from.t) / 1000
    if (velocity && fix.link === 'step') {
      went.x += x - from.x
      went.y += y - from.y
      led.x += velocity.x * seconds
      led.y += velocity.y * seconds
      pathM += (fix.speedMps ?? 0) * seconds
      ms += fix.t - from.t
    }
    from = { t: fix.t, x, y }
  }

  const [wentM, ledM] = [Math.hypot(went.x, went.y), Math.hypot(led.x, led.y)]
  const isStraight = ledM > CALIBRATION.straightness * pathM
  const isOnCourse = went.x * led.x + went.y * led.y >= wentM * ledM * Math.cos(STUCK_RADIANS)
  const isStalled = wentM > 2 * SPEED_SCALE.most * pathM + 2 * first.accuracyM
  const trusted = !isStalled && (isOnCourse || !isStraight || ledM < CALIBRATION.metres)
  const canTell = trusted && isStraight && ledM >= CALIBRATION.metres && ms >= CALIBRATION.ms
  return { trusted, speedScale: canTell ? wentM / ledM : null }
}

/** What to multiply reported speeds by. Rounded, so that it seldom changes for a settled stretch. */
export function speedScaleOf(checks: readonly VelocityCheck[]): number {
  const scales = checks.flatMap(({ speedScale }) => speedScale ?? [])
  if (!scales.length) return 1
  const scale = Math.round(100 * interquartileMean(scales)) / 100
  return Math.min(SPEED_SCALE.most, Math.max(SPEED_SCALE.least, scale))
}
