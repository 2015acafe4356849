import type { Run } from '../schemas/run'

export type Outing = Pick<Run, 'startedAt' | 'endedAt' | 'distanceM'>

const SHARED_TIME = 0.8
const SHARED_DISTANCE = 2 / 3

/** A watch and a phone never quite agree. A false start overlaps a run without being that run. */
export function isSameOuting(a: Outing, b: Outing): boolean {
  const [aFrom, aTo] = [Date.parse(a.startedAt), Date.parse(a.endedAt)]
  const [bFrom, bTo] = [Date.parse(b.startedAt), Date.parse(b.endedAt)]
  const sharedMs = Math.min(aTo, bTo) - Math.max(aFrom, bFrom)
  return (
    sharedMs >= SHARED_TIME * Math.min(aTo - aFrom, bTo - bFrom) &&
    Math.min(a.distanceM, b.distanceM) >= SHARED_DISTANCE * Math.max(a.distanceM, b.distanceM)
  )
}
