import { countLeading } from '../../search'
import { metresBetween } from '../../track'
import { hasPosition, type Sample } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import { RIDING_MPS, STANDING_MPS } from './movement'

const LONGEST_GAP_MS = 5 * 60_000
const ON_THE_SPOT_M = 50
/** A silence is a gap, or makes an end stale, if it is this long and this many usual steps. */
const GAP = { ms: 15_000, steps: 3 }
const GAP_WITH_TIMER_RUNNING = { ...GAP, ms: 60_000 }
const STALE = { ms: 60_000, steps: 10 }
/** An old position may be repeated for a few seconds. That is stale if a pause follows it. */
const END_SAMPLES = 16

const shortest = ({ ms, steps }: typeof GAP, usualStepMs: number) =>
  Math.max(ms, steps * usualStepMs)

/**
 * Watches write nothing while the runner stands at a crossing. If the timer ran for as long as the
 * stretches last, the file has marked its pauses, and such short silences are not among them.
 */
export function shortestGapMs(stretches: Sample[][], usualStepMs: number, timerSeconds = 0) {
  const spannedMs = stretches.reduce((sum, all) => sum + (all.at(-1)?.t ?? 0) - (all[0]?.t ?? 0), 0)
  const timerAgrees = spannedMs - 1000 * timerSeconds < GAP.ms
  return shortest(timerAgrees ? GAP_WITH_TIMER_RUNNING : GAP, usualStepMs)
}

/** Cuts a stretch at the pauses that only its gaps show. A gap crossed on foot is lost signal. */
export async function cutAtGaps(samples: Sample[], gapMs: number, checkpoint: Checkpoint) {
  const starts = [0]
  let lastPlace: Sample | undefined
  let unjudged: number[] = []
  await forEachInTurns(samples, checkpoint, (sample, index) => {
    const ms = sample.t - (samples[index - 1] ?? sample).t
    if (ms > LONGEST_GAP_MS) starts.push(index)
    else if (ms >= gapMs) unjudged.push(index)
    if (!hasPosition(sample)) return
    if (lastPlace && unjudged.length) {
      const metres = metresBetween(lastPlace, sample)
      const mps = (1000 * metres) / (sample.t - lastPlace.t)
      if ((metres < ON_THE_SPOT_M && mps < STANDING_MPS) || mps > RIDING_MPS)
        for (const gap of unjudged) starts.push(gap)
    }
    if (unjudged.length) unjudged = []
    lastPlace = sample
  })
  return starts.sort((a, b) => a - b).map((start, i) => samples.slice(start, starts[i + 1]))
}

/** Devices begin with the last position they had, and some add one when the run is saved. */
export function withoutStaleEnds(samples: Sample[], usualStepMs: number): Sample[] {
  const staleMs = shortest(STALE, usualStepMs)
  function staleAtStartOf(end: Sample[]) {
    const isAfterSilence = ({ t }: Sample, i: number) =>
      Math.abs(t - (end[i - 1]?.t ?? t)) > Math.max(staleMs, i > 1 ? LONGEST_GAP_MS : 0)
    const isBrief = ({ t }: Sample) => Math.abs(t - (end[0]?.t ?? t)) < GAP.ms
    return Math.max(0, end.slice(0, countLeading(end, isBrief) + 1).findLastIndex(isAfterSilence))
  }
  const [first, last] = [samples.slice(0, END_SAMPLES), samples.slice(-END_SAMPLES).reverse()]
  return samples.slice(staleAtStartOf(first), samples.length - staleAtStartOf(last))
}
