import type { RawFix } from '@relaxed/core/recording/fix'
import * as live from '@relaxed/core/recording/liveRun'
import { finishedRunOf, readoutOf, SILENT_AFTER_MS } from '@relaxed/core/recording/readout'
import {
  advance,
  attend,
  deliver,
  salvage,
  sessionOf,
  type Session,
} from '@relaxed/core/recording/session'
import { addSteps, setSteps } from '@relaxed/core/recording/stepCount'
import { activeSpans } from '@relaxed/core/timeline'
import type { TrackPoint } from '@relaxed/core/track'
import type { Journal } from '../storage/journal'
import { createEmitter } from '../storage/emitter'
import { locationSwitch, type LocationUpdates } from './locationSwitch'

export interface RecorderPorts {
  journal: Journal
  location: LocationUpdates
  now(): number
  /** A clock that cannot be set, such as `performance.now()`. It may stop while the phone sleeps. */
  monotonicNow?(): number
  newId(): string
  timeZone(): string
  remindToResume?(): void
}

export type Reminder = 'resume' | 'stillOut'

export type StartOutcome = 'started' | 'alreadyRunning' | 'storageFull' | 'locationFailed'

/** Keeps one run at a time safe on disk, with location on exactly while that run needs it. */
export function createRecorder(ports: RecorderPorts) {
  const { journal } = ports
  const { emit: announce, subscribe } = createEmitter()
  const stored = journal.load()
  const storedRun = stored.run ?? salvage(ports.newId(), ports.timeZone(), stored.points)
  let session: Session | null = storedRun && sessionOf(storedRun, stored.points, true)
  let storageFull = false
  let restartedAt = 0
  let inFront = false
  let due: Reminder | null = null

  const needsLocation = () => session !== null && live.needsLocation(session.run)
  const location = locationSwitch(ports.location, needsLocation)

  /** Applies a step to the run, if there is one, and stores the result before anything else. */
  function change(step: (current: Session, now: number) => TrackPoint[] | void) {
    if (!session) return
    const added = step(session, advance(session, ports.now()))
    try {
      journal.write(session.run, added ?? [])
      storageFull = false
    } catch {
      storageFull = true
    }
    announce()
  }

  function clear() {
    journal.clear()
    session = null
    announce()
    return location.stopIfUnneeded()
  }

  const recorder = {
    async start(): Promise<StartOutcome> {
      if (session) return 'alreadyRunning'
      const run = live.newLiveRun(ports.newId(), ports.now(), ports.timeZone())
      session = sessionOf(run, [], false)
      change(() => {})
      if (!storageFull && (await location.match())) return 'started'
      await clear()
      return storageFull ? 'storageFull' : 'locationFailed'
    },

    /** Fixes are stored before this returns; the promise is for turning location off. */
    receive(fixes: readonly RawFix[]) {
      change((current) => {
        const { added, remindToResume } = deliver(current, fixes)
        if (remindToResume) due = 'resume'
        if (remindToResume) ports.remindToResume?.()
        return added
      })
      return needsLocation() ? undefined : location.stopIfUnneeded()
    },

    /** The process has started, perhaps with nobody looking. */
    wake() {
      change(() => {})
      return location.stopIfUnneeded()
    },

    /** The runner is looking. Updates are started again, as they may have died unnoticed. */
    attend() {
      change(attend)
      return location.match()
    },

    /** Call every second while the runner watches. It restarts updates that have gone silent. */
    watch() {
      if (!session) return
      const now = advance(session, ports.now())
      const quietMs = now - Math.max(session.run.heard.t, restartedAt)
      if (session.run.finishedAt !== null) change(() => {})
      else if (!needsLocation() || quietMs <= SILENT_AFTER_MS) return
      restartedAt = now
      return location.match()
    },

    pause: () => change(({ run }, now) => live.pause(run, now)),

    resume() {
      const wasOn = needsLocation()
      change(({ run }, now) => live.resume(run, now))
      return wasOn ? location.stopIfUnneeded() : location.match()
    },

    finish() {
      change(({ run }, now) => live.finish(run, now))
      return location.stopIfUnneeded()
    },

    /** Forgets the run, once it is saved or discarded. */
    clear,

    addSteps: (added: number) =>
      change(({ run, track }, now) => addSteps(run, added, now, track.distanceM)),
    setSteps: (count: number, until?: number) =>
      change(({ run, track }, now) => setSteps(run, count, until ?? now, track.distanceM)),

    subscribe,
    status: () =>
      session && {
        id: session.run.id,
        phase: live.phaseOf(session.run),
        interrupted: session.run.interrupted,
        reminded: session.run.reminded,
        reminder: (session.run.reminded && session.run.pausedAt
          ? 'resume'
          : null) as Reminder | null,
        storageFull,
      },
    points: (): readonly TrackPoint[] => session?.track.points ?? [],
    activeSpans: (until?: number) =>
      session
        ? activeSpans(session.run, until ?? live.clockEnd(session.run, clockNow(session)))
        : [],
    readout: () => session && readoutOf(session.run, session.track, clockNow(session)),
    finishedRun: () =>
      session && session.run.finishedAt !== null
        ? finishedRunOf(session.run, session.track, clockNow(session))
        : null,
  }

  return {
    ...recorder,
    addFixes(fixes: readonly RawFix[], delivery = { inFront: false }) {
      if (delivery.inFront && session?.restored) change(attend)
      return recorder.receive(fixes)
    },
    setInFront(value: boolean) {
      inFront = value
      return value ? recorder.attend() : undefined
    },
    check: () => (inFront ? recorder.watch() : recorder.wake()),
    takeReminder() {
      const reminder = due
      due = null
      return reminder
    },
    activeMs: () => (session ? live.activeMs(session.run, clockNow(session)) : 0),
  }

  function clockNow({ run }: Session) {
    return Math.max(run.clock.readAt, ports.now() + run.clock.shiftMs)
  }
}

export type Recorder = ReturnType<typeof createRecorder>
