import { isTimeZone } from '../../calendar'
import { isLongEnough } from '../../figures'
import { LIMITS } from '../../limits'
import { hasPosition, type Activity, type ImportedRun } from '../activity'
import type { Checkpoint } from '../checkpoint'
import type { FileProblem } from '../fileError'
import { cutAtGaps, shortestGapMs, withoutStaleEnds } from './gaps'
import { measure } from './measure'
import { isRide, usualStepMsOf } from './movement'
import { outingsOf, type Stretch } from './outings'
import { ownRun } from './ownRun'
import { orderedStretches } from './timeOrder'

export type Outcome = ImportedRun | 'notOnFoot' | FileProblem

type Measured = Omit<ImportedRun, 'note'>

const noteOf = (text = '') =>
  [...text.trim().slice(0, 2 * LIMITS.note)].slice(0, LIMITS.note).join('').trim() || null

function outcomeOf(run: Measured, { note, timeZone }: Activity, now: number): Outcome {
  if (!isLongEnough(run)) return 'tooShort'
  if (run.points.length > LIMITS.pointsPerRun) return 'tooManyPoints'
  if (Date.parse(run.startedAt) > now + LIMITS.futureStartMs) return 'inFuture'
  const knownZone = timeZone && isTimeZone(timeZone) ? timeZone : undefined
  return { ...run, note: noteOf(note), timeZone: knownZone }
}

/** The stretches between an activity's pauses, marked or not. */
async function stretchesOf(activity: Activity, checkpoint: Checkpoint) {
  const marked = await orderedStretches(activity, checkpoint)
  // This app stores no points while the runner stands, and only Pause stops its clock.
  if (activity.own) return marked
  const usualStepMs = await usualStepMsOf(marked, checkpoint)
  const gapMs = shortestGapMs(marked, usualStepMs, activity.timerSeconds)
  const cut = []
  for (const samples of marked)
    cut.push(await cutAtGaps(withoutStaleEnds(samples, usualStepMs), gapMs, checkpoint))
  return cut.flat()
}

/** Hidden zones go where the outing began and ended, even if only rough points show it. */
function realEndsOf({ startedAt, endedAt }: Measured, outing: Stretch[]) {
  const first = outing[0]?.activity.stretches[0]?.find(hasPosition)
  const last = outing.at(-1)?.activity.stretches.at(-1)?.findLast(hasPosition)
  return [first ?? [], last ?? []]
    .flat()
    .filter(({ t }) => t >= Date.parse(startedAt) && t <= Date.parse(endedAt))
    .map(({ lat, lon }) => ({ lat, lon }))
}

function whyNothingIn(activities: Activity[]): FileProblem {
  const placed = activities.flatMap(({ stretches }) => stretches.flat().filter(hasPosition))
  const times = placed.map(({ t }) => t).filter((t) => t > 0)
  if (!placed.length) return 'noTrack'
  if (!times.length) return 'noTimes'
  return times.length > 2 && times.every((t) => t === times[0]) ? 'sameTime' : 'tooShort'
}

/** What becomes of a file's activities, by the rules that every format meets. It is never empty. */
export async function runsOf(activities: Activity[], now: number, checkpoint: Checkpoint) {
  const outcomes: Outcome[] = []
  const stretches: Stretch[] = []
  for (const activity of activities) {
    const own = await ownRun(activity, checkpoint)
    if (own) outcomes.push(outcomeOf(own, activity, now))
    else if (activity.sport === 'other') outcomes.push('notOnFoot')
    else {
      // A logger's one track may hold a run on Monday and a ride on Friday.
      const all = (await stretchesOf(activity, checkpoint)).map((samples) => ({
        samples,
        activity,
      }))
      for (const outing of outingsOf(all))
        if (await isRide(outing, checkpoint)) outcomes.push('notOnFoot')
        else for (const stretch of outing) stretches.push(stretch)
    }
  }
  for (const outing of outingsOf(stretches)) {
    const run = await measure(
      outing.map(({ samples }) => samples),
      checkpoint,
    )
    const described = outing.find(({ activity }) => activity.note) ?? outing[0]
    if (!run || !described) continue
    const realEnds = realEndsOf(run, outing)
    outcomes.push(outcomeOf({ ...run, realEnds }, described.activity, now))
  }
  return outcomes.length ? outcomes : [whyNothingIn(activities)]
}
