import { DEFAULT_NAME, type Profile } from '@relaxed/core/schemas/profile'
import { readWeightKg, weightIn } from '@relaxed/core/weight'
import { editProfile } from '../services/account'
import {
  onboardingSlot,
  profileSlot,
  weightUnitSlot,
  type Onboarding,
  type ProfileText,
} from '../storage/profile'
import { mirror } from './mirror'

export const useProfile = mirror(profileSlot)
export const useOnboarding = mirror(onboardingSlot)

export function updateOnboarding(changes: Partial<Onboarding>) {
  onboardingSlot.update((onboarding) => ({ ...onboarding, ...changes }))
}

export function profileTextOf({ displayName, units, weightKg }: Profile): ProfileText {
  const weightUnit = weightUnitSlot.read()
  const weight = weightKg === null ? '' : String(weightIn(weightUnit, weightKg))
  return { name: displayName === DEFAULT_NAME ? '' : displayName, units, weight, weightUnit }
}

export function saveProfileText({ name, units, weight, weightUnit }: ProfileText) {
  weightUnitSlot.write(weightUnit)
  editProfile({
    displayName: name.trim() || DEFAULT_NAME,
    units,
    weightKg: readWeightKg(weight, weightUnit),
  })
}

export const setMessageTime = (messageTime: string | null) => editProfile({ messageTime })
