import { decode, encode } from '@googlemaps/polyline-codec'
import { splitSegments, type Place, type TrackPoint } from '../track/track'
import { simplifyLines } from './simplify'

const MOST_VERTICES = 100

/**
 * Where a run went, small enough to list with it: an encoded polyline for each segment, with
 * spaces between. It holds places, so it is for the runner alone.
 */
export function overviewOf(points: readonly TrackPoint[]): string {
  return simplifyLines(splitSegments(points), MOST_VERTICES)
    .map((line) => encode(line.map(({ lat, lon }) => [lat, lon])))
    .join(' ')
}

export function readOverview(overview: string): Place[][] {
  if (!overview) return []
  return overview.split(' ').map((line) => decode(line).map(([lat, lon]) => ({ lat, lon })))
}
