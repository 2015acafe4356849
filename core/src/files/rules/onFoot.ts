import { MIN_RUN_M } from '../../track/figures'
import { lastLeftOut } from '../../recording/leftOut/ending'
import { distanceAlong, leaveOut, pausesWith } from '../../recording/leftOut/leaveOut'
import { realEndsOf } from '../../hiding/realEnds'
import type { Stretch } from '../../recording/review/labels'
import { countLeading } from '../../search'
import { activeMsAt } from '../../track/timeline'
import { stepM, type TrackPoint } from '../../track/track'
import { hasPosition } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import type { LabelledOuting } from './labels'
import { measureOuting } from './measure'
import { NEW_RUN_AFTER_MS, periodOf, type Span } from './outings'

/** A ride or a rest, with the distance that counting it would add. */
export type LeftOutPart = Stretch & { distanceM: number }

type Whole = NonNullable<Awaited<ReturnType<typeof measureOuting>>>

async function distancesOf(points: TrackPoint[], checkpoint: Checkpoint) {
  const distancesM: number[] = []
  await forEachInTurns(points, checkpoint, (point, i) =>
    distancesM.push((distancesM[i - 1] ?? 0) + stepM(points[i - 1], point)),
  )
  return distancesM
}

/** As a recorded run is offered: without its rides and rests, and ended where the outing was. */
async function withoutStretches(whole: Whole, stretches: Stretch[], checkpoint: Checkpoint) {
  const [startedAt, wholeEnd] = [Date.parse(whole.startedAt), Date.parse(whole.endedAt)]
  const outingEnd =
    lastLeftOut({ startedAt, pauses: whole.pauses }, stretches, wholeEnd)?.since ?? wholeEnd
  const end =
    whole.pauses.find(({ from, to }) => outingEnd > from && outingEnd <= to)?.from ?? outingEnd

  const distanceAt = distanceAlong(whole.points, await distancesOf(whole.points, checkpoint))
  const parts = stretches
    .map((stretch) => ({
      ...stretch,
      distanceM: distanceAt(stretch.to) - distanceAt(stretch.from),
    }))
    .filter(
      ({ kind, to, distanceM }) =>
        kind === 'ride' || (to > end && end < wholeEnd) || distanceM >= MIN_RUN_M,
    )
  if (!parts.length) return { onFoot: whole, parts }

  const kept = whole.points.slice(
    0,
    countLeading(whole.points, ({ t }) => t <= end),
  )
  const points = leaveOut(kept, parts)
  const pauses = pausesWith(whole.pauses, parts, startedAt, end)
  const onFoot = {
    ...whole,
    endedAt: new Date(end).toISOString(),
    activeSeconds: Math.floor(activeMsAt({ startedAt, pauses }, end) / 1000),
    distanceM: (await distancesOf(points, checkpoint)).at(-1) ?? 0,
    pauses,
    points,
  }
  const bounded = (part: LeftOutPart) => ({
    ...part,
    from: Math.max(startedAt, part.from),
    to: Math.min(wholeEnd, part.to),
  })
  return { onFoot, parts: parts.map(bounded).filter(({ from, to }) => from < to) }
}

/** A point that is dropped as stale may still be where the runner set off or came home. */
function staleEndsOf(outing: Span[]) {
  const { from, to } = periodOf(outing)
  return [...new Set(outing.map(({ stale }) => stale))]
    .flat()
    .filter(
      (it) => hasPosition(it) && it.t > from - NEW_RUN_AFTER_MS && it.t < to + NEW_RUN_AFTER_MS,
    )
    .map(({ lat, lon }) => ({ lat, lon }))
}

/** An outing whole and on foot, with the `parts` that make the difference. Null if it has no line. */
export async function onFootPartOf(
  outing: Span[],
  { fixes, stretches }: LabelledOuting,
  checkpoint: Checkpoint,
) {
  const whole = await measureOuting(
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
