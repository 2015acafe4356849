import { addDays, dayIn, instantAt, type Day } from '@relaxed/core/calendar'
import * as Notifications from 'expo-notifications'
import { i18n } from '../../locales/i18n'
import { deviceTimeZone } from '../locale'
import { CHANNELS, createChannels } from './notificationChannels'

export interface Notifier {
  /** Replaces the schedule. `time` is HH:mm. */
  scheduleDaily(time: string, text: (day: Day) => string): Promise<void>
  cancelAll(): Promise<void>
}

// A repeating notification cannot change its text, and iOS keeps only 64 dated ones.
const DAYS_AHEAD = 60
const ID_PREFIX = 'daily-'

export const notifier: Notifier = {
  async scheduleDaily(time, text) {
    await notifier.cancelAll()
    if (!(await Notifications.getPermissionsAsync()).granted) return
    await createChannels()
    const timeZone = deviceTimeZone()
    const today = dayIn(Date.now(), timeZone)
    for (let ahead = 0; ahead < DAYS_AHEAD; ahead++) {
      const day = addDays(today, ahead)
      const date = instantAt(day, time, timeZone)
      // iOS refuses a date that has passed by the time it is asked.
      if (date <= Date.now() + 1000) continue
      await Notifications.scheduleNotificationAsync({
        identifier: ID_PREFIX + day,
        content: { title: i18n.t('home.today'), body: text(day) },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNELS.daily,
        },
      })
    }
  },
  // A run in progress has a notification scheduled too, which must stay.
  async cancelAll() {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
      if (identifier.startsWith(ID_PREFIX))
        await Notifications.cancelScheduledNotificationAsync(identifier)
  },
}
