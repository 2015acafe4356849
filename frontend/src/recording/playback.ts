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
    remindToResume: idle,
  })
  return { recorder, clock }
}

function batchesOf({ fixes }: Trace) {
  const batches: { at: number; fixes: RawFix[] }[] = []
  for (const fix of fixes) {
    const at = fix.receivedAt ?? fix.t
    const last = batches.at(-1)
    if (last?.at === at) last.fixes.push(fix)
    else batches.push({ at, fixes: [fix] })
  }
  return batches
}

/** Records a whole trace, as if it had happened on the phone. */
export async function playTrace(trace: Trace) {
  const { recorder, clock } = playbackRecorder('trace', 'UTC', trace.startedAt)
  const presses = [...(trace.events ?? []), { t: trace.finishedAt, type: 'finish' as const }]
  const pressBefore = (t: number) => {
    for (let next = presses[0]; next && next.t < t; next = presses[0]) {
      clock.now = Math.max(clock.now, next.t)
      void recorder[next.type]()
      presses.shift()
    }
  }
  await recorder.start()
  for (const { at, fixes } of batchesOf(trace)) {
    pressBefore(at)
    clock.now = Math.max(clock.now, at)
    void recorder.receive(fixes)
  }
  pressBefore(Infinity)
  return recorder.finishedRun()
}
