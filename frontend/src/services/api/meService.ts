import {
  deletionSchema,
  earnedBadgesSchema,
  userSchema,
  type EarnedBadges,
  type ProfilePatch,
} from '@relaxed/core/schemas/account'
import { z } from 'zod'
import type { Owner } from '../createServices'

export const getMe = (owner: Owner) => owner.sendSignedIn({ url: '/me' }, userSchema)

export const patchMe = (owner: Owner, data: ProfilePatch) =>
  owner.sendSignedIn({ method: 'PATCH', url: '/me', data }, userSchema)

/** A newer server may know badges that this app does not. */
const knownBadgesSchema = z.object({
  badges: z
    .array(z.unknown())
    .transform((all) =>
      all.flatMap((badge) => earnedBadgesSchema.element.safeParse(badge).data ?? []),
    ),
})

export const putBadges = (owner: Owner, badges: EarnedBadges) =>
  owner.sendSignedIn({ method: 'PUT', url: '/me/badges', data: { badges } }, knownBadgesSchema)

export const requestDeletion = (owner: Owner) =>
  owner.sendSignedIn({ method: 'POST', url: '/me/deletion', data: {} }, deletionSchema)
