import { z } from 'zod'
import { isTimeZone, LATEST_INSTANT } from '../calendar'
import { LIMITS } from '../limits'
import type { Place, TrackPoint } from '../track/track'
import { pauseSchema } from './pause'
import { boundedText } from './text'

export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (text) => Date.parse(text) >= 0 && Date.parse(text) <= LATEST_INSTANT,
    'Must be from 1970 to 9999',
  )
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Must be an IANA time zone')

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
})

export const hiddenZoneSchema = placeSchema.extend({ radiusM: z.number().min(200).max(1000) })
export type HiddenZone = z.infer<typeof hiddenZoneSchema>

export const visibilitySchema = z.enum(['private', 'groups'])
export type Visibility = z.infer<typeof visibilitySchema>

export const noteSchema = boundedText(0, LIMITS.note)

/** A saved run, without its points. */
export const runSchema = z.object({
  id: z.uuid(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  updatedAt: instantSchema,
  /** The phone's zone at the start. It decides which day and week the run belongs to. */
  timeZone: timeZoneSchema,
  activeSeconds: z.int().nonnegative(),
  pauses: z.array(pauseSchema),
  distanceM: z.number().nonnegative(),
  calories: z.int().nonnegative(),
  steps: z.int().nonnegative().nullable(),
  visibility: visibilitySchema,
  note: noteSchema.nullable(),
  /** The hidden zones that this run keeps in being. */
  zones: z.array(hiddenZoneSchema),
  /** The whole route as an SVG path in a 100 × 100 box. It holds no coordinates. */
  thumbnail: z.string(),
  /** A light copy of the route, for the runner's own map. Empty until it is known. */
  overview: z.string().default(''),
})

export type Run = z.infer<typeof runSchema>

/** What was measured, before the runner decides anything: a finished or an imported run. */
export type Recording = Pick<
  Run,
  'id' | 'startedAt' | 'endedAt' | 'timeZone' | 'activeSeconds' | 'pauses' | 'distanceM' | 'steps'
> & {
  points: TrackPoint[]
  /** Where the runner really was at Start, Finish and a ride's ends, which the points may not show. */
  realEnds?: Place[]
}
