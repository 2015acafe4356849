import { countLeading } from '../../lists'
import type { Interval } from '../../track/timeline'
import type { Activity, Reading } from '../activity'

export const NEW_RUN_AFTER_MS = 3600_000

export interface Span {
  readings: Reading[]
  activity: Activity
  /** Dropped from the ends of the file's own span, for lying far off in time. */
  stale: Reading[]
}

export const intervalOf = (outing: Span[]): Interval => ({
  from: outing[0]?.readings[0]?.t ?? 0,
  to: outing.at(-1)?.readings.at(-1)?.t ?? 0,
})

const firstTimeOf = ({ readings }: Span) => readings[0]?.t ?? 0

/** Groups a file's spans by time, whichever tracks they were in. A time is counted once. */
export function outingsOf(spans: Span[]): Span[][] {
  const outings: Span[][] = []
  let reached = -Infinity
  for (const { readings, ...about } of [...spans].sort((a, b) => firstTimeOf(a) - firstTimeOf(b))) {
    if ((readings.at(-1)?.t ?? reached) <= reached) continue
    const span = {
      ...about,
      readings: readings.slice(countLeading(readings, ({ t }) => t < reached)),
    }
    if (firstTimeOf(span) - reached > NEW_RUN_AFTER_MS) outings.push([])
    outings.at(-1)?.push(span)
    reached = readings.at(-1)?.t ?? reached
  }
  return outings
}
