import { countLeading } from '../lists'
import { SUBSTANTIAL_M } from './ends'
import {
  isNearby,
  isPlausibleSpeed,
  metresBetween,
  placeOf,
  type Place,
  type TrackPoint,
} from '../track/track'
import { distanceAlong, isInside } from '../recording/leftOut/leaveOut'
import type { Stretch } from '../recording/review/labels'
import type { Sighting } from '../recording/review/samples'
import { pastSlide } from './slides'
import { LONG_STOP_MS, outermost, RIDE_M, stopsAmongFixes } from './stops'

/** A rougher fix says too little about where the door is. */
const ROUGHEST_M = 100
/** A phone left indoors can jump about for hours. The jumps nearest the outing are what matter. */
const MOST_JUMPS = 5

/** Either side of a long pause or silence, and the true side of a jump before or after the outing. */
function aroundBreaks(
  fixes: readonly Sighting[],
  rides: readonly Stretch[],
  points: readonly TrackPoint[],
) {
  const [stops, early, late]: [Sighting[], Sighting[], Sighting[]] = [[], [], []]
  let distanceAt: ReturnType<typeof distanceAlong> | undefined
  fixes.forEach((to, i) => {
    const from = fixes[i - 1] ?? to
    const ms = to.t - from.t
    const metres = isNearby(from, to) ? 0 : metresBetween(from, to)
    if (ms <= LONG_STOP_MS && metres <= RIDE_M) return
    if (rides.some((ride) => isInside(ride, from.t) && isInside(ride, to.t))) return
    if (ms > LONG_STOP_MS || from.span !== to.span) stops.push(from, to)
    if (isPlausibleSpeed(metres, ms)) return
    distanceAt ??= distanceAlong(points)
    if (distanceAt(from.t) < SUBSTANTIAL_M) early.push(to)
    if (distanceAt(Infinity) - distanceAt(to.t) < SUBSTANTIAL_M) late.push(from)
  })
  return [...outermost(stops), ...early.slice(-MOST_JUMPS), ...late.slice(0, MOST_JUMPS)]
}

/** Places that may be the runner's home, though only rough fixes show them and no point is near. */
export function realEndsOf(
  fixes: readonly Sighting[],
  stretches: readonly Stretch[],
  points: readonly TrackPoint[],
): Place[] {
  const near = fixes.filter(({ accuracyM }) => accuracyM <= ROUGHEST_M)
  const countUntil = (until: number) => countLeading(near, ({ t }) => t <= until)
  const rides = stretches.filter(({ kind }) => kind === 'ride')

  return [
    ...[fixes[0], near[0], near.at(-1), fixes.at(-1)],
    ...aroundBreaks(near, rides, points),
    ...rides.flatMap(({ from, to }) => [near[countUntil(from) - 1], near[countUntil(to)]]),
    ...stopsAmongFixes(near),
    ...pastSlide(near, 1),
    ...pastSlide(near, -1),
  ].flatMap((place) => (place ? placeOf(place) : []))
}
