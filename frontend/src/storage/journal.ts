import { liveRunSchema, type LiveRun } from '@relaxed/core/recording/liveRun'
import type { TrackPoint } from '@relaxed/core/track'
import { z } from 'zod'
import { packedPointsSchema, packPoints } from './packedPoints'
import type { JsonStore } from './jsonStore'

const CHUNK_POINTS = 16
const HEAD_KEY = 'head'
const CHUNK_PREFIX = 'chunk:'

const headSchema = z.object({ run: liveRunSchema, chunks: z.int(), loose: packedPointsSchema })

/**
 * The run in progress, on disk. The run and its newest points share one value, so a write is
 * all or nothing, and older points move to chunks, so it is no bigger in hour six.
 */
export function journalOn(storage: JsonStore) {
  let chunks = 0
  let loose: TrackPoint[] = []
  const readChunk = (key: string) => storage.read(key, packedPointsSchema) ?? []

  return {
    /** With a damaged head there is no run, but the chunks still give its points. */
    load(): { run: LiveRun | null; points: TrackPoint[] } {
      const head = storage.read(HEAD_KEY, headSchema)
      chunks = head?.chunks ?? storage.keys(CHUNK_PREFIX).length
      loose = head?.loose ?? []
      const chunked = Array.from({ length: chunks }, (_, i) => readChunk(CHUNK_PREFIX + i))
      return { run: head?.run ?? null, points: [...chunked.flat(), ...loose] }
    },

    /** If this throws, the points are kept and go with the next write. */
    write(run: LiveRun, added: readonly TrackPoint[]) {
      for (const point of added) loose.push(point)
      if (loose.length >= CHUNK_POINTS) {
        storage.write(CHUNK_PREFIX + chunks, packPoints(loose))
        chunks++
        loose = []
      }
      storage.write(HEAD_KEY, { run, chunks, loose: packPoints(loose) })
    },

    clear() {
      storage.empty()
      chunks = 0
      loose = []
    },
  }
}

export type Journal = ReturnType<typeof journalOn>
