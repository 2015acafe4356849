import { z } from 'zod'
import { LIMITS } from '../limits'
import {
  hiddenZoneSchema,
  instantSchema,
  LATEST_INSTANT,
  pauseSchema,
  placeSchema,
  runSchema,
} from './run'

const MOST_ZONES = 500
const LARGEST_COUNT = 2 ** 31 - 1

const trackPointSchema = placeSchema.extend({
  t: z.number().min(0).max(LATEST_INSTANT),
  accuracyM: z.number().nonnegative(),
  segment: z.int().min(0).max(LARGEST_COUNT),
})

// The length is checked first, so that an oversized list is refused before its items are read.
const listOf = <T extends z.ZodType>(item: T, most: number, name: string) =>
  z.preprocess((value, context) => {
    if (Array.isArray(value) && value.length > most)
      context.addIssue({
        code: 'custom',
        message: `A run has at most ${most.toLocaleString('en')} ${name}`,
      })
    return value
  }, z.array(item))

const count = z.int().min(0).max(LARGEST_COUNT)

export const runUploadSchema = runSchema
  .pick({ startedAt: true, endedAt: true, updatedAt: true, distanceM: true, visibility: true })
  .extend({
    activeSeconds: count,
    calories: count,
    steps: count.nullish(),
    note: runSchema.shape.note.optional(),
    timeZone: runSchema.shape.timeZone.optional(),
    pauses: listOf(pauseSchema, LIMITS.pointsPerRun, 'pauses').optional(),
    zones: listOf(hiddenZoneSchema, MOST_ZONES, 'zones').optional(),
    /** May be left out when they have not changed. */
    points: listOf(trackPointSchema, LIMITS.pointsPerRun, 'points').optional(),
    /** The version that was edited, or null for a new run. If the server has another, it keeps it. */
    baseUpdatedAt: instantSchema.nullish(),
  })
export type RunUpload = z.infer<typeof runUploadSchema>

export const serverRunSchema = runSchema.extend({ avgPaceSecPerKm: z.number().nullable() })

export const runWithPointsSchema = serverRunSchema.extend({ points: z.array(trackPointSchema) })
