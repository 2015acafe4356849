import { countLeading } from '../../lists'
import { FASTEST_ON_FOOT_MPS } from '../../recording/review/signs'
import { isUsable, metresBetween } from '../../track/track'
import type { Reading } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'

const LONGEST_GAP_MS = 5 * 60_000
const ON_THE_SPOT = { metres: 50, mps: 0.5 }
/** A silence is a gap, or makes an end stale, if it is this long and this many usual steps. */
const GAP = { ms: 15_000, steps: 3 }
const GAP_WITH_TIMER_RUNNING = { ...GAP, ms: 60_000 }
const STALE = { ms: 60_000, steps: 10 }
/** An old position may be repeated for a few seconds. That is stale if a pause follows it. */
const END_READINGS = 16

const shortest = ({ ms, steps }: typeof GAP, usualStepMs: number) =>
  Math.max(ms, steps * usualStepMs)

/**
 * Watches write nothing while the runner stands at a crossing. If the timer ran for as long as the
 * spans last, the file has marked its pauses, and such short silences are not among them.
 */
export function shortestGapMs(spans: Reading[][], usualStepMs: number, timerSeconds = 0) {
  const spannedMs = spans.reduce((sum, all) => sum + (all.at(-1)?.t ?? 0) - (all[0]?.t ?? 0), 0)
  const timerAgrees = spannedMs - 1000 * timerSeconds < GAP.ms
  return shortest(timerAgrees ? GAP_WITH_TIMER_RUNNING : GAP, usualStepMs)
}

/** Cuts a span at the pauses that only its gaps show. A gap crossed on foot is lost signal. */
export async function cutAtGaps(readings: Reading[], gapMs: number, checkpoint: Checkpoint) {
  const starts = [0]
  let lastPlace: Reading | undefined
  let unjudged: number[] = []
  await forEachInTurns(readings, checkpoint, (reading, index) => {
    const ms = reading.t - (readings[index - 1] ?? reading).t
    if (ms > LONGEST_GAP_MS) starts.push(index)
    else if (ms >= gapMs) unjudged.push(index)
    if (!isUsable(reading)) return
    if (lastPlace && unjudged.length) {
      const metres = metresBetween(lastPlace, reading)
      const mps = (1000 * metres) / (reading.t - lastPlace.t)
      if ((metres < ON_THE_SPOT.metres && mps < ON_THE_SPOT.mps) || mps > FASTEST_ON_FOOT_MPS)
        for (const gap of unjudged) starts.push(gap)
    }
    if (unjudged.length) unjudged = []
    lastPlace = reading
  })
  return starts.sort((a, b) => a - b).map((start, i) => readings.slice(start, starts[i + 1]))
}

/** Devices begin with the last position they had, and some add one when the run is saved. */
export function splitOffStaleEnds(readings: Reading[], usualStepMs: number) {
  const staleMs = shortest(STALE, usualStepMs)
  function staleAtStartOf(end: Reading[]) {
    const isAfterSilence = ({ t }: Reading, i: number) =>
      Math.abs(t - (end[i - 1]?.t ?? t)) > Math.max(staleMs, i > 1 ? LONGEST_GAP_MS : 0)
    const isBrief = ({ t }: Reading) => Math.abs(t - (end[0]?.t ?? t)) < GAP.ms
    return Math.max(0, end.slice(0, countLeading(end, isBrief) + 1).findLastIndex(isAfterSilence))
  }
  const [first, last] = [readings.slice(0, END_READINGS), readings.slice(-END_READINGS).reverse()]
  const [from, to] = [staleAtStartOf(first), readings.length - staleAtStartOf(last)]
  return {
    fresh: readings.slice(from, to),
    stale: [...readings.slice(0, from), ...readings.slice(to)],
  }
}
