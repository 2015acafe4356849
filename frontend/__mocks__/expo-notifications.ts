import { present } from '../testing/notifications'
import { currentPhone, listen, permissionOf, promptFor } from '../testing/phone'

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
  const request = { ...content, date: trigger?.date, channelId: trigger?.channelId }
  // The real call never waits for it to show, so a dismissal can get there first.
  if (!request.date && phone.presentsAfterMs)
    setTimeout(() => present(phone, identifier, request), phone.presentsAfterMs)
  else if (!request.date) await present(phone, identifier, request)
  else if (phone.os === 'android' || phone.scheduled.size < MOST_PENDING_ON_IOS)
    phone.scheduled.set(identifier, request)
  return identifier
}

export const dismissNotificationAsync = async (identifier) =>
  void phone.presented.delete(identifier)
export const getAllScheduledNotificationsAsync = async () =>
  [...phone.scheduled.keys()].map((identifier) => ({ identifier }))
export const cancelScheduledNotificationAsync = async (identifier) =>
  void phone.scheduled.delete(identifier)

export const setNotificationCategoryAsync = async (id, actions) =>
  void phone.categories.set(id, actions)
export const addNotificationResponseReceivedListener = (listener) =>
  listen(phone.process.responses, listener)
export const getLastNotificationResponse = () => phone.lastResponse
export const clearLastNotificationResponse = () => void (phone.lastResponse = null)
