import { DEFAULT_NAME, type Profile } from '@relaxed/core/schemas/profile'
import { readWeightKg, weightIn } from '@relaxed/core/weight'
import { editProfile } from '../services/account'
import {
  storedOnboarding,
  storedProfile,
  storedWeightUnit,
  type Onboarding,
  type ProfileText,
} from '../storage/profile'
import { useStoredValue } from './useStoredValue'

export const useProfile = () => useStoredValue(storedProfile)
export const useOnboarding = () => useStoredValue(storedOnboarding)

export function updateOnboarding(changes: Partial<Onboarding>) {
  storedOnboarding.update((onboarding) => ({ ...onboarding, ...changes }))
}

export function profileTextOf({ displayName, units, weightKg }: Profile): ProfileText {
  const weightUnit = storedWeightUnit.read()
  const weight = weightKg === null ? '' : String(weightIn(weightUnit, weightKg))
  return { name: displayName === DEFAULT_NAME ? '' : displayName, units, weight, weightUnit }
}

export function saveProfileText({ name, units, weight, weightUnit }: ProfileText) {
  storedWeightUnit.write(weightUnit)
  editProfile({
    displayName: name.trim() || DEFAULT_NAME,
    units,
    weightKg: readWeightKg(weight, weightUnit),
  })
}

export const setMessageTime = (messageTime: string | null) => editProfile({ messageTime })
