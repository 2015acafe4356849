import { readTypedNumber } from './typedNumber'

export const WEIGHT_UNITS = ['kg', 'lb'] as const
export type WeightUnit = (typeof WEIGHT_UNITS)[number]

export const weightUnitForRegion = (region: string | null): WeightUnit =>
  region === 'US' ? 'lb' : 'kg'

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 }

/** Kilograms, unrounded so that pounds come back as typed. Null if blank, NaN if unreadable. */
export function readWeightKg(text: string, unit: WeightUnit): number | null {
  if (!text.trim()) return null
  const [, number = '', typedUnit] = /^(.*?)(?:(kg|lb)s?)?$/i.exec(text.trim()) ?? []
  const meant = WEIGHT_UNITS.find((name) => name === typedUnit?.toLowerCase()) ?? unit
  return readTypedNumber(number) * KG_PER_UNIT[meant]
}

export function weightIn(unit: WeightUnit, kg: number): number {
  return Math.round((kg / KG_PER_UNIT[unit]) * 100) / 100
}
