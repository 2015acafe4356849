import type { Area } from '@relaxed/core/route/allRoutes'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '../../../components/Run/Chip'
import { formatDay, formatNumber } from '../../../locales/format'
import type { RunEntry } from '../../../storage/runs'
import { GAP } from '../../../theme'

/** The calendar reaches runs in any others. */
const MOST_AREAS = 20

interface Props {
  areas: Area[]
  index: readonly RunEntry[]
  chosen: Area | undefined
  onChoose(area: Area): void
}

/** No place is ever looked up, so an area goes by when the runner was last there. */
export function AreaChoice({ areas, index, chosen, onChoose }: Props) {
  const { t } = useTranslation()
  function labelOf({ runIds }: Area, position: number) {
    const day = index.find(({ id }) => id === runIds[0])?.day
    const when = position && day ? formatDay(day, 'shortMonth') : t('yourMap.lately')
    const count = runIds.length
    return `${when} · ${t('yourMap.outings', { count, shown: formatNumber(count) })}`
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('yourMap.areas')}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {areas.slice(0, MOST_AREAS).map((area, position) => (
        <Chip
          key={area.runIds[0]}
          role="radio"
          icon="location-outline"
          label={labelOf(area, position)}
          checked={area === chosen}
          onPress={() => onChoose(area)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: GAP, gap: 8 },
})
