import type { Run } from '@relaxed/core/schemas/run'
import { renumberSegments, type TrackPoint } from '@relaxed/core/track/track'
import { z } from 'zod'
import { ifThereIsRoom } from '../disk/ifThereIsRoom'
import { ownerStorage, routesStorage } from '../owner/owner'
import { packedPointsSchema, packPoints } from './packedPoints'
import { readRun, writeRuns } from './runs'
import type { StoredRun } from './storedRun'

// A trim is complete once the run is written: its points are those within its times. Cutting the
// stored ones comes after, so that no failure can leave a run's figures with another route.

const UNCUT_PREFIX = 'uncut:'

const isTrimmed = (run?: StoredRun): run is StoredRun => Boolean(run?.editCounts.route)

function pointsWithin(points: TrackPoint[], run: Pick<Run, 'startedAt' | 'endedAt'>) {
  const [from, to] = [Date.parse(run.startedAt), Date.parse(run.endedAt)]
  return renumberSegments(points.filter(({ t }) => t >= from && t <= to))
}

/** The points that belong to a run, from ones that may have been packed before it was trimmed. */
export function unpackFor(run: StoredRun | undefined, packed: string | undefined) {
  const points = packedPointsSchema.safeParse(packed).data
  return points && isTrimmed(run) ? pointsWithin(points, run) : points
}

/** The same, still packed. Only a trimmed run's have to be decoded. */
export function packedFor(run: StoredRun, packed: string | undefined) {
  if (!isTrimmed(run)) return packed
  const points = unpackFor(run, packed)
  return points && packPoints(points)
}

export const hasPoints = (id: string) => routesStorage().has(id)

export const readPackedPoints = (id: string) => routesStorage().read(id, z.string())

export const readPoints = (id: string) => unpackFor(readRun(id), readPackedPoints(id))

export const writePackedPoints = (id: string, packed: string) => routesStorage().write(id, packed)

export function removePoints(id: string) {
  routesStorage().remove(id)
  routesStorage().wipe()
}

/** Without room the mark stays, for the next launch. */
function cutPoints(id: string, points = readPoints(id)) {
  ifThereIsRoom(() => {
    if (points) writePackedPoints(id, packPoints(points))
    ownerStorage().remove(UNCUT_PREFIX + id)
  })
  routesStorage().wipe()
  // The run's earlier overview shows that part too.
  ownerStorage().wipe()
}

/** Writes a run that was trimmed, and erases the part that was cut. */
export function writeTrimmedRun(run: StoredRun, points: TrackPoint[]) {
  ownerStorage().write(UNCUT_PREFIX + run.id, true)
  writeRuns([run])
  cutPoints(run.id, points)
}

export function cutUncutPoints() {
  for (const key of ownerStorage().keys(UNCUT_PREFIX)) cutPoints(key.slice(UNCUT_PREFIX.length))
}

/** Adds both or neither. A run from the server may have no points here. */
export function addRunWithPoints(run: StoredRun, packed: string | undefined) {
  if (packed) writePackedPoints(run.id, packed)
  try {
    writeRuns([run])
  } catch (error) {
    if (!readRun(run.id)) removePoints(run.id)
    throw error
  }
}
