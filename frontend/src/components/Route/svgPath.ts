import type { Viewport } from '@relaxed/core/route/viewport'
import type { Place } from '@relaxed/core/track/track'

/** "x y", with enough digits to stay smooth when the picture is enlarged. */
export function pixelOf(place: Place, { toPixel }: Viewport): string {
  const { x, y } = toPixel(place)
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

export const pathOf = (lines: Place[][], viewport: Viewport) =>
  lines.map((line) => `M${line.map((place) => pixelOf(place, viewport)).join('L')}`).join('')
