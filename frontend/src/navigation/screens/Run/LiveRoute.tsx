import { placesOf } from '@relaxed/core/route/drawing'
import { viewportFor } from '@relaxed/core/route/viewport'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G } from 'react-native-svg'
import { AppText } from '../../../components/AppText'
import { GridLayer } from '../../../components/Route/GridLayer'
import { RouteLayer } from '../../../components/Route/RouteLayer'
import { pixelOf } from '../../../components/Route/svgPath'
import { useSize } from '../../../components/useSize'
import { useLiveRoute } from '../../../stores/liveRoute'
import { RADIUS, usePalette } from '../../../theme'

const PADDING = 24

/** The route so far on the grid, with a dot where the runner is. It takes the room that is left. */
export function LiveRoute() {
  const { t } = useTranslation()
  const { mapGround, accent, card, green } = usePalette()
  const drawing = useLiveRoute()
  const [size, onLayout] = useSize()

  const map = useMemo(() => {
    if (!size) return null
    const viewport = viewportFor(placesOf(drawing), size, PADDING)
    return (
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <GridLayer viewport={viewport} />
        <RouteLayer drawing={{ ...drawing, ends: null, marks: [] }} viewport={viewport} />
        {drawing.ends && (
          <>
            <G transform={`translate(${pixelOf(drawing.ends.start, viewport)})`}>
              <Circle r={6} fill={card} stroke={green} strokeWidth={3} />
            </G>
            <G transform={`translate(${pixelOf(drawing.ends.finish, viewport)})`}>
              <Circle r={16} fill={accent} opacity={0.25} />
              <Circle r={8} fill={accent} stroke={card} strokeWidth={3} />
            </G>
          </>
        )}
      </Svg>
    )
  }, [drawing, size, accent, card, green])

  return (
    <View
      accessible
      role="img"
      aria-label={t(drawing.ends ? 'live.routeSoFar' : 'live.routeComing')}
      onLayout={onLayout}
      style={[styles.map, { backgroundColor: mapGround }]}
    >
      {map}
      {!drawing.ends && (
        <AppText variant="small" tone="muted" centred>
          {t('live.routeComing')}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: 'center',
    padding: 16,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
})
