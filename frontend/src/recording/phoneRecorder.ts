import { deviceTimeZone } from '../device/locale'
import {
  deliverFixesTo,
  startLocationUpdates,
  stopLocationUpdates,
} from '../device/locationUpdates'
import { newId } from '../device/random'
import { clearRunNotices, remindToResume, showRunNotice } from '../device/runCues'
import { liveRunStorage } from '../storage/files'
import { journalOn } from '../storage/journal'
import { createRecorder, type Recorder } from './recorder'

let recorder: Recorder | undefined

/** The one recorder that is wired to the real GPS, clock and storage. */
export function phoneRecorder(): Recorder {
  return (recorder ??= createRecorder({
    journal: journalOn(liveRunStorage()),
    location: {
      start: () => startLocationUpdates().then(showRunNotice),
      stop: () => stopLocationUpdates().then(clearRunNotices),
    },
    now: () => Date.now(),
    newId,
    timeZone: deviceTimeZone,
    remindToResume,
  }))
}

/** Runs as the bundle loads, since the system may start it for a fix with no screen at all. */
export function registerRecorder() {
  deliverFixesTo((fixes) => phoneRecorder().receive(fixes))
  void phoneRecorder().wake()
}
