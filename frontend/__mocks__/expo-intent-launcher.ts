import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const ActivityAction = {
  LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
  IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
}

export async function startActivityAsync(action) {
  if (phone.os !== 'android')
    throw new Error('IntentLauncher.startActivityAsync is not available on ios')
  phone.opened.push(action)
}
