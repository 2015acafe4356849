import { deleteAccount } from '../services/account/deleteAccount'
import { eraseGuestData } from '../services/account/guestData'
import { leaveAccount, leaveGuest, syncBeforeSignOut } from '../services/account/leaveAccount'
import { endAccount } from '../services/api/signedIn'
import { joinCalls } from '../services/joinCalls'
import { services } from '../services/phoneServices'
import { useOnboarding } from './profile'
import { clearRun, useLiveRun } from './run/liveRun'
import { useStoredValue } from './useStoredValue'

const { device } = services

export const useAccount = () => useStoredValue(device.account)
export const useAccountNews = () => useStoredValue(device.accountNews)
export const useFormerAccounts = () => useStoredValue(device.formerAccounts)
export const useCodeRequest = () => useStoredValue(device.codeRequest)
const useAsGuest = () => useStoredValue(device.asGuest)

export const dismissAccountNews = () => device.accountNews.write(null)

export function useStage(): 'welcome' | 'onboarding' | 'app' {
  const [account, asGuest, { step }] = [useAccount(), useAsGuest(), useOnboarding()]
  if (!account && !asGuest) return 'welcome'
  return step === 'done' ? 'app' : 'onboarding'
}

export function runAsGuest() {
  dismissAccountNews()
  device.asGuest.write(true)
}

export const signOut = () => endAccount(device, 'signOut')

export const backToWelcome = () => (device.account.read() ? signOut() : device.asGuest.write(false))

/** Null while a run still has to be saved or discarded. */
const dueEnding = () => (useLiveRun.getState().status ? null : device.account.read()?.ending)

function leaveIfDue() {
  const ending = dueEnding()
  try {
    if (ending) leaveAccount(services, ending)
  } catch {
    // The phone is full. The account stays marked, and is left at the next chance.
  }
}

const leaveAfterLastSync = joinCalls(() => syncBeforeSignOut(services.owner()).then(leaveIfDue))

/** Leaves an account that is ending, as soon as that can lose nothing. */
export function settleAccount() {
  if (dueEnding() === 'signOut') void leaveAfterLastSync()
  else leaveIfDue()
}

/** With an account this needs the server. It takes a run in progress too. */
export async function deleteMyData() {
  const hasAccount = Boolean(device.account.read())
  if (hasAccount) await deleteAccount(services)
  clearRun()
  if (!hasAccount) return leaveGuest(services)
  eraseGuestData(services)
  leaveAccount(services, 'deleted')
}
