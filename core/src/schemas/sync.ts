import { z } from 'zod'
import { editCountsSchema } from '../sync/editCounts'
import { LARGEST_COUNT, LIMITS } from '../limits'
import { LATEST_INSTANT } from '../calendar'
import { pauseSchema } from './pause'
import { hiddenZoneSchema, instantSchema, placeSchema, runSchema } from './run'

/** That one run can list. */
export const MOST_ZONES = 500

const trackPointSchema = placeSchema.extend({
  t: z.number().min(0).max(LATEST_INSTANT),
  accuracyM: z.number().nonnegative(),
  segment: z.int().min(0).max(LARGEST_COUNT),
})

const tooMany = (most: number, name: string) =>
  `A run has at most ${most.toLocaleString('en')} ${name}`

export const TOO_MANY_POINTS = tooMany(LIMITS.pointsPerRun, 'points')

/** A list that is refused for its length or its first bad item, not with a fault for every item. */
function listOf<T extends z.ZodType>(item: T, most: number, name: string) {
  const quick = z.compile(item)
  return z.preprocess((value, context) => {
    if (!Array.isArray(value)) return value
    if (value.length > most) context.addIssue({ code: 'custom', message: tooMany(most, name) })
    const firstBad = value.findIndex((each) => !z.validate(quick, each))
    return firstBad < 0 ? value : value.slice(0, firstBad + 1)
  }, z.array(item).max(most))
}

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
    /** Packed as base64, or a list. They may be left out when they have not changed. */
    points: z
      .union([z.string(), listOf(trackPointSchema, LIMITS.pointsPerRun, 'points')])
      .optional(),
    /** The version that was edited, or null for a new run. If the server has another, it keeps it. */
    baseUpdatedAt: instantSchema.nullish(),
    /** If left out, the server counts the changes that it sees. */
    editCounts: editCountsSchema.optional(),
  })
export type RunUpload = z.infer<typeof runUploadSchema>

export const serverRunSchema = runSchema.extend({
  avgPaceSecPerKm: z.number().nullable(),
  editCounts: editCountsSchema,
})
export type ServerRun = z.infer<typeof serverRunSchema>

export const runWithPackedPointsSchema = serverRunSchema.extend({ points: z.string() })
export const runInEitherFormSchema = serverRunSchema.extend({
  // Earlier releases stored packed points with any segment.
  points: z.union([z.string(), z.array(trackPointSchema.extend({ segment: z.int() }))]),
})

export const runQuerySchema = z.object({ points: z.enum(['list', 'packed']).default('list') })
