import type { RawFix } from '@relaxed/core/recording/fix'
import { keepScreenOn } from '../screen/screenAwake'
import { rawFixOf } from './rawFix'

export const TRACKS_WHILE_LOCKED = false
export const REVIVES_IN_BACKGROUND = false
export const QUEUE_WAIT_MS = 0

let receiver: (fixes: RawFix[]) => unknown = () => {}
let stopWatching: (() => void) | undefined

export function deliverFixesTo(receive: typeof receiver) {
  receiver = receive
}

export async function startLocationUpdates() {
  await stopLocationUpdates()
  // Errors come and go with the signal, and the recorder notices the silence by itself.
  const watch = navigator.geolocation.watchPosition(
    (position) => receiver([rawFixOf(position)]),
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  )
  // A page gets no fixes once the phone has locked itself.
  const letScreenSleep = keepScreenOn()
  stopWatching = () => {
    navigator.geolocation.clearWatch(watch)
    letScreenSleep()
  }
}

export async function stopLocationUpdates() {
  stopWatching?.()
  stopWatching = undefined
}
