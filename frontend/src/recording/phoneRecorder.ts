import { monotonicNow } from '../device/clock'
import { deviceTimeZone } from '../device/locale'
import {
  deliverFixesTo,
  QUEUE_WAIT_MS,
  startLocationUpdates,
  stopLocationUpdates,
} from '../device/sensors/locationUpdates'
import { newId } from '../device/random'
import { keepAudioReleased } from '../device/feedback/speech'
import { detailsLogOn } from '../storage/liveRun/detailsLog'
import { ifThereIsRoom } from '../storage/disk/ifThereIsRoom'
import { journalOn } from '../storage/liveRun/journal'
import { movePhonePreferences } from '../storage/migrations/phonePreferences'
import { phoneData } from '../storage/phoneData'
import { connectCues } from './cuePlayer'
import { connectLockScreen } from './lockScreen'
import { createRecorder } from './recorder'
import { createStepCounter } from './stepCounting'
import { superviseRun } from './superviseRun'
import { watchCounting } from './watchCounting'

export const phoneDetails = () => detailsLogOn(phoneData.disk.liveRun())

function wireToPhone() {
  const recorder = createRecorder({
    journal: journalOn(phoneData.disk.liveRun()),
    details: phoneDetails(),
    location: {
      start: startLocationUpdates,
      stop: stopLocationUpdates,
      queueWaitMs: QUEUE_WAIT_MS,
    },
    now: () => Date.now(),
    monotonicNow,
    newId,
    timeZone: deviceTimeZone,
  })
  return { recorder, steps: createStepCounter(recorder) }
}

let wired: ReturnType<typeof wireToPhone> | undefined
const phone = () => (wired ??= wireToPhone())

/** The one recorder that is wired to the real GPS, clock and storage. */
export const phoneRecorder = () => phone().recorder

export const restartStepCounting = () => phone().steps.restart()

/** Runs as the bundle loads, since the system may start it for a fix with no screen at all. */
export function registerRecorder() {
  const { recorder, steps } = phone()
  superviseRun(recorder, steps)
  // Here, since a run that outlasts the upgrade needs its cues before any screen opens.
  ifThereIsRoom(() => movePhonePreferences(phoneData))
  const { whenCueEnds } = connectCues(recorder)
  connectLockScreen(recorder)
  keepAudioReleased(recorder.subscribe)
  const { checkLocation } = watchCounting(recorder)
  // iOS tells of location being switched off by an event with no fixes, and then suspends the app.
  deliverFixesTo((fixes) =>
    Promise.all([recorder.addFixes(fixes), whenCueEnds(), fixes.length || checkLocation()]),
  )
}
