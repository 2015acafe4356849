import type { MapRoute } from '@relaxed/core/route/yourMap/areas'
import { nearestRoute } from '@relaxed/core/route/yourMap/nearestRoute'
import type { Place } from '@relaxed/core/track/track'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MapSurface } from '../../../components/Route/MapSurface'
import { useMapHeader } from '../../../components/Route/useMapHeader'
import { TOUCH_TARGET, usePalette } from '../../../theme'
import { opacityFor, RoutesLayer } from './RoutesLayer'

const LINE_WIDTH = 3

interface Props {
  routes: MapRoute[]
  highlighted: MapRoute[]
  places: Place[]
  /** False while older routes are still to come. The phone's map waits for them. */
  isWhole: boolean
  onOpenRun(id: string): void
}

const linesOf = (routes: MapRoute[], color: string, width: number) =>
  routes.flatMap(({ lines }) => lines.map((places) => ({ places, color, width })))

export function RoutesMap({ routes, highlighted, places, isWhole, onOpenRun }: Props) {
  const { t } = useTranslation()
  const { green, accent, onAccent } = usePalette()
  useMapHeader()
  const drawNative = useCallback(() => {
    const alpha = Math.round(255 * opacityFor(routes.length)).toString(16)
    return {
      pins: [],
      lines: [
        ...linesOf(routes, green + alpha, LINE_WIDTH),
        ...linesOf(highlighted, onAccent, 2 * LINE_WIDTH),
        ...linesOf(highlighted, accent, 1.5 * LINE_WIDTH),
      ],
    }
  }, [routes, highlighted, green, accent, onAccent])

  function openRunAt(place: Place, metresPerPoint: number) {
    const reachM = (metresPerPoint * TOUCH_TARGET) / 2
    const route = nearestRoute([...highlighted, ...routes], place, reachM)
    if (route) onOpenRun(route.id)
  }

  return (
    <MapSurface
      movable
      places={places}
      label={t('yourMap.describe')}
      emptyLabel={t('run.map.empty')}
      style={styles.map}
      drawNative={isWhole ? drawNative : undefined}
      onPress={openRunAt}
    >
      {(viewport, fitted) => (
        <RoutesLayer {...{ routes, highlighted, viewport, fitted }} lineWidth={LINE_WIDTH} />
      )}
    </MapSurface>
  )
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, flexShrink: 0, flexBasis: '45%' },
})
