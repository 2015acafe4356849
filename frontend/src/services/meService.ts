import {
  badgeListSchema,
  deletionSchema,
  userSchema,
  type EarnedBadges,
} from '@relaxed/core/schemas/account'
import type { ProfilePatch } from '@relaxed/core/schemas/profile'
import { sendSignedIn } from './signedIn'

export const getMe = () => sendSignedIn({ url: '/me' }, userSchema)

export const patchMe = (data: ProfilePatch) =>
  sendSignedIn({ method: 'PATCH', url: '/me', data }, userSchema)

export const putBadges = (badges: EarnedBadges) =>
  sendSignedIn({ method: 'PUT', url: '/me/badges', data: { badges } }, badgeListSchema)

export const requestDeletion = () =>
  sendSignedIn({ method: 'POST', url: '/me/deletion', data: {} }, deletionSchema)
