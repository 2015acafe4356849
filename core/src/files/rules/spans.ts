import type { Activity } from '../activity'
import type { Checkpoint } from '../checkpoint'
import { cutAtGaps, shortestGapMs, splitOffStaleEnds } from './gaps'
import { usualStepMsOf } from './usualStep'
import type { Span } from './outings'
import { orderedSpans } from './timeOrder'

/** The spans between an activity's pauses, marked or not. */
export async function spansOf(activity: Activity, checkpoint: Checkpoint): Promise<Span[]> {
  const marked = await orderedSpans(activity, checkpoint)
  // This app stores no points while the runner stands, and only Pause stops its clock.
  if (activity.own) return marked.map((readings) => ({ readings, activity, stale: [] }))
  const usualStepMs = await usualStepMsOf(marked, checkpoint)
  const gapMs = shortestGapMs(marked, usualStepMs, activity.timerSeconds)
  const spans: Span[] = []
  for (const whole of marked) {
    const { fresh, stale } = splitOffStaleEnds(whole, usualStepMs)
    for (const readings of await cutAtGaps(fresh, gapMs, checkpoint))
      spans.push({ readings, activity, stale })
  }
  return spans
}
