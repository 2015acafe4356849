import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Icon } from '../../../components/Icon'
import { usePhase } from '../../../stores/liveRun'
import { RADIUS, usePalette } from '../../../theme'
import { useStart } from './useStart'

interface Props {
  /** False on a short screen or with large text, where the card must leave space. */
  roomy: boolean
  isFirst: boolean
}

export function StartCard({ roomy, isFirst }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { green, accent, shadow } = usePalette()
  const phase = usePhase()
  const start = useStart()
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
        <AppText variant={roomy && !phase ? 'figure' : 'subtitle'} tone="onGreen">
          {label}
        </AppText>
        {roomy && (
          <AppText tone="onGreen">
            {t(`home.${phase ?? (isFirst ? 'empty' : 'startHint')}`)}
          </AppText>
        )}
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
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADIUS,
  },
  roomy: { minHeight: 108 },
  words: { flex: 1, gap: 2 },
  disc: { aspectRatio: 1, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
})
