import { missingBadges } from '@relaxed/core/badges'
import { profileSchema, type Profile } from '@relaxed/core/schemas/profile'
import { removeSharedFiles } from '../device/files'
import { accountSlot, asGuestSlot } from '../storage/device'
import { setErrand } from '../storage/outbox'
import { currentOwner, eraseOwner, guestOwner } from '../storage/owner'
import {
  badgesSlot,
  onboardingSlot,
  profileEditsSlot,
  profileSlot,
  weightUnitSlot,
} from '../storage/profile'
import { readAllRuns, readPoints, readRun, writePoints, writeRuns } from '../storage/runs'
import { revokeSession, type SignIn } from './authService'
import { sync } from './sync/queue'
import { readTokens, removeTokens, writeTokens } from './tokens'

export function editProfile(changes: Partial<Profile>) {
  if (accountSlot.read()) profileEditsSlot.update((edits) => ({ ...edits, ...changes }))
  profileSlot.update((profile) => ({ ...profile, ...changes }))
  void sync()
}

/** The guest's copy is erased only once all of it has been written to the account. */
function adoptGuestRuns() {
  const runs = readAllRuns(guestOwner()).filter(({ id }) => !readRun(id))
  for (const { id } of runs) writePoints(id, readPoints(id, guestOwner()) ?? [])
  setErrand(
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
    profile: profileSlot.read(),
    onboarding: onboardingSlot.read(),
    badges: badgesSlot.read(),
    weightUnit: weightUnitSlot.read(),
  }
  const guestWasReady = guest.onboarding.step === 'done'
  await writeTokens(tokens)
  accountSlot.write({ id: user.id, email: user.email, ending: null })

  const isNewHere = onboardingSlot.read().step === 'startingPoint'
  if (isNewHere && user.onboarded) {
    profileSlot.write(profileSchema.parse(user))
    onboardingSlot.update((onboarding) => ({
      ...onboarding,
      step: guestWasReady ? 'done' : 'permissionsOnly',
    }))
  } else if (isNewHere && guestWasReady && keepGuestData) {
    onboardingSlot.write(guest.onboarding)
    weightUnitSlot.write(guest.weightUnit)
    editProfile(guest.profile)
  }
  if (keepGuestData) {
    badgesSlot.update((own) => [...own, ...missingBadges(own, guest.badges)])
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
  asGuestSlot.write(false)
  accountSlot.write(null)
  // Offline, the server's session is left to expire: its tokens are gone from here either way.
  dropSession().catch(() => {})
}
