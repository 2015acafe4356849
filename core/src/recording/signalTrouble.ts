import { activeMsAt, activeMsBetween, type Timeline } from '../track/timeline'
import { isAccurate } from '../track/track'
import { MOVING_MPS, type RunFix } from './fix'
import { isInside } from './leftOut/leaveOut'
import type { LiveRun } from './liveRun'
import type { Stretch } from './review/labels'
import type { RunFixes } from './runFixes'

/** Longer than a tunnel or an underpass usually lasts. */
const NOTABLE_SILENCE_MS = 3 * 60_000
/** Less poor signal than this is bridged with little loss. */
const NOTABLY_POOR = { ms: 60_000, share: 0.1 }

/** How the signal fared up to `end`, outside rides and rests. */
function troubleUntil(
  run: Timeline,
  fixes: readonly RunFix[],
  stretches: readonly Stretch[],
  end: number,
) {
  let [silent, poorMs, from] = [false, 0, run.startedAt]
  const onFootMs = (to: number) =>
    stretches.some((stretch) => isInside(stretch, (from + to) / 2))
      ? 0
      : activeMsBetween(run, from, to)
  for (const { t, accuracyM } of fixes) {
    if (t > end) break
    if (t - from > NOTABLE_SILENCE_MS) silent ||= onFootMs(t) > NOTABLE_SILENCE_MS
    else if (!isAccurate(accuracyM)) poorMs += onFootMs(t)
    from = t
  }
  return {
    /** The phone gave no location for minutes on end. */
    wentSilent: silent || onFootMs(end) > NOTABLE_SILENCE_MS,
    /** The signal was too poor, for long enough, that distance is missing. */
    missedDistance: poorMs >= Math.max(NOTABLY_POOR.ms, NOTABLY_POOR.share * activeMsAt(run, end)),
  }
}

export type SignalTrouble = ReturnType<typeof troubleUntil>

/** How it fared in a run that is offered as ended at `end`, which may be before `finishedAt`. */
export function signalTrouble(
  run: LiveRun,
  fixes: RunFixes,
  end: number,
  finishedAt: number,
): SignalTrouble {
  const { line, stretches } = fixes.review()
  const until = (t: number) => troubleUntil(run, fixes.list, stretches, t)
  // A phone that was moving when its fixes stopped may have been silenced, and not taken indoors.
  const wasMoving = !run.abandoned && (line.at(-1)?.speedMps ?? 0) >= MOVING_MPS
  const { wentSilent, missedDistance } = until(end)
  return { wentSilent: wentSilent || (wasMoving && until(finishedAt).wentSilent), missedDistance }
}
