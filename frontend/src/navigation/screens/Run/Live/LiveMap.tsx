import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { RouteDrawing } from '@relaxed/core/route/drawing'
import { planeAround } from '@relaxed/core/route/plane'
import { metresBetween } from '@relaxed/core/track/track'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RouteMap } from '../../../../components/Route/RouteMap'
import { useMapHeader } from '../../../../components/Route/useMapHeader'
import { useLiveRoute } from '../../../../stores/run/liveRoute'
import { usePhase } from '../../../../stores/run/liveRun'
import { useReadout } from '../../../../stores/run/readout'
import { WayBack } from './WayBack'

/** The phone's map adds its lines afresh at every change. */
const POINTS_PER_REDRAW = 5
const ROOM_TO_MOVE_M = 150

/** The route with room round the runner. It holds until they leave that, as a new one undoes a zoom. */
function useFraming(drawing: RouteDrawing): RouteDrawing {
  const [framed, setFramed] = useState(drawing)
  const [then, now] = [framed.ends?.finish, drawing.ends?.finish]
  if (now && (!then || metresBetween(then, now) > ROOM_TO_MOVE_M)) setFramed(drawing)
  return useMemo(() => {
    if (!then) return framed
    const corners = [-ROOM_TO_MOVE_M, ROOM_TO_MOVE_M].map((x) =>
      planeAround(then).toPlace({ x, y: x }),
    )
    return { ...framed, lines: [...framed.lines, corners] }
  }, [framed, then])
}

/** The run in progress on a full map, for finding the way back. */
export function LiveMap() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { bottom } = useSafeAreaInsets()
  const { readout } = useReadout(useIsFocused())
  const phase = usePhase()
  const drawing = useLiveRoute(POINTS_PER_REDRAW)
  const framing = useFraming(drawing)
  useMapHeader()

  const isOver = !phase || phase === 'finished'
  useEffect(() => void (isOver && navigation.goBack()), [isOver, navigation])

  return (
    <View style={[styles.fill, { marginBottom: bottom }]}>
      <RouteMap
        tiles
        movable
        drawing={drawing}
        framing={framing}
        label={t('live.routeSoFar')}
        emptyLabel={t('live.routeComing')}
        style={styles.fill}
      />
      {readout && <WayBack readout={readout} />}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
