import { currentPhone, permissionOf, promptFor } from '../testing/phone'

const phone = currentPhone()

const MOST_PENDING_ON_IOS = 64

export const AndroidImportance = { DEFAULT: 5 }
export const SchedulableTriggerInputTypes = { DATE: 'date' }

export const setNotificationHandler = (handler) =>
  void (phone.process.notificationHandler = handler)
/** A channel keeps the settings that it was made with. */
export const setNotificationChannelAsync = async (id, settings) =>
  void phone.channels.set(id, phone.channels.get(id) ?? settings)
export const deleteNotificationChannelAsync = async (id) => void phone.channels.delete(id)
export const getPermissionsAsync = async () => permissionOf(phone, 'notifications')

export async function requestPermissionsAsync() {
  if (phone.os === 'ios' || phone.channels.size) promptFor(phone, 'notifications')
  return getPermissionsAsync()
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (phone.os === 'android' && !phone.channels.has(trigger?.channelId))
    throw new Error('It would go to the fallback channel')
  if (trigger?.date <= Date.now()) throw new Error('The date has passed')
  if (trigger?.date) {
    if (phone.os === 'android' || phone.scheduled.size < MOST_PENDING_ON_IOS)
      phone.scheduled.set(identifier, { ...content, date: trigger.date })
    return identifier
  }
  const listed =
    phone.appState !== 'active' ||
    (await phone.process.notificationHandler?.handleNotification())?.shouldShowList
  if (!listed || phone.permissions.notifications !== 'granted') return identifier
  phone.presented.set(identifier, content)
  // ExpoNotificationBuilder.kt silences one that has neither a sound nor a pattern.
  if (content.vibrate && phone.channels.get(trigger?.channelId)?.enableVibrate)
    phone.notificationVibrations++
  return identifier
}

export const dismissNotificationAsync = async (identifier) =>
  void phone.presented.delete(identifier)
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear()
