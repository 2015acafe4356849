import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'
import { Pedometer } from 'expo-sensors'
import { Linking, Platform } from 'react-native'
import { createChannels } from '../notifications/notificationChannels'
import type { PermissionKind, PermissionState } from './permissionTypes'

export const PERMISSION_KINDS: PermissionKind[] = [
  'location',
  'backgroundLocation',
  'motion',
  'notifications',
]

function stateOf({
  granted,
  canAskAgain,
}: {
  granted: boolean
  canAskAgain: boolean
}): PermissionState {
  return granted ? 'granted' : canAskAgain ? 'askable' : 'blocked'
}

async function readLocation(): Promise<PermissionState> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff'
  const permission = await Location.getForegroundPermissionsAsync()
  // Approximate still reads as granted, though every fix would miss the 30 m rule.
  const approximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
  return permission.granted && approximate ? 'approximate' : stateOf(permission)
}

const READ: Record<PermissionKind, () => Promise<PermissionState>> = {
  location: readLocation,
  // With "Always", iOS could restart GPS in the background with no JavaScript there to stop it.
  backgroundLocation: async () =>
    Platform.OS === 'ios' ? 'notNeeded' : stateOf(await Location.getBackgroundPermissionsAsync()),
  motion: async () =>
    (await Pedometer.isAvailableAsync())
      ? stateOf(await Pedometer.getPermissionsAsync())
      : 'unavailable',
  notifications: async () => stateOf(await Notifications.getPermissionsAsync()),
}

const ASK: Record<PermissionKind, () => Promise<unknown>> = {
  location: () => Location.requestForegroundPermissionsAsync(),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
  motion: () => Pedometer.requestPermissionsAsync(),
  // Android shows its prompt only once a channel exists.
  notifications: () => createChannels().then(() => Notifications.requestPermissionsAsync()),
}

export const readPermission = (kind: PermissionKind) => READ[kind]()

/** Shows the system's prompt, so call it only from a tap. */
export async function askPermission(kind: PermissionKind): Promise<PermissionState> {
  await ASK[kind]()
  return readPermission(kind)
}

/** Resolves to false where there is no settings page to open. */
export async function openSettings(state: PermissionState): Promise<boolean> {
  const isSystemSwitch = state === 'servicesOff' && Platform.OS === 'android'
  await (isSystemSwitch
    ? startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS)
    : Linking.openSettings())
  return true
}
