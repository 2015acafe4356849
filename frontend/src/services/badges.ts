import type { Day } from '@relaxed/core/calendar'
import { deservedBadges, missingBadges, type BadgeCode } from '@relaxed/core/habits/badges'
import { ifThereIsRoom } from '../storage/disk/ifThereIsRoom'
import type { Owner, Services } from './createServices'
import type { LibraryChange } from './runs/runLibrary'

export const markBadgesSeen = ({ newBadges }: Owner, codes: readonly BadgeCode[]) =>
  ifThereIsRoom(() => newBadges.update((all) => all.filter((code) => !codes.includes(code))))

/** The badges that imports have earned since this was last asked. */
export const takeImportedBadges = (owner: Owner) => owner.badgesToAnnounce.import.splice(0)

/** Adds the badges that the runs now deserve, and gives the new ones. None is ever taken away. */
function awardBadges({ badges, joiningRunIds, runs }: Owner, today: Day): BadgeCode[] {
  const earnedAt = new Date().toISOString()
  // A guest's run may prove to be one that the account has, and must not count twice.
  const joining = new Set(joiningRunIds.read())
  const counted = runs.newestFirst().filter(({ id }) => !joining.has(id))
  const fresh = missingBadges(
    badges.read(),
    deservedBadges(counted, today).map((badgeCode) => ({ badgeCode, earnedAt })),
  )
  if (fresh.length) badges.update((earned) => [...earned, ...fresh])
  return fresh.map(({ badgeCode }) => badgeCode)
}

/** The one place where badges are awarded. Gives the ways to stop. */
export function connectBadges(services: Services, today: () => Day) {
  function awardAfter(cause: LibraryChange | 'sync' | 'launch') {
    const owner = services.owner()
    // Without room, they are awarded after the next change.
    ifThereIsRoom(() => {
      const fresh = awardBadges(owner, today())
      if (fresh.length && cause === 'sync') void owner.sync()
      if (!fresh.length || (cause !== 'save' && cause !== 'import')) return
      owner.badgesToAnnounce[cause].push(...fresh)
      owner.newBadges.update((unseen) => [...unseen, ...fresh])
    })
  }

  // A new release may have badges that earlier runs already deserve.
  awardAfter('launch')
  return [
    services.events.libraryChanged.subscribe(awardAfter),
    // Runs from two phones may together deserve a badge that neither did.
    services.events.synced.subscribe(() => awardAfter('sync')),
  ]
}
