import { CODE_LIFE_MS } from '@relaxed/core/schemas/account'
import { requestCode, verifyCode, type Verified } from '../api/authService'
import type { Owner, Services } from '../createServices'
import { acceptProfile } from '../sync/syncProfile'
import { checkDeletions, forgetFormerAccount } from './formerAccounts'
import { addGuestRuns, eraseGuestData } from './guestData'
import { takeOverProfile, takeOverRuns } from './takeOver'

export async function sendCode(services: Services, email: string) {
  const { codeRequest } = services.device
  // Noted first: the mail may arrive even if the reply does not.
  if (codeRequest.read()?.email !== email)
    codeRequest.write({ email, askedAt: Date.now(), isSent: false })
  await requestCode(services, email)
  codeRequest.write({ email, askedAt: Date.now(), isSent: true })
}

export function isAwaitingCode(services: Services): boolean {
  const request = services.device.codeRequest.read()
  return Boolean(request?.isSent && Date.now() - request.askedAt < CODE_LIFE_MS)
}

export const forgetCode = (services: Services) => services.device.codeRequest.write(null)

export async function checkCode(
  services: Services,
  email: string,
  code: string,
): Promise<Verified> {
  // First, so that the address cannot lead to a deleted account, on the server or in the files here.
  await checkDeletions(services)
  return verifyCode(services, email, code)
}

/** The same address under another id, yet never deleted: the server was restored from before it. */
const lostAccounts = ({ device }: Services, { id, email }: { id: string; email: string }) =>
  device.formerAccounts.read().filter((former) => former.email === email && former.id !== id)

export function recoverLostAccounts(services: Services) {
  const account = services.device.account.read()
  for (const { id } of account ? lostAccounts(services, account) : []) {
    const lost = services.dataOf(id)
    takeOverProfile(services, lost)
    takeOverRuns(services, lost, { makePrivate: false })
    forgetFormerAccount(services, id)
  }
}

/** Someone who has a profile is asked only for permissions, and not even that if this phone has. */
function skipOnboarding(owner: Owner, hasAskedPermissions: boolean) {
  const step = hasAskedPermissions ? 'done' : 'permissionsOnly'
  if (owner.onboarding.read().step === 'startingPoint')
    owner.onboarding.update((onboarding) => ({ ...onboarding, step }))
}

/**
 * What was done here without an account moves into it, or is erased. If the phone fills up on the
 * way, this throws with the account entered, and the runs not yet moved are still the guest's.
 */
export async function enterAccount(
  services: Services,
  { user, ...tokens }: Verified,
  keepGuestData: boolean,
) {
  // A guest's profile that was not in use may be someone else's.
  const madeByGuest = services.device.asGuest.read() && !user.onboarded
  const lost = lostAccounts(services, user).map(({ id }) => services.dataOf(id))
  const hasAsked = [services.guest(), ...lost].some(
    (data) => data.onboarding.read().step === 'done',
  )
  await services.tokens.write(tokens)
  // Before anything is stored, since a full phone needs the room.
  if (!keepGuestData) eraseGuestData(services)
  services.device.account.write({ id: user.id, email: user.email, ending: null, madeByGuest })
  const owner = services.owner()
  void owner.sync()
  forgetFormerAccount(services, user.id)
  forgetCode(services)
  services.device.accountNews.write(null)

  acceptProfile(owner, user)
  if (user.onboarded) skipOnboarding(owner, hasAsked)
  recoverLostAccounts(services)
  addGuestRuns(services)
}
