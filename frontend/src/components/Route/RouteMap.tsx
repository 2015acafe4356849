import { placesOf, type RouteDrawing } from '@relaxed/core/route/drawing'
import type { Viewport } from '@relaxed/core/route/viewport'
import { memo, useCallback, useMemo } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { usePalette } from '../../theme'
import { MapSurface } from './MapSurface'
import { pinsOf } from './Markers'
import { RouteLayer } from './RouteLayer'
import { useReveal } from './useReveal'

interface Props {
  drawing: RouteDrawing
  /** What a screen reader says, and what shows in place of a route with nothing to draw. */
  label: string
  emptyLabel: string
  style: StyleProp<ViewStyle>
  /** The route to fit, if not the one drawn. */
  framing?: RouteDrawing
  /** Use the phone's map where it can work. Only for a drawing that seldom changes. */
  tiles?: boolean
  /** The route draws itself on the grid, before the phone's map takes over. */
  animated?: boolean
  movable?: boolean
}

/** One run's route, with its start, finish and distance marks. A live tick does not redraw it. */
export const RouteMap = memo(function RouteMap({
  drawing,
  framing = drawing,
  tiles,
  animated,
  ...surface
}: Props) {
  const { green, outline } = usePalette()
  const shown = useReveal(drawing, animated)
  const places = useMemo(() => placesOf(framing), [framing])
  const drawNative = useCallback(
    (fitted: Viewport) => ({
      pins: pinsOf(drawing, fitted),
      lines: [
        ...(drawing.faint ?? []).map((line) => ({ places: line, color: outline, width: 3 })),
        ...drawing.lines.map((line) => ({ places: line, color: green, width: 5 })),
        ...drawing.gaps.map((gap) => ({ places: gap, color: green, width: 3, dashed: true })),
      ],
    }),
    [drawing, green, outline],
  )
  return (
    <MapSurface
      {...surface}
      places={places}
      drawNative={tiles ? drawNative : undefined}
      holdGrid={shown !== drawing}
    >
      {(viewport) => <RouteLayer drawing={shown} viewport={viewport} />}
    </MapSurface>
  )
})
