import { estimateCalories } from '@relaxed/core/track/figures'
import type { Readout } from '@relaxed/core/recording/readout'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { IconButton } from '../../../../components/Basics/IconButton'
import { FigureGrid } from '../../../../components/Run/FigureGrid'
import { setQuietOnLiveRun, useQuietOnLiveRun } from '../../../../stores/preferences'
import { useProfile } from '../../../../stores/profile'
import { useNarrow } from '../../../../theme'

export function LiveFigures({ readout }: { readout: Readout }) {
  const { t } = useTranslation()
  const { weightKg } = useProfile()
  const quiet = useQuietOnLiveRun()
  const narrow = useNarrow()
  const { distanceM, steps } = readout
  const all = {
    distance: distanceM,
    currentPace: readout.currentPaceSecPerKm,
    averagePace: readout.averagePaceSecPerKm,
    steps,
    calories: estimateCalories(distanceM, weightKg),
  }
  const toggle = {
    icon: quiet ? 'eye-outline' : 'eye-off-outline',
    label: t(quiet ? 'live.showAll' : 'live.showQuiet'),
    onPress: () => setQuietOnLiveRun(!quiet),
  } as const
  return (
    <View>
      <FigureGrid figures={quiet ? { distance: distanceM, steps } : all} />
      {narrow ? (
        <ActionButton kind="quiet" {...toggle} />
      ) : (
        <View style={styles.emptyCorner}>
          <IconButton {...toggle} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  emptyCorner: { position: 'absolute', right: 14, bottom: 8 },
})
