import type { BadgeCode } from '@relaxed/core/habits/badges'
import type { Membership, Period } from '@relaxed/core/groups/challenges'
import type { ChallengeDraft } from '@relaxed/core/schemas/group'
import type { Visibility } from '@relaxed/core/schemas/run'
import type { Units } from '@relaxed/core/units/units'
import type { WeightUnit } from '@relaxed/core/units/weight'
import type { Generated, Kysely } from 'kysely'

// Instants are epoch milliseconds and booleans are 0 or 1, which both databases read alike.

export interface UserRow {
  id: string
  /** Null from the moment deletion is requested. */
  email: string | null
  displayName: string | null
  units: Units
  weightKg: number | null
  weightUnit: WeightUnit | null
  messageTime: string | null
  /** JSON: when each field of the profile was last edited. Null until any has been. */
  editedAt: string | null
  /** JSON: cue settings and quiet figures, with their own edit times. */
  preferences: string | null
  createdAt: number
  /** Counts this user's changes. Raising it is also how a transaction locks the user. */
  revision: number
}

export interface RunRow {
  id: string
  userId: string
  startedAt: number
  endedAt: number
  updatedAt: number
  timeZone: string
  activeSeconds: number
  distanceM: number
  calories: number
  steps: number | null
  visibility: Visibility
  note: string | null
  thumbnail: string
  overview: string
  /** JSON. */
  pauses: string
  /** JSON. */
  zones: string
  /** JSON, or null for a run that has never been edited. */
  editCounts: string | null
}

export interface GroupRow {
  id: string
  name: string
  creatorId: string
  inviteCode: string
  createdAt: number
  /** Zero once the group is deleted, until its rows have been erased. */
  memberCount: number
  /** Raising it is how a transaction locks the group. */
  version: number
  /** When `name` and `creatorId` last changed, or 0. A change dated earlier is ignored. */
  renamedAt: number
  handedOverAt: number
}

/** Someone who leaves and joins again has two. */
export interface MembershipRow extends Membership {
  id: string
  groupId: string
  userId: string
}

export interface ChallengeRow extends ChallengeDraft, Period {
  id: string
  groupId: string
  createdAt: number
  /** The sum of its contributions, kept up to date so that reading it costs nothing. */
  parts: number
  completed: number
  /** Null until then, and for a challenge that was completed before 1.2.0. */
  completedAt: number | null
  /** Runs that started before this are in `parts` without a row in `contributions`. */
  summedBefore: number
}

export interface Tables {
  users: UserRow
  sign_in_codes: {
    emailHash: string
    codeHash: string
    expiresAt: number
    tries: number
    sent: number
    countedUntil: number
    pendingSeed: string
    pendingUntil: number
  }
  sessions: {
    id: string
    userId: string
    tokenHash: string
    previousHash: string
    generation: number
    expiresAt: number
    /** 1 until it next syncs, if a zone was released meanwhile. */
    isAwaited: Generated<number>
  }
  deletion_requests: { userId: string; requestedAt: number; state: 'pending' | 'done' }
  badges: { userId: string; badgeCode: BadgeCode; earnedAt: number }
  runs: RunRow
  /** One row for every run id ever seen. With no run beside it, the run was deleted. */
  run_changes: { runId: string; userId: string; revision: number }
  tracks: { runId: string; userId: string; points: Buffer; outline: Buffer | null }
  /** `zone` is JSON, and `uses` counts the runs that list it. `releasedAt` is when it last fell to 0. */
  zones: { userId: string; zone: string; uses: number; releasedAt: number | null }
  /** What counts toward an account's limits. `runIds` includes deleted runs. */
  account_sizes: { userId: string; runs: number; runIds: number; bytes: number }
  /** The latest entry about each thing. `line` is as the log has it, and `place` is its order. */
  erasures: { key: string; place: number; at: number; line: string }
  /** One row. Entries from before `forgottenBefore` have been dropped. The backup sets the last. */
  erasure_state: {
    id: number
    lastPlace: number
    forgottenBefore: number
    oldestBackupAt: number | null
  }
  health_checks: { id: number; checkedAt: number }
  groups: GroupRow
  memberships: MembershipRow
  challenges: ChallengeRow
  contributions: { challengeId: string; runId: string; userId: string; parts: number }
  feed_entries: { groupId: string; runId: string; userId: string; startedAt: number }
  /** Runs that the creator took out of a feed. They stay out, however often they are shared. */
  feed_removals: { groupId: string; runId: string }
  /** `userId` has chosen not to see the runs of `memberId`, in any group. */
  hidden_members: { userId: string; memberId: string }
}

export type Db = Kysely<Tables>
