import { missingBadges } from '@relaxed/core/badges'
import { profileSchema } from '@relaxed/core/schemas/profile'
import { moveRunsFrom } from '../storage/moveRuns'
import { eraseOwner } from '../storage/owner'
import { readProfileOf, storedBadges, storedOnboarding, storedProfile } from '../storage/profile'
import { editProfile } from './profile'
import { sync } from './sync/queue'

/** Gives an account that has no profile yet the one that another owner finished setting up. */
export function takeOverProfile(owner: string) {
  const { profile, onboarding } = readProfileOf(owner)
  if (onboarding?.step !== 'done' || storedOnboarding.read().step !== 'startingPoint') return
  editProfile(profileSchema.parse(profile ?? storedProfile.read()))
  storedOnboarding.write(onboarding)
}

/** Erases the other owner only once all is moved. If the phone is full, it throws, to be repeated. */
export function takeOverRuns(owner: string, { makePrivate }: { makePrivate: boolean }) {
  try {
    const { badges } = readProfileOf(owner)
    if (badges.length) storedBadges.update((own) => [...own, ...missingBadges(own, badges)])
    moveRunsFrom(owner, { makePrivate })
    eraseOwner(owner)
  } finally {
    void sync()
  }
}
