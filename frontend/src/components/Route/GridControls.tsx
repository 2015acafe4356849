import { clamp } from '@relaxed/core/clamp'
import { WHOLE_ROUTE, type Camera, type Viewport } from '@relaxed/core/route/viewport'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { IconButton } from '../Basics/IconButton'
import type { OnMapPress } from './nativeDrawing'

const ZOOM = { least: 1 / 32, most: 32, step: 1.6 }

interface Props {
  viewport: Viewport
  onMove(change: (camera: Camera) => Camera): void
  onPress?: OnMapPress
}

/** Drag, pinch, tap and buttons for the grid. The phone's map has its own. */
export function GridControls({ viewport: { pixelsPerM, toPlace }, onMove, onPress }: Props) {
  const { t } = useTranslation()
  const zoomBy = (factor: number) =>
    onMove(({ zoom, pan }) => ({
      pan,
      zoom: clamp(zoom * factor, ZOOM.least, ZOOM.most),
    }))
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onMove(({ zoom, pan }) => ({
        zoom,
        pan: { x: pan.x - changeX / pixelsPerM, y: pan.y + changeY / pixelsPerM },
      })),
    )
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(scaleChange))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .onEnd((point, isTap) => isTap && onPress?.(toPlace(point), 1 / pixelsPerM))
  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          raised
          icon="add"
          label={t('run.map.zoomIn')}
          onPress={() => zoomBy(ZOOM.step)}
        />
        <IconButton
          raised
          icon="remove"
          label={t('run.map.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM.step)}
        />
        <IconButton
          raised
          icon="scan-outline"
          label={t('run.map.fit')}
          onPress={() => onMove(() => WHOLE_ROUTE)}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: 10, bottom: 10, flexDirection: 'row', gap: 6 },
})
