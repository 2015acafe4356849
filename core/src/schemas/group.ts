import { z } from 'zod'
import { readInviteCode } from '../groups/inviteCode'
import { LIMITS } from '../limits'
import { SHAPE_SIZE } from '../hiding/shape'
import { instantSchema, timeZoneSchema } from './run'
import { visibleText } from './text'

export const METRICS = ['distance', 'runs', 'minutes'] as const
export const LARGEST_TARGET = 1_000_000

const idSchema = z.uuid().toLowerCase()
/** Chosen by the sender, so that a create repeated after a lost reply makes only one. */
const draftId = idSchema.optional()

/** The time on the joiner's phone, which is the clock that their runs will be dated by. */
const sentAt = instantSchema.optional()

export const groupNameSchema = visibleText(LIMITS.groupName)

export const groupDraftSchema = z.object({ id: draftId, name: groupNameSchema, sentAt })
export type GroupDraft = z.infer<typeof groupDraftSchema>

export const groupPatchSchema = z.object({ name: groupNameSchema, creatorId: idSchema }).partial()
export type GroupPatch = z.infer<typeof groupPatchSchema>

export const inviteLookupSchema = z.object({ code: z.string().max(300).overwrite(readInviteCode) })
export const joinRequestSchema = inviteLookupSchema.extend({ sentAt })
export type JoinRequest = z.infer<typeof joinRequestSchema>
export const inviteSchema = z.object({ inviteCode: z.string() })
export const invitePreviewSchema = z.object({ name: z.string() })
/** Removing a member gives the code that replaced the old one. Leaving gives nothing. */
export const removalSchema = inviteSchema.partial()
/** Removing a run's runner also says who that was. */
export const runnerRemovalSchema = removalSchema.extend({ userId: idSchema })

export const hiddenMemberSchema = z.object({ userId: idSchema })
/** The feed does not say whose a run is, so its runner can be named by the run. */
export const hideRequestSchema = z.union([hiddenMemberSchema, z.object({ runId: idSchema })])
export type HideRequest = z.infer<typeof hideRequestSchema>

const daySchema = z.iso.date().regex(/^2/, 'Must be a date from the year 2000 on')

const challengeFields = z.object({
  title: z.string(),
  metric: z.enum(METRICS),
  /** Kilometres, runs or minutes. */
  target: z.number().positive().max(LARGEST_TARGET),
  startsOn: daySchema,
  endsOn: daySchema,
  timeZone: timeZoneSchema.default('UTC'),
})

export const isCountable = ({ metric, target }: z.infer<typeof challengeFields>) =>
  metric === 'distance' || Number.isInteger(target)

export const challengeDraftSchema = challengeFields
  .extend({ id: draftId, title: visibleText(LIMITS.challengeTitle) })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
    path: ['endsOn'],
    message: 'Must not be before startsOn',
  })
  .refine(isCountable, { path: ['target'], message: 'Must be a whole number of runs or minutes' })
export type ChallengeDraft = z.infer<typeof challengeDraftSchema>

export const challengeSchema = challengeFields.extend({
  id: z.uuid(),
  groupId: z.uuid(),
  /** Rounded, so that a change in it does not give away one run's exact amount. */
  total: z.number(),
  state: z.enum(['upcoming', 'active', 'completed', 'ended']),
  /** Only if the creator ended it early. */
  endedOn: daySchema.optional(),
  /** Missing for one that was completed before 1.2.0, when the day was not kept. */
  completedOn: daySchema.optional(),
})
export type Challenge = z.infer<typeof challengeSchema>

export const groupSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  creatorId: z.uuid(),
  createdAt: instantSchema,
  /** When the reader joined. */
  joinedAt: instantSchema,
  /** The reader's memberships before that. Runs from them count, but are not in the feed. */
  earlierMemberships: z
    .array(z.object({ joinedAt: instantSchema, leftAt: instantSchema }))
    .default([]),
  memberCount: z.int(),
  /** A list of groups holds only those that are open or were completed lately. */
  challenges: z.array(challengeSchema),
  /** Only the creator gets this. */
  inviteCode: z.string().optional(),
})
export type Group = z.infer<typeof groupSchema>

export const groupListSchema = z.array(groupSchema)

const shapeNumber = z.int().min(0).max(SHAPE_SIZE)

// Replies are cut down to this shape, which is what keeps figures and times out of the feed.
const sharedRunSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  day: z.string(),
  note: z.string().nullable(),
  shape: z.array(z.array(z.tuple([shapeNumber, shapeNumber]))),
})
export type SharedRun = z.infer<typeof sharedRunSchema>

export const groupDetailQuerySchema = z.object({ cursor: z.string().max(200).optional() })

export const groupDetailSchema = groupSchema.extend({
  members: z.array(z.object({ userId: z.uuid(), displayName: z.string() })),
  /** The members whose runs the reader has hidden. */
  hiddenUserIds: z.array(z.uuid()),
  /** Members, and runs of theirs, whose `displayName` is a stand-in for the app to translate. */
  namelessIds: z.array(z.uuid()).default([]),
  /** For the creator alone: the members who share a name, so that they can be told apart. */
  namesakes: z.array(z.object({ userId: z.uuid(), joinedAt: instantSchema })).default([]),
  runs: z.array(sharedRunSchema),
  /** Pass it as `cursor` for older runs. */
  nextCursor: z.string().nullable(),
})
export type GroupDetail = z.infer<typeof groupDetailSchema>
