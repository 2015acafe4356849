import { currentPhone, permissionOf, promptFor } from '../testing/phone'

const phone = currentPhone()

export const Accuracy = { Balanced: 3, BestForNavigation: 6 }
export const ActivityType = { Other: 1, Fitness: 3 }

export const hasServicesEnabledAsync = async () => phone.locationServices

export async function getForegroundPermissionsAsync() {
  const permission = permissionOf(phone, 'location')
  const androidAccuracy = !permission.granted ? 'none' : phone.precise ? 'fine' : 'coarse'
  const details = {
    ios: { accuracy: phone.precise ? 'full' : 'reduced' },
    android: { accuracy: androidAccuracy },
  }
  return { ...permission, [phone.os]: details[phone.os] }
}

export async function requestForegroundPermissionsAsync() {
  promptFor(phone, 'location')
  return getForegroundPermissionsAsync()
}

export const getBackgroundPermissionsAsync = async () => permissionOf(phone, 'background')

export async function requestBackgroundPermissionsAsync() {
  if (phone.os === 'ios') throw new Error('Info.plist has no purpose string for "Always"')
  promptFor(phone, 'background')
  return getBackgroundPermissionsAsync()
}

export async function startLocationUpdatesAsync(name, options) {
  if (phone.permissions.location !== 'granted')
    throw new Error('Not authorized to use location services')
  if (phone.os === 'ios' && !phone.locationServices)
    throw new Error('Location services are disabled')
  if (
    phone.os === 'android' &&
    !options.foregroundService &&
    phone.permissions.background !== 'granted'
  )
    throw new Error('Not authorized to use background location services')
  if (phone.os === 'android' && phone.appState !== 'active')
    throw new Error('Foreground service cannot be started in the background')
  // With location switched off, Android registers the task and asks for no updates.
  phone.locationTask = { name, options, delivering: phone.locationServices }
  phone.locationStarts++
}

export const hasStartedLocationUpdatesAsync = async (name) => phone.locationTask?.name === name

export async function stopLocationUpdatesAsync(name) {
  if (phone.locationTask?.name !== name) throw new Error(`Task '${name}' not found`)
  phone.locationTask = null
  phone.process.deferredFixes = []
}
