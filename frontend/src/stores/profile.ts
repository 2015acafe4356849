import type { Profile } from '@relaxed/core/schemas/profile'
import { readWeightKg, weightIn } from '@relaxed/core/weight'
import { editProfile } from '../services/profile'
import { syncProfile } from '../services/sync/syncProfile'
import { storedOnboarding, type Onboarding, type ProfileText } from '../storage/onboarding'
import { storedProfile } from '../storage/profile'
import { useStoredValue } from './useStoredValue'

export const useProfile = () => useStoredValue(storedProfile)
export const useOnboarding = () => useStoredValue(storedOnboarding)

export function updateOnboarding(changes: Partial<Onboarding>) {
  storedOnboarding.update((onboarding) => ({ ...onboarding, ...changes }))
}

export function profileTextOf({ displayName, units, weightKg, weightUnit }: Profile): ProfileText {
  const weight = weightKg === null ? '' : String(weightIn(weightUnit, weightKg))
  return { name: displayName ?? '', units, weight, weightUnit }
}

function readProfileText({ name, units, weight, weightUnit }: ProfileText) {
  const weightKg = readWeightKg(weight, weightUnit)
  return { displayName: name.trim() || null, units, weightKg, weightUnit }
}

/** For a new profile, in which even a default that was left alone is a choice. */
export const saveProfileText = (typed: ProfileText) => editProfile(readProfileText(typed))

/** Saves the name or weight only if it was retyped, so another phone's edit of the other holds. */
export function saveRetypedText(typed: ProfileText) {
  const saved = profileTextOf(storedProfile.read())
  const { displayName, weightKg } = readProfileText(typed)
  editProfile({
    ...(typed.name !== saved.name && { displayName }),
    ...(typed.weight !== saved.weight && { weightKg }),
  })
}

/** Resolves once the server has the name, so that a group never sees its owner without one. */
export async function saveName(name: string) {
  editProfile({ displayName: name.trim() })
  await syncProfile()
}
