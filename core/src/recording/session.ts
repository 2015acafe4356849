import { LIMITS } from '../limits'
import { metresBetween, type Place, type TrackPoint } from '../track'
import { hasPosition, inTimeOrder, isUsable, type Fix, type RawFix } from './fix'
import {
  abandon,
  ABANDONED_AFTER_MS,
  finish,
  newLiveRun,
  phaseOf,
  reopen,
  revive,
  type LiveRun,
} from './liveRun'
import { liveTrackOf, type LiveTrack } from './liveTrack'
import { allPoints } from './readout'
import { dateFixes, readClock } from './runClock'
import { takeFixes } from './takeFixes'

const REMIND_AFTER_M = 100
/** Room for the points that closing the filter may still add. */
const MOST_POINTS = LIMITS.pointsPerRun - 1000

/** A live run as one process holds it. Only `run` and the points outlast the process. */
export interface Session {
  run: LiveRun
  track: LiveTrack
  /** Read back from storage, and yet to find out how long nothing was recording. */
  restored: boolean
  /** Where the present pause began. Never stored. */
  pausedNear: Place | null
}

export function sessionOf(run: LiveRun, points: readonly TrackPoint[], restored: boolean): Session {
  return { run, track: liveTrackOf(points), restored, pausedNear: null }
}

/** A finished run made of points whose run was lost to damaged storage. */
export function salvage(
  id: string,
  timeZone: string,
  stored: readonly TrackPoint[],
): LiveRun | null {
  const points = inTimeOrder(stored)
  const [first, last] = [points[0], points.at(-1)]
  if (!first || !last) return null
  const run = newLiveRun(id, first.t, timeZone)
  run.pauses = points.flatMap((to, i) => {
    const from = points[i - 1]
    return from && from.segment !== to.segment ? [{ from: from.t, to: to.t }] : []
  })
  return {
    ...run,
    finishedAt: last.t,
    heard: { t: last.t, accuracyM: null },
    filterSpan: run.pauses.length + 1,
  }
}

/** Reads the run's clock, and ends the run if it has been left for six hours. */
export function advance({ run, track }: Session, phoneNow: number): number {
  const now = readClock(run.clock, phoneNow)
  if (run.finishedAt === null && now - run.attendedAt >= ABANDONED_AFTER_MS)
    abandon(run, allPoints(run, track).at(-1)?.t ?? run.startedAt)
  return now
}

/** The runner is looking at the app. */
export function attend(session: Session, now: number) {
  if (session.restored) reopen(session.run, now)
  session.restored = false
  session.run.attendedAt = now
}

function shouldRemind(session: Session, fix: Fix | undefined): boolean {
  const { run } = session
  if (phaseOf(run) !== 'paused') session.pausedNear = null
  else if (fix && fix.t > (run.pausedAt ?? Infinity) && !run.reminded) {
    session.pausedNear ??= fix
    return (run.reminded = metresBetween(session.pausedNear, fix) > REMIND_AFTER_M)
  }
  return false
}

/** Takes a delivery from the phone. Call `advance` first. */
export function deliver(session: Session, raw: readonly RawFix[]) {
  const { run, track } = session
  const fixes = inTimeOrder(dateFixes(run.clock, raw.filter(hasPosition), run.startedAt))
  const firstNew = fixes.find(({ t }) => t > run.heard.t)
  if (session.restored && firstNew) {
    revive(run, firstNew.t)
    session.restored = false
  }
  const added = track.points.length < MOST_POINTS ? takeFixes(run, track, fixes) : []
  if (track.points.length >= MOST_POINTS) finish(run, run.clock.readAt)
  return { added, remindToResume: shouldRemind(session, fixes.findLast(isUsable)) }
}
