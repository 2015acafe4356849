import { editCountsSchema } from '@relaxed/core/sync/editCounts'
import { z } from 'zod'

const id = z.string().max(36)
const until = z.int()
const ofRun = { userId: id, runId: id }
/** `until` and `editCounts` are those of the version that made the edit. Format 1 has no counts. */
const ofEdit = { ...ofRun, until, editCounts: editCountsSchema.optional() }

const entry = <Kind extends string, Fields extends z.ZodRawShape>(kind: Kind, fields: Fields) =>
  // `at` is when it was recorded, which format 1 does not say.
  z.object({ kind: z.literal(kind), ...fields, at: z.int().optional() })

/** Something that a restore must not undo. A new kind needs a line here and one in `repeats.ts`. */
export const erasureSchema = z.discriminatedUnion('kind', [
  entry('account', { userId: id }),
  entry('session', { sessionId: id }),
  entry('run', ofRun),
  entry('sharing', ofEdit),
  entry('note', ofEdit),
  // These apply to what began by `until`, since an id can be reused and a member can rejoin.
  entry('group', { groupId: id, until }),
  entry('departure', { groupId: id, userId: id, until }),
  /** Format 1's departure, which does not say whether the code was replaced with it. */
  entry('membership', { groupId: id, userId: id, until }),
  // Text is sealed, since the log is copied off the machine.
  entry('invite', { groupId: id, sealedCode: z.string() }),
  entry('name', { groupId: id, sealedName: z.string(), until }),
  entry('handover', { groupId: id, userId: id, creatorId: id, until }),
  entry('challenge', { groupId: id, challengeId: id }),
  entry('challengeEnd', { groupId: id, challengeId: id, until }),
  entry('feedRun', { groupId: id, runId: id }),
])
export type Erasure = z.infer<typeof erasureSchema>
export type ErasureOf<Kind extends Erasure['kind']> = Extract<Erasure, { kind: Kind }>

type Ids = Partial<Record<'groupId' | 'runId' | 'challengeId' | 'sessionId' | 'userId', string>>

/** What an entry is about. Only the latest entry with a key is kept. */
export function keyOf(about: Ids & Pick<Erasure, 'kind'>): string {
  const { kind, groupId, runId, challengeId, sessionId, userId } = about
  return [kind, groupId, runId ?? challengeId ?? sessionId ?? userId].filter(Boolean).join(' ')
}

const untilOf = (erasure: Erasure) => ('until' in erasure ? erasure.until : 0)

/** Whether an entry says anything more than `held`, which has the same key. */
export function isNewer(entry: Erasure, held: Erasure | undefined): boolean {
  if (!held) return true
  return entry.at && held.at ? entry.at > held.at : untilOf(entry) > untilOf(held)
}

const compiledSchema = z.compile(erasureSchema)

/** Undefined for a line that a crash or a full disk cut short. */
export function readEntry(line: string): Erasure | undefined {
  try {
    return compiledSchema.parse(JSON.parse(line))
  } catch {
    return undefined
  }
}
