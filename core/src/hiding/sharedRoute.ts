import type { HiddenZone } from '../schemas/run'
import { isLine, splitSegments, type Place, type TrackPoint } from '../track/track'
import { planeAround, type Offset } from '../route/plane'
import { zonesNear } from './zonesNear'

// Covers the flat map's error at a zone's edge.
const MARGIN_M = 2

/** The shares of the way from `a` to `b` at which the line enters and leaves a circle at 0,0. */
function crossing(a: Offset, b: Offset, radius: number): [number, number] | null {
  const [dx, dy] = [b.x - a.x, b.y - a.y]
  const lengthSquared = dx * dx + dy * dy
  if (!lengthSquared) return Math.hypot(a.x, a.y) < radius ? [0, 1] : null
  const nearest = -(a.x * dx + a.y * dy) / lengthSquared
  const halfSquared = nearest ** 2 - (a.x ** 2 + a.y ** 2 - radius ** 2) / lengthSquared
  if (halfSquared <= 0) return null
  const [enter, leave] = [nearest - Math.sqrt(halfSquared), nearest + Math.sqrt(halfSquared)]
  return enter < 1 && leave > 0 ? [enter, leave] : null
}

export function entersZone(line: readonly Place[], zone: HiddenZone): boolean {
  const offsets = line.map(planeAround(zone).toOffset)
  return offsets.some((to, i) => crossing(offsets[i - 1] ?? to, to, zone.radiusM))
}

function cutOut(line: Place[], zone: HiddenZone): Place[][] {
  const plane = planeAround(zone)
  const pieces: Place[][] = []
  let piece: Place[] = []
  line.forEach((to, i) => {
    const from = line[i - 1]
    if (!from) return
    const [a, b] = [plane.toOffset(from), plane.toOffset(to)]
    const along = (share: number) =>
      plane.toPlace({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share })
    const inside = crossing(a, b, zone.radiusM + MARGIN_M)
    const [enter, leave] = inside ?? [1, 1]
    if (enter > 0) piece.push(...(piece.length ? [] : [from]), inside ? along(enter) : to)
    if (!inside) return
    pieces.push(piece)
    piece = leave < 1 ? [along(leave), to] : []
  })
  return [...pieces, piece].filter(isLine)
}

/** A route's outline with every zone cut out. It still holds places, so only its shape is shared. */
export function sharedRoute(
  outline: readonly TrackPoint[],
  zones: readonly HiddenZone[],
): Place[][] {
  const lines: Place[][] = splitSegments(outline).filter(isLine)
  return zonesNear(lines, zones).reduce(
    (pieces, zone) => pieces.flatMap((piece) => cutOut(piece, zone)),
    lines,
  )
}
