import type { Reminder } from '@relaxed/core/recording/liveRun'
import * as Haptics from 'expo-haptics'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../../locales/i18n'
import {
  CHANNELS,
  createChannels,
  nowOn,
  REMINDER_PULSE,
} from '../notifications/notificationChannels'
import { vibrate } from './vibration'

const REMINDER = 'run-reminder'
const NOT_COUNTING = 'run-not-counting'

export type NotCounting = 'noSignal' | 'locationOff'

/** Feedback that fails, say for want of permission, must never get in the way of the run. */
const quietly = (feedback: Promise<unknown>) =>
  feedback.then(
    () => {},
    () => {},
  )

const contentOf = (text: Reminder | NotCounting) => ({
  title: i18n.t(`recording.reminder.${text}.title`),
  body: i18n.t(`recording.reminder.${text}.body`),
  sound: false,
  // Without a pattern of its own, Android posts it silently whatever the channel says.
  vibrate: REMINDER_PULSE,
})

async function post(request: Notifications.NotificationRequestInput) {
  await createChannels()
  await Notifications.scheduleNotificationAsync(request)
}

function buzzAndPost(identifier: string, text: Reminder | NotCounting) {
  vibrate(1)
  return quietly(post({ identifier, content: contentOf(text), trigger: nowOn(CHANNELS.reminder) }))
}

/** One vibration, and a notification that replaces any earlier reminder. */
export const showReminder = (reminder: Reminder) => buzzAndPost(REMINDER, reminder)

export const dismissReminder = () => quietly(Notifications.dismissNotificationAsync(REMINDER))

/** Takes back the line about not counting, whether it is showing or scheduled. */
export async function withdrawNotCounting() {
  await quietly(Notifications.cancelScheduledNotificationAsync(NOT_COUNTING))
  await quietly(Notifications.dismissNotificationAsync(NOT_COUNTING))
}

export const showNotCounting = (why: NotCounting) =>
  withdrawNotCounting().then(() => buzzAndPost(NOT_COUNTING, why))

/** The system shows it at `date` unless it is withdrawn first, even if no code is running then. */
export async function scheduleNotCounting(date: number) {
  await withdrawNotCounting()
  await quietly(
    post({
      identifier: NOT_COUNTING,
      // iOS vibrates only for a notification that has a sound.
      content: { ...contentOf('noSignal'), sound: Platform.OS === 'ios' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNELS.reminder,
      },
    }),
  )
}

export const tapFeedback = () =>
  void quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium))

export const finishFeedback = () =>
  void quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success))
