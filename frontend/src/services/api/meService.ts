import {
  deletionSchema,
  earnedBadgesSchema,
  userSchema,
  type EarnedBadges,
} from '@relaxed/core/schemas/account'
import type { ProfilePatch } from '@relaxed/core/schemas/profile'
import { z } from 'zod'
import { sendSignedIn } from './signedIn'

export const getMe = () => sendSignedIn({ url: '/me' }, userSchema)

export const patchMe = (data: ProfilePatch) =>
  sendSignedIn({ method: 'PATCH', url: '/me', data }, userSchema)

/** A newer server may know badges that this app does not. */
const knownBadgesSchema = z.object({
  badges: z
    .array(z.unknown())
    .transform((all) =>
      all.flatMap((badge) => earnedBadgesSchema.element.safeParse(badge).data ?? []),
    ),
})

export const putBadges = (badges: EarnedBadges) =>
  sendSignedIn({ method: 'PUT', url: '/me/badges', data: { badges } }, knownBadgesSchema)

export const requestDeletion = () =>
  sendSignedIn({ method: 'POST', url: '/me/deletion', data: {} }, deletionSchema)
