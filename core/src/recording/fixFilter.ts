import { z } from 'zod'
import type { TrackPoint } from '../track'
import type { Fix } from './fix'
import { admit, gateSchema, lastAdmission, newGate, type Admission } from './gate'
import { beginStrides, stride, stridesSchema } from './strides'

export const fixFilterSchema = z.object({
  gate: gateSchema,
  strides: stridesSchema.nullable(),
  nextSegment: z.int(),
})

/** Turns fixes into points: the gate picks those to believe, and strides space them out. */
export type FixFilter = z.infer<typeof fixFilterSchema>

export const newFixFilter = (nextSegment = 0): FixFilter => ({
  gate: newGate(),
  strides: null,
  nextSegment,
})

function endSegment(filter: FixFilter): TrackPoint[] {
  const tail = filter.strides?.tail
  filter.strides = null
  return tail ? [tail] : []
}

function follow(filter: FixFilter, { fixes, jumped }: Admission): TrackPoint[] {
  const points = jumped ? endSegment(filter) : []
  for (const fix of fixes) {
    if (filter.strides) points.push(...stride(filter.strides, fix))
    else filter.strides = beginStrides(fix, filter.nextSegment++)
  }
  return points
}

/** The points that a fix completes. Fixes must come in order of time. */
export function filterFix(filter: FixFilter, fix: Fix): TrackPoint[] {
  return follow(filter, admit(filter.gate, fix))
}

/** The points that the filter still owes if no more fixes come. It is left as it was. */
export function closingPoints(filter: FixFilter): TrackPoint[] {
  const copy = { ...filter, strides: filter.strides && { ...filter.strides } }
  return [...follow(copy, lastAdmission(copy.gate)), ...endSegment(copy)]
}
