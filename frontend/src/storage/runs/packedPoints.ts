import type { TrackPoint } from '@relaxed/core/track/track'
import { decodeTrack, encodeTrack } from '@relaxed/core/track/trackCodec'
import { fromByteArray, toByteArray } from 'base64-js'
import { z } from 'zod'

// As text, because MMKV on the web mangles binary values.
export const packPoints = (points: readonly TrackPoint[]) => fromByteArray(encodeTrack(points))

export const packedPointsSchema = z.string().transform((text, context) => {
  try {
    return decodeTrack(toByteArray(text))
  } catch {
    context.addIssue('Damaged points')
    return z.NEVER
  }
})
