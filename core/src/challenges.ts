import { addDays, instantAt } from './calendar'
import type { Effort } from './figures'
import type { Challenge, ChallengeDraft } from './schemas/group'
import type { Visibility } from './schemas/run'

type Metric = Challenge['metric']

// Totals are kept in whole millimetres, runs or seconds, so adding and taking away never drifts.
const PARTS_PER_UNIT: Record<Metric, number> = { distance: 1e6, runs: 1, minutes: 60 }

export function partsContributed(metric: Metric, { distanceM, activeSeconds }: Effort): number {
  return { distance: Math.round(distanceM * 1000), runs: 1, minutes: activeSeconds }[metric]
}

/** Kilometres, runs or minutes. */
export const totalOf = (metric: Metric, parts: number) => parts / PARTS_PER_UNIT[metric]

/** From `opensAt` up to but not including `closesAt`, in epoch milliseconds. */
export interface Period {
  opensAt: number
  closesAt: number
}

/** A challenge's dates are inclusive, in its creator's time zone. */
export function periodOf({
  startsOn,
  endsOn,
  timeZone,
}: Pick<ChallengeDraft, 'startsOn' | 'endsOn' | 'timeZone'>): Period {
  return {
    opensAt: instantAt(startsOn, '00:00', timeZone),
    closesAt: instantAt(addDays(endsOn, 1), '00:00', timeZone),
  }
}

export interface Membership {
  joinedAt: number
  leftAt: number | null
}

export interface SharedStart {
  startedAt: number
  visibility: Visibility
}

export function isSharedDuring(run: SharedStart, { joinedAt, leftAt }: Membership): boolean {
  return (
    run.visibility === 'groups' && run.startedAt >= joinedAt && run.startedAt < (leftAt ?? Infinity)
  )
}

export function countsToward(
  run: SharedStart,
  challenge: Period,
  memberships: readonly Membership[],
): boolean {
  const inDates = run.startedAt >= challenge.opensAt && run.startedAt < challenge.closesAt
  return inDates && memberships.some((membership) => isSharedDuring(run, membership))
}

/** Completed is final, even if the total later falls. */
export function challengeState(
  { opensAt, closesAt }: Period,
  completed: boolean,
  now: number,
): Challenge['state'] {
  if (completed) return 'completed'
  if (now >= closesAt) return 'ended'
  return now < opensAt ? 'upcoming' : 'active'
}
