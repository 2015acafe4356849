import type { Profile } from '@relaxed/core/schemas/profile'
import { readWeightKg } from '@relaxed/core/units/weight'
import { formatWeight } from '../locales/format'
import { services } from '../services/phoneServices'
import * as profileService from '../services/profile'
import { syncProfile } from '../services/sync/syncProfile'
import type { Onboarding, ProfileText } from '../storage/owner/onboarding'
import { forOwner, useOwner } from './owner'
import { useStoredValue } from './useStoredValue'

export { STARTING_POINTS, type ProfileText, type StartingPoint } from '../storage/owner/onboarding'

export const useProfile = () => useStoredValue(useOwner().profile)
export const useOnboarding = () => useStoredValue(useOwner().onboarding)

export const editProfile = forOwner(profileService.editProfile)

export function updateOnboarding(changes: Partial<Onboarding>) {
  services.owner().onboarding.update((onboarding) => ({ ...onboarding, ...changes }))
}

export function profileTextOf({ displayName, units, weightKg, weightUnit }: Profile): ProfileText {
  const weight = weightKg === null ? '' : formatWeight(weightUnit, weightKg)
  return { name: displayName ?? '', units, weight, weightUnit }
}

function readProfileText({ name, units, weight, weightUnit }: ProfileText) {
  const weightKg = readWeightKg(weight, weightUnit)
  return { displayName: name.trim() || null, units, weightKg, weightUnit }
}

/** What was changed in a form that opened as `shown`. A weight goes with its unit. */
export function changesTo(shown: ProfileText, typed: ProfileText): Partial<ProfileText> {
  const { name, units, weight, weightUnit } = typed
  return {
    ...(name !== shown.name && { name }),
    ...(units !== shown.units && { units }),
    ...(weightUnit !== shown.weightUnit && { weightUnit }),
    ...(weight !== shown.weight && { weight, weightUnit }),
  }
}

/** Saves only what was changed, so that another phone's edit of the rest holds. */
export function saveRetypedText(
  typed: ProfileText,
  shown = profileTextOf(services.owner().profile.read()),
) {
  const changed = changesTo(shown, typed)
  const { displayName, units, weightKg, weightUnit } = readProfileText(typed)
  editProfile({
    ...('name' in changed && { displayName }),
    ...('units' in changed && { units }),
    ...('weight' in changed && { weightKg }),
    ...('weightUnit' in changed && { weightUnit }),
  })
}

/** For a new profile, in which the defaults that were left alone are kept too. */
export function saveProfileText(typed: ProfileText, shown: ProfileText) {
  saveRetypedText(typed, shown)
  profileService.keepDefaults(services.owner(), readProfileText(typed))
}

/** Resolves once the server has the name, so that a group never sees its owner without one. */
export async function saveName(name: string) {
  editProfile({ displayName: name.trim() })
  await syncProfile(services.owner())
}
