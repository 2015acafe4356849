import type { GroupPatch } from '@relaxed/core/schemas/group'
import { notFound, type Api } from '../../api'
import { findChallenge } from '../../db/groups/challenges'
import * as actions from '../../db/groups/creatorActions'
import { ownerOfRunId } from '../../db/runs/changes'
import { findFeedEntry } from '../../db/groups/sharing'
import { showGroup } from './detail'
import { removeMember } from './groups'
import { asCreator } from './access'

export async function editGroup(api: Api, userId: string, groupId: string, patch: GroupPatch) {
  const { name, creatorId } = patch
  await asCreator(api.db, userId, groupId, async (trx, { renamedAt, handedOverAt }) => {
    // After the change that it replaces, whatever this server's clock says.
    const until = Math.max(api.now(), renamedAt + 1, handedOverAt + 1)
    if (name) {
      await actions.renameGroup(trx, groupId, name, until)
      const sealedName = await api.erasures.seal(name)
      await api.erasures.add(trx, { kind: 'name', groupId, sealedName, until })
    }
    if (!creatorId) return
    if (!(await actions.handOverGroup(trx, groupId, creatorId, until))) throw notFound('member')
    await api.erasures.add(trx, { kind: 'handover', groupId, userId, creatorId, until })
  })
  return showGroup(api, userId, groupId)
}

/** One that is already gone is no failure, since the reply to a first try may have been lost. */
export async function removeChallenge(api: Api, userId: string, groupId: string, id: string) {
  await asCreator(api.db, userId, groupId, async (trx) => {
    if ((await findChallenge(trx, id))?.groupId !== groupId) return
    await actions.removeChallenge(trx, groupId, id)
    await api.erasures.add(trx, { kind: 'challenge', groupId, challengeId: id })
  })
  return {}
}

export async function takeOutRun(api: Api, userId: string, groupId: string, runId: string) {
  await asCreator(api.db, userId, groupId, async (trx) => {
    if ((await actions.feedsWithout(trx, runId, [groupId])).length) return
    if (!(await findFeedEntry(trx, groupId, runId))) throw notFound('run in the feed')
    await actions.takeRunOutOfFeed(trx, groupId, runId)
    await api.erasures.add(trx, { kind: 'feedRun', groupId, runId })
  })
  return {}
}

/** The feed does not say whose a run is, so its runner is named by the run. */
export async function removeRunner(api: Api, userId: string, groupId: string, runId: string) {
  const runnerId = await asCreator(api.db, userId, groupId, (trx) => ownerOfRunId(trx, runId))
  if (!runnerId) throw notFound('member')
  return { ...(await removeMember(api, userId, groupId, runnerId)), userId: runnerId }
}
