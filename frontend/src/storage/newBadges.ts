import { BADGES } from '@relaxed/core/badges'
import { z } from 'zod'
import { createOwnerValue } from './owner'

const codesSchema = z.array(z.enum(BADGES.map(({ code }) => code)))

export const storedNewBadges = createOwnerValue('newBadges', codesSchema, () => [])
