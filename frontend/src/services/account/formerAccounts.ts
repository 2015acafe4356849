import { MOST_PER_DELETION_CHECK } from '@relaxed/core/schemas/account'
import type { FormerAccount } from '../../storage/deviceValues'
import { postDeletionCheck } from '../api/authService'
import type { Services } from '../createServices'

const isFormerAccount = ({ device }: Services, id: string) =>
  device.formerAccounts.read().some((former) => former.id === id)

export function forgetFormerAccount(services: Services, id: string) {
  if (!isFormerAccount(services, id)) return
  services.device.formerAccounts.update((accounts) => accounts.filter((former) => former.id !== id))
  // Otherwise its address would stay in the file.
  services.disk.device().wipe()
}

export function rememberFormerAccount(
  { device }: Services,
  { id, email, hasOnlyNotes }: FormerAccount,
) {
  device.formerAccounts.update((accounts) => [
    ...accounts.filter((former) => former.id !== id),
    { id, email, hasOnlyNotes },
  ])
}

/** Erases what a signed-out account still has here. Any other id is left alone. */
export function eraseFormerAccount(services: Services, id: string) {
  if (isFormerAccount(services, id) && id !== services.device.account.read()?.id)
    services.eraseOwner(id)
  forgetFormerAccount(services, id)
}

/**
 * Shows the server this phone's receipts, in case a backup has brought a deleted account back, and
 * erases any signed-out account that has been deleted. With neither, nothing is sent.
 */
export async function checkDeletions(services: Services) {
  const receipts = services.device.receipts.read().map(({ receipt }) => receipt)
  const userIds = services.device.formerAccounts.read().map(({ id }) => id)
  while (receipts.length || userIds.length) {
    const { deleted } = await postDeletionCheck(services, {
      receipts: receipts.splice(0, MOST_PER_DELETION_CHECK),
      userIds: userIds.splice(0, MOST_PER_DELETION_CHECK),
    })
    for (const id of deleted) eraseFormerAccount(services, id)
  }
}
