import type { Place } from '../track'
import { planeAround, type Plane } from './plane'

/** Runs that start this near an area's newest one belong to it. */
const AREA_RADIUS_M = 6000

/** One of the runner's routes, as Your map knows it. */
export interface MapRoute {
  id: string
  lines: Place[][]
}

export const startOf = ({ lines }: MapRoute) => lines[0]?.[0]

/** Sorts routes, given newest first, into the towns or districts that they start in. */
export function createAreas<T extends MapRoute>() {
  const found: { plane: Plane; routes: T[] }[] = []
  return {
    add(route: T) {
      const start = startOf(route)
      if (!start) return
      const area = found.find(({ plane }) => {
        const { x, y } = plane.toOffset(start)
        return Math.hypot(x, y) <= AREA_RADIUS_M
      })
      if (area) area.routes.push(route)
      else found.push({ plane: planeAround(start), routes: [route] })
    },
    /** The area of the newest route comes first. */
    list: () => found.map(({ routes }) => routes),
  }
}
