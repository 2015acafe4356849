import { missingBadges } from '@relaxed/core/habits/badges'
import { profileSchema } from '@relaxed/core/schemas/profile'
import { moveRunsFrom } from '../../storage/runs/moveRuns'
import { eraseOwner, hasData } from '../../storage/owner/owner'
import { storedOnboarding } from '../../storage/owner/onboarding'
import { storedBadges } from '../../storage/owner/badges'
import { storedProfile } from '../../storage/owner/profile'
import { storedDismissedThoughts } from '../../storage/owner/thoughts'
import { editPreferences, editProfile } from '../profile'
import { sync } from '../sync/queue'

/** Gives an account that has no profile yet the one that another owner finished setting up. */
export function takeOverProfile(owner: string) {
  const onboarding = storedOnboarding.readOf(owner)
  if (onboarding.step !== 'done' || storedOnboarding.read().step !== 'startingPoint') return
  const profile = storedProfile.readOf(owner)
  editProfile(profileSchema.parse(profile))
  editPreferences(profile.preferences)
  storedOnboarding.write(onboarding)
  storedDismissedThoughts.write(storedDismissedThoughts.readOf(owner))
}

/** Erases the other owner only once all is moved. If the phone is full, it throws, to be repeated. */
export function takeOverRuns(owner: string, { makePrivate }: { makePrivate: boolean }) {
  if (!hasData(owner)) return
  try {
    const badges = storedBadges.readOf(owner)
    if (badges.length) storedBadges.update((own) => [...own, ...missingBadges(own, badges)])
    moveRunsFrom(owner, { makePrivate })
    eraseOwner(owner)
  } finally {
    void sync()
  }
}
