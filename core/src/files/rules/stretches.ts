import type { Activity } from '../activity'
import type { Checkpoint } from '../checkpoint'
import { cutAtGaps, shortestGapMs, withoutStaleEnds } from './gaps'
import { usualStepMsOf } from './movement'
import type { Stretch } from './outings'
import { orderedStretches } from './timeOrder'

/** The stretches between an activity's pauses, marked or not. */
export async function stretchesOf(activity: Activity, checkpoint: Checkpoint): Promise<Stretch[]> {
  const marked = await orderedStretches(activity, checkpoint)
  // This app stores no points while the runner stands, and only Pause stops its clock.
  if (activity.own) return marked.map((samples) => ({ samples, activity }))
  const usualStepMs = await usualStepMsOf(marked, checkpoint)
  const gapMs = shortestGapMs(marked, usualStepMs, activity.timerSeconds)
  const stretches: Stretch[] = []
  for (const whole of marked)
    for (const samples of await cutAtGaps(withoutStaleEnds(whole, usualStepMs), gapMs, checkpoint))
      stretches.push({ samples, activity })
  return stretches
}
