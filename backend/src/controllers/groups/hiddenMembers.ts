import type { HideRequest } from '@relaxed/core/schemas/group'
import type { Api } from '../../api'
import { findFeedEntry } from '../../db/groups/feed'
import { addHiding, removeHiding } from '../../db/groups/hiddenMembers'
import { findGroupOfMember } from '../../db/groups/memberships'
import { notFound, Refusal } from '../../refusal'
import { asMember } from './access'

/** Takes a member's runs out of this reader's feeds. They are not told, and totals do not change. */
export function hide({ db }: Api, userId: string, groupId: string, whom: HideRequest) {
  return asMember(db, userId, groupId, async (trx) => {
    const member = 'runId' in whom ? await findFeedEntry(trx, groupId, whom.runId) : whom
    if (!member || !(await findGroupOfMember(trx, member.userId, groupId))) throw notFound('member')
    if (member.userId === userId)
      throw new Refusal('invalid_request', 'Your own runs cannot be hidden')
    await addHiding(trx, { userId, memberId: member.userId })
    return { userId: member.userId }
  })
}

export async function unhide({ db }: Api, userId: string, groupId: string, memberId: string) {
  await asMember(db, userId, groupId, (trx) => removeHiding(trx, { userId, memberId }))
  return {}
}
