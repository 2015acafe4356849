import { clamp } from '../../clamp'
import type { Place } from '../../track/track'
import type { MapRoute } from './areas'
import { planeAround, type Offset } from '../plane'

/** A finger cannot tell lines apart that lie within this share of its reach. */
const SAME_LINE_SHARE = 0.15

/** From the plane's origin to the nearest point between two offsets. */
function metresToEdge(from: Offset, to: Offset): number {
  const [east, north] = [to.x - from.x, to.y - from.y]
  const along = -(from.x * east + from.y * north) / (east * east + north * north || 1)
  const share = clamp(along, 0, 1)
  return Math.hypot(from.x + share * east, from.y + share * north)
}

/** The route under a tap. Where several share a street, it is the first, which is drawn on top. */
export function nearestRoute(routes: readonly MapRoute[], tap: Place, reachM: number) {
  const { toOffset } = planeAround(tap)
  const distancesM = routes.map(({ lines }) =>
    Math.min(
      ...lines.flatMap((line) =>
        line.map(toOffset).map((to, i, all) => metresToEdge(all[i - 1] ?? to, to)),
      ),
    ),
  )
  const limitM = Math.min(reachM, Math.min(...distancesM) + SAME_LINE_SHARE * reachM)
  return routes[distancesM.findIndex((metres) => metres <= limitM)]
}
