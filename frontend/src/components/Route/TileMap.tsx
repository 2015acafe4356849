import type { RouteDrawing } from '@relaxed/core/route/drawing'
import type { Viewport } from '@relaxed/core/route/viewport'
import type { Place } from '@relaxed/core/track'
import { useEffect, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import MapView, { Marker, Polyline } from 'react-native-maps'
import Svg from 'react-native-svg'
import { buildSettings } from '../../device/buildSettings'
import { isConnected } from '../../device/connection'
import { usePalette } from '../../theme'
import { DistanceMarker, FinishMarker, StartMarker } from './Markers'

interface Props {
  drawing: RouteDrawing
  /** The view to open on. */
  viewport: Viewport
  movable?: boolean
  onShown(): void
}

// There is no event for tiles that fail, only one for tiles that came.
const TILE_TIMEOUT_MS = 8000
const PIN_SIZE = 60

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

function Pin({ place, children }: { place: Place; children: ReactNode }) {
  return (
    <Marker coordinate={coordinateOf(place)} anchor={{ x: 0.5, y: 0.5 }} tappable={false}>
      <Svg
        width={PIN_SIZE}
        height={PIN_SIZE}
        viewBox={[-PIN_SIZE / 2, -PIN_SIZE / 2, PIN_SIZE, PIN_SIZE].join(' ')}
      >
        {children}
      </Svg>
    </Marker>
  )
}

/** The phone's own map. It stays unseen, over the grid, until it has something to show. */
export function TileMap({
  drawing: { lines, gaps, marks, ends },
  viewport,
  movable = false,
  onShown,
}: Props) {
  const { green } = usePalette()
  const [state, setState] = useState<'off' | 'loading' | 'shown'>('off')
  const region = regionOf(viewport)
  // Android crashes without a key, and across longitude 180 a map may join the line the long way.
  const possible =
    (Platform.OS === 'ios' || buildSettings().hasAndroidMapsKey) && region.longitudeDelta > 0

  useEffect(() => {
    if (possible) void isConnected().then((online) => online && setState('loading'))
  }, [possible])

  useEffect(() => {
    if (state !== 'loading') return
    const timer = setTimeout(
      () => setState((now) => (now === 'loading' ? 'off' : now)),
      TILE_TIMEOUT_MS,
    )
    return () => clearTimeout(timer)
  }, [state])

  function show() {
    setState('shown')
    onShown()
  }

  if (state === 'off') return null
  return (
    <View
      style={[StyleSheet.absoluteFill, state !== 'shown' && styles.unseen]}
      pointerEvents={movable && state === 'shown' ? 'auto' : 'none'}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        {...(Platform.OS === 'ios' ? { onMapReady: show } : { onMapLoaded: show })}
      >
        {lines.map((line, i) => (
          <Polyline
            key={i}
            coordinates={line.map(coordinateOf)}
            strokeColor={green}
            strokeWidth={5}
          />
        ))}
        {gaps.map((gap, i) => (
          <Polyline
            key={`gap${i}`}
            coordinates={gap.map(coordinateOf)}
            strokeColor={green}
            strokeWidth={3}
            lineDashPattern={[4, 10]}
          />
        ))}
        {marks.map(({ place, count }) => (
          <Pin key={`mark${count}`} place={place}>
            <DistanceMarker count={count} />
          </Pin>
        ))}
        {ends && (
          <Pin place={ends.start}>
            <StartMarker />
          </Pin>
        )}
        {ends && (
          <Pin place={ends.finish}>
            <FinishMarker />
          </Pin>
        )}
      </MapView>
    </View>
  )
}

const styles = StyleSheet.create({
  // Not zero, or Android may skip drawing the map and never report it loaded.
  unseen: { opacity: 0.01 },
})
