import { BADGES } from '@relaxed/core/habits/badges'
import { earnedBadgesSchema } from '@relaxed/core/schemas/account'
import { z } from 'zod'
import { createOwnerValue } from './owner'

export const storedBadges = createOwnerValue('badges', earnedBadgesSchema, () => [])

const codesSchema = z.array(z.enum(BADGES.map(({ code }) => code)))

export const storedNewBadges = createOwnerValue('newBadges', codesSchema, () => [])

/** Those that the server has been told of. */
export const storedSentBadges = createOwnerValue('sentBadges', codesSchema, () => [])

export const hasUnsentBadges = () =>
  storedBadges.read().some(({ badgeCode }) => !storedSentBadges.read().includes(badgeCode))
