import type { Place } from '../track'
import { extentOf, planeAround, type Offset } from './plane'

/** A short route is not blown up beyond this, where GPS wobble would fill the picture. */
const NARROWEST_VIEW_M = 120

export interface Size {
  width: number
  height: number
}

/** How the viewer has moved the map: `pan` is in metres east and north. */
export interface Camera {
  zoom: number
  pan: Offset
}

export const WHOLE_ROUTE: Camera = { zoom: 1, pan: { x: 0, y: 0 } }

export interface Viewport extends Size {
  pixelsPerM: number
  /** A fixed place, which the grid's lines go through. */
  origin: Place
  toPixel(place: Place): Offset
  toPlace(pixel: Offset): Place
  /** The fitted view, moved. It costs the same however many places were fitted. */
  seenBy(camera: Camera): Viewport
}

/** Fits places into a picture with north up and true proportions, above any `footer`. */
export function viewportFor(
  places: readonly Place[],
  { width, height }: Size,
  padding: number,
  footer = 0,
): Viewport {
  const origin = places[0] ?? { lat: 0, lon: 0 }
  const plane = planeAround(origin)
  const extent = extentOf([origin, ...places].map(plane.toOffset))
  const fit = (room: number, metres: number) =>
    Math.max(1, room - 2 * padding) / Math.max(metres, NARROWEST_VIEW_M)
  const middle = (height - footer) / 2

  function seenBy({ zoom, pan }: Camera): Viewport {
    const pixelsPerM =
      zoom * Math.min(fit(width, extent.width), fit(height - footer, extent.height))
    const centre = { x: extent.centre.x + pan.x, y: extent.centre.y + pan.y }
    function toPixel(place: Place): Offset {
      const { x, y } = plane.toOffset(place)
      return {
        x: width / 2 + (x - centre.x) * pixelsPerM,
        y: middle - (y - centre.y) * pixelsPerM,
      }
    }
    function toPlace({ x, y }: Offset): Place {
      return plane.toPlace({
        x: centre.x + (x - width / 2) / pixelsPerM,
        y: centre.y - (y - middle) / pixelsPerM,
      })
    }
    return { width, height, pixelsPerM, origin, toPixel, toPlace, seenBy }
  }
  return seenBy(WHOLE_ROUTE)
}
