import { withBadges } from '@relaxed/core/habits/badges'
import { profileSchema } from '@relaxed/core/schemas/profile'
import type { OwnerData } from '../../storage/owner/ownerData'
import { moveRuns } from '../../storage/runs/moveRuns'
import type { Services } from '../createServices'
import { editPreferences, editProfile } from '../profile'

/** Gives an account that has no profile yet the one that another owner finished setting up. */
export function takeOverProfile(services: Services, from: OwnerData) {
  const owner = services.owner()
  const onboarding = from.onboarding.read()
  if (onboarding.step !== 'done' || owner.onboarding.read().step !== 'startingPoint') return
  const profile = from.profile.read()
  editProfile(owner, profileSchema.parse(profile))
  editPreferences(owner, profile.preferences)
  owner.onboarding.write(onboarding)
  owner.dismissedThoughts.write(from.dismissedThoughts.read())
}

/** Erases the other owner only once all is moved. If the phone is full, it throws, to be repeated. */
export function takeOverRuns(
  services: Services,
  from: OwnerData,
  options: { makePrivate: boolean },
) {
  if (from.isEmpty()) return
  const owner = services.owner()
  try {
    const badges = from.badges.read()
    if (badges.length) owner.badges.update((own) => withBadges(own, badges))
    moveRuns(from, owner, options)
    services.eraseOwner(from.id)
  } finally {
    void owner.sync()
  }
}
