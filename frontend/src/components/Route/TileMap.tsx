import { useIsFocused } from '@react-navigation/native'
import { metresPerDegree } from '@relaxed/core/track/ellipsoid'
import type { Viewport } from '@relaxed/core/route/viewport'
import type { Place } from '@relaxed/core/track/track'
import { useEffect, useMemo, useRef, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import MapView, { Marker, Polyline, type MapPressEvent } from 'react-native-maps'
import Svg from 'react-native-svg'
import { buildSettings } from '../../device/buildSettings'
import { isConnected } from '../../device/connection'
import type { NativeDrawing, OnMapPress } from './nativeDrawing'

interface Props {
  drawing: NativeDrawing
  /** The view to open on. The map moves to a new one. */
  viewport: Viewport
  visible: boolean
  movable?: boolean
  onReadyChange(ready: boolean): void
  onPress?: OnMapPress
}

// There is no event for tiles that fail, only one for tiles that came.
const TILE_TIMEOUT_MS = 8000
const PIN_SIZE = 60
const PIN_BOX = [-PIN_SIZE / 2, -PIN_SIZE / 2, PIN_SIZE, PIN_SIZE].join(' ')
const PIN_ANCHOR = { x: 0.5, y: 0.5 }
const DASHES = [4, 10]

const coordinateOf = ({ lat, lon }: Place) => ({ latitude: lat, longitude: lon })

function regionOf({ width, height, toPlace }: Viewport) {
  const [northWest, southEast] = [toPlace({ x: 0, y: 0 }), toPlace({ x: width, y: height })]
  const centre = coordinateOf(toPlace({ x: width / 2, y: height / 2 }))
  return {
    ...centre,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  }
}

// Android loses a child when another is inserted before it. So pins come first, a change in their
// number makes a new map, and lines are only ever added or removed at the end.
function featuresOf({ pins, lines }: NativeDrawing) {
  return [
    ...pins.map(({ place, marker }, i) => (
      <Marker key={`pin${i}`} coordinate={coordinateOf(place)} anchor={PIN_ANCHOR} tappable={false}>
        <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox={PIN_BOX}>
          {marker}
        </Svg>
      </Marker>
    )),
    ...lines.map(({ places, color, width, dashed }, i) => (
      <Polyline
        key={`line${i}`}
        coordinates={places.map(coordinateOf)}
        strokeColor={color}
        strokeWidth={width}
        lineDashPattern={dashed ? DASHES : undefined}
        zIndex={i}
      />
    )),
  ]
}

function LoadingMap({ drawing, viewport, visible, movable, onReadyChange, onPress }: Props) {
  const [state, setState] = useState<'off' | 'loading' | 'ready'>('off')
  const map = useRef<MapView>(null)
  const region = useMemo(() => regionOf(viewport), [viewport])
  const regionInView = useRef(region)
  const features = useMemo(() => featuresOf(drawing), [drawing])

  useEffect(() => void isConnected().then((online) => online && setState('loading')), [])

  useEffect(() => {
    if (state !== 'loading') return
    const timer = setTimeout(
      () => setState((now) => (now === 'loading' ? 'off' : now)),
      TILE_TIMEOUT_MS,
    )
    return () => clearTimeout(timer)
  }, [state])

  useEffect(() => {
    if (state !== 'ready') return
    onReadyChange(true)
    return () => onReadyChange(false)
  }, [state, onReadyChange])

  useEffect(() => {
    if (state === 'ready') map.current?.animateToRegion(region)
  }, [state, region])

  function press({ nativeEvent: { coordinate } }: MapPressEvent) {
    const heightM = regionInView.current.latitudeDelta * metresPerDegree(coordinate.latitude).north
    onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude }, heightM / viewport.height)
  }

  if (state === 'off') return null
  return (
    <View
      style={[StyleSheet.absoluteFill, !visible && styles.unseen]}
      pointerEvents={movable && visible ? 'auto' : 'none'}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onRegionChangeComplete={(moved) => (regionInView.current = moved)}
        onPress={press}
        {...{ [Platform.OS === 'ios' ? 'onMapReady' : 'onMapLoaded']: () => setState('ready') }}
      >
        {features}
      </MapView>
    </View>
  )
}

/** The phone's own map. It loads unseen, over the grid, and says when it has something to show. */
export function TileMap(props: Props) {
  const isUncovered = useIsFocused()
  // Android crashes without a key, and brings a covered map back with the lines that it began with.
  // Across longitude 180 a map may join the line the long way.
  const possible =
    (Platform.OS === 'ios' || (buildSettings().hasAndroidMapsKey && isUncovered)) &&
    regionOf(props.viewport).longitudeDelta > 0
  return possible && <LoadingMap key={props.drawing.pins.length} {...props} />
}

const styles = StyleSheet.create({
  // Not zero, or Android may skip drawing the map and never report it loaded.
  unseen: { opacity: 0.01 },
})
