import { isInside } from '../../recording/leftOut/leaveOut'
import { metresBetween } from '../../track/track'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import type { LabelledOuting } from './labels'

/** 15 km/h. The labeller counts an even pace like this, as a runner can keep it up. */
const RIDING_MPS = 15 / 3.6
const STANDING_MPS = 0.5
/** Less than this beside a longer ride is only its slow ends, or the way to the car. */
const LEAST_BESIDE_RIDE_M = 1000

/** For an outing that nothing names as on foot: whether what is not a ride is too quick or too little. */
export async function seemsRidden({ samples, stretches }: LabelledOuting, checkpoint: Checkpoint) {
  let [movingMs, quickMs, onFootM, rideM, next] = [0, 0, 0, 0, 0]
  await forEachInTurns(samples, checkpoint, (to, i) => {
    const from = samples[i - 1]
    if (from?.span !== to.span) return
    const [metres, ms] = [metresBetween(from, to), to.t - from.t]
    while ((stretches[next]?.to ?? Infinity) < to.t) next++
    const stretch = stretches[next]
    const kind = stretch && isInside(stretch, from.t + ms / 2) && stretch.kind
    if (kind === 'ride') rideM += metres
    if (kind || metres < (STANDING_MPS * ms) / 1000) return
    onFootM += metres
    movingMs += ms
    if (metres >= (RIDING_MPS * ms) / 1000) quickMs += ms
  })
  return quickMs > movingMs / 2 || onFootM < Math.min(rideM, LEAST_BESIDE_RIDE_M)
}
