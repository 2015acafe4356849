import type { Place } from '../../track/track'
import { extentOf, planeAround, type Offset, type Plane } from '../plane'

/** Runs that start this near an area's newest one belong to it. */
const AREA_RADIUS_M = 6000
/** A map's own margin shows a route that sticks out by this share of the view. */
const MARGIN = 0.1

/** One of the runner's routes, as Your map knows it. */
export interface MapRoute {
  id: string
  lines: Place[][]
}

export const startOf = ({ lines }: MapRoute) => lines[0]?.[0]

/** Two opposite corners of the box round some offsets. */
function cornersOf(offsets: Offset[]): Offset[] {
  const { centre, width, height } = extentOf(offsets)
  return [-0.5, 0.5].map((side) => ({ x: centre.x + side * width, y: centre.y + side * height }))
}

function isWider(all: Offset[], some: Offset[]) {
  const [outer, inner] = [extentOf(all), extentOf(some)]
  const marginM = MARGIN * Math.max(inner.width, inner.height)
  return outer.width > inner.width + marginM || outer.height > inner.height + marginM
}

/** Sorts routes, given newest first, into the towns or districts that they start in. */
export function createAreas<T extends MapRoute>() {
  const found: { plane: Plane; routes: T[]; corners: Offset[] }[] = []
  return {
    add(route: T) {
      const start = startOf(route)
      if (!start) return
      let area = found.find(({ plane }) => {
        const { x, y } = plane.toOffset(start)
        return Math.hypot(x, y) <= AREA_RADIUS_M
      })
      if (!area) found.push((area = { plane: planeAround(start), routes: [], corners: [] }))
      area.routes.push(route)
      area.corners = cornersOf([...area.corners, ...route.lines.flat().map(area.plane.toOffset)])
    },
    /** The area of the newest route comes first. */
    list: () =>
      found.map(({ plane, routes, corners }) => ({
        routes,
        /** What to fit to see every route, or null if fitting `places` already shows them. */
        widerThan: (places: Place[]) =>
          isWider(corners, places.map(plane.toOffset)) ? corners.map(plane.toPlace) : null,
      })),
  }
}
