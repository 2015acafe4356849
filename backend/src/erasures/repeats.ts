import { deleteAccount, liveUsers } from '../db/accounts/deletions'
import { removeSession } from '../db/accounts/sessions'
import { closeChallenge, findChallenge, removeChallenge } from '../db/groups/challenges'
import { takeRunOutOfFeed } from '../db/groups/feed'
import { findGroup, lockGroups, removeGroup, renameGroup, setInviteCode } from '../db/groups/groups'
import {
  addMember,
  endMembership,
  findGroupOfMember,
  handOverGroup,
} from '../db/groups/memberships'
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
async function repeatDeparture(
  db: Db,
  { groupId, userId, until }: ErasureOf<'departure' | 'membership'>,
) {
  const group = await findGroupOfMember(db, userId, groupId)
  // A creator stays if the account that they handed the group to is newer than the backup.
  if (!group || group.joinedAt > until || group.creatorId === userId) return false
  await endMembership(db, groupId, userId, until)
  return true
}

async function repeatHandover(db: Db, { groupId, creatorId, until }: ErasureOf<'handover'>) {
  const joinedSinceBackup =
    !(await findGroupOfMember(db, creatorId, groupId)) && (await liveUsers(db, [creatorId])).size
  if (joinedSinceBackup) await addMember(db, groupId, creatorId, until)
  await handOverGroup(db, groupId, creatorId, until)
}

type Repeats = {
  [Kind in Erasure['kind']]: (server: Replayer, erasure: ErasureOf<Kind>) => Promise<unknown>
}

/** How each kind is done again. An entry's group is locked, and is known to exist. */
const REPEATS: Repeats = {
  account: ({ db, now }, { userId }) => deleteAccount(db, userId, now()),
  session: ({ db }, { sessionId }) => removeSession(db, sessionId),
  run: ({ db, now }, erasure) => repeatDeletion(db, erasure, now()),
  sharing: ({ db, now }, erasure) => repeatEdit(db, erasure, now()),
  note: ({ db, now }, erasure) => repeatEdit(db, erasure, now()),
  async group({ db }, { groupId, until }) {
    const { createdAt = Infinity } = (await findGroup(db, groupId)) ?? {}
    if (createdAt <= until) await removeGroup(db, groupId)
  },
  departure: ({ db }, erasure) => repeatDeparture(db, erasure),
  async membership({ db }, erasure) {
    if (await repeatDeparture(db, erasure))
      await setInviteCode(db, erasure.groupId, newInviteCode())
  },
  async invite({ db, secret }, { groupId, sealedCode }) {
    const code = await unseal(secret, 'erasure', sealedCode)
    await setInviteCode(db, groupId, code ?? newInviteCode())
  },
  async name({ db, secret }, { groupId, sealedName, until }) {
    const name = await unseal(secret, 'erasure', sealedName)
    if (name) await renameGroup(db, groupId, name, until)
  },
  handover: ({ db }, erasure) => repeatHandover(db, erasure),
  challenge: ({ db }, { groupId, challengeId }) => removeChallenge(db, groupId, challengeId),
  async challengeEnd({ db }, { challengeId, until }) {
    const { closesAt = 0 } = (await findChallenge(db, challengeId)) ?? {}
    if (closesAt > until) await closeChallenge(db, challengeId, until)
  },
  feedRun: ({ db }, { groupId, runId }) => takeRunOutOfFeed(db, groupId, runId),
}

export async function repeat<Kind extends Erasure['kind']>(
  server: Replayer,
  erasure: ErasureOf<Kind> & { kind: Kind },
) {
  const { groupId } = erasure as { groupId?: string }
  if (groupId) {
    await lockGroups(server.db, [groupId])
    if (!(await findGroup(server.db, groupId))?.memberCount) return
  }
  await REPEATS[erasure.kind](server, erasure)
}
