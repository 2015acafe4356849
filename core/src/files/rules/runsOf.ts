import { knownTimeZone } from '../../calendar'
import type { LeftOutPart } from '../../recording/leftOut/parts'
import { isLongEnough } from '../../track/figures'
import { LIMITS } from '../../limits'
import type { Interval } from '../../track/timeline'
import { hasPosition } from '../../track/track'
import type { Activity, ImportedRun, Reading } from '../activity'
import type { Checkpoint } from '../checkpoint'
import type { FileProblem } from '../fileError'
import type { Outing } from '../sameOuting'
import { isTitledOnFoot } from '../sport'
import { labelled, type LabelledOuting } from './labels'
import { seemsRidden } from './ridingPace'
import { wholeAndOnFoot } from './onFoot'
import { outingsOf, intervalOf, type Span } from './outings'
import { ownRun } from './ownRun'
import { createSpanFinder } from './spans'

type Naming = Pick<Activity, 'title' | 'timeZone'> & { interval?: Interval }

export interface OnFoot extends Naming {
  run: ImportedRun
  /** The outing with its `parts` counted. */
  whole: Outing
  parts: LeftOutPart[]
}

export interface NotAdded extends Naming {
  reason: 'otherSport' | 'ride' | 'rest' | 'noRoute'
}

export type Outcome = OnFoot | NotAdded | FileProblem

type Measured = Omit<ImportedRun, 'note'>

const noteOf = (text = '') =>
  [...text.trim().slice(0, 2 * LIMITS.note)].slice(0, LIMITS.note).join('').trim() || null

function runOf(run: Measured, { note, timeZone, zones }: Activity, now: number) {
  if (!isLongEnough(run)) return 'tooShort'
  if (run.points.length > LIMITS.pointsPerRun) return 'tooManyPoints'
  if (Date.parse(run.startedAt) > now + LIMITS.futureStartMs) return 'inFuture'
  return { ...run, note: noteOf(note), timeZone: knownTimeZone(timeZone), zones }
}

function about({ title, note, timeZone, spans }: Activity, interval?: Interval): Naming {
  const isTimed = ({ t }: Reading) => t > 0
  const from = spans.find((readings) => readings.some(isTimed))?.find(isTimed)?.t
  const to = spans.findLast((readings) => readings.some(isTimed))?.findLast(isTimed)?.t
  interval ??= from && to ? { from: Math.min(from, to), to: Math.max(from, to) } : undefined
  return { title: title || note, timeZone, interval }
}

const isNamedOnFoot = ({ sport, title }: Activity) => sport === 'onFoot' || isTitledOnFoot(title)

const describerOf = (outing: Span[]) =>
  (outing.find(({ activity }) => activity.note) ?? (outing[0] as Span)).activity

function whyNothingIn(activities: Activity[]): Outcome {
  const placed = activities.flatMap(({ spans }) => spans.flat().filter(hasPosition))
  const times = placed.map(({ t }) => t).filter((t) => t > 0)
  if (!placed.length)
    return activities[0] ? { reason: 'noRoute', ...about(activities[0]) } : 'noTrack'
  if (!times.length) return 'noTimes'
  return times.length > 2 && times.every((t) => t === times[0]) ? 'sameTime' : 'tooShort'
}

async function outcomeOf(
  outing: Span[],
  labels: LabelledOuting,
  now: number,
  checkpoint: Checkpoint,
): Promise<Outcome | null> {
  const [activity, interval] = [describerOf(outing), intervalOf(outing)]
  const measured = await wholeAndOnFoot(outing, labels, checkpoint)
  const rode = labels.stretches.some(({ kind }) => kind === 'ride')
  const run = measured && runOf(measured.onFoot, activity, now)
  if (measured && run && typeof run !== 'string')
    return { ...about(activity, interval), run, whole: measured.whole, parts: measured.parts }
  const isTooShort = !run || run === 'tooShort'
  if (isTooShort && (rode || (measured && isLongEnough(measured.whole))))
    return { ...about(activity, interval), reason: rode ? 'ride' : 'rest' }
  return typeof run === 'string' ? run : null
}

/** What becomes of a file's activities, by the rules that every format meets. It is never empty. */
export async function runsOf(activities: Activity[], now: number, checkpoint: Checkpoint) {
  const outcomes: Outcome[] = []
  const spans: Span[] = []
  const spansOf = createSpanFinder(checkpoint)
  const labelsByInterval = new Map<string, LabelledOuting>()
  async function labelsOf(outing: Span[]) {
    const key = JSON.stringify([intervalOf(outing), outing.length])
    const labels = labelsByInterval.get(key) ?? (await labelled(outing, checkpoint))
    labelsByInterval.set(key, labels)
    return labels
  }

  for (const activity of activities) {
    const own = await ownRun(activity, checkpoint)
    const run = own && runOf(own, activity, now)
    if (run) outcomes.push(typeof run === 'string' ? run : { run, whole: run, parts: [] })
    else if (activity.sport === 'other') outcomes.push({ reason: 'otherSport', ...about(activity) })
    // A logger's one track may hold a run on Monday and a ride on Friday.
    else
      for (const outing of outingsOf(await spansOf(activity)))
        if (!isNamedOnFoot(activity) && (await seemsRidden(await labelsOf(outing), checkpoint)))
          outcomes.push({ reason: 'ride', ...about(activity, intervalOf(outing)) })
        else for (const span of outing) spans.push(span)
  }
  for (const outing of outingsOf(spans)) {
    const outcome = await outcomeOf(outing, await labelsOf(outing), now, checkpoint)
    if (outcome) outcomes.push(outcome)
  }
  return outcomes.length ? outcomes : [whyNothingIn(activities)]
}

/** The runs of an `interval`, or of the whole file, whatever their sport and with nothing left out. */
export async function wholeRunsOf(
  activities: Activity[],
  interval: Interval | undefined,
  now: number,
  checkpoint: Checkpoint,
) {
  const { from, to } = interval ?? { from: 0, to: Infinity }
  const spans: Span[] = []
  const spansOf = createSpanFinder(checkpoint)
  for (const activity of activities)
    for (const span of await spansOf(activity)) {
      const own = intervalOf([span])
      if (own.from < to && own.to > from) spans.push(span)
    }
  const runs: (ImportedRun | FileProblem)[] = []
  for (const outing of outingsOf(spans)) {
    const measured = await wholeAndOnFoot(outing, await labelled(outing, checkpoint), checkpoint)
    runs.push(measured ? runOf(measured.whole, describerOf(outing), now) : 'tooShort')
  }
  return runs
}
