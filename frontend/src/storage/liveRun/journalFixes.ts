import type { RunFix } from '@relaxed/core/recording/fix'
import { z } from 'zod'
import { packedPointsSchema, packPoints } from '../runs/packedPoints'

/** Positions are packed as points are, with the span as the segment. The rest go beside them. */
export const packFixes = (fixes: readonly RunFix[]) => ({
  points: packPoints(
    fixes.map(({ t, lat, lon, accuracyM, span }) => ({ t, lat, lon, accuracyM, segment: span })),
  ),
  speeds: fixes.map(({ speedMps }) => speedMps),
  headings: fixes.map(({ headingDeg }) => headingDeg),
  steps: fixes.map(({ steps }) => steps),
})

const column = z.array(z.number().nullable())

export const packedFixesSchema = z
  .object({ points: packedPointsSchema, speeds: column, headings: column, steps: column })
  .transform(({ points, speeds, headings, steps }) =>
    points.map(({ t, lat, lon, accuracyM, segment }, i): RunFix => ({
      t,
      lat,
      lon,
      accuracyM,
      speedMps: speeds[i] ?? null,
      headingDeg: headings[i] ?? null,
      span: segment,
      steps: steps[i] ?? null,
    })),
  )
