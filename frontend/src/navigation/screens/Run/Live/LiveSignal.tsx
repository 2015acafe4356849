import type { Readout } from '@relaxed/core/recording/readout'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Hint } from '../../../../components/Basics/Hint'
import { Icon } from '../../../../components/Basics/Icon'
import { ROW } from '../../../../theme'

const ICONS = {
  good: 'navigate',
  weak: 'navigate-outline',
  searching: 'search',
  ride: 'car-outline',
  resting: 'cafe-outline',
  paused: 'pause',
} as const

/** "GPS is with you" is said only while distance is being counted. */
function stateOf({ signal, notCounting, resting }: Readout) {
  if (signal !== 'good') return signal
  if (!notCounting) return resting ? 'resting' : signal
  return notCounting === 'ride' ? 'ride' : 'weak'
}

export function LiveSignal({ readout, paused }: { readout: Readout; paused: boolean }) {
  const { t } = useTranslation()
  const state = paused ? 'paused' : stateOf(readout)
  return (
    <View style={styles.signal}>
      <Icon name={ICONS[state]} tone={state === 'good' ? 'green' : 'muted'} size={16} />
      <Hint aria-live="polite" style={styles.words}>
        {t(state === 'paused' ? 'live.paused' : `live.signal.${state}`)}
      </Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  signal: { ...ROW, gap: 6 },
  words: { flexShrink: 1 },
})
