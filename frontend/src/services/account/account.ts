import { CODE_LIFE_MS } from '@relaxed/core/schemas/account'
import {
  storedAccount,
  storedAccountNews,
  storedAsGuest,
  storedCodeRequest,
  storedFormerAccounts,
} from '../../storage/device'
import { guestOwner } from '../../storage/owner/owner'
import { storedOnboarding } from '../../storage/owner/onboarding'
import { requestCode, verifyCode, type SignIn } from '../api/authService'
import { checkDeletions, forgetFormerAccount } from './formerAccounts'
import { addGuestRuns, eraseGuestData } from './guestData'
import { sync } from '../sync/queue'
import { acceptProfile } from '../sync/syncProfile'
import { takeOverProfile, takeOverRuns } from './takeOver'
import { writeTokens } from '../api/tokens'

export async function sendCode(email: string) {
  // Noted first: the mail may arrive even if the reply does not.
  if (storedCodeRequest.read()?.email !== email)
    storedCodeRequest.write({ email, askedAt: Date.now(), isSent: false })
  await requestCode(email)
  storedCodeRequest.write({ email, askedAt: Date.now(), isSent: true })
}

export function isAwaitingCode(): boolean {
  const request = storedCodeRequest.read()
  return Boolean(request?.isSent && Date.now() - request.askedAt < CODE_LIFE_MS)
}

export const forgetCode = () => storedCodeRequest.write(null)

export async function checkCode(email: string, code: string): Promise<SignIn> {
  // First, so that the address cannot lead to a deleted account, on the server or in the files here.
  await checkDeletions()
  return verifyCode(email, code)
}

/** The same address under another id, yet never deleted: the server was restored from before it. */
const lostAccounts = ({ id, email }: { id: string; email: string }) =>
  storedFormerAccounts.read().filter((former) => former.email === email && former.id !== id)

export function recoverLostAccounts() {
  const account = storedAccount.read()
  for (const { id } of account ? lostAccounts(account) : []) {
    takeOverProfile(id)
    takeOverRuns(id, { makePrivate: false })
    forgetFormerAccount(id)
  }
}

/** Someone who has a profile is asked only for permissions, and not even that if this phone has. */
function skipOnboarding(hasAskedPermissions: boolean) {
  const step = hasAskedPermissions ? 'done' : 'permissionsOnly'
  if (storedOnboarding.read().step === 'startingPoint')
    storedOnboarding.update((onboarding) => ({ ...onboarding, step }))
}

/**
 * What was done here without an account moves into it, or is erased. If the phone fills up on the
 * way, this throws with the account entered, and the runs not yet moved are still the guest's.
 */
export async function enterAccount({ user, ...tokens }: SignIn, keepGuestData: boolean) {
  // A guest's profile that was not in use may be someone else's.
  const madeByGuest = storedAsGuest.read() && !user.onboarded
  const otherOwners = [guestOwner(), ...lostAccounts(user).map(({ id }) => id)]
  const hasAsked = otherOwners.some((owner) => storedOnboarding.readOf(owner).step === 'done')
  await writeTokens(tokens)
  // Before anything is stored, since a full phone needs the room.
  if (!keepGuestData) eraseGuestData()
  storedAccount.write({ id: user.id, email: user.email, ending: null, madeByGuest })
  void sync()
  forgetFormerAccount(user.id)
  forgetCode()
  storedAccountNews.write(null)

  acceptProfile(user)
  if (user.onboarded) skipOnboarding(hasAsked)
  recoverLostAccounts()
  addGuestRuns()
}
