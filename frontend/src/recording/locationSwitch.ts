export interface LocationUpdates {
  start(): Promise<void>
  stop(): Promise<void>
  /** How long Finish may wait for queued fixes, on a system that drops them once stopped. */
  queueWaitMs?: number
}

/**
 * Turns location on and off one call at a time. Each call asks `isNeeded` when its turn comes,
 * so a slow start can never land after the stop that followed it.
 */
export function locationSwitch(updates: LocationUpdates, isNeeded: () => boolean) {
  let previous: Promise<unknown> = Promise.resolve()
  let endWait = () => {}

  function inTurn(step: () => Promise<void>): Promise<boolean> {
    const succeeded = previous.then(step).then(
      () => true,
      () => false,
    )
    previous = succeeded
    return succeeded
  }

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
