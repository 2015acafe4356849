import { finishedRunOf } from '@relaxed/core/recording/finishedRun'
import { activeMs, clockEnd, needsLocation, wasDeadUntil } from '@relaxed/core/recording/liveRun'
import type { OpenRun } from '@relaxed/core/recording/openRun'
import { readoutOf, whyNotCounting } from '@relaxed/core/recording/readout'
import { activeSpans } from '@relaxed/core/track/timeline'

/** What can be asked of the recorder's run. None of it stores anything or tells a subscriber. */
export function runReadings(current: () => OpenRun | null, timeOf: (open: OpenRun) => number) {
  function read<T>(reading: (open: OpenRun) => T) {
    const open = current()
    return open && reading(open)
  }
  const soFar = () => read(({ run, fixes }) => fixes.soFar(run.clock.readAt))
  const isLongDead = (open: OpenRun) => open.restored && wasDeadUntil(open.run, timeOf(open))
  const endOf = (open: OpenRun) => clockEnd(open.run, timeOf(open))

  return {
    /** False for a run that is over, or long dead and yet to be revived or resumed. */
    isTracking: () => read((open) => needsLocation(open.run) && !isLongDead(open)) ?? false,
    /** With rides and rests still in it, which costs nothing to ask for. */
    allPoints: () => soFar()?.allPoints ?? [],
    points: () => soFar()?.points() ?? [],
    activeMs: () => read((open) => activeMs(open.run, timeOf(open))) ?? 0,
    activeSpans: (until = Infinity) =>
      read((open) => activeSpans(open.run, Math.min(until, endOf(open)))) ?? [],
    readout: () =>
      read((open) => {
        const now = timeOf(open)
        return readoutOf(open.run, open.fixes.soFar(now), now)
      }),
    /** Cheap enough to ask with the screen off, unlike the readout. */
    notCounting: () => read((open) => whyNotCounting(open.run, open.fixes.labels(), timeOf(open))),
    /** With the rides and rests that hold a time in `countedAt` counted. */
    finishedRun: (countedAt?: readonly number[]) =>
      read((open) =>
        open.run.finishedAt === null
          ? null
          : finishedRunOf(open.run, open.fixes, timeOf(open), countedAt),
      ),
  }
}
