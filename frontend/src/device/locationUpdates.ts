import type { RawFix } from '@relaxed/core/recording/fix'
import * as Location from 'expo-location'
import { defineTask } from 'expo-task-manager'
import { i18n } from '../locales/i18n'
import { LIGHT } from '../theme'

const TASK = 'run-location'

export const TRACKS_WHILE_LOCKED: boolean = true

const fixOf = ({ timestamp, coords }: Location.LocationObject): RawFix => ({
  t: timestamp,
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  speedMps: coords.speed,
})

/** Call this as the bundle loads: an event for an undefined task unregisters the task. */
export function deliverFixesTo(receive: (fixes: RawFix[]) => unknown) {
  // On iOS an error calls the task with no data. Recording goes on.
  defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK,
    async ({ data }) => void (await receive(data?.locations?.map(fixOf) ?? [])),
  )
}

export function startLocationUpdates() {
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    // The native default is true, which would stop at a red light and never start again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    distanceInterval: 0,
    timeInterval: 1000,
    // Deferred fixes wait in memory, and die with the process.
    deferredUpdatesInterval: 0,
    deferredUpdatesDistance: 0,
    foregroundService: {
      notificationTitle: i18n.t('recording.notice.title'),
      notificationBody: i18n.t('recording.notice.body'),
      notificationColor: LIGHT.green,
      killServiceOnDestroy: false,
    },
  })
}

export async function stopLocationUpdates() {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK)
}
