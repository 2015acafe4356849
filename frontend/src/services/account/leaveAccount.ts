import type { Units } from '@relaxed/core/units/units'
import { removeSharedFiles } from '../../device/files'
import {
  storedAccount,
  storedAccountNews,
  storedAsGuest,
  storedCodeRequest,
  type Account,
  type Ending,
} from '../../storage/device'
import { deviceStorage } from '../../storage/disk/openStorage'
import { clearGroupCache } from '../../storage/owner/groups'
import {
  hasNotesToSettle,
  hasUnsentRuns,
  removeBackedUpRuns,
} from '../../storage/runs/backedUpRuns'
import { hasUnsentBadges } from '../../storage/owner/badges'
import { moveRunsFrom } from '../../storage/runs/moveRuns'
import { eraseOwner } from '../../storage/owner/owner'
import { storedOnboarding } from '../../storage/owner/onboarding'
import { forgetPreferences } from '../../storage/owner/preferences'
import { storedProfile } from '../../storage/owner/profile'
import { allRunIds, readAllRuns, removeRuns } from '../../storage/runs/runs'
import { revokeSession } from '../api/authService'
import { eraseFormerAccount, rememberFormerAccount } from './formerAccounts'
import { eraseGuestData } from './guestData'
import { editProfile } from '../profile'
import { sync } from '../sync/queue'
import { readTokens, removeTokens } from '../api/tokens'

const LONGEST_SIGN_OUT_MS = 10_000

/** Sends what is waiting. A slow server only means that more of it stays on the phone. */
export function syncBeforeSignOut() {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_SIGN_OUT_MS)
    void sync().then(() => {
      clearTimeout(timer)
      resolve()
    })
  })
}

async function endSession() {
  const tokens = await readTokens().catch(() => null)
  await removeTokens()
  if (tokens) await revokeSession(tokens.refreshToken)
}

function goToWelcome() {
  removeSharedFiles()
  storedAsGuest.write(false)
  storedAccount.write(null)
  storedCodeRequest.write(null)
  // Otherwise the address would stay in the file.
  deviceStorage().wipe()
  // Offline, the server's session is left to expire: its tokens are gone from here either way.
  endSession().catch(() => {})
}

/** For a run that outlives its account. Of the profile, only the units go along. */
function carryOnAsGuest(units: Units) {
  goToWelcome()
  editProfile({ units })
  storedOnboarding.update((onboarding) => ({ ...onboarding, step: 'done' }))
  storedAsGuest.write(true)
  storedAccountNews.write('deletedRunKept')
}

const runsSavedSince = ({ unsentRunIds }: { unsentRunIds: string[] }) =>
  readAllRuns().flatMap(({ id, confirmed }) => (confirmed || unsentRunIds.includes(id) ? [] : id))

/** A run saved while the outcome of asking was unknown was never part of what was to be deleted. */
function eraseDeletedAccount(account: Account, hasRunToSave: boolean) {
  const { id, deletionAsked } = account
  const { units } = storedProfile.read()
  if (deletionAsked) eraseGuestData()
  const savedSince = deletionAsked ? runsSavedSince(deletionAsked) : []
  if (savedSince.length) {
    removeRuns(allRunIds().filter((runId) => !savedSince.includes(runId)))
    rememberFormerAccount(account)
    carryOnAsGuest(units)
    moveRunsFrom(id)
    return eraseFormerAccount(id)
  }
  eraseOwner(id)
  if (hasRunToSave) return carryOnAsGuest(units)
  forgetPreferences()
  goToWelcome()
  storedAccountNews.write('deleted')
}

const hasUnsentChanges = () => hasUnsentRuns() || hasUnsentBadges() || storedProfile.read().isUnsent

/** Whatever the server may lack waits on the phone for this account's return. */
export function leaveAccount(ending: Ending) {
  const account = storedAccount.read()
  if (!account) return
  if (ending === 'deleted') return eraseDeletedAccount(account, false)
  const isAllSent = ending === 'signOut' && !hasUnsentChanges()
  if (isAllSent && !hasNotesToSettle()) eraseOwner(account.id)
  else {
    if (ending === 'signOut') removeBackedUpRuns()
    clearGroupCache()
    rememberFormerAccount({ ...account, hasOnlyNotes: isAllSent })
  }
  goToWelcome()
  if (ending === 'expired') storedAccountNews.write('expired')
}

/** Before a run is saved: if the account was deleted meanwhile, the run goes to a guest. */
export function leaveDeletedAccount() {
  const account = storedAccount.read()
  if (account?.ending === 'deleted') eraseDeletedAccount(account, true)
}

export function leaveGuest() {
  eraseGuestData()
  forgetPreferences()
  goToWelcome()
  storedAccountNews.write('guestDeleted')
}
