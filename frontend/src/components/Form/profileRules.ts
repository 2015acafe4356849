import { LIMITS } from '@relaxed/core/limits'
import { profileSchema } from '@relaxed/core/schemas/profile'
import { readWeightKg, weightIn } from '@relaxed/core/units/weight'
import { i18n } from '../../locales/i18n'
import type { ProfileText } from '../../stores/profile'
import { nameProblem } from './fieldRules'

function weightProblem({ weight, weightUnit: unit }: ProfileText) {
  if (profileSchema.shape.weightKg.safeParse(readWeightKg(weight, unit)).success) return undefined
  const [min, max] = [
    Math.ceil(weightIn(unit, LIMITS.minWeightKg)),
    Math.floor(weightIn(unit, LIMITS.maxWeightKg)),
  ]
  return i18n.t('profile.weight.invalid', { min, max, unit })
}

export function profileProblems({ value }: { value: ProfileText }) {
  const name = value.name.trim() ? nameProblem(value.name) : undefined
  const weight = weightProblem(value)
  return name || weight ? { fields: { name, weight } } : undefined
}
