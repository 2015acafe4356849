import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Icon } from '../../../components/Icon'
import { useTextScale } from '../../../device/textScale'
import { usePhase } from '../../../stores/liveRun'
import { RADIUS, usePalette } from '../../../theme'
import { useStart } from './useStart'

export function StartCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { green, accent, shadow } = usePalette()
  const phase = usePhase()
  const start = useStart()
  const roomy = useWindowDimensions().height / useTextScale() > 640
  const label = t(phase ? 'home.backToRun' : 'home.start')
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={phase ? () => navigation.navigate('CurrentRun') : start}
      style={({ pressed }) => [
        styles.card,
        roomy && styles.roomy,
        { backgroundColor: green, boxShadow: shadow, opacity: pressed ? 0.85 : 1 },
      ]}
    >
      <View style={styles.words}>
        <AppText variant={phase ? 'subtitle' : 'figure'} tone="onGreen">
          {label}
        </AppText>
        {roomy && <AppText tone="onGreen">{t(`home.${phase ?? 'startHint'}`)}</AppText>}
      </View>
      <View style={[styles.disc, { backgroundColor: accent, width: roomy ? 72 : 52 }]}>
        <Icon name={phase ? 'arrow-forward' : 'walk'} tone="onAccent" size={roomy ? 40 : 30} />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 12,
    borderRadius: RADIUS,
  },
  roomy: { minHeight: 124 },
  words: { flex: 1, gap: 2 },
  disc: { aspectRatio: 1, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
})
