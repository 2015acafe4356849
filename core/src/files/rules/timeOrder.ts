import { countLeading } from '../../search'
import { isAccurate, roundPoint } from '../../track'
import { hasPosition, sampleAt, type Activity, type Sample } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import { withoutCachedPositions } from './cachedPositions'

/** A step back in time of more than this, if it lasts, is another part of the track. */
const OUT_OF_PLACE_MS = 5 * 60_000

/** Rounded as it will be stored. Without a good position, it still shows the clock running. */
const tidied = (sample: Sample): Sample =>
  hasPosition(sample) && isAccurate(sample.accuracyM)
    ? roundPoint({ ...sample, segment: 0 })
    : sampleAt(Math.round(sample.t))

/**
 * Leaves out the samples whose times are out of step. Sorting by time would keep them, and zigzag
 * along the route: the file's order is the better witness of where the runner went.
 */
async function inStep(samples: Sample[], checkpoint: Checkpoint): Promise<Sample[][]> {
  const timed: Sample[] = []
  let forwards = 0
  await forEachInTurns(samples, checkpoint, (sample) => {
    if (!(sample.t > 0)) return
    forwards += Math.sign(sample.t - (timed[timed.length - 1] ?? sample).t)
    timed.push(tidied(sample))
  })
  if (forwards < -timed.length / 2) timed.reverse()

  let part: Sample[] = []
  const parts = [part]
  await forEachInTurns(timed, checkpoint, (sample, i) => {
    const last = part[part.length - 1]
    const lastT = last?.t ?? 0
    const next = timed[i + 1]?.t ?? Infinity
    const isAhead = next > lastT && next < sample.t && (timed[i + 2]?.t ?? next) < sample.t
    if (isAhead) return
    if (sample.t > lastT) part.push(sample)
    else if (last && sample.t === lastT && !hasPosition(last)) part[part.length - 1] = sample
    else if (Math.max(sample.t, next) < lastT - OUT_OF_PLACE_MS) parts.push((part = [sample]))
  })
  return parts
}

/** Cuts out the pauses that the file gives by time. The clock ran right up to each. */
function cutAtPauses(samples: Sample[], { pauses = [] }: Activity): Sample[][] {
  const [first = 0, last = 0] = [samples[0]?.t, samples.at(-1)?.t]
  const inside = pauses.filter(({ from, to }) => to > first && from < last)
  const edges = [first, ...inside.flatMap(({ from, to }) => [from, to]), last]
  return Array.from({ length: inside.length + 1 }, (_, i) => {
    const [from = 0, to = 0] = edges.slice(2 * i, 2 * i + 2)
    const stretch = samples.slice(
      countLeading(samples, ({ t }) => t < from),
      countLeading(samples, ({ t }) => t <= to),
    )
    if ((stretch[0]?.t ?? 0) > from) stretch.unshift(sampleAt(from))
    if ((stretch.at(-1)?.t ?? to) < to) stretch.push(sampleAt(to))
    return stretch
  })
}

/** Some loggers open a segment for every point, which marks no pause. */
function markedStretches({ stretches, own }: Activity) {
  const single = stretches.filter(({ length }) => length === 1).length
  return !own && single > Math.max(2, stretches.length / 2) ? [stretches.flat()] : stretches
}

/** The stretches between the pauses that an activity marks, each with its times in order. */
export async function orderedStretches(activity: Activity, checkpoint: Checkpoint) {
  const stretches: Sample[][] = []
  for (const samples of markedStretches(activity))
    for (const part of await inStep(samples, checkpoint))
      for (const stretch of cutAtPauses(await withoutCachedPositions(part, checkpoint), activity))
        if (stretch.length) stretches.push(stretch)
  return stretches
}
