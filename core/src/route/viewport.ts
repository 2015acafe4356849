import type { Place } from '../track/track'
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

/** Fits places into a picture with north up and true proportions, clear of any buttons at its edges. */
export function viewportFor(
  places: readonly Place[],
  { width, height }: Size,
  padding: number,
  { bottom = 0, right = 0 } = {},
): Viewport {
  const origin = places[0] ?? { lat: 0, lon: 0 }
  const plane = planeAround(origin)
  const extent = extentOf([origin, ...places].map(plane.toOffset))
  const fit = (room: number, metres: number) =>
    Math.max(1, room - 2 * padding) / Math.max(metres, NARROWEST_VIEW_M)
  const middle = { x: (width - right) / 2, y: (height - bottom) / 2 }

  function seenBy({ zoom, pan }: Camera): Viewport {
    const pixelsPerM =
      zoom * Math.min(fit(width - right, extent.width), fit(height - bottom, extent.height))
    const centre = { x: extent.centre.x + pan.x, y: extent.centre.y + pan.y }
    function toPixel(place: Place): Offset {
      const { x, y } = plane.toOffset(place)
      return {
        x: middle.x + (x - centre.x) * pixelsPerM,
        y: middle.y - (y - centre.y) * pixelsPerM,
      }
    }
    function toPlace({ x, y }: Offset): Place {
      return plane.toPlace({
        x: centre.x + (x - middle.x) / pixelsPerM,
        y: centre.y - (y - middle.y) / pixelsPerM,
      })
    }
    return { width, height, pixelsPerM, origin, toPixel, toPlace, seenBy }
  }
  return seenBy(WHOLE_ROUTE)
}
