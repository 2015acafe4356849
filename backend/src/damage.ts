import { isPossiblePoint } from '@relaxed/core/track/checkTrack'
import { decodeTrack } from '@relaxed/core/track/trackCodec'
import { loggable } from './errors'
import type { Log } from './progress'

/** What `read` gives. If the stored run makes it fail, the run is named in the log and set aside. */
export function unlessDamaged<T>(log: Log, runId: string, read: () => T): T | undefined {
  try {
    return read()
  } catch (error) {
    log({ damagedRun: runId, ...loggable(error) })
    return undefined
  }
}

/** Damaged bytes often decode, but to places and times that cannot be. */
export function decodeStored(packed: Uint8Array) {
  const points = decodeTrack(packed)
  if (!points.every(isPossiblePoint)) throw new RangeError('A stored point is impossible')
  return points
}
