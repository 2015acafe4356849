import { formatDuration, formatPace } from '@relaxed/core/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { distanceIn, formatNumber } from '../../locales/format'
import { useProfile } from '../../stores/profile'
import { AppText } from '../AppText'
import { Card } from '../Card'
import { CardGrid } from '../CardGrid'

type Figure = 'distance' | 'time' | 'currentPace' | 'averagePace' | 'calories' | 'steps'

interface Props {
  /** Metres, seconds and seconds a kilometre, in the order to show them. Null shows a dash. */
  figures: Partial<Record<Figure, number | null>>
  /** One more card. */
  children?: ReactNode
}

export function FigureGrid({ figures, children }: Props) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const pace = { write: (value: number) => formatPace(value, units), unit: `/${units}` }
  const writers: Record<Figure, { write(value: number): string; unit?: string }> = {
    distance: { write: (value) => distanceIn(units, value), unit: units },
    time: { write: formatDuration },
    currentPace: pace,
    averagePace: pace,
    calories: { write: formatNumber, unit: 'kcal' },
    steps: { write: formatNumber },
  }
  return (
    <CardGrid>
      {(Object.entries(figures) as [Figure, number | null][]).map(([name, value]) => {
        const { write, unit = '' } = writers[name]
        const label = t(`run.figures.${name}`)
        const spoken = value === null ? t('run.figures.none') : `${write(value)} ${unit}`.trim()
        return (
          <Card
            key={name}
            accessible
            role="group"
            aria-label={`${label}: ${spoken}`}
            style={styles.card}
          >
            <AppText variant="small" tone="muted">
              {label}
            </AppText>
            <View style={styles.value}>
              <AppText variant="figure" testID={`figure-${name}`}>
                {value === null ? '—' : write(value)}
              </AppText>
              {value !== null && <AppText tone="muted">{unit}</AppText>}
            </View>
          </Card>
        )
      })}
      {children}
    </CardGrid>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: 10, paddingHorizontal: 14 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
})
