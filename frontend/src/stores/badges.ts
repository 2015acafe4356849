import { useEffect, useState } from 'react'
import * as badges from '../services/badges'
import { forOwner, useOwner } from './owner'
import { useStoredValue } from './useStoredValue'

export const useEarnedBadges = () => useStoredValue(useOwner().badges)

/** Badges earned on this phone that the runner has yet to see. */
export const useNewBadges = () => useStoredValue(useOwner().newBadges)

export const markBadgesSeen = forOwner(badges.markBadgesSeen)

/** The new badges that the last Save earned. Only the first screen to ask gets them. */
export function useBadgesOfSave() {
  const saved = useOwner().badgesToAnnounce.save
  const [codes] = useState(() => [...saved])
  useEffect(() => void saved.splice(0), [saved])
  return useNewBadges().filter((code) => codes.includes(code))
}
