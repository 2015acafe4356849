import { createEmitter } from '@relaxed/core/emitter'
import { deliveryInput } from '@relaxed/core/recording/details/delivery'
import type { Input } from '@relaxed/core/recording/details/entries'
import type { RawFix, RunFix } from '@relaxed/core/recording/fix'
import * as live from '@relaxed/core/recording/liveRun'
import * as opened from '@relaxed/core/recording/openRun'
import { SILENT_AFTER_MS } from '@relaxed/core/recording/readout'
import { remindToFinish, takeReminder } from '@relaxed/core/recording/reminders'
import { addSteps, setSteps } from '@relaxed/core/recording/stepCount'
import type { DetailsLog } from '../storage/liveRun/detailsLog'
import type { Journal } from '../storage/liveRun/journal'
import { locationSwitch, mayHaveQueuedFixes, type LocationUpdates } from './locationSwitch'
import { runReadings } from './runReadings'

/** How often a check with nothing else to store notes that the recorder is alive. */
const STORE_EVERY_MS = 10_000

interface RecorderPorts {
  journal: Journal
  details?: DetailsLog
  location: LocationUpdates
  now(): number
  /** A clock that cannot be set, such as `performance.now()`. It may stop while the phone sleeps. */
  monotonicNow?(): number | undefined
  newId(): string
  timeZone(): string
}

export type StartOutcome = 'started' | 'alreadyRunning' | 'storageFull' | 'locationFailed'

function restore({ journal, newId, timeZone }: RecorderPorts) {
  const { run, fixes } = journal.load()
  if (!run && !fixes.length) return null
  const found = run ?? opened.salvage(newId(), timeZone(), fixes)
  return found && opened.openRun(found, fixes, true)
}

/** Keeps one run at a time safe on disk, with location on exactly while that run needs it. */
export function createRecorder(ports: RecorderPorts) {
  const { emit, subscribe } = createEmitter()
  let open = restore(ports)
  let [inFront, storageFull, storedAt, restartedAt] = [false, false, 0, 0]

  const needsLocation = () => open !== null && live.needsLocation(open.run)
  const location = locationSwitch(ports.location, needsLocation)
  const moment = () => ({
    phoneNow: ports.now(),
    monotonicNow: ports.monotonicNow?.() ?? null,
    inFront,
  })
  const timeOf = (current: opened.OpenRun) => opened.timeAt(current, moment())
  const note = (input: Input, { phoneNow, monotonicNow } = moment()) =>
    ports.details?.add([phoneNow, monotonicNow && Math.round(monotonicNow), input])

  if (open) note({ type: 'restarted', until: open.run.aliveAt - open.run.clock.shiftMs })

  function store(run: live.LiveRun, fixes: readonly RunFix[] = []) {
    storedAt = run.clock.readAt
    try {
      ports.journal.write(run, fixes)
      storageFull = false
    } catch {
      storageFull = true
      ports.details?.giveUp()
    }
  }

  /** Applies a step to the run, if there is one, and stores the result before anything else. */
  function change(
    step: (run: live.LiveRun, now: number, current: opened.OpenRun) => void,
    input?: Input,
  ) {
    if (!open) return
    const at = moment()
    const now = opened.timeAt(open, at)
    opened.keepAlive(open, now, inFront)
    step(open.run, now, open)
    store(open.run)
    if (input) note(input, at)
    emit()
  }

  function clear() {
    location.endWait()
    ports.journal.clear()
    open = null
    emit()
    return location.stopIfUnneeded()
  }

  return {
    async start(): Promise<StartOutcome> {
      if (open) return 'alreadyRunning'
      const run = live.newLiveRun(ports.newId(), ports.now(), ports.timeZone())
      open = opened.openRun(run, [], false)
      restartedAt = 0
      change(() => {}, { type: 'start', startedAt: run.startedAt })
      if (!storageFull && (await location.startOrStop())) return 'started'
      await clear()
      return storageFull ? 'storageFull' : 'locationFailed'
    },

    /** Fixes are stored before this returns; the promise is for turning location off. */
    addFixes(delivery: readonly RawFix[]) {
      if (open) {
        const at = moment()
        store(open.run, opened.addFixes(open, delivery, at))
        note(deliveryInput(open.run, delivery), at)
        emit()
      }
      return needsLocation() ? undefined : location.stopIfUnneeded()
    },

    /** Coming to the front starts updates again, as they may have died unnoticed. */
    setInFront(value: boolean) {
      const type = value ? 'inFront' : 'behind'
      change((_, now, current) => value && opened.comeBack(current, now), { type })
      inFront = value
      // Android runs no timers in the background, so a wait there might never end.
      if (!value) location.endWait()
      return value ? location.startOrStop() : undefined
    },

    /** For a timer, and for launch. It keeps the six-hour stop, and in front mends silent updates. */
    check() {
      if (!open || !needsLocation()) return location.stopIfUnneeded()
      const now = timeOf(open)
      const silentMs = now - Math.max(live.silentSince(open.run), restartedAt)
      opened.keepAlive(open, now, inFront)
      if (!needsLocation() || now - storedAt >= STORE_EVERY_MS)
        change((_run, _now, current) => remindToFinish(current, now))
      if (!needsLocation()) return location.stopIfUnneeded()
      if (!inFront || silentMs <= SILENT_AFTER_MS) return
      restartedAt = now
      return location.startOrStop()
    },

    pause: () => change(live.pause, { type: 'pause' }),

    resume() {
      const wasOn = needsLocation()
      change(live.resume, { type: 'resume' })
      return wasOn ? location.stopIfUnneeded() : location.startOrStop()
    },

    finish() {
      const wasOn = needsLocation()
      change(live.finish, { type: 'finish' })
      if (wasOn && open && mayHaveQueuedFixes(open)) location.waitForQueue()
      return location.stopIfUnneeded()
    },

    /** Forgets the run, once it is saved or discarded. */
    clear,

    addSteps: (count: number) =>
      change((run, now) => addSteps(run, count, now), { type: 'stepsAdded', count }),
    /** The steps of all active spans, or of those up to `until`. */
    setSteps: (count: number, until?: number) =>
      change((run, now) => setSteps(run, count, now, until), {
        type: 'stepsCounted',
        count,
        until,
      }),
    /** Adds to the run's recording details what the recorder does not see for itself. */
    note,

    /** Gives each reminder once, even across a restart. */
    takeReminder() {
      const reminder = open && takeReminder(open.run)
      if (open && reminder) store(open.run)
      return reminder
    },

    subscribe,
    status: () =>
      open && {
        id: open.run.id,
        phase: live.phaseOf(open.run),
        interrupted: open.run.diedWhile === 'recording',
        reminder: open.run.reminder?.kind ?? null,
        storageFull,
      },
    ...runReadings(() => open, timeOf),
  }
}

export type Recorder = ReturnType<typeof createRecorder>
