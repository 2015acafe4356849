import type { RawFix } from '@relaxed/core/recording/fix'
import type { Trace } from '@relaxed/core/recording/trace'
import { journalOn } from '../storage/journal'
import { createJsonStore, valuesInMemory } from '../storage/jsonStore'
import { createRecorder } from './recorder'

/** The app's own recorder, on a clock that the caller moves and with no GPS behind it. */
export function playbackRecorder(
  id: string,
  timeZone: string,
  startedAt: number,
  file = valuesInMemory(),
) {
  const clock = { now: startedAt }
  const idle = async () => {}
  const recorder = createRecorder({
    journal: journalOn(createJsonStore(file)),
    location: { start: idle, stop: idle },
    now: () => clock.now,
    newId: () => id,
    timeZone: () => timeZone,
  })
  return { recorder, clock }
}

function batchesOf({ startedAt, fixes }: Trace) {
  const batches: { at: number; fixes: RawFix[] }[] = []
  for (const fix of fixes) {
    const last = batches.at(-1)
    // Only `receivedAt` can show the phone's clock being set back.
    const at = Math.round(fix.receivedAt ?? Math.max(fix.t, last?.at ?? startedAt))
    if (last?.at === at) last.fixes.push(fix)
    else batches.push({ at, fixes: [fix] })
  }
  return batches
}

/** Records a whole trace, as if it had happened on the phone, and gives what the summary offers. */
export async function playTrace(trace: Trace) {
  const { recorder, clock } = playbackRecorder('trace', 'UTC', trace.startedAt)
  const batches = batchesOf(trace)
  const presses = [...(trace.events ?? []), { t: trace.finishedAt, type: 'finish' as const }]
  const happenings = [
    ...(trace.steps ?? []).map(({ t, count }) => ({ t, act: () => recorder.setSteps(count) })),
    ...presses.map(({ t, type }) => ({ t, act: () => void recorder[type]() })),
  ]
  // Presses alone stay as they are listed, since the phone's clock may have been set back.
  if (trace.steps) happenings.sort((a, b) => a.t - b.t)
  let delivered = 0
  function deliverUpTo(count: number) {
    for (const { at, fixes } of batches.slice(delivered, count)) {
      clock.now = at
      void recorder.addFixes(fixes)
    }
    delivered = Math.max(delivered, count)
  }

  await recorder.start()
  for (const { t, act } of happenings) {
    deliverUpTo(batches.findLastIndex(({ at }) => at <= t) + 1)
    clock.now = t
    act()
  }
  deliverUpTo(batches.length)
  return recorder.finishedRun()
}
