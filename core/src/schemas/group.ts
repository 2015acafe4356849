import { z } from 'zod'
import { readInviteCode } from '../inviteCode'
import { LIMITS } from '../limits'
import { SHAPE_SIZE } from '../route/shape'
import { instantSchema, timeZoneSchema } from './run'
import { boundedText } from './text'

export const METRICS = ['distance', 'runs', 'minutes'] as const
export const LARGEST_TARGET = 1_000_000

export const groupDraftSchema = z.object({ name: boundedText(1, LIMITS.groupName) })
export const joinRequestSchema = z.object({ code: z.string().max(300).overwrite(readInviteCode) })
export const inviteSchema = z.object({ inviteCode: z.string() })

const daySchema = z.iso.date().regex(/^2/, 'Must be a date from the year 2000 on')

const challengeFields = z.object({
  title: boundedText(1, LIMITS.challengeTitle),
  metric: z.enum(METRICS),
  /** Kilometres, runs or minutes. */
  target: z.number().positive().max(LARGEST_TARGET),
  startsOn: daySchema,
  endsOn: daySchema,
  timeZone: timeZoneSchema.default('UTC'),
})

export const challengeDraftSchema = challengeFields.refine(
  ({ startsOn, endsOn }) => endsOn >= startsOn,
  {
    path: ['endsOn'],
    message: 'Must not be before startsOn',
  },
)
export type ChallengeDraft = z.infer<typeof challengeDraftSchema>

export const challengeSchema = challengeFields.extend({
  id: z.uuid(),
  groupId: z.uuid(),
  total: z.number(),
  state: z.enum(['upcoming', 'active', 'completed', 'ended']),
})
export type Challenge = z.infer<typeof challengeSchema>

export const groupSchema = groupDraftSchema.extend({
  id: z.uuid(),
  creatorId: z.uuid(),
  createdAt: instantSchema,
  memberCount: z.int(),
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
  challenges: z.array(challengeSchema),
  runs: z.array(sharedRunSchema),
  /** Pass it as `cursor` for older runs. */
  nextCursor: z.string().nullable(),
})
export type GroupDetail = z.infer<typeof groupDetailSchema>
