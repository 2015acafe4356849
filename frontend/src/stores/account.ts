import { deleteAccount } from '../services/account/deleteAccount'
import { eraseGuestData } from '../services/account/guestData'
import { leaveAccount, leaveGuest, syncBeforeSignOut } from '../services/account/leaveAccount'
import { endAccount } from '../services/api/signedIn'
import {
  storedAccount,
  storedAccountNews,
  storedAsGuest,
  storedCodeRequest,
  storedFormerAccounts,
} from '../storage/device'
import { clearRun, useLiveRun } from './run/liveRun'
import { useOnboarding } from './profile'
import { useStoredValue } from './useStoredValue'

export const useAccount = () => useStoredValue(storedAccount)
export const useAccountNews = () => useStoredValue(storedAccountNews)
export const useFormerAccounts = () => useStoredValue(storedFormerAccounts)
export const useCodeRequest = () => useStoredValue(storedCodeRequest)
const useAsGuest = () => useStoredValue(storedAsGuest)

export const dismissAccountNews = () => storedAccountNews.write(null)

export function useStage(): 'welcome' | 'onboarding' | 'app' {
  const [account, asGuest, { step }] = [useAccount(), useAsGuest(), useOnboarding()]
  if (!account && !asGuest) return 'welcome'
  return step === 'done' ? 'app' : 'onboarding'
}

export function runAsGuest() {
  dismissAccountNews()
  storedAsGuest.write(true)
}

export const signOut = () => endAccount('signOut')

export const backToWelcome = () => (storedAccount.read() ? signOut() : storedAsGuest.write(false))

/** Null while a run still has to be saved or discarded. */
const dueEnding = () => (useLiveRun.getState().status ? null : storedAccount.read()?.ending)

function leaveIfDue() {
  const ending = dueEnding()
  try {
    if (ending) leaveAccount(ending)
  } catch {
    // The phone is full. The account stays marked, and is left at the next chance.
  }
}

let lastSync: Promise<void> | undefined

/** Leaves an account that is ending, as soon as that can lose nothing. */
export function settleAccount() {
  if (dueEnding() !== 'signOut') return leaveIfDue()
  lastSync ??= syncBeforeSignOut().then(() => {
    lastSync = undefined
    leaveIfDue()
  })
}

/** With an account this needs the server. It takes a run in progress too. */
export async function deleteMyData() {
  const hasAccount = Boolean(storedAccount.read())
  if (hasAccount) await deleteAccount()
  clearRun()
  if (!hasAccount) return leaveGuest()
  eraseGuestData()
  leaveAccount('deleted')
}
