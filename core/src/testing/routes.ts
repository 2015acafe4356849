import { planeAround } from '../route/plane'
import { roundPoint, trackDistanceM } from '../track/track'

export const PARK = { lat: 52.5145, lon: 13.3501 }
export const MONDAY_MORNING = Date.parse('2025-06-02T07:00:00Z')

/** A small seeded generator, so that a failing test fails the same way again. */
export function seededRandom(seed = 1) {
  let state = seed
  return () => {
    state = (state + 0x6d2b79f5) | 0
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state)
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32
  }
}

/** A wavy loop of about `metres` that starts and ends at `origin`. */
export function loopPoints({
  metres = 3000,
  speedMps = 2.5,
  everySeconds = 2,
  origin = PARK,
  startedAt = MONDAY_MORNING,
  seed = 1,
} = {}) {
  const random = seededRandom(seed)
  const [turn, wave] = [random() * 6.28, random() * 6.28]
  const count = Math.round(metres / speedMps / everySeconds)
  const shape = (share: number) => {
    const angle = 2 * Math.PI * share
    const radius = 1 + 0.18 * Math.sin(3 * angle + wave) + 0.06 * Math.sin(7 * angle)
    return { x: radius * Math.cos(angle + turn), y: radius * Math.sin(angle + turn) }
  }
  const trace = (scale: number) =>
    Array.from({ length: count + 1 }, (_, i) => {
      const [from, to] = [shape(0), shape(i / count)]
      const offset = { x: (to.x - from.x) * scale, y: (to.y - from.y) * scale }
      const t = startedAt + i * everySeconds * 1000
      return roundPoint({ ...planeAround(origin).toPlace(offset), t, accuracyM: 5, segment: 0 })
    })
  return trace((metres * 100) / trackDistanceM(trace(100)))
}

/** A finished run over `points`, with an id made from its start. */
export function recordingOf(points = loopPoints(), timeZone = 'Europe/Berlin') {
  const [from, to] = [points[0]?.t ?? 0, points.at(-1)?.t ?? 0]
  return {
    id: `00000000-0000-4000-8000-${from.toString(16).padStart(12, '0')}`,
    startedAt: new Date(from).toISOString(),
    endedAt: new Date(to).toISOString(),
    timeZone,
    activeSeconds: Math.round((to - from) / 1000),
    pauses: [],
    distanceM: trackDistanceM(points),
    steps: null,
    points,
  }
}
