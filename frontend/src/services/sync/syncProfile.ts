import { missingBadges } from '@relaxed/core/badges'
import { fieldsIn, laterEdits, withEdits } from '@relaxed/core/profileEdits'
import type { User } from '@relaxed/core/schemas/account'
import { storedBadges } from '../../storage/badges'
import { storedProfile, writeProfile } from '../../storage/profile'
import { getMe, patchMe, putBadges } from '../meService'
import { isRefusal } from './pushRuns'

/** Takes in the server's profile, except for the fields that were edited later on this phone. */
export function acceptProfile(user: User) {
  // One that has never been filled in holds only the server's defaults.
  if (!user.onboarded) return
  const local = storedProfile.read()
  const { units, weightKg, weightUnit = local.weightUnit, messageTime, editedAt } = user
  const displayName = user.hasName ? user.displayName : null
  const remote = { displayName, units, weightKg, weightUnit, messageTime, editedAt }
  const unsent = laterEdits(local, editedAt)
  const merged = withEdits({ ...local, ...remote, isUnsent: fieldsIn(unsent).length > 0 }, unsent)
  if (JSON.stringify(merged) !== JSON.stringify(local)) writeProfile(merged)
}

export async function syncProfile() {
  let user = await getMe()
  const unsent = laterEdits(storedProfile.read(), user.editedAt)
  try {
    if (fieldsIn(unsent).length) user = await patchMe(unsent)
  } catch (error) {
    // A profile that the server will not take must not hold up the runs.
    if (!isRefusal(error)) throw error
  }
  acceptProfile(user)
}

export async function syncBadges() {
  const { badges } = await putBadges(storedBadges.read())
  const earnedMeanwhile = missingBadges(badges, storedBadges.read())
  storedBadges.write([...badges, ...earnedMeanwhile])
}
