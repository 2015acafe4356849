import type { Units } from '@relaxed/core/units/units'
import type { Account, Ending } from '../../storage/deviceValues'
import { forgetPhonePreferences } from '../../storage/migrations/phonePreferences'
import { clearGroupCache } from '../../storage/owner/groups'
import {
  hasNotesToSettle,
  hasUnsentRuns,
  removeBackedUpRuns,
} from '../../storage/runs/backedUpRuns'
import { moveRuns } from '../../storage/runs/moveRuns'
import { revokeSession } from '../api/authService'
import type { Owner, Services } from '../createServices'
import { editProfile } from '../profile'
import { eraseFormerAccount, rememberFormerAccount } from './formerAccounts'
import { eraseGuestData } from './guestData'

const LONGEST_SIGN_OUT_MS = 10_000

/** Sends what is waiting. A slow server only means that more of it stays on the phone. */
export function syncBeforeSignOut(owner: Owner) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_SIGN_OUT_MS)
    void owner.sync().then(() => {
      clearTimeout(timer)
      resolve()
    })
  })
}

async function endSession(services: Services) {
  const tokens = await services.tokens.read().catch(() => null)
  await services.tokens.remove()
  if (tokens) await revokeSession(services, tokens.refreshToken)
}

function goToWelcome(services: Services) {
  services.removeSharedFiles()
  services.device.asGuest.write(false)
  services.device.account.write(null)
  services.device.codeRequest.write(null)
  // Otherwise the address would stay in the file.
  services.disk.device().wipe()
  // Offline, the server's session is left to expire: its tokens are gone from here either way.
  endSession(services).catch(() => {})
}

/** For a run that outlives its account. Of the profile, only the units go along. */
function carryOnAsGuest(services: Services, units: Units) {
  goToWelcome(services)
  editProfile(services.owner(), { units })
  services.owner().onboarding.update((onboarding) => ({ ...onboarding, step: 'done' }))
  services.device.asGuest.write(true)
  services.device.accountNews.write('deletedRunKept')
}

const runsSavedSince = (owner: Owner, { unsentRunIds }: { unsentRunIds: string[] }) =>
  owner.runs
    .readAll()
    .flatMap(({ id, confirmed }) => (confirmed || unsentRunIds.includes(id) ? [] : id))

/** A run saved while the outcome of asking was unknown was never part of what was to be deleted. */
function eraseDeletedAccount(services: Services, account: Account, hasRunToSave: boolean) {
  const { id, deletionAsked } = account
  const owner = services.owner()
  const { units } = owner.profile.read()
  if (deletionAsked) eraseGuestData(services)
  const savedSince = deletionAsked ? runsSavedSince(owner, deletionAsked) : []
  if (savedSince.length) {
    owner.runs.remove(owner.runs.ids().filter((runId) => !savedSince.includes(runId)))
    rememberFormerAccount(services, account)
    carryOnAsGuest(services, units)
    moveRuns(services.dataOf(id), services.owner())
    return eraseFormerAccount(services, id)
  }
  services.eraseOwner(id)
  if (hasRunToSave) return carryOnAsGuest(services, units)
  forgetPhonePreferences(services)
  goToWelcome(services)
  services.device.accountNews.write('deleted')
}

const hasUnsentChanges = (owner: Owner) =>
  hasUnsentRuns(owner) || owner.hasUnsentBadges() || owner.profile.read().isUnsent

/** Whatever the server may lack waits on the phone for this account's return. */
export function leaveAccount(services: Services, ending: Ending) {
  const account = services.device.account.read()
  if (!account) return
  if (ending === 'deleted') return eraseDeletedAccount(services, account, false)
  const owner = services.owner()
  const isAllSent = ending === 'signOut' && !hasUnsentChanges(owner)
  if (isAllSent && !hasNotesToSettle(owner)) services.eraseOwner(account.id)
  else {
    if (ending === 'signOut') removeBackedUpRuns(owner)
    clearGroupCache(owner)
    rememberFormerAccount(services, { ...account, hasOnlyNotes: isAllSent })
  }
  goToWelcome(services)
  if (ending === 'expired') services.device.accountNews.write('expired')
}

/** Before a run is saved: if the account was deleted meanwhile, the run goes to a guest. */
export function leaveDeletedAccount(services: Services) {
  const account = services.device.account.read()
  if (account?.ending === 'deleted') eraseDeletedAccount(services, account, true)
}

export function leaveGuest(services: Services) {
  eraseGuestData(services)
  forgetPhonePreferences(services)
  goToWelcome(services)
  services.device.accountNews.write('guestDeleted')
}
