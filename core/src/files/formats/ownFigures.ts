import { z } from 'zod'
import { runSchema } from '../../schemas/run'

export const OWN_CREATOR = 'Relaxed Running Tracker'

/** What this app's GPX adds, because the points alone do not show it. */
const ownFiguresSchema = runSchema
  .pick({
    startedAt: true,
    endedAt: true,
    activeSeconds: true,
    pauses: true,
    distanceM: true,
    calories: true,
    steps: true,
  })
  // Phones know different zones, and one that is unknown must not cost the other figures.
  .extend({ timeZone: z.string() })

export type OwnFigures = z.infer<typeof ownFiguresSchema>

export function parseOwnFigures(json: string): OwnFigures | undefined {
  try {
    return ownFiguresSchema.parse(JSON.parse(json))
  } catch {
    return undefined
  }
}
