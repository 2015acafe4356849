import { WHOLE_ROUTE } from '@relaxed/core/route/viewport'
import type { Recording } from '@relaxed/core/schemas/run'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '../../../components/IconButton'
import { RouteMap } from '../../../components/Route/RouteMap'
import { useRunDrawing } from '../../../components/Route/useRunDrawing'
import { GAP } from '../../../theme'
import { WithRecording, type RunScreenProps } from './WithRecording'

const ZOOM = { least: 0.5, most: 32, step: 1.6 }

function MovableMap({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const [camera, setCamera] = useState(WHOLE_ROUTE)
  const { bottom } = useSafeAreaInsets()
  const zoomBy = (factor: number) =>
    setCamera(({ zoom, pan }) => ({
      pan,
      zoom: Math.min(ZOOM.most, Math.max(ZOOM.least, zoom * factor)),
    }))
  const panBy = (eastM: number, northM: number) =>
    setCamera(({ zoom, pan }) => ({ zoom, pan: { x: pan.x + eastM, y: pan.y + northM } }))

  function controls(pixelsPerM: number) {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => panBy(-changeX / pixelsPerM, changeY / pixelsPerM))
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange))
    return (
      <>
        <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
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
            onPress={() => setCamera(WHOLE_ROUTE)}
          />
        </View>
      </>
    )
  }

  return (
    <RouteMap
      {...useRunDrawing(run)}
      tiles
      camera={camera}
      gridControls={controls}
      style={{ flex: 1, marginBottom: bottom }}
    />
  )
}

export function FullMap({ route }: RunScreenProps) {
  return <WithRecording id={route.params.id}>{(run) => <MovableMap run={run} />}</WithRecording>
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: GAP, bottom: GAP, gap: 8 },
})
