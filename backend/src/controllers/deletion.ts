import type { DeletionCheck } from '@relaxed/core/schemas/account'
import { Refusal, type Api } from '../api'
import { addDeletionRequest, wasDeleted } from '../db/deletions'
import { removeFromAllGroups } from '../db/sharing'
import { inTransaction } from '../db/transaction'
import { asUser } from '../db/users'
import { userOfReceipt } from '../security/receipts'

/** Takes the user out of everyone's view at once. The job erases the rest. Safe to repeat. */
export async function applyDeletion({ db, erasures, now }: Api, userId: string) {
  if (await wasDeleted(db, userId)) return
  try {
    await asUser(db, userId, async (trx) => {
      await removeFromAllGroups(trx, userId, now())
      await addDeletionRequest(trx, userId, now())
    })
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'account_deleted')) throw error
    // The account is newer than a restored backup. Its other phones must still be told.
    await inTransaction(db, (trx) => addDeletionRequest(trx, userId, now()))
  }
  await erasures.add({ kind: 'account', userId })
}

export async function requestDeletion(api: Api, userId: string) {
  await applyDeletion(api, userId)
  return { state: 'pending' as const }
}

/** Deletes again any account that a backup brought back, and says which of `userIds` are deleted. */
export async function checkDeletions(api: Api, { receipts, userIds }: DeletionCheck) {
  for (const receipt of receipts) {
    const userId = await userOfReceipt(api, receipt)
    if (userId) await applyDeletion(api, userId)
  }
  const deleted = []
  for (const userId of userIds) if (await wasDeleted(api.db, userId)) deleted.push(userId)
  return { deleted }
}
