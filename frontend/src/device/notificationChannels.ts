import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../locales/i18n'

export const CHANNELS = { daily: 'daily-message', reminder: 'resume-reminder' }

/** Both are silent. The reminder's one vibration is made by the app, so that iOS has it too. */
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
  await Notifications.setNotificationChannelAsync(CHANNELS.reminder, {
    ...quiet,
    name: i18n.t('recording.reminder.channel'),
  })
}
