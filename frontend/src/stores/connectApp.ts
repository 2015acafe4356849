import { stopAll } from '@relaxed/core/emitter'
import { onReconnect } from '../device/connection'
import { isInFront, onForeground } from '../device/screen/foreground'
import { followDeviceLanguage } from '../locales/i18n'
import { findOutIfDeleted } from '../services/account/deleteAccount'
import { connectBadges } from '../services/badges'
import { services } from '../services/phoneServices'
import { fillOverviews } from '../services/runs/fillOverviews'
import { contactServer, tidyUpAfterFirstScreen, tidyUpAfterLastLaunch } from '../services/startUp'
import { settleAccount } from './account'
import { connectDailyMessage } from './dailyMessage'
import { connectGroups } from './groups/groups'
import { connectInvitations } from './groups/invitations'
import { forgetLeftGuestRuns, offerLeftGuestRuns } from './guestRuns'
import { checkPermissions } from './permissions'
import { connectLiveRun, useLiveRun } from './run/liveRun'
import { connectRepairs } from './runs'
import { refreshCalendar } from './today'

const CALENDAR_CHECK_MS = 60_000

function catchUp() {
  followDeviceLanguage()
  refreshCalendar()
  settleAccount()
}

function lookOutside() {
  contactServer(services)
  void checkPermissions()
}

/** Ties the stores to the phone for as long as there are screens. Gives the way to undo it. */
export function connectApp() {
  tidyUpAfterLastLaunch(services)
  const calendarTimer = setInterval(() => isInFront() && refreshCalendar(), CALENDAR_CHECK_MS)
  const stops = [
    connectLiveRun(),
    connectRepairs(),
    connectInvitations(),
    onForeground(catchUp),
    services.events.synced.subscribe(() => findOutIfDeleted(services).catch(() => {})),
    services.onOwnerChange(forgetLeftGuestRuns),
    services.device.account.subscribe(settleAccount),
    useLiveRun.subscribe(settleAccount),

    () => clearInterval(calendarTimer),
  ]
  // iOS also starts the screens in the background, for a fix, with nobody looking.
  if (isInFront()) catchUp()
  offerLeftGuestRuns()
  return stopAll(stops)
}

/** The same for what the first screen need not wait for. */
export function connectAfterFirstScreen() {
  tidyUpAfterFirstScreen(services)
  const stops = [
    ...connectBadges(services, refreshCalendar),
    services.followOwner(() => fillOverviews(services.owner())),
    connectGroups(),
    ...connectDailyMessage(),
    onForeground(lookOutside),
    onReconnect(() => contactServer(services)),
  ]
  if (isInFront()) lookOutside()
  return stopAll(stops)
}
