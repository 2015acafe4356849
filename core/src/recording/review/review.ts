import { countLeading } from '../../search'
import { stepM, type TrackPoint } from '../../track'
import type { RunFix } from '../fix'
import { believedFixes } from './gate'
import { smoothBlock, type Block, type Position } from './line'
import { lastOf, recompute, splitAt, type NonEmpty } from './lists'
import { nextRests, type Rest, type Rests } from './rests'
import { nextRides, type Rides } from './rides'
import { SAMPLE_MS, sampleOf, type Period, type Sample } from './samples'
import { addStrides, NO_STRIDES, type Strides } from './strides'
import { checkVelocity, speedScaleOf } from './velocity'

const BLOCK_MS = 30_000
const BLOCKS_AHEAD = 2
/** Reported speed is calibrated on the five minutes either side. */
const CALIBRATION_BLOCKS = 10

/** What the fixes so far amount to. It is good until the next fix is added. */
export interface Reviewed {
  points: readonly TrackPoint[]
  /** The distance covered on reaching each point. */
  distancesM: readonly number[]
  distanceM: number
  samples: readonly Sample[]
  rides: readonly Period[]
  /** When a vehicle's speed was last seen. */
  fastAt: number
  rests: readonly Rest[]
  /** The last minute or more of the smoothed line. */
  latest: readonly Position[]
}

/** Groups the fixes by stretches of `ms` again from `changedAt` on. Gives the first group changed. */
function regroup(groups: NonEmpty<RunFix>[], fixes: RunFix[], changedAt: number, ms: number) {
  const slot = (t: number) => Math.floor(t / ms)
  const isKept = ({ t }: RunFix) => slot(t) < slot(changedAt)
  const kept = countLeading(groups, ([first]) => isKept(first))
  groups.length = kept
  const rest = fixes.slice(countLeading(fixes, isKept))
  groups.push(...splitAt(rest, (a, b) => a.span !== b.span || slot(a.t) !== slot(b.t)))
  return kept
}

/** The earliest time at which two lists of periods disagree. */
function firstDifference(a: readonly Period[], b: readonly Period[]): number {
  for (let i = 0; a !== b && i < Math.max(a.length, b.length); i++) {
    const [one, other] = [a[i], b[i]]
    if (!one || !other || one.from !== other.from)
      return Math.min(one?.from ?? Infinity, other?.from ?? Infinity)
    if (one.to !== other.to) return Math.min(one.to, other.to)
  }
  return Infinity
}

/**
 * Reviews a run as it goes. The result depends only on the set of fixes, never on their order or
 * on a restart. Each stage looks a bounded way ahead, so a new fix redoes only the last minutes.
 */
export function createReview() {
  const fixes: RunFix[] = []
  let changedAt = Infinity

  const sampleFixes: NonEmpty<RunFix>[] = []
  const samples: Sample[] = []
  const rideStates: Rides[] = []
  const restStates: Rests[] = []
  const leftOut = () => ({
    rides: rideStates.at(-1)?.rides ?? [],
    fastAt: rideStates.at(-1)?.fastAt ?? 0,
    rests: restStates.at(-1)?.rests ?? [],
  })

  const blockFixes: NonEmpty<RunFix>[] = []
  const blocks: Block[] = []
  const lines: { positions: Position[]; last: Position | undefined; speedScale: number }[] = []
  const progress: { strides: Strides; pointCount: number }[] = []
  const points: TrackPoint[] = []
  const distancesM: number[] = []

  /** Gives the first block whose rides or rests have changed. */
  function findRidesAndRests(): number {
    const before = leftOut()
    const from = regroup(sampleFixes, fixes, changedAt, SAMPLE_MS)
    recompute(samples, sampleFixes, from, (group, _, previous) => sampleOf(group, previous))
    recompute(rideStates, samples, from, (_, i, state) => nextRides(samples, i, state))
    recompute(restStates, samples, from, (_, i, state) => nextRests(samples, i, state))
    const { rides, rests } = leftOut()
    const t = Math.min(firstDifference(before.rides, rides), firstDifference(before.rests, rests))
    return countLeading(blockFixes, (group) => lastOf(group).t < t)
  }

  function blockAt(own: NonEmpty<RunFix>, i: number): Block {
    const [{ t: from, span }, { t: to }] = [own[0], lastOf(own)]
    const around = blockFixes
      .slice(Math.max(0, i - 1), i + 2)
      .filter(([first]) => first.span === span)
    const believed = believedFixes(around.flat()).filter(({ t }) => t >= from && t <= to)
    return { fixes: believed, ...checkVelocity(believed) }
  }

  const speedScaleAt = (i: number) =>
    speedScaleOf(blocks.slice(Math.max(0, i - CALIBRATION_BLOCKS), i + CALIBRATION_BLOCKS + 1))

  /** Gives the first block whose line has changed. */
  function smoothLine(): number {
    const changed = regroup(blockFixes, fixes, changedAt, BLOCK_MS) - 1
    recompute(blocks, blockFixes, changed, blockAt)
    let from = Math.max(0, changed - CALIBRATION_BLOCKS)
    while (from < changed - BLOCKS_AHEAD && lines[from]?.speedScale === speedScaleAt(from)) from++
    recompute(lines, blocks, from, (block, i, previous) => {
      const speedScale = speedScaleAt(i)
      const ahead = blocks.slice(i + 1, i + 1 + BLOCKS_AHEAD)
      const positions = smoothBlock(block, ahead, previous?.last, speedScale)
      return { positions, last: positions.at(-1) ?? previous?.last, speedScale }
    })
    return from
  }

  function layPoints(from: number) {
    const kept = progress[from - 1]?.pointCount ?? 0
    const periods = leftOut()
    points.length = kept
    recompute(progress, lines, from, ({ positions }, _, previous) => {
      const strides = addStrides(previous?.strides ?? NO_STRIDES, positions, periods, points)
      return { strides, pointCount: points.length }
    })
    const tail = progress.at(-1)?.strides.tail
    if (tail) points.push(tail)
    recompute(
      distancesM,
      points,
      kept,
      (point, i, total = 0) => total + stepM(points[i - 1], point),
    )
  }

  return {
    /** In order of time. */
    fixes: fixes as readonly RunFix[],

    /** False if there is already a fix for that instant. */
    add(fix: RunFix): boolean {
      const isNewest = (fixes.at(-1)?.t ?? -Infinity) < fix.t
      const index = isNewest ? fixes.length : countLeading(fixes, ({ t }) => t < fix.t)
      if (fixes[index]?.t === fix.t) return false
      fixes.splice(index, 0, fix)
      changedAt = Math.min(changedAt, fix.t)
      return true
    },

    result(): Reviewed {
      if (changedAt < Infinity) layPoints(Math.min(smoothLine(), findRidesAndRests()))
      changedAt = Infinity
      const latest = lines.slice(-3).flatMap(({ positions }) => positions)
      return {
        points,
        distancesM,
        distanceM: distancesM.at(-1) ?? 0,
        samples,
        latest,
        ...leftOut(),
      }
    },
  }
}

export type Review = ReturnType<typeof createReview>

/** The distance covered by time `t`. */
export const distanceAt = ({ points, distancesM }: Reviewed, t: number) =>
  distancesM[countLeading(points, (point) => point.t <= t) - 1] ?? 0
