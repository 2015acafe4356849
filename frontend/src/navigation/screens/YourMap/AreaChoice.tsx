import type { Area } from '@relaxed/core/route/allRoutes'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '../../../components/Run/Chip'
import { formatDay, formatNumber, needsYear } from '../../../locales/format'
import type { RunEntry } from '../../../storage/runs'
import { useToday } from '../../../stores/today'
import { GAP } from '../../../theme'

/** The calendar reaches runs in any others. */
const MOST_AREAS = 6

interface Props {
  areas: Area[]
  index: readonly RunEntry[]
  chosen: Area | undefined
  onChoose(area: Area): void
}

/** No place is ever looked up, so an area goes by when the runner was last there. */
export function AreaChoice({ areas, index, chosen, onChoose }: Props) {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <View role="radiogroup" aria-label={t('yourMap.areas')} style={styles.row}>
      {areas.slice(0, MOST_AREAS).map((area, position) => {
        const [newestId] = area.runIds
        const day = index.find(({ id }) => id === newestId)?.day ?? today
        const month = formatDay(day, needsYear(day, today) ? 'shortMonth' : 'shortMonthName')
        const when = position ? month : t('yourMap.lately')
        const count = area.runIds.length
        const shown = formatNumber(count)
        return (
          <Chip
            key={newestId}
            role="radio"
            icon="location-outline"
            label={`${when} (${shown})`}
            spokenLabel={`${when} (${t('yourMap.outings', { count, shown })})`}
            checked={area === chosen}
            onPress={() => onChoose(area)}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GAP, columnGap: 6 },
})
