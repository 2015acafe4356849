import type { Account } from '../../storage/deviceValues'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { failedWith } from '../api/client'
import { getMe, requestDeletion } from '../api/meService'
import type { Owner, Services } from '../createServices'

/** The request went out, and nothing has been heard since. */
export class DeletionUnconfirmed extends Error {}

function noteAsked({ device }: Services, deletionAsked: Account['deletionAsked']) {
  // A full phone must not stand in the way of deleting, and it can save no further run.
  ifThereIsRoom(() => device.account.update((account) => account && { ...account, deletionAsked }))
}

const allRunsSoFar = (owner: Owner) => ({
  unsentRunIds: owner.runs.readAll().flatMap(({ id, confirmed }) => (confirmed ? [] : id)),
})

/** The refusal also brings the receipt. Throws if the server gives no answer either way. */
const isDeleted = (owner: Owner) =>
  getMe(owner).then(
    () => false,
    (error: unknown) => {
      if (failedWith(error, 'account_deleted')) return true
      throw error
    },
  )

async function ask(services: Services, owner: Owner) {
  noteAsked(services, allRunsSoFar(owner))
  const failure = await requestDeletion(owner).then(
    () => null,
    (error: unknown) => (failedWith(error, 'account_deleted') ? null : error),
  )
  const deleted = await isDeleted(owner).catch(() => 'unknown')
  if (!failure || deleted === true) return
  if (deleted === 'unknown') {
    // The queue keeps trying, and so finds out.
    void owner.sync()
    throw new DeletionUnconfirmed()
  }
  noteAsked(services, undefined)
  throw failure
}

/** Resolves once the account is deleted. Any error but `DeletionUnconfirmed` means that it is not. */
export async function deleteAccount(services: Services) {
  const owner = services.owner()
  const askedBefore = Boolean(services.device.account.read()?.deletionAsked)
  if (askedBefore) noteAsked(services, allRunsSoFar(owner))
  owner.isBeingDeleted = true
  try {
    // Asking first tells being offline, when nothing is deleted, from a reply that gets lost.
    const alreadyDeleted = await isDeleted(owner).catch((error: unknown) => {
      throw askedBefore ? new DeletionUnconfirmed() : error
    })
    if (!alreadyDeleted) await ask(services, owner)
  } finally {
    owner.isBeingDeleted = false
  }
}

/** If a request had no answer and the account turns out to live, says that nothing was deleted. */
export async function findOutIfDeleted(services: Services) {
  const owner = services.owner()
  const asked = services.device.account.read()?.deletionAsked
  if (!asked || owner.isBeingDeleted) return
  const deleted = await isDeleted(owner).catch(() => 'unknown')
  if (deleted || services.device.account.read()?.deletionAsked !== asked) return
  noteAsked(services, undefined)
  services.device.accountNews.write('notDeleted')
}
