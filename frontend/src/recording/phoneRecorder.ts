import { monotonicNow } from '../device/clock'
import { deviceTimeZone } from '../device/locale'
import {
  deliverFixesTo,
  QUEUE_WAIT_MS,
  startLocationUpdates,
  stopLocationUpdates,
} from '../device/locationUpdates'
import { newId } from '../device/random'
import { dismissRunNotification, showRunNotification } from '../device/runFeedback'
import { keepAudioReleased } from '../device/speech'
import { liveRunStorage } from '../storage/files'
import { journalOn } from '../storage/journal'
import { connectCues, whenCueEnds } from './cuePlayer'
import { createRecorder, type Recorder } from './recorder'
import { superviseRun } from './superviseRun'

let recorder: Recorder | undefined

/** The one recorder that is wired to the real GPS, clock and storage. */
export function phoneRecorder(): Recorder {
  return (recorder ??= createRecorder({
    journal: journalOn(liveRunStorage()),
    location: {
      start: () => startLocationUpdates().then(showRunNotification),
      stop: () => stopLocationUpdates().then(dismissRunNotification),
      queueWaitMs: QUEUE_WAIT_MS,
    },
    now: () => Date.now(),
    monotonicNow,
    newId,
    timeZone: deviceTimeZone,
  }))
}

/** Runs as the bundle loads, since the system may start it for a fix with no screen at all. */
export function registerRecorder() {
  deliverFixesTo((fixes) => Promise.all([phoneRecorder().addFixes(fixes), whenCueEnds()]))
  superviseRun(phoneRecorder())
  connectCues(phoneRecorder())
  keepAudioReleased(phoneRecorder().subscribe)
}
