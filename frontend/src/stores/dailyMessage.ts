import type { Day } from '@relaxed/core/calendar'
import { messageFor } from '@relaxed/core/habits/dailyMessage'
import { TEXTS } from '@relaxed/core/words/languages'
import { deviceLanguage, deviceTimeZone } from '../device/locale'
import { notifier } from '../device/notifications/notifier'
import { oneAtATime } from '../device/oneAtATime'
import { services } from '../services/phoneServices'
import { usePermissions } from './permissions'
import { useCalendar } from './today'

export const dailyMessage = (day: Day) => messageFor(day, TEXTS[deviceLanguage()].dailyMessages)

/** Null while there are to be no messages. */
function messageTime() {
  const inApp =
    (services.device.account.read() || services.device.asGuest.read()) &&
    services.owner().onboarding.read().step === 'done'
  return inApp ? services.owner().profile.read().messageTime : null
}

/** Keeps the notifications in step with everything they depend on. Gives the ways to stop. */
export function connectDailyMessage() {
  let scheduledFor: string | undefined
  const inTurn = oneAtATime()

  async function reschedule() {
    const time = messageTime()
    const { notifications } = usePermissions.getState()
    // Just after launch the permission is unread. Scheduling now would be redone once it is known.
    if (time && !notifications) return
    const wanted = time
      ? [
          time,
          notifications,
          deviceLanguage(),
          deviceTimeZone(),
          useCalendar.getState().today,
        ].join()
      : 'off'
    if (wanted === scheduledFor) return
    scheduledFor = wanted
    // One at a time, so that a cancel cannot land in the middle of a schedule.
    const work = () => (time ? notifier.scheduleDaily(time, dailyMessage) : notifier.cancelAll())
    if (!(await inTurn(work))) scheduledFor = undefined
  }

  void reschedule()
  return [
    services.watchOwner(({ onboarding }) => onboarding, reschedule),
    services.watchOwner(({ profile }) => profile, reschedule),
    ...[services.device.account, services.device.asGuest, usePermissions, useCalendar].map(
      (source) => source.subscribe(reschedule),
    ),
  ]
}
