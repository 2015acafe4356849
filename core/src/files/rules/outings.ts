import { countLeading } from '../../search'
import type { Activity, Sample } from '../activity'

const NEW_RUN_AFTER_MS = 3600_000

export interface Stretch {
  samples: Sample[]
  activity: Activity
}

export interface Period {
  from: number
  to: number
}

export const periodOf = (outing: Stretch[]): Period => ({
  from: outing[0]?.samples[0]?.t ?? 0,
  to: outing.at(-1)?.samples.at(-1)?.t ?? 0,
})

const startOf = ({ samples }: Stretch) => samples[0]?.t ?? 0

/** Groups a file's stretches by time, whichever tracks they were in. A time is counted once. */
export function outingsOf(stretches: Stretch[]): Stretch[][] {
  const outings: Stretch[][] = []
  let reached = -Infinity
  for (const { samples, activity } of [...stretches].sort((a, b) => startOf(a) - startOf(b))) {
    if ((samples.at(-1)?.t ?? reached) <= reached) continue
    const stretch = {
      activity,
      samples: samples.slice(countLeading(samples, ({ t }) => t < reached)),
    }
    if (startOf(stretch) - reached > NEW_RUN_AFTER_MS) outings.push([])
    outings.at(-1)?.push(stretch)
    reached = samples.at(-1)?.t ?? reached
  }
  return outings
}
