// What the system does with notifications, whether or not the app's code is running.
import { currentPhone } from './phone'

export async function present(phone, identifier, request) {
  const asked = { request: { identifier } }
  const listed =
    phone.appState !== 'active' ||
    (await phone.process.notificationHandler?.handleNotification(asked))?.shouldShowList
  if (!listed || phone.permissions.notifications !== 'granted') return
  phone.presented.set(identifier, request)
  // ExpoNotificationBuilder.kt silences one that has neither a sound nor a pattern.
  const vibrates =
    phone.os === 'ios'
      ? request.sound
      : request.vibrate && phone.channels.get(request.channelId)?.enableVibrate
  if (vibrates) phone.notificationVibrations++
}

export async function presentDueNotifications() {
  const phone = currentPhone()
  for (const [identifier, request] of phone.scheduled) {
    if (request.date > Date.now()) continue
    phone.scheduled.delete(identifier)
    await present(phone, identifier, request)
  }
}

export const buttonsOf = ({ categoryIdentifier }) =>
  currentPhone().categories.get(categoryIdentifier) ?? []

/** `content` may be one that has since been replaced. A press with no process waits for one. */
export function pressButton(identifier, title, content = currentPhone().presented.get(identifier)) {
  const phone = currentPhone()
  const action = buttonsOf(content).find(({ buttonTitle }) => buttonTitle === title)
  if (action.options?.opensAppToForeground !== false) throw new Error('It would open the app')
  if (phone.os === 'ios') phone.presented.delete(identifier)
  const request = { identifier, content }
  const response = { actionIdentifier: action.identifier, notification: { request } }
  phone.lastResponse = response
  phone.process.responses.forEach((listener) => listener(response))
}
