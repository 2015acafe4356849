import type { Area } from '@relaxed/core/route/yourMap/allRoutes'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '../../../components/Run/Chip'
import { deviceTimeZone } from '../../../device/locale'
import { formatNumber } from '../../../locales/format'
import type { RunEntry } from '../../../stores/savedRun'
import { useToday } from '../../../stores/today'
import { GAP } from '../../../theme'
import { areaNames } from './areaNames'
import type { useMapFocus } from './useMapFocus'

/** The calendar reaches runs in any others. */
const MOST_AREAS = 6

interface Props {
  areas: Area[]
  index: readonly RunEntry[]
  focus: ReturnType<typeof useMapFocus>
}

/** The towns that the map can go to, and the way to runs outside the view that one opens on. */
export function AreaChoice({ areas, index, focus }: Props) {
  const { t } = useTranslation()
  const today = useToday()
  const offered = areas.slice(0, MOST_AREAS)
  const lastRuns = offered
    .slice(1)
    .map(({ runIds }) => index.find(({ id }) => id === runIds[0]) ?? { day: today, startedAt: 0 })
  const names = [t('yourMap.lately'), ...areaNames(lastRuns, today, deviceTimeZone())]
  return (
    <View style={styles.choice}>
      {areas.length > 1 && (
        <View role="radiogroup" aria-label={t('yourMap.areas')} style={styles.row}>
          {offered.map((area, position) => {
            const count = area.runIds.length
            const shown = formatNumber(count)
            return (
              <Chip
                key={area.runIds[0]}
                role="radio"
                icon="location-outline"
                label={`${names[position]} (${shown})`}
                spokenLabel={`${names[position]} (${t('yourMap.runs', { count, shown })})`}
                checked={area === focus.area}
                onPress={() => focus.chooseArea(area)}
              />
            )
          })}
        </View>
      )}
      {focus.area?.allPlaces && (
        <Chip
          icon="scan-outline"
          label={t('yourMap.showAll', { shown: formatNumber(focus.area.runIds.length) })}
          checked={focus.showsAll}
          onPress={focus.toggleAll}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GAP, columnGap: 6 },
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})
