import { viewportFor, WHOLE_ROUTE, type Size, type Viewport } from '@relaxed/core/route/viewport'
import type { Place } from '@relaxed/core/track/track'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg from 'react-native-svg'
import { useProfile } from '../../stores/profile'
import { usePalette } from '../../theme'
import { Hint } from '../Basics/Hint'
import { useSize } from '../Layout/useSize'
import { GridControls } from './GridControls'
import { GridLayer } from './GridLayer'
import type { NativeDrawing, OnMapPress } from './nativeDrawing'
import { TileMap } from './TileMap'

const paddingFor = ({ height }: Size) => Math.min(36, height / 4)
/** For the zoom buttons, or else for a button in the top corner, which must not hide the flag. */
const ROOM = { movable: { bottom: 30 }, still: { right: 20 } }

interface Props {
  /** What to fit. A new list also undoes any dragging and zooming. */
  places: Place[]
  /** What a screen reader says, and what shows when there are no places. */
  label: string
  emptyLabel: string
  style: StyleProp<ViewStyle>
  /** Draws on the grid. `fitted` is the view before any dragging or zooming. */
  children(viewport: Viewport, fitted: Viewport): ReactNode
  /** The same for the phone's map. Without it, this is always the grid. Keep it stable. */
  drawNative?(fitted: Viewport): NativeDrawing
  /** Keeps the phone's map unseen for now, while it loads. */
  holdGrid?: boolean
  movable?: boolean
  onPress?: OnMapPress
}

/** The grid, which needs no network, with the phone's map over it once that loads. */
export function MapSurface(props: Props) {
  const { places, label, emptyLabel, style, children, drawNative, holdGrid, movable, onPress } =
    props
  const { units } = useProfile()
  const { mapGround } = usePalette()
  const [size, onLayout] = useSize()
  const [tilesReady, setTilesReady] = useState(false)
  const [moved, setMoved] = useState({ places, camera: WHOLE_ROUTE })
  const cameraOf = (state: typeof moved) => (state.places === places ? state.camera : WHOLE_ROUTE)
  const camera = cameraOf(moved)

  const fitted = useMemo(
    () => size && viewportFor(places, size, paddingFor(size), movable ? ROOM.movable : ROOM.still),
    [places, size, movable],
  )
  const viewport = fitted?.seenBy(camera)
  const isEmpty = places.length === 0
  const native = useMemo(() => fitted && drawNative?.(fitted), [fitted, drawNative])
  const onTiles = tilesReady && !holdGrid

  return (
    <View onLayout={onLayout} style={[styles.map, style, { backgroundColor: mapGround }]}>
      <View
        accessible
        role="img"
        aria-label={isEmpty ? emptyLabel : label}
        style={StyleSheet.absoluteFill}
      >
        {fitted && viewport && !onTiles && (
          <Svg width={viewport.width} height={viewport.height}>
            <GridLayer viewport={viewport} units={isEmpty ? undefined : units} />
            {children(viewport, fitted)}
          </Svg>
        )}
      </View>
      {isEmpty && (
        <Hint aria-hidden centred style={styles.empty}>
          {emptyLabel}
        </Hint>
      )}
      {viewport && movable && !onTiles && !isEmpty && (
        <GridControls
          viewport={viewport}
          onMove={(change) => setMoved((state) => ({ places, camera: change(cameraOf(state)) }))}
          onPress={onPress}
        />
      )}
      {fitted && native && !isEmpty && (
        <TileMap
          drawing={native}
          viewport={fitted}
          visible={onTiles}
          movable={movable}
          onReadyChange={setTilesReady}
          onPress={onPress}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  map: { justifyContent: 'center', overflow: 'hidden' },
  empty: { padding: 16 },
})
