export const DEFAULT_WEIGHT_KG = 70
export const MIN_RUN_SECONDS = 60
export const MIN_RUN_M = 50
const MIN_PACE_DISTANCE_M = 100

export interface Effort {
  activeSeconds: number
  distanceM: number
}

/** Null under 100 m, where a pace would be mostly noise. */
export function averagePaceSecPerKm({ activeSeconds, distanceM }: Effort): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : activeSeconds / (distanceM / 1000)
}

export function estimateCalories(distanceM: number, weightKg: number | null): number {
  return Math.round(((weightKg ?? DEFAULT_WEIGHT_KG) * distanceM) / 1000)
}

export function isLongEnough({ activeSeconds, distanceM }: Effort): boolean {
  return activeSeconds >= MIN_RUN_SECONDS && distanceM >= MIN_RUN_M
}
