const DEFAULT_WEIGHT_KG = 70
export const MIN_RUN_SECONDS = 60
export const MIN_RUN_M = 50
export const MIN_PACE_DISTANCE_M = 100
/** Slower than a slow walk. */
const DOUBTFUL_SEC_PER_KM = 20 * 60
/** Between points further apart than this, nothing shows that the runner was on the way. */
const UNSEEN_MS = 60_000

export interface Effort {
  activeSeconds: number
  distanceM: number
}

/** Null under 100 m, where a pace would be mostly noise. */
export function averagePaceSecPerKm({ activeSeconds, distanceM }: Effort): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : activeSeconds / (distanceM / 1000)
}

/** Also null if it is slower than a walk because most of the time has no route to go with it. */
export function believablePace(effort: Effort, points: () => readonly { t: number }[]) {
  const pace = averagePaceSecPerKm(effort)
  if (pace === null || pace < DOUBTFUL_SEC_PER_KM) return pace
  const seenMs = points().reduce((sum, { t }, i, all) => {
    const ms = t - (all[i - 1]?.t ?? t)
    return ms > UNSEEN_MS ? sum : sum + ms
  }, 0)
  return seenMs / 1000 < effort.activeSeconds / 2 ? null : pace
}

export function estimateCalories(distanceM: number, weightKg: number | null): number {
  return Math.round(((weightKg ?? DEFAULT_WEIGHT_KG) * distanceM) / 1000)
}

export function isLongEnough({ activeSeconds, distanceM }: Effort): boolean {
  return activeSeconds >= MIN_RUN_SECONDS && distanceM >= MIN_RUN_M
}
