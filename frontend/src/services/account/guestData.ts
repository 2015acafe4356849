import { dayOfRun } from '@relaxed/core/calendar'
import type { Services } from '../createServices'
import { takeOverProfile, takeOverRuns } from './takeOver'

/** The day of each run made here without an account, oldest first. */
export const guestRunDays = (services: Services) =>
  services.guest().runs.readAll().map(dayOfRun).sort()

export function addGuestProfile(services: Services) {
  if (services.device.account.read()?.madeByGuest) takeOverProfile(services, services.guest())
}

export function addGuestRuns(services: Services) {
  addGuestProfile(services)
  const ids = services.guest().runs.ids()
  if (ids.length)
    services.owner().joiningRunIds.update((joining) => [...new Set([...joining, ...ids])])
  // A run is shared only by someone who can see which groups it would go to.
  takeOverRuns(services, services.guest(), { makePrivate: true })
}

export function eraseGuestData(services: Services) {
  const guest = services.guest()
  if (!guest.isEmpty()) services.eraseOwner(guest.id)
}
