import { dayOfRun } from '@relaxed/core/calendar'
import { eraseOwner, guestOwner, hasData } from '../storage/owner'
import { readAllRuns } from '../storage/runs'
import { takeOverRuns } from './takeOver'

/** The day of each run made here without an account, oldest first. */
export const guestRunDays = () => readAllRuns(guestOwner()).map(dayOfRun).sort()

/** A run is shared only by someone who can see which groups it would go to. */
export const addGuestRuns = () => takeOverRuns(guestOwner(), { makePrivate: true })

export function eraseGuestData() {
  if (hasData(guestOwner())) eraseOwner(guestOwner())
}
