import { dayOfRun } from '@relaxed/core/calendar'
import { storedAccount } from '../../storage/device'
import { storedJoiningRunIds } from '../../storage/owner/joiningRuns'
import { eraseOwner, guestOwner, hasData } from '../../storage/owner/owner'
import { allRunIds, readAllRuns } from '../../storage/runs/runs'
import { takeOverProfile, takeOverRuns } from './takeOver'

/** The day of each run made here without an account, oldest first. */
export const guestRunDays = () => readAllRuns(guestOwner()).map(dayOfRun).sort()

export function addGuestProfile() {
  if (storedAccount.read()?.madeByGuest) takeOverProfile(guestOwner())
}

export function addGuestRuns() {
  addGuestProfile()
  const ids = allRunIds(guestOwner())
  if (ids.length) storedJoiningRunIds.update((joining) => [...new Set([...joining, ...ids])])
  // A run is shared only by someone who can see which groups it would go to.
  takeOverRuns(guestOwner(), { makePrivate: true })
}

export function eraseGuestData() {
  if (hasData(guestOwner())) eraseOwner(guestOwner())
}
