import type { RawFix } from '@relaxed/core/recording/fix'
import type { Trace, TraceEvent } from '@relaxed/core/recording/trace'
import { detailsLogOn } from '../storage/liveRun/detailsLog'
import { journalOn } from '../storage/liveRun/journal'
import { createJsonStore, valuesInMemory } from '../storage/disk/jsonStore'
import { createRecorder, type Recorder } from './recorder'

interface Clock {
  now: number
  uptimeMs?: number
}

/** The app's own recorder, on a clock that the caller moves and with no GPS behind it. */
export function playbackRecorder(
  id: string,
  timeZone: string,
  startedAt: number,
  file = valuesInMemory(),
  { keepsDetails = false } = {},
) {
  const clock: Clock = { now: startedAt }
  const storage = createJsonStore(file)
  const details = keepsDetails ? detailsLogOn(storage) : undefined
  const idle = async () => {}
  const recorder = createRecorder({
    journal: journalOn(storage),
    details,
    location: { start: idle, stop: idle },
    now: () => clock.now,
    monotonicNow: () => clock.uptimeMs,
    newId: () => id,
    timeZone: () => timeZone,
  })
  return { recorder, clock, details }
}

/** Stands in for a withheld place. The recorder drops such a fix for its time alone. */
const ANYWHERE = 1

function arrivalsOf({ startedAt, fixes }: Trace) {
  let now = startedAt
  return fixes.map(({ receivedAt, uptimeMs, lat, lon, ...rest }) => {
    // Only `receivedAt` can show the phone's clock being set back.
    now = Math.round(receivedAt ?? Math.max(rest.t, now))
    const fix: RawFix = { ...rest, lat: lat ?? ANYWHERE, lon: lon ?? ANYWHERE }
    return { now, uptimeMs, fix }
  })
}

function eventsOf({ events = [], steps, finishedAt }: Trace): TraceEvent[] {
  const hasFinish = events.some(({ type }) => type === 'finish')
  const listed = hasFinish ? events : [...events, { t: finishedAt, type: 'finish' as const }]
  // Without steps they stay as they are listed, since the phone's clock may have been set back.
  if (!steps) return listed
  const counts = steps.map((step) => ({ ...step, type: 'stepsCounted' as const }))
  return [...counts, ...listed].sort((a, b) => a.t - b.t)
}

function tell(recorder: Recorder, event: TraceEvent) {
  switch (event.type) {
    case 'pause':
    case 'resume':
    case 'finish':
      return recorder[event.type]()
    case 'inFront':
    case 'behind':
      return recorder.setInFront(event.type === 'inFront')
    case 'stepsAdded':
      return recorder.addSteps(event.count)
    case 'stepsCounted':
      return recorder.setSteps(event.count, event.until)
  }
}

/** Records a whole trace, as if it had happened on the phone, and gives what the summary offers. */
export async function playTrace(trace: Trace) {
  const file = valuesInMemory()
  const arrivals = arrivalsOf(trace)
  let { recorder, clock } = playbackRecorder('trace', 'UTC', trace.startedAt, file)
  let delivered = 0

  function deliverUpTo(count: number) {
    const due = arrivals.slice(delivered, count)
    delivered += due.length
    let batch: RawFix[] = []
    due.forEach(({ fix, ...at }, i) => {
      batch.push(fix)
      if (due[i + 1]?.now === at.now) return
      Object.assign(clock, at)
      void recorder.addFixes(batch)
      batch = []
    })
  }

  /** The checks that kept the old process alive are not in a trace, so the last is made here. */
  function restart(aliveUntil: number) {
    const aliveMs = Math.max(0, aliveUntil - clock.now)
    clock.now += aliveMs
    if (clock.uptimeMs !== undefined) clock.uptimeMs += aliveMs
    void recorder.setInFront(false)
    ;({ recorder, clock } = playbackRecorder('trace', 'UTC', clock.now, file))
  }

  await recorder.start()
  for (const event of eventsOf(trace)) {
    deliverUpTo(event.afterFixes ?? arrivals.findLastIndex(({ now }) => now <= event.t) + 1)
    if (event.type === 'restarted') restart(event.until)
    Object.assign(clock, { now: event.t, uptimeMs: event.uptimeMs })
    void tell(recorder, event)
  }
  deliverUpTo(arrivals.length)
  return recorder.finishedRun()
}
