import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../../locales/i18n'
import { PULSE_MS } from '../feedback/vibration'

export const CHANNELS = {
  daily: 'daily-message',
  run: 'run-in-progress',
  reminder: 'run-reminders',
}

/** Android keeps a channel's first settings, and this one, of 1.1.0, does not vibrate. */
const FORMER_REMINDER_CHANNEL = 'resume-reminder'

export const REMINDER_PULSE = [0, PULSE_MS]

/** The trigger that shows a notification at once. Only Android has channels. */
export const nowOn = (channelId: string) => (Platform.OS === 'android' ? { channelId } : null)

/** None makes a sound. The reminders' vibrates, as battery saving drops the app's own pulse. */
export async function createChannels() {
  if (Platform.OS !== 'android') return
  const quiet = {
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  }
  await Notifications.setNotificationChannelAsync(CHANNELS.daily, {
    ...quiet,
    name: i18n.t('profile.message.title'),
  })
  await Notifications.setNotificationChannelAsync(CHANNELS.run, {
    ...quiet,
    name: i18n.t('recording.lockScreen.channel'),
  })
  await Notifications.setNotificationChannelAsync(CHANNELS.reminder, {
    ...quiet,
    name: i18n.t('recording.reminder.channel'),
    enableVibrate: true,
    vibrationPattern: REMINDER_PULSE,
  })
  await Notifications.deleteNotificationChannelAsync(FORMER_REMINDER_CHANNEL)
}
