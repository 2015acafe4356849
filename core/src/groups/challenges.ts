import { addDays, dayIn, instantAt, type Day } from '../calendar'
import type { Effort } from '../track/figures'
import type { Challenge, ChallengeDraft, Group } from '../schemas/group'
import type { Visibility } from '../schemas/run'

type Metric = Challenge['metric']

// Totals are kept in whole millimetres, runs or seconds, so adding and taking away never drifts.
const PARTS_PER_UNIT: Record<Metric, number> = { distance: 1e6, runs: 1, minutes: 60 }

export function partsContributed(metric: Metric, { distanceM, activeSeconds }: Effort): number {
  return { distance: Math.round(distanceM * 1000), runs: 1, minutes: activeSeconds }[metric]
}

/** Kilometres, runs or minutes. */
export const totalOf = (metric: Metric, parts: number) => parts / PARTS_PER_UNIT[metric]

/** To the nearest tenth of a distance or whole run or minute, but never the target before it is reached. */
export function roundTotal(metric: Metric, total: number, target: number): number {
  const steps = metric === 'distance' ? 10 : 1
  const nearest = Math.round(total * steps)
  const flatters = total < target && nearest / steps >= target
  return (flatters ? nearest - 1 : nearest) / steps
}

/** From `opensAt` up to but not including `closesAt`, in epoch milliseconds. */
export interface Period {
  opensAt: number
  closesAt: number
}

const isInPeriod = (instant: number, { opensAt, closesAt }: Period) =>
  instant >= opensAt && instant < closesAt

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

const SLOWEST_CLOCK_MS = 15 * 60_000

/**
 * Runs are dated by the phone, so a membership starts by the phone's clock too if that is a little
 * slow. It never overlaps an earlier one, or a run would count twice.
 */
export function membershipStart(now: number, phoneTime: number, lastLeftAt: number): number {
  return Math.min(now, Math.max(phoneTime, now - SLOWEST_CLOCK_MS, lastLeftAt))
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
  return (
    isInPeriod(run.startedAt, challenge) &&
    memberships.some((membership) => isSharedDuring(run, membership))
  )
}

type Closing = Period & Pick<ChallengeDraft, 'endsOn' | 'timeZone'>

/** The day on which the creator ended it, if they did. Left alone, it closes after its last day. */
export function endedEarlyOn({ closesAt, endsOn, timeZone }: Closing): Day | undefined {
  const day = dayIn(closesAt, timeZone)
  return day <= endsOn ? day : undefined
}

/** Completed is final, even if the total later falls. So is an early end, even if it rises. */
export function isCompleted(
  challenge: Closing & Pick<ChallengeDraft, 'metric' | 'target'>,
  wasCompleted: boolean,
  parts: number,
): boolean {
  const reached = totalOf(challenge.metric, parts) >= challenge.target
  return wasCompleted || (reached && !endedEarlyOn(challenge))
}

export function challengeState(
  { opensAt, closesAt }: Period,
  completed: boolean,
  now: number,
): Challenge['state'] {
  if (completed) return 'completed'
  if (now >= closesAt) return 'ended'
  return now < opensAt ? 'upcoming' : 'active'
}

export const isOpen = ({ state }: Pick<Challenge, 'state'>) =>
  state === 'active' || state === 'upcoming'

/** For this long, a completed challenge is listed with the open ones. */
export const DAYS_COMPLETION_IS_RECENT = 14

export const isRecentlyCompleted = ({ completedOn }: Challenge, today: Day) =>
  completedOn !== undefined && today <= addDays(completedOn, DAYS_COMPLETION_IS_RECENT)

/**
 * The open challenges, those completed lately, and the last to complete and to end, however long
 * ago. The closed ones must be given latest first.
 */
export function challengesInView(challenges: readonly Challenge[], today: Day): Challenge[] {
  const isLatest = (challenge: Challenge) =>
    challenges.find(({ state }) => state === challenge.state) === challenge
  const closed = challenges.filter((challenge) => !isOpen(challenge))
  return [
    ...challenges.filter(isOpen),
    ...closed.filter((challenge) => isRecentlyCompleted(challenge, today) || isLatest(challenge)),
  ]
}

/** Which of a runner's groups would see a run once shared, and which open challenges it would add to. */
export function sharingEffect(groups: readonly Group[], startedAt: number) {
  const run = { startedAt, visibility: 'groups' } as const
  const isDuring = ({ joinedAt, leftAt }: { joinedAt: string; leftAt?: string }) =>
    isSharedDuring(run, {
      joinedAt: Date.parse(joinedAt),
      leftAt: leftAt ? Date.parse(leftAt) : null,
    })
  const counting = groups.filter((group) => [group, ...group.earlierMemberships].some(isDuring))
  return {
    inAnyGroup: groups.length > 0,
    wasMember: counting.length > 0,
    groups: groups.filter(isDuring).map(({ name }) => name),
    challenges: counting
      .flatMap(({ challenges }) => challenges)
      .filter((challenge) => isOpen(challenge) && isInPeriod(startedAt, periodOf(challenge)))
      .map(({ title }) => title),
  }
}
