import { deservedBadges, missingBadges, type BadgeCode } from '@relaxed/core/habits/badges'
import { useEffect, useState } from 'react'
import { onLibraryChange, type LibraryChange } from '../services/runs/runLibrary'
import { onSynced, sync } from '../services/sync/queue'
import { storedBadges, storedNewBadges } from '../storage/owner/badges'
import { ifThereIsRoom } from '../storage/disk/ifThereIsRoom'
import { storedJoiningRunIds } from '../storage/owner/joiningRuns'
import { createOwnerCache } from '../storage/owner/owner'
import { storedRunIndex } from '../storage/runs/runs'
import { refreshCalendar } from './today'
import { useStoredValue } from './useStoredValue'

export const useEarnedBadges = () => useStoredValue(storedBadges)

/** Badges earned on this phone that the runner has yet to see. */
export const useNewBadges = () => useStoredValue(storedNewBadges)

export const markBadgesSeen = (codes: readonly BadgeCode[]) =>
  ifThereIsRoom(() => storedNewBadges.update((all) => all.filter((code) => !codes.includes(code))))

const savedBadges = createOwnerCache((): BadgeCode[] => [])

/** The new badges that the last Save earned. Only the first screen to ask gets them. */
export function useBadgesOfSave() {
  const [codes] = useState(() => [...savedBadges()])
  useEffect(() => void savedBadges().splice(0), [])
  return useNewBadges().filter((code) => codes.includes(code))
}

const importedBadges = createOwnerCache((): BadgeCode[] => [])

/** The badges that imports have earned since this was last asked. */
export const takeImportedBadges = () => importedBadges().splice(0)

/** Adds the badges that the runs now deserve, and gives the new ones. None is ever taken away. */
function awardBadges(): BadgeCode[] {
  const earnedAt = new Date().toISOString()
  // A guest's run may prove to be one that the account has, and must not count twice.
  const joining = new Set(storedJoiningRunIds.read())
  const runs = storedRunIndex.read().filter(({ id }) => !joining.has(id))
  const deserved = deservedBadges(runs, refreshCalendar())
  const fresh = missingBadges(
    storedBadges.read(),
    deserved.map((badgeCode) => ({ badgeCode, earnedAt })),
  )
  if (fresh.length) storedBadges.update((earned) => [...earned, ...fresh])
  return fresh.map(({ badgeCode }) => badgeCode)
}

function awardAfter(cause: LibraryChange | 'sync' | 'launch') {
  // Without room, they are awarded after the next change.
  ifThereIsRoom(() => {
    const fresh = awardBadges()
    if (fresh.length && cause === 'sync') void sync()
    if (!fresh.length || (cause !== 'save' && cause !== 'import')) return
    const toAnnounce = cause === 'import' ? importedBadges() : savedBadges()
    toAnnounce.push(...fresh)
    storedNewBadges.update((unseen) => [...unseen, ...fresh])
  })
}

/** The one place where badges are awarded. Gives the ways to stop. */
export function connectBadges() {
  // A new release may have badges that earlier runs already deserve.
  awardAfter('launch')
  return [
    onLibraryChange(awardAfter),
    // Runs from two phones may together deserve a badge that neither did.
    onSynced(() => awardAfter('sync')),
  ]
}
