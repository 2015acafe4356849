import { matters, partOf, type LeftOutPart } from '../../recording/leftOut/parts'
import { lastLeftOut } from '../../recording/leftOut/ending'
import { onFootUntil } from '../../recording/leftOut/leaveOut'
import { realEndsOf } from '../../hiding/realEnds'
import type { Stretch } from '../../recording/review/labels'
import { timelineOf } from '../../track/timeline'
import { hasPosition, placeOf, stepM } from '../../track/track'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import type { LabelledOuting } from './labels'
import { wholeOf } from './whole'
import { NEW_RUN_AFTER_MS, intervalOf, type Span } from './outings'

type Whole = NonNullable<Awaited<ReturnType<typeof wholeOf>>>

/** As a recorded run is offered: without its rides and rests, and ended where the outing was. */
async function withoutStretches(whole: Whole, stretches: Stretch[], checkpoint: Checkpoint) {
  const [timeline, wholeEnd] = [timelineOf(whole), Date.parse(whole.endedAt)]
  const end = lastLeftOut(timeline, stretches, wholeEnd)?.since ?? wholeEnd
  const [leftOut, parts]: [Stretch[], LeftOutPart[]] = [[], []]
  for (const stretch of stretches) {
    const part = partOf(stretch, timeline, whole.points, wholeEnd)
    await checkpoint()
    if (part.from >= part.to || !matters(part, part.from >= end)) continue
    leftOut.push(stretch)
    parts.push(part)
  }
  if (!parts.length) return { onFoot: whole, parts }

  const onFoot = { ...whole, ...onFootUntil(timeline, whole.points, leftOut, end), distanceM: 0 }
  await forEachInTurns(onFoot.points, checkpoint, (point, i) => {
    onFoot.distanceM += stepM(onFoot.points[i - 1], point)
  })
  return { onFoot, parts }
}

/** A point that is dropped as stale may still be where the runner set off or came home. */
function staleEndsOf(outing: Span[]) {
  const { from, to } = intervalOf(outing)
  return [...new Set(outing.map(({ stale }) => stale))]
    .flat()
    .filter(
      (it) => hasPosition(it) && it.t > from - NEW_RUN_AFTER_MS && it.t < to + NEW_RUN_AFTER_MS,
    )
    .map(placeOf)
}

/** An outing whole and on foot, with the `parts` that make the difference. Null if it has no line. */
export async function wholeAndOnFoot(
  outing: Span[],
  { fixes, stretches }: LabelledOuting,
  checkpoint: Checkpoint,
) {
  const whole = await wholeOf(
    outing.map(({ readings }) => readings),
    checkpoint,
  )
  if (!whole) return null
  // In this app's own file, the runner has decided already.
  const isLeftAlone = !stretches.length || outing.every(({ activity }) => activity.own)
  const { onFoot, parts } = isLeftAlone
    ? { onFoot: whole, parts: [] }
    : await withoutStretches(whole, stretches, checkpoint)
  await checkpoint()
  const realEnds = [...realEndsOf(fixes, stretches, onFoot.points), ...staleEndsOf(outing)]
  return { whole: { ...whole, realEnds }, onFoot: { ...onFoot, realEnds }, parts }
}
