import { metresBetween, type Place, type TrackPoint } from '../track/track'
import { countLeading, lastOf, median, splitAt } from '../lists'
import type { Sighting } from '../recording/review/samples'
import { FASTEST_ON_FOOT_MPS } from '../recording/review/signs'

// Where the runner stayed, or got into or out of a vehicle. A saved run has only points, and none
// from a rest, so there a stop is a wait between two. Fixes go on through a rest, but scatter.

/** A segment that begins farther than this from the one before follows a ride or a jump. */
export const RIDE_M = 200
export const LONG_STOP_MS = 5 * 60_000
/** Nobody leaves a spot on foot in less than `leavingMs`, so there is no need to measure sooner. */
const STOP = { ms: LONG_STOP_MS, withinM: 60, leavingMs: 15_000 }
/** No outing has this many. A route that seems to keeps those nearest its start and finish. */
const MOST_STOPS = 200
/** Rough fixes scatter widely, but the middle of half a minute of them stays put. */
const BLOCK_MS = 30_000
const FIXES_IN_A_BLOCK = 7
const SMALLEST_SPOT_M = 25

export const outermost = (ends: Place[]) =>
  ends.filter((_, i) => Math.min(i, ends.length - 1 - i) < MOST_STOPS / 2)

export function stopsAmongPoints(points: readonly TrackPoint[]): Place[] {
  const ends: Place[] = []
  let arrival: TrackPoint | undefined
  points.forEach((point, i) => {
    const previous = points[i - 1] ?? point
    arrival ??= point
    const rode = previous.segment !== point.segment && metresBetween(previous, point) > RIDE_M
    const stopped = point.t - arrival.t > STOP.ms
    if (rode || stopped) ends.push(previous, point)
    const hasLeft =
      point.t - arrival.t >= STOP.leavingMs && metresBetween(arrival, point) > STOP.withinM
    if (stopped || rode || hasLeft) arrival = point
  })
  return outermost(ends)
}

const medianPlace = (places: readonly Place[]): Place => ({
  lat: median(places.map(({ lat }) => lat)),
  lon: median(places.map(({ lon }) => lon)),
})

type Block = Place & { t: number; spotM: number }

function blocksOf(fixes: readonly Sighting[]) {
  const blocks: Block[] = []
  for (let from = 0, first; (first = fixes[from]);) {
    const until = first.t + BLOCK_MS
    const to = countLeading(fixes, ({ t }) => t < until)
    const every = Math.ceil((to - from) / FIXES_IN_A_BLOCK)
    const some = fixes.slice(from, to).filter((_, i) => i % every === 0)
    const spotM = Math.max(SMALLEST_SPOT_M, ...some.map(({ accuracyM }) => accuracyM))
    blocks.push({ ...medianPlace(some), t: first.t, spotM })
    from = to
  }
  return blocks
}

/** Where the runner stayed for about five minutes. */
function longStopsIn(blocks: Block[]): Place[] {
  const stops: Place[] = []
  for (let from = 0, to = 0, first; (first = blocks[from]); from++) {
    // The blocks at either edge are partly spent on the way.
    while ((blocks[to]?.t ?? Infinity) < first.t + LONG_STOP_MS - 2 * BLOCK_MS) to++
    const last = blocks[to]
    if (!last) break
    if (metresBetween(first, last) > first.spotM + last.spotM) continue
    const stay = blocks.slice(from, to + 1)
    const spot = medianPlace(stay)
    if (stay.filter((block) => metresBetween(block, spot) > block.spotM).length > 1) continue
    if (!stops.length || metresBetween(stops.at(-1) as Place, spot) > SMALLEST_SPOT_M)
      stops.push(spot)
    from = to
  }
  return stops
}

/** Where they were just before and after going too fast for feet. Stops on the way are passed over. */
function boardingsIn(blocks: Block[]): Place[] {
  const isFast = (from?: Block, to?: Block) =>
    from &&
    to &&
    metresBetween(from, to) - to.spotM > (FASTEST_ON_FOOT_MPS * (to.t - from.t)) / 1000
  const fast = blocks.flatMap((block, i) => (isFast(block, blocks[i + 1]) ? { i, t: block.t } : []))
  // One stray block makes two fast steps, and ends where it began.
  return splitAt(fast, (a, b) => b.t - a.t > LONG_STOP_MS)
    .filter(
      (ride) =>
        ride.length > 2 ||
        metresBetween(blocks[ride[0].i] as Block, blocks[lastOf(ride).i + 1] as Block) > RIDE_M,
    )
    .flatMap((ride) => [ride[0].i - 1, ride[0].i, lastOf(ride).i + 1, lastOf(ride).i + 2])
    .flatMap((i) => blocks[i] ?? [])
}

/** The review's labels may be wrong, or reach too far, so this goes by the fixes themselves. */
export function stopsAmongFixes(fixes: readonly Sighting[]): Place[] {
  const blocks = blocksOf(fixes)
  return [...outermost(longStopsIn(blocks)), ...outermost(boardingsIn(blocks))]
}
