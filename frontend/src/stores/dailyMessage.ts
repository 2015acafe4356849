import type { Day } from '@relaxed/core/calendar'
import { messageFor } from '@relaxed/core/habits/dailyMessage'
import { deviceLanguage, deviceTimeZone } from '../device/locale'
import { notifier } from '../device/notifications/notifier'
import { TEXTS } from '@relaxed/core/words/languages'
import { storedAccount, storedAsGuest } from '../storage/device'
import { storedOnboarding } from '../storage/owner/onboarding'
import { storedProfile } from '../storage/owner/profile'
import { usePermissions } from './permissions'
import { useCalendar } from './today'

export const dailyMessage = (day: Day) => messageFor(day, TEXTS[deviceLanguage()].dailyMessages)

let scheduledFor: string | undefined
let previous: Promise<unknown> = Promise.resolve()

function reschedule() {
  const inApp =
    (storedAccount.read() || storedAsGuest.read()) && storedOnboarding.read().step === 'done'
  const time = inApp ? storedProfile.read().messageTime : null
  const { notifications } = usePermissions.getState()
  // Just after launch the permission is unread. Scheduling now would be redone once it is known.
  if (time && !notifications) return
  const wanted = time
    ? [time, notifications, deviceLanguage(), deviceTimeZone(), useCalendar.getState().today].join()
    : 'off'
  if (wanted === scheduledFor) return
  scheduledFor = wanted
  // One at a time, so that a cancel cannot land in the middle of a schedule.
  previous = previous
    .then(() => (time ? notifier.scheduleDaily(time, dailyMessage) : notifier.cancelAll()))
    .catch(() => (scheduledFor = undefined))
}

/** Keeps the notifications in step with everything they depend on. Gives the ways to stop. */
export function connectDailyMessage() {
  reschedule()
  return [
    storedAccount,
    storedAsGuest,
    storedOnboarding,
    storedProfile,
    usePermissions,
    useCalendar,
  ].map((source) => source.subscribe(reschedule))
}
