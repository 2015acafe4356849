import { BADGES } from '@relaxed/core/badges'
import { earnedBadgesSchema } from '@relaxed/core/schemas/account'
import { z } from 'zod'
import { createOwnerValue } from './owner'

export const storedBadges = createOwnerValue('badges', earnedBadgesSchema, () => [])

const codesSchema = z.array(z.enum(BADGES.map(({ code }) => code)))

export const storedNewBadges = createOwnerValue('newBadges', codesSchema, () => [])
