import type { RawFix } from '@relaxed/core/recording/fix'

export const TRACKS_WHILE_LOCKED = false
export const REVIVES_IN_BACKGROUND = false
export const QUEUE_WAIT_MS = 0

let receiver: (fixes: RawFix[]) => unknown = () => {}
let watch: number | undefined

export function deliverFixesTo(receive: typeof receiver) {
  receiver = receive
}

export async function startLocationUpdates() {
  await stopLocationUpdates()
  // Errors come and go with the signal, and the recorder notices the silence by itself.
  watch = navigator.geolocation.watchPosition(
    ({ timestamp, coords }) =>
      receiver([
        {
          t: timestamp,
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          speedMps: coords.speed,
          headingDeg: coords.heading,
        },
      ]),
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  )
}

export async function stopLocationUpdates() {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch)
  watch = undefined
}
