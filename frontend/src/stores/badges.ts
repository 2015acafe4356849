import { deservedBadges, missingBadges, type BadgeCode } from '@relaxed/core/badges'
import { create } from 'zustand'
import { storedBadges } from '../storage/profile'
import { storedRunIndex } from '../storage/runs'
import { useStoredValue } from './useStoredValue'
import { refreshCalendar } from './today'

export const useEarnedBadges = () => useStoredValue(storedBadges)

/** Badges whose animation has yet to play. Kept in memory only, so that it plays once. */
export const useCelebration = create<{ codes: BadgeCode[] }>(() => ({ codes: [] }))

export const endCelebration = () =>
  useCelebration.setState(({ codes }) => ({ codes: codes.slice(1) }))

/** Adds the badges that the runs now deserve, and gives the new ones. None is ever taken away. */
export function awardBadges(): BadgeCode[] {
  const earnedAt = new Date().toISOString()
  const deserved = deservedBadges(storedRunIndex.read(), refreshCalendar())
  const fresh = missingBadges(
    storedBadges.read(),
    deserved.map((badgeCode) => ({ badgeCode, earnedAt })),
  )
  if (fresh.length) storedBadges.update((earned) => [...earned, ...fresh])
  return fresh.map(({ badgeCode }) => badgeCode)
}

export const celebrateNewBadges = () => useCelebration.setState({ codes: awardBadges() })
