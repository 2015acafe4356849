import type { PhoneData } from '../openPhoneData'
import type { Migration } from './migrate'

const MARK = 'lacksFormerAccounts'

/** Format 1 kept the files of a signed-out account, but no list of them, nor its address. */
export const markUnlistedAccounts: Migration = {
  to: 3,
  run: (storage) => storage.write(MARK, true),
}

/** A step sees only its own file, so the search that it asks for is made at launch, once. */
export function findUnlistedAccounts({ disk, device, dataOf, owner }: PhoneData) {
  if (!disk.device().has(MARK)) return
  const listed = [owner(), ...device.formerAccounts.read()].map(({ id }) => id)
  const found = disk
    .ownersWith('owner')
    .map(dataOf)
    .filter((data) => !data.isGuest && !listed.includes(data.id) && !data.isEmpty())
    .map(({ id }) => ({ id, email: '' }))
  if (found.length) device.formerAccounts.update((accounts) => [...accounts, ...found])
  disk.device().remove(MARK)
}
