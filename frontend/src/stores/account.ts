import { create } from 'zustand'
import { enterAccount, leaveOwner } from '../services/account'
import { requestCode, verifyCode, type SignIn } from '../services/authService'
import { failedWith } from '../services/client'
import { requestDeletion } from '../services/meService'
import { endAccount } from '../services/signedIn'
import { storedAccount, storedAsGuest, type Account } from '../storage/device'
import { storedRunIndex } from '../storage/runs'
import { clearRun, useLiveRun } from './liveRun'
import { useStoredValue } from './useStoredValue'
import { useOnboarding } from './profile'

export const useAccount = () => useStoredValue(storedAccount)
const useAsGuest = () => useStoredValue(storedAsGuest)

interface SignInState {
  email: string
  /** A checked code, waiting for the answer on whether to keep this phone's runs. */
  verified: SignIn | null
  /** Why the last account was left, for Welcome to explain. */
  ended: Account['ending']
}

export const useSignIn = create<SignInState>(() => ({ email: '', verified: null, ended: null }))

export function useStage(): 'welcome' | 'onboarding' | 'app' {
  const [account, asGuest, { step }] = [useAccount(), useAsGuest(), useOnboarding()]
  if (!account && !asGuest) return 'welcome'
  return step === 'done' ? 'app' : 'onboarding'
}

export const runAsGuest = () => storedAsGuest.write(true)

export async function sendCode(email: string) {
  await requestCode(email)
  useSignIn.setState({ email, verified: null, ended: null })
}

export async function completeSignIn(verified: SignIn, keepGuestData: boolean) {
  await enterAccount(verified, keepGuestData)
  useSignIn.setState({ email: '', verified: null })
}

export async function submitCode(code: string) {
  const verified = await verifyCode(useSignIn.getState().email, code)
  if (storedRunIndex.read().length) useSignIn.setState({ verified })
  else await completeSignIn(verified, storedAsGuest.read())
}

export const signOut = () => endAccount('signOut')

/** Leaves an account that is ending, unless a run still has to be saved or discarded. */
export function settleAccount() {
  const ended = storedAccount.read()?.ending
  if (!ended || useLiveRun.getState().status) return
  useSignIn.setState({ ended })
  leaveOwner(ended === 'deleted')
}

/** With an account this needs the server, and deletes nothing if the call fails. */
export async function deleteMyData() {
  const hadAccount = Boolean(storedAccount.read())
  if (hadAccount)
    await requestDeletion().catch((error: unknown) => {
      if (!failedWith(error, 'account_deleted')) throw error
    })
  clearRun()
  if (!hadAccount) return leaveOwner(true)
  endAccount('deleted')
}

export const backToWelcome = () => (storedAccount.read() ? signOut() : storedAsGuest.write(false))
