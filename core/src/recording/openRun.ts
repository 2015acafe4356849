import { LIMITS } from '../limits'
import { intervalAcross, spanAt, timelineThrough } from '../track/timeline'
import type { Place } from '../track/track'
import { isFix, inTimeOrder, runFixOf, SIGNAL_GAP_MS } from './fix'
import type { Fix, RawFix, RunFix } from './fix'
import { abandonIfLeft, clockEnd, finish, newLiveRun, reopen, revive } from './liveRun'
import type { LiveRun } from './liveRun'
import { remindToFinish, remindToResume } from './reminders'
import { splitAt } from '../lists'
import { dateFixes, readClock } from './runClock'
import { createRunFixes, type RunFixes } from './runFixes'
import { stepsForFix } from './stepCount'

/** The run in progress as one process holds it. Only `run` and the fixes outlast the process. */
export interface OpenRun {
  run: LiveRun
  fixes: RunFixes
  /** Read back from storage, and yet to find out how long nothing was recording. */
  restored: boolean
  /** The monotonic clock when the run's clock was last read. */
  monotonicAt: number | null
  /** Where the present pause began. Never stored. */
  pausedNear: Place | null
}

/** What the phone says at one instant. */
export interface Moment {
  phoneNow: number
  monotonicNow: number | null
  inFront: boolean
}

export function openRun(run: LiveRun, stored: readonly RunFix[], restored: boolean): OpenRun {
  const fixes = createRunFixes()
  for (const fix of stored) fixes.add(fix)
  // Fixes are stored before the run is, so after a crash they may be ahead of it.
  const last = fixes.list.at(-1)
  if (last && last.t > (run.lastFix?.t ?? 0)) {
    run.lastFix = { t: last.t, accuracyM: last.accuracyM }
    run.aliveAt = Math.max(run.aliveAt, last.t)
    run.clock.readAt = Math.max(run.clock.readAt, last.t)
  }
  return { run, fixes, restored, monotonicAt: null, pausedNear: null }
}

/** A finished run made of fixes whose run was lost to damaged storage. */
export function salvage(id: string, timeZone: string, fixes: readonly RunFix[]): LiveRun | null {
  const spans = splitAt(inTimeOrder(fixes), (before, after) => before.span !== after.span)
  const timeline = timelineThrough(spans.map(intervalAcross))
  const last = spans.at(-1)?.at(-1)
  return last
    ? { ...newLiveRun(id, timeline.startedAt, timeZone), ...timeline, finishedAt: last.t }
    : null
}

/** The run's time. `fixTime` is that of the newest fix, if a delivery has just come. */
export function timeAt(open: OpenRun, moment: Moment, fixTime: number | null = null): number {
  const { run, restored, monotonicAt } = open
  const { phoneNow, monotonicNow, inFront } = moment
  open.monotonicAt = monotonicNow
  return readClock(run.clock, phoneNow, {
    monotonicMs: monotonicNow === null || monotonicAt === null ? null : monotonicNow - monotonicAt,
    awake: inFront,
    receiving: !restored && run.clock.readAt - (run.lastFix?.t ?? 0) <= SIGNAL_GAP_MS,
    fixTime,
  })
}

/** Notes that the recorder is running at `now`, and ends a run that has been left for six hours. */
export function keepAlive(open: OpenRun, now: number, inFront: boolean) {
  const { run } = open
  if (inFront && !open.restored) run.usedAt = now
  abandonIfLeft(run, now)
  if (!open.restored) run.aliveAt = now
}

/** The runner has brought the app to the front. */
export function comeBack(open: OpenRun, now: number) {
  if (open.restored) reopen(open.run, now)
  open.restored = false
  open.run.usedAt = open.run.aliveAt = now
}

/** A fix belongs where its own time puts it, so those from a pause or outside the run are dropped. */
function keepFix({ run, fixes }: OpenRun, fix: Fix): RunFix[] {
  const steps = stepsForFix(run, fix.t)
  if (fix.t >= (run.lastFix?.t ?? run.startedAt))
    run.lastFix = { t: fix.t, accuracyM: fix.accuracyM }
  const span = spanAt(run, fix.t)
  const isFull = fixes.list.length >= LIMITS.pointsPerRun
  if (isFull) finish(run, run.clock.readAt)
  if (isFull || span === null || fix.t > clockEnd(run, fix.t)) return []
  const kept = runFixOf(fix, span, steps)
  return fixes.add(kept) ? [kept] : []
}

/** Takes a delivery from the phone, and gives the fixes to store. */
export function addFixes(open: OpenRun, delivery: readonly RawFix[], moment: Moment): RunFix[] {
  const { run } = open
  const located = inTimeOrder(delivery.filter(isFix).filter(({ t }) => Number.isFinite(t)))
  timeAt(open, moment, located.at(-1)?.t ?? null)
  const fixes = dateFixes(run.clock, located, run.startedAt, open.fixes.list.at(-1))
  const now = run.clock.readAt
  keepAlive(open, now, moment.inFront)

  const kept = fixes.flatMap((fix) => {
    if (open.restored) revive(run, fix.t)
    // A fix that was queued before the process died says nothing of the time since.
    if (now - fix.t <= SIGNAL_GAP_MS) open.restored = false
    return keepFix(open, fix)
  })
  remindToResume(open, fixes)
  remindToFinish(open, now)
  return kept
}
