import { missingBadges } from '@relaxed/core/badges'
import { profileSchema } from '@relaxed/core/schemas/profile'
import { removeSharedFiles } from '../device/files'
import { storedAccount, storedAsGuest } from '../storage/device'
import { setPendingChange } from '../storage/outbox'
import { currentOwner, eraseOwner, guestOwner } from '../storage/owner'
import { storedBadges, storedOnboarding, storedProfile } from '../storage/profile'
import { readAllRuns, readPoints, readRun, writePoints, writeRuns } from '../storage/runs'
import { revokeSession, type SignIn } from './authService'
import { editProfile } from './profile'
import { sync } from './sync/queue'
import { acceptProfile } from './sync/syncProfile'
import { readTokens, removeTokens, writeTokens } from './tokens'

export { editProfile }

/** The guest's copy is erased only once all of it has been written to the account. */
function adoptGuestRuns() {
  const runs = readAllRuns(guestOwner()).filter(({ id }) => !readRun(id))
  for (const { id } of runs) writePoints(id, readPoints(id, guestOwner()) ?? [])
  setPendingChange(
    runs.map(({ id }) => id),
    'put',
  )
  // A run is shared only by someone who can see which groups it would go to.
  writeRuns(runs.map((run) => ({ ...run, visibility: 'private' })))
  eraseOwner(guestOwner())
}

/** With `keepGuestData`, what was done here without an account moves into it. */
export async function enterAccount({ user, ...tokens }: SignIn, keepGuestData: boolean) {
  const guest = {
    profile: storedProfile.read(),
    onboarding: storedOnboarding.read(),
    badges: storedBadges.read(),
  }
  const guestWasReady = guest.onboarding.step === 'done'
  await writeTokens(tokens)
  storedAccount.write({ id: user.id, email: user.email, ending: null })

  const isNewHere = storedOnboarding.read().step === 'startingPoint'
  if (isNewHere && user.onboarded) {
    acceptProfile(user)
    storedOnboarding.update((onboarding) => ({
      ...onboarding,
      step: guestWasReady ? 'done' : 'permissionsOnly',
    }))
  } else if (isNewHere && guestWasReady && keepGuestData) {
    storedOnboarding.write(guest.onboarding)
    editProfile(profileSchema.parse(guest.profile))
  }
  if (keepGuestData) {
    storedBadges.update((own) => [...own, ...missingBadges(own, guest.badges)])
    adoptGuestRuns()
  }
  void sync()
}

async function dropSession() {
  const tokens = await readTokens().catch(() => null)
  await removeTokens()
  if (tokens) await revokeSession(tokens.refreshToken)
}

/** Back to Welcome. Without `erase`, the owner's runs wait on the phone for their return. */
export function leaveOwner(erase: boolean) {
  if (erase) eraseOwner(currentOwner())
  removeSharedFiles()
  storedAsGuest.write(false)
  storedAccount.write(null)
  // Offline, the server's session is left to expire: its tokens are gone from here either way.
  dropSession().catch(() => {})
}
