import type { User } from '@relaxed/core/schemas/account'
import { fieldsIn, laterEdits, withEdits } from '@relaxed/core/sync/profileEdits'
import type { StoredProfile } from '../../storage/owner/profile'
import { getMe, patchMe } from '../api/meService'
import type { Owner } from '../createServices'
import { isRefusal } from './pushRuns'

/** What was edited later on this phone than on the server. Null if nothing was. */
function unsentEdits({ preferences, ...profile }: StoredProfile, user: User) {
  const edits = laterEdits(profile, user.editedAt)
  const chosen = laterEdits(preferences, user.preferences.editedAt)
  const isEmpty = !fieldsIn(edits).length && !fieldsIn(chosen).length
  return isEmpty ? null : { ...edits, preferences: chosen }
}

function profileOn(user: User, local: StoredProfile) {
  // One that has never been filled in holds only the server's defaults.
  if (!user.onboarded) return local
  const { units, weightKg, weightUnit = local.weightUnit, messageTime, editedAt } = user
  const displayName = user.hasName ? user.displayName : null
  const remote = { displayName, units, weightKg, weightUnit, messageTime, editedAt }
  return withEdits({ ...local, ...remote }, laterEdits(local, editedAt))
}

/** Takes in the server's profile, except for the fields that were edited later on this phone. */
export function acceptProfile(owner: Owner, user: User) {
  const local = owner.profile.read()
  const { preferences } = user
  const merged = {
    ...profileOn(user, local),
    preferences: withEdits(preferences, laterEdits(local.preferences, preferences.editedAt)),
    isUnsent: unsentEdits(local, user) !== null,
  }
  if (JSON.stringify(merged) !== JSON.stringify(local)) owner.profile.write(merged)
}

export async function syncProfile(owner: Owner) {
  let user = await getMe(owner)
  const unsent = unsentEdits(owner.profile.read(), user)
  try {
    if (unsent) user = await patchMe(owner, unsent)
  } catch (error) {
    // A profile that the server will not take must not hold up the runs.
    if (!isRefusal(error)) throw error
  }
  acceptProfile(owner, user)
}
