import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../locales/i18n'
import { CHANNELS, createChannels } from './notificationChannels'
import { quietly } from './quietly'

const RUNNING = 'run-in-progress'

export interface RunNotification {
  title: string
  body: string
  button: 'pause' | 'resume'
  /** Comes back with a press, to tell which state of which run the button was shown for. */
  stamp: string
}

async function post({ title, body, button, stamp }: RunNotification) {
  await createChannels()
  await Notifications.setNotificationCategoryAsync(button, [
    {
      identifier: button,
      buttonTitle: i18n.t(`live.${button}`),
      options: { opensAppToForeground: false },
    },
  ])
  await Notifications.scheduleNotificationAsync({
    identifier: RUNNING,
    content: {
      title,
      body,
      data: { stamp },
      categoryIdentifier: button,
      sound: false,
      // Otherwise iOS would light the screen at each update.
      interruptionLevel: 'passive',
      sticky: true,
      autoDismiss: false,
    },
    trigger: Platform.OS === 'android' ? { channelId: CHANNELS.run } : null,
  })
}

/** Null removes it. On Android it stands beside the location service's, whose text is fixed. */
export const setRunNotification = (notification: RunNotification | null) =>
  quietly(notification ? post(notification) : Notifications.dismissNotificationAsync(RUNNING))

/** Tells of every press on the run's notification, also one that came before this code ran. */
export function onRunNotificationPress(listener: (button: string, stamp: unknown) => void) {
  // Without a handler, a notification posted while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  function take(response: Notifications.NotificationResponse | null) {
    if (response?.notification.request.identifier !== RUNNING) return
    Notifications.clearLastNotificationResponse()
    listener(response.actionIdentifier, response.notification.request.content.data?.stamp)
  }
  Notifications.addNotificationResponseReceivedListener(take)
  take(Notifications.getLastNotificationResponse())
}
