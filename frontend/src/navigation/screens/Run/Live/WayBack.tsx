import type { Readout } from '@relaxed/core/recording/readout'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../../components/Basics/AppText'
import { formatDistance } from '../../../../locales/format'
import { useMetresToStart } from '../../../../stores/run/liveRoute'
import { usePhase } from '../../../../stores/run/liveRun'
import { useProfile } from '../../../../stores/profile'

/** About how far away the start is. It is no measure of the run, so quiet figures keep it. */
export function WayBack({ readout }: { readout: Readout }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const metres = useMetresToStart()
  // The route stands still in a pause or without a signal, and the runner may not.
  const isCurrent =
    usePhase() === 'recording' && readout.signal !== 'searching' && !readout.notCounting
  if (metres === null) return null
  return (
    <AppText variant="small" centred testID="way-back" style={styles.line}>
      {t(`run.wayBack.${isCurrent ? 'now' : 'earlier'}.${metres ? 'away' : 'closeBy'}`, {
        distance: formatDistance(units, metres, 1),
      })}
    </AppText>
  )
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 8, paddingVertical: 6 },
})
