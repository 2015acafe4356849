import { LONG_STOP_MS, RIDE_M, SUBSTANTIAL_M } from '../route/ends'
import { countLeading } from '../search'
import { isPlausibleSpeed, metresBetween, type Place } from '../track'
import type { RunFix } from './fix'
import { ROUGHEST_M } from './review/rests'
import { distanceAt, type Reviewed } from './review/review'
import { isWithin } from './review/samples'

/** A phone left indoors can jump about for hours. The jumps nearest the outing are what matter. */
const MOST_JUMPS = 5
/** About 110 m at most, so never a jump. */
const NEARBY_DEGREES = 0.001

/** Either side of a long pause or silence, and the true side of a jump before or after the outing. */
function aroundBreaks(fixes: readonly RunFix[], reviewed: Reviewed): RunFix[] {
  const [stops, early, late]: [RunFix[], RunFix[], RunFix[]] = [[], [], []]
  fixes.forEach((to, i) => {
    const from = fixes[i - 1] ?? to
    const ms = to.t - from.t
    // Measuring every step of a long run would hold up Finish.
    const degrees = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon)
    const metres = degrees < NEARBY_DEGREES ? 0 : metresBetween(from, to)
    if (ms <= LONG_STOP_MS && metres <= RIDE_M) return
    if (isWithin(reviewed.rides, from.t) && isWithin(reviewed.rides, to.t)) return
    if (ms > LONG_STOP_MS || from.span !== to.span) stops.push(from, to)
    if (isPlausibleSpeed(metres, ms)) return
    if (distanceAt(reviewed, from.t) < SUBSTANTIAL_M) early.push(to)
    if (reviewed.distanceM - distanceAt(reviewed, to.t) < SUBSTANTIAL_M) late.push(from)
  })
  return [...stops, ...early.slice(-MOST_JUMPS), ...late.slice(0, MOST_JUMPS)]
}

/** Places that may be the runner's home, though only rough fixes show them and no point is near. */
export function realEndsOf(fixes: readonly RunFix[], reviewed: Reviewed, end: number) {
  const { samples, rides, rests } = reviewed
  const near = fixes.filter(({ accuracyM }) => accuracyM <= ROUGHEST_M)
  const firstAfter = (t: number) => countLeading(samples, ({ from }) => from <= t)
  return [
    ...[fixes[0], near[0], near.at(-1), fixes.at(-1)],
    ...aroundBreaks(near, reviewed),
    ...rides.flatMap(({ from, to }) => [samples[firstAfter(from) - 1], samples[firstAfter(to)]]),
    ...rests.map(({ from, to, place }) => Math.min(to, end) - from >= LONG_STOP_MS && place),
  ].flatMap((place): Place[] => (place ? [{ lat: place.lat, lon: place.lon }] : []))
}
