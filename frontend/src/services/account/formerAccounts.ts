import { MOST_PER_DELETION_CHECK } from '@relaxed/core/schemas/account'
import {
  storedAccount,
  storedFormerAccounts,
  storedReceipts,
  type FormerAccount,
} from '../../storage/device'
import { deviceStorage } from '../../storage/disk/openStorage'
import { eraseOwner } from '../../storage/owner/owner'
import { postDeletionCheck } from '../api/authService'

export const isFormerAccount = (id: string) =>
  storedFormerAccounts.read().some((former) => former.id === id)

export function forgetFormerAccount(id: string) {
  if (!isFormerAccount(id)) return
  storedFormerAccounts.update((accounts) => accounts.filter((former) => former.id !== id))
  // Otherwise its address would stay in the file.
  deviceStorage().wipe()
}

export function rememberFormerAccount({ id, email, hasOnlyNotes }: FormerAccount) {
  storedFormerAccounts.update((accounts) => [
    ...accounts.filter((former) => former.id !== id),
    { id, email, hasOnlyNotes },
  ])
}

/** Erases what a signed-out account still has here. Any other id is left alone. */
export function eraseFormerAccount(id: string) {
  if (isFormerAccount(id) && id !== storedAccount.read()?.id) eraseOwner(id)
  forgetFormerAccount(id)
}

/**
 * Shows the server this phone's receipts, in case a backup has brought a deleted account back, and
 * erases any signed-out account that has been deleted. With neither, nothing is sent.
 */
export async function checkDeletions() {
  const receipts = storedReceipts.read().map(({ receipt }) => receipt)
  const userIds = storedFormerAccounts.read().map(({ id }) => id)
  while (receipts.length || userIds.length) {
    const { deleted } = await postDeletionCheck({
      receipts: receipts.splice(0, MOST_PER_DELETION_CHECK),
      userIds: userIds.splice(0, MOST_PER_DELETION_CHECK),
    })
    deleted.forEach(eraseFormerAccount)
  }
}
