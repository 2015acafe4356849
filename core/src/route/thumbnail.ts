import simplify from 'simplify-js'
import { splitSegments, type TrackPoint } from '../track/track'
import { extentOf, planeAround } from './plane'

export const THUMBNAIL_SIZE = 100
const MOST_POINTS = 200

/** The whole route as an SVG path for the runner's own lists, centred in a square with north up. */
export function thumbnailOf(points: readonly TrackPoint[]): string {
  if (!points[0]) return ''
  const plane = planeAround(points[0])
  // Sampling keeps the cost the same however long the run is.
  const count = Math.min(points.length, MOST_POINTS)
  const spacing = (points.length - 1) / Math.max(count - 1, 1)
  const sampled = Array.from({ length: count }).flatMap(
    (_, i) => points[Math.round(i * spacing)] ?? [],
  )
  const lines = splitSegments(sampled).map((segment) => segment.map(plane.toOffset))
  const { centre, width, height } = extentOf(lines.flat())
  const scale = THUMBNAIL_SIZE / Math.max(width, height, 1)
  const inBox = (metres: number) => Math.round(THUMBNAIL_SIZE / 2 + metres * scale)
  return lines
    .map((line) =>
      simplify(line, 2 / scale)
        .map(({ x, y }) => `${inBox(x - centre.x)} ${inBox(centre.y - y)}`)
        .join('L'),
    )
    .map((path) => `M${path}`)
    .join('')
}
