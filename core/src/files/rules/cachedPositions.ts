import { hasPosition, isNearby, isPlausibleStep } from '../../track/track'
import { readingAt, type Reading } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'

/** Some phones mix in an old position. It shows as the very same place, jumped to more than once. */
export async function withoutCachedPositions(readings: Reading[], checkpoint: Checkpoint) {
  const longitudes = new Map<number, number>()
  const cached = new Map<number, number>()
  let last: Reading | undefined
  await forEachInTurns(readings, checkpoint, (reading) => {
    if (!hasPosition(reading)) return
    const { lat, lon } = reading
    if (last && !isNearby(last, reading) && !isPlausibleStep(last, reading))
      (longitudes.get(lat) === lon ? cached : longitudes).set(lat, lon)
    last = reading
  })
  if (!cached.size) return readings
  const kept: Reading[] = []
  await forEachInTurns(readings, checkpoint, (reading) =>
    kept.push(cached.get(reading.lat) === reading.lon ? readingAt(reading.t) : reading),
  )
  return kept
}
