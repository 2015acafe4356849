import type { Run } from '@relaxed/core/schemas/run'
import { renumberSegments, type TrackPoint } from '@relaxed/core/track/track'
import { z } from 'zod'
import { ifThereIsRoom } from '../disk/ifThereIsRoom'
import type { OwnerStorage } from '../owner/ownerData'
import { packedPointsSchema, packPoints } from './packedPoints'
import type { Runs } from './runs'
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

/** The points of one owner's runs. */
export function openPoints({ storage, routes }: OwnerStorage, runs: Runs) {
  const readPacked = (id: string) => routes().read(id, z.string())
  const writePacked = (id: string, packed: string) => routes().write(id, packed)
  const read = (id: string) => unpackFor(runs.read(id), readPacked(id))

  function remove(id: string) {
    routes().remove(id)
    routes().wipe()
  }

  /** Without room the mark stays, for the next launch. */
  function cut(id: string, points = read(id)) {
    ifThereIsRoom(() => {
      if (points) writePacked(id, packPoints(points))
      storage().remove(UNCUT_PREFIX + id)
    })
    routes().wipe()
    // The run's earlier overview shows that part too.
    storage().wipe()
  }

  return {
    ...{ read, readPacked, writePacked, remove },
    has: (id: string) => routes().has(id),

    /** Adds both or neither. A run from the server may have no points here. */
    addWithRun(run: StoredRun, packed: string | undefined) {
      if (packed) writePacked(run.id, packed)
      try {
        runs.write(run)
      } catch (error) {
        if (!runs.read(run.id)) remove(run.id)
        throw error
      }
    },

    /** Writes a run that was trimmed, and erases the part that was cut. */
    writeTrimmed(run: StoredRun, points: TrackPoint[]) {
      storage().write(UNCUT_PREFIX + run.id, true)
      runs.write(run)
      cut(run.id, points)
    },

    finishTrims() {
      for (const key of storage().keys(UNCUT_PREFIX)) cut(key.slice(UNCUT_PREFIX.length))
    },
  }
}
