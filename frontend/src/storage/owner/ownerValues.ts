import { BADGES } from '@relaxed/core/habits/badges'
import { earnedBadgesSchema } from '@relaxed/core/schemas/account'
import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import { valuesOn } from '../disk/storedValue'
import { NOT_BEGUN, onboardingSchema } from './onboarding'
import { openProfile, type Region } from './profile'

const badgeCodesSchema = () => z.array(z.enum(BADGES.map(({ code }) => code)))
const textsSchema = () => z.array(z.string())

/** The single values that each account, and the guest, has their own copy of. */
export function openOwnerValues(storage: () => JsonStore, region: Region) {
  const value = valuesOn(storage)
  const badges = value(
    'badges',
    () => earnedBadgesSchema,
    () => [],
  )
  const sentBadges = value('sentBadges', badgeCodesSchema, () => [])
  return {
    profile: openProfile(storage, region),
    onboarding: value(
      'onboarding',
      () => onboardingSchema,
      () => NOT_BEGUN,
    ),
    /**
     * The cards put away on Home: a thought by its name, easing in by the day before the break, and
     * the one after a tough run by `toughKey`.
     */
    dismissedThoughts: value('dismissedThoughts', textsSchema, () => []),

    badges,
    /** Earned on this phone, and not yet seen by the runner. */
    newBadges: value('newBadges', badgeCodesSchema, () => []),
    /** Those that the server has been told of. */
    sentBadges,
    hasUnsentBadges: () =>
      badges.read().some(({ badgeCode }) => !sentBadges.read().includes(badgeCode)),

    /** How far down the server's list of changes this phone has read. */
    cursor: value('cursor', z.int, () => 0),
    /** Whether it has ever read that list to the end. */
    restored: value('restored', z.boolean, () => false),
    /** A guest's runs that have yet to be compared with the account's. Until then they are not sent. */
    joiningRunIds: value('joiningRuns', textsSchema, () => []),

    /** Run summary starts at Shared. It stays on this phone, so no other begins to share unasked. */
    sharesNewRuns: value('sharesNewRuns', z.boolean, () => false),
    /** The ids of the challenges whose completion Home has told of. */
    toldCompletions: value('toldCompletions', textsSchema, () => []),
  }
}
