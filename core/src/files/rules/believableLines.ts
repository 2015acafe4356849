import { isLine, isPlausibleStep, isUsable } from '../../track/track'
import type { Reading } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'

/** Points out of reach that agree with each other for this long are a jump that persists. */
const PERSISTS_MS = 15_000
/** After this long out of reach it was a ride, and the way back to the line is not counted. */
const RIDE_AFTER_MS = 60_000

/**
 * The lines that could have been covered on foot. There is no smoothing, as the app that wrote the
 * file has done its own.
 */
export async function believableLines(readings: Reading[], checkpoint: Checkpoint) {
  let line: Reading[] = []
  const lines = [line]
  let away: Reading[] = []
  let awaySince = Infinity
  const followsOn = (points: Reading[], reading: Reading) =>
    !points.length || isPlausibleStep(points[points.length - 1] ?? reading, reading)

  await forEachInTurns(readings, checkpoint, (reading) => {
    if (!isUsable(reading)) return
    if (reading.t - awaySince <= RIDE_AFTER_MS && followsOn(line, reading)) line.push(reading)
    else {
      if (!followsOn(away, reading)) away = []
      away.push(reading)
      awaySince = Math.min(awaySince, reading.t)
      const persists = reading.t - (away[0] ?? reading).t >= PERSISTS_MS
      if (!persists && away.length <= line.length) return
      lines.push((line = away))
    }
    if (away.length) away = []
    awaySince = Infinity
  })
  return [...lines, away].filter(isLine)
}
