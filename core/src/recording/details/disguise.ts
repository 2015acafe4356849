import { fromEarthCentred, RADIANS, toEarthCentred, type Vector } from '../../track/ellipsoid'
import type { Trace, TraceEvent } from '../trace'
import { roundPoint, type Place } from '../../track/track'

/** Every disguised run starts here, in the open Pacific, and at this time. */
const NOWHERE = { lat: -30, lon: -130 }
const NEVER = Date.UTC(2020, 0, 1, 12)

type TraceFix = Trace['fixes'][number]

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2]
const plus = (a: Vector, b: Vector, times: number): Vector => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
]

function axesAt({ lat, lon }: Place): Record<'east' | 'north' | 'up', Vector> {
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)]
  const [sinLon, cosLon] = [Math.sin(lon * RADIANS), Math.cos(lon * RADIANS)]
  return {
    east: [-sinLon, cosLon, 0],
    north: [-sinLat * cosLon, -sinLat * sinLon, cosLat],
    up: [cosLat * cosLon, cosLat * sinLon, sinLat],
  }
}

/** Moves places as one rigid body. A flat map would stretch a long route, and change its length. */
function carrying(from: Place, clockwiseDeg: number) {
  const [here, there] = [axesAt(from), axesAt(NOWHERE)]
  const [origin, target] = [toEarthCentred(from), toEarthCentred(NOWHERE)]
  const [sin, cos] = [Math.sin(clockwiseDeg * RADIANS), Math.cos(clockwiseDeg * RADIANS)]
  return (place: Place): Place => {
    const offset = plus(toEarthCentred(place), origin, -1)
    const [east, north] = [dot(offset, here.east), dot(offset, here.north)]
    const level = plus(
      plus(target, there.east, east * cos + north * sin),
      there.north,
      north * cos - east * sin,
    )
    const moved = fromEarthCentred(plus(level, there.up, dot(offset, here.up)))
    const { lat, lon } = roundPoint({ ...moved, t: 0, accuracyM: 0, segment: 0 })
    return { lat, lon }
  }
}

/** Zeros stand for "unknown". Moved with the rest, they would show how far the rest had been. */
const knownPlaceOf = ({ lat, lon }: TraceFix): Place | null =>
  lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon }

/** The same outing in another place, facing another way, on another day. `random` is from 0 to 1. */
export function disguise(trace: Trace, random: number): Trace {
  // Whole degrees, so that headings round as they did.
  const turnDeg = Math.floor(random * 360)
  const carry = carrying(trace.fixes.map(knownPlaceOf).find(Boolean) ?? NOWHERE, turnDeg)
  const shift = (t: number) => (t > 0 ? t - trace.startedAt + NEVER : t)

  function movedFix(fix: TraceFix): TraceFix {
    const { t, receivedAt, headingDeg } = fix
    const place = knownPlaceOf(fix)
    return {
      ...fix,
      ...(place && carry(place)),
      t: shift(t),
      receivedAt: receivedAt && shift(receivedAt),
      headingDeg: headingDeg && headingDeg > 0 ? (headingDeg + turnDeg) % 360 || 360 : headingDeg,
    }
  }

  function movedEvent(event: TraceEvent): TraceEvent {
    const t = shift(event.t)
    return 'until' in event && event.until
      ? { ...event, t, until: shift(event.until) }
      : { ...event, t }
  }

  return {
    startedAt: NEVER,
    finishedAt: shift(trace.finishedAt),
    events: trace.events?.map(movedEvent),
    steps: trace.steps?.map(({ t, count }) => ({ t: shift(t), count })),
    fixes: trace.fixes.map(movedFix),
  }
}
