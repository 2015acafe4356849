import { useNavigation } from '@react-navigation/native'
import { viewportFor } from '@relaxed/core/route/viewport'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { Hint } from '../../../components/Basics/Hint'
import { Icon } from '../../../components/Basics/Icon'
import { Tappable } from '../../../components/Basics/Tappable'
import { useRunIndex } from '../../../stores/runs'
import { ROW, useLargeText, usePalette } from '../../../theme'
import { RoutesLayer } from './RoutesLayer'
import { useRecentRoutes } from './useAllRoutes'
import { useRunsTotals } from './useRunsTotals'

const PICTURE = { width: 104, height: 88 }
const PICTURED_RUNS = 10

/** The way in to Your map, with its latest lines. */
export function YourMapCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { mapGround } = usePalette()
  const largeText = useLargeText()
  const index = useRunIndex()
  const totals = useRunsTotals()
  const { routes, areas } = useRecentRoutes(index, PICTURED_RUNS)
  const viewport = useMemo(() => viewportFor(areas[0]?.recentPlaces ?? [], PICTURE, 9), [areas])
  if (!index.length) return null
  return (
    <Card flush>
      <Tappable
        testID="your-map-card"
        onPress={() => navigation.navigate('YourMap')}
        style={styles.row}
      >
        {!largeText && (
          <View aria-hidden style={[styles.picture, { backgroundColor: mapGround }]}>
            <Svg {...PICTURE}>
              <RoutesLayer
                routes={routes}
                highlighted={routes.slice(0, 1)}
                viewport={viewport}
                fitted={viewport}
                lineWidth={1.6}
              />
            </Svg>
          </View>
        )}
        <View style={styles.words}>
          <AppText variant="subtitle">{t('yourMap.title')}</AppText>
          <Hint>{`${totals.runs}\n${totals.outside}`}</Hint>
        </View>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </Tappable>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { ...ROW, paddingRight: 14 },
  picture: { alignSelf: 'stretch', justifyContent: 'center' },
  words: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 14, paddingRight: 4 },
})
