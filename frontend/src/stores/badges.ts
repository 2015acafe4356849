import { deservedBadges, missingBadges, type BadgeCode } from '@relaxed/core/badges'
import { create } from 'zustand'
import { badgesSlot } from '../storage/profile'
import { runIndexSlot } from '../storage/runs'
import { mirror } from './mirror'
import { refreshCalendar } from './today'

export const useEarnedBadges = mirror(badgesSlot)

/** Badges whose animation has yet to play. Kept in memory only, so that it plays once. */
export const useCelebration = create<{ codes: BadgeCode[] }>(() => ({ codes: [] }))

export const endCelebration = () =>
  useCelebration.setState(({ codes }) => ({ codes: codes.slice(1) }))

/** Adds the badges that the runs now deserve, and gives the new ones. None is ever taken away. */
export function awardBadges(): BadgeCode[] {
  const earnedAt = new Date().toISOString()
  const deserved = deservedBadges(runIndexSlot.read(), refreshCalendar())
  const fresh = missingBadges(
    badgesSlot.read(),
    deserved.map((badgeCode) => ({ badgeCode, earnedAt })),
  )
  if (fresh.length) badgesSlot.update((earned) => [...earned, ...fresh])
  return fresh.map(({ badgeCode }) => badgeCode)
}

export const celebrateNewBadges = () => useCelebration.setState({ codes: awardBadges() })
