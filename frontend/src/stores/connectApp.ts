import { readInviteCode } from '@relaxed/core/inviteCode'
import * as Linking from 'expo-linking'
import { onReconnect } from '../device/connection'
import { isInFront, onForeground } from '../device/foreground'
import { followDeviceLanguage } from '../locales/i18n'
import { onSynced, sync } from '../services/sync/queue'
import { removeTokens } from '../services/tokens'
import { storedAccount } from '../storage/device'
import { deleteEmptiedFiles } from '../storage/files'
import { readRun, writeRuns } from '../storage/runs'
import { awardBadges } from './badges'
import { connectDailyMessage } from './dailyMessage'
import { setPendingInvite } from './groups'
import { attendRun, clearRun, connectLiveRun, resetDraft, useLiveRun } from './liveRun'
import { checkPermissions, usePermissions } from './permissions'
import { settleAccount } from './account'
import { refreshCalendar } from './today'

const CALENDAR_CHECK_MS = 60_000

function noteInvite(url: string | null) {
  if (url && /\/join\/\w/.test(url)) setPendingInvite(readInviteCode(url))
}

function catchUp() {
  followDeviceLanguage()
  refreshCalendar()
  void attendRun()
  void checkPermissions()
  void sync()
}

function tidyUpAfterLastLaunch() {
  const { status } = useLiveRun.getState()
  // The app died partway through Save, so finish the job.
  const saved = status && readRun(status.id)
  if (saved) {
    writeRuns([saved])
    clearRun()
  }
  resetDraft()
  deleteEmptiedFiles()
  settleAccount()
  // The iOS keychain outlives an uninstall, so tokens may be left from an earlier install.
  if (!storedAccount.read()) removeTokens().catch(() => {})
}

/** Ties the stores to the phone for as long as there are screens. Gives the way to undo it. */
export function connectApp() {
  const stopLiveRun = connectLiveRun()
  tidyUpAfterLastLaunch()
  const calendarTimer = setInterval(() => isInFront() && refreshCalendar(), CALENDAR_CHECK_MS)
  const links = Linking.addEventListener('url', ({ url }) => noteInvite(url))
  noteInvite(Linking.getLinkingURL())
  const stops = [
    stopLiveRun,
    ...connectDailyMessage(),
    onForeground(catchUp),
    onReconnect(sync),
    // Runs from two phones may together deserve a badge that neither did.
    onSynced(awardBadges),
    storedAccount.subscribe(settleAccount),
    useLiveRun.subscribe(settleAccount),
    // Android delivers nothing after location is switched back on, until it is asked again.
    usePermissions.subscribe((now, before) => {
      if (now.location === 'granted' && before.location === 'servicesOff' && isInFront())
        void attendRun()
    }),
    () => clearInterval(calendarTimer),
    () => links.remove(),
  ]
  // iOS also starts the screens in the background, for a fix, with nobody looking.
  if (isInFront()) catchUp()
  return () => stops.forEach((stop) => stop())
}
