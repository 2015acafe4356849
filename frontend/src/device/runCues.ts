import * as Haptics from 'expo-haptics'
import * as Notifications from 'expo-notifications'
import { Platform, Vibration } from 'react-native'
import { i18n } from '../locales/i18n'
import { CHANNELS, createChannels } from './notificationChannels'

const RUNNING = 'run-in-progress'
const REMINDER = 'resume-reminder'

// Without a handler, a notification posted while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

// A cue that fails, say for want of permission, must never get in the way of the run.
const quietly = (cue: Promise<unknown>) =>
  cue.then(
    () => {},
    () => {},
  )

const post = (identifier: string, text: 'notice' | 'reminder') =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: i18n.t(`recording.${text}.title`),
      body: i18n.t(`recording.${text}.body`),
      sound: false,
    },
    trigger: Platform.OS === 'android' ? { channelId: CHANNELS.reminder } : null,
  })

/** On Android the location service shows its own. */
export async function showRunNotice() {
  if (Platform.OS === 'ios') await quietly(post(RUNNING, 'notice'))
}

export async function clearRunNotices() {
  await Promise.all(
    [RUNNING, REMINDER].map((id) => quietly(Notifications.dismissNotificationAsync(id))),
  )
}

export function remindToResume() {
  Vibration.vibrate()
  void quietly(createChannels().then(() => post(REMINDER, 'reminder')))
}

export const tapFeedback = () =>
  void quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium))

export const finishFeedback = () =>
  void quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success))
