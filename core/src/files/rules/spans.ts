import type { Activity } from '../activity'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { cutAtGaps, shortestGapMs, splitOffStaleEnds } from './gaps'
import { usualStepMsOf } from './usualStep'
import type { Span } from './outings'
import { orderedSpans } from './timeOrder'

/** Each costs far more memory than a point, and years of pauses in one file come to fewer. */
const MOST_SPANS = 20_000

/** Gives the spans between the pauses, marked or not, of each of a file's activities in turn. */
export function createSpanFinder(checkpoint: Checkpoint) {
  let found = 0
  function checkRoomFor({ length }: unknown[]) {
    if (found + length > MOST_SPANS) throw new FileError('overloaded')
  }

  return async function spansOf(activity: Activity): Promise<Span[]> {
    const marked = await orderedSpans(activity, checkpoint)
    checkRoomFor(marked)
    // This app stores no points while the runner stands, and only Pause stops its clock.
    if (activity.own) return marked.map((readings) => ({ readings, activity, stale: [] }))
    const usualStepMs = await usualStepMsOf(marked, checkpoint)
    const gapMs = shortestGapMs(marked, usualStepMs, activity.timerSeconds)
    const spans: Span[] = []
    for (const whole of marked) {
      const { fresh, stale } = splitOffStaleEnds(whole, usualStepMs)
      const cut = await cutAtGaps(fresh, gapMs, checkpoint)
      checkRoomFor(cut)
      found += cut.length
      for (const readings of cut) spans.push({ readings, activity, stale })
    }
    return spans
  }
}
