import varint from 'varint'
import { STEPS_PER_ACCURACY_M, STEPS_PER_DEGREE, type TrackPoint } from './track'

// Format 1: a version byte, then for each point the change since the one before in time,
// latitude, longitude and accuracy, as zigzag varints. The last is doubled, and is odd when the
// change in segment follows.
const FORMAT = 1
const MOST_BYTES_A_POINT = 5 * 8

const zigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value)
const unzigzag = (value: number) => (value & 1 ? -(value + 1) / 2 : value / 2)

export function encodeTrack(points: readonly TrackPoint[]): Uint8Array {
  const bytes = new Uint8Array(1 + points.length * MOST_BYTES_A_POINT)
  let length = 0
  function put(value: number) {
    varint.encode(value, bytes, length)
    length += varint.encode.bytes ?? 0
  }
  put(FORMAT)
  let last = { t: 0, lat: 0, lon: 0, accuracy: 0, segment: 0 }
  for (const point of points) {
    const next = {
      t: Math.round(point.t),
      lat: Math.round(point.lat * STEPS_PER_DEGREE),
      lon: Math.round(point.lon * STEPS_PER_DEGREE),
      accuracy: Math.round(point.accuracyM * STEPS_PER_ACCURACY_M),
      segment: point.segment,
    }
    const newSegment = next.segment !== last.segment
    put(zigzag(next.t - last.t))
    put(zigzag(next.lat - last.lat))
    put(zigzag(next.lon - last.lon))
    put(zigzag(next.accuracy - last.accuracy) * 2 + Number(newSegment))
    if (newSegment) put(zigzag(next.segment - last.segment))
    last = next
  }
  return bytes.slice(0, length)
}

/** Stops after `most` points. */
export function decodeTrack(bytes: Uint8Array, most = Infinity): TrackPoint[] {
  if (bytes[0] !== FORMAT) throw new Error(`Unknown track format ${bytes[0]}`)
  let offset = 1
  const take = () => {
    const value = varint.decode(bytes, offset)
    offset += varint.decode.bytes ?? 0
    return value
  }
  const points: TrackPoint[] = []
  let [t, lat, lon, accuracy, segment] = [0, 0, 0, 0, 0]
  while (offset < bytes.length && points.length < most) {
    t += unzigzag(take())
    lat += unzigzag(take())
    lon += unzigzag(take())
    const flagged = take()
    accuracy += unzigzag(Math.floor(flagged / 2))
    if (flagged & 1) segment += unzigzag(take())
    points.push({
      t,
      lat: lat / STEPS_PER_DEGREE,
      lon: lon / STEPS_PER_DEGREE,
      accuracyM: accuracy / STEPS_PER_ACCURACY_M,
      segment,
    })
  }
  return points
}
