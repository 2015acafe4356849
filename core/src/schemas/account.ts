import { z } from 'zod'
import { BADGES } from '../habits/badges'
import { datedPreferencesSchema, NOTHING_CHOSEN } from './preferences'
import { editTimesSchema, profileSchema } from './profile'
import { instantSchema } from './run'

export const CODE_LENGTH = 6
export const CODE_LIFE_MS = 10 * 60_000

export const isWholeCode = (code: string) => new RegExp(`^\\d{${CODE_LENGTH}}$`).test(code)

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Must be an e-mail address')
  .regex(/@.+\./, 'Must be an e-mail address')

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the e-mail. */
  language: z.string().max(35).optional(),
})

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .overwrite((code) => code.replace(/[\s-]/g, '')),
})

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(512) })

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type Tokens = z.infer<typeof tokensSchema>

export const userSchema = profileSchema.extend({
  id: z.uuid(),
  email: z.string(),
  createdAt: instantSchema,
  /** A stand-in while `hasName` is false. */
  displayName: z.string(),
  hasName: z.boolean().default(true),
  /** Absent until a phone has chosen one. */
  weightUnit: profileSchema.shape.weightUnit.optional(),
  editedAt: editTimesSchema.default({}),
  /** Some that this app cannot read, such as a later release's rhythm, must not stop a sync. */
  preferences: datedPreferencesSchema.catch(NOTHING_CHOSEN),
  /** False until any of the profile has been filled in. */
  onboarded: z.boolean(),
})
export type User = z.infer<typeof userSchema>

/** A field with no time is edited now. */
export const profilePatchSchema = profileSchema.partial().extend({
  editedAt: editTimesSchema.optional(),
  preferences: datedPreferencesSchema.partial().required({ editedAt: true }).optional(),
})
export type ProfilePatch = z.infer<typeof profilePatchSchema>

export const signInSchema = tokensSchema.extend({ user: userSchema })

export const earnedBadgesSchema = z
  .array(z.object({ badgeCode: z.enum(BADGES.map(({ code }) => code)), earnedAt: instantSchema }))
  .max(BADGES.length)
export type EarnedBadges = z.infer<typeof earnedBadgesSchema>

export const badgeListSchema = z.object({ badges: earnedBadgesSchema })

export const deletionSchema = z.object({ state: z.enum(['pending', 'done']) })

export const MOST_PER_DELETION_CHECK = 20

const checkList = z.array(z.string().max(512)).max(MOST_PER_DELETION_CHECK).default([])

/** `receipts` prove deletions that the server may have forgotten. `userIds` are asked about. */
export const deletionCheckSchema = z.object({ receipts: checkList, userIds: checkList })
export type DeletionCheck = z.infer<typeof deletionCheckSchema>

export const deletedUsersSchema = z.object({ deleted: z.array(z.string()) })
