import { closeChallenge, findChallenge } from '../db/groups/challenges'
import * as actions from '../db/groups/creatorActions'
import { deleteAccount, liveUsers } from '../db/accounts/deletions'
import * as groups from '../db/groups/groups'
import type { Db } from '../db/tables'
import type { Log } from '../progress'
import { unseal } from '../security/sealing'
import { newInviteCode } from '../security/secrets'
import type { Erasure, ErasureOf } from './entries'
import { repeatDeletion, repeatEdit } from './runRepeats'

/** For a repeat, `db` is its transaction. */
export interface Replayer {
  db: Db
  secret: string
  now(): number
  log: Log
}

/** False if there was nothing to end. */
async function endStay(db: Db, { groupId, userId, until }: ErasureOf<'departure' | 'membership'>) {
  const stay = await groups.findGroupOfMember(db, userId, groupId)
  // A creator stays if the account that they handed the group to is newer than the backup.
  if (!stay || stay.joinedAt > until || stay.creatorId === userId) return false
  await groups.endMembership(db, groupId, userId, until)
  return true
}

async function handOver(db: Db, { groupId, creatorId, until }: ErasureOf<'handover'>) {
  const joinedSinceBackup =
    !(await groups.findGroupOfMember(db, creatorId, groupId)) &&
    (await liveUsers(db, [creatorId])).size
  if (joinedSinceBackup) await groups.addMember(db, groupId, creatorId, until)
  await actions.handOverGroup(db, groupId, creatorId, until)
}

type Repeats = {
  [Kind in Erasure['kind']]: (server: Replayer, erasure: ErasureOf<Kind>) => Promise<unknown>
}

/** How each kind is done again. An entry's group is locked, and is known to exist. */
const REPEATS: Repeats = {
  account: ({ db, now }, { userId }) => deleteAccount(db, userId, now()),
  session: ({ db }, { sessionId }) =>
    db.deleteFrom('sessions').where('id', '=', sessionId).execute(),
  run: ({ db, now }, erasure) => repeatDeletion(db, erasure, now()),
  sharing: ({ db }, erasure) => repeatEdit(db, erasure),
  note: ({ db }, erasure) => repeatEdit(db, erasure),
  async group({ db }, { groupId, until }) {
    const { createdAt = Infinity } = (await groups.findGroup(db, groupId)) ?? {}
    if (createdAt <= until) await groups.removeGroup(db, groupId)
  },
  departure: ({ db }, erasure) => endStay(db, erasure),
  async membership({ db }, erasure) {
    if (await endStay(db, erasure)) await groups.setInviteCode(db, erasure.groupId, newInviteCode())
  },
  async invite({ db, secret }, { groupId, sealedCode }) {
    const code = await unseal(secret, 'erasure', sealedCode)
    await groups.setInviteCode(db, groupId, code ?? newInviteCode())
  },
  async name({ db, secret }, { groupId, sealedName, until }) {
    const name = await unseal(secret, 'erasure', sealedName)
    if (name) await actions.renameGroup(db, groupId, name, until)
  },
  handover: ({ db }, erasure) => handOver(db, erasure),
  challenge: ({ db }, { groupId, challengeId }) =>
    actions.removeChallenge(db, groupId, challengeId),
  async challengeEnd({ db }, { challengeId, until }) {
    const { closesAt = 0 } = (await findChallenge(db, challengeId)) ?? {}
    if (closesAt > until) await closeChallenge(db, challengeId, until)
  },
  feedRun: ({ db }, { groupId, runId }) => actions.takeRunOutOfFeed(db, groupId, runId),
}

export async function repeat<Kind extends Erasure['kind']>(
  server: Replayer,
  erasure: ErasureOf<Kind> & { kind: Kind },
) {
  const { groupId } = erasure as { groupId?: string }
  if (groupId) {
    await groups.lockGroups(server.db, [groupId])
    if (!(await groups.findGroup(server.db, groupId))?.memberCount) return
  }
  await REPEATS[erasure.kind](server, erasure)
}
