import { averagePaceSecPerKm, believablePace } from '@relaxed/core/track/figures'
import type { Run } from '@relaxed/core/schemas/run'
import type { TrackPoint } from '@relaxed/core/track/track'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ROW } from '../../theme'
import { Chip } from './Chip'
import { FigureLine, FigureText } from './FigureText'

interface Props {
  run: Pick<Run, 'distanceM' | 'activeSeconds' | 'steps'>
  /** Missing while the route is on its way from the server. */
  points?: readonly TrackPoint[]
  calories: number
  /** Given while figures are quiet: pace and calories are left out, and a button calls this. */
  onShowAll?(): void
}

/** A finished run's figures as one group, led by the time spent outside. */
export function RunFigures({ run, points, calories, onShowAll }: Props) {
  const { t } = useTranslation()
  const pace = points ? believablePace(run, () => points) : averagePaceSecPerKm(run)
  return (
    <View style={styles.figures}>
      <FigureText large name="time" value={run.activeSeconds} />
      <FigureText large name="distance" value={run.distanceM} />
      <View style={styles.lesser}>
        {!onShowAll && <FigureLine name="averagePace" value={pace} />}
        {!onShowAll && <FigureLine name="calories" value={calories} />}
        <FigureLine name="steps" value={run.steps} />
        {onShowAll && (
          <Chip
            role="button"
            icon="eye-outline"
            label={t('run.figures.showAll')}
            onPress={onShowAll}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { ...ROW, flexWrap: 'wrap', columnGap: 22, rowGap: 8 },
  // A column beside the large figures, or a line under them where there is no room.
  lesser: { ...ROW, flexGrow: 1, flexBasis: 126, flexWrap: 'wrap', columnGap: 12 },
})
