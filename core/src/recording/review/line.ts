import { planeAround } from '../../route/plane'
import { isAccurate, type Place } from '../../track/track'
import type { RunFix } from '../fix'
import { believedFixes, type Link } from './gate'
import { splitAt, type NonEmpty } from '../../lists'
import { smooth, type Motion, type Observation } from './smoother'
import { checkVelocities, velocityOf } from './velocity'

/** Where the runner most likely was at a believed fix, and how fast they were going. */
export interface Position extends Place, Pick<RunFix, 't' | 'accuracyM' | 'span'> {
  link: Link
  speedMps: number
}

function lineOfSpan(fixes: NonEmpty<RunFix>): Position[] {
  const [{ span }] = fixes
  const { toOffset, toPlace } = planeAround(fixes[0])
  const observations = believedFixes(
    fixes.map((fix): Observation & { link: Link } => {
      const [{ x, y }, velocity] = [toOffset(fix), velocityOf(fix)]
      const bareMps = velocity ? null : fix.speedMps
      return {
        t: fix.t,
        x,
        y,
        accuracyM: fix.accuracyM,
        velocity,
        bareMps,
        link: 'gap',
        seconds: 1,
      }
    }),
  )
  // The line goes on after a stop as if there had been none.
  observations.forEach((observation, i) => {
    if (observation.link === 'step')
      observation.seconds = (observation.t - (observations[i - 1]?.t ?? 0)) / 1000
  })
  const chains = splitAt(observations, (_, { link }) => link === 'gap' || link === 'jump')
  checkVelocities(chains)
  const motions = chains.flatMap(smooth)
  return observations.map(({ t, accuracyM, link }, i) => {
    const motion = motions[i] as Motion
    const { lat, lon } = toPlace(motion)
    return { t, lat, lon, accuracyM, span, link, speedMps: Math.hypot(motion.vx, motion.vy) }
  })
}

/** The smoothed line through the fixes that can be believed. */
export function lineOf(fixes: readonly RunFix[]): Position[] {
  const accurate = fixes.filter(({ accuracyM }) => isAccurate(accuracyM))
  return splitAt(accurate, (a, b) => a.span !== b.span).flatMap(lineOfSpan)
}
