import { storedAccount, storedAccountNews, type Account } from '../../storage/device'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { readAllRuns } from '../../storage/runs/runs'
import { failedWith } from '../api/client'
import { getMe, requestDeletion } from '../api/meService'
import { sync } from '../sync/queue'

/** The request went out, and nothing has been heard since. */
export class DeletionUnconfirmed extends Error {}

let isAsking = false

function noteAsked(deletionAsked: Account['deletionAsked']) {
  // A full phone must not stand in the way of deleting, and it can save no further run.
  ifThereIsRoom(() => storedAccount.update((account) => account && { ...account, deletionAsked }))
}

const allRunsSoFar = () => ({
  unsentRunIds: readAllRuns().flatMap(({ id, confirmed }) => (confirmed ? [] : id)),
})

/** The refusal also brings the receipt. Throws if the server gives no answer either way. */
const isDeleted = () =>
  getMe().then(
    () => false,
    (error: unknown) => {
      if (failedWith(error, 'account_deleted')) return true
      throw error
    },
  )

async function ask() {
  noteAsked(allRunsSoFar())
  const failure = await requestDeletion().then(
    () => null,
    (error: unknown) => (failedWith(error, 'account_deleted') ? null : error),
  )
  const deleted = await isDeleted().catch(() => 'unknown')
  if (!failure || deleted === true) return
  if (deleted === 'unknown') {
    // The queue keeps trying, and so finds out.
    void sync()
    throw new DeletionUnconfirmed()
  }
  noteAsked(undefined)
  throw failure
}

/** Resolves once the account is deleted. Any error but `DeletionUnconfirmed` means that it is not. */
export async function deleteAccount() {
  const askedBefore = Boolean(storedAccount.read()?.deletionAsked)
  if (askedBefore) noteAsked(allRunsSoFar())
  isAsking = true
  try {
    // Asking first tells being offline, when nothing is deleted, from a reply that gets lost.
    const alreadyDeleted = await isDeleted().catch((error: unknown) => {
      throw askedBefore ? new DeletionUnconfirmed() : error
    })
    if (!alreadyDeleted) await ask()
  } finally {
    isAsking = false
  }
}

/** If a request had no answer and the account turns out to live, says that nothing was deleted. */
export async function findOutIfDeleted() {
  const asked = storedAccount.read()?.deletionAsked
  if (!asked || isAsking) return
  const deleted = await isDeleted().catch(() => 'unknown')
  if (deleted || storedAccount.read()?.deletionAsked !== asked) return
  noteAsked(undefined)
  storedAccountNews.write('notDeleted')
}
