import { placesOf, type RouteDrawing } from '@relaxed/core/route/drawing'
import { viewportFor, type Camera } from '@relaxed/core/route/viewport'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Svg from 'react-native-svg'
import { useProfile } from '../../stores/profile'
import { usePalette } from '../../theme'
import { AppText } from '../AppText'
import { useSize } from '../useSize'
import { GridLayer } from './GridLayer'
import { RouteLayer } from './RouteLayer'
import { TileMap } from './TileMap'
import { useReveal } from './useReveal'

const PADDING = 38

interface Props {
  drawing: RouteDrawing
  /** What a screen reader says, and what shows in place of a route with nothing to draw. */
  label: string
  emptyLabel: string
  style: ViewStyle
  /** The route to fit, if not the one drawn. */
  framing?: RouteDrawing
  /** Use the phone's map where it can work. Without this, it is always the grid. */
  tiles?: boolean
  animated?: boolean
  /** Makes the map movable. The grid shows this camera, with `gridControls` on top. */
  camera?: Camera
  gridControls?(pixelsPerM: number): ReactNode
}

/** A route on the grid, which needs no network, with the phone's map over it once that loads. */
export function RouteMap({
  drawing,
  label,
  emptyLabel,
  style,
  framing = drawing,
  tiles,
  animated,
  camera,
  gridControls,
}: Props) {
  const { units } = useProfile()
  const [size, onLayout] = useSize()
  const [tilesShown, setTilesShown] = useState(false)
  const shown = useReveal(drawing, animated)
  const places = useMemo(() => placesOf(framing), [framing])
  const viewport = useMemo(
    () => size && viewportFor(places, size, PADDING, camera),
    [places, size, camera],
  )
  const isEmpty = places.length === 0
  // A shared route gets no scale bar, since the feed shows no distance.
  const isOwnRoute = drawing.ends !== null
  return (
    <View
      onLayout={onLayout}
      style={[styles.map, style, { backgroundColor: usePalette().mapGround }]}
    >
      <View
        accessible
        role="img"
        aria-label={isEmpty ? emptyLabel : label}
        style={StyleSheet.absoluteFill}
      >
        {viewport && !tilesShown && (
          <Svg width={viewport.width} height={viewport.height}>
            <GridLayer viewport={viewport} units={isOwnRoute ? units : undefined} />
            <RouteLayer drawing={shown} viewport={viewport} />
          </Svg>
        )}
      </View>
      {isEmpty && (
        <AppText aria-hidden variant="small" tone="muted" centred style={styles.empty}>
          {emptyLabel}
        </AppText>
      )}
      {viewport && !tilesShown && gridControls?.(viewport.pixelsPerM)}
      {viewport && tiles && !isEmpty && (
        <TileMap
          drawing={shown}
          viewport={viewport}
          movable={Boolean(camera)}
          onShown={() => setTilesShown(true)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  map: { justifyContent: 'center', overflow: 'hidden' },
  empty: { padding: 16 },
})
