import type { GroupPatch } from '@relaxed/core/schemas/group'
import { notFound, type Api } from '../api'
import * as actions from '../db/creatorActions'
import { ownerOfRunId } from '../db/runChanges'
import { findFeedEntry } from '../db/sharing'
import { showGroup } from './groupDetail'
import { removeMember } from './groups'
import { asCreator } from './groupsAccess'

export async function editGroup(api: Api, userId: string, groupId: string, patch: GroupPatch) {
  const { name, creatorId } = patch
  await asCreator(api.db, userId, groupId, async (trx, { renamedAt, handedOverAt }) => {
    // After the change that it replaces, whatever this server's clock says.
    const at = Math.max(api.now(), renamedAt + 1, handedOverAt + 1)
    if (name) await actions.renameGroup(trx, groupId, name, at)
    if (creatorId && !(await actions.handOverGroup(trx, groupId, creatorId, at)))
      throw notFound('member')
  })
  return showGroup(api, userId, groupId)
}

/** One that is already gone is no failure, since the reply to a first try may have been lost. */
export async function removeChallenge(api: Api, userId: string, groupId: string, id: string) {
  await asCreator(api.db, userId, groupId, (trx) => actions.removeChallenge(trx, groupId, id))
  return {}
}

export async function takeOutRun(api: Api, userId: string, groupId: string, runId: string) {
  await asCreator(api.db, userId, groupId, async (trx) => {
    if ((await actions.feedsWithout(trx, runId, [groupId])).length) return
    if (!(await findFeedEntry(trx, groupId, runId))) throw notFound('run in the feed')
    await actions.takeRunOutOfFeed(trx, groupId, runId)
  })
  return {}
}

/** The feed does not say whose a run is, so its runner is named by the run. */
export async function removeRunner(api: Api, userId: string, groupId: string, runId: string) {
  const runnerId = await asCreator(api.db, userId, groupId, (trx) => ownerOfRunId(trx, runId))
  if (!runnerId) throw notFound('member')
  return { ...(await removeMember(api, userId, groupId, runnerId)), userId: runnerId }
}
