import { isTimeZone } from '../../calendar'
import { isLongEnough } from '../../figures'
import { LIMITS } from '../../limits'
import { hasPosition, type Activity, type ImportedRun, type Sample } from '../activity'
import type { Checkpoint } from '../checkpoint'
import type { FileProblem } from '../fileError'
import type { Outing } from '../sameOuting'
import { labelsOf, type Label } from './labels'
import { measure } from './measure'
import { outingsOf, periodOf, type Period, type Stretch } from './outings'
import { ownRun } from './ownRun'
import { stretchesOf } from './stretches'

/** A ride or a rest, with the distance that counting it would add. */
export type LeftOutPart = Label & { distanceM: number }

type About = Pick<Activity, 'title' | 'timeZone'> & { period?: Period }

export interface OnFoot extends About {
  run: ImportedRun
  /** The outing with its `parts` counted. */
  whole: Outing
  parts: LeftOutPart[]
}

export interface NotAdded extends About {
  reason: 'otherSport' | 'ride' | 'noRoute'
}

export type Outcome = OnFoot | NotAdded | FileProblem

type Measured = Omit<ImportedRun, 'note'>

const noteOf = (text = '') =>
  [...text.trim().slice(0, 2 * LIMITS.note)].slice(0, LIMITS.note).join('').trim() || null

const knownZone = (name?: string) => (name && isTimeZone(name) ? name : undefined)

function runOf(run: Measured, { note, timeZone, zones }: Activity, now: number) {
  if (!isLongEnough(run)) return 'tooShort'
  if (run.points.length > LIMITS.pointsPerRun) return 'tooManyPoints'
  if (Date.parse(run.startedAt) > now + LIMITS.futureStartMs) return 'inFuture'
  return { ...run, note: noteOf(note), timeZone: knownZone(timeZone), zones }
}

function about({ title, note, timeZone, stretches }: Activity, period?: Period): About {
  const isTimed = ({ t }: Sample) => t > 0
  const from = stretches.find((samples) => samples.some(isTimed))?.find(isTimed)?.t
  const to = stretches.findLast((samples) => samples.some(isTimed))?.findLast(isTimed)?.t
  period ??= from && to ? { from: Math.min(from, to), to: Math.max(from, to) } : undefined
  return { title: title || note, timeZone: knownZone(timeZone), period }
}

const describerOf = (outing: Stretch[]) =>
  (outing.find(({ activity }) => activity.note) ?? (outing[0] as Stretch)).activity

/** Hidden zones go where the outing began and ended, even if only rough points show it. */
function realEndsOf({ startedAt, endedAt }: Measured, outing: Stretch[]) {
  const first = outing[0]?.activity.stretches[0]?.find(hasPosition)
  const last = outing.at(-1)?.activity.stretches.at(-1)?.findLast(hasPosition)
  return [first ?? [], last ?? []]
    .flat()
    .filter(({ t }) => t >= Date.parse(startedAt) && t <= Date.parse(endedAt))
    .map(({ lat, lon }) => ({ lat, lon }))
}

function whyNothingIn(activities: Activity[]): Outcome {
  const placed = activities.flatMap(({ stretches }) => stretches.flat().filter(hasPosition))
  const times = placed.map(({ t }) => t).filter((t) => t > 0)
  if (!placed.length)
    return activities[0] ? { reason: 'noRoute', ...about(activities[0]) } : 'noTrack'
  if (!times.length) return 'noTimes'
  return times.length > 2 && times.every((t) => t === times[0]) ? 'sameTime' : 'tooShort'
}

async function wholeRunOf(outing: Stretch[], now: number, checkpoint: Checkpoint) {
  const run = await measure(
    outing.map(({ samples }) => samples),
    checkpoint,
  )
  return run && runOf({ ...run, realEnds: realEndsOf(run, outing) }, describerOf(outing), now)
}

/** What becomes of a file's activities, by the rules that every format meets. It is never empty. */
export async function runsOf(activities: Activity[], now: number, checkpoint: Checkpoint) {
  const outcomes: Outcome[] = []
  const stretches: Stretch[] = []
  const add = (run: ImportedRun | FileProblem | null) =>
    run && outcomes.push(typeof run === 'string' ? run : { run, whole: run, parts: [] })
  for (const activity of activities) {
    const own = await ownRun(activity, checkpoint)
    if (own) add(runOf(own, activity, now))
    else if (activity.sport === 'other') outcomes.push({ reason: 'otherSport', ...about(activity) })
    // A logger's one track may hold a run on Monday and a ride on Friday.
    else
      for (const outing of outingsOf(await stretchesOf(activity, checkpoint)))
        if ((await labelsOf(outing, checkpoint)).length)
          outcomes.push({ reason: 'ride', ...about(activity, periodOf(outing)) })
        else for (const stretch of outing) stretches.push(stretch)
  }
  for (const outing of outingsOf(stretches)) add(await wholeRunOf(outing, now, checkpoint))
  return outcomes.length ? outcomes : [whyNothingIn(activities)]
}

/** The runs of a `period`, or of the whole file, whatever their sport and with nothing left out. */
export async function wholeRunsOf(
  activities: Activity[],
  period: Period | undefined,
  now: number,
  checkpoint: Checkpoint,
) {
  const { from, to } = period ?? { from: 0, to: Infinity }
  const stretches: Stretch[] = []
  for (const activity of activities)
    for (const stretch of await stretchesOf(activity, checkpoint)) {
      const own = periodOf([stretch])
      if (own.from < to && own.to > from) stretches.push(stretch)
    }
  const runs: (ImportedRun | FileProblem)[] = []
  for (const outing of outingsOf(stretches))
    runs.push((await wholeRunOf(outing, now, checkpoint)) ?? 'noTrack')
  return runs
}
