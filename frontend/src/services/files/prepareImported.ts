import type { ImportedRun } from '@relaxed/core/files/activity'
import { forEachInTurns, type Checkpoint } from '@relaxed/core/files/checkpoint'
import type { TrackPoint } from '@relaxed/core/track/track'
import { encodeTrack } from '@relaxed/core/track/trackCodec'
import { fromByteArray } from 'base64-js'
import { deviceTimeZone } from '../../device/locale'
import { newId } from '../../device/random'
import type { Owner } from '../createServices'
import { prepareRun, type PreparedRun } from '../runs/runLibrary'

// `prepareRun` goes through a whole route at once, which for a day's hike would hold the screen.

const POINTS_AT_ONCE = 1000
/** Hidden zones are found from the ends, so those keep every point. */
const WHOLE_AT_EACH_END = 300

/** Enough of a route for its thumbnail, overview and hidden zones. */
async function sampled(points: TrackPoint[], checkpoint: Checkpoint) {
  const every = Math.ceil(points.length / POINTS_AT_ONCE)
  const kept: TrackPoint[] = []
  await forEachInTurns(points, checkpoint, (point, i) => {
    const isNearEnd = i < WHOLE_AT_EACH_END || i >= points.length - WHOLE_AT_EACH_END
    const isAtBreak = points[i - 1]?.segment !== points[i + 1]?.segment
    if (isNearEnd || isAtBreak || i % every === 0) kept.push(point)
  })
  return kept
}

/** The same text as `packPoints` gives. */
async function packedInTurns(points: TrackPoint[], checkpoint: Checkpoint) {
  let packed = ''
  let spare: number[] = []
  for (let from = 0; from < points.length; from += POINTS_AT_ONCE) {
    // Each point is stored as its change from the one before, which is encoded too and cut off.
    const before = from ? points.slice(from - 1, from) : []
    const encoded = encodeTrack([...before, ...points.slice(from, from + POINTS_AT_ONCE)])
    const fresh = encoded.subarray(from ? encodeTrack(before).length : 0)
    const bytes = new Uint8Array(spare.length + fresh.length)
    bytes.set(spare)
    bytes.set(fresh, spare.length)
    // Base64 takes three bytes at a time.
    const whole = bytes.length - (bytes.length % 3)
    packed += fromByteArray(bytes.subarray(0, whole))
    spare = [...bytes.subarray(whole)]
    await checkpoint()
  }
  return packed + fromByteArray(Uint8Array.from(spare))
}

export async function prepareImported(
  owner: Owner,
  { note, calories, zones, timeZone = deviceTimeZone(), ...run }: ImportedRun,
  checkpoint: Checkpoint,
): Promise<PreparedRun> {
  const packed = await packedInTurns(run.points, checkpoint)
  const points = await sampled(run.points, checkpoint)
  return {
    ...prepareRun(owner, { ...run, id: newId(), timeZone, points }, { note, calories, zones }),
    packed,
  }
}
