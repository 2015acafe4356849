import { z } from 'zod'
import { BADGES } from '../badges'
import { profileSchema } from './profile'
import { instantSchema } from './run'

export const CODE_LENGTH = 6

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
  /** False until the user has chosen a display name. */
  onboarded: z.boolean(),
})
export type User = z.infer<typeof userSchema>

export const signInSchema = tokensSchema.extend({ user: userSchema })

export const earnedBadgesSchema = z
  .array(z.object({ badgeCode: z.enum(BADGES.map(({ code }) => code)), earnedAt: instantSchema }))
  .max(BADGES.length)
export type EarnedBadges = z.infer<typeof earnedBadgesSchema>

export const badgeListSchema = z.object({ badges: earnedBadgesSchema })

export const deletionSchema = z.object({ state: z.enum(['pending', 'done']) })
