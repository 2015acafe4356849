import type { RawFix } from '@relaxed/core/recording/fix'
import * as Location from 'expo-location'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'
import { i18n } from '../../locales/i18n'
import { LIGHT } from '../../theme'
import { rawFixOf } from './rawFix'

const TASK = 'run-location'

const IS_ANDROID = Platform.OS === 'android'

export const TRACKS_WHILE_LOCKED: boolean = true

/** On iOS, JavaScript starts only with a scene, so a new process means that the app was opened. */
export const REVIVES_IN_BACKGROUND = IS_ANDROID

/** Android queues each delivery as a job, and drops those still waiting when updates stop. */
export const QUEUE_WAIT_MS = IS_ANDROID ? 5000 : 0

/** Android rations those jobs. Deferred fixes die with the process, so batches stay short. */
const BACKGROUND_BATCH_MS = IS_ANDROID ? 5000 : 0

/** Call this as the bundle loads: an event for an undefined task unregisters the task. */
export function deliverFixesTo(receive: (fixes: RawFix[]) => unknown) {
  // On iOS an error calls the task with no data. Recording goes on.
  defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK,
    async ({ data }) => void (await receive(data?.locations?.map(rawFixOf) ?? [])),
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
    deferredUpdatesInterval: BACKGROUND_BATCH_MS,
    deferredUpdatesDistance: 0,
    foregroundService: {
      notificationTitle: i18n.t('recording.notification.title'),
      notificationBody: i18n.t('recording.notification.body'),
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
