import type { EditCounts } from '../sync/editCounts'
import type { Run } from '../schemas/run'

export type Outing = Pick<Run, 'startedAt' | 'endedAt' | 'distanceM'> & { editCounts?: EditCounts }

const SHARED_TIME = 0.8
const SHARED_DISTANCE = 0.5

export const outingOf = ({ startedAt, endedAt, distanceM }: Outing): Outing => ({
  startedAt,
  endedAt,
  distanceM,
})

const wasTrimmed = ({ editCounts }: Outing) => Object.keys(editCounts?.route ?? {}).length > 0

/**
 * A watch and a phone never quite agree. A false start overlaps a run without being that run, but
 * a run that was trimmed is the same outing however little of it is left.
 */
export function isSameOuting(a: Outing, b: Outing): boolean {
  const [aFrom, aTo] = [Date.parse(a.startedAt), Date.parse(a.endedAt)]
  const [bFrom, bTo] = [Date.parse(b.startedAt), Date.parse(b.endedAt)]
  const sharedMs = Math.min(aTo, bTo) - Math.max(aFrom, bFrom)
  if (wasTrimmed(a) && wasTrimmed(b) && sharedMs > 0) return true
  const [shorter, longer] = a.distanceM < b.distanceM ? [a, b] : [b, a]
  return (
    sharedMs >= SHARED_TIME * Math.min(aTo - aFrom, bTo - bFrom) &&
    (wasTrimmed(shorter) || shorter.distanceM >= SHARED_DISTANCE * longer.distanceM)
  )
}
