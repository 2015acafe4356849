import { planeAround } from '../route/plane'
import type { Place } from '../track/track'

/** How near any part of any line comes, not just its vertices. */
export function nearestM(pieces: Place[][], place: Place) {
  const { toOffset } = planeAround(place)
  const gaps = pieces.flatMap((piece) =>
    piece.slice(1).map((to, i) => {
      const [a, b] = [toOffset(piece[i] ?? to), toOffset(to)]
      const [dx, dy] = [b.x - a.x, b.y - a.y]
      const share = Math.min(1, Math.max(0, -(a.x * dx + a.y * dy) / (dx * dx + dy * dy || 1)))
      return Math.hypot(a.x + share * dx, a.y + share * dy)
    }),
  )
  return Math.min(...gaps)
}
