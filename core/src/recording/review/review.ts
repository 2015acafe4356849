import type { TrackPoint } from '../../track/track'
import type { RunFix } from '../fix'
import { labelSamples, type Stretch } from './labels'
import { lineOf, type Position } from './line'
import { samplesOf, type Sample } from './samples'
import { addStrides, NO_STRIDES } from './strides'

export interface Labelled {
  samples: readonly Sample[]
  stretches: readonly Stretch[]
}

export interface Review extends Labelled {
  line: readonly Position[]
  /** With everything counted. Leaving a stretch out only takes points away. */
  points: readonly TrackPoint[]
}

/** What a run's fixes, in order of time, amount to with hindsight. This is what is saved. */
export function review(fixes: readonly RunFix[]): Review {
  const samples = samplesOf(fixes, fixes[0]?.t ?? 0)
  const line = lineOf(fixes)
  const points: TrackPoint[] = []
  const { tail } = addStrides(NO_STRIDES, line, points)
  if (tail) points.push(tail)
  return { samples, stretches: labelSamples(samples), line, points }
}
