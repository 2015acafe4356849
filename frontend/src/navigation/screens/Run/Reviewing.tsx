import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Loading } from '../../../components/Basics/Loading'
import { RouteMap } from '../../../components/Route/RouteMap'
import { useLiveRoute } from '../../../stores/run/liveRoute'

/** The live line of a long run that has just finished, until its review is ready. */
export function Reviewing() {
  const { t } = useTranslation()
  return (
    <View style={styles.fill}>
      <RouteMap
        drawing={useLiveRoute()}
        label={t('live.routeSoFar')}
        emptyLabel={t('run.map.empty')}
        style={styles.fill}
      />
      <Loading />
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
