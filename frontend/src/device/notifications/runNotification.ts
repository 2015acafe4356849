import * as Notifications from 'expo-notifications'
import { i18n } from '../../locales/i18n'
import { oneAtATime } from '../oneAtATime'
import { CHANNELS, createChannels, nowOn } from './notificationChannels'

const RUNNING = 'run-in-progress'

export interface RunContent {
  title: string
  body: string
  button: 'pause' | 'resume'
  /** Comes back with a press, to tell which state of which run the button was shown for. */
  stamp: string
}

type PressListener = (button: string, stamp: unknown) => void

async function post({ title, body, button, stamp }: RunContent) {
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
    trigger: nowOn(CHANNELS.run),
  })
}

function onPress(listener: PressListener) {
  function take(response: Notifications.NotificationResponse | null) {
    if (response?.notification.request.identifier !== RUNNING) return
    Notifications.clearLastNotificationResponse()
    listener(response.actionIdentifier, response.notification.request.content.data?.stamp)
  }
  Notifications.addNotificationResponseReceivedListener(take)
  // One may have come before this code ran.
  take(Notifications.getLastNotificationResponse())
}

/** On Android it stands beside the location service's notification, whose text is fixed. */
export function createRunNotification() {
  let isWanted = false
  const inTurn = oneAtATime()

  // Without a handler, any notification posted while the app is in front is dropped. The system
  // asks a moment after posting, by when the run may be over.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowList: isWanted || request.identifier !== RUNNING,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  /** Null removes it. */
  function show(content: RunContent | null) {
    isWanted = content !== null
    void inTurn(() => (content ? post(content) : Notifications.dismissNotificationAsync(RUNNING)))
  }
  return { show, onPress }
}
