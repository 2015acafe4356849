import { isPlausibleStep } from '../../track'
import { hasPosition, sampleAt, type Sample } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'

/** About 50 m. Measuring every step of a long run would cost as much as reading it. */
const NEARBY_DEGREES = 0.0005

/** Some phones mix in an old position. It shows as the very same place, jumped to more than once. */
export async function withoutCachedPositions(samples: Sample[], checkpoint: Checkpoint) {
  const longitudes = new Map<number, number>()
  const cached = new Map<number, number>()
  let last: Sample | undefined
  await forEachInTurns(samples, checkpoint, (sample) => {
    if (!hasPosition(sample)) return
    const { lat, lon } = sample
    const isFar = last && Math.abs(lat - last.lat) + Math.abs(lon - last.lon) > NEARBY_DEGREES
    if (last && isFar && !isPlausibleStep(last, sample))
      (longitudes.get(lat) === lon ? cached : longitudes).set(lat, lon)
    last = sample
  })
  if (!cached.size) return samples
  const kept: Sample[] = []
  await forEachInTurns(samples, checkpoint, (sample) =>
    kept.push(cached.get(sample.lat) === sample.lon ? sampleAt(sample.t) : sample),
  )
  return kept
}
