import * as Haptics from 'expo-haptics'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../locales/i18n'
import { CHANNELS, createChannels, REMINDER_PULSE } from './notificationChannels'
import { vibrate } from './vibration'

const RUNNING = 'run-in-progress'
const REMINDER = 'run-reminder'

// Without a handler, a notification posted while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

// Feedback that fails, say for want of permission, must never get in the way of the run.
const quietly = (feedback: Promise<unknown>) =>
  feedback.then(
    () => {},
    () => {},
  )

const post = (identifier: string, text: 'notification' | `reminder.${'resume' | 'stillOut'}`) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: i18n.t(`recording.${text}.title`),
      body: i18n.t(`recording.${text}.body`),
      sound: false,
      // Without a pattern of its own, Android posts it silently whatever the channel says.
      vibrate: REMINDER_PULSE,
    },
    trigger: Platform.OS === 'android' ? { channelId: CHANNELS.reminder } : null,
  })

/** On Android the location service shows its own. */
export async function showRunNotification() {
  if (Platform.OS === 'ios') await quietly(post(RUNNING, 'notification'))
}

export const dismissRunNotification = () => quietly(Notifications.dismissNotificationAsync(RUNNING))

/** One vibration, and a notification that replaces any earlier reminder. */
export function showReminder(reminder: 'resume' | 'stillOut') {
  vibrate(1)
  return quietly(createChannels().then(() => post(REMINDER, `reminder.${reminder}`)))
}

export const dismissReminder = () => quietly(Notifications.dismissNotificationAsync(REMINDER))

export const tapFeedback = () =>
  void quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium))

export const finishFeedback = () =>
  void quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success))
