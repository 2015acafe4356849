import { useNavigation } from '@react-navigation/native'
import type { Readout } from '@relaxed/core/recording/readout'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MapButton } from '../../../../components/Route/MapButton'
import { RouteMap } from '../../../../components/Route/RouteMap'
import { useLiveRoute } from '../../../../stores/run/liveRoute'
import { RADIUS, usePalette } from '../../../../theme'
import { WayBack } from './WayBack'

/** The route so far on the grid, with a dot where the runner is. It takes the room that is left. */
export function LiveRoute({ readout }: { readout: Readout }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { mapGround } = usePalette()
  return (
    <MapButton
      onPress={() => navigation.navigate('LiveMap')}
      style={[styles.frame, { backgroundColor: mapGround }]}
    >
      <RouteMap
        drawing={useLiveRoute()}
        label={t('live.routeSoFar')}
        emptyLabel={t('live.routeComing')}
        style={styles.map}
      />
      <WayBack readout={readout} />
    </MapButton>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: RADIUS, overflow: 'hidden' },
  map: { flexGrow: 1, minHeight: 120 },
})
