import type { DeletionCheck } from '@relaxed/core/schemas/account'
import type { Api } from '../../api'
import { deleteAccount, wasDeleted } from '../../db/accounts/deletions'
import { inTransaction } from '../../db/transaction'
import { unseal } from '../../security/sealing'

async function applyDeletion({ db, erasures, now }: Api, userId: string) {
  if (await wasDeleted(db, userId)) return
  await inTransaction(db, async (trx) => {
    await deleteAccount(trx, userId, now())
    await erasures.add(trx, { kind: 'account', userId })
  })
}

export async function requestDeletion(api: Api, userId: string) {
  await applyDeletion(api, userId)
  return { state: 'pending' as const }
}

/** Deletes again any account that a backup brought back, and says which of `userIds` are deleted. */
export async function checkDeletions(api: Api, { receipts, userIds }: DeletionCheck) {
  for (const receipt of receipts) {
    const userId = await unseal(api.secret, 'receipt', receipt)
    if (userId) await applyDeletion(api, userId)
  }
  const deleted = []
  for (const userId of userIds) if (await wasDeleted(api.db, userId)) deleted.push(userId)
  return { deleted }
}
