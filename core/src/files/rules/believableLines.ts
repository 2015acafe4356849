import { isPlausibleStep } from '../../track'
import { hasPosition, type Sample } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'

/** Points out of reach that agree with each other for this long are a jump that persists. */
const PERSISTS_MS = 15_000
/** After this long out of reach it was a ride, and the way back to the line is not counted. */
const RIDE_AFTER_MS = 60_000

/**
 * The lines that could have been covered on foot. There is no smoothing, as the app that wrote the
 * file has done its own.
 */
export async function believableLines(samples: Sample[], checkpoint: Checkpoint) {
  let line: Sample[] = []
  const lines = [line]
  let away: Sample[] = []
  let awaySince = Infinity
  const followsOn = (points: Sample[], sample: Sample) =>
    !points.length || isPlausibleStep(points[points.length - 1] ?? sample, sample)

  await forEachInTurns(samples, checkpoint, (sample) => {
    if (!hasPosition(sample)) return
    if (sample.t - awaySince <= RIDE_AFTER_MS && followsOn(line, sample)) line.push(sample)
    else {
      if (!followsOn(away, sample)) away = []
      away.push(sample)
      awaySince = Math.min(awaySince, sample.t)
      const persists = sample.t - (away[0] ?? sample).t >= PERSISTS_MS
      if (!persists && away.length <= line.length) return
      lines.push((line = away))
    }
    if (away.length) away = []
    awaySince = Infinity
  })
  return [...lines, away].filter(({ length }) => length > 1)
}
