import type { HiddenZone } from '../schemas/run'
import { lineLengthM, type TrackPoint } from '../track/track'
import { extentOf, planeAround } from '../route/plane'
import { sharedRoute } from './sharedRoute'

export const SHAPE_SIZE = 256
/** Less than this is a stub at a zone's edge, which the box would blow up out of all meaning. */
const SHORTEST_SHAPE_M = 150

/** Lines of [x, y] in whole numbers, with north up and y downward. It has no place or scale. */
export type Shape = [number, number][][]

/** All that other people get of a route: what the zones leave of it, fitted to a box. */
export function sharedShape(outline: readonly TrackPoint[], zones: readonly HiddenZone[]): Shape {
  const route = sharedRoute(outline, zones)
  const origin = route[0]?.[0]
  if (!origin || route.reduce((sum, line) => sum + lineLengthM(line), 0) < SHORTEST_SHAPE_M)
    return []
  const { toOffset } = planeAround(origin)
  const lines = route.map((line) => line.map(toOffset))
  const { centre, width, height } = extentOf(lines.flat())
  const scale = SHAPE_SIZE / Math.max(width, height)
  const inBox = (fromCentre: number, size: number) =>
    Math.abs(Math.round((fromCentre + size / 2) * scale))
  return lines.map((line) =>
    line.map(({ x, y }) => [inBox(x - centre.x, width), inBox(centre.y - y, height)]),
  )
}
