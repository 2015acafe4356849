import { clockEnd, silentSince } from '@relaxed/core/recording/liveRun'
import type { OpenRun } from '@relaxed/core/recording/openRun'
import { activeMsAt } from '@relaxed/core/track/timeline'
import { oneAtATime } from '../device/oneAtATime'

/** At Finish, a longer wait than this among the last fixes may be a delivery that is still queued. */
const CAUGHT_UP = { withinMs: 2000, fixes: 60 }

export interface LocationUpdates {
  start(): Promise<void>
  stop(): Promise<void>
  /** How long Finish may wait for queued fixes, on a system that drops them once stopped. */
  queueWaitMs?: number
}

/** A fresh delivery can overtake older ones, so a recent last fix does not show that all have come. */
export function mayHaveQueuedFixes({ run, fixes }: OpenRun) {
  const isLong = (ms: number) => ms > CAUGHT_UP.withinMs
  const last = [{ t: run.startedAt }, ...fixes.list].slice(-CAUGHT_UP.fixes)
  return (
    isLong(clockEnd(run, Infinity) - silentSince(run)) ||
    last.some(({ t }, i) => isLong(activeMsAt(run, t) - activeMsAt(run, last[i - 1]?.t ?? t)))
  )
}

/**
 * Turns location on and off one call at a time. Each call asks `isNeeded` when its turn comes,
 * so a slow start can never land after the stop that followed it.
 */
export function locationSwitch(updates: LocationUpdates, isNeeded: () => boolean) {
  const inTurn = oneAtATime()
  let endWait = () => {}

  return {
    /** Starts, or starts again, if a run needs it. Only the foreground may do this. */
    startOrStop: () => inTurn(() => (isNeeded() ? updates.start() : updates.stop())),
    stopIfUnneeded: () => inTurn(async () => (isNeeded() ? undefined : updates.stop())),

    /** Holds back later calls until `endWait`, or until queued fixes have had their time. */
    waitForQueue() {
      if (!updates.queueWaitMs) return
      const wait = new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, updates.queueWaitMs)
        endWait = () => resolve(clearTimeout(timer))
      })
      void inTurn(() => wait)
    },
    endWait: () => endWait(),
  }
}
